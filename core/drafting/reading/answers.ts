import type { Locale } from '../../text/locale';
import type { Answer, Measure, Task } from '../jobSheet';
import { hasWords } from '../language/figureWords';
import { languageOf } from '../language/tokens';
import { workOf } from '../priceBook/works';
import { convertedTime, quantityOf } from '../pricing/quantity';
import { heightQuestionId, productQuestionId, sizeQuestionId } from '../pricing/sizeQuestions';
import { UNITS, type Unit } from '../units';
import { spellFigure } from './figures';
import { fromFloorArea } from './floorArea';
import { termsOf } from './group';
import { inMetres } from './lengths';
import { isAmount, readMeasures } from './measures';
import { forEachRoom } from './perRoom';
import type { Phrase } from './phrases';
import { phrasesOf } from './readByRules';
import { withHeight } from './rooms';
import { loneSide } from './sizes';
import { figuresOf, isFigure, type Scalar, type Term } from './term';

function withAnsweredHeight(task: Task, phrases: Phrase[]): Task {
  const sides = termsOf({ phrases }).flatMap(({ figure }): Scalar[] => {
    if (figure?.type === 'size') return figure.sides;
    return figure?.type === 'bare' ? [{ value: figure.value, unit: null, axis: null }] : [];
  });
  const side = sides.find(({ axis }) => axis === 'height') ?? sides.at(-1);
  if (!side?.value) return task;
  const [height = null] = inMetres([{ ...side, axis: 'height' }], { work: null, noun: undefined });
  return { ...task, measures: withHeight(task.measures, height) };
}

/** What an answer with no unit comes to: « 12 + 9 », « entre 20 et 25 », « une ». */
function plainValueOf(phrases: Phrase[]): number {
  const terms = termsOf({ phrases });

  const isValue = (term: Term) =>
    isFigure(term, 'bare', 'count', 'size') && loneSide(term.figure)?.axis !== 'height';
  const values = phrases.flatMap((phrase) => phrase.terms.find(isValue)?.figure?.value ?? []);
  if (values.length === 0) return terms.some(({ raw }) => /^une?$/i.test(raw)) ? 1 : 0;
  const isSum =
    phrases.slice(1).every(({ link }) => ['plus', 'and', 'comma'].includes(link)) &&
    !hasWords(terms, 'opensRange');
  return isSum ? values.reduce((sum, part) => sum + part) : Math.max(...values);
}

function withSize(task: Task, unit: Unit, phrases: Phrase[], locale: Locale): Task {
  const work = workOf(task.workKey);
  const terms = termsOf({ phrases });
  const { measures, isFloorArea } = readMeasures(
    phrases,
    work,
    phrases.flatMap(({ mentions }) => mentions),
  );
  const gives = (candidate: readonly Measure[]) => quantityOf(candidate, unit, work?.shape) !== null;
  if (isFloorArea && (work?.shape === 'walls' || work?.shape === 'perimeter'))
    return { ...task, ...fromFloorArea(measures, locale) };
  if (gives(measures) || (unit === 'lot' && measures.length > 0))
    return { ...task, measures: forEachRoom(measures, terms) };
  const time = convertedTime(measures, unit);
  if (time) return { ...task, measures: [{ value: time.value, unit, times: 1 }] };
  const value = terms.some((term) => isFigure(term, 'amount')) ? 0 : plainValueOf(phrases);
  if (value === 0) return task;

  // After a length, a lone figure is the missing width, unless it is too large to be one.
  const [size] = figuresOf(terms, 'size');
  const [width = value] = inMetres(size?.sides ?? [], { work, noun: undefined });
  const widened = task.measures.map((measure) =>
    isAmount(measure) || (!size && width > measure.length)
      ? measure
      : { ...measure, width: measure.width ?? width },
  );
  return {
    ...task,
    measures: gives(widened)
      ? widened
      : [...task.measures, { value, unit: unit === 'lot' ? 'u' : unit, times: 1 }],
  };
}

/** « 4 sur 3 », « 12 kW », or a lone figure in the unit that was asked for. */
function withProductSize(task: Task, phrases: Phrase[], locale: Locale): Task {
  const figure = termsOf({ phrases }).findLast((term) => term.figure)?.figure;
  if (!figure) return task;
  const isLone = figure.type === 'bare' || (figure.type === 'amount' && figure.unit === 'm2');
  const unit = figure.type === 'bare' ? (workOf(task.workKey)?.size?.[1] ?? null) : 'm2';
  const size = spellFigure(isLone ? { type: 'rating', value: figure.value, unit } : figure, locale);
  return { ...task, phrases: [], details: [task.details, size].filter(Boolean).join(', ') };
}

/** Gives each task the measure that an answer supplies. An answer with no figure leaves the assumption flagged. */
export function applyAnswers(tasks: readonly Task[], answers: readonly Answer[], locale: Locale): Task[] {
  return answers.reduce(
    (current, { questionId, answer }) => {
      const phrases = phrasesOf(answer, languageOf(answer, locale));
      const unit = UNITS.find((candidate) => questionId.startsWith(`size:${candidate}:`));
      return current.map((task) => {
        if (questionId === heightQuestionId(task)) return withAnsweredHeight(task, phrases);
        if (questionId === productQuestionId(task)) return withProductSize(task, phrases, locale);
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
