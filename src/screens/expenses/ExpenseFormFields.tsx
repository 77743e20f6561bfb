import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { expenseForm, signedTotal, type ExpenseFields, type ExpenseForm } from '../../../core/expenses/form';
import { likelyDuplicate } from '../../../core/receipts/history';
import type { ReceiptField, ReceiptReading } from '../../../core/receipts/types';
import type { Expense } from '../../../core/records/expense';
import { daySchema } from '../../../core/records/fields';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FormDate, FormMoney, FormText } from '../../components/fields/FormFields';
import { RowGroup } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { ToggleRow } from '../../components/ToggleRow';
import { useToday } from '../../components/useToday';
import { useFormat } from '../../i18n/useFormat';
import { useCategoryOptions } from './categories';

type FormControl = Control<ExpenseForm, unknown, ExpenseFields>;

export function DuplicateWarning({
  control,
  id,
  history,
}: {
  control: FormControl;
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

function Flagged({ flag, grow, children }: { flag: string | false; grow?: boolean; children: ReactNode }) {
  return (
    <Stack gap="xs" grow={grow}>
      {children}
      {!!flag && <Badge tone="warning" icon="alert-outline" label={flag} />}
    </Stack>
  );
}

interface ExpenseFormFieldsProps {
  control: FormControl;
  reading: ReceiptReading | undefined;
  onMerchantTyped: () => void;
}

export function ExpenseFormFields({ control, reading, onMerchantTyped }: ExpenseFormFieldsProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { categories } = useCategoryOptions();
  const values = useWatch({ control });
  const { field: category } = useController({ control, name: 'category' });
  const { field: refund } = useController({ control, name: 'refund' });

  const doubt = (field: ReceiptField) =>
    !!reading?.doubtful.includes(field) &&
    values[field] === expenseForm(reading)[field] &&
    t('expenses.form.doubtful');
  const isFuture = (daySchema.safeParse(values.date).data ?? today) > today;

  return (
    <>
      <Flagged flag={doubt('merchant')}>
        <FormText
          control={control}
          name="merchant"
          label={t('expenses.form.merchant')}
          autoCapitalize="words"
          autoCorrect={false}
          onBlur={onMerchantTyped}
        />
      </Flagged>
      <Stack row align="flex-start">
        <Flagged grow flag={doubt('totalTtc')}>
          <FormMoney control={control} name="totalTtc" label={t('common.totals.ttc')} />
        </Flagged>
        <Flagged grow flag={doubt('vat')}>
          <FormMoney control={control} name="vat" label={t('common.totals.vat')} optional />
        </Flagged>
      </Stack>
      <Flagged flag={isFuture ? t('expenses.form.futureDate') : doubt('date')}>
        <FormDate control={control} name="date" label={t('expenses.form.date')} shortcuts={!reading?.date} />
      </Flagged>
      <ChoiceChips
        label={t('expenses.form.category')}
        options={categories}
        value={category.value}
        onChange={category.onChange}
      />
      <RowGroup>
        <ToggleRow
          inset
          label={t('expenses.form.refund')}
          hint={t('expenses.form.refundHint')}
          value={refund.value}
          onChange={refund.onChange}
        />
      </RowGroup>
    </>
  );
}
