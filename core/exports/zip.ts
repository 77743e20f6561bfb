import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { AppError } from '../api/errors';
import { fold } from '../text/search';

/** Returns the path that the file got: a second file of the same name is numbered. */
export type AddFile = (path: string, bytes: Uint8Array) => string;

// The format's own limits, past which fflate would write a corrupt archive.
const MOST_FILES = 0xffff;
const MOST_BYTES = 0xffffffff;

const ALREADY_COMPRESSED = /\.(jpg|png|webp|pdf)$/;
const LONGEST_NAME_PART = 40;

/** Users' text as part of a file name that every system accepts. */
export const fileNamePart = (text: string): string =>
  (fold(text).match(/[a-z0-9]+/g) ?? []).join('-').slice(0, LONGEST_NAME_PART);

/** An archive's content for `Sharing.shareFile`. Each file is written out as it is added, and not kept. */
export const zipContent =
  (fill: (add: AddFile) => Promise<void>) =>
  async (write: (chunk: Uint8Array) => void): Promise<void> => {
    let size = 0;
    let failure: unknown;
    const zip = new Zip((error, chunk) => {
      if (error) failure ??= error;
      else {
        size += chunk.length;
        write(chunk);
      }
    });
    const taken = new Set<string>();
    const repeats = new Map<string, number>();

    await fill((wanted, bytes) => {
      let path = wanted;
      while (taken.has(path.toLowerCase())) {
        const count = (repeats.get(wanted) ?? 1) + 1;
        repeats.set(wanted, count);
        path = wanted.replace(/(\.\w+)?$/, `_${count}$1`);
      }
      taken.add(path.toLowerCase());
      if (taken.size > MOST_FILES || size + bytes.length > MOST_BYTES) throw new AppError('exportTooLarge');

      const file = ALREADY_COMPRESSED.test(path)
        ? new ZipPassThrough(path)
        : new ZipDeflate(path, { level: 1 });
      zip.add(file);
      file.push(bytes, true);
      if (failure) throw failure;
      return path;
    });
    zip.end();
    if (failure) throw failure;
  };
