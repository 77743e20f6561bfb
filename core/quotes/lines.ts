import { unitOfLabel } from '../drafting/units';
import type { VatRate } from '../money/amounts';
import { LINE_TYPES } from '../records/catalogItem';
import type { PrintedLine, QuoteLine } from '../records/quoteLine';
import { fold } from '../text/search';

/** A line as its form holds it: a price that is still needed is `null`, so that typing 0 settles it. */
export type LineValues = Omit<PrintedLine, 'unitPrice'> & { unitPrice: PrintedLine['unitPrice'] | null };

export const printedLineOf = ({
  type,
  description,
  qty,
  unit,
  unitPrice,
  vatRate,
}: QuoteLine): PrintedLine => ({ type, description, qty, unit, unitPrice, vatRate });

export const valuesOfLine = (line: QuoteLine): LineValues => ({
  ...printedLineOf(line),
  unitPrice: line.priceOrigin === 'needed' ? null : line.unitPrice,
});

/** In the order in which they are printed. A type that has no line is left out. */
export const groupByType = <Line extends PrintedLine>(lines: readonly Line[]) =>
  LINE_TYPES.map((type) => ({ type, rows: lines.filter((line) => line.type === type) })).filter(
    ({ rows }) => rows.length > 0,
  );

const unitKey = (label: string): string => unitOfLabel(label) ?? fold(label.trim());
export const sameUnit = (a: { unit: string }, b: { unit: string }): boolean =>
  a.unit === b.unit || unitKey(a.unit) === unitKey(b.unit);

/** The line with the user's values, less the explanations that they make untrue. */
export function editLine(line: QuoteLine, { unitPrice, ...values }: LineValues): QuoteLine {
  const otherUnit = !sameUnit(line, values);
  const repriced =
    unitPrice !== null && (unitPrice !== line.unitPrice || line.priceOrigin === 'needed' || otherUnit);
  return {
    ...line,
    ...values,
    ...(repriced && { unitPrice, priceOrigin: 'manual' }),
    ...((otherUnit || values.qty !== line.qty) && { workings: '', assumption: '' }),
    ...((otherUnit || values.type !== line.type) && { priceBookKey: null }),
    ...(otherUnit && { catalogItemId: null }),
  };
}

/** Replaces the line that has the same id, or else inserts it, at the end unless `position` is given. */
export function withLine(lines: readonly QuoteLine[], line: QuoteLine, position = lines.length): QuoteLine[] {
  return lines.some(({ id }) => id === line.id)
    ? lines.map((other) => (other.id === line.id ? line : other))
    : [...lines.slice(0, position), line, ...lines.slice(position)];
}

export const withoutLine = (lines: readonly QuoteLine[], lineId: string): QuoteLine[] =>
  lines.filter(({ id }) => id !== lineId);

/** Swaps a line with its neighbour of the same type, which is the one shown above or below it. */
export function withLineMoved(lines: readonly QuoteLine[], lineId: string, step: -1 | 1): QuoteLine[] {
  const line = lines.find(({ id }) => id === lineId);
  const group = lines.filter(({ type }) => type === line?.type);
  const neighbour = line && group[group.indexOf(line) + step];
  if (!line || !neighbour) return [...lines];
  const swaps = new Map([
    [line, neighbour],
    [neighbour, line],
  ]);
  return lines.map((other) => swaps.get(other) ?? other);
}

/** A quote lists its lines' assumptions after the name of their work: "Walls – 2.5 m assumed". */
export const isFlaggedOnLine = (listed: string, lines: readonly QuoteLine[]): boolean =>
  lines.some(({ assumption }) => assumption !== '' && listed.endsWith(assumption));

/** The rate of every line, or `null` when they differ or there is none. */
export function sharedVatRate([first, ...others]: readonly QuoteLine[]): VatRate | null {
  return first && others.every(({ vatRate }) => vatRate === first.vatRate) ? first.vatRate : null;
}
