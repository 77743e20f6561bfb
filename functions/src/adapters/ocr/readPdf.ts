import { amountsIn } from '../../../../core/receipts/amounts';
import { extendBox, SAME_PHRASE } from '../../../../core/receipts/rows';
import type { TextBox, TextPage } from '../../../../core/receipts/types';
import { fold } from '../../../../core/text/search';
import { onPage } from './greyImage';
import { mapPdfPages, type Glyph } from './pdfDocument';
import { readImage } from './readImage';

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
    if (run && Math.abs(gap) < SAME_PHRASE * run.height && Math.abs(next.y - run.y) < run.height / 2) {
      extendBox(run, next, space);
    } else page.push(next);
    space = '';
  }
  return page;
}

/** Unlike a scanner's stamp or an unmapped font, a true text layer has amounts, or the prose of the terms of sale. */
const isUsable = (layer: TextPage): boolean =>
  layer.some(({ text }) => amountsIn(fold(text)).length > 0) ||
  layer.filter(({ text }) => / (des?|the) /.test(text)).length >= 5;

/** Takes each page from its text layer, or else through OCR. */
export const readPdf = (bytes: Uint8Array): Promise<TextPage[]> =>
  mapPdfPages(bytes, async (page) => {
    const layer = joinGlyphs(page.glyphs());
    return isUsable(layer) ? layer : readImage(page.render());
  });
