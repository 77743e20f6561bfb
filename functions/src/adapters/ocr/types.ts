import type { TextPage } from '../../../../core/receipts/types';
import type { MediaFile } from '../../../../core/records/media';

/** Fails with `unreadableFile` or `tooManyPages`. */
export interface Ocr {
  /** The text of each page of an image or PDF and where it stands, turned upright. */
  readPages(file: MediaFile): Promise<TextPage[]>;
  /** An image's text alone, a line per printed row; empty when there is none. */
  readText(image: Uint8Array): Promise<string>;
  /** A JPEG of a PDF's first pages, one under the other. */
  picturePages(pdf: Uint8Array): Promise<Uint8Array>;
}
