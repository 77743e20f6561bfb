import { VAT_RATES } from '../../money/amounts';
import type { MeasureWord } from '../language/measureWords';
import { unitOf, type ScalarReading } from './scalars';
import { between, isA, isBreak, isFigure, says, type Figure, type Price, type Term } from './term';

export interface FigureReading {
  figure: Figure;
  next: number;
}

/** A number in its place: `before` holds what has been read so far, `terms` the whole text. */
export interface Site {
  scalar: ScalarReading;
  before: readonly Term[];
  terms: readonly Term[];
}

const PRICE_UNITS: Partial<Record<MeasureWord, Price['per']>> = {
  m2: 'm2',
  m3: 'm3',
  m: 'm',
  linearMetre: 'm',
  h: 'h',
  day: 'day',
  week: 'week',
  t: 't',
  kg: 'kg',
  litre: 'l',
  u: 'u',
  points: 'u',
  bag: 'u',
  pack: 'u',
  pair: 'pair',
  leaf: 'leaf',
};

/** The nearest word before a number that is not mere glue, as « TVA » in « TVA est à 10 ». */
function leadOf(before: readonly Term[]): Term | undefined {
  const isGlue = (term: Term) =>
    says(term, 'at', 'of', 'is', 'colon', 'about', 'thereIs', 'total') || term.kind === 'everyday';
  return before
    .slice(-4)
    .reverse()
    .find((term) => !isGlue(term));
}

export function readRate({ scalar, before, terms }: Site): FigureReading | null {
  if (scalar.unit && scalar.unit !== 'percent') return null;
  const lead = leadOf(before);
  // « TVA 5 5 »
  const isSplit = scalar.value === 5 && terms[scalar.next]?.value === 5;
  const value = isSplit ? 5.5 : scalar.value;
  const next = scalar.next + (isSplit ? 1 : 0);
  const following = terms.slice(next, next + 2).find((term) => !says(term, 'of'));
  const isPercent = scalar.unit === 'percent';

  for (const neighbour of says(lead, 'vat') ? [] : [lead, following]) {
    const type = (['deposit', 'discount'] as const).find((cue) => says(neighbour, cue));
    if (type && isPercent && value <= 100) return { figure: { type, value }, next };
  }
  if (!VAT_RATES.some((rate) => rate === value)) return null;
  const continuesRates =
    before.slice(-12).some((term) => isFigure(term, 'vat')) &&
    (says(before.at(-1), 'at')
      ? isBreak(following) && !before.slice(-4).some(({ figure }) => figure)
      : /^(sur|pour|on|for)$/i.test(following?.raw ?? '') && !isA(terms[next + 1], 'number'));
  const isSlope =
    says(lead, 'side') ||
    says(following, 'side', 'away') ||
    (isPercent && says(terms[next], 'of') && !says(following, 'vat')) ||
    isA(following, 'unknown', 'thing');
  const isVat =
    says(lead, 'vat') ||
    (says(following, 'vat') && (isPercent || value < 6)) ||
    continuesRates ||
    (isPercent && (!isSlope || says(lead, 'incVat', 'exVat')) && !says(lead, 'plus'));
  const followsTax = (says(lead, 'incVat', 'exVat') || /VAT$/i.test(lead?.raw ?? '')) && isBreak(following);
  // Nothing else is « tout en 5,5 ».
  const isReducedRate =
    value === 5.5 &&
    isBreak(following) &&
    says(before.at(-1), 'at', 'madeOf', 'of') &&
    (isFigure(before.at(-2), 'price') || !before.slice(-3).some((term) => term.figure ?? isA(term, 'thing')));
  return isVat || followsTax || isReducedRate ? { figure: { type: 'vat', value }, next } : null;
}

// After a price, « pièce » is no room.
const isEach = (term: Term | undefined) => says(term, 'each') || term?.spelling === 'pièce';

/** Reads what follows a price, in any order: « HT », « du m² », « pièce », « forfait ». */
function readPriceTerms(
  terms: readonly Term[],
  from: number,
): Pick<Price, 'per' | 'includesVat'> & { next: number } {
  let per: Price['per'] = null;
  let includesVat: boolean | null = null;
  let next = from;
  for (let at = from; at < next + 2; at++) {
    // « de l'heure », « à la journée »
    if (says(terms[at], 'of', 'at') && says(terms[at + 1], 'per') && unitOf(terms[at + 2])) at += 1;
    const [term, following] = [terms[at], terms[at + 1]];
    const unit = says(term, 'per') ? PRICE_UNITS[unitOf(following) ?? 'other'] : undefined;
    const namesItem =
      says(term, 'per') &&
      isA(following, 'thing', 'unknown') &&
      !following?.plural &&
      (!says(term, 'definite') ||
        (!isA(terms[at + 2], 'number', 'quality', 'thing') &&
          !says(terms[at + 2], 'is', 'of', 'at', 'thereIs')));
    // "inc 20% VAT"
    const namesRate =
      isA(following, 'number') && terms.slice(at + 2, at + 4).some((word) => says(word, 'vat'));
    if (namesRate && says(term, 'including', 'with')) includesVat = true;
    else if (says(term, 'exVat', 'incVat') && includesVat === null) includesVat = says(term, 'incVat');
    else if (per) break;
    else if (unit) [per, at] = [unit, at + 1];
    else if (at === from && unitOf(term) === 'm2' && unitOf(terms[at - 1]) === 'euro') per = 'm2';
    else if (isEach(term)) per = 'u';
    else if (namesItem || (says(term, 'per') && isEach(following))) [per, at] = ['u', at + 1];
    else if (says(term, 'lumpSum') && !isA(following, 'number', 'thing')) per = 'lot';
    else if (isA(term, 'action') && term?.participle) continue;
    else break;
    next = at + 1;
  }
  return { per, includesVat, next };
}

function perNamedBefore(before: readonly Term[]): Price['per'] {
  const recent = before.slice(-5);
  const lead = between(
    recent,
    recent.findLastIndex((term) => says(term, 'stop', 'plus', 'comma') || isFigure(term, 'price')) + 1,
    5,
  );
  if (lead.some((term) => says(term, 'dayRate'))) return 'day';
  if (lead.some((term) => says(term, 'hourRate'))) return 'h';
  return lead.some((term) => says(term, 'lumpSum')) ? 'lot' : null;
}

export function readPrice({ scalar, before, terms }: Site): FigureReading | null {
  if (scalar.unit && scalar.unit !== 'euro') return null;
  const { per, includesVat, next } = readPriceTerms(terms, scalar.next);
  const following = terms[scalar.next];
  const inEuros = scalar.unit === 'euro' || unitOf(before.at(-1)) === 'euro';
  const isCeilingHeight = leadOf(before)?.ideas[0] === 'ceiling' && scalar.value < 4.5;
  const measuresSomething =
    scalar.axis !== null ||
    isCeilingHeight ||
    (isA(following, 'thing', 'place') && !(isEach(following) && !following?.plural && scalar.value >= 5)) ||
    (says(following, 'by') && isA(terms[scalar.next + 1], 'number'));
  const followsShare =
    before.at(-1)?.ideas.some((idea) => idea === 'supply' || idea === 'fit') &&
    scalar.value >= 15 &&
    (isBreak(following) || isA(following, 'action'));
  const isRateOfAmount =
    says(before.at(-1), 'times') &&
    (isFigure(before.at(-2), 'amount') || before.at(-2)?.raw.endsWith('ml')) &&
    scalar.value >= 8;
  // "480 for the tank and 260 to fit it", "boiler service one twenty"
  const isForSomething =
    scalar.value >= 20 &&
    !says(before.at(-1), 'of', 'madeOf', 'indefinite', 'definite') &&
    ((says(following, 'purpose') &&
      (says(terms[scalar.next + 1], 'definite', 'labour', 'materials') ||
        isA(terms[scalar.next + 1], 'action')) &&
      !isA(before.at(-1), 'quality') &&
      !isA(terms[scalar.next + 2], 'place')) ||
      (scalar.joined && isBreak(following)));
  const isAnnounced =
    followsShare ||
    isForSomething ||
    isRateOfAmount ||
    says(leadOf(before), 'lumpSum', 'priced', 'labour', 'materials') ||
    says(following, 'allIn') ||
    (says(before.at(-1), 'at') &&
      !(isFigure(before.at(-2), 'bare') && scalar.value < 2.1 * (before.at(-2)?.value ?? 0)));
  const isQualified =
    includesVat !== null ||
    (per !== null &&
      scalar.value !== 1 &&
      (per !== 'u' ||
        (scalar.value >= 5 &&
          (isEach(following) ||
            !says(following, 'definite', 'by') ||
            isAnnounced ||
            (isBreak(terms[next]) && isBreak(before.at(-1)))))));
  if (
    !inEuros &&
    (measuresSomething ||
      !(isQualified || (isAnnounced && (scalar.value > 4 || !Number.isInteger(scalar.value)))))
  )
    return null;
  if (
    before.slice(-4).some((term) => says(term, 'notMyPrice')) ||
    says(terms[says(terms[next], 'of') ? next + 1 : next], 'notMyPrice')
  )
    return { figure: { type: 'rating', value: scalar.value, unit: 'other' }, next };
  const isPerHalfDay =
    says(terms[next], 'per') && says(terms[next + 1], 'half') && unitOf(terms[next + 2]) === 'day';
  if (isPerHalfDay)
    return {
      figure: {
        type: 'price',
        value: scalar.value * 2,
        per: 'day',
        includesVat,
        item: null,
        mayBeCents: false,
      },
      next: next + 3,
    };
  const figure: Price = {
    type: 'price',
    value: scalar.value,
    per: per ?? perNamedBefore(before),
    includesVat,
    item: terms.slice(scalar.next, next).find((term) => isA(term, 'thing'))?.ideas[0] ?? null,
    mayBeCents: scalar.joined,
  };
  return { figure, next };
}
