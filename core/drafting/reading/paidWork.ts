import { allInPrice, isSiteCost } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { groupSays, hasFigure, isCounted } from './group';
import { isQuantified, isTime } from './measures';
import { firmActionsIn, hasIdea, thingsIn, tradeActionsIn } from './mentions';
import { isIncluded, phraseSays } from './phrases';
import type { Piece } from './sharing';
import { gap, isA, isFigure, type Price } from './term';

/** A stated price, the piece of work that it was said with, and the unpriced ones before it. */
export interface Offer {
  price: Price;
  host: Piece;
  unpriced: readonly Piece[];
  /** Other work in the text has a price too. */
  isInPriceList: boolean;
}

export function estimateOf({ work, measures }: Piece): number {
  if (!work) return 0;
  return (
    allInPrice(work) *
    (quantityOf(measures, work.unit, work.shape)?.value ?? (work.unit === 'u' ? 1 : (work.usual ?? 1)))
  );
}

export const hasOwnMeasure = (piece: Piece): boolean =>
  piece.measuredIn === piece.group.phrases && isQuantified(piece);

const isTimed = ({ measures }: Piece) => measures.some(isTime);
const hasOwnVerb = ({ group }: Piece) =>
  firmActionsIn(group.lead.mentions).some(({ term }) => !term.participle);
const inOneSentence = (a: Piece, b: Piece) => a.group.lead.sentence === b.group.lead.sentence;

/** Its price comes in a phrase of its own, which names no work. */
const isSaidApart = ({ group }: Piece) =>
  group.phrases.every(
    (phrase) =>
      !hasFigure([phrase], 'price') ||
      (phrase !== group.lead &&
        thingsIn(phrase.mentions).length + tradeActionsIn(phrase.mentions).length === 0),
  );

/** « un WC avec son abattant, 400 € », « dépose comprise, 400 € », « 145 € le m² dépose et liteaux inclus » */
function isAccessory({ group: { lead } }: Piece): boolean {
  const at = lead.terms.findIndex((term) => isFigure(term, 'price') || isA(term, 'thing', 'action'));
  const trailsPrice =
    isFigure(lead.terms[at], 'price') &&
    phraseSays(lead, 'priced') &&
    isA(lead.terms[at + 1], 'thing', 'action');
  return isIncluded(lead) || trailsPrice || (lead.link === 'with' && !hasFigure([lead], 'price'));
}

/** « ponçage + vitrification 40 m² à 36 € »: steps named in one breath, with one measure. */
function isStep(piece: Piece, { host }: Offer): boolean {
  const isAlike =
    piece.work?.unit === host.work?.unit &&
    piece.work?.unit !== 'u' &&
    piece.work?.trade === host.work?.trade;
  const areUnmeasured = isAlike && !isQuantified(piece) && !isQuantified(host);
  const hasOneMeasure =
    piece.measuredIn === host.group.phrases ||
    (host.measuredIn === piece.measuredIn && isSaidApart(host) && host.group.lead.link !== 'next');
  const isOwnRemoval =
    hasIdea(piece.group.mentions, 'remove') && thingsIn(piece.group.lead.mentions).length > 0;
  return inOneSentence(piece, host) && (hasOneMeasure || areUnmeasured) && !isTimed(piece) && !isOwnRemoval;
}

/** « boîte aux lettres 2 portes 145 € », « deux lavabos avec leur robinet à 310 »: one item, whose description runs on. */
function runsOn(piece: Piece, { host, unpriced }: Offer): boolean {
  if (piece !== unpriced.at(-1)) return false;
  if (isAccessory(host)) return true;
  const { link } = host.group.lead;
  const areTwoRequests = hasOwnVerb(piece) && hasOwnVerb(host) && piece.work !== null && host.work !== null;
  const isTight =
    link === 'none' ||
    link === 'with' ||
    (link === 'comma' && isSaidApart(host) && !hasOwnVerb(host) && !hasOwnMeasure(host));
  return isTight && !areTwoRequests && !(hasOwnMeasure(piece) && hasOwnMeasure(host));
}

/** "board 420, pump + timer 180": in a list of prices, what has none goes with its neighbour. */
function isInSameEntry(piece: Piece, { host, isInPriceList }: Offer): boolean {
  return (
    isInPriceList &&
    inOneSentence(piece, host) &&
    !hasOwnMeasure(host) &&
    !isSiteCost(piece.work) &&
    host.group.lead.link !== 'colon'
  );
}

/** A lump sum is for the whole list if it is said so, or if it is too much for the last item alone. */
function isForWholeList({ price, host, unpriced }: Offer): boolean {
  const isSaidSo = groupSays(host.group, 'allIn', 'total');
  if (!host.work)
    return (
      isSaidSo ||
      host.group.phrases.some(
        (phrase) => phrase.link === 'stop' && phrase !== host.group.lead && hasFigure([phrase], 'price'),
      )
    );
  const isLikely =
    isSaidApart(host) || unpriced.every((piece) => piece.work?.unit !== 'u' && !isQuantified(piece));
  const handicap = isSaidSo ? -1 : isLikely ? 0.1 : 0.8;
  const forAll = unpriced.reduce((sum, piece) => sum + estimateOf(piece), estimateOf(host));
  return gap(price.value, forAll) + handicap < gap(price.value, estimateOf(host));
}

function isPerUnit({ price, host }: Offer): boolean {
  if (price.per) return price.per !== 'lot';
  return host.work !== null && gap(price.value, allInPrice(host.work)) < gap(price.value, estimateOf(host));
}

/** "Mowing and weeding, five hours at 28": work with no measure and no product has nothing else to be priced by. */
const hasNothingToPriceBy = (piece: Piece, { host }: Offer) =>
  !(isCounted(piece.group) && piece.work?.product) &&
  !isSiteCost(piece.work) &&
  !isQuantified(piece) &&
  !isTimed(piece) &&
  inOneSentence(piece, host);

/** « repeindre les murs et la porte, 600 € » */
function sharesLumpSum(piece: Piece, offer: Offer): boolean {
  const { host } = offer;
  const areUnmeasured =
    hasNothingToPriceBy(piece, offer) &&
    piece.work !== null &&
    [piece, host].every(({ group }) => !isCounted(group)) &&
    !isQuantified(host);
  // « motorisation de portail. Pose et réglages 420 € »
  const isAboutIt =
    thingsIn(host.group.lead.mentions).length === 0 &&
    thingsIn(host.group.mentions).some(({ idea }) => hasIdea(piece.group.mentions, idea)) &&
    !hasIdea(host.group.mentions, 'remove');
  const sharesVerb =
    isSaidApart(host) &&
    firmActionsIn(piece.group.mentions).some((action) => host.group.mentions.includes(action));
  return areUnmeasured || isAboutIt || sharesVerb;
}

/** The unpriced work before a price that the price is also for. */
export function paidBy(offer: Offer): Piece[] {
  const { price, host, unpriced } = offer;
  const those = (...rules: (typeof isStep)[]) =>
    unpriced.filter((piece) => rules.some((rule) => rule(piece, offer)));
  // "85 a door"
  const { item } = price;
  if (item && !hasIdea(host.group.mentions, item)) return those(({ group }) => hasIdea(group.mentions, item));
  // « 2 velux + stores, 890 € pièce »: the price is for what was counted.
  const counted = unpriced.findLast((piece) => isQuantified(piece) && piece.work?.unit === price.per);
  if (counted?.work && isSaidApart(host) && !quantityOf(host.measures, counted.work.unit, host.work?.shape))
    return unpriced.slice(unpriced.indexOf(counted));

  const isLumpSum = !isTimed(host) && !isPerUnit(offer);
  if (isLumpSum && isForWholeList(offer)) return [...unpriced];
  if (isSiteCost(host.work)) return isAccessory(host) && !isTimed(host) ? those(isStep, runsOn) : [];
  if (isTimed(host))
    return those(
      isStep,
      hasNothingToPriceBy,
      (piece) => !isTimed(piece) && piece.work !== null && piece.work === host.work,
    );
  return those(isStep, runsOn, isInSameEntry, ...(isLumpSum ? [sharesLumpSum] : []));
}
