import type { Day } from '../../calendar/days';
import { isFollowUpDue, isLocked, statusOn } from '../../quotes/states';
import type { Quote, QuoteStatus } from '../../records/quote';
import { isEditedSince, type QuoteSources } from './snapshot';

const USUAL_PATH: QuoteStatus[] = ['draft', 'sent', 'viewed', 'accepted'];

/** The steps that a quote has really been through, then those that still lie ahead. */
export function milestones(quote: Quote, today: Day) {
  const current = statusOn(quote, today);
  const ahead = USUAL_PATH.includes(current) ? USUAL_PATH.slice(USUAL_PATH.indexOf(current)) : [current];
  const steps = [
    { status: 'draft', at: quote.createdAt },
    { status: 'sent', at: quote.sentAt },
    { status: 'viewed', at: quote.viewedAt },
    { status: 'accepted', at: quote.acceptedAt },
    { status: 'declined', at: quote.declinedAt },
    { status: 'expired', at: null },
  ] as const;
  return steps.filter(({ status, at }) => at !== null || ahead.includes(status));
}

/** What the owner should send now, if anything. */
export function nextMove({ quote, issued }: Pick<QuoteSources, 'quote' | 'issued'>, today: Day) {
  if (isLocked(quote)) {
    const events = quote.history.map(({ event }) => event);
    const sinceSigning = events.slice(events.lastIndexOf('accepted'));
    return sinceSigning.includes('emailed') || sinceSigning.includes('shared') ? null : 'copyOwed';
  }
  if (quote.sentAt === null) return 'notSent';
  if (issued && isEditedSince(quote, issued)) return 'edited';
  return isFollowUpDue(quote, today) ? 'followUp' : null;
}
