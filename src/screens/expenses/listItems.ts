import type { Month } from '../../../core/calendar/days';
import { formatDay } from '../../../core/calendar/format';
import { isInCategory, type CategoryFilter } from '../../../core/expenses/categories';
import { groupByMonth } from '../../../core/expenses/summary';
import { formatPlainAmount } from '../../../core/money/format';
import type { Expense } from '../../../core/records/expense';
import { LOCALES } from '../../../core/text/locale';
import { searchIn, searchTextOnce } from '../../../core/text/search';

export type ListItem = { key: string } & (
  { month: Month; expenses: Expense[] } | { expense: Expense; endsMonth: boolean }
);

const searchTextOf = searchTextOnce(({ merchant, date, totalTtc }: Expense) => [
  merchant,
  formatDay(date),
  ...LOCALES.map((locale) => formatPlainAmount(totalTtc, locale)),
]);

/** Each month that has a match, followed by its matching expenses. */
export function listItems(expenses: Expense[], category: CategoryFilter, query: string): ListItem[] {
  const found = query === '' ? expenses : searchIn(expenses, query, searchTextOf);
  const shown = found.filter((expense) => isInCategory(expense, category));
  return groupByMonth(shown).flatMap(([month, group]) => [
    { key: month, month, expenses: group },
    ...group.map((expense) => ({ key: expense.id, expense, endsMonth: expense === group.at(-1) })),
  ]);
}
