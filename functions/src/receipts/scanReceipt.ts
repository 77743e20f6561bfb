import { AppError } from '../../../core/api/errors';
import type { Day } from '../../../core/calendar/days';
import { readFields } from '../../../core/receipts/readFields';
import type { ReceiptReading } from '../../../core/receipts/types';
import type { MediaFile } from '../../../core/records/media';
import type { Ocr } from '../adapters/ocr/types';

export async function scanReceipt(
  ocr: Ocr,
  file: MediaFile,
  today: Day,
  buyer?: string,
): Promise<ReceiptReading> {
  const pages = await ocr.readPages(file);
  if (pages.every((page) => page.length === 0)) throw new AppError('noTextFound');
  return readFields(pages, today, buyer);
}
