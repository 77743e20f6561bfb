import { fold } from '../text/search';
import { amountsIn, ratesIn, type PrintedAmount } from './amounts';
import { roleOf, type Role } from './roles';
import { boxesAbove, overlapOf, spanOf, type Row, type Span } from './rows';

/** An amount, with what the layout says of it. */
export interface Figure extends Pick<PrintedAmount, 'value' | 'negative' | 'clear'>, Span {
  row: number;
  confidence: number;
  /** From the words beside it. */
  role: Role | null;
  /** From the heading of its column. */
  columnRole: Role | null;
  /** The percentage printed last before it, or else anywhere on its row. */
  rate: number | null;
}

const HEADING_REACH = 6;
const CURRENCY = /\b(?:euros?|eur|chf|gbp|usd)\b/g;

const hasWords = (text: string): boolean => /[a-z]\.? ?[a-z]/.test(text.replace(CURRENCY, ''));

/** The nearest words decide: on an invoice, those further left belong to another block. */
function roleFrom(phrases: string[]): Role | null {
  const [nearest = '', before = ''] = phrases.filter(hasWords).reverse();
  return roleOf(nearest) ?? (nearest.length < 14 ? roleOf(before) : null);
}

function headingOf(rows: Row[], figure: Figure, neighbours: Figure[]): string {
  const heading = boxesAbove(rows, figure.row, figure, HEADING_REACH).find((box) => hasWords(fold(box.text)));
  if (!heading || amountsIn(fold(heading.text)).length > 0) return '';
  const sharers = neighbours.filter((other) => overlapOf(other, heading) > 0);
  // One box may hold the headings of several columns: each word goes to the nearest.
  return [...fold(heading.text).matchAll(/\S+/g)]
    .filter(({ 0: word, index }) => {
      const { x } = spanOf(heading, index, word.length);
      return sharers.every((other) => Math.abs(figure.x - x) <= Math.abs(other.x - x));
    })
    .join(' ');
}

function figuresOnRow({ boxes, text }: Row, row: number): Figure[] {
  const figures: Figure[] = [];
  let phrases: string[] = [];
  let rate = ratesIn(text)[0] ?? null;
  for (const box of boxes) {
    const folded = fold(box.text);
    let read = 0;
    let role: Role | null = null;
    for (const { start, end, ...amount } of amountsIn(folded)) {
      if (end > read) {
        phrases.push(folded.slice(read, start));
        role = roleFrom(phrases);
        rate = ratesIn(phrases.join('  ')).pop() ?? rate;
        phrases = [];
        read = end;
      }
      figures.push({
        ...amount,
        ...spanOf(box, start, end - start),
        row,
        confidence: box.confidence,
        role,
        columnRole: null,
        rate,
      });
    }
    phrases.push(folded.slice(read));
  }

  // « 9,09 HT », « 20,00 Espèces ».
  const last = figures[figures.length - 1];
  const roleAfter = roleOf(phrases.find(hasWords) ?? '');
  if (
    last &&
    roleAfter &&
    (!last.role || (last.role === 'total' && roleAfter !== 'vat' && roleAfter !== 'aside'))
  ) {
    if (!last.role || roleAfter === 'net' || roleAfter === 'gross') last.role = roleAfter;
  }
  return figures;
}

/** A label alone on its row, such as a large « TOTAL », names an amount alone on the next. */
function strandedRole(rows: Row[], byRow: Figure[][], row: number): Role | null {
  const label = rows[row - 1];
  const isAlone = new Set(byRow[row]?.map(({ x }) => x)).size === 1 && !hasWords(fold(rows[row]?.text ?? ''));
  const phrases = label?.boxes.map(({ text }) => fold(text)).filter(hasWords) ?? [];
  return isAlone && phrases.length === 1 && byRow[row - 1]?.length === 0 ? roleFrom(phrases) : null;
}

/** Every amount on the receipt, by row. */
export function findFigures(rows: Row[]): Figure[][] {
  const byRow = rows.map(figuresOnRow);
  return byRow.map((figures, row) =>
    figures.map((figure) => ({
      ...figure,
      role: figure.role ?? strandedRole(rows, byRow, row),
      columnRole: roleOf(headingOf(rows, figure, figures)),
    })),
  );
}

export const withRole = (figures: Figure[], ...roles: Role[]): Figure[] =>
  figures.filter(({ role }) => role && roles.includes(role));

/** Whether its label or its column gives it the role. */
export const standsAs = (figure: Figure, role: Role): boolean =>
  figure.role === role || figure.columnRole === role;

export const sumOf = (values: number[]): number => values.reduce((sum, value) => sum + value, 0);
