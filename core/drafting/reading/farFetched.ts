import { isSiteCost } from '../priceBook/works';
import { hasFigure, isCounted, termsOf, unitsIn, workIn, type Group } from './group';
import { tradeActionsIn } from './mentions';
import { isA, isArticle, says, type Term } from './term';
import { weigh, type Signs } from './weigh';

/** Work that was found in the price book, among the other groups nearby. */
interface Found {
  group: Group;
  around: readonly Group[];
}

const isRare = (term: Term | undefined) => isA(term, 'unknown') && /^\p{Ll}{4}/u.test(term?.raw ?? '');
const rareWordsIn = (groups: readonly Group[]) => groups.flatMap(termsOf).filter(isRare).length;

/** « rose des vents », "compass rose", "clock face" */
function isPartOfName({ lead: { terms }, match }: Group): boolean {
  const at = terms.findIndex(
    (term) => term.kind === 'thing' && match?.used.some((used) => used.term === term),
  );
  const complement = terms.slice(at + 1).find((term) => !says(term, 'of', 'madeOf') && !isArticle(term));
  return at >= 0 && (isRare(terms[at - 1]) || isRare(complement));
}

const SIGNS: Signs<Found> = {
  isFound: [-2.3, () => true],
  hasTwoRareWords: [0.4, ({ group }) => group.lead.terms.filter(isRare).length > 1],
  isAmongRareWords: [
    1.9,
    ({ group, around }) =>
      rareWordsIn([group, ...around]) * 10 >
      Math.max(isPartOfName(group) ? 0 : 10, [group, ...around].flatMap(termsOf).length),
  ],
  isBesideUnknownWork: [
    2.1,
    ({ around }) =>
      around.some(
        ({ isWork, match, inOwnWords, lead }) => isWork && (!match || inOwnWords) && lead.terms.length > 2,
      ),
  ],

  isMeasuredAsUsual: [
    -0.6,
    ({ group }) => !isCounted(group) && unitsIn(group.phrases).includes(workIn(group)?.unit ?? 'lot'),
  ],
  isRatedAsUsual: [-1.6, ({ group }) => hasFigure(group.phrases, 'rating')],
  isSideCost: [-3, ({ group }) => isSiteCost(workIn(group))],
};

const REACH = 6;
const DOUBTFUL = -0.8;
const WRONG = 0.3;

/** « Incruster une rose des vents » plants no shrub. A doubtful match keeps only its estimate, and a wrong one nothing. */
export function withoutFarFetchedMatches(groups: readonly Group[]): Group[] {
  return groups.map((group, index) => {
    const work = workIn(group);
    if (!work || !group.lead.terms.some(isRare)) return group;
    const around = groups.slice(Math.max(0, index - REACH), index + REACH).filter((other) => other !== group);
    const doubt = weigh(SIGNS, { group, around });
    const isOtherThing =
      isPartOfName(group) &&
      !unitsIn(group.phrases).includes(work.unit) &&
      !hasFigure([group.lead], 'size') &&
      tradeActionsIn(group.match?.used ?? []).length === 0;
    if (doubt > WRONG && isOtherThing) return { ...group, match: null };
    return doubt > DOUBTFUL ? { ...group, inOwnWords: true } : group;
  });
}
