import equal from 'fast-deep-equal';
import { isLocked } from '../../../core/quotes/states';
import { BLANK_BUSINESS } from '../../../core/records/business';
import { changedFields } from '../../../core/records/changes';
import type { CollectionName } from '../../../core/records/collections';
import { quoteContentSchema, type Quote, type QuoteContent } from '../../../core/records/quote';
import type { AnyRecord, Version } from '../../services/platform/types';
import type { Job } from './queue';

export type WritableCollection = Extract<
  CollectionName,
  'business' | 'clients' | 'catalogItems' | 'quotes' | 'expenses'
>;

export interface Attempt {
  writeId: string;
  record: AnyRecord | null;
}

/** All of one record's unsent changes. */
export interface Edit extends Job {
  collection: WritableCollection;
  id: string;
  /** The server's version that the user started from. */
  base: Version;
  /** What the user wants; `null` deletes. */
  record: AnyRecord | null;
  /** Sent, with no answer yet. It is repeated as it is until its fate is known. */
  attempt: Attempt | null;
}

export const editKey = (collection: CollectionName, id: string): string => `${collection}/${id}`;

export const asQuote = (collection: CollectionName, record: AnyRecord | null): Quote | null =>
  collection === 'quotes' ? (record as Quote | null) : null;

const CONTENT_FIELDS = Object.keys(quoteContentSchema.shape) as (keyof QuoteContent)[];

export const contentOf = (quote: Quote): QuoteContent =>
  Object.fromEntries(CONTENT_FIELDS.map((field) => [field, quote[field]])) as QuoteContent;

/** Compares what the owner writes. A quote's progress and totals are the server's. */
export function sameContent(collection: CollectionName, a: AnyRecord | null, b: AnyRecord | null): boolean {
  const [first, second] = [asQuote(collection, a), asQuote(collection, b)];
  if (!first || !second) return equal(a, b);
  return CONTENT_FIELDS.every((field) => field === 'totals' || equal(first[field], second[field]));
}

export const isNewClient = ({ collection, base }: Edit): boolean =>
  collection === 'clients' && base.record === null;

/** What screens show of a record while an edit waits. */
export function withEdit(confirmed: AnyRecord | null, edit: Edit): AnyRecord | null {
  if (edit.refusal && (edit.record === null || isNewClient(edit))) return confirmed;
  const [theirs, mine] = [asQuote(edit.collection, confirmed), asQuote(edit.collection, edit.record)];
  if (!theirs || !mine) return edit.record;
  return isLocked(theirs) ? theirs : { ...theirs, ...contentOf(mine) };
}

export type Resolution =
  { action: 'send'; record: AnyRecord | null } | { action: 'drop' } | { action: 'keepBoth'; quote: Quote };

/** Decides what becomes of an edit when the server has moved on since its base. */
export function resolve({ collection, base, record: mine }: Edit, theirs: AnyRecord | null): Resolution {
  if (sameContent(collection, mine, theirs)) return { action: 'drop' };
  if (sameContent(collection, base.record, theirs)) return { action: 'send', record: mine };
  // Between a deletion and an edit, the edit wins, whichever came first.
  if (mine === null || sameContent(collection, base.record, mine)) return { action: 'drop' };
  if (theirs === null) return { action: 'send', record: mine };

  const quote = asQuote(collection, mine);
  if (quote) return { action: 'keepBoth', quote };
  // A phone that has no profile yet starts from the blank one, whose empty fields are not the user's changes.
  const before = base.record ?? (collection === 'business' ? BLANK_BUSINESS : {});
  return { action: 'send', record: { ...theirs, ...changedFields(before, mine) } as AnyRecord };
}
