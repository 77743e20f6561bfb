import type { Invoice } from '../records/invoice';
import type { Quote } from '../records/quote';
import { isLive } from './balance';
import type { InvoiceSources } from './issue';

const DETAILS = ['clientAddress', 'vatNo', 'iban'] as const;

/** What an invoice should print, is still blank, and can be filled in before it is frozen. */
export function missingDetails({ acceptance, business, client }: InvoiceSources) {
  const isMissing = {
    clientAddress: client?.address === '',
    vatNo: acceptance.snapshot.vatMode !== 'exempt' && business.vatNo === '',
    iban: business.iban === '',
  };
  return DETAILS.filter((detail) => isMissing[detail]);
}

/** Signed, with no final invoice that stands. */
export function quotesToInvoice(quotes: readonly Quote[], invoices: readonly Invoice[]): Quote[] {
  const finals = invoices.filter((invoice) => invoice.kind === 'final' && isLive(invoice));
  const invoiced = new Set(finals.map(({ quoteId }) => quoteId));
  return quotes.filter(({ id, status }) => status === 'accepted' && !invoiced.has(id));
}
