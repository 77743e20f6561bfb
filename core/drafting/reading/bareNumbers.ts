import type { Locale } from '../../text/locale';
import { multiplySets, withCount, withLoneArticle, withoutWholes } from './countedNouns';
import { altered, isFigure, says, type Term } from './term';
import { findUnsaidPrices } from './unsaidPrices';
import { withUnsaidUnits } from './unsaidUnits';

/** Beside a price, « pièce » is a spare part and no room. */
function withSpareParts(term: Term, index: number, terms: readonly Term[]): Term {
  const isPriced =
    isFigure(terms[index + 1], 'price') ||
    (says(terms[index - 1], 'of') && isFigure(terms[index - 2], 'price', 'bare'));
  return term.spelling === 'pièce' && isPriced ? altered(term, { kind: 'cue', ideas: ['materials'] }) : term;
}

/** Gives numbers with no unit the meaning that their neighbours suggest. */
export function settleBareNumbers(said: readonly Term[], language: Locale): Term[] {
  const counted = said.map(withSpareParts).map((term, index, all) => withCount(term, index, all, language));
  const terms = findUnsaidPrices(counted).map(withLoneArticle);
  return withUnsaidUnits(withoutWholes(multiplySets(terms)));
}
