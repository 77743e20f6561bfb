import type { ExpenseCategory } from '../records/expense';
import type { Locale } from '../text/locale';

export const CATEGORY_NAMES: Record<Locale, Record<ExpenseCategory, string>> = {
  fr: { materials: 'Matériaux', fuel: 'Carburant', tools: 'Outillage', meals: 'Repas', other: 'Autre' },
  en: { materials: 'Materials', fuel: 'Fuel', tools: 'Tools', meals: 'Meals', other: 'Other' },
};

export type CategoryFilter = ExpenseCategory | 'all';

export const isInCategory = ({ category }: { category: ExpenseCategory }, filter: CategoryFilter): boolean =>
  filter === 'all' || filter === category;
