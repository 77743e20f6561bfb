import { distance } from 'fastest-levenshtein';
import type { Locale } from '../../text/locale';
import { isLookalike } from '../language/lookalikes';
import {
  exactMatch,
  isTradeWord,
  lexiconOf,
  type Match,
  type Senses,
  type WordKind,
} from '../language/lexicon';
import { clippedFrom, mistypedAs, oneSoundFrom, withSkeleton, type Listed } from '../language/nearWords';
import { joinSounds, skeletonOf, soundOf } from '../language/sounds';
import { isWord, type Token } from '../language/tokens';
import { lazy } from '../lazy';
import { inJargon, leadingWeight, topicsIn, weightIn, type Topic } from './topic';

/** A token as the ear takes it. A word is strange when the vocabulary lacks it. */
interface Heard {
  key: string;
  sound: string;
  skeleton: string;
  kind: WordKind | 'number' | 'strange' | 'letter' | 'mark';
}

// « re-poncer », « res-souder », « r-accrocher », « r-habiller »
const AGAIN = /^(res(?=s)|re|r(?=ac|h))(?=.{4})/;

// In words.
const LONGEST_MISHEARING = 5;
// In letters or sounds.
const LONG_WORD = 8;
// In different words of one trade.
const SETTLED_TOPIC = 3;

/**
 * The fewest sounds that a mishearing must have, when it differs from the term by none, one or two. A row
 * further down for each reason to believe in it: a strange word, and a term that suits the topic.
 */
const SHORTEST_MISHEARING = [[6], [4, 9], [4, 6, 9], [3, 5, 7]] as const;

const MOST_SLIPS = 2;

const isLink = (word: Heard | undefined) => word?.kind === 'cue' || word?.key.length === 1;

const soundOfAll = (words: readonly Heard[]) => joinSounds(words.map(({ sound }) => sound));

const isSmall = (word: Heard | undefined) =>
  word !== undefined && (['cue', 'unit'].includes(word.kind) || word.key.length <= 2);

/** 2 for a word of a trade being spoken of, 0 where the talk is plainly of another, and 1 if nothing tells. */
function aptness([sense]: Senses, topic: Topic): number {
  if (weightIn(topic, sense) > 0) return 2;
  return sense?.trade && sense.trade !== 'site' && leadingWeight(topic) >= SETTLED_TOPIC ? 0 : 1;
}

/**
 * « de poser » is not « déposer »: a small word beside a trade word is itself, unless that trade is not
 * spoken of and the term's is, as with « un serre à bois ».
 */
function readsAsWritten(words: readonly Heard[], term: Senses, topic: Topic, language: Locale): boolean {
  const isTradeTerm = (from: number) => {
    const match = exactMatch(words, from, language);
    const sense = match?.length === words.length - 1 ? match.senses.find(isTradeWord) : undefined;
    return sense !== undefined && (!sense.trade || weightIn(topic, sense) >= weightIn(topic, term[0]));
  };
  const isShort = (word: Heard | undefined) => isSmall(word) && (word?.key.length ?? 0) <= 3;
  return (isShort(words[0]) && isTradeTerm(1)) || (isShort(words.at(-1)) && isTradeTerm(0));
}

/** The trade term that one word or a few sound like: « bas cassier » for « bac acier ». */
function mishearing(words: readonly Heard[], topic: () => Topic, language: Locale): Senses | undefined {
  const has = (kind: Heard['kind']) => words.some((word) => word.kind === kind);
  const isStrange = has('strange');
  if (has('mark') || (!isStrange && (words.length === LONGEST_MISHEARING || has('number') || has('unit'))))
    return undefined;
  const sameConsonants = withSkeleton(joinSounds(words.map(({ skeleton }) => skeleton)), language);
  if (!isStrange && (sameConsonants.length === 0 || words.every(isLink))) return undefined;

  const sound = soundOfAll(words);
  // Small words run together by chance, so they count for less and must sound exactly like the term.
  const isChancy = !isStrange && words.some(isSmall);
  const hasFirmEnds = sound.length >= LONG_WORD || ![words[0], words.at(-1)].some(isLink);
  const mayDiffer = words.length > 1 && (isStrange ? hasFirmEnds : !isChancy && has('everyday'));
  // English is spelt less as it is said, so its sounds prove less.
  const length = sound.length - Number(language === 'en');

  const isHeard = ({ form, senses }: Listed) => {
    if ((form !== sound && !mayDiffer) || senses[0]?.kind === 'state') return false;
    const slips = distance(sound, form);
    if (slips > MOST_SLIPS) return false;
    const belief = aptness(senses, topic()) + Number(isStrange) - Number(isChancy);
    const needsEveryWord = [words.slice(1), words.slice(0, -1)].every(
      (rest) => distance(soundOfAll(rest), form) > slips,
    );
    return (
      needsEveryWord &&
      length >= (SHORTEST_MISHEARING[belief]?.[slips] ?? Infinity) &&
      !readsAsWritten(words, senses, topic(), language)
    );
  };
  const terms = [...sameConsonants, ...(isStrange && mayDiffer ? oneSoundFrom(sound, language) : [])].filter(
    isHeard,
  );
  const merit = ({ form, senses }: Listed) => aptness(senses, topic()) - distance(sound, form);
  return terms.sort((a, b) => merit(b) - merit(a))[0]?.senses;
}

/** « reponcer », "refelt": a trade word done again. */
function doneAgain(key: string, language: Locale): Senses | undefined {
  const { entries } = lexiconOf(language);
  const [root] = entries.get(key.replace(AGAIN, '')) ?? [];
  if (root?.kind === 'action') return [root];
  const isVerb = root?.kind === 'thing' && language === 'en';
  return isVerb
    ? [{ kind: 'action', ideas: ['redo', ...root.ideas], spelling: key, written: key }]
    : undefined;
}

/** The trade word behind one that the vocabulary lacks. */
function nearWord(word: Heard, topic: () => Topic, language: Locale): Senses | undefined {
  if (isLookalike(word.key, language)) return undefined;
  // A short word resembles many, so the topic must vouch for it.
  const leastAptness = word.key.length < LONG_WORD ? 2 : 1;
  const isLikely = (senses: Senses) =>
    aptness(senses, topic()) >= (senses[0]?.trade && topic().size > 0 ? leastAptness : 1);
  return (
    doneAgain(word.key, language) ??
    mishearing([word], topic, language) ??
    [...mistypedAs(word.key, language), ...clippedFrom(word.key, language)].find(isLikely)
  );
}

function pronounce(word: string, language: Locale): Pick<Heard, 'sound' | 'skeleton'> {
  const sound = soundOf(word, language);
  return { sound, skeleton: skeletonOf(sound) };
}

// Only words of the vocabulary are remembered, so that the memory is bounded.
const pronounceKnown = lazy((language: Locale) => lazy((word: string) => pronounce(word, language)));

function asHeard({ key, raw, folded, value }: Token, previous: Token | undefined, language: Locale): Heard {
  if (!isWord(folded)) return { key, sound: '', skeleton: '', kind: 'mark' };
  if (value !== null) return { key: folded, ...pronounce(raw, language), kind: 'number' };
  const kind = key.length === 1 ? 'letter' : lexiconOf(language).entries.get(key)?.[0]?.kind;
  // The "coat" of "under coat" measures nothing.
  const isIdleUnit =
    kind === 'unit' && !previous?.value && !/^(une?|an?|le|du|au|per)$/.test(previous?.key ?? '');
  if (kind)
    return { key, ...pronounceKnown(language)(raw.toLowerCase()), kind: isIdleUnit ? 'everyday' : kind };
  return { key, ...pronounce(raw, language), kind: key.length > 2 ? 'strange' : 'letter' };
}

/** Looks words up as they sound together, then in the trade's jargon, then as written, then as typos. */
export function matcherFor(tokens: readonly Token[], language: Locale): (from: number) => Match | null {
  const words = tokens.map((token, at) => asHeard(token, tokens[at - 1], language));
  const topicAt = topicsIn(tokens, language);

  function misheard(from: number, exact: Match | null): Match | null {
    for (
      let length = Math.min(LONGEST_MISHEARING, words.length - from);
      length > (exact?.length ?? 1);
      length--
    ) {
      const heard = words.slice(from, from + length);
      const senses = mishearing(heard, () => topicAt(from, length), language);
      const addsNothing =
        senses?.[0]?.ideas === exact?.senses[0]?.ideas && heard.every(({ kind }) => kind !== 'strange');
      if (senses && !addsNothing) return { senses, length };
    }
    return null;
  }

  return (from) => {
    const exact = exactMatch(tokens, from, language);
    if (exact && exact.length > 1 && exact.senses.every(({ kind }) => kind === 'cue')) {
      // In « en bas cassier » or "a side gate", the last word starts a longer trade term.
      const last = from + exact.length - 1;
      const rival = misheard(last, null) ?? exactMatch(tokens, last, language);
      if (rival && rival.length > 1 && rival.senses.some(isTradeWord))
        return exactMatch(tokens.slice(from, last), 0, language);
    }
    const heard = misheard(from, exact);
    // « la veau lige » is « la volige » before it is « lave-linge ».
    if (heard && !(isSmall(words[from]) && (misheard(from + 1, null)?.length ?? -1) >= heard.length - 1))
      return heard;
    const known = inJargon(tokens, from, exact, topicAt, language) ?? exact;
    const word = words[from];
    const senses =
      !known && word?.kind === 'strange' ? nearWord(word, () => topicAt(from, 1), language) : undefined;
    return senses ? { senses, length: 1 } : known;
  };
}
