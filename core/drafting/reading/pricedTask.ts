import type { Measure, Scope, StatedPrice, Task } from '../jobSheet';
import { SURFACES } from '../language/ideaClasses';
import { allInPrice, isSiteCost } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import type { Setting } from './describeTask';
import { groupSays, hasFigure, termsOf, type Group } from './group';
import { coveredBy } from '../priceBook/patterns';
import { hasIdea, type Mention } from './mentions';
import { isQuantified, isTime, readMeasures } from './measures';
import { tidyWording } from './tidyWording';
import { phraseSays } from './phrases';
import { settlePrice } from './priceUnits';
import type { Piece } from './sharing';
import type { PricedPart } from './statedPrices';
import { figuresOf, gap, isFigure, says } from './term';

// As a gap: a price five times above or below the estimate is for something else than what was understood.
const UNLIKELY_PRICE = 1.6;

export const namesAction = (group: Group, action: string): boolean =>
  termsOf(group).some(({ ideas }) => ideas.includes(action));

/** « 3 caissons à 310 », "2 ceilings, 180 each": priced by the piece, whatever the work is usually measured in. */
function piecesPriced({ phrase, price }: PricedPart, { lead }: Group): Measure[] {
  const { terms } = phrase;
  const isAt = says(terms[terms.findIndex(({ figure }) => figure === price) - 1], 'at');
  const [count] = figuresOf([...terms, ...lead.terms], 'count');
  const isMeasured = terms.some((term) => isFigure(term, 'amount'));
  return count && (price.per ? price.per === 'u' : isAt && !isMeasured)
    ? [{ value: count.value, unit: 'u', times: 1 }]
    : [];
}

/** What one of several prices is for: the quantity said with it, or else the one said for them all. */
function measuresOfPart(part: PricedPart, { group, work, measures }: Piece): Measure[] {
  const common = group.phrases.filter((phrase) => phrase === group.lead || !hasFigure([phrase], 'price'));
  const candidates = [[part.phrase], common].map(
    (phrases) => readMeasures(phrases, work, group.mentions).measures,
  );
  const spatial = candidates.find((candidate) => isQuantified({ measures: candidate, work })) ?? measures;
  return [
    ...spatial.filter((measure) => !isTime(measure)),
    ...(part.share === 'supplies' ? [] : measures.filter(isTime)),
  ];
}

function measuresFor(part: PricedPart, piece: Piece, isAlone: boolean): Measure[] {
  const { group, work } = piece;
  const measures = isAlone && part.share !== 'supplies' ? piece.measures : measuresOfPart(part, piece);
  const { per } = part.price;
  // « palier 3 m² à 55 € le m² », after steps that are counted.
  if (
    (per === 'm2' || per === 'm3') &&
    !quantityOf(measures, per, work?.shape) &&
    hasFigure([part.phrase], 'amount')
  )
    return readMeasures([part.phrase], null, []).measures;
  const isEnough =
    quantityOf(measures, 'u') !== null ||
    (part.price.per !== 'u' && (isQuantified({ measures, work }) || measures.some(isTime)));
  const pieces = isEnough ? [] : piecesPriced(part, group);
  return pieces.length > 0 && (work || measures.length === 0) ? pieces : measures;
}

/** « Pose de carrelage à 45 € le m² » is a fitter's rate: the line must not promise the tiles too. */
function looksLikeLabour({ euros, per }: StatedPrice, { work, group }: Piece): boolean {
  if (
    !work?.product ||
    per !== work.unit ||
    namesAction(group, 'supply') ||
    groupSays(group, 'allIn', 'included', 'materials')
  )
    return false;
  const isFittingAsked = group.lead.mentions.some(
    ({ idea, role, term }) =>
      ['fit', 'hang', 'assemble'].includes(idea) && role === 'main' && !term.participle,
  );
  return isFittingAsked && gap(euros, work.labour) < gap(euros, allInPrice(work));
}

/** « Pompe 350 € » at a slab is no sump pump: where the price or its unit belies the work, the user's words are safer. */
function beliesWork({ euros, per }: StatedPrice, { work, group, measures }: Piece): boolean {
  const { lead } = group;
  const isLabel =
    lead.terms.length <= 6 && hasFigure([lead], 'price') && !phraseSays(lead, 'subject', 'thereIs');
  if (!work || !isLabel || isSiteCost(work) || per === 'h' || per === 'day') return false;
  const isUnaccounted = ({ kind, role, idea }: Mention) =>
    kind === 'thing' &&
    role !== 'setting' &&
    !SURFACES.has(idea) &&
    !hasIdea(group.match?.used ?? [], idea) &&
    !coveredBy(work).has(idea);
  if (per === 'lot' && work.unit !== 'lot' && lead.mentions.some(isUnaccounted)) return true;
  if (per !== work.unit && per !== 'lot')
    return per !== 'u' && work.unit !== 'lot' && work.shape !== 'upright';
  const quantity = per === 'lot' ? (quantityOf(measures, work.unit, work.shape)?.value ?? 1) : 1;
  const isCounted = per === work.unit || work.unit === 'u';
  return (
    isCounted &&
    [work.labour, allInPrice(work)].every((estimate) => gap(euros, estimate * quantity) > UNLIKELY_PRICE)
  );
}

/** « une de 100 × 120 à 480, deux de 60 × 60 à 290 »: each line gives its own size. */
function withoutOtherSizes(details: string, { phrase }: PricedPart, { phrases }: Group): string {
  if (!hasFigure([phrase], 'size', 'rating')) return details;
  const others = phrases
    .filter((other) => other !== phrase && hasFigure([other], 'price'))
    .flatMap(({ terms }) => terms);
  const isOthers = (detail: string) => others.some(({ figure, spelling }) => figure && spelling === detail);
  return details
    .split(', ')
    .filter((detail) => !isOthers(detail))
    .join(', ');
}

function scopeOfPrice({ share }: PricedPart, price: StatedPrice, piece: Piece): Scope | null {
  if (share === 'supplies') return 'supplyOnly';
  return share === 'labour' || price.per === 'h' || price.per === 'day' || looksLikeLabour(price, piece)
    ? 'fitOnly'
    : null;
}

/** A task at one of the prices that were said for its piece of work. */
export function withPrice(
  task: Task,
  part: PricedPart,
  said: Piece,
  isAlone: boolean,
  { text, language }: Setting,
): Task {
  // « 25 sacs à 18,90 € »
  const packs = figuresOf(part.phrase.terms, 'rating').find(({ unit }) => unit === 'bag' || unit === 'pack');
  if (packs && (part.price.per ?? 'u') === 'u') {
    const price = settlePrice({ ...part, price: { ...part.price, per: 'u' } }, said);
    return { ...task, price, measures: [{ value: packs.value, unit: 'u', times: 1 }], scope: 'supplyOnly' };
  }
  const piece = { ...said, measures: measuresFor(part, { ...said, measures: task.measures }, isAlone) };
  const price = settlePrice(part, piece);
  const wording = !part.share && beliesWork(price, piece) ? tidyWording(piece, text, language) : task.wording;
  const details = isAlone ? task.details : withoutOtherSizes(task.details, part, piece.group);
  return {
    ...task,
    price,
    wording,
    details,
    measures: piece.measures,
    scope: scopeOfPrice(part, price, piece) ?? task.scope,
  };
}
