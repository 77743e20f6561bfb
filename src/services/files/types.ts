import type { MediaFile } from '../../../core/records/media';

export type Picked =
  { status: 'picked'; files: MediaFile[] } | { status: 'cancelled' } | { status: 'denied' };

export interface ImageOptions {
  /** Larger images are scaled down to this many pixels, whatever their shape. */
  maxPixels: number;
  /** PNG keeps a logo's transparency. */
  format?: 'jpeg' | 'png';
}

/**
 * Images come back resized and re-encoded, which drops their location and other metadata.
 * A file that is too large, unreadable or of another type rejects with an `AppError`.
 */
export interface FilePicker {
  takePhoto(options: ImageOptions): Promise<Picked>;
  /** Some pickers ignore `limit` and return more. */
  chooseImages(options: ImageOptions & { limit: number }): Promise<Picked>;
  /** An image or a PDF. */
  chooseDocument(options: ImageOptions): Promise<Picked>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  /** The bytes, or a function that writes them piece by piece so that they need not fit in memory. */
  content: Uint8Array | ((write: (chunk: Uint8Array) => void) => Promise<void>);
}

export interface Sharing {
  /** Resolves when the share sheet closes. Phones do not say whether a file was sent. */
  shareFile(file: OutgoingFile): Promise<void>;
  shareText(message: string): Promise<'shared' | 'copied' | 'cancelled'>;
}

export interface Links {
  /** A `tel:`, `mailto:` or `https:` address. */
  open(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface FileServices {
  filePicker: FilePicker;
  sharing: Sharing;
  links: Links;
}
