// Where the network's reading of a task needs less proof than usual.
import type { Task } from '../jobSheet';
import type { LearnedReading } from '../learned/readByNetwork';
import { measuredValues } from '../reading/unusedFigures';
import { extentOf, type Aspect } from './aspects';
import { pieceOf, type Passage } from './passages';

const NAMES_CLIENT = /^(client|clt|cust|owner|propri)/;
const SAYS_EACH = /\b(x|each|both|per|par|chaque|chacune?|fois)\b|×/i;

/** "9 rooms x 2 each": the network has the rules' measure, and a factor for it that they passed over. */
export function findsFactor(ruled: Task, learned: Task): boolean {
  const [{ times = 1 } = {}, second] = learned.measures;
  return (
    SAYS_EACH.test(`${ruled.sourceWords} ${learned.sourceWords}`) &&
    times > 1 &&
    !second &&
    ruled.measures.length === 1 &&
    extentOf(learned) === times * (extentOf(ruled) ?? 0)
  );
}

/** "doors and hinges bought by customer" */
export const findsSupplier = (learned: Task, reading: LearnedReading): boolean =>
  learned.scope === 'fitOnly' &&
  !!pieceOf(learned, reading)?.marks.some(
    ({ role, words }) => role === 'theirs' && words.some(({ folded }) => NAMES_CLIENT.test(folded)),
  );

/** A figure must not be lost with a task that was dropped beside this one, nor counted again in one that was added. */
export function followsFrom(
  overruled: readonly Passage[],
  aspect: Aspect,
  ruled: Task,
  learned: Task,
): boolean {
  const figuresIn = (tasks: readonly Task[]) =>
    tasks.flatMap((task) =>
      aspect === 'extent' ? measuredValues(task) : aspect === 'price' ? [task.price?.euros] : [],
    );
  const onlyIn = (some: readonly Task[], others: readonly Task[]) =>
    figuresIn(some).filter((value) => value && value !== 1 && !figuresIn(others).includes(value));
  return overruled.some(
    (beside) =>
      onlyIn([learned], [ruled]).some((value) => onlyIn(beside.ruled, beside.learned).includes(value)) ||
      onlyIn([ruled], [learned]).some((value) => onlyIn(beside.learned, beside.ruled).includes(value)),
  );
}
