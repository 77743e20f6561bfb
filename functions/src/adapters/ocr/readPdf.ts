import { extendBox } from '../../../../core/receipts/rows';
import type { TextBox, TextPage } from '../../../../core/receipts/types';
import { onPage } from './greyImage';
import { mapPdfPages, type Glyph } from './pdfDocument';
import { readImage } from './readImage';

/** A gap wider than this share of the text's height parts two columns. */
const WIDEST_SPACE = 0.7;

function boxOf({ character, left, top, right, bottom, angle }: Glyph): TextBox {
  // Italics count as a slight turn, so only quarter turns are undone.
  const turn = Math.round(angle / (Math.PI / 2)) * (Math.PI / 2);
  const centre = onPage({ x: (left + right) / 2, y: -(top + bottom) / 2 }, turn);
  const size = onPage({ x: right - left, y: top - bottom }, turn);
  return {
    text: character,
    ...centre,
    width: Math.abs(size.x),
    height: Math.abs(size.y),
    slope: 0,
    confidence: 1,
  };
}

function joinGlyphs(glyphs: Glyph[]): TextPage {
  const page: TextPage = [];
  let space = '';
  for (const next of glyphs.map(boxOf)) {
    if (/[\s\p{Cc}]/u.test(next.text)) {
      space = ' ';
      continue;
    }
    const run = page.at(-1);
    const gap = run ? next.x - next.width / 2 - (run.x + run.width / 2) : Infinity;
    if (run && Math.abs(gap) < WIDEST_SPACE * run.height && Math.abs(next.y - run.y) < run.height / 2) {
      extendBox(run, next, space);
    } else page.push(next);
    space = '';
  }
  return page;
}

/** Takes each page from its text layer. One with no amount in it is a scan, perhaps stamped: it goes to OCR. */
export const readPdf = (bytes: Uint8Array): Promise<TextPage[]> =>
  mapPdfPages(bytes, async (page) => {
    const glyphs = page.glyphs();
    const layer = joinGlyphs(glyphs);
    const isProse = layer.filter(({ text }) => / (de|the|des|of) /.test(text)).length >= 5;
    return isProse || layer.some(({ text }) => /\d[.,]\d\d(?![.\d])/.test(text))
      ? layer
      : readImage(page.render());
  });
