import { toRows } from '../../../../core/receipts/rows';
import type { TextPage } from '../../../../core/receipts/types';
import type { Ocr } from './types';

async function readPhoto(bytes: Uint8Array): Promise<TextPage[]> {
  const [{ decodeImage }, { readImage }] = await Promise.all([import('./greyImage'), import('./readImage')]);
  return [await readImage(await decodeImage(bytes))];
}

const readPdf = async (bytes: Uint8Array) => (await import('./readPdf')).readPdf(bytes);

/** Nothing is loaded until the first file. */
export function createOcr(): Ocr {
  // One file at a time: the models block the thread anyway, and memory then does not grow with the callers.
  let previous: Promise<unknown> = Promise.resolve();
  function inTurn(read: typeof readPhoto, bytes: Uint8Array): Promise<TextPage[]> {
    const pages = previous.then(() => read(bytes));
    previous = pages.catch(() => null);
    return pages;
  }

  return {
    readPages: ({ bytes, type }) => inTurn(type === 'application/pdf' ? readPdf : readPhoto, bytes),
    readText: async (image) =>
      toRows(await inTurn(readPhoto, image))
        .map((row) => row.text)
        .join('\n'),
  };
}
