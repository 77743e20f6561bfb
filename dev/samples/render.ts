import { PDFDocument, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';
import type { GreyImage } from '../../functions/src/adapters/ocr/greyImage';
import { mapPdfPages } from '../../functions/src/adapters/ocr/pdfDocument';
import { layOut, type SyntheticReceipt } from './synthetic';

const MARGIN = 24;
const FACES = {
  till: [StandardFonts.CourierBold, StandardFonts.CourierBold],
  a4: [StandardFonts.Helvetica, StandardFonts.HelveticaBold],
} as const;

/** A PDF with a text layer. Its fonts come with PDFium, so it looks the same on every machine. */
export async function toPdf({ text, paper }: Pick<SyntheticReceipt, 'text' | 'paper'>): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const plain = document.embedStandardFont(FACES[paper][0]);
  const bold = document.embedStandardFont(FACES[paper][1]);
  for (const boxes of layOut(text)) {
    const width = Math.max(200, ...boxes.map((box) => box.x + box.width / 2)) + 2 * MARGIN;
    const height = Math.max(
      paper === 'a4' ? width * Math.SQRT2 : 100,
      ...boxes.map(({ y }) => y + 2 * MARGIN),
    );
    const page = document.addPage([width, height]);
    for (const box of boxes) {
      const font = box.height > 10 ? bold : plain;
      const spare = box.width - font.widthOfTextAtSize(box.text, box.height);
      const isNumber = /^[-\d ,.%€]+$/.test(box.text);
      const x = MARGIN + box.x - box.width / 2 + (isNumber ? spare : paper === 'till' ? spare / 2 : 0);
      page.drawText(box.text, { x, y: height - MARGIN - box.y, size: box.height, font });
    }
  }
  return document.save();
}

/** A PDF that holds only a picture, as a scanner makes it. */
export async function toScannedPdf(jpeg: Uint8Array): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const image = await document.embedJpg(Uint8Array.from(jpeg));
  document.addPage([image.width, image.height]).drawImage(image);
  return document.save();
}

export interface Flaws {
  degrees?: number;
  /** Each from 0 to 1. */
  shadow?: number;
  fading?: number;
  crumpling?: number;
  /** How many times wider than the paper the picture is. */
  distance?: number;
  megapixels?: number;
}

const TABLE = '#505050';

function wear(
  { pixels, width, height }: GreyImage,
  { shadow = 0.1, fading = 0.2, crumpling = 0.1 }: Flaws,
): Uint8Array {
  let noise = 1;
  return pixels.map((_, at) => {
    const across = (at % width) / width;
    const down = Math.floor(at / width) / width;
    const wave = crumpling * Math.sin(5 * across + 3 * down) * Math.cos(2 * down);
    const ink = 1 - (pixels[at + Math.round(wave * width * 0.012) * width] ?? 255) / 255;
    const shade = 1 / (1 + Math.exp(-25 * (across + (down * width) / height - 1.1)));
    noise = (noise * 48271) % 2147483647;
    return 226 * (1 - ink * (1 - fading)) * (1 - shadow * shade) * (1 + 0.06 * wave) + (noise % 14);
  });
}

/** The first page as a JPEG from a phone: worn, on a table, a little out of focus. */
export async function toPhoto(
  receipt: Pick<SyntheticReceipt, 'text' | 'paper'>,
  flaws: Flaws = {},
): Promise<Buffer> {
  const { degrees = 1, distance = 1.15, megapixels = 2 } = flaws;
  const [page] = await mapPdfPages(await toPdf(receipt), async ({ render }) => render());
  if (!page) throw new Error('The receipt has no page.');

  const side = Math.round((page.width * (distance - 1)) / 2);
  const { data, info } = await sharp(wear(page, flaws), {
    raw: { width: page.width, height: page.height, channels: 1 },
  })
    .extend({ left: side, right: side, top: 80, bottom: 80, background: TABLE })
    .jpeg()
    .toBuffer({ resolveWithObject: true });
  return sharp(
    await sharp(data)
      .resize(Math.round(Math.sqrt((megapixels * 1e6 * info.width) / info.height)))
      .toBuffer(),
  )
    .rotate(degrees, { background: TABLE })
    .blur(0.7)
    .jpeg({ quality: 70 })
    .toBuffer();
}
