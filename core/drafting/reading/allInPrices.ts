import { allInPrice, isSiteCost } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { groupSays, hasFigure, isCounted, termsOf } from './group';
import { isTime } from './measures';
import { firmActionsIn, hasIdea, thingsIn, tradeActionsIn } from './mentions';
import { isIncluded, phraseSays } from './phrases';
import { isQuantified, type Piece } from './sharing';
import { figuresOf, gap, isFigure, says, type Price, type Term } from './term';

const REACH = 6;

const priceOf = ({ group }: Piece): Price | undefined => figuresOf(termsOf(group), 'price')[0];

function estimateOf({ work, measures }: Piece): number {
  if (!work) return 0;
  return (
    allInPrice(work) *
    (quantityOf(measures, work.unit, work.shape)?.value ?? (work.unit === 'u' ? 1 : (work.usual ?? 1)))
  );
}

/** Its price comes in a phrase of its own, which names no work. */
const isSaidApart = ({ group }: Piece) =>
  group.phrases.every(
    (phrase) =>
      !hasFigure([phrase], 'price') ||
      (phrase !== group.lead &&
        thingsIn(phrase.mentions).length + tradeActionsIn(phrase.mentions).length === 0),
  );

/** « ponçage + vitrification 40 m² à 36 € »: steps named in one breath, with one measure. */
function isStepOf(piece: Piece, host: Piece): boolean {
  const areUnmeasured =
    !isQuantified(piece) &&
    !isQuantified(host) &&
    piece.work?.unit === host.work?.unit &&
    piece.work?.unit !== 'u' &&
    piece.work?.trade === host.work?.trade;
  const hasOneMeasure =
    piece.measuredIn === host.group.phrases ||
    (host.measuredIn === piece.measuredIn && isSaidApart(host) && host.group.lead.link !== 'next');
  const isOwnRemoval =
    hasIdea(piece.group.mentions, 'remove') && thingsIn(piece.group.lead.mentions).length > 0;
  return (
    piece.group.lead.sentence === host.group.lead.sentence &&
    (hasOneMeasure || areUnmeasured) &&
    !piece.measures.some(isTime) &&
    !isOwnRemoval
  );
}

/** The unpriced work before a price that the price is also for. */
function paidBefore(host: Piece, price: Price, unpriced: readonly Piece[]): Piece[] {
  if (price.item && !hasIdea(host.group.mentions, price.item))
    return unpriced.filter(({ group }) => hasIdea(group.mentions, price.item ?? ''));
  const isAccessory =
    isIncluded(host.group.lead) ||
    (host.group.lead.link === 'with' && !hasFigure([host.group.lead], 'price'));
  const steps = unpriced.filter(
    (piece) => isStepOf(piece, host) || (isAccessory && piece === unpriced.at(-1)),
  );
  const isPerUnit = price.per
    ? price.per !== 'lot'
    : host.work && gap(price.value, allInPrice(host.work)) < gap(price.value, estimateOf(host));
  // « 2 velux + stores, 890 € pièce »: the price is for what was counted.
  const counted = unpriced.findLast((piece) => isQuantified(piece) && piece.work?.unit === price.per);
  if (
    counted &&
    isSaidApart(host) &&
    !quantityOf(host.measures, counted.work?.unit ?? 'lot', host.work?.shape)
  )
    return unpriced.slice(unpriced.indexOf(counted));
  // "Mowing and weeding, five hours at 28": work with no measure has nothing else to be priced by.
  const unmeasured = unpriced.filter(
    (piece) =>
      !isCounted(piece.group) &&
      !isQuantified(piece) &&
      piece.work &&
      !piece.measures.some(isTime) &&
      piece.group.lead.sentence === host.group.lead.sentence,
  );
  if (host.measures.some(isTime))
    return isSiteCost(host.work)
      ? []
      : unpriced.filter((piece) => steps.includes(piece) || unmeasured.includes(piece));
  if (isPerUnit) return isSiteCost(host.work) && !isAccessory ? [] : steps;

  // A lump sum is for the whole list if it is said so, or if it is too much for the last item alone.
  const forAll = unpriced.reduce((sum, piece) => sum + estimateOf(piece), estimateOf(host));
  const margin = groupSays(host.group, 'allIn', 'total')
    ? -1
    : isSaidApart(host) || unpriced.every((piece) => piece.work?.unit !== 'u' && !isQuantified(piece))
      ? 0.1
      : 0.8;
  const sharesVerb = (piece: Piece) =>
    firmActionsIn(piece.group.mentions).some((action) => host.group.mentions.includes(action));
  if (
    host.work
      ? gap(price.value, forAll) + margin < gap(price.value, estimateOf(host))
      : margin < 0 ||
        host.group.phrases.some(
          (phrase) => phrase.link === 'stop' && phrase !== host.group.lead && hasFigure([phrase], 'price'),
        )
  )
    return [...unpriced];
  return isSiteCost(host.work) && !isAccessory
    ? []
    : unpriced.filter(
        (piece) =>
          steps.includes(piece) ||
          (unmeasured.includes(piece) && !isQuantified(host) && !isCounted(host.group)) ||
          (isSaidApart(host) && sharesVerb(piece)),
      );
}

function copyPrice(from: Piece, to: Piece): void {
  const isOfPrice = (term: Term) => isFigure(term, 'price') || says(term, 'allIn', 'lumpSum', 'at');
  to.group.phrases = [
    ...to.group.phrases,
    ...from.group.phrases.map((phrase) => ({
      ...phrase,
      mentions: [],
      terms: phrase.terms.filter(isOfPrice),
    })),
  ];
}

/** Makes one piece of several: the dearest keeps its line, takes the price and names the others. */
function combine(host: Piece, others: readonly Piece[]): Piece {
  const per = priceOf(host)?.per;
  const suits = ({ work, measures }: Piece) =>
    !per || per === 'lot' || work?.unit === per || (per === 'm' && quantityOf(measures, per) !== null);
  const rankOf = (piece: Piece) =>
    estimateOf(piece) * (suits(piece) && !isIncluded(piece.group.lead) ? 1 : 0.001);
  const main = [...others, host].reduce((a, b) =>
    b.measures.some(isTime) || (a.work && rankOf(b) > rankOf(a)) ? b : a,
  );
  if (main !== host) copyPrice(host, main);
  main.group.includes.push(...[...others, host].filter((piece) => piece !== main).map(({ group }) => group));
  return main;
}

/** Puts the work that a stated price includes on that price's line. */
export function foldIntoPrices(pieces: readonly Piece[]): Piece[] {
  const kept: Piece[] = [];
  pieces.forEach((piece, index) => {
    const recent = kept.splice(-REACH);
    const lastPriced = recent.findLast(priceOf);
    const price = priceOf(piece);
    if (price) {
      const unpriced = recent.slice(recent.findLastIndex(priceOf) + 1);
      const paid = paidBefore(piece, price, unpriced);
      // « carrelage 20 m² et faïence 10 m², le tout à 50 € le m² »
      const isRateForAll = piece.group.phrases.some(({ terms }) =>
        terms.some(
          (term, at) =>
            says(term, 'allIn', 'everything', 'both') &&
            terms.slice(at + 1, at + 3).some(({ figure }) => figure === price),
        ),
      );
      for (const other of unpriced)
        if (isRateForAll && other.work?.unit === price.per && !paid.includes(other)) copyPrice(piece, other);
      kept.push(...recent.filter((other) => !paid.includes(other)), combine(piece, paid));
      return;
    }
    // In « dépose et liteaux inclus » the last word is for both, and in "including A and B" the first.
    const list = pieces.slice(index, index + 4).flatMap(({ group }) => group.phrases.slice(0, 2));
    const end = list.findIndex(({ link }, at) => at > 0 && !['and', 'comma', 'none'].includes(link));
    const continues =
      piece.group.lead.link === 'and' &&
      lastPriced === recent.at(-1) &&
      lastPriced?.group.includes.some(({ lead }) => isIncluded(lead) && !phraseSays(lead, 'included'));
    const hasOwnMeasure = piece.measuredIn === piece.group.phrases && isQuantified(piece);
    const isListed =
      isIncluded(piece.group.lead) ||
      (!hasOwnMeasure &&
        list.slice(0, end < 0 ? undefined : end).some((phrase) => phraseSays(phrase, 'included')));
    if (lastPriced && (continues || isListed)) lastPriced.group.includes.push(piece.group);
    else recent.push(piece);
    kept.push(...recent);
  });
  return kept;
}
