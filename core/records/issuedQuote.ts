import * as z from 'zod';
import { businessSchema } from './business';
import { recipientSchema } from './client';
import {
  daySchema,
  idSchema,
  instantSchema,
  localeSchema,
  requiredText,
  text,
  totalsSchema,
  vatModeSchema,
} from './fields';
import { mediaKeySchema } from './media';
import { quoteTermsSchema } from './quote';
import { printedLineSchema } from './quoteLine';

/** Everything that a quote prints, and nothing else. Later changes to the client or profile leave it as it is. */
export const quoteSnapshotSchema = quoteTermsSchema.extend({
  /** `null` on the preview of a draft. */
  number: z.string().nullable(),
  issueDate: daySchema,
  validUntil: daySchema,
  locale: localeSchema,
  vatMode: vatModeSchema,
  business: businessSchema,
  recipient: recipientSchema.nullable(),
  title: text(200),
  lines: z.array(printedLineSchema),
  totals: totalsSchema,
});
export type QuoteSnapshot = z.infer<typeof quoteSnapshotSchema>;

/** The revision that the client's link shows. Its id is the quote's. */
export const issuedQuoteSchema = z.object({
  id: idSchema,
  revision: z.int().positive(),
  issuedAt: instantSchema,
  clientId: idSchema.nullable(),
  snapshot: quoteSnapshotSchema,
});
export type IssuedQuote = z.infer<typeof issuedQuoteSchema>;

/** Its id is the quote's. */
export const acceptanceSchema = z.object({
  id: idSchema,
  quoteId: idSchema,
  signedAt: instantSchema,
  signerName: requiredText(120),
  signatureKey: mediaKeySchema,
  contentHash: z.string().length(64),
  snapshot: quoteSnapshotSchema,
  earlyStartRequested: z.boolean(),
  emergencyRepair: z.boolean(),
  keepsReplacedParts: z.boolean(),
});
export type Acceptance = z.infer<typeof acceptanceSchema>;
