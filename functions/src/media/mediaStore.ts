import type { MediaFile, MediaType } from '../../../core/records/media';

/** One account's files. A key is written once: a second `put` changes nothing. */
export interface MediaStore {
  put(key: string, bytes: Uint8Array, type: MediaType): Promise<void>;
  get(key: string): Promise<MediaFile | null>;
  delete(key: string): Promise<void>;
}
