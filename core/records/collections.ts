import type * as z from 'zod';
import type { Instant } from '../calendar/days';
import { businessSchema } from './business';
import { catalogItemSchema } from './catalogItem';
import { clientSchema } from './client';
import { counterSchema } from './counter';
import { expenseSchema } from './expense';
import { invoiceSchema, paymentSchema } from './invoice';
import { acceptanceSchema, issuedQuoteSchema } from './issuedQuote';
import { quoteSchema } from './quote';
import { subscriptionSchema, usageSchema } from './subscription';

/** The collections under `users/{uid}` that their owner can read, and that the phone keeps a copy of. */
export const COLLECTIONS = {
  subscription: subscriptionSchema,
  usage: usageSchema,
  business: businessSchema,
  clients: clientSchema,
  catalogItems: catalogItemSchema,
  quotes: quoteSchema,
  issuedQuotes: issuedQuoteSchema,
  acceptances: acceptanceSchema,
  invoices: invoiceSchema,
  payments: paymentSchema,
  expenses: expenseSchema,
  counters: counterSchema,
};

export type CollectionName = keyof typeof COLLECTIONS;
export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];
export type RecordOf<Name extends CollectionName> = z.infer<(typeof COLLECTIONS)[Name]>;

/** Stored beside a record's own fields. A tombstone holds these and its `id` alone. */
export interface SyncFields {
  /** 1 at creation, then one more with each write. */
  rev: number;
  /** Server time; a Firestore timestamp in the database. */
  updatedAt: Instant;
  deleted: boolean;
  /** The id of each device's last write, so that a phone whose reply was lost can recognise its own. */
  lastWrites: Record<string, string>;
}

/** A record as a function left it; `record` is `null` after a deletion. */
export type RecordChange = {
  [Name in CollectionName]: { collection: Name; id: string; rev: number; record: RecordOf<Name> | null };
}[CollectionName];
