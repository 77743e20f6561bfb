import type { TextBox, TextPage } from './types';

/** What is printed on one line, left to right. */
export interface Row {
  boxes: TextBox[];
  /** Two spaces part one box from the next. */
  text: string;
  page: number;
}

/** Two boxes share a row when their levels differ by less than this share of their height. */
const SAME_ROW = 0.45;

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

export const overlapOf = (a: Pick<TextBox, 'x' | 'width'>, b: Pick<TextBox, 'x' | 'width'>): number =>
  Math.min(a.width, b.width, (a.width + b.width) / 2 - Math.abs(a.x - b.x));

function groupByLevel(page: TextPage): TextBox[][] {
  const middle = page.reduce((sum, { x }) => sum + x, 0) / page.length;
  const levelled = page
    .map((box) => ({ ...box, y: box.y - slopeAround(box, page) * (box.x - middle) }))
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

/** The rows of every page, top to bottom. Each box's `y` is corrected for the page's slope. */
export const toRows = (pages: TextPage[]): Row[] =>
  pages.flatMap((boxesOfPage, page) =>
    groupByLevel(boxesOfPage).map((boxes) => ({
      boxes,
      text: boxes.map(({ text }) => text).join('  '),
      page,
    })),
  );
