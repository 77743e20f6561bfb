import type { Quote } from '../../../core/records/quote';

/** Re-runs belong to the draft that was generated: not to its copies, and not once it is issued. */
export const canRerun = (quote: Quote): boolean => quote.generationId === quote.id && quote.number === null;
