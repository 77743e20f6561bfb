import type { Locale } from '../../text/locale';
import type { Answer, Measure, Task } from '../jobSheet';
import { METRES } from '../language/measureWords';
import { languageOf } from '../language/tokens';
import { workOf } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { heightQuestionId, sizeQuestionId } from '../pricing/sizeQuestions';
import { UNITS, type Unit } from '../units';
import { isAmount, readMeasures } from './measures';
import type { Phrase } from './phrases';
import { phrasesOf } from './readText';
import { withHeight } from './rooms';
import { fromFloorArea } from './floorArea';

const lastFigure = (phrases: readonly Phrase[]) =>
  phrases.flatMap(({ terms }) => terms).findLast(({ figure }) => figure)?.figure;

function withAnsweredHeight(task: Task, phrases: readonly Phrase[]): Task {
  const figure = lastFigure(phrases);
  if (!figure?.value) return task;
  const scale =
    METRES[(figure.type === 'size' && figure.sides[0]?.unit) || ''] ?? (figure.value > 30 ? 0.01 : 1);
  return { ...task, measures: withHeight(task.measures, figure.value * scale) };
}

function withSize(task: Task, unit: Unit, phrases: readonly Phrase[], locale: Locale): Task {
  const work = workOf(task.workKey);
  const { measures, isFloorArea } = readMeasures(
    phrases,
    work,
    phrases.flatMap(({ mentions }) => mentions),
  );
  const gives = (candidate: readonly Measure[], wanted = unit) =>
    quantityOf(candidate, wanted, work?.shape) !== null;
  if (isFloorArea && (work?.shape === 'walls' || work?.shape === 'perimeter'))
    return { ...task, ...fromFloorArea(measures, locale) };
  if (gives(measures) || (unit === 'lot' && measures.length > 0)) return { ...task, measures };

  // A lone figure is the missing width if a length was said before, and otherwise the quantity itself.
  const figure = lastFigure(phrases);
  const isOne = phrases.some(({ terms }) => terms.some(({ raw }) => /^une?$/i.test(raw)));
  const value = figure?.value ?? (isOne ? 1 : 0);
  const widened = task.measures.map((measure) =>
    isAmount(measure) ? measure : { ...measure, width: measure.width ?? value },
  );
  if (figure?.type === 'size' && gives(widened)) return { ...task, measures: widened };
  if (figure?.type === 'amount')
    return gives(measures, 'day') && unit === 'h'
      ? { ...task, measures: [{ value: value * 8, unit, times: 1 }] }
      : task;
  return value > 0 && figure?.type !== 'price'
    ? { ...task, measures: [...task.measures, { value, unit: unit === 'lot' ? 'u' : unit, times: 1 }] }
    : task;
}

/** Gives each task the measure that an answer supplies. An answer with no figure leaves the assumption flagged. */
export function applyAnswers(tasks: readonly Task[], answers: readonly Answer[], locale: Locale): Task[] {
  return answers.reduce(
    (current, { questionId, answer }) => {
      const phrases = phrasesOf(answer, languageOf(answer, locale));
      const unit = UNITS.find((candidate) => questionId.startsWith(`size:${candidate}:`));
      return current.map((task) => {
        if (questionId === heightQuestionId(task)) return withAnsweredHeight(task, phrases);
        const isAsked =
          unit &&
          questionId === sizeQuestionId(task, unit) &&
          !quantityOf(task.measures, unit, workOf(task.workKey)?.shape);
        return isAsked ? withSize(task, unit, phrases, locale) : task;
      });
    },
    [...tasks],
  );
}
