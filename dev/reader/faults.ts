// How far some tasks are from the labelled ones. One fault is about one line that the user would have to mend.
import type { Task } from '../../core/drafting/jobSheet';
import { differences } from '../../core/drafting/judging/aspects';
import { shareWords } from '../../core/drafting/judging/passages';
import { allInPrice, workOf } from '../../core/drafting/priceBook/works';
import { gap } from '../../core/drafting/reading/term';
import { fold } from '../../core/text/search';

const LOST = 1.6;

const stemsOf = (words: string) => new Set(fold(words).match(/\b[a-z]{4}/g));

function unlikeness(wording: string, right: string): number {
  const [some, others] = [stemsOf(wording), stemsOf(right)];
  return 1 - (2 * [...some].filter((stem) => others.has(stem)).length) / (some.size + others.size || 1);
}

function faultOfWork(task: Task, right: Task): number {
  const [work, wanted] = [workOf(task.workKey), workOf(right.workKey)];
  const ofWords = right.wording
    ? 0.7 * unlikeness(task.wording || task.details, right.wording)
    : task.wording
      ? 0.1
      : 0;
  // A stated price leaves only the wording to go wrong.
  if (work === wanted || (right.price && (task.wording || task.includes.length > 0))) return ofWords;
  const isNear =
    work &&
    work.unit === wanted?.unit &&
    work.trade === wanted.trade &&
    gap(allInPrice(work), allInPrice(wanted)) < 0.5;
  return isNear ? 0.03 + ofWords : 0.7 + ofWords;
}

function faultOfPair(task: Task, right: Task): number {
  const costs = {
    work: faultOfWork(task, right),
    extent: right.price?.per === 'lot' ? 0.1 : 1,
    price: 1,
    scope: right.price ? 0.3 : 0.7,
  };
  return Math.min(
    differences(task, right).reduce((sum, aspect) => sum + costs[aspect], 0),
    2.4,
  );
}

export function faultsOf(tasks: readonly Task[], labelled: readonly Task[]): number {
  const pairs = tasks
    .flatMap((task) =>
      labelled
        .filter((right) => shareWords(task, right) || (task.workKey ?? task) === right.workKey)
        .map((right) => ({ task, right, fault: faultOfPair(task, right) })),
    )
    .sort((a, b) => a.fault - b.fault);
  const [added, lost] = [new Set(tasks), new Set(labelled)];
  let faults = 0;
  for (const { task, right, fault } of pairs)
    if (added.has(task) && lost.delete(right) && added.delete(task)) faults += fault;
  return [...added].reduce(
    (sum, { workKey, price }) => sum + ((workKey ?? price) ? 1 : 0.5),
    faults + LOST * lost.size,
  );
}
