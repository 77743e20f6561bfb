import { lazy } from '../lazy';
import type { Mark } from '../learned/piece';
import { candidatesFor } from './linkClues';
import { gridOf, listOf } from './network';
import type { TaggedText } from './tagWords';
import { numbered } from './vocabulary';

/** For each head, the chance that each marked word around it is about its work, by the word's index. */
export async function linkWords(
  { network, hints, states }: TaggedText,
  heads: readonly number[],
  markAt: readonly (Mark | undefined)[],
): Promise<Map<number, number>[]> {
  const all = new Set(heads);
  const links = heads.map((head) => new Map([[head, 1]]));
  const pairs = heads.flatMap((head, rank) =>
    candidatesFor(head, markAt, all, hints).map((candidate) => ({ rank, candidate })),
  );
  if (pairs.length === 0) return links;
  let families = 0;
  const numberOf = lazy((_family: string) => families++);
  const [chances] = await network(
    'link',
    states,
    listOf(heads),
    listOf(pairs.map(({ rank }) => rank)),
    listOf(pairs.map(({ candidate }) => candidate.index)),
    listOf(pairs.map(({ rank, candidate }) => numberOf(rank + candidate.family))),
    gridOf(pairs.map(({ candidate }) => numbered('clues', candidate.clues))),
  );
  pairs.forEach(({ rank, candidate }, at) => links[rank]?.set(candidate.index, chances.data[at] ?? 0));
  return links;
}
