import { useMemo } from 'react';
import type { Totals, VatMode } from '../../core/money/totals';
import { blankQuote, copyAsDraft, quoteTotals, vatModeOf } from '../../core/quotes/drafts';
import { editQuote, isEmptyDraft } from '../../core/quotes/editing';
import { isLocked } from '../../core/quotes/states';
import type { Recipient } from '../../core/records/client';
import type { Quote, QuoteContent } from '../../core/records/quote';
import { useBusiness } from './business';
import { useEngine } from './context';
import { newId } from './ids';
import { usePreferences } from './preferences';
import { useRecord, useRecords } from './records';
import { UNDO_GRACE_MS } from './sync/media';

export type QuoteChange = Partial<QuoteContent> | ((quote: Quote) => Partial<QuoteContent>);

/** Newest first. */
export function useQuotes() {
  const { records, ready } = useRecords('quotes');
  const quotes = useMemo(
    () => records.filter((quote) => !isEmptyDraft(quote)).sort((a, b) => b.createdAt - a.createdAt),
    [records],
  );
  return { quotes, ready };
}

export function useQuote(id: string | null | undefined) {
  const { record: quote, ready, pending } = useRecord('quotes', id);
  return { quote, ready, pending };
}

/** The client as the directory has them today, unless the quote is signed. */
export function useQuoteRecipient(quote: Quote): Recipient | null {
  const { record: client } = useRecord('clients', quote.clientId);
  return isLocked(quote) ? (quote.recipient ?? client) : (client ?? quote.recipient);
}

/** What the document prints: an issued quote's totals are frozen, a draft's follow the business's VAT mode. */
export function useQuoteTotals({ number, totals, lines, discountPercent, vatMode }: Quote): Totals {
  const { business, ready } = useBusiness();
  const live = useMemo(
    () => (ready && number === null ? quoteTotals({ lines, discountPercent, vatMode }, business) : null),
    [business, ready, number, lines, discountPercent, vatMode],
  );
  return live ?? totals;
}

/** A signed quote keeps the VAT mode that it was signed under. */
export function useQuoteVatMode(quote: Quote): VatMode {
  const vatMode = useBusiness().business.vatMode;
  const { record: acceptance } = useRecord('acceptances', isLocked(quote) ? quote.id : null);
  const issuedWithVat = quote.number !== null && quote.totals.vat > 0;
  return acceptance?.snapshot.vatMode ?? (issuedWithVat ? 'standard' : vatModeOf(quote, { vatMode }));
}

export function useQuoteActions() {
  const engine = useEngine();
  const vatMode = useBusiness().business.vatMode;
  const { locale } = usePreferences();

  return useMemo(() => {
    const latest = (id: string) => engine.view('quotes').get(id) as Quote | null;
    function remove(id: string): void {
      for (const key of latest(id)?.photoKeys ?? []) engine.media.remove(key, { afterMs: UNDO_GRACE_MS });
      engine.remove('quotes', id);
    }
    function save(quote: Quote, change: Partial<QuoteContent> = {}): Quote {
      const edited = editQuote(quote, change, { vatMode });
      engine.save('quotes', edited);
      return edited;
    }
    return {
      /** Recomputes the totals. Throws an `AppError` when the quote is locked or past a limit. */
      save,
      /** Like `save`, over the latest version of a quote that a screen has shown. */
      update(id: string, change: QuoteChange): void {
        const quote = latest(id);
        if (quote) save(quote, typeof change === 'function' ? change(quote) : change);
      },
      create: (content?: Partial<QuoteContent>) => save(blankQuote(newId(), locale, Date.now()), content),
      duplicate: (quote: Quote) => save(copyAsDraft(quote, newId(), Date.now())),
      remove,
      removeIfEmpty(id: string): void {
        const quote = latest(id);
        if (quote && isEmptyDraft(quote)) remove(id);
      },
    };
  }, [engine, vatMode, locale]);
}
