import type { Measure } from '../jobSheet';
import { hasWords } from '../language/figureWords';
import type { Cue } from '../language/grammar';
import type { Work } from '../priceBook/works';
import { thingsIn, type Mention } from './mentions';
import { phraseSays, type Phrase } from './phrases';
import type { Spot } from './spots';
import { isFurther, isTotal } from './subtotals';
import { isA, says } from './term';

const onlyNamesRoom = ({ terms, link }: Phrase) =>
  ['and', 'comma', 'plus'].includes(link) &&
  isA(terms.at(-1), 'place') &&
  terms.slice(0, -1).every((term) => says(term, 'definite') || hasWords([term], 'inside'));

/** « Un détecteur dans la chambre, le salon et le couloir » */
function otherRoomsAfter(lead: Phrase, following: readonly Phrase[]): number {
  if (!isA(lead.terms.at(-1), 'place') || !hasWords(lead.terms, 'inside')) return 0;
  const end = following.findIndex((phrase) => !onlyNamesRoom(phrase));
  return end < 0 ? following.length : end;
}

/** « Une applique de chaque côté du miroir » */
const isOnEachSide = ({ terms }: Phrase) =>
  terms.some(
    (term, index) =>
      says(term, 'bothSides') && /chaque|each|either/.test(term.raw) && says(terms[index + 1], 'of'),
  );

function howMany(counts: readonly Spot[], phrases: readonly Phrase[], mentions: readonly Mention[]): number {
  const [first] = counts;
  const isSaid = (cue: Cue) => phrases.some((phrase) => phraseSays(phrase, cue));
  if (!first && isSaid('frontAndBack')) return isSaid('several') ? 0 : 2;
  const subject = thingsIn(mentions)[0]?.term;
  const at = phrases.findIndex(({ terms }) => subject && terms.includes(subject));
  const lead = phrases[at];
  if (!subject || !lead) return 0;
  if (!first && isOnEachSide(lead)) return 2;
  if (subject.plural || phraseSays(lead, 'several')) return 0;
  if (first) {
    // « Un radiateur dans la chambre et deux dans le salon »
    const areOthers = counts.every((spot) => spot.figure.type === 'bare' && !isTotal(spot));
    return areOthers && first.term.start > subject.start && isFurther(first) ? 1 : 0;
  }
  const otherRooms = otherRoomsAfter(lead, phrases.slice(at + 1));
  return otherRooms > 0 ? otherRooms + 1 : 0;
}

/** What is counted with no number, on top of the `counts` that were said. */
export function unsaidCounts(
  counts: readonly Spot[],
  phrases: readonly Phrase[],
  work: Work | null,
  mentions: readonly Mention[],
): Measure[] {
  const value = work?.unit === 'u' ? howMany(counts, phrases, mentions) : 0;
  return value > 0 ? [{ value, unit: 'u', times: 1 }] : [];
}
