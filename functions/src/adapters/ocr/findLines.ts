import { resize, type GreyImage, type Strip } from './greyImage';
import type { Model } from './models';

const INSIDE_TEXT = 0.3;
const LEAST_MEAN_SCORE = 0.55;
const LEAST_PIXELS = 12;
/** The detector marks a shrunken core of each line; this grows it back. */
const GROWTH = 1.6;
/** Length over thickness, from which a line shows its own direction, and its own bend. */
const ELONGATED = 5;
const VERY_ELONGATED = 12;

interface Point {
  x: number;
  y: number;
}

const mean = <Item>(items: Item[], value: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + value(item), 0) / items.length;

/** The connected patches of text pixels. Clears `scores` as it goes. */
function findPatches(scores: Float32Array, width: number): Point[][] {
  const patches: Point[][] = [];
  for (let start = 0; start < scores.length; start++) {
    if (scores[start]! < INSIDE_TEXT) continue;
    const patch: Point[] = [];
    const waiting = [start];
    let total = 0;
    for (let at = waiting.pop(); at !== undefined; at = waiting.pop()) {
      const score = scores[at] ?? 0;
      if (score < INSIDE_TEXT) continue;
      scores[at] = 0;
      total += score;
      const x = at % width;
      patch.push({ x: x + 0.5, y: (at - x) / width + 0.5 });
      waiting.push(at - width, at + width, x > 0 ? at - 1 : at, x < width - 1 ? at + 1 : at);
    }
    if (patch.length >= LEAST_PIXELS && total / patch.length >= LEAST_MEAN_SCORE) patches.push(patch);
  }
  return patches;
}

/** A patch's centre, and its long axis as a vector at twice its angle, so that opposite ways add up. */
function measure(points: Point[]) {
  const x = mean(points, (point) => point.x);
  const y = mean(points, (point) => point.y);
  const xx = mean(points, (point) => (point.x - x) ** 2);
  const yy = mean(points, (point) => (point.y - y) ** 2);
  const axis = { x: xx - yy, y: 2 * mean(points, (point) => (point.x - x) * (point.y - y)) };
  const spread = Math.hypot(axis.x, axis.y);
  return { points, x, y, axis, elongation: Math.sqrt((xx + yy + spread) / (xx + yy - spread + 0.2)) };
}
type Patch = ReturnType<typeof measure>;

const directionOf = (patches: Patch[]): number =>
  Math.atan2(
    mean(patches, ({ axis }) => axis.y),
    mean(patches, ({ axis }) => axis.x),
  ) / 2;

function toStrip(patch: Patch, pageAngle: number): Strip {
  const ownAngle = patch.elongation >= ELONGATED ? directionOf([patch]) : pageAngle;
  const angle = Math.cos(ownAngle - pageAngle) < 0 ? ownAngle + Math.PI : ownAngle;
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const along = ({ x, y }: Point) => (x - patch.x) * cos + (y - patch.y) * sin;
  const across = ({ x, y }: Point) => (y - patch.y) * cos - (x - patch.x) * sin;

  const { points } = patch;
  const first = points.reduce((least, point) => Math.min(least, along(point)), 0);
  const last = points.reduce((most, point) => Math.max(most, along(point)), 0);
  const middle = (first + last) / 2;
  // Least squares for `across = bend × distance²`.
  const squared = (point: Point) => (along(point) - middle) ** 2;
  const meanSquared = mean(points, squared);
  const bend =
    patch.elongation < VERY_ELONGATED
      ? 0
      : mean(points, (point) => across(point) * (squared(point) - meanSquared)) /
        mean(points, (point) => (squared(point) - meanSquared) ** 2);
  const drift = -bend * meanSquared;

  const length = last - first + 1;
  const thickness = points.length / length;
  const margin = (GROWTH * length * thickness) / (length + thickness);
  return {
    x: patch.x + middle * cos - drift * sin,
    y: patch.y + middle * sin + drift * cos,
    length: length + margin,
    thickness: thickness + margin,
    angle,
    bend,
  };
}

/** The lines of text, looked for at `scale`, and their common direction, which may be the wrong way round. */
export async function findLines(
  detector: Model,
  image: GreyImage,
  scale: number,
): Promise<{ lines: Strip[]; angle: number }> {
  const scaled = await resize(image, Math.ceil(image.width * scale), Math.ceil(image.height * scale));
  // The detector takes sides that are multiples of 32.
  const width = Math.ceil(scaled.width / 32) * 32;
  const height = Math.ceil(scaled.height / 32) * 32;
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const start = Math.min(row, scaled.height - 1) * scaled.width;
    pixels.fill(scaled.pixels[start + scaled.width - 1]!, row * width, (row + 1) * width);
    pixels.set(scaled.pixels.subarray(start, start + scaled.width), row * width);
  }

  const scores = await detector({ pixels, width, height });
  const patches = findPatches(scores, width).map(measure);
  const angle = patches.length > 0 ? directionOf(patches) : 0;
  const lines = patches
    .map((patch) => toStrip(patch, angle))
    .map((strip) => ({
      x: (strip.x * image.width) / scaled.width,
      y: (strip.y * image.height) / scaled.height,
      length: strip.length / scale,
      thickness: strip.thickness / scale,
      angle: strip.angle,
      bend: strip.bend * scale,
    }));
  return { lines, angle };
}
