import type { Amount, Measure } from '../jobSheet';
import { VAGUE_PLACES } from '../language/places';
import { leadOf, wordsAfter, wordsBefore, type Spot } from './spots';
import { isA, isFigure, says, type Term } from './term';

export type SaidAmount = Amount & { times: number; spot: Spot };

/** These hold the rooms listed after them. */
const STOREYS = new Set(['upstairs', 'downstairs']);

const sumOf = (amounts: readonly SaidAmount[]) =>
  amounts.reduce((total, { value, times }) => total + value * times, 0);
const isSumOfRest = (amount: SaidAmount, all: readonly SaidAmount[]) =>
  Math.abs(2 * sumOf([amount]) - sumOf(all)) < 0.01;
const isRoom = ({ kind, ideas: [idea = ''] }: Term) =>
  kind === 'place' && !VAGUE_PLACES.has(idea) && !STOREYS.has(idea);

/** « soit 26 m² », "three in all" */
export function isTotal(spot: Spot): boolean {
  const [following, next] = wordsAfter(spot, 2);
  return (
    (says(following, 'total') && !isA(next, 'figure')) ||
    wordsBefore(spot, 2).some((word) => says(word, 'total', 'thereIs')) ||
    spot.phrase.opening.some((word) => says(word, 'therefore')) ||
    // « une quinzaine de tuiles, mets quinze »
    (spot.figure.type === 'bare' && leadOf(spot)?.ideas.includes('want') === true)
  );
}

/** « et 2 dans la cuisine », "another four" */
const isFurther = (spot: Spot) =>
  ['and', 'plus', 'next'].includes(spot.phrase.link) ||
  [...wordsBefore(spot, 1), ...wordsAfter(spot, 1)].some(({ raw }) =>
    /^(autres?|encore|another|more|extra|further)$/.test(raw),
  );

/** « …dont 5 m² dans l'entrée » */
export const isPartOfEarlier = ({ phrase }: Spot): boolean =>
  phrase.opening.some((word) => says(word, 'including'));

/** « …sur ces 18 m² », « oui, 18 m² »: a figure that was already said. */
export function isEcho(spot: Spot, earlier: readonly Spot[]): boolean {
  const lead = leadOf(spot);
  const pointsBack =
    (says(lead, 'definite', 'same') && !says(lead, 'of')) ||
    /^(oui|yes|toujours|still|dit|said)$/.test(lead?.raw ?? '');
  const isElsewhere = spot.phrase.terms.some(isRoom);
  return (
    pointsBack &&
    !isElsewhere &&
    earlier.some(
      ({ figure, term }) => figure.type === spot.figure.type && term.spelling === spot.term.spelling,
    )
  );
}

/** « 5 radiateurs, 3 en haut et 2 en bas », unlike « 4 prises au salon, 2 au bureau, 2 en cuisine ». */
function isBrokenDown(head: SaidAmount, rest: readonly SaidAmount[]): boolean {
  const next = rest[0]?.spot;
  if (!next) return false;
  const { terms, index, phrase } = head.spot;
  const ownWords = terms
    .slice(index - phrase.terms.indexOf(head.spot.term), next.index)
    .filter((word) => next.phrase === phrase || !next.phrase.terms.includes(word));
  const isAnnounced = next.phrase.opening.some(({ raw }) => raw === ':' || raw === '(') || isTotal(head.spot);
  const isOneOfList = ownWords.some((word) => isRoom(word) && !word.plural);
  if (rest.length > 1 && isSumOfRest(head, [head, ...rest]))
    return isAnnounced || !isOneOfList || !rest.some(({ spot }) => spot.phrase.terms.some(isRoom));
  const isQualified =
    isOneOfList ||
    terms.slice(index, next.index).some((word) => isFigure(word, 'rating', 'size') || says(word, 'locative'));
  const nameNothing = rest.every(
    ({ spot: { figure } }) => figure.type === 'bare' || (figure.type === 'count' && !figure.noun),
  );
  return (
    head.spot.figure.type === 'count' &&
    nameNothing &&
    sumOf(rest) <= head.value &&
    !isFurther(next) &&
    (!isQualified || says(leadOf(next), 'thereIs'))
  );
}

function withoutSubtotalsIn(all: readonly SaidAmount[]): readonly SaidAmount[] {
  const added = all.filter(({ times }) => times > 0);
  const [head, ...rest] = added;
  if (!head || rest.length === 0) return all;
  // « 40 m² moins 4, reste 36 m² »
  const net = all.length > added.length ? added.find((amount) => isSumOfRest(amount, all)) : undefined;
  if (net) return [net];
  const closing = rest.findLast(
    (amount, at) => isTotal(amount.spot) && amount.value >= sumOf(added.slice(0, at + 1)),
  );
  // "eight windows, but paint only three of them"
  const chosen = rest.find(
    ({ spot }) =>
      spot.phrase.terms.some(({ raw }) => /^(que|seulement|only|just)$/.test(raw)) &&
      !isFurther(spot) &&
      spot.figure.value < head.value,
  );
  const total = chosen ?? closing ?? (isBrokenDown(head, rest) ? head : undefined);
  return all.filter((amount) => !total || amount === total || amount.times < 0);
}

/** Keeps « 6 + 7 + 13 = 26 m² » from counting twice. */
export const withoutSubtotals = (amounts: readonly SaidAmount[]): Measure[] =>
  [...new Set(amounts.map(({ unit }) => unit))]
    .flatMap((unit) => withoutSubtotalsIn(amounts.filter((amount) => amount.unit === unit)))
    .map(({ value, unit, times }) => ({ value, unit, times }));
