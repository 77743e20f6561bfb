import { fold } from '../text/search';
import { amountsIn, ratesIn, USUAL_RATES, type PrintedAmount } from './amounts';
import { ITEMS_HEADING, roleOf, type Role } from './roles';
import { boxesAbove, overlapOf, spanOf, type Row, type Span } from './rows';
import { bestOf } from './scoring';
import type { TextBox } from './types';

/** An amount, with what the layout says of it. */
export interface Figure extends Pick<PrintedAmount, 'value' | 'negative' | 'clear'>, Span {
  row: number;
  confidence: number;
  /** From its label. */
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

function wordsOver(figure: Figure, heading: TextBox, neighbours: Figure[]): string {
  if (amountsIn(fold(heading.text)).length > 0) return '';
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

  // « 20,00  Espèces », « Total 9,09 HT ».
  const last = figures[figures.length - 1];
  const suffix = roleOf(phrases[0] ?? '');
  const further = roleFrom(phrases);
  if (last?.role === 'total' && (suffix === 'net' || suffix === 'gross')) last.role = suffix;
  else if (last) last.role ??= suffix ?? (further === 'cash' || further === 'paid' ? further : null);
  return figures;
}

/** « TVA 20.00  5.00  1.00 »: the first number is the rate. */
function withBareRate(figures: Figure[]): Figure[] {
  const [first, ...rest] = figures;
  if (first?.role !== 'vat' || first.rate !== null || rest.length === 0) return figures;
  const rate = first.value / 100;
  const isVatItself = rest.some(({ value }) => rest.some((other) => other.value === value + first.value));
  return USUAL_RATES.includes(rate) && !isVatItself && !rest[0]?.role
    ? rest.map((figure, at) => ({ ...figure, rate, role: at === 0 ? 'vat' : figure.role }))
    : figures;
}

/** « Total  4,81  24,06  28,87 » closes a table: the label is that of the largest column. */
function withColumnTotals(figures: Figure[]): Figure[] {
  const [first, ...rest] = figures;
  if (first?.role !== 'total' || rest.length < 2 || rest.some(({ role }) => role)) return figures;
  const largest = bestOf(figures, ({ value }) => value);
  return figures.map((figure) => ({ ...figure, role: figure === largest ? 'total' : null }));
}

/** A label with no amount beside it, such as a large « TOTAL », names an amount alone on the next row. */
function strandedRole(rows: Row[], byRow: Figure[][], row: number): Role | null {
  const isAlone = new Set(byRow[row]?.map(({ x }) => x)).size === 1 && !hasWords(fold(rows[row]?.text ?? ''));
  const phrases = rows[row - 1]?.boxes.map(({ text }) => fold(text)).filter(hasWords) ?? [];
  return isAlone && phrases.length === 1 && byRow[row - 1]?.length === 0 ? roleFrom(phrases) : null;
}

/** In the boxes at the foot of an invoice a heading labels one amount, unlike in a table of items or of rates. */
function isAloneUnder(heading: Role | null, figure: Figure, byRow: Figure[][]): boolean {
  const [onRow = [], onNextRow = []] = byRow.slice(figure.row, figure.row + 2);
  if (onNextRow.some((next) => !next.role && overlapOf(next, figure) > 0)) return false;
  if (heading === 'gross') return figure.rate === null;
  const parts = onRow.map(({ value }) => value).filter(Boolean);
  return (
    heading !== 'total' ||
    parts.some((part) => part * 2 < figure.value && parts.includes(figure.value - part))
  );
}

/** Every amount on the receipt, by row. */
export function findFigures(rows: Row[]): Figure[][] {
  const byRow = rows.map(figuresOnRow).map(withBareRate).map(withColumnTotals);
  const itemHeadings = new Set(
    rows.filter(({ text }) => ITEMS_HEADING.test(fold(text))).flatMap(({ boxes }) => boxes),
  );

  return byRow.map((figures, row) =>
    figures.map((figure) => {
      const above = boxesAbove(rows, row, figure, HEADING_REACH);
      const heading = above.find(({ text }) => hasWords(fold(text)));
      const columnRole = heading ? roleOf(wordsOver(figure, heading, figures)) : null;
      const isBoxed =
        heading &&
        heading === above[0] &&
        !itemHeadings.has(heading) &&
        isAloneUnder(columnRole, figure, byRow);
      return {
        ...figure,
        columnRole,
        role: figure.role ?? (isBoxed ? columnRole : null) ?? strandedRole(rows, byRow, row),
      };
    }),
  );
}

export const withRole = (figures: Figure[], ...roles: Role[]): Figure[] =>
  figures.filter(({ role }) => role && roles.includes(role));

/** Whether its label or its column gives it the role. */
export const standsAs = (figure: Figure, role: Role): boolean =>
  figure.role === role || figure.columnRole === role;
