import { lazy } from '../lazy';
import type { Mark } from '../learned/piece';
import { candidatesFor } from './linkClues';
import { gridOf, listOf } from './network';
import type { TaggedText } from './tagWords';

// Most links are less likely than this, and are left out.
const NEGLIGIBLE = 0.002;

/** For some of `all` the heads, the chance that each marked word around is about their work, by the word's index. */
export async function linkWords(
  { network, hints, states }: TaggedText,
  heads: readonly number[],
  all: ReadonlySet<number>,
  markAt: readonly (Mark | undefined)[],
): Promise<Map<number, number>[]> {
  const links = heads.map((head) => new Map([[head, 1]]));
  const ranks: number[] = [];
  const words: number[] = [];
  const families: number[] = [];
  const clues: number[][] = [];
  let count = 0;
  heads.forEach((head, rank) => {
    const numberOf = lazy((_family: string) => count++);
    for (const candidate of candidatesFor(head, markAt, all, hints)) {
      ranks.push(rank);
      words.push(candidate.index);
      families.push(numberOf(candidate.family));
      clues.push(candidate.clues.map(({ row }) => row));
    }
  });
  if (words.length === 0) return links;
  const [{ data }] = await network(
    'link',
    states,
    ...[heads, ranks, words, families].map(listOf),
    gridOf(clues),
  );
  data.forEach((chance, at) => {
    if (chance > NEGLIGIBLE) links[ranks[at] ?? 0]?.set(words[at] ?? 0, chance);
  });
  return links;
}
