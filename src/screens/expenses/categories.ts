import { useTranslation } from 'react-i18next';
import type { CategoryFilter } from '../../../core/expenses/categories';
import { EXPENSE_CATEGORIES, type ExpenseCategory } from '../../../core/records/expense';
import type { ChoiceProps } from '../../components/ChoiceChips';
import type { IconName } from '../../components/Icon';
import type { ColorName, Tone } from '../../theme/colors';

export const CATEGORY_LOOKS: Record<ExpenseCategory, { icon: IconName; tone: Tone; fill: ColorName }> = {
  materials: { icon: 'wall', tone: 'accent', fill: 'action' },
  fuel: { icon: 'gas-station-outline', tone: 'info', fill: 'info' },
  tools: { icon: 'hammer-wrench', tone: 'warning', fill: 'warning' },
  meals: { icon: 'silverware-fork-knife', tone: 'money', fill: 'money' },
  other: { icon: 'tag-outline', tone: 'neutral', fill: 'outline' },
};

export function useCategoryOptions() {
  const { t } = useTranslation();
  const categories = EXPENSE_CATEGORIES.map((value) => ({
    value,
    label: t(`expenses.category.${value}`),
    icon: CATEGORY_LOOKS[value].icon,
  }));
  const filters: ChoiceProps<CategoryFilter>['options'] = [
    { value: 'all', label: t('expenses.allCategories') },
    ...categories,
  ];
  return { categories, filters };
}
