import type { ErrorCode } from '../../api/errors';
import { LIMITS } from '../../limits';
import { isPastLimit } from '../../money/totals';
import { isPreparedByAi } from '../../quotes/drafts';
import { missingProfileFields } from '../../records/business';
import type { QuoteSnapshot } from '../../records/issuedQuote';
import type { Quote } from '../../records/quote';

/**
 * What stands between a quote and its client, in the order in which to settle it.
 * `wasGenerated` is the server's own knowledge, which an owner's write cannot erase.
 */
export function obstaclesTo(quote: Quote, snapshot: QuoteSnapshot, wasGenerated = false) {
  const { business, recipient, lines, totals } = snapshot;
  const found = {
    profileIncomplete: missingProfileFields(business).length > 0,
    linesNeeded: lines.length === 0,
    tooManyLines: lines.length > LIMITS.quoteLines,
    descriptionNeeded: lines.some(({ description }) => description.trim() === ''),
    priceNeeded: quote.lines.some(({ priceOrigin }) => priceOrigin === 'needed'),
    amountTooLarge: isPastLimit(totals),
    recipientNeeded: recipient === null,
    reviewNeeded: !quote.reviewed && (wasGenerated || isPreparedByAi(quote)),
  } satisfies Partial<Record<ErrorCode, boolean>>;
  return (Object.keys(found) as (keyof typeof found)[]).filter((obstacle) => found[obstacle]);
}

export type Obstacle = ReturnType<typeof obstaclesTo>[number];
