import type { Day } from '../../core/calendar/days';
import { eurosToCents } from '../../core/money/amounts';
import type { ReceiptReading, TextPage } from '../../core/receipts/types';
import type { ExpenseCategory } from '../../core/records/expense';

/** An invented receipt, and its right reading. */
export interface SyntheticReceipt {
  /** Laid out in columns parted by two spaces or more. `#` starts a large line, and `---page---` a new page. */
  text: string;
  paper: 'till' | 'a4';
  expected: Pick<ReceiptReading, 'merchant' | 'date' | 'totalTtc' | 'vat' | 'category'>;
}

/** A day after every synthetic purchase, and after their due dates. */
export const READING_DAY: Day = '2026-12-31';

type Expected = [merchant: string, date: Day, total: number, vat: number | null, category: ExpenseCategory];

const printedOn =
  (paper: SyntheticReceipt['paper']) =>
  ([merchant, date, total, vat, category]: Expected, text: string): SyntheticReceipt => ({
    text,
    paper,
    expected: {
      merchant,
      date,
      totalTtc: eurosToCents(total),
      vat: vat === null ? null : eurosToCents(vat),
      category,
    },
  });
export const ticket = printedOn('till');
export const invoice = printedOn('a4');

/** In points, for a 10-point typewriter face. */
const COLUMN_WIDTH = 6;
const ROW_HEIGHT = 14;

/** The boxes that flawless OCR would give. */
export const layOut = (text: string): TextPage[] =>
  text.split('---page---').map((page) =>
    page.split('\n').flatMap((line, row) =>
      [...line.replace(/^#/, ' ').matchAll(/\S+(?: \S+)*/g)].map(({ 0: phrase, index }) => ({
        text: phrase,
        x: (index + phrase.length / 2) * COLUMN_WIDTH,
        y: row * ROW_HEIGHT,
        width: phrase.length * COLUMN_WIDTH,
        height: line.startsWith('#') ? 14 : 10,
        slope: 0,
        confidence: 1,
      })),
    ),
  );
