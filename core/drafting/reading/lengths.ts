import { METRES } from '../language/measureWords';
import type { Work } from '../priceBook/works';
import type { Scalar, Term } from './term';

/** What a size is of, which tells the unit of its bare numbers. */
export interface Subject {
  work: Work | null;
  noun: Term | undefined;
}

// With no unit, a height or a tile's side from here up is in centimetres.
const SMALLEST_IN_CENTIMETRES = 15;
// In metres: nothing sold by the piece for a wall or a floor is longer, and no layer is thicker.
const LONGEST_PRODUCT = 1.25;
export const THICKEST_LAYER = 0.45;
const INCH = 0.0254;

const SOLD_BY_FORMAT = new Set(['tile', 'paver', 'mosaic', 'cementTile']);

const isPlot = ({ noun }: Subject) => noun?.ideas[0] === 'garden';

/** Outdoors, « 40 sur 30 » is in metres. */
export const isLarge = (subject: Subject): boolean => {
  const { work } = subject;
  return (
    isPlot(subject) || (work?.trade.surface === 'ground' && (work.unit === 'm' || (work.usual ?? 0) >= 80))
  );
};

/** The largest bare number that can still be metres. */
function mostMetres(sides: readonly Scalar[], index: number, subject: Subject): number {
  const axis = sides[index]?.axis;
  const unit = subject.work?.unit;
  if (axis === 'thickness') return 1;
  if (axis === 'height' || index === 2) return SMALLEST_IN_CENTIMETRES;
  if (isLarge(subject)) return 300;
  // A trench « 16 m de long, 40 de large » is not forty metres wide.
  if ((axis === 'width' || axis === 'depth') && (unit === 'm' || unit === 'm3'))
    return SMALLEST_IN_CENTIMETRES;
  // A garden wall can be « 40 sur 2 m de haut »; a shower's « 90 sur 2 m » is narrower.
  const endsInMetres = sides.slice(index).some((side) => side.unit === 'm');
  if (endsInMetres) return subject.work?.trade.surface === 'floor' && subject.work.shape ? 30 : 75;
  return sides.length > 1 ? 30 : 60;
}

/** In « 320 x 60 cm » the last unit is for both; in « 3 sur 60 cm » it is not. */
export function sharedScale(sides: readonly Scalar[], index: number): number | undefined {
  const value = sides[index]?.value ?? 0;
  const later = sides.slice(index).find(({ unit }) => unit);
  if (!later) return sides[0]?.unit === 'foot' ? METRES.foot : undefined;
  if (later.unit === 'm') return undefined;
  const scale = METRES[later.unit ?? ''] ?? INCH;
  const isAlike = value >= SMALLEST_IN_CENTIMETRES || (sides.length === 2 && later.value < 5 * value);
  return scale > 0.1 || isAlike ? scale : undefined;
}

export function inMetres(sides: readonly Scalar[], subject: Subject): number[] {
  return sides.map(({ value, unit, axis }, index) => {
    const scale = unit ? (METRES[unit] ?? INCH) : sharedScale(sides, index);
    if (scale) return value * scale;
    if (value < mostMetres(sides, index, subject)) return value;
    const mostCentimetres = axis === 'depth' || axis === 'thickness' ? 100 : 600;
    // In "2400 x 450" both are millimetres.
    const isMillimetres = value >= mostCentimetres || sides.some((side) => !side.unit && side.value >= 1200);
    return value / (isMillimetres ? 1000 : 100);
  });
}

/** Two bare numbers that are a tile's or a board's: « 30 x 60 », "600 x 1200". */
function isFormat(first: number, second: number, subject: Subject): boolean {
  const hasFormats =
    subject.work?.trade.surface === 'floor' || SOLD_BY_FORMAT.has(subject.noun?.ideas[0] ?? '');
  if (first === second && subject.noun?.ideas[0] === 'mosaic') return true;
  if (first === second) return first >= (hasFormats ? 10 : SMALLEST_IN_CENTIMETRES) && first <= 1200;
  if (second < SMALLEST_IN_CENTIMETRES || (first < 20 && first > second)) return false;
  const isBoard = first % 100 === 0 && second % 300 === 0 && first < second && first <= 1200;
  return first < 30 || Math.max(first, second) <= 125 || isBoard;
}

/** A tile's format or a board's thickness: printed on the line, and no quantity. */
export function isProductSize(sides: readonly Scalar[], subject: Subject): boolean {
  const [first, second] = sides;
  if (!first || sides.some(({ unit }) => (METRES[unit ?? ''] ?? 0) > 0.1)) return false;
  const longest = Math.max(...inMetres(sides, subject));
  if (!second) {
    // « bordure de 50 cm », "run 32 mm pipe"
    if (first.unit === 'cm' && subject.work?.unit === 'm' && isLarge(subject)) return true;
    return (!first.axis || first.axis === 'length') && longest <= THICKEST_LAYER;
  }
  // « 8 plots de 50 x 50 x 50 » have a volume.
  if (sides.length === 3 && (subject.work?.unit === 'm3' || subject.work?.unit === 'u')) return false;
  if (sides.some(({ unit }) => unit)) return longest <= LONGEST_PRODUCT;
  // "sleepers 200 x 100"
  if (isLarge(subject)) return !isPlot(subject) && Math.min(first.value, second.value) >= 75;
  return isFormat(first.value, second.value, subject) || (first.value >= 30 && longest <= LONGEST_PRODUCT);
}
