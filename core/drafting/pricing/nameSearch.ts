// Reading a name in full is slow, so only the few names that share the most with a task are read.
import { LIMITS } from '../../limits';
import type { Locale } from '../../text/locale';
import { PLAIN_ACTIONS } from '../language/ideaClasses';
import { exactMatch, type Senses } from '../language/lexicon';
import { formsOf } from '../language/tokens';
import { append, lazy } from '../lazy';

export const SHORTLIST = 5;
// Of the best name's score: below this, a name is not worth reading.
const CUT_OFF = 0.55;
// Of two names that share as much with a task, the shorter is the closer.
const HANDICAP_PER_KEYWORD = 0.125;
// Between drafts.
const MOST_NAMES_KEPT = 4 * LIMITS.catalogItems;
const MOST_LISTS_KEPT = 20;

interface Shelves {
  names: readonly string[];
  /** Positions among the names. */
  byKeyword: Map<string, number[]>;
  handicaps: number[];
}

const ideasOf = lazy((senses: Senses) =>
  senses
    .flatMap(({ kind, ideas }) => (kind === 'cue' ? [] : ideas))
    .filter((idea) => !PLAIN_ACTIONS.has(idea) && idea !== 'named'),
);

/** The ideas and strange words of a text, found without parsing it. */
function keywordsOf(text: string, locale: Locale): readonly string[] {
  const tokens = (text.match(/[a-zà-öø-ÿœ]+|\d+/gi) ?? []).map(formsOf(locale));
  const keywords = new Set<string>();
  for (let at = 0, token = tokens[0]; token; token = tokens[at]) {
    const match = exactMatch(tokens, at, locale);
    for (const keyword of match ? ideasOf(match.senses) : [token.key.slice(0, 6)]) keywords.add(keyword);
    at += match?.length ?? 1;
  }
  return [...keywords];
}

const keywordsOfName = lazy((locale: Locale) =>
  lazy((name: string) => keywordsOf(name, locale), MOST_NAMES_KEPT),
);

const recentShelves = lazy((_locale: Locale): Shelves[] => []);

function shelvesOf(names: readonly string[], locale: Locale): Shelves {
  const recent = recentShelves(locale);
  const known = recent.find(
    (one) => one.names.length === names.length && one.names.every((name, at) => name === names[at]),
  );
  if (known) return known;
  const byKeyword = new Map<string, number[]>();
  const handicaps = names.map(keywordsOfName(locale)).map((keywords, position) => {
    for (const keyword of keywords) append(byKeyword, keyword, position);
    return keywords.length * HANDICAP_PER_KEYWORD;
  });
  const shelves = { names, byKeyword, handicaps };
  if (recent.unshift(shelves) > MOST_LISTS_KEPT) recent.pop();
  return shelves;
}

/** Gives the positions of the names closest to a text. Rare keywords count most, and an implied one counts half. */
export function searchAmong(names: readonly string[], locale: Locale) {
  const { byKeyword, handicaps } = shelvesOf(names, locale);
  const keywordsIn = lazy((text: string) => keywordsOf(text, locale));
  const scores = new Float32Array(names.length);
  const found = new Int32Array(names.length);
  const scoreAt = (position: number) => (scores[position] ?? 0) - (handicaps[position] ?? 0);

  /** Gives how many names are now in `found`. */
  function score(said: readonly string[], implied: readonly string[]): number {
    let count = 0;
    scores.fill(0);
    for (const keyword of new Set([...said, ...implied])) {
      const positions = byKeyword.get(keyword) ?? [];
      const weight = Math.log(2 + names.length / (positions.length + 1)) * (said.includes(keyword) ? 1 : 0.5);
      for (let at = 0; at < positions.length; at++) {
        const position = positions[at] ?? 0;
        if (!scores[position]) found[count++] = position;
        scores[position] = (scores[position] ?? 0) + weight;
      }
    }
    return count;
  }

  return (text: string, implied: readonly string[], accepts: (position: number) => boolean): number[] => {
    const count = score(keywordsIn(text), implied);
    const closest: number[] = [];
    const isCloser = (one: number, other: number) => (scoreAt(one) - scoreAt(other) || other - one) > 0;
    let least = -Infinity;
    for (let at = 0; at < count; at++) {
      const position = found[at] ?? 0;
      if (scoreAt(position) < least || !accepts(position)) continue;
      closest.splice(closest.findLastIndex((other) => isCloser(other, position)) + 1, 0, position);
      if (closest.length > SHORTLIST) closest.pop();
      if (closest.length === SHORTLIST) least = scoreAt(closest[SHORTLIST - 1] ?? 0);
    }
    return closest.filter((position) => scoreAt(position) >= CUT_OFF * scoreAt(closest[0] ?? 0));
  };
}
