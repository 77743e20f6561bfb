// Where the network's reading of a passage would drop work, whatever the judge would say.
import type { Measure, Task } from '../jobSheet';
import { PLAIN_ACTIONS } from '../language/ideaClasses';
import { lazy } from '../lazy';
import { isMeasure, isPrice, type Mark } from '../learned/piece';
import type { LearnedReading } from '../learned/readByNetwork';
import { coveredBy, ideasOfWork } from '../priceBook/patterns';
import { workOf } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { isA, isBreak, says } from '../reading/term';
import { measuredValues } from '../reading/unusedFigures';
import { extentOf } from './aspects';
import { overlap, positionOf, REACH, type Passage } from './passages';

const POSSIBLE_HEAD = 0.02;

/** The figures that count towards a task's line. */
function countedIn(task: Task): (number | null | undefined)[] {
  const extent = extentOf(task);
  const counts = (measure: Measure) =>
    extentOf({ ...task, measures: task.measures.filter((other) => other !== measure) }) !== extent;
  return [
    task.price?.euros,
    ...measuredValues({ ...task, measures: task.measures.filter(counts) }),
    ...task.measures.map(({ times }) => times),
  ];
}

/** The network's figures that count towards none of its lines. */
function lostMarks({ tasks, pieces, marks }: LearnedReading): Mark[] {
  const counted = new Set(tasks.flatMap(countedIn));
  const owned = new Set(pieces.flatMap((piece) => piece.marks));
  const restated = new Set(pieces.flatMap((piece) => piece.restated));
  return marks.filter(
    (mark) =>
      (isMeasure(mark) || isPrice(mark)) &&
      mark.value !== 1 &&
      !restated.has(mark) &&
      !(owned.has(mark) && counted.has(mark.value)),
  );
}

/** The network has put on no line a figure that both readers take for a measure or a price. */
function losesFigure({ ruled }: Passage, lost: readonly Mark[]): boolean {
  const figures = new Set(ruled.flatMap(countedIn));
  const spans = ruled.flatMap(({ saidAt }) => saidAt);
  return lost.some(({ value, words }) => figures.has(value) && overlap(words, spans));
}

/** « 24 lavandes, du paillage sur 30 m² »: the network multiplied one thing's area by another's count. */
function losesCount({ ruled }: Passage, { pieces }: LearnedReading): boolean {
  const counts = ruled.map(({ measures }) => quantityOf(measures, 'u')?.value);
  const spans = ruled.flatMap(({ saidAt }) => saidAt);
  return pieces.some(
    ({ marks, unit }) =>
      unit === 'm2' &&
      marks.some(({ role }) => role === 'm2') &&
      marks.some(({ role, value, words }) => role === 'u' && counts.includes(value) && overlap(words, spans)),
  );
}

/** « à poncer et cirer »: the network ran an action into a task whose estimate does not cover it. */
function losesAction(
  { ruled, learned }: Passage,
  { pieces }: LearnedReading,
  allRuled: readonly Task[],
): boolean {
  const [task] = ruled;
  if (!task || learned.length > 0) return false;
  const own = workOf(task.workKey);
  return pieces.some(({ name, head, work, marks }) => {
    if (Math.abs(head.start - positionOf(task)) > REACH) return false;
    const verbs = name.filter(({ term }) => term.kind === 'action');
    const [verb] = verbs.filter((word) => overlap([word], task.namedAt));
    const isOnlyVerb = verbs.every((word) => overlap([word], task.saidAt));
    const isItsOwn = overlap([head], task.saidAt) && !allRuled.some(({ workKey }) => workKey === work?.key);
    if (!verb || isOnlyVerb || isItsOwn || marks.some(isPrice)) return false;
    const isCovered = (idea: string) =>
      PLAIN_ACTIONS.has(idea) || !work || ideasOfWork(work).has(idea) || coveredBy(work).has(idea);
    return own?.unit === work?.unit && own?.trade === work?.trade && !verb.term.ideas.every(isCovered);
  });
}

/** « 5 ciboires, un lutrin à 640 € »: the network takes each item of a list for work, and yet makes fewer lines. */
function runsItemsTogether({ ruled }: Passage, { tagged }: LearnedReading): boolean {
  return ruled.every(({ workKey, namedAt, saidAt: [first] }) => {
    if (workKey) return false;
    const at = tagged.findIndex(({ word }) => word.start === first?.start);
    const before = tagged[at - 1]?.word.term;
    const opening = tagged[at]?.word.term;
    const isNamed = tagged.some(({ word, isHead }) => isHead > POSSIBLE_HEAD && overlap([word], namedAt));
    const isItem =
      isBreak(before) &&
      before?.raw !== '(' &&
      (isA(opening, 'action', 'number') || says(opening, 'indefinite'));
    return isItem && isNamed;
  });
}

/** « pareil dans le bureau »: the rules did the same words' work in two places, and the network saw no repeat. */
function losesRepeat({ ruled }: Passage, { pieces }: LearnedReading, allRuled: readonly Task[]): boolean {
  const isRepeated = (task: Task) =>
    allRuled.some(
      (other) =>
        other.place !== task.place &&
        other.workKey === task.workKey &&
        positionOf(other) === positionOf(task),
    );
  return ruled.every(isRepeated) && !pieces.some(({ isRepeat }) => isRepeat);
}

/** « TVA à 20 sur le matériel et 10 sur la pose »: the rules split a task, and its other half would stand alone. */
const losesHalf = ({ ruled }: Passage, _: LearnedReading, allRuled: readonly Task[]): boolean =>
  ruled.every((task) =>
    allRuled.some(
      (other) =>
        other.workKey === task.workKey &&
        other.scope !== task.scope &&
        other.vatRate !== task.vatRate &&
        positionOf(other) === positionOf(task),
    ),
  );

/** Tells of any passage whether the network's reading of it would lose work. */
export function lossesIn(reading: LearnedReading, allRuled: readonly Task[]): (passage: Passage) => boolean {
  const lost = lazy(() => lostMarks(reading));
  return (passage) =>
    passage.learned.length < passage.ruled.length &&
    (losesFigure(passage, lost()) ||
      [losesCount, losesAction, runsItemsTogether, losesRepeat, losesHalf].some((loses) =>
        loses(passage, reading, allRuled),
      ));
}
