import type { DayRange } from '../calendar/periods';
import { CATEGORY_NAMES, type CategoryFilter } from '../expenses/categories';
import {
  groupByMonth,
  oldestFirst,
  totalsByCategory,
  totalsOf,
  type ExpenseTotals,
} from '../expenses/summary';
import { cents } from '../money/amounts';
import { formatPlainAmount } from '../money/format';
import type { Expense } from '../records/expense';
import { FILE_EXTENSIONS, type MediaFile } from '../records/media';
import type { Locale } from '../text/locale';
import { csvFile, type Cell } from './csv';
import { downloadEach } from './download';
import { fileNamePart, type AddFile } from './zip';

const WORDS = {
  fr: {
    columns: ['Date', 'Fournisseur', 'Catégorie', 'Total TTC', 'TVA'],
    summaryColumns: ['Mois', 'Catégorie', 'Nombre', 'Total HT', 'TVA', 'Total TTC'],
    total: 'Total',
    expenses: 'depenses',
    pack: 'dossier-comptable',
    summary: 'synthese-depenses',
    receipts: 'justificatifs',
    withoutReceipt: 'depenses-sans-justificatif',
  },
  en: {
    columns: ['Date', 'Merchant', 'Category', 'Total with tax', 'VAT'],
    summaryColumns: ['Month', 'Category', 'Count', 'Total before tax', 'VAT', 'Total with tax'],
    total: 'Total',
    expenses: 'expenses',
    pack: 'accountant-pack',
    summary: 'expense-summary',
    receipts: 'receipts',
    withoutReceipt: 'expenses-without-receipt',
  },
};

/** "expenses_fuel_2027-03-01_2027-03-31.csv". */
export function exportName(
  kind: 'expenses' | 'pack',
  { from, to }: DayRange,
  category: CategoryFilter,
  locale: Locale,
) {
  const filter = category === 'all' ? [] : [fileNamePart(CATEGORY_NAMES[locale][category])];
  return `${[WORDS[locale][kind], ...filter, from, to].join('_')}.${kind === 'pack' ? 'zip' : 'csv'}`;
}

export function expensesCsv(expenses: readonly Expense[], locale: Locale): Uint8Array {
  const rows = [...expenses]
    .sort(oldestFirst)
    .map(({ date, merchant, category, totalTtc, vat }) => [
      date,
      merchant,
      CATEGORY_NAMES[locale][category],
      totalTtc,
      vat,
    ]);
  return csvFile([WORDS[locale].columns, ...rows], locale);
}

/** By month and category, then by category for the whole period. */
export function summaryCsv(expenses: readonly Expense[], locale: Locale): Uint8Array {
  const words = WORDS[locale];
  const figures = ({ count, total, vat }: ExpenseTotals): Cell[] => [
    String(count),
    cents(total - vat),
    vat,
    total,
  ];
  const block = (period: string, group: readonly Expense[]): Cell[][] => [
    ...totalsByCategory(group).map((totals) => [
      period,
      CATEGORY_NAMES[locale][totals.category],
      ...figures(totals),
    ]),
    [period, words.total, ...figures(totalsOf(group))],
  ];
  const months = groupByMonth([...expenses].sort(oldestFirst)).flatMap(([month, group]) =>
    block(month, group),
  );
  return csvFile([words.summaryColumns, ...months, ...block(words.total, expenses)], locale);
}

interface PackOptions {
  locale: Locale;
  /** `null` for a file that the server does not have. */
  readReceipt(key: string): Promise<MediaFile | null>;
  onProgress?(fraction: number): void;
}

/** Adds the expenses' part of the accountant's pack. Returns how many receipts could not be found. */
export async function addExpenseFiles(
  add: AddFile,
  expenses: readonly Expense[],
  { locale, readReceipt, onProgress }: PackOptions,
): Promise<number> {
  const words = WORDS[locale];
  add(`${words.expenses}.csv`, expensesCsv(expenses, locale));
  add(`${words.summary}.csv`, summaryCsv(expenses, locale));

  const withoutReceipt: Expense[] = [];
  await downloadEach(expenses, {
    fetch: async ({ receiptKey }) => (receiptKey ? readReceipt(receiptKey) : null),
    take(file, expense) {
      if (!file) return withoutReceipt.push(expense);
      const name = [
        expense.date,
        fileNamePart(expense.merchant),
        formatPlainAmount(expense.totalTtc, locale),
      ];
      add(`${words.receipts}/${name.join('_')}.${FILE_EXTENSIONS[file.type]}`, file.bytes);
    },
    onProgress: (done) => onProgress?.(done / expenses.length),
  });

  if (withoutReceipt.length > 0) add(`${words.withoutReceipt}.csv`, expensesCsv(withoutReceipt, locale));
  return withoutReceipt.filter(({ receiptKey }) => receiptKey).length;
}
