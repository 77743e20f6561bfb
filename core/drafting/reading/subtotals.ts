import type { Amount, Measure } from '../jobSheet';
import { endsWithWords, hasWords } from '../language/figureWords';
import { VAGUE_PLACES } from '../language/places';
import { firmActionsIn } from './mentions';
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

/** The « en tout » of « 3,60 m, j'oubliais le retour, 4,80 m en tout » holds even what was not measured. */
export const closesSum = (term: Term | undefined): boolean =>
  says(term, 'total') && /^(en|au|in|al)/.test(term?.raw ?? '');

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
export function isFurther(spot: Spot): boolean {
  const { phrase, term } = spot;
  const opensItem =
    ['and', 'plus', 'next'].includes(phrase.link) && phrase.terms.find(({ figure }) => figure) === term;
  return opensItem || hasWords([...wordsBefore(spot, 1), ...wordsAfter(spot, 1)], 'further');
}

/** « …dont 5 m² dans l'entrée » */
const isPart = ({ phrase }: Spot) => phrase.opening.some((word) => says(word, 'including'));

/** « …sur ces 18 m² », « oui, 18 m² », « enduit 18 m², finition mate 18 m² »: a figure that was already said. */
function isEcho(spot: Spot, earlier: readonly Spot[]): boolean {
  const { figure, term, phrase } = spot;
  const first = earlier.find(
    (other) => other.figure.type === figure.type && other.term.spelling === term.spelling,
  );
  if (!first || phrase.terms.some(isRoom)) return false;
  const lead = leadOf(spot);
  if ((says(lead, 'definite', 'same') && !says(lead, 'of')) || hasWords([lead], 'confirms')) return true;
  const namesStep = (word: Term) => isA(word, 'action', 'quality');
  const isOtherStep =
    phrase !== first.phrase &&
    phrase.terms.some(namesStep) &&
    phrase.terms.every((word) => namesStep(word) || word.figure || word === lead);
  return isOtherStep && (figure.type === 'amount' || figure.type === 'size');
}

/** « en barres de 4 m », "3.6 m boards", « elle a acheté 22 m² »: the materials' measure, and not the job's. */
function isOfStock(spot: Spot): boolean {
  const [previous, noun, preposition] = wordsBefore(spot, 3).reverse();
  if (says(previous, 'of'))
    return hasWords([noun], 'stock') || (preposition?.raw === 'en' && noun?.plural === true);
  const following = wordsAfter(spot, 1).filter((word) => spot.phrase.terms.includes(word));
  return hasWords([previous, ...following], 'stock') || endsWithWords([leadOf(spot)], 'bought');
}

/** Whether a figure adds nothing to those already taken for the work. */
export function addsNothing(spot: Spot, taken: readonly Spot[]): boolean {
  const isExtent = ({ figure }: Spot) => figure.type === 'size' || figure.type === 'amount';
  const alike = taken.filter((other) => isExtent(other) === isExtent(spot));
  return alike.length > 0 && (isEcho(spot, alike) || isPart(spot) || isOfStock(spot));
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
  if (!nameNothing || sumOf(rest) > head.value || isFurther(next)) return false;
  // "five, there's one on the landing"
  return says(leadOf(next), 'thereIs') || (head.spot.figure.type === 'count' && !isQualified);
}

/** Whether the first figure only says what is there, and this one what is to be done. */
function supersedes({ spot, value }: SaidAmount, head: SaidAmount): boolean {
  if (spot.phrase === head.spot.phrase) return false;
  // « remplacer 2 prises par 4 »
  if (spot.phrase.link === 'instead') return true;
  // « 100 m², mais seulement 30 m² »
  if (hasWords(wordsBefore(spot, 2), 'only') && !isFurther(spot) && value < head.value) return true;
  // « la maison a 12 fenêtres, on en change 4 »
  const asks = ({ phrase }: Spot) => firmActionsIn(phrase.mentions).length > 0;
  const namesOther = spot.phrase.terms.some(
    (word) => isA(word, 'thing', 'place') || hasWords([word], 'inside'),
  );
  return asks(spot) && !asks(head.spot) && !namesOther;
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
  const chosen = rest.findIndex((amount) => supersedes(amount, head));
  if (chosen >= 0)
    return withoutSubtotalsIn(all.filter((amount) => amount.times < 0 || rest.includes(amount, chosen)));
  const total = closing ?? (isBrokenDown(head, rest) ? head : undefined);
  return all.filter((amount) => !total || amount === total || amount.times < 0);
}

/** Keeps « 6 + 7 + 13 = 26 m² » from counting twice. */
export const withoutSubtotals = (amounts: readonly SaidAmount[]): Measure[] =>
  [...new Set(amounts.map(({ unit }) => unit))]
    .flatMap((unit) => withoutSubtotalsIn(amounts.filter((amount) => amount.unit === unit)))
    .map(({ value, unit, times }) => ({ value, unit, times }));
