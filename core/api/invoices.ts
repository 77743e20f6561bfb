import * as z from 'zod';
import { daySchema, idSchema, percentSchema, priceSchema } from '../records/fields';
import { paymentSchema } from '../records/invoice';
import { letterSchema, type PdfFile } from './documents';
import { defineEndpoint } from './endpoint';

/** The longest term that French law allows between businesses. */
const MOST_DAYS_TO_PAY = 60;
export const DEFAULT_DAYS_TO_PAY = { final: 30, deposit: 8 };

const daysToPay = z.int().min(0).max(MOST_DAYS_TO_PAY);
const invoiceInput = z.object({ invoiceId: idSchema });
const issuing = defineEndpoint<{ invoiceId: string }>();

/** Returns the quote's invoice if it already has one. */
export const convertQuote = issuing({
  name: 'convertQuote',
  host: 'api',
  input: z.object({
    quoteId: idSchema,
    daysToPay: daysToPay.default(DEFAULT_DAYS_TO_PAY.final),
    completedOn: daySchema.optional(),
  }),
});

/** Returns the quote's deposit invoice if it already has one. */
export const invoiceDeposit = issuing({
  name: 'invoiceDeposit',
  host: 'api',
  input: z.object({
    quoteId: idSchema,
    daysToPay: daysToPay.default(DEFAULT_DAYS_TO_PAY.deposit),
    percent: percentSchema.positive('notPositive').lt(100, 'tooLarge'),
  }),
});

/** Returns the credit note's id. */
export const creditInvoice = issuing({ name: 'creditInvoice', host: 'api', input: invoiceInput });

export const recordPayment = defineEndpoint()({
  name: 'recordPayment',
  host: 'api',
  input: paymentSchema
    .pick({ invoiceId: true, date: true, method: true })
    .extend({ amount: priceSchema.refine((amount) => amount > 0, 'notPositive') }),
  cumulative: true,
});

export const reversePayment = defineEndpoint()({
  name: 'reversePayment',
  host: 'api',
  input: z.object({ paymentId: idSchema }),
});

export const sendInvoice = defineEndpoint()({
  name: 'sendInvoice',
  host: 'documents',
  input: invoiceInput.extend({ ...letterSchema.shape, reminder: z.boolean().default(false) }),
  cumulative: true,
});

export const getInvoicePdf = defineEndpoint<PdfFile>()({
  name: 'getInvoicePdf',
  host: 'documents',
  input: invoiceInput,
  withoutPlan: true,
  repeatable: true,
});
