import type { Instant } from '../../../core/calendar/days';
import type { Quote } from '../../../core/records/quote';

export type QuoteEvent = Quote['history'][number]['event'];

const EVENTS_KEPT = 100;

export const logged = (quote: Quote, event: QuoteEvent, at: Instant, detail = ''): Quote => ({
  ...quote,
  history: [...quote.history, { event, at, detail }].slice(-EVENTS_KEPT),
});
