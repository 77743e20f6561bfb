import { isSiteCost } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { groupSays, hasFigure, termsOf } from './group';
import { isQuantified, isTime } from './measures';
import { actionsIn, articleIn, isNewThing, thingsIn } from './mentions';
import { estimateOf, hasOwnMeasure, paidBy } from './paidWork';
import { isExtra, isIncluded, phraseSays, startOf } from './phrases';
import type { Piece } from './sharing';
import { figuresOf, isA, isFigure, says, type Price, type Term } from './term';

// In pieces of work: how far back a price can reach.
const REACH = 6;

const priceOf = ({ group }: Piece): Price | undefined => figuresOf(termsOf(group), 'price')[0];

function copyPrice(from: Piece, to: Piece): void {
  const isOfPrice = (term: Term) =>
    isFigure(term, 'price') || says(term, 'allIn', 'lumpSum', 'at', 'labour', 'materials', 'fitOnly');
  to.group.phrases = [
    ...to.group.phrases,
    ...from.group.phrases.map((phrase) => ({
      ...phrase,
      mentions: [],
      terms: phrase.terms.filter(isOfPrice),
    })),
  ];
}

/** Of several pieces with one price, the one that names the line: the timed one, or the dearest that the price's unit suits. */
function mainOf(pieces: readonly Piece[], { per }: Price): Piece {
  const suits = ({ work, measures }: Piece) =>
    !per || per === 'lot' || work?.unit === per || (per === 'm' && quantityOf(measures, per) !== null);
  const isSecondary = ({ group: { lead } }: Piece) => isIncluded(lead) || lead.link === 'with';
  const rankOf = (piece: Piece) => estimateOf(piece) * (suits(piece) && !isSecondary(piece) ? 1 : 0.001);
  return pieces.reduce((a, b) => (b.measures.some(isTime) || (a.work && rankOf(b) > rankOf(a)) ? b : a));
}

/** Makes one piece of several: the main one takes the price and the measure, and names the others. */
function combine(host: Piece, price: Price, paid: readonly Piece[]): Piece {
  const pieces = [...paid, host];
  const main = mainOf(pieces, price);
  if (main !== host) copyPrice(host, main);
  if (!isQuantified(main) && !main.measures.some(isTime))
    main.measures = pieces.findLast(isQuantified)?.measures ?? main.measures;
  main.measures = [
    ...main.measures.filter((measure) => !isTime(measure)),
    ...pieces.flatMap(({ measures }) => measures.filter(isTime)),
  ];
  main.group.includes.push(...pieces.filter((piece) => piece !== main).map(({ group }) => group));
  return main;
}

/** « carrelage 20 m² et faïence 10 m², le tout à 50 € le m² » */
const isRateForAll = ({ group }: Piece, price: Price) =>
  group.phrases.some(({ terms }) =>
    terms.some(
      (term, at) =>
        says(term, 'allIn', 'everything', 'both') &&
        terms.slice(at + 1, at + 3).some(({ figure }) => figure === price),
    ),
  );

/** In « dépose et liteaux inclus » the last word is for both, and in "including A and B" the first. */
function isSaidIncluded(piece: Piece, following: readonly Piece[], previous: Piece | undefined): boolean {
  const { lead } = piece.group;
  const phrases = [piece, ...following].flatMap(({ group }) => group.phrases.slice(0, 2));
  const end = phrases.findIndex(({ link }, at) => at > 0 && !['and', 'comma', 'none'].includes(link));
  const endsWithIt =
    !hasOwnMeasure(piece) &&
    phrases.slice(0, end < 0 ? undefined : end).some((phrase) => phraseSays(phrase, 'included'));
  const beganWithIt =
    lead.link === 'and' &&
    previous?.group.includes.some(
      (other) => isIncluded(other.lead) && !phraseSays(other.lead, 'included'),
    ) === true;
  return isIncluded(lead) || endsWithIt || beganWithIt;
}

const startOfPrice = ({ group }: Piece) => termsOf(group).find((term) => isFigure(term, 'price'))?.start ?? 0;

/** "Lawn 280 m², rotavate and sow, 4.50 a metre": named between a piece of work and its price. */
const isBeforeItsPrice = (piece: Piece, priced: Piece) =>
  !hasOwnMeasure(piece) && startOfPrice(priced) > startOf(piece.group.lead);

/** « 1 200 € pour la dépose et la pose »: a sum that comes first is for the list that it opens. */
function followsOpeningPrice({ group: { lead }, work }: Piece, priced: Piece): boolean {
  const isSum = (priceOf(priced)?.per ?? 'lot') === 'lot' || priced.measures.some(isTime);
  const opens = priced.group.lead.mentions.every(({ term }) => term.start > startOfPrice(priced));
  return (
    isSum &&
    opens &&
    lead.sentence === priced.group.lead.sentence &&
    ['comma', 'and', 'colon'].includes(lead.link) &&
    !isSiteCost(work)
  );
}

/** « pose 78 €/m², traitement 14 €/m² », "5 doors at 70, and the frames 25 each": a second rate with no quantity is for the same one. */
function hasSameQuantity(piece: Piece, previous: Piece): boolean {
  const { group, work, measures } = piece;
  const per = priceOf(piece)?.per;
  if (measures.length > 0 || !priceOf(previous)) return false;
  if (per !== 'u')
    return groupSays(group, 'same') || (!work && per === 'm2' && priceOf(previous)?.per === per);
  return (
    says(articleIn(group.lead), 'definite') &&
    thingsIn(group.mentions)[0]?.term.plural === true &&
    quantityOf(previous.measures, per) !== null
  );
}

/** « 128 € tout compris (dépose, lattage) », "52 a metre with adhesive and grout" */
function detailsPrice(piece: Piece, priced: Piece): boolean {
  const { lead } = piece.group;
  const since = [priced.group, ...priced.group.includes, piece.group]
    .flatMap(({ phrases }) => phrases)
    .filter((phrase) => startOf(phrase) > startOfPrice(priced) && startOf(phrase) <= startOf(lead))
    .sort((a, b) => startOf(a) - startOf(b));
  const opening = since[0]?.opening.at(-1);
  const isOpened =
    says(opening, 'with') ||
    (groupSays(priced.group, 'allIn') && (opening?.raw === '(' || says(opening, 'colon')));
  const isOneList = since
    .slice(1)
    .every(
      ({ link, opening: marks, terms }) =>
        ['and', 'comma'].includes(link) && terms.length <= 5 && marks.every(({ raw }) => raw !== ')'),
    );
  return isOpened && isOneList && !hasOwnMeasure(piece) && !isNewThing(lead) && !hasFigure(since, 'vat');
}

/** « Fuite au compteur. Tranchée 600, tuyau 150. La pelle passe par le portail »: talk around a list of prices. */
function isContext(piece: Piece, index: number, { first, last }: { first: number; last: number }): boolean {
  const { lead } = piece.group;
  const isAskedFor =
    actionsIn(lead.mentions).length > 0 ||
    isNewThing(lead) ||
    hasOwnMeasure(piece) ||
    ['and', 'plus', 'next'].includes(lead.link);
  if (isAskedFor || first < 0) return false;
  const isSubjectOfRemark = lead.terms.some(
    (term, at) => isA(term, 'thing') && isA(lead.terms[at + 1], 'everyday'),
  );
  if (index > last) return isSubjectOfRemark;
  return index < first && first < last && !isSiteCost(piece.work) && !piece.work?.product;
}

/** Puts the work that a stated price includes on that price's line. */
export function foldIntoPrices(said: readonly Piece[]): Piece[] {
  const priced = { first: said.findIndex(priceOf), last: said.findLastIndex(priceOf) };
  const pieces = said.filter((piece, index) => !isContext(piece, index, priced));
  const isInPriceList = pieces.filter(priceOf).length > 1;
  const kept: Piece[] = [];
  pieces.forEach((piece, index) => {
    const recent = kept.splice(-REACH);
    const price = priceOf(piece);
    if (price) {
      const previous = recent.at(-1);
      if (previous && hasSameQuantity(piece, previous)) piece.measures = previous.measures;
      const unpriced = recent.slice(recent.findLastIndex(priceOf) + 1);
      const paid = isExtra(piece.group.lead) ? [] : paidBy({ price, host: piece, unpriced, isInPriceList });
      // « 3 appliques dans le couloir + 4 dans l'escalier, 35 € pièce »
      const hasSameRate = ({ work }: Piece) =>
        work?.unit === price.per && (work === piece.work || isRateForAll(piece, price));
      for (const other of unpriced) if (hasSameRate(other) && !paid.includes(other)) copyPrice(piece, other);
      kept.push(...recent.filter((other) => !paid.includes(other)), combine(piece, price, paid));
      return;
    }
    const lastPriced = recent.findLast(priceOf);
    const isPaid =
      lastPriced &&
      (isBeforeItsPrice(piece, lastPriced) ||
        followsOpeningPrice(piece, lastPriced) ||
        detailsPrice(piece, lastPriced) ||
        isSaidIncluded(piece, pieces.slice(index + 1, index + 4), recent.at(-1)));
    if (isPaid) lastPriced.group.includes.push(piece.group);
    else recent.push(piece);
    kept.push(...recent);
  });
  return kept;
}
