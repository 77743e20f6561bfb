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
