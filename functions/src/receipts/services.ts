import type { Ocr } from '../adapters/ocr/types';

export interface ReceiptServices {
  ocr: Ocr;
}
