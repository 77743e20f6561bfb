import { hasWords } from '../language/figureWords';
import { loneSide } from './sizes';
import { wordsAfter, wordsBefore, type Spot } from './spots';
import { figuresOf, isA, isArticle, isFigure, says, type Figure, type Term } from './term';

type Count = Figure & { type: 'count' };

export const MOST_WORKERS = 6;

/** « 2 gars », or « à deux pendant 3 h » when the rate is for each. */
function crewAround(spot: Spot): number {
  const words = [...wordsBefore(spot, 7), spot.term, ...wordsAfter(spot, 3)];
  if (words.some((word) => says(word, 'total'))) return 1;
  // « 3 j x 2 gars », « 2 jardiniers x 3 jours »
  const isCrew = (word: Term, at: number) =>
    word.figure?.type === 'count'
      ? says(word.figure.noun ?? words[at + 1], 'worker')
      : isFigure(word, 'bare') &&
        words[at + 1]?.plural &&
        says(words[at + 2], 'times') &&
        words[at + 3] === spot.term;
  const named = words.find(isCrew)?.figure;
  if (named || !spot.terms.some((word) => says(word, 'worker', 'each'))) return named?.value ?? 1;
  const announced = words.filter((_, at) => hasWords([words[at - 1]], 'leadsCrew'));
  return (
    figuresOf(announced, 'bare').find(({ value }) => Number.isInteger(value) && value <= MOST_WORKERS)
      ?.value ?? 1
  );
}

/** « 2 x 3 h » */
function sessionsOf(spot: Spot): number {
  const [{ figure, raw = '' } = {}] = wordsBefore(spot, 1);
  return figure?.type === 'count' && !figure.noun && /(x|×|fois|times)$/i.test(raw) ? figure.value : 1;
}

const PER_PERIOD = /(?:par|per|a|\/) (jour|semaine|mois|day|week|month)\b/;

/** « 2 passages par mois pendant 7 mois », « 3 h par jour sur 4 jours » */
export function periodsOf(spot: Spot): number {
  const after = wordsAfter(spot, 7);
  const words = after.slice(0, 3).map(({ raw }) => raw);
  const period = PER_PERIOD.exec(words.join(' '))?.[1];
  if (!period) return 1;
  return (
    after.find((term) => isFigure(term, 'amount', 'rating') && term.raw.includes(period))?.figure?.value ?? 1
  );
}

/** « 12 m² x 3 », « 210 m² par maison, donc fois trois » */
function trailingFactor(spot: Spot): number | undefined {
  const after = wordsAfter(spot, 4);
  const at = after.findIndex(({ figure }) => figure);
  const figure = after[at]?.figure;
  return figure?.type === 'count' && says(after[at - 1], 'times') && (at === 1 || says(after[0], 'forEach'))
    ? figure.value
    : undefined;
}

/** « Il y en a sept de quatre mètres », « deux de six mètres et un de quatre » */
function loneFactor(spot: Spot): number | undefined {
  const [link, number, lead] = wordsBefore(spot, 3).reverse();
  const figure = number?.figure;
  const isProductSize =
    says(lead, 'of', 'madeOf') ||
    isA(lead, 'place') ||
    ((figure?.value ?? 0) >= 10 && !says(lead, 'thereIs'));
  return figure?.type === 'bare' && Number.isInteger(figure.value) && says(link, 'of') && !isProductSize
    ? figure.value
    : undefined;
}

/** « …et une porte de », « …et un de » */
const startsOtherCount = (previous: Term | undefined, term: Term) =>
  isA(term, 'thing')
    ? isArticle(previous) || isFigure(previous, 'count')
    : isFigure(previous, 'bare') && says(term, 'of');

/** "Two rooms, 4 x 3 and 3 x 3": each has a measure of its own. */
function areListed({ terms, index, figure: own }: Spot, count: number): boolean {
  const ownSide = loneSide(own);
  const isAlike = ({ figure }: Term) => {
    const side = loneSide(figure);
    return side ? side.axis === ownSide?.axis && side.unit === ownSide.unit : figure?.type === own.type;
  };
  const ahead = terms.slice(index, index + 5 * Math.min(count, 5));
  const end = ahead.findIndex((term, at) => startsOtherCount(ahead[at - 1], term));
  return (
    ahead
      .slice(0, end < 0 ? undefined : end)
      .filter((term, at) => isAlike(term) && !says(ahead[at - 1], 'by')).length >= count
  );
}

const changesSubject = (term: Term) =>
  isA(term, 'thing', 'place') ||
  says(term, 'total') ||
  /^(il|elle|une?|it)$/.test(term.raw) ||
  (says(term, 'locative') && !says(term, 'at'));

/** Whether a measure is that of each thing counted: « deux pans de 12 × 5 », « 3 chambres, 11 m² chacune ». */
function isOfEach(spot: Spot, count: Count, link: readonly Term[]): boolean {
  const after = wordsAfter(spot, 2);
  if (says(after[0], 'total') || areListed(spot, count.value)) return false;
  // "ten six foot panels"
  if ((count.noun?.start ?? 0) > spot.term.start || [...link, ...after].some((term) => says(term, 'each')))
    return true;
  if (link.some(changesSubject)) return false;
  if (
    link.some((term, at) => says(term, 'of', 'at') && !isA(link[at + 1], 'action')) ||
    count.noun?.raw.endsWith(' of')
  )
    return true;
  // « 2 x 35 m² », « 2 versants 12 m de long »
  const isLengthOfSide = says(count.noun ?? undefined, 'side') && loneSide(spot.figure)?.axis === 'length';
  if (link.length === 0 && (!count.noun || isLengthOfSide)) return true;
  // « Les 4 murs, 4 x 3 » is one room.
  const isOneRoom = count.noun?.ideas[0] === 'wall' && count.value === 4;
  return spot.figure.type === 'size' && spot.figure.sides.length > 1 && count.value <= 12 && !isOneRoom;
}

const endsReach = (term: Term) =>
  isFigure(term, 'count', 'amount', 'size') ||
  (isFigure(term, 'bare') && (!Number.isInteger(term.figure?.value) || term.figure?.value === 1));

function leadingFactor(spot: Spot): number | undefined {
  const before = wordsBefore(spot, 7);
  const at = before.findLastIndex(endsReach);
  const count = before[at]?.figure;
  if (count?.type !== 'count') return undefined;
  const link = before.slice(at + 1).filter(({ start }) => start > (count.noun?.start ?? 0));
  return isOfEach(spot, count, link) ? count.value : 1;
}

/** "both slopes are eight metres by three" */
function bothFactor(spot: Spot): number | undefined {
  const [noun, both] = wordsBefore(spot, 3)
    .filter((word) => !says(word, 'is', 'colon'))
    .reverse();
  const isBox = spot.figure.type === 'size' && spot.figure.sides.length > 1;
  return isBox && both?.raw === 'both' && noun?.plural && !areListed(spot, 2) ? 2 : undefined;
}

/** « 12 m sur 5 de rampant, deux pans » */
function slopesFactor(spot: Spot): number | undefined {
  const isOfSlope = spot.terms.some(({ raw }) => /de rampant|up the slope/.test(raw));
  const slopes = figuresOf(wordsAfter(spot, 3), 'count').find(({ noun }) => says(noun ?? undefined, 'side'));
  return isOfSlope && spot.figure.type === 'size' && loneSide(spot.figure)?.axis !== 'width'
    ? slopes?.value
    : undefined;
}

/** « 45 m² de chaque côté », "front and back, 9 m each" */
function sidesFactor(spot: Spot): number {
  const after = wordsAfter(spot, 3);
  const isOfBoth =
    wordsBefore(spot, 7).some((term) => says(term, 'bothSides', 'frontAndBack')) &&
    after.some((term) => says(term, 'each'));
  return says(after[0], 'perSide') || isOfBoth ? 2 : 1;
}

/** « 12 m devant et pareil derrière » */
const isMirrored = (spot: Spot) =>
  says(
    wordsAfter(spot, 6).find((term) => isFigure(term, 'size', 'amount') || says(term, 'sameOpposite')),
    'sameOpposite',
  );

/** How many times a measure counts. */
export function timesOf(spot: Spot): number {
  const { figure } = spot;
  if (figure.type === 'amount' && (figure.unit === 'h' || figure.unit === 'day'))
    return Math.max(crewAround(spot), sessionsOf(spot)) * periodsOf(spot);
  if (figure.type === 'count' || figure.type === 'bare') return periodsOf(spot);
  const factor =
    trailingFactor(spot) ??
    loneFactor(spot) ??
    leadingFactor(spot) ??
    bothFactor(spot) ??
    slopesFactor(spot) ??
    sidesFactor(spot);
  return isMirrored(spot) ? 2 * factor : factor;
}
