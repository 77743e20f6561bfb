import type { Task } from '../jobSheet';
import type { Span } from '../language/tokens';
import type { LearnedReading } from '../learned/readByNetwork';
import type { Tagged } from '../network/tagWords';
import { differences } from './aspects';

/** What each reader made of the same words. Either may have made nothing. */
export interface Passage {
  ruled: Task[];
  learned: Task[];
}

// In characters: two tasks named further apart are not compared.
export const REACH = 250;

export function overlap(some: readonly Span[], others: readonly Span[]): boolean {
  for (const { start, end } of some)
    for (const other of others) if (other.start < end && start < other.end) return true;
  return false;
}

export const positionOf = ({ namedAt, saidAt }: Task): number => (namedAt[0] ?? saidAt[0])?.start ?? 0;

/** What the network made one of its tasks from. */
export function pieceOf(task: Task, { pieces }: LearnedReading) {
  const position = positionOf(task);
  return pieces.find(({ head }) => head.start === position);
}

/** The words that stand between two positions in the text, even in part. */
export function taggedWithin({ tagged }: LearnedReading, from: number, to: number): Tagged[] {
  const firstThat = (holds: (word: Span) => boolean) => {
    let low = 0;
    let high = tagged.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (holds(tagged[middle]?.word ?? { start: to, end: to })) high = middle;
      else low = middle + 1;
    }
    return low;
  };
  return tagged.slice(
    firstThat(({ end }) => end > from),
    firstThat(({ start }) => start >= to),
  );
}

export const shareWords = (one: Task, other: Task): boolean =>
  overlap(one.namedAt, other.saidAt) || overlap(other.namedAt, one.saidAt);

/** Gathers tasks that are tied to one another, directly or through others. */
function gather({ ruled, learned }: Passage, areTied: (one: Task, other: Task) => boolean): Passage[] {
  let passages = ruled.map((task): Passage => ({ ruled: [task], learned: [] }));
  for (const task of learned) {
    const isTied = (other: Task) =>
      Math.abs(positionOf(task) - positionOf(other)) < REACH && areTied(other, task);
    const tied = passages.filter((passage) => passage.ruled.some(isTied));
    passages = passages.filter((passage) => !tied.includes(passage));
    passages.push(merge([...tied, { ruled: [], learned: [task] }]));
  }
  return passages;
}

const merge = (passages: readonly Passage[]): Passage => ({
  ruled: passages.flatMap(({ ruled }) => ruled).sort((a, b) => positionOf(a) - positionOf(b)),
  learned: passages.flatMap(({ learned }) => learned).sort((a, b) => positionOf(a) - positionOf(b)),
});

/** Takes out the pairs of tasks that have one work, quantity and price. */
function pairTwins({ ruled, learned }: Passage): { twins: Passage[]; rest: Passage } {
  const left: Task[] = [...learned];
  const twins: Passage[] = [];
  const unpaired = ruled.filter((task) => {
    const isTwin = (other: Task) =>
      shareWords(task, other) &&
      task.workKey === other.workKey &&
      task.includes.length === other.includes.length &&
      differences(task, other).every((aspect) => aspect === 'work' || aspect === 'scope');
    const twin = left.find((other) => task.scope === other.scope && isTwin(other)) ?? left.find(isTwin);
    if (twin) twins.push({ ruled: [task], learned: left.splice(left.indexOf(twin), 1) });
    return !twin;
  });
  return { twins, rest: { ruled: unpaired, learned: left } };
}

/** As many tasks on each side are judged pair by pair, unless a price would then be lost or charged twice. */
function inOrder({ ruled, learned }: Passage): Passage[] {
  const isPriceMoved = ruled.some(({ price }, at) =>
    learned.some(
      (other, position) =>
        position !== at &&
        price &&
        price.euros === other.price?.euros &&
        price.euros !== learned[at]?.price?.euros,
    ),
  );
  if (ruled.length !== learned.length || isPriceMoved) return [{ ruled, learned }];
  return ruled.map((task, at) => ({ ruled: [task], learned: learned.slice(at, at + 1) }));
}

/** The two readings of one task, if that is what a passage holds. */
export const pairIn = ({ ruled: [ruled, second], learned: [learned, other] }: Passage) =>
  ruled && learned && !second && !other ? { ruled, learned } : null;

/** Sets the two readers' tasks side by side, in the order of the text. */
export function passagesOf(whole: Passage): Passage[] {
  const { twins, rest } = pairTwins(whole);
  // One price must not end on a line of each reader.
  const byWords = gather(
    rest,
    (one, other) => shareWords(one, other) || (one.price?.euros ?? NaN) === other.price?.euros,
  );
  const isOneSided = ({ ruled, learned }: Passage) => ruled.length === 0 || learned.length === 0;
  // Work that is named twice may be taken at its first mention by one reader, and at its second by the other.
  const byWork = gather(
    merge(byWords.filter(isOneSided)),
    (one, other) => (one.workKey ?? one) === other.workKey || whole.ruled.length + whole.learned.length === 2,
  );
  const rankOf = ({ ruled: [first], learned }: Passage) =>
    first
      ? whole.ruled.indexOf(first)
      : whole.ruled.findLastIndex((task) => learned.every((own) => positionOf(task) <= positionOf(own))) +
        0.5;
  return [...twins, ...[...byWords.filter((passage) => !isOneSided(passage)), ...byWork].flatMap(inOrder)]
    .map((passage) => ({ passage, rank: rankOf(passage) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ passage }) => passage);
}
