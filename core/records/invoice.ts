import * as z from 'zod';
import { daySchema, idSchema, instantSchema, signedAmountSchema } from './fields';
import { quoteSnapshotSchema } from './issuedQuote';

const referenceSchema = z.object({ id: idSchema, number: z.string(), issueDate: daySchema });

/**
 * An invoice, a deposit invoice or a credit note, with everything that it prints. Only `status`, `paid`,
 * `cancelledBy` and the sending dates change afterwards. A credit note's amounts are positive.
 */
export const invoiceSchema = quoteSnapshotSchema
  .pick({
    issueDate: true,
    locale: true,
    vatMode: true,
    business: true,
    recipient: true,
    title: true,
    siteAddress: true,
    lines: true,
    discountPercent: true,
    totals: true,
  })
  .extend({
    id: idSchema,
    kind: z.enum(['final', 'deposit', 'credit']),
    number: z.string(),
    createdAt: instantSchema,
    dueDate: daySchema,
    completedOn: daySchema.nullable(),
    /** A consumer who signed at home may not be asked to pay before this day. */
    payableFrom: daySchema.nullable(),
    quoteId: idSchema,
    quoteNumber: z.string(),
    clientId: idSchema.nullable(),
    /** The deposit invoice that `totals` is net of. */
    deposit: referenceSchema.extend({ ht: signedAmountSchema, ttc: signedAmountSchema }).nullable(),
    /** On a credit note: the invoice that it cancels. */
    cancels: referenceSchema.nullable(),
    cancelledBy: referenceSchema.nullable(),
    /** Both follow from the payments, and are written with them. */
    status: z.enum(['unpaid', 'partial', 'paid']),
    paid: signedAmountSchema,
    sentAt: instantSchema.nullable(),
    lastReminderAt: instantSchema.nullable(),
  });
export type Invoice = z.infer<typeof invoiceSchema>;

export const PAYMENT_METHODS = ['transfer', 'cash', 'cheque', 'card'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** Never changed or erased: a mistake or a refund is a second, negative entry that `reverses` the first. */
export const paymentSchema = z.object({
  id: idSchema,
  invoiceId: idSchema,
  amount: signedAmountSchema,
  date: daySchema,
  method: z.enum(PAYMENT_METHODS),
  reverses: idSchema.nullable(),
  createdAt: instantSchema,
});
export type Payment = z.infer<typeof paymentSchema>;
