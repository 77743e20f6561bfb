import type { TextPage } from '../../../../core/receipts/types';

/** Reads a JPEG, PNG, WebP or PDF. A file of another kind, corrupt or past a limit is an `AppError`. */
export interface Ocr {
  /** The text of each page and where it stands, turned upright. */
  readPages(bytes: Uint8Array): Promise<TextPage[]>;
  /** The text alone, a line per printed row; empty when there is none. */
  readText(bytes: Uint8Array): Promise<string>;
}
