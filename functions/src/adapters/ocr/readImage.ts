import { sumOf } from '../../../../core/receipts/scoring';
import type { TextPage } from '../../../../core/receipts/types';
import { onPage, type GreyImage, type Strip } from './greyImage';
import { locateText } from './locateText';
import { loadModels } from './models';
import { readLine, type LineText } from './readLine';

type Reader = (line: Strip, stretch: number) => Promise<LineText>;

const MOST_TRIALS = 12;
const DECISIVE_LEAD = 15;
/** The recogniser's time goes by a line's width; it still reads characters this narrow, for their height. */
const NARROWEST_PITCH = 0.36;
/** In line heights, about 4,000 characters: it bounds the time that one page can take. */
const MOST_TEXT = 1500;
const LINES_AT_EACH_END = 15;
const SURE = 0.9;
const NOISE = 0.5;

const turnedOver = (line: Strip): Strip => ({ ...line, angle: line.angle + Math.PI, bend: -line.bend });
const meanConfidence = ({ confidences }: LineText): number => sumOf(confidences) / confidences.length || 0;
const legibility = ({ confidences }: LineText): number =>
  sumOf(confidences.map((confidence) => confidence ** 4));

/** Tries the longest lines both ways up: the wrong way gives few characters, and unsure ones. */
async function sampleText(read: Reader, lines: Strip[]): Promise<{ upsideDown: boolean; pitch: number }> {
  let lead = 0;
  let length = 0;
  let characters = 1;
  for (const line of [...lines].sort((a, b) => b.length - a.length).slice(0, MOST_TRIALS)) {
    const middle = { ...line, length: Math.min(line.length, 7 * line.thickness) };
    const [upright, turned] = [await read(middle, 1), await read(turnedOver(middle), 1)];
    lead += legibility(turned) - legibility(upright);
    if (Math.max(meanConfidence(upright), meanConfidence(turned)) < SURE) continue;
    length += middle.length / middle.thickness;
    characters += Math.max(upright.text.length, turned.text.length);
    if (Math.abs(lead) >= DECISIVE_LEAD) break;
  }
  return { upsideDown: lead > 0, pitch: length / characters };
}

/** One unsure digit spoils a number, while words survive an unsure letter. */
function confidenceOf(line: LineText): number {
  const digits = [...line.text.replaceAll(' ', '').matchAll(/\d(?=[\d.,])|(?<=[\d.,])\d/g)];
  return digits.length > 0
    ? Math.min(...digits.map(({ index }) => line.confidences[index]!))
    : meanConfidence(line);
}

/** Reads a line squeezed, which is quick, then again stretched if it is unsure. */
async function readCarefully(read: Reader, line: Strip, pitch: number): Promise<LineText> {
  const stretch = Math.max(0.65, Math.min(1.1, NARROWEST_PITCH / pitch));
  const quick = await read(line, stretch);
  if (confidenceOf(quick) >= SURE || !quick.text) return quick;
  const slow = await read(line, 1.35 * stretch);
  return confidenceOf(slow) > confidenceOf(quick) ? slow : quick;
}

/** Of a crowded page, the top, the bottom, then the shortest lines: the rest is descriptions and terms of sale. */
function worthReading(lines: Strip[]): Strip[] {
  const lengthOf = ({ length, thickness }: Strip) => length / thickness;
  const middle = lines.slice(LINES_AT_EACH_END, -LINES_AT_EACH_END).sort((a, b) => lengthOf(a) - lengthOf(b));
  const ends = [...lines.slice(0, LINES_AT_EACH_END), ...lines.slice(LINES_AT_EACH_END + middle.length)];
  let room = MOST_TEXT;
  return [...ends, ...middle].filter((line) => (room -= lengthOf(line)) > 0);
}

export async function readImage(photo: GreyImage): Promise<TextPage> {
  const models = await loadModels();
  const { image, lines, angle } = await locateText(models.detector, photo);
  const read: Reader = (line, stretch) => readLine(models, image, line, stretch);
  const alongPage = lines.filter((line) => Math.cos(line.angle - angle) > Math.SQRT1_2);
  const { upsideDown, pitch } = await sampleText(read, alongPage);

  const page: TextPage = [];
  for (const line of worthReading(alongPage)) {
    const found = await readCarefully(read, upsideDown ? turnedOver(line) : line, pitch);
    if (meanConfidence(found) < NOISE) continue;
    page.push({
      text: found.text,
      ...onPage(line, upsideDown ? angle + Math.PI : angle),
      width: line.length,
      height: line.thickness,
      slope: Math.tan(line.angle - angle),
      confidence: confidenceOf(found),
    });
  }
  return page;
}
