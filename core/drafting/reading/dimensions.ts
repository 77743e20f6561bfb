import type { Dimensions } from '../jobSheet';
import { METRES } from '../language/measureWords';
import type { Work } from '../priceBook/works';
import type { Scalar } from './term';

export type Box = Dimensions & { times: number };

// With no unit, a number from here up is in centimetres: a tile, not a room.
const SMALLEST_IN_CENTIMETRES = 15;
// In metres: nothing sold by the piece for a wall or a floor is longer, and no layer is thicker.
const LONGEST_PRODUCT = 1.25;
const THICKEST_LAYER = 0.45;
const TALLEST_FENCE = 2.5;

function inMetres(sides: readonly Scalar[], isLarge: boolean): number[] {
  return sides.map(({ value, unit, axis }, index) => {
    if (unit) return value * (METRES[unit] ?? 0.0254);
    // In « 320 x 60 cm » the last unit is for both; in « 3 m sur 60 » it is not.
    const shared = METRES[sides.slice(index).find((side) => side.unit)?.unit ?? ''];
    if (
      shared &&
      (shared > 0.1 ||
        value >= SMALLEST_IN_CENTIMETRES ||
        ((sides.at(-1)?.value ?? 0) / value < 5 && sides.length === 2))
    )
      return value * shared;
    if (sides[0]?.unit === 'foot') return value * 0.3048;
    const isSmallAxis = axis === 'height' || axis === 'thickness' || index === 2;
    const isCentimetres = isSmallAxis
      ? value >= (axis === 'thickness' ? 1 : SMALLEST_IN_CENTIMETRES)
      : value >= (isLarge ? 300 : sides.length > 1 ? 30 : 60);
    const isMillimetres = value >= (axis === 'depth' || axis === 'thickness' ? 100 : 600);
    return isCentimetres ? value / (isMillimetres ? 1000 : 100) : value;
  });
}

/** A tile's format or a board's thickness: printed on the line, and no quantity. */
function isProductSize(
  sides: readonly Scalar[],
  metres: readonly number[],
  isLarge: boolean,
  hasFormats: boolean,
): boolean {
  if (sides.some(({ unit }) => (METRES[unit ?? ''] ?? 0) > 0.1)) return false;
  if (sides.length === 1) return !sides[0]?.axis && (metres[0] ?? 0) <= THICKEST_LAYER;
  if (sides.some(({ unit }) => unit)) return Math.max(...metres) <= LONGEST_PRODUCT;
  const [first = 0, second = 0] = sides.map(({ value }) => value);
  const isFormat =
    (second >= SMALLEST_IN_CENTIMETRES || (first === second && first >= 10 && hasFormats)) &&
    (first >= 20 || first <= second) &&
    (first < 30 ||
      Math.max(first, second) <= 125 ||
      first === second ||
      (first % 100 === 0 && second % 300 === 0 && second > first));
  return !isLarge && (isFormat || (first >= 30 && Math.max(...metres) <= LONGEST_PRODUCT));
}

/** Beside a long run, a short length is a fence's height or a spacing, and is not added to it. */
function runsOf(boxes: readonly Box[], work: Work): Box[] {
  const shortest = work.trade.surface === 'ground' ? TALLEST_FENCE : 1;
  const longest = Math.max(...boxes.map(({ length }) => length));
  return boxes
    .filter(({ length, times }) => times < 0 || length > shortest || length * 4 > longest)
    .map((box) =>
      work.shape === 'perimeter' && box.width && Math.min(box.length, box.width) <= shortest
        ? { ...box, length: Math.max(box.length, box.width), width: null }
        : box,
    );
}

/** Builds rooms and surfaces from lengths as they come: « 4 sur 3 », then « 2,50 de haut ». */
export class BoxBuilder {
  readonly boxes: Box[] = [];
  /** The last height or thickness said, which holds for the boxes that have none. */
  height: number | null = null;

  private lastAxis: Scalar['axis'] = null;

  constructor(private readonly work: Work | null) {}

  /** Returns whether the figure is a measure of the job. */
  add(sides: readonly Scalar[], times: number, isLarge: boolean): boolean {
    // A trench « 16 m de long, 40 de large » is not forty metres wide.
    const isNarrow = !isLarge && (this.work?.unit === 'm' || this.work?.unit === 'm3');
    const metres = inMetres(sides, isLarge).map((length, at) =>
      isNarrow &&
      !sides[at]?.unit &&
      length >= SMALLEST_IN_CENTIMETRES &&
      ['width', 'depth'].includes(sides[at]?.axis ?? '')
        ? length / 100
        : length,
    );
    const needsThickness = this.work?.unit === 'm3';
    // An opening or a wardrobe « de 180 x 250 » is sold by its width.
    if (
      this.work?.unit === 'm' &&
      (this.work.usual ?? Infinity) <= 3 &&
      sides.length > 1 &&
      (metres[0] ?? 0) >= 0.5
    ) {
      this.boxes.push({ length: metres[0] ?? 0, width: null, height: null, times });
      return false;
    }
    const isTooShort = this.work?.unit === 'm' && isLarge && sides.length === 1 && sides[0]?.unit === 'cm';
    if (isTooShort || isProductSize(sides, metres, isLarge, this.work?.trade.surface === 'floor')) {
      if (sides.length === 1 && !this.work?.shape) this.height ??= metres[0] ?? null;
      return needsThickness && sides.length === 1;
    }
    const isVertical = ({ axis }: Scalar, at: number) =>
      at === 2 ||
      axis === 'height' ||
      axis === 'thickness' ||
      axis === 'apex' ||
      (axis === 'depth' &&
        (needsThickness || (metres[at] ?? 0) <= THICKEST_LAYER || this.boxes.at(-1)?.width != null));
    const [length, width = null] = metres.filter((_, at) => sides[at] && !isVertical(sides[at], at));
    const vertical = sides.findIndex(isVertical);
    const last = this.boxes.at(-1);

    const completesLast =
      width === null &&
      last?.width === null &&
      times === 1 &&
      !this.work?.shape?.match(/walls|upright/) &&
      this.lastAxis !== sides[0]?.axis &&
      !!sides[0]?.axis &&
      (sides[0].axis !== 'length' || !!this.lastAxis);
    if (length !== undefined && last && completesLast) last.width = length;
    else if (length !== undefined) this.boxes.push({ length, width, height: null, times });
    if (length !== undefined) this.lastAxis = sides[0]?.axis ?? null;
    if (vertical >= 0) this.setHeight(metres[vertical] ?? 0, sides[vertical]?.axis ?? null);
    return (
      length !== undefined ||
      (this.work?.unit !== 'm' && (needsThickness || (metres[vertical] ?? 0) > THICKEST_LAYER))
    );
  }

  /** « 11 m devant, 9 derrière, soit 20 m »: a total replaces the runs that it adds up. */
  restate(total: number): void {
    const sum = this.boxes.reduce((metres, { length, times }) => metres + length * times, 0);
    if (Math.abs(sum - total) < 0.01) this.boxes.length = 0;
  }

  private setHeight(height: number, axis: Scalar['axis']): void {
    const last = this.boxes.at(-1);
    // A wall's thickness is no part of its area.
    if (axis === 'thickness' && this.work?.shape) return;
    // A gable is as large as a wall of its mean height.
    if (axis === 'apex' && last?.height) last.height = (last.height + height) / 2;
    else this.height = height;
    for (const box of this.boxes) if (box.times > 0) box.height ??= height;
  }

  finish(): Box[] {
    if (this.work?.unit === 'm') return runsOf(this.boxes, this.work);
    return this.boxes.map((box) => ({ ...box, height: box.height ?? (box.times > 0 ? this.height : null) }));
  }
}
