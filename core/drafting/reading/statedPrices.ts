import type { StatedPrice } from '../jobSheet';
import { allInPrice, isSiteCost, type Work } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import type { Unit } from '../units';
import { givesTime, hasFigure, isCounted, termsOf, type Group } from './group';
import { actionsIn, hasIdea, thingsIn } from './mentions';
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
  // "52 a cubic metre spread" is for the soil too.
  const fitting = actions.find(
    ({ idea, term }) =>
      idea === 'fit' &&
      !term.ideas.includes('added') &&
      !isFigure(phrase.terms[phrase.terms.indexOf(term) - 1], 'price'),
  );
  const isLabour = phraseSays(phrase, 'labour', 'fitOnly') || (!isLead && fitting !== undefined);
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
        (says(previous, 'of', 'madeOf', 'indefinite', 'definite') && !phraseSays(phrase, 'lumpSum')) ||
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
              share: givesTime(phrase) ? 'labour' : null,
            },
          ]
        : [];
    }),
  );
}

/** The share that a price is for: said with it, or just before as in « fournitures : 80 € ». */
function shareOfPrice(price: Price, index: number, { phrases, lead }: Group): Share | null {
  const [previous, phrase] = [phrases[index - 1], phrases[index]];
  if (!phrase || price.per === 'h' || price.per === 'day') return 'labour';
  const announced = previous && !hasFigure([previous], 'price') ? shareOf(previous, previous === lead) : null;
  // « fournitures et main-d'œuvre 300 € »
  if (announced && (phrase.link === 'and' || previous?.link === 'and') && !(previous && givesTime(previous)))
    return null;
  const share =
    shareOf(phrase, phrase === lead) ?? (['none', 'colon', 'comma'].includes(phrase.link) ? announced : null);
  return share ?? (givesTime(phrase) ? 'labour' : null);
}

/** The prices said for a piece of work: one for all of it, one each for fitting and supplies, or one for each size. */
export function pricedParts(piece: Piece, pricesAreGiven: boolean): PricedPart[] {
  const { phrases, lead } = piece.group;
  const said = phrases.flatMap((phrase, index) =>
    figuresOf(phrase.terms, 'price').map((price): PricedPart => ({
      price,
      phrase,
      share: shareOfPrice(price, index, piece.group),
    })),
  );
  const lacksPrice =
    said.length === 0 || (said.length === 1 && (said[0]?.share !== null || phrases.some(givesTime)));
  const bare = lacksPrice ? barePrice(piece, pricesAreGiven).slice(-1) : [];
  // « 45 € le m², soit 900 € »
  const parts = [...said, ...bare].filter(
    ({ phrase }, index) =>
      index === 0 ||
      !(phraseSays(phrase, 'total') || says(phrases[phrases.indexOf(phrase) - 1]?.terms.at(-1), 'total')),
  );
  const [first, second] = parts;
  if (!first) return [];
  if (!second) {
    // « circulateur 245 €, 2 h de main-d'œuvre »
    const isLabourApart = phrases.some(
      (phrase) =>
        phrase !== first.phrase && givesTime(phrase) && phraseSays(phrase, 'labour') && !isIncluded(phrase),
    );
    return [isLabourApart && first.phrase === lead && !first.share ? { ...first, share: 'supplies' } : first];
  }
  const known = parts.find(({ share }) => share)?.share ?? null;
  const isOfSizes =
    !known && (!hasIdea(first.phrase.mentions, 'fit') || hasFigure([second.phrase], 'count', 'bare'));
  if (isOfSizes) return parts;
  return parts.map((part, index) => ({
    ...part,
    share: part.share ?? (known === 'supplies' || (!known && index === 0) ? 'labour' : 'supplies'),
  }));
}

/** The unit of the quantity said last before a price, or else of any that its work has. */
function unitBefore(terms: readonly Term[], { work, measures }: Piece): Unit | undefined {
  const said = terms.findLast(
    ({ figure }) =>
      figure?.type === 'amount' ||
      (figure?.type === 'size' && figure.sides.length === 1 && figure.sides[0]?.unit === 'linearMetre'),
  )?.figure;
  const units: Unit[] = [
    ...(said ? [said.type === 'amount' ? said.unit : 'm'] : []),
    ...(work ? [work.unit] : (['m2', 'm'] as const)),
    'u',
    'h',
    'day',
  ];
  return units.find((unit) => quantityOf(measures, unit, work?.shape));
}

const goingRate = (work: Work | null, per: Unit) =>
  work && per === work.unit ? allInPrice(work) : USUAL_RATES[per];

/** With no « par m² » or « forfait », a price is per unit or a lump sum, whichever is nearer the going rate. */
function unitOfPrice({ price, phrase }: PricedPart, piece: Piece): Unit {
  const { work, measures, group } = piece;
  const terms = termsOf(group);
  const position = terms.findIndex(({ figure }) => figure === price);
  if (price.per === 'pair' || price.per === 'leaf') return 'u';
  // On site « du mètre » is often a square metre.
  const isLinear =
    /ml|lm|lin/.test(terms[position]?.raw ?? '') || (work?.shape === 'upright' && quantityOf(measures, 'm'));
  if (price.per) return price.per === 'm' && work?.unit === 'm2' && !isLinear ? 'm2' : price.per;

  const isAt = says(terms[position - 1], 'at', 'times');
  const unit = unitBefore(position < 0 ? terms : terms.slice(0, position), piece);
  const isLump = phraseSays(phrase, 'lumpSum') || (!isAt && phraseSays(phrase, 'total', 'allIn'));
  if (
    !isAt &&
    (unit ?? 'u') === 'u' &&
    phraseSays(phrase, 'materials', 'labour') &&
    !(work?.product && !unit)
  )
    return 'lot';
  if (!unit) {
    const isRate = work && !isLump && (work.unit === 'u' || isAt) && gap(price.value, allInPrice(work)) < 1.5;
    return isRate && (isAt || !thingsIn(group.mentions)[0]?.term.plural) ? work.unit : 'lot';
  }
  const [rate, quantity] = [goingRate(work, unit), quantityOf(measures, unit, work?.shape)?.value ?? 1];
  const lean = isLump ? -2 : isAt ? 2 : 0;
  const isPerUnit = rate ? gap(price.value, rate) <= gap(price.value, rate * quantity) + lean : isAt;
  return isPerUnit ? unit : 'lot';
}

export function settlePrice(part: PricedPart, piece: Piece, allIncludeVat: boolean): StatedPrice {
  const { value, mayBeCents, includesVat } = part.price;
  const per = unitOfPrice(part, piece);
  const rate = goingRate(piece.work, per);
  const inCents = mayBeCents && rate !== undefined && gap(value / 100, rate) < gap(value, rate);
  return { euros: value / (inCents ? 100 : 1), per, includesVat: includesVat ?? allIncludeVat };
}
