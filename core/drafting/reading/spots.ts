import { SURFACES } from '../language/ideaClasses';
import { hasWords } from '../language/figureWords';
import type { Work } from '../priceBook/works';
import type { Unit } from '../units';
import type { Phrase } from './phrases';
import { asCutHeight, asExtension } from './resizing';
import { loneSide, sizeOf } from './sizes';
import {
  between,
  figuresOf,
  isA,
  isBreak,
  isFigure,
  isVerbToBe,
  says,
  type Axis,
  type Figure,
  type Term,
} from './term';

/** A figure, where it stands among the terms of one piece of work. */
export interface Spot {
  figure: Figure;
  term: Term;
  index: number;
  terms: readonly Term[];
  phrase: Phrase;
}

export const wordsBefore = ({ terms, index }: Spot, count: number): Term[] =>
  between(terms, index - count, index);
export const wordsAfter = ({ terms, index }: Spot, count: number): Term[] =>
  terms.slice(index + 1, index + 1 + count);

/** The word that introduces a figure in its phrase, past any « environ ». */
export const leadOf = ({ phrase, term }: Spot): Term | undefined =>
  phrase.terms.slice(0, phrase.terms.indexOf(term)).findLast((word) => !says(word, 'about'));

export const nounBefore = (spot: Spot): Term | undefined =>
  wordsBefore(spot, 6).findLast((term) => isA(term, 'thing', 'place'));

export const isUpright = (work: Work | null): boolean => work?.shape === 'walls' || work?.shape === 'upright';

const metres = (value: number, axis: Axis | null = null) => sizeOf({ value, unit: 'm', axis });
const amount = (value: number, unit: Unit): Figure => ({ type: 'amount', value, unit });
const isMeasuredWork = (work: Work | null): work is Work => work?.unit === 'm2' || work?.unit === 'm';

/** What a figure is for this work, if not what it seems. `null` makes it no measure at all. */
type Rereading = (spot: Spot, work: Work | null) => Figure | null | undefined;

/** « Faïence à 2 m » is a height, and « le tableau est à 5 m » a mere distance. */
const asLevel: Rereading = (spot, work) => {
  const side = loneSide(spot.figure);
  if (!side || side.axis || !says(leadOf(spot), 'at') || says(wordsAfter(spot, 1)[0], 'each'))
    return undefined;
  // "two downpipes at 3 m"
  if (work?.unit === 'm' && wordsBefore(spot, 3).some((word) => isFigure(word, 'count'))) return undefined;
  return isUpright(work) ? sizeOf({ ...side, axis: 'height' }) : null;
};

/** "Ceiling's 2.4" */
const asCeilingHeight: Rereading = (spot) => {
  const { figure } = spot;
  const isLength = figure.type === 'bare' || (loneSide(figure) !== undefined && !loneSide(figure)?.axis);
  const isOfCeiling = wordsBefore(spot, 2).findLast((word) => !isA(word, 'cue'))?.ideas[0] === 'ceiling';
  return isLength && isOfCeiling && figure.value >= 2 && figure.value <= 4.5
    ? metres(figure.value, 'height')
    : undefined;
};

/** « Grillage 1m20 », « deux murs de 12 m chacun sur 2,60 m » */
const asHeight: Rereading = (spot, work) => {
  const side = loneSide(spot.figure);
  if (side?.unit !== 'm' || side.axis) return undefined;
  const isOfFence =
    work?.unit === 'm' && work.trade.surface === 'ground' && (work.usual ?? 0) >= 15 && side.value <= 2.2;
  const isOfWall =
    isUpright(work) &&
    side.value <= 3.5 &&
    says(leadOf(spot), 'by') &&
    wordsBefore(spot, 4).some((word) => loneSide(word.figure));
  return isOfFence || isOfWall ? sizeOf({ ...side, axis: 'height' }) : undefined;
};

/** « 4 m de côté », « 4 m de diamètre » */
const asSquareOrCircle: Rereading = (spot, work) => {
  const side = loneSide(spot.figure);
  if (side?.unit !== 'm' || !isMeasuredWork(work)) return undefined;
  const words = wordsAfter(spot, 2)
    .map(({ raw }) => raw)
    .join(' ');
  if (/^de c[oô]t[eé]$/.test(words)) return sizeOf(side, side);
  if (!/^(de |in )?diam/.test(words)) return undefined;
  return work.unit === 'm' || work.shape
    ? metres(Math.PI * side.value)
    : amount((Math.PI * side.value ** 2) / 4, 'm2');
};

/** In the trades, « trente mètres de carrelage » are square ones. */
const asSquareMetres: Rereading = ({ figure, terms }, work) => {
  const side = loneSide(figure);
  if (work?.unit !== 'm2' || side?.unit !== 'm' || side.axis || side.value < 8) return undefined;
  const extents = terms.filter(
    (term) =>
      isFigure(term, 'amount') ||
      (term.figure?.type === 'size' && term.figure.sides.some(({ unit, axis }) => unit === 'm' || axis)),
  );
  const isArea =
    (work.trade.surface === 'floor' && !work.shape) ||
    figuresOf(terms, 'price').some(({ per }) => per === 'm2');
  const isOfCorridor = terms.some(({ ideas }) => ideas[0] === 'corridor');
  return isArea && extents.length === 1 && !isOfCorridor ? amount(side.value, 'm2') : undefined;
};

/** « rampant 5 m » */
const asSlope: Rereading = (spot) => {
  const side = loneSide(spot.figure);
  return side && !side.axis && leadOf(spot)?.ideas[0] === 'slope'
    ? sizeOf({ ...side, axis: 'width' })
    : undefined;
};

/** « 20 x 45 € » */
const asPricedAmount: Rereading = (spot, work) =>
  spot.figure.type === 'count' &&
  !spot.figure.noun &&
  isFigure(wordsAfter(spot, 1)[0], 'price') &&
  isMeasuredWork(work)
    ? amount(spot.figure.value, work.unit)
    : undefined;

/** « Deux murs, 4,20 et 3,60 sur 2,50 de haut », « 120 + 90 sur 2 m de haut » */
const asLength: Rereading = (spot, work) => {
  const { figure, phrase, term } = spot;
  if (figure.type !== 'bare' || says(leadOf(spot), 'madeOf')) return undefined;
  const next = wordsAfter(spot, 4).find((word) => !isFigure(word, 'bare'))?.figure;
  if (!Number.isInteger(figure.value))
    return figure.value < 12 && (next?.type === 'size' || work?.unit === 'm')
      ? metres(figure.value)
      : undefined;
  const isListed =
    isUpright(work) &&
    term === phrase.terms.at(-1) &&
    next?.type === 'size' &&
    next.sides[1]?.axis === 'height';
  return isListed && !next.sides[0]?.unit && figure.value < 3 * next.value && !says(leadOf(spot), 'of')
    ? sizeOf({ value: figure.value, unit: null, axis: null })
    : undefined;
};

/** « Séjour 32 + chambre 12 », « y en a 45 »: with no unit anywhere, the work's own is meant. */
const asAmountOfWork: Rereading = (spot, work) => {
  const { figure, terms } = spot;
  if (figure.type !== 'bare' || !isMeasuredWork(work) || figure.value <= 4 || figure.value >= 300)
    return undefined;
  const lead = leadOf(spot);
  const [following] = wordsAfter(spot, 1);
  if (says(lead, 'madeOf') || terms.slice(0, spot.index + 2).some((term) => isFigure(term, 'amount')))
    return undefined;
  const isOfRoom = isA(lead, 'thing')
    ? SURFACES.has(lead?.ideas[0] ?? '') && isBreak(following)
    : wordsBefore(spot, 2).some((term) => isA(term, 'place'));
  const isAnnounced =
    (says(lead, 'total') ||
      hasWords([lead], 'announces') ||
      (isVerbToBe(lead) && says(wordsBefore(spot, 2)[0], 'subject'))) &&
    spot.term === spot.phrase.terms.at(-1);
  const isAlone = !terms.some((term) => isFigure(term, 'amount') || loneSide(term.figure)?.unit === 'm');
  return (isOfRoom && work.unit === 'm2') || (isAnnounced && isAlone && figure.value >= 10)
    ? amount(figure.value, work.unit)
    : undefined;
};

const REREADINGS = [
  asExtension,
  asCutHeight,
  asLevel,
  asCeilingHeight,
  asHeight,
  asSquareOrCircle,
  asSquareMetres,
  asSlope,
  asPricedAmount,
  asLength,
  asAmountOfWork,
];

function reread(spot: Spot, work: Work | null): Spot[] {
  for (const rereading of REREADINGS) {
    const figure = rereading(spot, work);
    if (figure !== undefined) return figure ? [{ ...spot, figure }] : [];
  }
  return [spot];
}

/** The figures that may measure a work, each as that work and the words around it make it. */
export function spotsIn(phrases: readonly Phrase[], work: Work | null): Spot[] {
  const terms = phrases.flatMap((phrase) => phrase.terms);
  const spots: Spot[] = [];
  let index = 0;
  for (const phrase of phrases) {
    for (const term of phrase.terms) {
      const { figure } = term;
      if (figure && isFigure(term, 'amount', 'size', 'count', 'bare'))
        spots.push(...reread({ figure, term, index, terms, phrase }, work));
      index += 1;
    }
  }
  return spots;
}
