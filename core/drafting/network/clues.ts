// What the network is told beside the words themselves. Training and reading both take it from here.
import { FITS, fittingWorks, FULL_FIT } from '../priceBook/patterns';
import { workOf, type Work } from '../priceBook/works';
import type { Hint } from './hints';
import type { Mention } from '../learned/piece';
import { isA } from '../reading/term';
import type { Word } from '../learned/words';

// In words, either way.
const NEARBY = 25;

export function ideasIn(words: readonly Word[]): Set<string> {
  const said = new Set<string>();
  for (const { term } of words) for (const { ideas } of term.senses) for (const idea of ideas) said.add(idea);
  return said;
}

const near = ({ index }: Word, words: readonly Word[]) =>
  words.slice(Math.max(0, index - NEARBY), index + NEARBY);

/** The trade words around a mention: « dalle » is not the same among tiles and among joists. */
export const topicOf = ({ head }: Mention, words: readonly Word[]): Word[] =>
  near(head, words).filter(
    ({ term, start }) => term.start === start && isA(term, 'thing', 'action', 'place', 'state'),
  );

/** The works that a mention's words call for, with the rules' own choice in a degree of its own. */
export function fitsOf(
  { head, name }: Mention,
  words: readonly Word[],
  hints: readonly Hint[],
): Map<Work, number> {
  const fits = fittingWorks({ head: ideasIn([head]), name: ideasIn(name), near: ideasIn(near(head, words)) });
  const chosen = workOf(hints[head.index]?.task?.workKey ?? null);
  const work = workOf(chosen?.removes ?? null) ?? chosen;
  if (work) fits.set(work, FITS + Number(fits.has(work)) + Number((fits.get(work) ?? 0) >= FULL_FIT));
  return fits;
}

export function cluesOfMention({ head, marks }: Mention, hints: readonly Hint[]): string[] {
  const task = hints[head.index]?.task;
  const ruled = task && [
    task.scope,
    workOf(task.workKey)?.removes ? 'remove' : task.replaces ? 'replace' : 'fit',
    `known:${task.workKey !== null}:${task.wording === ''}`,
    `several:${task.isSeveral}:${task.measures.length > 0}`,
  ];
  return [
    ...new Set(marks.map(({ role }) => `has:${role}`)),
    ...(ruled ?? []).map((clue) => `ruled:${clue}`),
  ];
}
