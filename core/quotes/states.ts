import { daysBetween, parisDay, type Day } from '../calendar/days';
import type { Quote, QuoteStatus } from '../records/quote';

const FOLLOW_UP_DAYS = 7;

/** Sending a declined or expired quote again issues a new revision, with a new validity period. */
const NEXT_STATUSES: Record<QuoteStatus, QuoteStatus[]> = {
  draft: ['sent', 'accepted', 'expired'],
  sent: ['sent', 'viewed', 'accepted', 'declined', 'expired'],
  viewed: ['sent', 'accepted', 'declined', 'expired'],
  accepted: [],
  declined: ['sent', 'expired'],
  expired: ['sent'],
};

export const canMove = (from: QuoteStatus, to: QuoteStatus): boolean => NEXT_STATUSES[from].includes(to);

/** The status as of today, without waiting for the daily job. A quote is valid through its last day. */
export const statusOn = (quote: Pick<Quote, 'status' | 'validUntil'>, today: Day): QuoteStatus =>
  quote.validUntil !== null && quote.validUntil < today && canMove(quote.status, 'expired')
    ? 'expired'
    : quote.status;

export const isLocked = (quote: Pick<Quote, 'status'>): boolean => quote.status === 'accepted';

/** Deleting a quote that has a number would leave a gap. */
export const isDeletable = (quote: Pick<Quote, 'number'>): boolean => quote.number === null;

export const isAwaitingAnswer = (quote: Quote, today: Day): boolean =>
  ['sent', 'viewed'].includes(statusOn(quote, today));

export function isFollowUpDue(quote: Quote, today: Day): boolean {
  if (!isAwaitingAnswer(quote, today) || quote.sentAt === null) return false;
  const lastContact = Math.max(quote.sentAt, quote.lastFollowUpAt ?? 0);
  return daysBetween(parisDay(lastContact), today) >= FOLLOW_UP_DAYS;
}
