import { sumCents, type Cents } from '../../../core/money/amounts';
import { lineTotal } from '../../../core/money/totals';
import { editLine, valuesOfLine } from '../../../core/quotes/lines';
import { LINE_TYPES, type LineType } from '../../../core/records/catalogItem';
import type { QuoteLine } from '../../../core/records/quoteLine';

export type EditorRow =
  | { kind: 'group'; key: string; type: LineType; subtotal: Cents }
  | { kind: 'line'; key: string; line: QuoteLine; first: boolean; last: boolean };

/** One flat list of headings and lines, so that a line can be dragged anywhere. */
export const rowsOf = (lines: readonly QuoteLine[]): EditorRow[] =>
  LINE_TYPES.flatMap((type): EditorRow[] => {
    const group = lines.filter((line) => line.type === type);
    if (group.length === 0) return [];
    return [
      { kind: 'group', key: `/${type}`, type, subtotal: sumCents(group.map(lineTotal)) },
      ...group.map((line, index) => ({
        kind: 'line' as const,
        key: line.id,
        line,
        first: index === 0,
        last: index === group.length - 1,
      })),
    ];
  });

/** The lines after a drag. One dropped under another heading takes that type. */
export function linesOf(rows: readonly EditorRow[]): QuoteLine[] {
  let type = rows.find((row) => row.kind === 'group')?.type;
  const lines: QuoteLine[] = [];
  for (const row of rows) {
    if (row.kind === 'group') type = row.type;
    else
      lines.push(
        type && type !== row.line.type ? editLine(row.line, { ...valuesOfLine(row.line), type }) : row.line,
      );
  }
  return lines;
}
