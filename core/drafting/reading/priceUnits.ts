import type { StatedPrice } from '../jobSheet';
import { allInPrice, type Work } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import type { Unit } from '../units';
import { givesTime, hasFigure, termsOf } from './group';
import { thingsIn } from './mentions';
import { phraseSays } from './phrases';
import type { Piece } from './sharing';
import type { PricedPart } from './statedPrices';
import { gap, says, type Term } from './term';

const USUAL_RATES: Partial<Record<Unit, number>> = { h: 50, day: 380, week: 400 };

// As gaps: how far « forfait » or « à » outweighs the going rate, and how far from it a rate can be.
const WORDING_WEIGHT = 2;
const FARTHEST_RATE = 1.5;

export const goingRate = (work: Work | null, per: Unit) =>
  work && per === work.unit ? allInPrice(work) : USUAL_RATES[per];

/** « La haie à 120 » is too much for a metre, where « le WC à 900 » is only a dear one. */
const isRateFor = (work: Work, euros: number) =>
  gap(euros, allInPrice(work)) < FARTHEST_RATE && (work.unit === 'u' || euros < 2.2 * allInPrice(work));

function unitSaidBy({ figure }: Term): Unit[] {
  if (figure?.type === 'amount') return [figure.unit];
  return figure?.type === 'size' && figure.sides.length === 1 && figure.sides[0]?.unit === 'linearMetre'
    ? ['m']
    : [];
}

/** The unit of the quantity said last before a price, or else of any that its work has. */
function unitBefore(terms: readonly Term[], { work, measures }: Piece): Unit | undefined {
  const units: Unit[] = [
    ...terms.flatMap(unitSaidBy).slice(-1),
    ...(work ? [work.unit] : (['m2', 'm'] as const)),
    'u',
    'h',
    'day',
  ];
  return units.find((unit) => quantityOf(measures, unit, work?.shape));
}

/** With no « par m² » or « forfait », a price is per unit or a lump sum, whichever is nearer the going rate. */
function guessUnit({ price, phrase, share }: PricedPart, piece: Piece, before: readonly Term[]): Unit {
  const { work, measures, group } = piece;
  const isAt = says(before.at(-1), 'at', 'times');
  const unit = unitBefore(before, piece);
  // « 60 € pour enlever l'ancienne »
  const isForPurpose = phrase.terms[0]?.figure === price && says(phrase.terms[1], 'purpose', 'of');
  const isLump =
    phraseSays(phrase, 'lumpSum') || (!isAt && (phraseSays(phrase, 'total', 'allIn') || isForPurpose));
  // « 3 prises, fournitures 40 € »
  if (!isAt && (unit ? unit === 'u' : !work?.product) && phraseSays(phrase, 'materials', 'labour'))
    return 'lot';
  if (!unit) {
    // « 3 jours à 390 €, et la pierre me revient à 480 »
    const isBill = share === 'supplies' && work?.product === undefined && group.phrases.some(givesTime);
    const isOfOne = isAt || (work?.unit === 'u' && !thingsIn(group.mentions)[0]?.term.plural);
    return work && isOfOne && !isLump && !isBill && isRateFor(work, price.value) ? work.unit : 'lot';
  }
  const rate = goingRate(work, unit);
  const quantity = quantityOf(measures, unit, work?.shape)?.value ?? 1;
  const isBesideQuantity = hasFigure([phrase], 'amount', 'count', 'size', 'bare') || share !== null;
  const isBelowOnePiece = unit === 'u' && thingsIn(phrase.mentions).length > 0 && price.value < (rate ?? 0);
  const lean = isLump
    ? -WORDING_WEIGHT
    : isAt
      ? WORDING_WEIGHT
      : isBesideQuantity || isBelowOnePiece
        ? 0
        : -1;
  const isPerUnit = rate ? gap(price.value, rate) <= gap(price.value, rate * quantity) + lean : isAt;
  return isPerUnit ? unit : 'lot';
}

function unitOfPrice(part: PricedPart, piece: Piece): Unit {
  const { per } = part.price;
  const { work, measures, group } = piece;
  const terms = termsOf(group);
  const position = terms.findIndex(({ figure }) => figure === part.price);
  if (!per) return guessUnit(part, piece, position < 0 ? terms : terms.slice(0, position));
  if (per === 'pair' || per === 'leaf') return 'u';
  // On site « du mètre » is often a square metre.
  const isLinear =
    /ml|lm|lin/.test(terms[position]?.raw ?? '') || (work?.shape === 'upright' && quantityOf(measures, 'm'));
  const isArea = work
    ? work.unit === 'm2'
    : quantityOf(measures, 'm2') !== null && !quantityOf(measures, 'm');
  return per === 'm' && isArea && !isLinear ? 'm2' : per;
}

export function settlePrice(part: PricedPart, piece: Piece): StatedPrice {
  const { value, mayBeCents, includesVat } = part.price;
  const per = unitOfPrice(part, piece);
  const rate = goingRate(piece.work, per);
  const inCents = mayBeCents && rate !== undefined && gap(value / 100, rate) < gap(value, rate);
  return { euros: value / (inCents ? 100 : 1), per, includesVat: includesVat ?? false };
}
