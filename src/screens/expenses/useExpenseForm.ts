import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useForm, type Control } from 'react-hook-form';
import {
  expenseForm,
  expenseFormSchema,
  type ExpenseFields,
  type ExpenseForm,
} from '../../../core/expenses/form';
import { lastCategoryFor } from '../../../core/receipts/history';
import type { ReceiptReading } from '../../../core/receipts/types';
import type { Expense } from '../../../core/records/expense';
import { useKeptForm } from '../../data/keptInput';

/** A reading, and the category last given to the merchant, fill only what the user has not set. */
export function useExpenseForm(
  key: string,
  defaultValues: ExpenseForm,
  reading: ReceiptReading | undefined,
  history: Expense[],
) {
  const form = useForm<ExpenseForm, unknown, ExpenseFields>({
    defaultValues,
    resolver: zodResolver(expenseFormSchema),
  });
  const setByUser = useRef(new Set<string | undefined>());
  const forget = useKeptForm({ key }, form, (field) => setByUser.current.add(field));

  function suggest(values: Partial<ExpenseForm>) {
    for (const [field, value] of Object.entries(values)) {
      if (setByUser.current.has(field)) continue;
      form.setValue(field as keyof ExpenseForm, value, { shouldValidate: form.formState.isSubmitted });
    }
  }

  function suggestLastCategory() {
    const category = lastCategoryFor(form.getValues('merchant'), history);
    if (category) suggest({ category });
  }

  const onReading = useEffectEvent((read: ReceiptReading) => {
    if (read.totalTtc === null) return;
    suggest(expenseForm(read));
    suggestLastCategory();
  });
  useEffect(() => reading && onReading(reading), [reading]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, type }) => type === 'change' && setByUser.current.add(name),
      }),
    [form],
  );

  return { form, forget, onMerchantTyped: () => setByUser.current.has('merchant') && suggestLastCategory() };
}

export type ExpenseControl = Control<ExpenseForm, unknown, ExpenseFields>;
