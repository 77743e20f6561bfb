import type { TextBox, TextPage } from './types';

/** What is printed on one line, left to right. */
export interface Row {
  boxes: TextBox[];
  /** Two spaces part one box from the next. */
  text: string;
  page: number;
}

export type Span = Pick<TextBox, 'x' | 'width'>;

/** Two boxes share a row when their levels differ by less than this share of their height. */
const SAME_ROW = 0.45;
/** They are one phrase when the gap between them is less than this share. */
export const SAME_PHRASE = 0.7;

/** No printed row holds more, though a PDF's text layer can, and would be slow to read. */
const MOST_PHRASES = 30;
const LONGEST_PHRASE = 300;

/** Paper curls, so the slope is taken around each box, mostly from the long lines that show it best. */
function slopeAround(box: TextBox, page: TextPage): number {
  let slopes = 0;
  let weights = 0;
  for (const other of page) {
    const weight = other.width ** 2 / (1 + ((other.y - box.y) / (3 * box.height)) ** 2) ** 2;
    slopes += weight * other.slope;
    weights += weight;
  }
  return slopes / weights || 0;
}

export const overlapOf = (a: Span, b: Span): number =>
  Math.min(a.width, b.width, (a.width + b.width) / 2 - Math.abs(a.x - b.x));

function groupByLevel(page: TextPage): TextBox[][] {
  const middle = page.reduce((sum, { x }) => sum + x, 0) / page.length;
  const sloping = page.filter(({ slope }) => slope !== 0);
  const levelled = page
    .map((box) => ({ ...box, y: box.y - slopeAround(box, sloping) * (box.x - middle) }))
    .sort((a, b) => a.y - b.y);

  const rows: TextBox[][] = [];
  for (const box of levelled) {
    const row = rows[rows.length - 1] ?? [];
    const isLevel = row.some((other) => box.y - other.y < (SAME_ROW * (box.height + other.height)) / 2);
    if (isLevel && row.every((other) => overlapOf(box, other) < box.height)) row.push(box);
    else rows.push([box]);
  }
  return rows.map((row) => row.sort((a, b) => a.x - b.x));
}

/** Widens `box` to take in `next`, which follows it. */
export function extendBox(box: TextBox, next: TextBox, separator: string): void {
  const growth = next.x + next.width / 2 - (box.x + box.width / 2);
  box.text += separator + next.text;
  box.x += growth / 2;
  box.width += growth;
  box.confidence = Math.min(box.confidence, next.confidence);
}

function joinPhrases(boxes: TextBox[]): TextBox[] {
  const phrases: TextBox[] = [];
  for (const box of boxes) {
    const last = phrases[phrases.length - 1];
    if (last && -overlapOf(last, box) < SAME_PHRASE * Math.min(last.height, box.height))
      extendBox(last, box, ' ');
    else phrases.push(box);
  }
  return phrases.slice(-MOST_PHRASES).map((box) => ({ ...box, text: box.text.slice(0, LONGEST_PHRASE) }));
}

/** The rows of every page, top to bottom. Each box's `y` is corrected for the page's slope. */
export const toRows = (pages: TextPage[]): Row[] =>
  pages.flatMap((boxesOfPage, page) =>
    groupByLevel(boxesOfPage)
      .map(joinPhrases)
      .map((boxes) => ({ boxes, text: boxes.map(({ text }) => text).join('  '), page })),
  );

/** Roughly where some characters of a box stand. */
export function spanOf({ x, width, text }: TextBox, start: number, length: number): Span {
  const pitch = width / text.length;
  return { x: x - width / 2 + (start + length / 2) * pitch, width: length * pitch };
}

/** The boxes straight above a span of a row, nearest first. */
export const boxesAbove = (rows: Row[], row: number, span: Span, reach: number): TextBox[] =>
  rows
    .slice(Math.max(0, row - reach), row)
    .reverse()
    .flatMap(({ boxes }) =>
      boxes
        .filter((box) => overlapOf(box, span) > -box.height / 2)
        .sort((a, b) => overlapOf(b, span) - overlapOf(a, span))
        .slice(0, 1),
    );
