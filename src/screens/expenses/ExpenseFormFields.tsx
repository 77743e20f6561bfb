import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { expenseForm } from '../../../core/expenses/form';
import type { ReceiptField, ReceiptReading } from '../../../core/receipts/types';
import { daySchema } from '../../../core/records/fields';
import { Badge } from '../../components/Badge';
import { ChoiceChips } from '../../components/ChoiceChips';
import { FormDate, FormMoney, FormText } from '../../components/fields/FormFields';
import { RowGroup } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { ToggleRow } from '../../components/ToggleRow';
import { useToday } from '../../components/useToday';
import { useCategoryOptions } from './categories';
import type { ExpenseControl } from './useExpenseForm';

function Flagged({ flag, grow, children }: { flag: string | false; grow?: boolean; children: ReactNode }) {
  return (
    <Stack gap="xs" grow={grow}>
      {children}
      {!!flag && <Badge tone="warning" icon="alert-outline" label={flag} />}
    </Stack>
  );
}

interface ExpenseFormFieldsProps {
  control: ExpenseControl;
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
