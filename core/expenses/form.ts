import * as z from 'zod';
import { cents, type Cents } from '../money/amounts';
import type { ReceiptReading } from '../receipts/types';
import { expenseSchema, type Expense } from '../records/expense';
import { signedAmountSchema } from '../records/fields';

export type ExpenseFields = Pick<Expense, 'merchant' | 'date' | 'totalTtc' | 'vat' | 'category'>;

const withSign = (amount: number, sign: number): Cents => cents(sign * Math.abs(amount));

/** A phone's number pad has no minus, so a refund is a switch. A minus typed anyway means the same. */
export const expenseFormSchema = expenseSchema
  .pick({ merchant: true, date: true, vat: true, category: true })
  .extend({ totalTtc: signedAmountSchema.nullable().refine(Boolean, 'notPositive'), refund: z.boolean() })
  .refine(({ totalTtc, vat }) => !totalTtc || Math.abs(vat ?? 0) <= Math.abs(totalTtc), {
    path: ['vat'],
    message: 'expenses.form.vatAboveTotal',
  })
  .transform(({ refund, totalTtc, vat, ...fields }): ExpenseFields => {
    const total = signedTotal({ refund, totalTtc });
    return { ...fields, totalTtc: total, vat: vat && withSign(vat, Math.sign(total)) };
  });

export type ExpenseForm = z.input<typeof expenseFormSchema>;

export const signedTotal = ({ refund, totalTtc }: { refund: boolean; totalTtc: number | null }): Cents =>
  refund ? withSign(totalTtc ?? 0, -1) : cents(totalTtc ?? 0);

/** The form for an expense, or for whatever is known of one. */
export const expenseForm = (known: Partial<Pick<ReceiptReading, keyof ExpenseFields>>): ExpenseForm => ({
  merchant: known.merchant ?? '',
  date: known.date ?? '',
  totalTtc: (known.totalTtc && Math.abs(known.totalTtc)) ?? null,
  vat: (known.vat && Math.abs(known.vat)) ?? null,
  category: known.category ?? 'materials',
  refund: (known.totalTtc ?? 0) < 0,
});
