import type { TextPage } from '../../../../core/receipts/types';
import { findLines } from './findLines';
import { onPage, unroll, type GreyImage, type Strip } from './greyImage';
import { loadModels, type Models } from './models';
import { readLine } from './readLine';

const FIRST_LOOK_PIXELS = 700_000;
const CLOSE_LOOK_PIXELS = 2_200_000;
/** A line's thickness as the detector sees it: below the least, lines merge or go unseen. */
const LEAST_THICKNESS = 17;
const BEST_THICKNESS = 26;
const MOST_TILT = 0.2;
const LINES_TO_ORIENT = 4;
/** More than an invoice holds: it bounds the time that one page can take. */
const MOST_LINES = 600;
const LEAST_CONFIDENCE = 0.5;

const scaleFor = ({ width, height }: GreyImage, pixels: number): number =>
  Math.min(2, Math.sqrt(pixels / (Math.max(32, width) * Math.max(32, height))));

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

const usualThickness = (lines: Strip[]): number =>
  lines.map((line) => line.thickness).sort((a, b) => a - b)[lines.length >> 1] ?? 0;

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

/** Takes a quick look, then a closer and level one if the text is small or tilted. */
async function locateText({ detector }: Models, image: GreyImage) {
  let scale = scaleFor(image, FIRST_LOOK_PIXELS);
  let found = await findLines(detector, image, scale);
  if (found.lines.length < LINES_TO_ORIENT && scale < 1) {
    scale = scaleFor(image, CLOSE_LOOK_PIXELS);
    found = await findLines(detector, image, scale);
  }
  const thickness = usualThickness(found.lines);
  const isClear = thickness * scale >= LEAST_THICKNESS && Math.abs(found.angle) <= MOST_TILT;
  if (isClear || found.lines.length === 0) return { image, ...found };

  const page = cropToText(image, found.lines, found.angle);
  const closer = Math.min(BEST_THICKNESS / thickness, scaleFor(page, CLOSE_LOOK_PIXELS));
  return { image: page, ...(await findLines(detector, page, closer)) };
}

const turnedOver = (line: Strip): Strip => ({ ...line, angle: line.angle + Math.PI, bend: -line.bend });

/** Text read the wrong way up gives few characters, and unsure ones. */
async function isUpsideDown(models: Models, image: GreyImage, lines: Strip[]): Promise<boolean> {
  const longest = [...lines].sort((a, b) => b.length - a.length).slice(0, 3 * LINES_TO_ORIENT);
  const legibility = async (line: Strip) =>
    sum((await readLine(models, image, line)).confidences.map((confidence) => confidence ** 4));
  let lead = 0;
  for (const line of longest) {
    const middle = { ...line, length: Math.min(line.length, 8 * line.thickness) };
    lead += (await legibility(turnedOver(middle))) - (await legibility(middle));
    if (Math.abs(lead) >= 15) break;
  }
  return lead > 0;
}

/** One unsure digit spoils a number, while words survive an unsure letter. */
function confidenceOf(text: string, confidences: number[]): number {
  const characters = text.replaceAll(' ', '');
  const ofDigits = confidences.filter(
    (_, at) => /\d/.test(characters.charAt(at)) && !/[a-z]/i.test(characters.charAt(at - 1)),
  );
  return ofDigits.length > 1 ? Math.min(...ofDigits) : sum(confidences) / confidences.length;
}

export async function readImage(photo: GreyImage): Promise<TextPage> {
  const models = await loadModels();
  const { image, lines, angle } = await locateText(models, photo);
  const alongPage = lines.filter((line) => Math.cos(line.angle - angle) > Math.SQRT1_2).slice(0, MOST_LINES);
  const upsideDown = await isUpsideDown(models, image, alongPage);

  const page: TextPage = [];
  for (const line of alongPage) {
    const { text, confidences } = await readLine(models, image, upsideDown ? turnedOver(line) : line);
    if (!text || sum(confidences) / confidences.length < LEAST_CONFIDENCE) continue;
    page.push({
      text,
      ...onPage(line, upsideDown ? angle + Math.PI : angle),
      width: line.length,
      height: line.thickness,
      slope: Math.tan(line.angle - angle),
      confidence: confidenceOf(text, confidences),
    });
  }
  return page;
}
