import { endsWithWords, startsWithWords } from '../language/figureWords';
import type { Site } from './moneyFigures';
import { isA, says } from './term';

/** Whether hours or days are spent working, unlike « devis valable 30 jours » or "two days ago". */
export function isWorkingTime({ scalar: { value, unit, next }, before, terms }: Site): boolean {
  const lead = before.slice(-4).filter((term) => !says(term, 'colon', 'about'));
  // « dimanche 23 h », « coupe-feu 1 h »
  const isLabel = before
    .slice(-2)
    .some((term) => (says(term, 'timeOfDay') && value >= 7) || term.ideas.includes('fireproof'));
  if (isLabel && unit !== 'day') return false;
  const isPriced = says(terms[next], 'at', 'times') && isA(terms[next + 1], 'number', 'unit');
  return (
    isPriced ||
    !(endsWithWords(lead, 'leadsDelay') || startsWithWords(terms.slice(next, next + 3), 'followsDelay'))
  );
}
