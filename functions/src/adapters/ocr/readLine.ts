import { stretchContrast, unroll, type GreyImage, type Strip } from './greyImage';
import type { Models } from './models';

export interface LineText {
  text: string;
  /** Of each character, from 0 to 1. */
  confidences: number[];
}

const LINE_HEIGHT = 48;
const LONGEST_LINE = 2400;
/** Trained mostly on Chinese, the recogniser seldom ranks a space first; a hint of one is enough. */
const HINT_OF_SPACE = 0.05;
const LATIN = /^[!-~£°²×À-ÿ]$/;

let latinClasses: number[] | undefined;

export async function readLine(
  { recogniser, characters }: Models,
  image: GreyImage,
  line: Strip,
  stretch: number,
): Promise<LineText> {
  const width = Math.min(
    LONGEST_LINE,
    Math.ceil((stretch * LINE_HEIGHT * line.length) / line.thickness / 8 + 1) * 8,
  );
  const scores = await recogniser(stretchContrast(unroll(image, line, width, LINE_HEIGHT)));
  latinClasses ??= characters.flatMap((character, index) => (LATIN.test(character) ? [index] : []));

  let text = '';
  const confidences: number[] = [];
  let previous = 0;
  let spaceBefore = false;
  for (let step = 0; step < scores.length; step += characters.length) {
    let best = 0;
    for (const index of latinClasses) if (scores[step + index]! > scores[step + best]!) best = index;
    const score = scores[step + best]!;
    // One character may span several steps.
    if (best !== 0 && best === previous) confidences.push(Math.max(score, confidences.pop() ?? 0));
    else if (best !== 0) {
      text += (spaceBefore ? ' ' : '') + characters[best];
      confidences.push(score);
      spaceBefore = false;
    }
    if (best === 0 && scores[step + characters.length - 1]! >= HINT_OF_SPACE) spaceBefore = true;
    previous = best;
  }
  return { text: text.trim(), confidences };
}
