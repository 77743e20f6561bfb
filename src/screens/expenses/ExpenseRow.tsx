import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Expense } from '../../../core/records/expense';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useExpense } from '../../data/expenses';
import { useFormat } from '../../i18n/useFormat';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CATEGORY_LOOKS } from './categories';

export const ExpenseRow = memo(function ExpenseRow({ expense }: { expense: Expense }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const { id, merchant, date, totalTtc, vat, category, receiptKey } = expense;
  const { pending } = useExpense(id);
  const { icon, tone } = CATEGORY_LOOKS[category];
  const remark = pending ? t('expenses.notSynced') : !receiptKey && t('expenses.noReceipt');

  return (
    <Row
      title={merchant}
      titleLines={2}
      subtitle={[format.day(date).slice(0, 'DD/MM'.length), remark].filter(Boolean).join(' · ')}
      icon={icon}
      tone={tone}
      chevron={false}
      onPress={() => navigation.navigate('Expense', { expenseId: id })}
      value={
        <Stack gap="none" align="flex-end">
          <Text variant="figureSmall" color={totalTtc < 0 ? 'money' : 'text'}>
            {format.money(totalTtc)}
          </Text>
          {vat !== null && (
            <Text variant="caption" color="muted">
              {t('expenses.vatAmount', { amount: format.money(vat) })}
            </Text>
          )}
        </Stack>
      }
    />
  );
});
