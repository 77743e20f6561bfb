import * as z from 'zod';
import { LIMITS } from '../limits';
import { recipientSchema } from './client';
import {
  daySchema,
  idSchema,
  instantSchema,
  localeSchema,
  percentSchema,
  text,
  totalsSchema,
  vatModeSchema,
} from './fields';
import { mediaKeySchema } from './media';
import { quoteLineSchema } from './quoteLine';

export const QUOTE_STATUSES = ['draft', 'sent', 'viewed', 'accepted', 'declined', 'expired'] as const;
export type QuoteStatus = (typeof QUOTE_STATUSES)[number];

export const questionSchema = z.object({
  id: text(120),
  text: text(300),
  likelyAnswers: z.array(text(80)).max(6),
  /** A site photo to show beside the question. */
  photoKey: mediaKeySchema.nullable(),
});
export type Question = z.infer<typeof questionSchema>;

/** The optional terms that a quote prints. */
export const quoteTermsSchema = z.object({
  siteAddress: text(300),
  /** In the user's words: a date or « mi-mars ». */
  expectedStart: text(80),
  expectedDuration: text(80),
  discountPercent: percentSchema,
  depositPercent: percentSchema,
  wasteStatement: text(1000),
  note: text(2000),
});

/** The part of a quote that its owner edits. */
export const quoteContentSchema = quoteTermsSchema.extend({
  clientId: idSchema.nullable(),
  /** A copy of the client as picked, or a one-off recipient. The directory's record wins while it exists. */
  recipient: recipientSchema.nullable(),
  title: text(200),
  locale: localeSchema,
  /** `null` follows the business. */
  vatMode: vatModeSchema.nullable(),
  lines: z.array(quoteLineSchema).max(LIMITS.quoteLines),
  /** A cache for lists. The server recomputes it. */
  totals: totalsSchema,
  transcript: text(LIMITS.descriptionCharacters),
  photoKeys: z.array(mediaKeySchema).max(LIMITS.photosPerQuote),
  /** What the draft took from each photo, or why it was left out. */
  photoFindings: z.array(z.object({ photoKey: mediaKeySchema, text: text(300) })).max(60),
  assumptions: z.array(text(300)).max(LIMITS.quoteLines),
  /** Neither answered nor skipped yet. */
  questions: z.array(questionSchema).max(3),
  /** The user has confirmed checking what the AI prepared. */
  reviewed: z.boolean(),
});
export type QuoteContent = z.infer<typeof quoteContentSchema>;

const QUOTE_EVENTS = [
  'issued',
  'emailed',
  'emailFailed',
  'shared',
  'viewed',
  'followedUp',
  'accepted',
  'declined',
  'expired',
] as const;

/** The part of a quote that only the server writes. */
export const quoteProgressSchema = z.object({
  number: z.string().nullable(),
  status: z.enum(QUOTE_STATUSES),
  issueDate: daySchema.nullable(),
  validUntil: daySchema.nullable(),
  publicToken: z.string().length(32).nullable(),
  sentAt: instantSchema.nullable(),
  viewedAt: instantSchema.nullable(),
  acceptedAt: instantSchema.nullable(),
  declinedAt: instantSchema.nullable(),
  lastFollowUpAt: instantSchema.nullable(),
  /** Oldest first. */
  history: z.array(z.object({ event: z.enum(QUOTE_EVENTS), at: instantSchema, detail: text(300) })),
});
export type QuoteProgress = z.infer<typeof quoteProgressSchema>;

export const quoteSchema = z.object({
  id: idSchema,
  createdAt: instantSchema,
  /** The generation that prepared this quote, or the quote it was copied from. It never changes. */
  generationId: idSchema.nullable(),
  ...quoteContentSchema.shape,
  ...quoteProgressSchema.shape,
});
export type Quote = z.infer<typeof quoteSchema>;
