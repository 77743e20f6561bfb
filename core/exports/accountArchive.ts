import { strToU8 } from 'fflate';
import { isRefusal } from '../api/errors';
import { mediaKeySchema } from '../records/media';
import { downloadEach } from './download';
import { zipContent } from './zip';

export interface Attachment {
  /** What `missing.txt` calls it. */
  label: string;
  fetch(): Promise<{ path: string; bytes: Uint8Array }>;
}

export interface ArchiveProgress {
  done: number;
  total: number;
  missing: number;
}

/** Every file that the records name, at any depth, so that a new kind of image needs no change here. */
export function mediaKeysIn(records: unknown): string[] {
  const keys = new Set<string>();
  JSON.stringify(records, (field, value: unknown) => {
    if (/Keys?$/.test(field)) {
      for (const key of [value].flat()) if (mediaKeySchema.safeParse(key).success) keys.add(String(key));
    }
    return value;
  });
  return [...keys];
}

interface Account {
  readMe: string;
  records: Record<string, unknown>;
  attachments: Attachment[];
}

/** A file that no longer exists is listed. One that a retry could bring fails the export, which is never quietly short. */
export const accountArchive = (
  { readMe, records, attachments }: Account,
  onProgress: (progress: ArchiveProgress) => void,
) =>
  zipContent(async (add) => {
    add('README.txt', strToU8(readMe));
    for (const [name, value] of Object.entries(records))
      add(`records/${name}.json`, strToU8(JSON.stringify(value, null, 2)));

    const missing: string[] = [];
    await downloadEach(attachments, {
      fetch: ({ fetch }) =>
        fetch().catch((error: unknown) => (isRefusal(error) ? null : Promise.reject(error))),
      take: (file, { label }) => (file ? add(file.path, file.bytes) : missing.push(label)),
      onProgress: (done) => onProgress({ done, total: attachments.length, missing: missing.length }),
    });
    if (missing.length > 0) add('missing.txt', strToU8(missing.join('\n')));
  });
