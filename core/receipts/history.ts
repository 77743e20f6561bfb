import type { Expense, ExpenseCategory } from '../records/expense';
import { fold } from '../text/search';

/** « POINT.P » and « Point P » are one merchant. */
const merchantKey = (merchant: string): string => fold(merchant).replace(/[\s.,'&*_-]/g, '');

/** The category that the user last gave this merchant. It wins over the reader's suggestion. */
export function lastCategoryFor(merchant: string, expenses: readonly Expense[]): ExpenseCategory | null {
  const key = merchantKey(merchant);
  let latest: Expense | undefined;
  for (const expense of expenses) {
    if (expense.createdAt > (latest?.createdAt ?? -1) && merchantKey(expense.merchant) === key)
      latest = expense;
  }
  return latest?.category ?? null;
}

/** Another expense of the same day and amount. Names are not compared: a card slip and its invoice differ. */
export const likelyDuplicate = (
  { id, date, totalTtc }: Pick<Expense, 'id' | 'date' | 'totalTtc'>,
  expenses: readonly Expense[],
): Expense | null =>
  expenses.find((other) => other.id !== id && other.date === date && other.totalTtc === totalTtc) ?? null;
