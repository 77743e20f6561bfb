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
    return isCentimetres ? value / (value >= 600 ? 1000 : 100) : value;
  });
}

/** A tile's format or a board's thickness: printed on the line, and no quantity. */
function isProductSize(sides: readonly Scalar[], metres: readonly number[], isLarge: boolean): boolean {
  if (sides.some(({ unit }) => (METRES[unit ?? ''] ?? 0) > 0.1)) return false;
  if (sides.length === 1) return !sides[0]?.axis && (metres[0] ?? 0) <= THICKEST_LAYER;
  if (sides.some(({ unit }) => unit)) return Math.max(...metres) <= LONGEST_PRODUCT;
  const [first = 0, second = 0] = sides.map(({ value }) => value);
  const isFormat =
    second >= SMALLEST_IN_CENTIMETRES &&
    (first >= 20 || first <= second) &&
    (first < 30 || Math.max(first, second) <= 125);
  return !isLarge && (isFormat || (first >= 30 && Math.max(...metres) <= LONGEST_PRODUCT));
}

/** Builds rooms and surfaces from lengths as they come: « 4 sur 3 », then « 2,50 de haut ». */
export class BoxBuilder {
  readonly boxes: Box[] = [];
  /** The last height or thickness said, which holds for the boxes that have none. */
  height: number | null = null;

  constructor(private readonly work: Work | null) {}

  /** Returns whether the figure is a measure of the job. */
  add(sides: readonly Scalar[], times: number, isLarge: boolean): boolean {
    const metres = inMetres(sides, isLarge);
    const needsThickness = this.work?.unit === 'm3';
    if (isProductSize(sides, metres, isLarge)) {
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

  private lastAxis: Scalar['axis'] = null;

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
    return this.boxes.map((box) => ({ ...box, height: box.height ?? (box.times > 0 ? this.height : null) }));
  }
}
