import * as z from 'zod';
import { daySchema, idSchema, instantSchema, requiredText, signedAmountSchema } from './fields';
import { mediaKeySchema } from './media';

export const EXPENSE_CATEGORIES = ['materials', 'fuel', 'tools', 'meals', 'other'] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const expenseSchema = z.object({
  id: idSchema,
  merchant: requiredText(120),
  date: daySchema,
  /** Negative for a refund, like its `vat`. */
  totalTtc: signedAmountSchema,
  /** `null` when the receipt states none. */
  vat: signedAmountSchema.nullable(),
  category: z.enum(EXPENSE_CATEGORIES),
  receiptKey: mediaKeySchema.nullable(),
  createdAt: instantSchema,
});
export type Expense = z.infer<typeof expenseSchema>;
