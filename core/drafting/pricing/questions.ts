import { formatNumber } from '../../money/format';
import type { Question } from '../../records/quote';
import type { Locale } from '../../text/locale';
import type { Task } from '../jobSheet';
import { append } from '../lazy';
import { phrasing } from '../phrasing';
import { capitalise, shortName } from '../priceBook/wording';
import { workOf } from '../priceBook/works';
import { spellFigure } from '../reading/figures';
import { shorten } from '../reading/ownWords';
import { withPlace } from './describe';
import { quantityText, type DraftLine } from './line';
import { heightQuestionId, productQuestionId, sizeQuestionId } from './sizeQuestions';

// Below this share of the total, a flag on the line costs the user less than a question.
const WORTH_ASKING = 0.08;
const LIKELY_HEIGHTS = [2, 2.5, 2.7, 3];

export const costOf = (lines: readonly DraftLine[]): number =>
  lines.reduce((sum, { line }) => sum + line.qty * line.unitPrice, 0);

export function nameOfTask({ workKey, wording }: Task, locale: Locale): string {
  const work = workOf(workKey);
  return capitalise(shorten(work && !wording ? shortName(work, locale) : wording, 80));
}

function questionId(task: Task, missing: NonNullable<DraftLine['missing']>): string {
  if (missing === 'height') return heightQuestionId(task);
  return missing === 'productSize' ? productQuestionId(task) : sizeQuestionId(task, missing);
}

function questionOn(id: string, { costing, missing }: DraftLine): Question {
  const { task, locale, usual } = costing;
  const text = phrasing(locale);
  const name = withPlace(nameOfTask(task, locale), shorten(task.place, 60));
  if (missing === 'height' || !missing) {
    return {
      id,
      text:
        costing.work?.shape === 'walls' &&
        task.measures.some((measure) => 'width' in measure && measure.width)
          ? text.askCeilingHeight
          : text.askHeight(name),
      likelyAnswers: LIKELY_HEIGHTS.map((height) => `${formatNumber(height, locale)} m`),
      photoKey: null,
    };
  }
  if (missing === 'productSize') {
    const [value = 1, unit = null] = costing.work?.size ?? [];
    const likely = new Set([0.7, 1, 1.3, 1.7].map((factor) => Math.round(value * factor)));
    const likelyAnswers = [...likely].map((size) =>
      spellFigure({ type: 'rating', value: size, unit }, locale),
    );
    return { id, text: (unit === 'kw' ? text.askOutput : text.askSize)(name), likelyAnswers, photoKey: null };
  }
  if (missing === 'lot') return { id, text: text.askExtent(name), likelyAnswers: [], photoKey: null };
  const ask =
    {
      m2: text.askArea,
      m: text.askLength,
      m3: text.askVolume,
      h: text.askTime,
      day: text.askTime,
      week: text.askTime,
    }[missing as string] ?? text.askCount;
  const likely = new Set([0.5, 1, 1.5, 2].map((factor) => Math.ceil(usual(missing) * factor)));
  return {
    id,
    text: ask(name),
    likelyAnswers: [...likely].map((value) => quantityText(value, missing, locale)),
    photoKey: null,
  };
}

/** One question for each missing measure that weighs on the price, the costliest first. */
export function measureQuestions(lines: readonly DraftLine[]): Question[] {
  const byQuestion = new Map<string, DraftLine[]>();
  for (const line of lines) {
    const { missing, costing } = line;
    if (missing) append(byQuestion, questionId(costing.task, missing), line);
  }
  const least = WORTH_ASKING * costOf(lines);
  return [...byQuestion]
    .map(([id, affected]) => ({
      id,
      cost: costOf(affected),
      main: affected.reduce((a, b) => (costOf([b]) > costOf([a]) ? b : a)),
    }))
    .filter(({ cost }) => cost >= least)
    .sort((a, b) => b.cost - a.cost)
    .map(({ id, main }) => questionOn(id, main));
}
