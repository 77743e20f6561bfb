import { AppError } from '../api/errors';
import { LIMITS } from '../limits';
import { isPastLimit } from '../money/totals';
import type { Business } from '../records/business';
import { quoteTermsSchema, type Quote, type QuoteContent } from '../records/quote';
import { quoteTotals } from './drafts';
import { isFlaggedOnLine } from './lines';
import { isDeletable, isLocked } from './states';

/** An assumption leaves the quote with the last line that carried it. */
const unsettledAssumptions = (before: Quote, after: Quote): string[] =>
  after.assumptions.filter(
    (text) => isFlaggedOnLine(text, after.lines) || !isFlaggedOnLine(text, before.lines),
  );

/** The quote with a change and the totals that follow from it. Throws when it is locked or past a limit. */
export function editQuote(
  quote: Quote,
  change: Partial<QuoteContent>,
  business: Pick<Business, 'vatMode'>,
): Quote {
  if (isLocked(quote)) throw new AppError('quoteLocked');
  const edited = { ...quote, ...change };
  if (edited.lines.length > LIMITS.quoteLines) throw new AppError('tooManyLines');
  const totals = quoteTotals(edited, business);
  if (isPastLimit(totals)) throw new AppError('amountTooLarge');
  return { ...edited, totals, assumptions: unsettledAssumptions(quote, edited) };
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
