import type { Locale } from '../../text/locale';
import { exactMatch, jargonOf, longestMatch, type Match, type Meaning } from '../language/lexicon';
import type { Token } from '../language/tokens';
import { append, lazy } from '../lazy';
import { TRADES } from '../priceBook/trades';

/** For each trade, how many different words of it are said nearby. */
export type Topic = ReadonlyMap<string, number>;

// In tokens, either way.
const REACH = 45;

const tradesBySign = lazy(() => {
  const trades = new Map<string, string[]>();
  for (const [key, { signs }] of Object.entries(TRADES)) {
    for (const idea of signs?.split(' ') ?? []) append(trades, idea, key);
  }
  return trades;
});

interface Clue {
  trade: string;
  idea: string;
}

function cluesIn({ trade, ideas: [idea = ''] }: Meaning): Clue[] {
  if (trade === 'site') return [];
  return [...(trade ? [trade] : []), ...(tradesBySign().get(idea) ?? [])].map((key) => ({
    trade: key,
    idea,
  }));
}

/** Tells which trades are spoken of around some tokens, from the words outside them. */
export function topicsIn(
  tokens: readonly Token[],
  language: Locale,
): (from: number, length: number) => Topic {
  const clues = tokens.map((): Clue[] => []);
  for (let at = 0; at < tokens.length;) {
    const match = exactMatch(tokens, at, language);
    if (match?.senses[0]) clues[at] = cluesIn(match.senses[0]);
    at += match?.length ?? 1;
  }
  return (from, length) => {
    const around = [
      clues.slice(Math.max(0, from - REACH), from),
      clues.slice(from + length, from + REACH),
    ].flat(2);
    const topic = new Map<string, number>();
    for (const trade of new Map(around.map(({ trade, idea }) => [trade + idea, trade])).values()) {
      topic.set(trade, (topic.get(trade) ?? 0) + 1);
    }
    return topic;
  };
}

export const weightIn = (topic: Topic, meaning: Meaning | undefined): number =>
  topic.get(meaning?.trade ?? '') ?? 0;

export const leadingWeight = (topic: Topic): number => Math.max(0, ...topic.values());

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
  const toBeat = Math.max(leadingWeight(topic) - 1, 0, ...rivals.map((rival) => weightIn(topic, rival)));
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
