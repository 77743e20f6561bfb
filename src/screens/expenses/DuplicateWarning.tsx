import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { signedTotal } from '../../../core/expenses/form';
import { likelyDuplicate } from '../../../core/receipts/history';
import type { Expense } from '../../../core/records/expense';
import { Banner } from '../../components/Banner';
import { useFormat } from '../../i18n/useFormat';
import type { ExpenseControl } from './useExpenseForm';

export function DuplicateWarning({
  control,
  id,
  history,
}: {
  control: ExpenseControl;
  id: string;
  history: Expense[];
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const [date, totalTtc, refund] = useWatch({ control, name: ['date', 'totalTtc', 'refund'] });
  const twin = likelyDuplicate({ id, date, totalTtc: signedTotal({ totalTtc, refund }) }, history);
  if (!twin) return null;
  const details = {
    merchant: twin.merchant,
    amount: format.money(twin.totalTtc),
    date: format.longDay(date),
  };
  return (
    <Banner
      alert
      tone="warning"
      icon="content-copy"
      title={t('expenses.form.duplicateTitle')}
      message={t('expenses.form.duplicate', details)}
    />
  );
}
