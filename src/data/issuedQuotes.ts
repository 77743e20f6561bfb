import { useMemo } from 'react';
import type { Endpoint, InputOf } from '../../core/api/endpoint';
import { businessFileKeys } from '../../core/documents/frozenMedia';
import type { QuoteSources } from '../../core/documents/quote/snapshot';
import { SINGLETON_ID } from '../../core/records/business';
import type { Acceptance } from '../../core/records/issuedQuote';
import type { Quote } from '../../core/records/quote';
import { useBusiness } from './business';
import { useCall } from './calls';
import { useMedia } from './media';
import { useRecord, useWriter } from './records';
import { contentOf } from './sync/edits';

export interface QuoteFile extends QuoteSources {
  acceptance: Acceptance | null;
  ready: boolean;
}

/** A quote with the records that its document is made from. */
export function useQuoteFile(quote: Quote): QuoteFile {
  // A draft's are read too, so that `ready` does not drop, and close a form, when the quote is issued.
  const reads = {
    business: useBusiness(),
    client: useRecord('clients', quote.clientId),
    issued: useRecord('issuedQuotes', quote.id),
    acceptance: useRecord('acceptances', quote.id),
  };
  const ready = Object.values(reads).every((read) => read.ready);
  const { business } = reads.business;
  const client = reads.client.record;
  const issued = reads.issued.record;
  const acceptance = reads.acceptance.record;
  return useMemo(
    () => ({ quote, business, client, issued, acceptance, ready }),
    [quote, business, client, issued, acceptance, ready],
  );
}

/** Calls a function on a quote, once the server has everything that the phone shows of it. */
export function useQuoteCall<Called extends Endpoint>(endpoint: Called, { quote, business }: QuoteSources) {
  const { whenSynced } = useWriter();
  const { whenUploaded } = useMedia();
  // Sending recomputes the totals, which must not make its own retry look new.
  const { mutateAsync } = useCall(endpoint, { about: { ...contentOf(quote), totals: null } });
  return async (input?: Omit<InputOf<Called>, 'quoteId'>) => {
    await Promise.all([
      whenSynced('quotes', quote.id),
      whenSynced('business', SINGLETON_ID),
      whenUploaded(businessFileKeys(business)),
    ]);
    return mutateAsync({ ...input, quoteId: quote.id } as InputOf<Called>);
  };
}
