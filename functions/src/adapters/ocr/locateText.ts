import { medianOf } from '../../../../core/receipts/scoring';
import { findLines } from './findLines';
import { onPage, unroll, type GreyImage, type Strip } from './greyImage';
import type { Model } from './models';

const QUICK_LOOK_PIXELS = 700_000;
const CLOSE_LOOK_PIXELS = 2_200_000;
/** A line's thickness as the detector sees it: below the least, lines merge or go unseen. */
const LEAST_THICKNESS = 16;
const BEST_THICKNESS = 24;
const FEWEST_LINES = 4;
const MOST_TILT = 0.2;

const scaleFor = ({ width, height }: GreyImage, pixels: number): number =>
  Math.min(2, Math.sqrt(pixels / (width * height)), pixels / 64 / Math.max(width, height));

const usualThickness = (lines: Strip[]): number =>
  lines.length < FEWEST_LINES ? 0 : medianOf(lines.map((line) => line.thickness));

/** The part of the image that holds the lines, level. */
function cropToText(image: GreyImage, lines: Strip[], angle: number): GreyImage {
  const margin = 6 * usualThickness(lines);
  const xs = lines.flatMap((line) =>
    [-1, 1].map((side) => onPage(line, angle).x + side * (line.length / 2 + margin / 2)),
  );
  const ys = lines.flatMap((line) => [-1, 1].map((side) => onPage(line, angle).y + side * margin));
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const length = Math.ceil(Math.max(...xs) - left);
  const thickness = Math.ceil(Math.max(...ys) - top);
  const centre = onPage({ x: left + length / 2, y: top + thickness / 2 }, -angle);
  return unroll(image, { ...centre, length, thickness, angle, bend: 0 }, length, thickness);
}

/** Takes a quick look, a closer one if the print is small, and one at the text alone if it is tilted or still small. */
export async function locateText(detector: Model, photo: GreyImage) {
  async function look(image: GreyImage, pixels: number, expectedThickness = 0) {
    const scale = Math.min(scaleFor(image, pixels), BEST_THICKNESS / expectedThickness);
    const { lines, angle } = await findLines(detector, image, scale);
    const thickness = usualThickness(lines);
    return { image, lines, angle, thickness, isSmall: thickness * scale < LEAST_THICKNESS };
  }

  let seen = await look(photo, QUICK_LOOK_PIXELS);
  if (seen.isSmall) seen = await look(photo, CLOSE_LOOK_PIXELS, seen.thickness);
  if (seen.thickness > 0 && (seen.isSmall || Math.abs(seen.angle) > MOST_TILT)) {
    seen = await look(cropToText(photo, seen.lines, seen.angle), CLOSE_LOOK_PIXELS, seen.thickness);
  }
  return seen;
}
