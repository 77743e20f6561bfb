import sharp from 'sharp';
import { mapPdfPages } from './pdfDocument';

const MOST_PAGES = 3;
/** Small print stays legible, and three pages stay under the 4,096 pixels that any phone can draw. */
const PAGE = { width: 960, height: 1358 };

export async function picturePages(pdf: Uint8Array): Promise<Uint8Array> {
  const pages: Buffer[] = [];
  await mapPdfPages(pdf, async (page) => {
    if (pages.length === MOST_PAGES) return;
    const { pixels, width, height } = page.render();
    const grey = sharp(pixels, { raw: { width, height, channels: 1 } });
    pages.push(
      await grey
        .resize({ ...PAGE, fit: 'inside' })
        .png({ compressionLevel: 0 })
        .toBuffer(),
    );
  });
  const picture =
    pages.length > 1 ? sharp(pages, { join: { shim: 8, background: 'silver' } }) : sharp(pages[0]);
  return picture.jpeg().toBuffer();
}
