import { oneAtATime } from '../../../../core/oneAtATime';
import { toRows } from '../../../../core/receipts/rows';
import type { TextPage } from '../../../../core/receipts/types';
import type { Ocr } from './types';

async function readPhoto(bytes: Uint8Array): Promise<TextPage[]> {
  const [{ decodeImage }, { readImage }] = await Promise.all([import('./greyImage'), import('./readImage')]);
  return [await readImage(await decodeImage(bytes))];
}

const readPdf = async (bytes: Uint8Array) => (await import('./readPdf')).readPdf(bytes);

const picturePages = async (bytes: Uint8Array) => (await import('./picturePages')).picturePages(bytes);

/** Nothing is loaded until the first file. */
export function createOcr(): Ocr {
  // One file at a time: the models block the thread anyway, and memory then does not grow with the callers.
  const inTurn = oneAtATime();

  return {
    readPages: ({ bytes, type }) => inTurn(() => (type === 'application/pdf' ? readPdf : readPhoto)(bytes)),
    picturePages: (pdf) => inTurn(() => picturePages(pdf)),
    readText: async (image) =>
      toRows(await inTurn(() => readPhoto(image)))
        .map((row) => row.text)
        .join('\n'),
  };
}
