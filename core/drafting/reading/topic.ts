import type { Locale } from '../../text/locale';
import {
  exactMatch,
  isTradeWord,
  jargonOf,
  longestMatch,
  type Match,
  type Meaning,
  type Senses,
} from '../language/lexicon';
import type { Token } from '../language/tokens';
import { append, lazy } from '../lazy';
import { TRADES } from '../priceBook/trades';

/** For each trade, how many different words of it are said nearby. */
export type Topic = ReadonlyMap<string, number>;

// In tokens, either way.
const REACH = 45;
// What a word that several trades use weighs for each, where any other weighs 1.
const SHARED_WORD = 0.5;
// The weight from which the talk is plainly of one trade.
const SETTLED_TOPIC = 3;

const tradesBySign = lazy(() => {
  const trades = new Map<string, string[]>();
  for (const [key, { signs }] of Object.entries(TRADES)) {
    for (const idea of signs?.split(' ') ?? []) append(trades, idea, key);
  }
  return trades;
});

interface Clue {
  trade: string;
  /** The same for every word of the trade that has the idea. */
  id: string;
  weight: number;
}

const tradesOf = lazy(({ trade, ideas: [idea = ''] }: Meaning) => [
  ...(trade && trade !== 'site' ? [trade] : []),
  ...(tradesBySign().get(idea) ?? []),
]);

function cluesIn(usual: Meaning | undefined, inTrades: Senses): Clue[] {
  const meanings = [
    ...(usual ? [usual] : []),
    ...(!usual || isTradeWord(usual) ? inTrades.filter(isTradeWord) : []),
  ];
  const weight = inTrades.length > 0 ? SHARED_WORD : 1;
  const clues: Clue[] = [];
  for (const meaning of meanings)
    for (const trade of tradesOf(meaning))
      clues.push({ trade, id: trade + (meaning.ideas[0] ?? ''), weight });
  return clues;
}

function cluesByToken(tokens: readonly Token[], language: Locale): Clue[][] {
  const clues = tokens.map((): Clue[] => []);
  for (let at = 0; at < tokens.length;) {
    const {
      senses: [usual],
      length,
    } = exactMatch(tokens, at, language) ?? { senses: [], length: 1 };
    const jargon = longestMatch(jargonOf(language), tokens, at);
    clues[at] = cluesIn(usual, jargon?.length === length ? jargon.senses : []);
    at += length;
  }
  return clues;
}

/** Tells which trades are spoken of around some tokens, from the words outside them. */
export function topicsIn(
  tokens: readonly Token[],
  language: Locale,
): (from: number, length: number) => Topic {
  let clues: Clue[][] | undefined;
  return (from, length) => {
    clues ??= cluesByToken(tokens, language);
    const topic = new Map<string, number>();
    const counted = new Set<string>();
    for (let at = Math.max(0, from - REACH); at < Math.min(from + REACH, clues.length); at++) {
      if (at >= from && at < from + length) continue;
      for (const { trade, id, weight } of clues[at] ?? []) {
        if (!counted.has(id)) topic.set(trade, (topic.get(trade) ?? 0) + weight);
        counted.add(id);
      }
    }
    return topic;
  };
}

export const weightIn = (topic: Topic, meaning: Meaning | undefined): number =>
  topic.get(meaning?.trade ?? '') ?? 0;

const leadingWeight = (topic: Topic) => Math.max(0, ...topic.values());

/** 2 for a word of a trade being spoken of, 0 where the talk is plainly of another, and 1 if nothing tells. */
export function aptness([sense]: Senses, topic: Topic): number {
  if (weightIn(topic, sense) > 0) return 2;
  return sense?.trade && sense.trade !== 'site' && leadingWeight(topic) >= SETTLED_TOPIC ? 0 : 1;
}

/**
 * Gives a word the sense that it has in the trade being spoken of: « terre » is topsoil to a gardener, and
 * an earth to an electrician. A noun keeps its sense as a verb, and the other way round.
 */
export function inJargon(
  tokens: readonly Token[],
  from: number,
  usual: Match | null,
  topicAt: ReturnType<typeof topicsIn>,
  language: Locale,
): Match | null {
  const jargon = longestMatch(jargonOf(language), tokens, from);
  if (!jargon || jargon.length < (usual?.length ?? 0)) return null;
  const topic = topicAt(from, jargon.length);
  const rivals = usual?.length === jargon.length ? usual.senses : [];
  const toBeat = Math.max(
    leadingWeight(topic) - 1,
    SHARED_WORD,
    ...rivals.map((rival) => weightIn(topic, rival)),
  );
  // « des dalles » may be tiles, but « la dalle » is a slab.
  const agrees = ({ written }: Meaning) =>
    !written.endsWith('s') || tokens[from + jargon.length - 1]?.folded.endsWith('s');
  const sense = jargon.senses.find((candidate) => agrees(candidate) && weightIn(topic, candidate) > toBeat);
  if (!sense) return null;
  const kept = rivals.filter(
    ({ kind }) => kind === 'unit' || (kind === 'action') !== (sense.kind === 'action'),
  );
  return { senses: [sense, ...kept], length: jargon.length };
}
