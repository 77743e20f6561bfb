import { SURFACES } from '../language/ideaClasses';
import { hasWords } from '../language/figureWords';
import type { Work } from '../priceBook/works';
import { hasFigure } from './group';
import { ideasOfWork } from '../priceBook/patterns';
import { thingsIn, type Mention } from './mentions';
import { periodsOf } from './multipliers';
import { leadOf, wordsAfter, wordsBefore, type Spot } from './spots';
import { isA, isFigure, says, type Term } from './term';

const nounOf = ({ figure }: Spot) => (figure.type === 'count' ? figure.noun : null);

/** Whether a number with no noun after it counts the work: « …et trois dans le salon », "so that's three". */
function countsAlone(spot: Spot): boolean {
  const {
    phrase,
    term,
    figure: { value },
  } = spot;
  const index = phrase.terms.indexOf(term);
  const previous = phrase.terms[index - 1];
  const following = phrase.terms[index + 1];
  const after = wordsAfter(spot, 4);
  if (!Number.isInteger(value) || value > 99 || value === 0 || isFigure(following, 'size')) return false;
  if (periodsOf(spot) > 1) return true;
  const isOpening = (word: Term) =>
    says(word, 'about', 'indefinite', 'subject', 'pronoun') ||
    isA(word, 'action') ||
    (isA(word, 'place') && !following);
  if (phrase.terms.slice(0, index).every(isOpening) && !says(previous, 'total')) {
    return thingsIn(phrase.mentions).length === 0 && (value < 30 || says(following, 'locative'));
  }
  return [
    // « 12 places à 24 € »
    following?.plural && after.slice(1, 3).some((word) => isFigure(word, 'price')),
    // « prises 6 »
    isA(previous, 'thing') && previous?.plural && value < 15,
    // « trois de 1000 W »
    value < 20 && says(following, 'of', 'madeOf') && isFigure(after[1], 'rating', 'size', 'bare'),
    // « …dans le salon trois dans la chambre »
    value < 20 &&
      isA(previous, 'place') &&
      says(
        after.find((word) => !says(word, 'about')),
        'locative',
      ) &&
      after.some((word) => isA(word, 'place')),
    // « j'en ai compté sept », "all seven"
    says(previous, 'thereIs', 'total', 'several') || hasWords([previous], 'counted'),
    // « sept en tout », « il en faut sept »
    says(following, 'total') || previous?.ideas.includes('want'),
  ].some(Boolean);
}

/** The counts that are of the work itself, and not of its parts: the one wardrobe, not its three doors. */
function countsOfWork(counts: readonly Spot[], work: Work | null, mentions: readonly Mention[]): Spot[] {
  const counting = (isSubject: (noun: Term) => boolean) =>
    counts.filter((spot) => {
      const noun = nounOf(spot);
      return !noun || (isSubject(noun) && !SURFACES.has(noun.ideas[0] ?? ''));
    });
  const subjects = mentions.filter(({ kind, role }) => role === 'main' && kind !== 'place');
  const direct = counting((noun) =>
    subjects.some(({ term, idea }) => term.start === noun.start || idea === noun.ideas[0]),
  );
  if (direct.length > 0) return direct;
  const indirect = counting((noun) =>
    work
      ? ideasOfWork(work).has(noun.ideas[0] ?? '')
      : noun.kind !== 'place' && noun.start <= (subjects.at(-1)?.term.end ?? 0) + 20,
  );
  // « planter 60 chênes »: the verb's own object, whatever it is.
  const objects =
    work?.unit === 'u'
      ? counts.filter((spot) => isA(leadOf(spot), 'action') && isA(nounOf(spot) ?? undefined, 'unknown'))
      : [];
  return [...indirect, ...objects].slice(0, 1);
}

/** « 6 spots cuisine + 4 couloir » */
const isInOtherRoom = (spot: Spot) =>
  nounOf(spot)?.kind === 'place' && !nounOf(spot)?.plural && !leadOf(spot) && spot.phrase.link !== 'stop';

/** « Changer le mitigeur dans les 3 salles de bain » */
const isOnePerRoom = (spot: Spot, mentions: readonly Mention[]) =>
  nounOf(spot)?.kind === 'place' &&
  hasWords(wordsBefore(spot, 2), 'inside') &&
  thingsIn(mentions)[0]?.term.plural === false;

/** « Un verrou, un judas et une chaîne, je fournis les trois » */
const sumsUpList = (spot: Spot, mentions: readonly Mention[]) =>
  says(leadOf(spot), 'definite') && thingsIn(mentions)[0]?.term.plural === false;

/** The figures that say how many of a work there are. */
export function countsAmong(
  spots: readonly Spot[],
  work: Work | null,
  mentions: readonly Mention[],
): Set<Spot> {
  const counts = spots.filter(({ figure }) => figure.type === 'count');
  const own = countsOfWork(counts, work, mentions);
  const isCounted = !work || work.unit === 'u' || work.unit === 'lot';
  const alone = spots.filter(
    (spot) =>
      spot.figure.type === 'bare' &&
      (isCounted || hasFigure([spot.phrase], 'price')) &&
      countsAlone(spot) &&
      !sumsUpList(spot, mentions),
  );
  const [first] = own;
  const byRoom = counts.filter((spot) =>
    first
      ? spot.index > first.index && isInOtherRoom(spot)
      : alone.length === 0 && isOnePerRoom(spot, mentions),
  );
  return new Set([...own, ...alone, ...(work?.unit === 'u' ? byRoom : [])]);
}
