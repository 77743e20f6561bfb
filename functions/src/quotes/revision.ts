import { hash } from 'node:crypto';
import { AppError } from '../../../core/api/errors';
import { withFrozenKeys } from '../../../core/documents/frozenMedia';
import { obstaclesTo } from '../../../core/documents/quote/readiness';
import { signedContent, type QuoteSources, type shownSnapshot } from '../../../core/documents/quote/snapshot';
import { quoteTotals } from '../../../core/quotes/drafts';
import { isLocked } from '../../../core/quotes/states';
import type { IssuedQuote, QuoteSnapshot } from '../../../core/records/issuedQuote';
import type { Quote } from '../../../core/records/quote';
import { generationRef } from '../drafting/generation';
import type { Call } from '../http/handler';
import { takeNumber } from '../numbering/takeNumber';
import { linkRef, newToken, type PublicLink } from '../public/links';
import type { AccountReader } from '../store/reader';
import type { Transaction } from '../store/transaction';
import { logged } from './history';

/** One version of a quote's document. */
export type Revision = Pick<IssuedQuote, 'snapshot' | 'clientId'>;

export const contentHashOf = (snapshot: QuoteSnapshot): string => hash('sha256', signedContent(snapshot));

/** Reads a quote and the revision that `choose` makes of it, unless it is signed or not fit for a client. */
export async function readReady(
  reader: AccountReader,
  call: Call,
  quoteId: string,
  choose: typeof shownSnapshot,
) {
  const [quote, business, issued, generation] = await Promise.all([
    reader.require('quotes', quoteId),
    reader.business(),
    reader.get('issuedQuotes', quoteId),
    reader.read(generationRef(reader, quoteId)),
  ]);
  if (isLocked(quote)) throw new AppError('quoteLocked');
  const client = quote.clientId ? await reader.get('clients', quote.clientId) : null;
  const sources: QuoteSources = { quote, business, client, issued };
  const snapshot = choose(sources, call.today);
  const [obstacle] = obstaclesTo(quote, snapshot, generation !== null);
  if (obstacle) throw new AppError(obstacle);
  return { quote, snapshot, clientId: quote.clientId };
}

async function numbered(transaction: Transaction, call: Call, quote: Quote): Promise<Quote> {
  if (quote.number) return quote;
  const number = await takeNumber(transaction, 'Q', call.today);
  const publicToken = newToken();
  const link: PublicLink = { uid: call.account.uid, quoteId: quote.id };
  transaction.write(linkRef(call.services.db, publicToken), link);
  return logged({ ...quote, number, publicToken, issueDate: call.today }, 'issued', call.now, number);
}

/** Makes a revision the one that the link shows, numbering the quote if need be. The caller saves the quote. */
export async function publish(transaction: Transaction, call: Call, current: Quote, revision: Revision) {
  const [quote, last] = await Promise.all([
    numbered(transaction, call, current),
    transaction.get('issuedQuotes', current.id),
  ]);
  const { clientId } = revision;
  const { business, validUntil } = revision.snapshot;
  const snapshot = { ...revision.snapshot, number: quote.number, business: withFrozenKeys(business) };
  const isNew =
    !last || last.clientId !== clientId || signedContent(last.snapshot) !== signedContent(snapshot);
  if (isNew) {
    const count = (last?.revision ?? 0) + 1;
    transaction.put('issuedQuotes', {
      id: quote.id,
      revision: count,
      issuedAt: call.now,
      clientId,
      snapshot,
    });
  }
  return { quote: { ...quote, validUntil, totals: quoteTotals(quote, business) }, snapshot, isNew };
}
