import { useCallback } from 'react';
import type { Day } from '../../core/calendar/days';
import { isEmptyDraft } from '../../core/quotes/editing';
import { isFollowUpDue } from '../../core/quotes/states';
import type { Quote } from '../../core/records/quote';
import { useShortlist } from './records';

/** The newest `count` quotes, then older ones whose follow-up is due. */
export function useHomeQuotes(count: number, today: Day) {
  const pick = useCallback(
    (quotes: Quote[]) =>
      quotes
        .filter((quote) => !isEmptyDraft(quote))
        .sort((a, b) => b.createdAt - a.createdAt)
        .filter((quote, index) => index < count || isFollowUpDue(quote, today)),
    [count, today],
  );
  const { records: quotes, ready } = useShortlist('quotes', pick);
  return { quotes, ready };
}
