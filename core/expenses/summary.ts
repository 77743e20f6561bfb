import { monthOf, type Month } from '../calendar/days';
import { cents, sumCents, type Cents } from '../money/amounts';
import { EXPENSE_CATEGORIES, type Expense, type ExpenseCategory } from '../records/expense';

export interface ExpenseTotals {
  count: number;
  total: Cents;
  vat: Cents;
}

export const totalsOf = (expenses: readonly Expense[]): ExpenseTotals => ({
  count: expenses.length,
  total: sumCents(expenses.map(({ totalTtc }) => totalTtc)),
  vat: sumCents(expenses.map(({ vat }) => vat ?? cents(0))),
});

/** Leaves out the categories that have no expense. */
export const totalsByCategory = (
  expenses: readonly Expense[],
): (ExpenseTotals & { category: ExpenseCategory })[] =>
  EXPENSE_CATEGORIES.map((category) => ({
    category,
    ...totalsOf(expenses.filter((expense) => expense.category === category)),
  })).filter(({ count }) => count > 0);

export function oldestFirst(a: Expense, b: Expense): number {
  if (a.date === b.date) return a.createdAt - b.createdAt;
  return a.date < b.date ? -1 : 1;
}

/** Keeps the order given. */
export function groupByMonth(expenses: readonly Expense[]): [Month, Expense[]][] {
  const months = new Map<Month, Expense[]>();
  for (const expense of expenses) {
    const month = monthOf(expense.date);
    const group = months.get(month);
    if (group) group.push(expense);
    else months.set(month, [expense]);
  }
  return [...months];
}
