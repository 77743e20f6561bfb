import type { Task } from '../jobSheet';
import { lazy } from '../lazy';
import type { LearnedReading } from '../learned/readByNetwork';
import { chanceFrom } from '../weigher';
import { differences, extentOf, withAspects, type Aspect } from './aspects';
import { findsFactor, findsSupplier, followsFrom } from './concessions';
import { evidenceOn, type Matter } from './evidence';
import { lossesIn } from './lostWork';
import { overlap, pairIn, passagesOf, type Passage } from './passages';
import { rulesKnowBetter } from './safeguards';
import { isSurplus } from './surplusWork';
import weights from './weights.json';

/** The rules stand unless the network is this likely to be right. What they find in a few words is seldom wrong, and in a long text often. */
const chanceToOverrule = (words: number, found: number) =>
  words > 150 ? 0.4 : found === 0 || words > 22 ? 0.7 : words > 14 ? 0.88 : 0.97;

// Work that one reader found and that is left out is shown to the user, if it is at least this likely to be real.
const DOUBT_FOR_RULES = 0.08;
const DOUBT_FOR_NETWORK = 0.4;

/** One reader's measure may not suit the other's work or price. The task is then taken whole from one of them. */
function settle(ruled: Task, learned: Task, won: readonly Aspect[]): Task {
  // Rules that missed a task's measure have cut its words in the wrong place.
  const isMiscut =
    won.includes('extent') &&
    !differences(ruled, learned).includes('work') &&
    ruled.replaces === learned.replaces &&
    !ruled.price;
  const mixed = {
    ...withAspects(ruled, learned, isMiscut ? [...won, 'work'] : won),
    vatRate: learned.vatRate ?? ruled.vatRate,
  };
  const measurer = won.includes('extent') ? learned : ruled;
  if (extentOf(mixed) === extentOf(measurer) || mixed.price?.per === 'lot') return mixed;
  return won.includes('work') ? learned : measurer;
}

/** The rules' tasks, each with the steps that follow it as its parts. */
function partsByWhole(tasks: readonly Task[]): Map<Task, Task[]> {
  const wholes = new Map<Task, Task[]>();
  let parts: Task[] = [];
  for (const task of tasks) {
    if (task.isPart) parts.push(task);
    else wholes.set(task, (parts = []));
  }
  return wholes;
}

const isSameWork = (kept: Task, other: Task) =>
  overlap(kept.namedAt, other.namedAt) ||
  ((kept.workKey ?? kept) === other.workKey && kept.place === other.place);

/** Takes what both readers agree on, and the likelier reading wherever they differ. */
export function judge(
  allRuled: readonly Task[],
  reading: LearnedReading,
): { tasks: Task[]; doubtful: Task[] } {
  const parts = partsByWhole(allRuled);
  const wholes = [...parts.keys()];
  const withParts = (whole: Task, settled = whole) => [settled, ...(parts.get(whole) ?? [])];
  const toOverrule = chanceToOverrule(reading.words.length, wholes.length);
  const passages = passagesOf({ ruled: wholes, learned: reading.tasks });
  const evidence = lazy((passage: Passage) => evidenceOn(passage, wholes, reading));
  const chanceOn = (matter: Matter, passage: Passage) => chanceFrom(weights, evidence(passage)(matter));
  const wouldLoseWork = lossesIn(reading, wholes);
  const chanceOfTasks = lazy((passage: Passage) =>
    wouldLoseWork(passage) || isSurplus(passage, reading, parts) ? 0 : chanceOn('tasks', passage),
  );
  const overruled = passages.filter((passage) => !pairIn(passage) && chanceOfTasks(passage) > toOverrule);
  const doubtful: Task[] = [];

  const tasks = passages.flatMap((passage, at) => {
    const { ruled, learned } = passage;
    const pair = pairIn(passage);
    if (pair) {
      const neighbours = overruled.filter(
        (other) => other === passages[at - 1] || other === passages[at + 1],
      );
      const wins = (aspect: Aspect) => {
        if (rulesKnowBetter(aspect, pair.ruled, pair.learned, reading)) return false;
        if (followsFrom(neighbours, aspect, pair.ruled, pair.learned)) return true;
        const hasWords =
          aspect === 'extent'
            ? findsFactor(pair.ruled, pair.learned)
            : aspect === 'scope' && findsSupplier(pair.learned, reading);
        return chanceOn(aspect, passage) > (hasWords ? 0.5 : toOverrule);
      };
      const won = differences(pair.ruled, pair.learned).filter(wins);
      return withParts(pair.ruled, settle(pair.ruled, pair.learned, won));
    }
    const chance = chanceOfTasks(passage);
    if (chance > toOverrule) {
      if (1 - chance > DOUBT_FOR_RULES) doubtful.push(...ruled);
      return learned;
    }
    if (chance > DOUBT_FOR_NETWORK) doubtful.push(...learned);
    return ruled.flatMap((task) => withParts(task));
  });
  return { tasks, doubtful: doubtful.filter((task) => !tasks.some((kept) => isSameWork(kept, task))) };
}
