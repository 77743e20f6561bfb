import { hash } from 'node:crypto';
import { declineQuote, signQuote } from '../../../core/api/documents';
import { AppError } from '../../../core/api/errors';
import type { Day } from '../../../core/calendar/days';
import { shownSnapshot } from '../../../core/documents/quote/snapshot';
import { canMove, statusOn } from '../../../core/quotes/states';
import { mediaKey } from '../../../core/records/media';
import type { Quote, QuoteStatus } from '../../../core/records/quote';
import { freezeFiles } from '../documents/files';
import { handle } from '../http/handler';
import { inspectFile } from '../media/inspectFile';
import type { AccountReader } from '../store/reader';
import { logged } from './history';
import { contentHashOf, publish, readReady } from './revision';

/** The phone measures the strokes. This only tells a drawing from a blank or a dot. */
const LEAST_INK_SPAN_PIXELS = 24;

async function readSignature(base64: string) {
  const file = base64 && (await inspectFile(base64));
  if (!file || file.type === 'application/pdf') throw new AppError('signatureNeeded');
  const { default: sharp } = await import('sharp');
  const { data, info } = await sharp(file.bytes)
    .trim({ background: 'transparent' })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(new AppError('signatureNeeded')));
  const hasInk =
    data.some((level) => level < 128) && Math.max(info.width, info.height) >= LEAST_INK_SPAN_PIXELS;
  if (!hasInk) throw new AppError('signatureNeeded');
  return file;
}

function requireMove(quote: Quote, to: QuoteStatus, today: Day): void {
  const status = statusOn(quote, today);
  if (canMove(status, to)) return;
  throw new AppError(
    status === 'accepted' ? 'quoteLocked' : status === 'expired' ? 'quoteExpired' : 'wrongStatus',
  );
}

export const answerHandlers = [
  handle(signQuote, async ({ quoteId, signatureBase64, ...approval }, call) => {
    const { account, media, now } = call;

    async function readSigned(reader: AccountReader) {
      const ready = await readReady(reader, call, quoteId, shownSnapshot);
      requireMove(ready.quote, 'accepted', call.today);
      if (contentHashOf(ready.snapshot) !== approval.contentHash) throw new AppError('contentChanged');
      return ready;
    }

    // Checked before any file is stored, and again in the transaction, which can then name only stored files.
    const [shown, signature] = await Promise.all([readSigned(account), readSignature(signatureBase64)]);
    const signatureKey = mediaKey('issued', `approval_${hash('sha256', signature.bytes)}`);
    await Promise.all([
      freezeFiles(media, shown.snapshot.business),
      media.put(signatureKey, signature.bytes, signature.type),
    ]);

    await account.transact(async (transaction) => {
      const ready = await readSigned(transaction);
      const { quote, snapshot } = await publish(transaction, call, ready.quote, ready);
      const accepted: Quote = {
        ...quote,
        recipient: snapshot.recipient,
        status: 'accepted',
        acceptedAt: now,
      };
      transaction.put('acceptances', {
        ...approval,
        id: quoteId,
        quoteId,
        signedAt: now,
        signatureKey,
        snapshot,
      });
      transaction.put('quotes', logged(accepted, 'accepted', now, approval.signerName));
    });
  }),

  handle(declineQuote, ({ quoteId }, { account, now, today }) =>
    account.transact(async (transaction) => {
      const quote = await transaction.require('quotes', quoteId);
      requireMove(quote, 'declined', today);
      transaction.put('quotes', logged({ ...quote, status: 'declined', declinedAt: now }, 'declined', now));
    }),
  ),
];
