import type { Day } from '../../../core/calendar/days';
import { statusOn } from '../../../core/quotes/states';
import type { Client } from '../../../core/records/client';
import { QUOTE_STATUSES, type Quote } from '../../../core/records/quote';
import { searchIn, searchTextOnce } from '../../../core/text/search';

export const STATUS_FILTERS = ['all', ...QUOTE_STATUSES] as const;
export type StatusFilter = (typeof STATUS_FILTERS)[number];

const textOfQuote = searchTextOnce(({ number, title, recipient, siteAddress }: Quote) => [
  number,
  title,
  recipient?.name,
  recipient?.company,
  siteAddress,
]);
const textOfClient = searchTextOnce(({ name, company }: Client) => [name, company]);

/** A client who was renamed is found under both names. */
export function searchQuotes(quotes: Quote[], clients: Client[], query: string): Quote[] {
  if (query.trim() === '') return quotes;
  const clientTexts = new Map<string | null, string>(
    clients.map((client) => [client.id, textOfClient(client)]),
  );
  return searchIn(quotes, query, (quote) => `${textOfQuote(quote)} ${clientTexts.get(quote.clientId) ?? ''}`);
}

export function groupByStatus(quotes: Quote[], today: Day): Record<StatusFilter, Quote[]> {
  const groups: Record<StatusFilter, Quote[]> = {
    all: quotes,
    draft: [],
    sent: [],
    viewed: [],
    accepted: [],
    declined: [],
    expired: [],
  };
  for (const quote of quotes) groups[statusOn(quote, today)].push(quote);
  return groups;
}
