import { AppError } from '../api/errors';
import { LIMITS } from '../limits';
import { isPastLimit } from '../money/totals';
import type { Business } from '../records/business';
import { quoteTermsSchema, type Quote, type QuoteContent } from '../records/quote';
import type { QuoteLine } from '../records/quoteLine';
import { quoteTotals } from './drafts';
import { isFlaggedOnLine } from './lines';
import { isDeletable, isLocked } from './states';

/** An assumption leaves the quote with the last line that carried it. */
export const assumptionsLeft = (assumptions: string[], before: QuoteLine[], after: QuoteLine[]): string[] =>
  assumptions.filter((text) => isFlaggedOnLine(text, after) || !isFlaggedOnLine(text, before));

/** As `quoteTotals`, but throws for a quote that no record could hold. */
export const totalsWithinLimits: typeof quoteTotals = (quote, business) => {
  if (quote.lines.length > LIMITS.quoteLines) throw new AppError('tooManyLines');
  const totals = quoteTotals(quote, business);
  if (isPastLimit(totals)) throw new AppError('amountTooLarge');
  return totals;
};

/** The quote with a change and the totals that follow from it. Throws when it is locked or past a limit. */
export function editQuote(
  quote: Quote,
  change: Partial<QuoteContent>,
  business: Pick<Business, 'vatMode'>,
): Quote {
  if (isLocked(quote)) throw new AppError('quoteLocked');
  const edited = { ...quote, ...change };
  return {
    ...edited,
    totals: totalsWithinLimits(edited, business),
    assumptions: assumptionsLeft(edited.assumptions, quote.lines, edited.lines),
  };
}

const TERMS = quoteTermsSchema.keyof().options;

/** Holds nothing that the user typed, said or photographed. Picking a client from the directory is not work. */
export const isEmptyDraft = (quote: Quote): boolean =>
  quote.lines.length === 0 &&
  isDeletable(quote) &&
  quote.title.trim() === '' &&
  quote.transcript.trim() === '' &&
  quote.photoKeys.length === 0 &&
  (quote.recipient === null || quote.clientId !== null) &&
  TERMS.every((term) => !quote[term]);
