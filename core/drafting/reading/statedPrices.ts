import type { Scope, StatedPrice } from '../jobSheet';
import { allInPrice } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import type { Unit } from '../units';
import { hasFigure, termsOf } from './group';
import { actionsIn, hasIdea } from './mentions';
import { phraseSays, type Phrase } from './phrases';
import type { Piece } from './sharing';
import { figuresOf, isFigure, says, type Price, type Term } from './term';

/** What a price is for, when the speaker tells fitting from supplies. */
export type Share = 'labour' | 'supplies';

export interface PricedPart {
  price: Price;
  phrase: Phrase;
  share: Share | null;
}

const USUAL_RATES: Partial<Record<Unit, number>> = { h: 50, day: 380, week: 400 };

export const isIncluded = (phrase: Phrase): boolean =>
  phraseSays(phrase, 'included') || phrase.opening.some((term) => says(term, 'including'));

export function shareOf(phrase: Phrase, isLead: boolean): Share | null {
  const actions = actionsIn(phrase.mentions);
  const isLabour = phraseSays(phrase, 'labour', 'fitOnly') || hasIdea(isLead ? [] : actions, 'fit');
  const isSupplies =
    phraseSays(phrase, 'materials', 'supplyOnly') ||
    (hasIdea(actions, 'supply') && !phraseSays(phrase, 'subject'));
  if (
    isIncluded(phrase) ||
    phrase.link === 'with' ||
    isLabour === isSupplies ||
    (isSupplies && hasIdea(phrase.mentions, 'fit'))
  )
    return null;
  return isLabour ? 'labour' : 'supplies';
}

/** "Tip run 40": where prices are being given, a number that ends an item is its price. */
function barePrice({ group, used, work }: Piece, pricesAreGiven: boolean): PricedPart[] {
  return group.phrases.flatMap((phrase): PricedPart[] => {
    const [previous, last] = [phrase.terms.at(-2), phrase.terms.at(-1)];
    if (
      last?.figure?.type !== 'bare' ||
      used.has(last) ||
      last.figure.value < 15 ||
      says(previous, 'of', 'madeOf', 'indefinite', 'definite', 'locative')
    )
      return [];
    const { value } = last.figure;
    const isPlausible = !work || value >= allInPrice(work) / 4;
    const isExpected =
      pricesAreGiven ||
      (work?.unit === 'lot' && value < allInPrice(work) * 4) ||
      (isFigure(previous, 'amount') && value >= 100) ||
      (!previous && phrase.link === 'colon');
    const price: Price = { type: 'price', value, per: null, includesVat: null, mayBeCents: false };
    return isPlausible && isExpected ? [{ price, phrase, share: null }] : [];
  });
}

/** The prices said for a piece of work: one for all of it, or one each for fitting and supplies. */
export function pricedParts(piece: Piece, pricesAreGiven: boolean): PricedPart[] {
  const { phrases, lead } = piece.group;
  const parts = phrases.flatMap((phrase, index) =>
    figuresOf(phrase.terms, 'price').map((price): PricedPart => {
      const previous = phrases[index - 1];
      const announces =
        previous &&
        !hasFigure([previous], 'price') &&
        ['none', 'colon', 'comma'].includes(phrase.link) &&
        !(
          previous.link === 'and' &&
          phrases[index - 2]?.terms.some((term) => says(term, 'labour', 'materials'))
        );
      const isBoth =
        phrase.link === 'and' &&
        previous &&
        !hasFigure([previous], 'price') &&
        shareOf(previous, previous === lead) !== null;
      const share = isBoth
        ? null
        : (shareOf(phrase, phrase === lead) ?? (announces ? shareOf(previous, previous === lead) : null));
      return { price, phrase, share: price.per === 'h' || price.per === 'day' ? 'labour' : share };
    }),
  );
  const [first, second] = parts.length > 0 ? parts : barePrice(piece, pricesAreGiven).slice(-1);
  if (!first || !second) return first ? [first] : [];
  // « 45 € le m², soit 900 € »
  const isRestated =
    (first.share === second.share && !hasIdea(first.phrase.mentions, 'fit')) ||
    phraseSays(second.phrase, 'total');
  if (isRestated) return [first];
  const firstIsLabour = first.share
    ? first.share === 'labour'
    : second.share
      ? second.share === 'supplies'
      : true;
  return [
    { ...first, share: firstIsLabour ? 'labour' : 'supplies' },
    { ...second, share: firstIsLabour ? 'supplies' : 'labour' },
  ];
}

const gap = (a: number, b: number) => Math.abs(Math.log(a / b));

/** With no « par m² » or « forfait », a price is per unit or a lump sum, whichever is nearer the going rate. */
export function settlePrice(
  { price, phrase }: PricedPart,
  piece: Piece,
  allIncludeVat: boolean,
): StatedPrice {
  const { work, measures, group } = piece;
  const terms = termsOf(group);
  const position = terms.findIndex(({ figure }) => figure === price);
  const said = terms
    .slice(0, Math.max(0, position))
    .findLast((term: Term) => isFigure(term, 'amount'))?.figure;
  const units: Unit[] = [
    ...(said?.type === 'amount' ? [said.unit] : []),
    ...(work ? [work.unit] : (['m2', 'm'] as const)),
    'u',
    'h',
    'day',
  ];
  const unit = units.find((candidate) => quantityOf(measures, candidate, work?.shape));
  const goingRate = (per: Unit | undefined) =>
    work && per === work.unit ? allInPrice(work) : USUAL_RATES[per ?? 'lot'];

  let per: Unit = price.per === 'pair' || price.per === 'leaf' ? 'u' : (price.per ?? 'lot');
  // On site « du mètre » is often a square metre.
  if (per === 'm' && work?.unit === 'm2' && !(work.shape === 'upright' && quantityOf(measures, 'm')))
    per = 'm2';
  if (!price.per) {
    const rate = goingRate(unit ?? work?.unit);
    const quantity = unit
      ? (quantityOf(measures, unit, work?.shape)?.value ?? 1)
      : work?.unit === 'u'
        ? 1
        : (work?.usual ?? 1);
    const isAt = says(terms[position - 1], 'at');
    const isLump = phraseSays(phrase, 'lumpSum') || (phraseSays(phrase, 'total', 'allIn') && !isAt);
    const lean = isAt ? 2 : isLump ? -2 : 0;
    const isPerUnit = rate ? gap(price.value, rate) < gap(price.value, rate * quantity) + lean : isAt;
    if (isPerUnit || (quantity === 1 && !isLump)) per = unit ?? work?.unit ?? 'lot';
  }
  const rate = goingRate(per);
  const inCents =
    price.mayBeCents && rate !== undefined && gap(price.value / 100, rate) < gap(price.value, rate);
  return { euros: price.value / (inCents ? 100 : 1), per, includesVat: price.includesVat ?? allIncludeVat };
}

export const SCOPE_OF_SHARE: Record<Share, Scope> = { labour: 'fitOnly', supplies: 'supplyOnly' };
