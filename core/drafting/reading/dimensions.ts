import type { Dimensions } from '../jobSheet';
import type { Work } from '../priceBook/works';
import { inMetres, isProductSize, THICKEST_LAYER } from './lengths';
import { isUpright, nounBefore, wordsAfter, wordsBefore, type Spot } from './spots';
import { isA, type Axis, type Scalar } from './term';

export type Box = Dimensions & { times: number };

// In metres.
const TALLEST_FENCE = 2.5;
const TALLEST_ROOM = 3.5;

const FACES = new Set(['wall', 'facade', 'partition', 'gardenWall']);

const totalLength = (boxes: readonly Box[]) =>
  boxes.reduce((sum, { length, times }) => sum + length * times, 0);

/** Beside a long run, a short length is a fence's height or a spacing, and is not added to it. */
function runsOf(boxes: readonly Box[], work: Work): Box[] {
  const shortest = work.trade.surface === 'ground' ? TALLEST_FENCE : 1;
  const longest = Math.max(...boxes.map(({ length }) => length));
  const kept = boxes.filter(({ length, times }) => times < 0 || length > shortest || length * 4 > longest);
  const hasRun = kept.some(({ width, times }) => width === null && times > 0);
  return kept.map((box) => {
    const isStrip =
      !hasRun &&
      work.shape === 'perimeter' &&
      box.width !== null &&
      Math.min(box.length, box.width) <= shortest;
    return isStrip ? { ...box, length: Math.max(box.length, box.width ?? 0), width: null } : box;
  });
}

/** « Un mur de 4 sur 2,50 » is one face, where « une chambre de 4 sur 3 » is a room. */
function isOneFace(spot: Spot, { width, times }: Box): boolean {
  const noun = nounBefore(spot);
  const wall = wordsBefore(spot, 8).find(({ ideas }) => FACES.has(ideas[0] ?? ''));
  const isRun = spot.figure.type === 'size' && spot.figure.sides[0]?.unit === 'linearMetre';
  if (times < 0 || isRun || noun?.ideas[0] === 'facade') return true;
  if ((width ?? 0) > TALLEST_ROOM && times === 1) return false;
  if (wall && !wall.plural) return true;
  const isOfRoom = isA(noun, 'place') || noun?.ideas[0] === 'ceiling' || noun?.ideas[0] === 'floor';
  return !isOfRoom && (times > 1 || noun?.plural === false);
}

/** « Gouttière 2 x 12 m » is two runs, where « plinthes chambre 3 x 4 m » is a room. */
function isRepeatedRun(spot: Spot, [count, run, third]: readonly Scalar[]): boolean {
  if (!count || !run || third || count.unit || count.axis || run.axis || !Number.isInteger(count.value))
    return false;
  const isOfSite = wordsBefore(spot, 4).some(
    (word) => isA(word, 'place') || ['terrace', 'pool', 'roof'].includes(word.ideas[0] ?? ''),
  );
  const isTyped = /[x×*]|fois/.test(spot.term.raw);
  return run.unit === 'linearMetre' || (run.unit === 'm' && isTyped && count.value <= 4 && !isOfSite);
}

/** Builds rooms and surfaces from lengths as they come: « 4 sur 3 », then « 2,50 de haut ». */
export class BoxBuilder {
  boxes: Box[] = [];
  /** The last height or thickness said, which holds for the boxes that have none. */
  height: number | null = null;

  private lastAxis: Axis | null = null;

  constructor(private readonly work: Work | null) {}

  /** Returns whether the size is a measure of the job. `isOwn`: it was said of this very work. */
  add(spot: Spot, sides: readonly Scalar[], times: number, isOwn: boolean): boolean {
    const { work } = this;
    // "5x5 mosaic"
    const product = wordsAfter(spot, 1).find(({ ideas }) => ideas[0] === 'mosaic');
    const subject = { work, noun: product ?? nounBefore(spot) };
    const metres = inMetres(sides, subject);
    const [first = 0, second = 0] = metres;
    // An opening or a wardrobe « de 180 x 250 » is sold by its width.
    if (work?.unit === 'm' && (work.usual ?? Infinity) <= 3 && sides.length > 1 && first >= 0.5) {
      this.boxes.push({ length: first, width: null, height: null, times });
      return false;
    }
    if (work?.unit === 'm' && isOwn && isRepeatedRun(spot, sides)) {
      this.boxes.push({ length: second, width: null, height: null, times: times * first });
      return true;
    }
    if (isProductSize(sides, subject)) {
      if (sides.length === 1 && !work?.shape) this.height ??= first;
      return work?.unit === 'm3' && sides.length === 1;
    }

    const vertical = sides.findIndex((side, at) => at === 2 || this.isVertical(side, metres[at] ?? 0));
    const [length, width = null] = metres.filter((value, at) => at < 2 && !this.isVertical(sides[at], value));
    const height = metres[vertical];
    if (length !== undefined) this.addFlat({ length, width, height: null, times }, sides[0]?.axis ?? null);
    if (height !== undefined) this.setHeight(height, sides[vertical]?.axis ?? null);
    const last = this.boxes.at(-1);
    if (work?.shape === 'walls' && last?.height === null && last.width !== null && isOneFace(spot, last)) {
      Object.assign(last, { height: last.width, width: null });
    }
    return (
      length !== undefined || work?.unit === 'm3' || (work?.unit !== 'm' && (height ?? 0) > THICKEST_LAYER)
    );
  }

  /** « 11 m devant, 9 derrière, soit 20 m »: a total replaces the runs that it adds up. */
  restate(total: number, mayAddMore: boolean): void {
    const excess = total - totalLength(this.boxes);
    if (excess > -0.01 && (mayAddMore || excess < 0.01)) this.boxes = [];
  }

  finish(): Box[] {
    // « 20 m de gouttière : 11 devant, 9 derrière »
    const [head, ...rest] = this.boxes;
    const isBrokenDown =
      head &&
      rest.length > 1 &&
      this.boxes.every(({ width }) => !width) &&
      rest.some(({ length }) => length * 2 !== head.length) &&
      Math.abs(totalLength(rest) - head.length) < 0.01;
    if (this.work?.unit === 'm') return runsOf(isBrokenDown ? [head] : this.boxes, this.work);
    return this.boxes.map((box) => ({ ...box, height: box.height ?? (box.times > 0 ? this.height : null) }));
  }

  /** A depth goes down for a hole, and across for a worktop. */
  private isVertical(side: Scalar | undefined, metres: number): boolean {
    if (side?.axis !== 'depth')
      return side?.axis === 'height' || side?.axis === 'thickness' || side?.axis === 'apex';
    return this.work?.unit === 'm3' || metres <= THICKEST_LAYER || this.boxes.at(-1)?.width != null;
  }

  /** « 5 m de long », then « 3 de large », are one box. */
  private addFlat(box: Box, axis: Axis | null): void {
    const last = this.boxes.at(-1);
    const isOtherSide =
      axis !== null && axis !== this.lastAxis && (axis !== 'length' || this.lastAxis !== null);
    const areSidesOfRoom = !isUpright(this.work) || (this.work?.shape === 'walls' && this.lastAxis !== null);
    if (last?.width === null && box.width === null && box.times === 1 && isOtherSide && areSidesOfRoom)
      last.width = box.length;
    else this.boxes.push(box);
    this.lastAxis = axis;
  }

  private setHeight(height: number, axis: Axis | null): void {
    const last = this.boxes.at(-1);
    // A wall's thickness is no part of its area.
    if (axis === 'thickness' && this.work?.shape) return;
    // A gable is as large as a wall of its mean height.
    if (axis === 'apex' && last?.height) last.height = (last.height + height) / 2;
    else this.height = height;
    for (const box of this.boxes) if (box.times > 0) box.height ??= height;
  }
}
