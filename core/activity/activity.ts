import { addDays } from '../calendar/days';
import { isWithin, periodOf, type DayRange, type Period } from '../calendar/periods';
import { sumCents, type Cents } from '../money/amounts';
import type { Quote } from '../records/quote';

export interface QuoteFigures {
  issued: Quote[];
  accepted: Quote[];
  /** Both before tax. */
  quotedAmount: Cents;
  acceptedAmount: Cents;
  /** Accepted ÷ issued, in whole percent; `null` when nothing was issued. */
  acceptanceRate: number | null;
}

const amountOf = (quotes: Quote[]): Cents => sumCents(quotes.map(({ totals }) => totals.ht));

/** A quote counts on the day that it was first issued, whatever became of it since. */
export function quoteFigures(quotes: readonly Quote[], range: DayRange): QuoteFigures {
  const issued = quotes.filter(({ issueDate }) => issueDate !== null && isWithin(issueDate, range));
  const accepted = issued.filter(({ status }) => status === 'accepted');
  return {
    issued,
    accepted,
    quotedAmount: amountOf(issued),
    acceptedAmount: amountOf(accepted),
    acceptanceRate: issued.length > 0 ? Math.round((100 * accepted.length) / issued.length) : null,
  };
}

/** The bars of a period's chart: a month by seven days, a quarter or a year by month. */
export function slicesOf({ kind, from, to }: Period): DayRange[] {
  const slices: DayRange[] = [];
  for (let start = from; start <= to;) {
    const end = kind === 'month' ? addDays(start, 6) : periodOf('month', start).to;
    slices.push({ from: start, to: end < to ? end : to });
    start = addDays(end, 1);
  }
  return slices;
}
