// What the judge is told of a disagreement. It has learnt what each clue weighs.
import type { Task } from '../jobSheet';
import { lazy } from '../lazy';
import { isMeasure, isPrice, type Mark } from '../learned/piece';
import type { LearnedReading } from '../learned/readByNetwork';
import { ideasIn } from '../network/clues';
import type { Tagged } from '../network/tagWords';
import { coveredBy, fittingWorks } from '../priceBook/patterns';
import { allInPrice, isSiteCost, workOf } from '../priceBook/works';
import { usedValues } from '../reading/unusedFigures';
import { extentOf, type Aspect } from './aspects';
import { overlap, pieceOf, positionOf, taggedWithin, type Passage } from './passages';

/** `tasks` is a disagreement on which tasks there are. */
export type Matter = Aspect | 'tasks';

// In characters.
const NEARBY = 200;
const THRESHOLDS = [0.002, 0.02, 0.1, 0.3, 0.5, 0.7, 0.85, 0.95, 0.99, 0.998];

const clamp = (value: number, most: number) => Math.max(-most, Math.min(most, Math.round(value)));

// The same few clues come back in every passage, so each is spelt once.
const under = lazy((heading: string) => lazy((clue: string | number) => `${heading}:${clue}`));

/** A chance as one clue for each threshold passed, so that neighbouring chances weigh alike. */
const degrees = (name: string, chance: number) =>
  THRESHOLDS.filter((least) => (least < 0.5 ? chance < least : chance > least)).map(under(name));

export const figuresOf = (task: Task): number[] =>
  usedValues(task).filter((value): value is number => !!value && value !== 1);

const isUsedBy = (tasks: readonly Task[], value: number) =>
  tasks.some((task) => usedValues(task).includes(value));

/** Whether a task is believable in itself, beside the others of its reading and beside those of the other. */
function ofTask(
  task: Task,
  all: readonly Task[],
  rivals: readonly Task[],
  named: readonly Tagged[],
): string[] {
  const work = workOf(task.workKey);
  const extent = extentOf(task);
  const { price, wording, measures } = task;
  const position = positionOf(task);
  const isNear = (other: Task) => other !== task && Math.abs(positionOf(other) - position) < NEARBY;
  const others = all.filter(isNear);
  const works = others.map(({ workKey }) => workOf(workKey)).filter((other) => other !== null);
  const said = ideasIn(named.map(({ word }) => word));
  const ideas = [...said];
  const figures = figuresOf(task);
  const fits = fittingWorks({ head: said, name: said, near: said });
  const nearRivals = rivals.filter(isNear);
  const rate =
    work &&
    price &&
    (price.per === 'lot'
      ? price.euros / (extent ?? work.usual ?? 1)
      : price.per === work.unit && price.euros);
  return [
    `kind:${!work ? 'unknown' : wording ? 'near' : work.removes ? 'removal' : isSiteCost(work) ? work.key : 'listed'}`,
    `extent:${extent === null ? 'missing' : Math.min(measures.length, 3)}:${work?.unit === 'u'}`,
    `size:${extent && work?.usual ? clamp(Math.log(extent / work.usual), 3) : 'none'}`,
    `price:${rate ? clamp(Math.log(rate / allInPrice(work)), 3) : price?.per}`,
    `priced:${price !== null}:${others.some((other) => other.price)}`,
    `scope:${task.scope}`,
    `wording:${clamp(wording.length / 25, 4)}`,
    `trade:${works.length > 0 && works.some((other) => other.trade === work?.trade)}:${works.length > 0}`,
    `twice:${works.some((other) => other === work)}`,
    `covered:${works.some((other) => ideas.some((idea) => coveredBy(other).has(idea)))}`,
    `times:${measures.some(({ times }) => times < 0)}:${measures.some(({ times }) => times > 1)}`,
    `includes:${task.includes.length > 0}`,
    `ownFigures:${Math.min(figures.filter((value) => !isUsedBy(nearRivals, value)).length, 2)}`,
    `sharedFigures:${figures.some((value) => isUsedBy(others, value))}`,
    `fit:${work && Math.floor((fits.get(workOf(work.removes ?? null) ?? work) ?? -1) / 9)}`,
    `fitting:${Math.min(Math.round(Math.log2(fits.size + 0.5)), 3)}`,
    `key:${work?.key}`,
    ...named.map(({ word: { term } }) => `named:${term.kind}:${term.isGuessed}`),
  ];
}

/** How sure the network is of what it made of a task. */
function ofSureness(
  matter: Matter,
  task: Task,
  rivals: readonly Task[],
  reading: LearnedReading,
  ofRoles: number,
): string[] {
  const piece = pieceOf(task, reading);
  if (!piece) return [];
  const { sureness, claims, chanceOf } = piece;
  const ofLinks = (isWanted: (mark: Mark) => boolean) =>
    Math.min(
      1,
      ...claims.filter(({ mark }) => isWanted(mark)).map(({ chance }) => Math.max(chance, 1 - chance)),
    );
  const ofRival = Math.max(
    0,
    ...rivals.map(({ workKey }) => chanceOf(workOf(workKey)?.removes ?? workKey ?? 'unknown')),
  );
  const ofHead = piece.name.reduce((sum, { index }) => sum + (reading.tagged[index]?.isHead ?? 0), 0);
  const chances = {
    work: { work: sureness.work, rival: ofRival, operation: sureness.operation },
    extent: { links: ofLinks(isMeasure), roles: ofRoles, unmeasured: sureness.isUnmeasured },
    price: { links: ofLinks(isPrice), roles: ofRoles },
    scope: { share: sureness.share },
    tasks: { head: reading.tagged[piece.head.index]?.isHead, name: ofHead, work: sureness.work },
  }[matter];
  return [
    `repeat:${piece.isRepeat}`,
    `theirs:${piece.marks.some(({ role }) => role === 'theirs')}`,
    ...Object.entries(chances).flatMap(([name, chance]) => degrees(name, chance ?? 0)),
  ];
}

/** Gives the clues on each matter of a passage. */
export function evidenceOn(
  { ruled, learned }: Passage,
  allRuled: readonly Task[],
  reading: LearnedReading,
): (matter: Matter) => string[] {
  const spans = [...ruled, ...learned].flatMap(({ saidAt }) => saidAt);
  const from = Math.min(...spans.map(({ start }) => start));
  const to = Math.max(...spans.map(({ end }) => end));
  const around = taggedWithin(reading, from, to);
  const namedBy = lazy(({ namedAt }: Task) => around.filter(({ word }) => overlap([word], namedAt)));
  const numbers = around.filter(({ word }) => word.value !== null);
  const ofRoles = Math.min(1, ...numbers.map(({ figureRoles }) => Math.max(...figureRoles)));
  // The words that the network nearly took for heads.
  const isLeftOut = ({ word, isHead }: Tagged) =>
    isHead > 0.001 && !reading.pieces.some(({ head }) => head.index === word.index);
  const ofLeftOut = (task: Task) => [
    ...degrees(
      'leftOut',
      Math.max(
        0,
        ...around
          .filter((one) => overlap([one.word], task.saidAt) && isLeftOut(one))
          .map(({ isHead }) => isHead),
      ),
    ),
    ...degrees('excluded', Math.max(0, ...namedBy(task).map(({ roles }) => roles.at(-1) ?? 0))),
    `lead:${reading.words[(namedBy(task)[0]?.word.index ?? 0) - 1]?.term.ideas[0]}`,
    ...degrees('named', Math.max(0, ...namedBy(task).map(({ roles: [, name = 0] }) => name))),
  ];
  const pricesIn = (tasks: readonly Task[]) => tasks.filter(({ price }) => price).length;
  const first = ruled[0];
  const second = learned[0];
  const shared = [
    `count:${Math.min(ruled.length, 3)}:${Math.min(learned.length, 3)}`,
    `prices:${clamp(pricesIn(learned) - pricesIn(ruled), 1)}`,
    `job:${allRuled.length > 0}:${reading.tasks.length > 0}`,
    `length:${Math.round(Math.log2(Math.min(reading.words.length, 128)))}`,
    `same:${first?.workKey === second?.workKey}:${!!first?.wording}:${!!second?.wording}`,
    ...ruled.flatMap((task) => ofTask(task, allRuled, reading.tasks, namedBy(task)).map(under('ruled'))),
    ...learned.flatMap((task) => ofTask(task, reading.tasks, allRuled, namedBy(task))),
  ];
  return (matter) => {
    const clues = new Set([
      ...shared,
      ...learned.flatMap((task) => ofSureness(matter, task, ruled, reading, ofRoles)),
      ...(matter === 'tasks' ? ruled.flatMap(ofLeftOut) : []),
    ]);
    return [...clues].map(
      under(matter === 'tasks' ? (learned.length > ruled.length ? 'more' : 'fewer') : matter),
    );
  };
}
