import * as z from 'zod';
import { daySchema, idSchema, instantSchema, signedAmountSchema, totalsSchema } from './fields';

export const invoiceSchema = z.object({
  id: idSchema,
  quoteId: idSchema,
  clientId: idSchema.nullable(),
  number: z.string(),
  issueDate: daySchema,
  dueDate: daySchema,
  status: z.enum(['unpaid', 'partial', 'paid']),
  totals: totalsSchema,
  sentAt: instantSchema.nullable(),
});
export type Invoice = z.infer<typeof invoiceSchema>;

export const PAYMENT_METHODS = ['transfer', 'cash', 'cheque', 'card'] as const;

export const paymentSchema = z.object({
  id: idSchema,
  invoiceId: idSchema,
  amount: signedAmountSchema,
  date: daySchema,
  method: z.enum(PAYMENT_METHODS),
});
export type Payment = z.infer<typeof paymentSchema>;
