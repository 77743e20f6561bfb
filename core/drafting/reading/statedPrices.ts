import type { Scope, StatedPrice } from '../jobSheet';
import { allInPrice, isSiteCost } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import type { Unit } from '../units';
import { givesTime, hasFigure, isCounted, termsOf } from './group';
import { actionsIn, hasIdea } from './mentions';
import { isIncluded, phraseSays, type Phrase } from './phrases';
import type { Piece } from './sharing';
import { figuresOf, gap, isA, isFigure, says, type Price, type Term } from './term';

/** What a price is for, when the speaker tells fitting from supplies. */
export type Share = 'labour' | 'supplies';

export interface PricedPart {
  price: Price;
  phrase: Phrase;
  share: Share | null;
}

const USUAL_RATES: Partial<Record<Unit, number>> = { h: 50, day: 380, week: 400 };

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

/** "Tip run 40": where prices are being given, a number that measures nothing and is near the going rate is one. */
function barePrice({ group, used, work }: Piece, pricesAreGiven: boolean): PricedPart[] {
  const estimate = work ? allInPrice(work) : 0;
  return group.phrases.flatMap((phrase) =>
    phrase.terms.flatMap((term, index): PricedPart[] => {
      const [previous, following, value] = [
        phrase.terms[index - 1],
        phrase.terms[index + 1],
        term.figure?.value ?? 0,
      ];
      if (!isFigure(term, 'bare') || used.has(term) || value < Math.max(15, estimate / 4)) return [];
      // « en 200 », « de 1985 », « laine 160 »: a size or a year.
      const isSize =
        says(previous, 'of', 'madeOf', 'indefinite', 'definite') ||
        isA(following, 'thing', 'quality', 'unknown') ||
        isFigure(following, 'amount', 'size') ||
        (isA(previous, 'thing', 'quality') && work !== null && !isCounted(group) && !isSiteCost(work));
      const isFee = work !== null && (work.unit === 'lot' || isSiteCost(work)) && value < estimate * 4;
      const isExpected =
        pricesAreGiven ||
        isFee ||
        (isFigure(previous, 'amount') && value >= 100) ||
        (!previous && phrase.link === 'colon');
      return isExpected && !isSize
        ? [
            {
              price: { type: 'price', value, per: null, includesVat: null, item: null, mayBeCents: false },
              phrase,
              share: null,
            },
          ]
        : [];
    }),
  );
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
  const lacksPrice =
    parts.length === 0 || (parts.length === 1 && (parts[0]?.share !== null || phrases.some(givesTime)));
  const bare = lacksPrice ? barePrice(piece, pricesAreGiven).slice(-1) : [];
  const [first, second] = [
    ...parts,
    ...bare.map((part): PricedPart => ({
      ...part,
      share: givesTime(part.phrase) && parts.length > 0 ? 'labour' : null,
    })),
  ];
  if (!first) return [];
  // « circulateur 245 €, 2 h de main-d'œuvre »
  const isLabourApart = phrases.some(
    (phrase) =>
      phrase !== first.phrase && givesTime(phrase) && phraseSays(phrase, 'labour') && !isIncluded(phrase),
  );
  if (!second)
    return [isLabourApart && first.phrase === lead && !first.share ? { ...first, share: 'supplies' } : first];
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

/** With no « par m² » or « forfait », a price is per unit or a lump sum, whichever is nearer the going rate. */
export function settlePrice(
  { price, phrase, share }: PricedPart,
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

  const includesVat = price.includesVat ?? allIncludeVat;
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
    const isLump =
      phraseSays(phrase, 'lumpSum') ||
      (!unit && work?.unit === 'h' && !isAt) ||
      (phraseSays(phrase, 'total', 'allIn') && !isAt);
    if (share === 'supplies' && !unit && phraseSays(phrase, 'materials'))
      return { euros: price.value, per, includesVat };
    const lean = isAt ? 2 : isLump ? -2 : 0;
    const isPerUnit = rate ? gap(price.value, rate) < gap(price.value, rate * quantity) + lean : isAt;
    if (isPerUnit || (quantity === 1 && !isLump)) per = unit ?? work?.unit ?? 'lot';
  }
  const rate = goingRate(per);
  const inCents =
    price.mayBeCents && rate !== undefined && gap(price.value / 100, rate) < gap(price.value, rate);
  return { euros: price.value / (inCents ? 100 : 1), per, includesVat };
}

export const SCOPE_OF_SHARE: Record<Share, Scope> = { labour: 'fitOnly', supplies: 'supplyOnly' };
