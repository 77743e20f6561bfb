import type { Cents } from '../../../core/money/amounts';
import { sumOfLines } from '../../../core/money/totals';
import { editLine, groupByType, valuesOfLine } from '../../../core/quotes/lines';
import type { LineType } from '../../../core/records/catalogItem';
import type { QuoteLine } from '../../../core/records/quoteLine';

export type EditorRow =
  | { kind: 'group'; key: string; type: LineType; subtotal: Cents }
  | { kind: 'line'; key: string; line: QuoteLine; first: boolean; last: boolean };

/** One flat list of headings and lines, so that a line can be dragged anywhere. */
export const rowsOf = (lines: readonly QuoteLine[]): EditorRow[] =>
  groupByType(lines).flatMap(({ type, rows }): EditorRow[] => [
    { kind: 'group', key: `/${type}`, type, subtotal: sumOfLines(rows) },
    ...rows.map((line, index) => ({
      kind: 'line' as const,
      key: line.id,
      line,
      first: index === 0,
      last: index === rows.length - 1,
    })),
  ]);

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
