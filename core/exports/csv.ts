import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import type { Cents } from '../money/amounts';
import { formatPlainAmount } from '../money/format';
import type { Locale } from '../text/locale';

/** Text, an amount or nothing. Days go in as they are: every spreadsheet reads `YYYY-MM-DD` as a date. */
export type Cell = string | Cents | null;

// Without it Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

// Papa's own `escapeFormulae` cannot tell the amount « -12,50 » from text.
function cellText(cell: Cell, locale: Locale): string {
  if (cell === null) return '';
  if (typeof cell === 'number') return formatPlainAmount(cell, locale);
  return FORMULA_START.test(cell) ? `'${cell}` : cell;
}

/** A file that opens by double-click in a spreadsheet set to `locale`. The first row is the header. */
export function csvFile(rows: Cell[][], locale: Locale): Uint8Array {
  const text = Papa.unparse(
    rows.map((row) => row.map((cell) => cellText(cell, locale))),
    {
      delimiter: locale === 'fr' ? ';' : ',',
      // LibreOffice splits on all three marks by default, which would cut « 12,50 » in two.
      quotes: (value: string) => /[;,\t]/.test(value),
    },
  );
  return strToU8(`${BYTE_ORDER_MARK}${text}\r\n`);
}
