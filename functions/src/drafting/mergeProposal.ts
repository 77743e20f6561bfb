import { isDeepStrictEqual } from 'node:util';
import { mergeLines } from '../../../core/drafting/mergeLines';
import { assumptionsLeft } from '../../../core/quotes/editing';
import type { Quote } from '../../../core/records/quote';
import type { Proposal } from './generation';

/** Fields that change together. */
const EDITABLE = [
  ['title'],
  ['clientId', 'recipient'],
  ['siteAddress'],
  ['depositPercent'],
  ['discountPercent'],
] as const;

/** Brings a new reading into a quote. Whatever the user has changed since the last one stays. */
export function mergeProposal(quote: Quote, last: Proposal, next: Proposal): Quote {
  const untouched = EDITABLE.filter((fields) =>
    fields.every((field) => isDeepStrictEqual(quote[field], last[field])),
  ).flat();
  const lines = mergeLines(last.lines, quote.lines, next.lines);
  return {
    ...quote,
    ...Object.fromEntries(untouched.map((field) => [field, next[field]])),
    lines,
    assumptions: assumptionsLeft(next.assumptions, next.lines, lines),
    reviewed: false,
  };
}
