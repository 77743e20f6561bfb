import { marksByWord } from '../network/linkClues';
import { linkWords } from '../network/linkWords';
import type { TaggedText } from '../network/tagWords';
import { settleClaims, type Claim } from './claims';
import { isMeasure, isPrice, type Mark, type Mention } from './piece';
import { withoutRestated } from './restated';
import { indexesOf, type Word } from './words';

// The least chance of holding a head at which a name is work, and the same where it or a figure
// beside it would otherwise be lost.
const LIKELY_HEAD = 0.5;
const POSSIBLE_HEAD = 0.12;
// In words.
const BESIDE = 3;
const NEIGHBOURHOOD = 40;

export interface ClaimingMention extends Mention {
  claims: Claim[];
  /** Its figures that were taken back, or that a total stands for. */
  restated: Mark[];
}

const sumOf = (words: readonly Word[], chanceOf: (index: number) => number | undefined) =>
  words.reduce((sum, { index }) => sum + (chanceOf(index) ?? 0), 0);

const linkTo = (links: ReadonlyMap<number, number>, { role, words }: Mark) =>
  role === 'name'
    ? sumOf(words, (index) => links.get(index)) / words.length
    : (links.get(words[0]?.index ?? -1) ?? 0);

/** Finds the head of each piece of work, and the words and marks that go with it. */
export async function mentionsIn(text: TaggedText, marks: readonly Mark[]): Promise<ClaimingMention[]> {
  const { tagged } = text;
  const markAt = marksByWord(marks, tagged.length);
  const chanceOfHead = (index: number) => tagged[index]?.isHead ?? 0;
  const names = marks.filter(({ role }) => role === 'name');

  // The chances of a name's words are added up, since the network may hesitate between its verb and its noun.
  const headsOf = ({ words }: Mark, least: number) =>
    [...words]
      .sort((a, b) => chanceOfHead(b.index) - chanceOfHead(a.index))
      .slice(0, Math.floor(sumOf(words, chanceOfHead) + 1 - least));
  const link = async (heads: readonly Word[], all = heads) => {
    const links = await linkWords(text, indexesOf(heads), new Set(indexesOf(all)), markAt);
    return heads.map((head, at) => ({ head, links: links[at] ?? new Map<number, number>() }));
  };

  const likely = names.flatMap((name) => headsOf(name, LIKELY_HEAD));
  const first = await link(likely);
  const claimed = new Set<Mark | undefined>();
  for (const { links } of first)
    for (const [index, chance] of links) {
      const mark = markAt[index];
      const isInReach = mark && (mark.role !== 'name' || mark.words.length < 2 * links.size);
      if (isInReach && chance > 0.5 && !claimed.has(mark) && linkTo(links, mark) > 0.5) claimed.add(mark);
    }
  const stranded = marks.filter((mark) => (isMeasure(mark) || isPrice(mark)) && !claimed.has(mark));
  const isBesideStranded = ({ words }: Mark) =>
    stranded.some((figure) =>
      figure.words.some(({ index }) => words.some((word) => Math.abs(word.index - index) <= BESIDE)),
    );
  const unclaimed = names
    .filter(
      (name) => headsOf(name, LIKELY_HEAD).length === 0 && (!claimed.has(name) || isBesideStranded(name)),
    )
    .flatMap((name) => headsOf(name, POSSIBLE_HEAD));
  // A new head changes the links of its neighbours, which depend on their own neighbours'.
  const isWithin = (reach: number, { index }: Word) =>
    unclaimed.some((head) => Math.abs(head.index - index) <= reach);
  const all = [...likely, ...unclaimed];
  const second = await link(
    all.filter((head) => isWithin(2 * NEIGHBOURHOOD, head)),
    all,
  );
  const linked = [
    ...first.filter(({ head }) => !isWithin(NEIGHBOURHOOD, head)),
    ...second.filter(({ head }) => isWithin(NEIGHBOURHOOD, head)),
  ].sort((a, b) => a.head.index - b.head.index);

  const claims = linked.map(({ links }) => {
    const near = [...links.keys()].map((index) => markAt[index]).filter((mark) => mark !== undefined);
    return near.filter(({ role }) => role !== 'name').map((mark) => ({ mark, chance: linkTo(links, mark) }));
  });
  const settled = settleClaims(claims);

  return linked.map(({ head, links }, at) => ({
    head,
    name: [...links]
      .filter(([index, chance]) => index === head.index || (chance > 0.5 && markAt[index]?.role === 'name'))
      .sort(([a], [b]) => a - b)
      .flatMap(([index]) => tagged[index]?.word ?? []),
    claims: claims[at] ?? [],
    ...withoutRestated(settled[at] ?? [], text.words),
  }));
}
