import type { JobDescription, JobSheet, StoredSheet } from '../../../core/drafting/jobSheet';
import type { CatalogItem } from '../../../core/records/catalogItem';
import type { Locale } from '../../../core/text/locale';

export interface ReadingContext {
  catalogue: readonly CatalogItem[];
  /** One per photo of the description, for a reader that sees photos. */
  images: readonly Uint8Array[];
  /** The last reading of the same job, on a re-run. */
  earlier: StoredSheet | null;
  signal: AbortSignal;
}

export interface JobReader {
  /** A reader that cannot see is given the text that OCR finds in each photo. */
  seesPhotos: boolean;
  read(description: JobDescription, context: ReadingContext): Promise<JobSheet>;
}

export interface Transcriber {
  transcribe(
    wav: Uint8Array,
    options: { locale: Locale; hints: string[]; signal: AbortSignal },
  ): Promise<string>;
}

export interface DraftingServices {
  jobReader: JobReader;
  /** `null` when no speech server is set. */
  transcriber: Transcriber | null;
}
