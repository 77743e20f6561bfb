import * as z from 'zod';
import type { ReceiptReading } from '../receipts/types';
import { defineEndpoint } from './endpoint';

/**
 * Reads a JPEG, PNG, WebP or PDF, and keeps no copy of it. It counts a scan only when it finds a total.
 * Fails with `limitReached`, `fileTooLarge`, `imageTooLarge`, `tooManyPages`, `unsupportedFile`,
 * `unreadableFile` or `noTextFound`.
 */
export const readReceipt = defineEndpoint<ReceiptReading>()({
  name: 'readReceipt',
  host: 'reading',
  input: z.object({ base64: z.string() }),
});

/** A PDF's first pages as one JPEG, since a phone cannot draw a PDF beside a form. It counts no scan. */
export const picturePdf = defineEndpoint<{ base64: string }>()({
  name: 'picturePdf',
  host: 'reading',
  input: readReceipt.input,
  repeatable: true,
});
