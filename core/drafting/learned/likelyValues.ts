// What a figure's words leave open is settled once its work is known.
import type { Locale } from '../../text/locale';
import type { Measure, StatedPrice } from '../jobSheet';
import type { Work } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { readFigures } from '../reading/figures';
import { inMetres } from '../reading/lengths';
import { goingRate } from '../reading/priceUnits';
import { figuresOf, gap } from '../reading/term';
import type { Unit } from '../units';
import { markValue } from './markValue';
import { isTimeUnit } from './measures';
import { isPrice, workDone, type Mark, type Piece } from './piece';
import type { Setting } from './wording';
import { runsOf, termsIn } from './words';

// In metres: a smaller size is that of the gravel.
const THINNEST_LAYER = 0.045;
// In metres, of a hall or a plot.
const LONGEST_SIDE = 120;
// From "twenty fifty" up, nobody means hundreds.
const MOST_IN_HUNDREDS = 2000;
// As a gap: how much nearer to the going rate a sum must come before the network is overruled.
const TRUST_IN_RATE = 0.7;
// In euros for a metre, a square metre or a cubic metre of unknown work.
const DEAREST_RATE = 300;

/** The two readings of "nine fifty". They are one for any other number. */
const readingsOf = ({ words }: Mark) => ({
  whole: markValue(words, '€lot', 1),
  decimal: markValue(words, '€lot', 0.01),
});

export function likelyEuros(mark: Mark, work: Work | null, per: Unit, language: Locale): number {
  const { whole, decimal } = readingsOf(mark);
  if (language === 'fr' || (per !== 'lot' && per !== 'u' && whole > MOST_IN_HUNDREDS)) return decimal;
  const rate = goingRate(work, per);
  return rate ? (gap(decimal, rate) < gap(whole, rate) ? decimal : whole) : mark.value;
}

/** « vingt mètres cubes, 480 », « une enseigne de trois mètres, 1 450 »: far too much for one unit. */
export function isSumForAll(
  { euros, per }: StatedPrice,
  piece: Piece,
  measures: readonly Measure[],
): boolean {
  const mark = piece.marks.findLast(isPrice);
  if (!mark?.isBare || per === 'lot' || isTimeUnit(per)) return false;
  const work = workDone(piece);
  const quantity = quantityOf(measures, per, work?.shape)?.value;
  if (!quantity) return per === 'u' && piece.isUnmeasured;
  const rate = goingRate(work, per);
  return rate
    ? gap(euros, rate * quantity) + TRUST_IN_RATE < gap(euros, rate)
    : per !== 'u' && euros > DEAREST_RATE;
}

/** « cinq vingt », "3600 x 2400": a side with no unit that the network left in metres. */
function likelySide(mark: Mark, work: Work | null, unit: Unit): Mark {
  if (!/^-?[LWH]$/.test(mark.role) || mark.words.some(({ value }) => value === null)) return mark;
  const { whole, decimal } = readingsOf(mark);
  if (mark.value !== whole) return mark;
  const axis = mark.role.endsWith('H') ? (unit === 'm3' && decimal > 10 ? 'thickness' : 'height') : null;
  if (!axis && decimal < LONGEST_SIDE) return { ...mark, value: decimal };
  const [value = decimal] = inMetres([{ value: decimal, unit: null, axis }], { work, noun: undefined });
  return { ...mark, value };
}

/** The « 15 cm » of a layer only describes it, until its volume is wanted. */
function withThickness({ marks, name }: Piece, { text, language }: Setting): Mark[] {
  if (marks.length === 0 || marks.some(({ role }) => ['H', 'm3', 't'].includes(role))) return marks;
  const terms = runsOf(name).flatMap((run) => readFigures(termsIn(run), text, language));
  const value = figuresOf(terms, 'size')
    .flatMap(({ sides }) => (sides.length === 1 ? inMetres(sides, { work: null, noun: undefined }) : []))
    .findLast((metres) => metres >= THINNEST_LAYER && metres < 1);
  return value ? [...marks, { role: 'H', words: name, value, includesVat: false }] : marks;
}

export function likelySizes(piece: Piece, unit: Unit, setting: Setting): Mark[] {
  const marks = piece.marks.map((mark) => likelySide(mark, piece.work, unit));
  return unit === 'm3' ? withThickness({ ...piece, marks }, setting) : marks;
}
