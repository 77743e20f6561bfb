import canonicalJson from 'fast-json-stable-stringify';
import { addDays, type Day } from '../../calendar/days';
import { quoteTotals, vatModeOf } from '../../quotes/drafts';
import { printedLineOf } from '../../quotes/lines';
import { isLocked, statusOn } from '../../quotes/states';
import type { Business } from '../../records/business';
import { recipientOf, type Client, type Recipient } from '../../records/client';
import type { IssuedQuote, QuoteSnapshot } from '../../records/issuedQuote';
import type { Quote } from '../../records/quote';
import { withFrozenKeys } from '../frozenMedia';
import { withDefaultTexts } from '../wording';

/** The records that a quote's document is made from. */
export interface QuoteSources {
  quote: Quote;
  business: Business;
  client: Client | null;
  issued: IssuedQuote | null;
}

function build(quote: Quote, business: Business, recipient: Recipient | null, issueDate: Day): QuoteSnapshot {
  return {
    number: quote.number,
    issueDate,
    validUntil: addDays(issueDate, business.validityDays),
    locale: quote.locale,
    vatMode: vatModeOf(quote, business),
    business: withDefaultTexts(business, quote.locale),
    recipient,
    title: quote.title,
    lines: quote.lines.map(printedLineOf),
    totals: quoteTotals(quote, business),
    siteAddress: quote.siteAddress,
    expectedStart: quote.expectedStart,
    expectedDuration: quote.expectedDuration,
    discountPercent: quote.discountPercent,
    depositPercent: quote.depositPercent,
    wasteStatement: quote.wasteStatement,
    note: quote.note,
  };
}

const trimmed = (_key: string, value: unknown) => (typeof value === 'string' ? value.trim() : value);

/**
 * The text whose SHA-256 a signature binds. It is the same before and after issuing: a draft is signed
 * before it has a number or frozen images, and the server trims text as it reads it.
 */
export function signedContent(snapshot: QuoteSnapshot): string {
  const content = { ...snapshot, number: undefined, business: withFrozenKeys(snapshot.business) };
  return canonicalJson(JSON.parse(JSON.stringify(content, trimmed)));
}

/** The quote with today's date, profile and client. */
export const freshSnapshot = ({ quote, business, client }: Omit<QuoteSources, 'issued'>, today: Day) =>
  build(quote, business, client ? recipientOf(client) : quote.recipient, today);

/** Whether the quote itself was edited since its last revision. Changes to the profile or client do not count. */
export function isEditedSince(quote: Quote, { snapshot, clientId }: IssuedQuote): boolean {
  const recipient = quote.clientId ? snapshot.recipient : quote.recipient;
  const rebuilt = build(quote, snapshot.business, recipient, snapshot.issueDate);
  return quote.clientId !== clientId || signedContent(rebuilt) !== signedContent(snapshot);
}

/** Whether anything printed differs from the last revision, the profile and the client included. */
function isOutdated({ issued, client, ...sources }: QuoteSources): boolean {
  if (!issued) return false;
  const { issueDate, recipient } = issued.snapshot;
  // An email that was only learnt by sending makes no new version.
  const asKnown = client && recipient?.email === '' ? { ...client, email: '' } : client;
  return (
    signedContent(freshSnapshot({ ...sources, client: asKnown }, issueDate)) !==
    signedContent(issued.snapshot)
  );
}

/** What the preview shows and a signature binds: the copy that the client has, until the quote is edited. */
export function shownSnapshot(sources: QuoteSources, today: Day): QuoteSnapshot {
  const { quote, issued } = sources;
  const isFrozen = issued && (isLocked(quote) || (quote.sentAt !== null && !isEditedSince(quote, issued)));
  return isFrozen ? issued.snapshot : freshSnapshot(sources, today);
}

/** What sharing gives the client: what is shown, with new dates if it was declined or has expired. */
export function sharedSnapshot(sources: QuoteSources, today: Day): QuoteSnapshot {
  const isClosed = ['declined', 'expired'].includes(statusOn(sources.quote, today));
  return (isClosed ? freshSnapshot : shownSnapshot)(sources, today);
}

/** What an email carries. Sending again is also how a corrected profile or client reaches the document. */
export function outgoingSnapshot(sources: QuoteSources, today: Day): QuoteSnapshot {
  return (!isLocked(sources.quote) && isOutdated(sources) ? freshSnapshot : sharedSnapshot)(sources, today);
}
