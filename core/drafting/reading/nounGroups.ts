import type { Locale } from '../../text/locale';
import { isA, isArticle, isFigure, says, type Term } from './term';

/** Whether a term can stand between a noun and the preposition that introduces it. */
export const precedesNoun = (term: Term | undefined, language: Locale): boolean =>
  (isArticle(term) && !says(term, 'of', 'locative')) ||
  (says(term, 'about', 'old', 'new') && !says(term, 'locative')) ||
  isFigure(term, 'count') ||
  (language === 'en' &&
    (isA(term, 'quality', 'state', 'place') ||
      says(term, 'client', 'sound') ||
      isFigure(term, 'rating') ||
      (isA(term, 'unknown', 'everyday') && !term?.plural) ||
      (isA(term, 'action') && term?.participle === true)));

/** The noun or verb that the term at `index` hangs on, looking back past adjectives and sizes. */
export function ownerOf(terms: readonly Term[], index: number): number {
  let at = index - 1;
  while (
    isA(terms[at], 'quality', 'state') ||
    isFigure(terms[at], 'rating', 'bare') ||
    says(terms[at], 'old', 'new')
  )
    at -= 1;
  return at;
}

/** Where the words that go with the noun at `index` begin: its article, count and adjectives. */
export function startOfNounGroup(terms: readonly Term[], index: number, language: Locale): number {
  let start = index;
  while (
    precedesNoun(terms[start - 1], language) &&
    !isArticle(terms[start]) &&
    !(language === 'fr' && says(terms[start - 1], 'old', 'new') && isA(terms[start - 2], 'thing')) &&
    !(isFigure(terms[start], 'count') && !isA(terms[start - 1], 'cue'))
  )
    start -= 1;
  return start;
}

/** « pour cacher la descente » */
export const givesPurpose = (terms: readonly Term[], start: number): boolean =>
  isA(terms[start - 1], 'everyday', 'unknown') && says(terms[start - 2], 'purpose');
