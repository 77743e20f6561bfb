import type { Term } from './term';

/** A term, with the few before it, those of them that are in its clause, and its neighbours there. */
export interface Use {
  term: Term;
  earlier: readonly Term[];
  clause: readonly Term[];
  previous: Term | undefined;
  next: Term | undefined;
}

export type Rule = (use: Use) => Partial<Term> | false;

export const isSpelt = (term: Term | undefined, pattern: RegExp): boolean =>
  pattern.test(term?.raw.toLowerCase() ?? '');
