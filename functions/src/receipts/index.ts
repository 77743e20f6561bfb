import { picturePdf, readReceipt } from '../../../core/api/receipts';
import { EMPTY_READING } from '../../../core/receipts/readFields';
import { handle, type Handler } from '../http/handler';
import { inspectFile } from '../media/inspectFile';
import { withAllowance } from '../usage/allowance';
import { keepPaceAlone } from '../usage/pace';
import { scanReceipt } from './scanReceipt';

/** Thrown so that the scan is given back. To the user it is an empty form, not a failure. */
class NoTotalFound extends Error {}

export const receiptHandlers: Handler[] = [
  handle(readReceipt, async ({ base64 }, call) => {
    const [file, business] = await Promise.all([inspectFile(base64), call.account.business()]);
    try {
      return await withAllowance(call, 'receiptScans', async () => {
        const reading = await scanReceipt(call.services.ocr, file, call.today, business.name);
        if (reading.totalTtc === null) throw new NoTotalFound();
        return reading;
      });
    } catch (error) {
      if (error instanceof NoTotalFound) return EMPTY_READING;
      throw error;
    }
  }),

  handle(picturePdf, async ({ base64 }, call) => {
    const { bytes } = await inspectFile(base64);
    await keepPaceAlone(call, 'reads');
    return { base64: Buffer.from(await call.services.ocr.picturePages(bytes)).toString('base64') };
  }),
];
