import { distance } from 'fastest-levenshtein';
import type { Locale } from '../../text/locale';
import { exactMatch, isTradeWord, lexiconOf, type Senses, type WordKind } from '../language/lexicon';
import { oneSoundFrom, withSkeleton, type Listed } from '../language/nearWords';
import { joinSounds, skeletonOf, soundOf } from '../language/sounds';
import { isWord, MOST_WORDS_KEPT, type Token } from '../language/tokens';
import { lazy } from '../lazy';
import { aptness, weightIn, type Topic } from './topic';

/** A token as the ear takes it. A word is strange when the vocabulary lacks it. */
export interface Heard {
  key: string;
  sound: string;
  skeleton: string;
  kind: WordKind | 'number' | 'strange' | 'letter' | 'mark';
}

// In words.
export const LONGEST_MISHEARING = 5;
// In sounds: so many are no coincidence, whatever the words at either end.
const LONG_SOUND = 8;

/**
 * The fewest sounds that a mishearing must have, when it differs from the term by none, one or two. A row
 * further down for each reason to believe in it: a strange word, and a term that suits the topic.
 */
const SHORTEST_MISHEARING = [[6], [4, 9], [4, 6, 9], [3, 5, 7]] as const;

const MOST_SLIPS = 2;

const isUnlisted = ({ kind }: Heard) => kind === 'strange';
const isMark = ({ kind }: Heard) => kind === 'mark';

const isLink = (word: Heard | undefined) =>
  word?.kind === 'cue' || word?.kind === 'number' || word?.key.length === 1;

const soundOfAll = (words: readonly Heard[]) => joinSounds(words.map(({ sound }) => sound));

export const isSmall = (word: Heard | undefined) =>
  word !== undefined && (['cue', 'unit'].includes(word.kind) || word.key.length <= 2);

const pronounce = lazy((language: Locale) =>
  lazy((word: string) => {
    const sound = soundOf(word, language);
    return { sound, skeleton: skeletonOf(sound) };
  }, MOST_WORDS_KEPT),
);

function kindOf({ key, value }: Token, previous: Token | undefined, language: Locale): Heard['kind'] {
  if (value !== null) return 'number';
  const kind = key.length === 1 ? 'letter' : lexiconOf(language).entries.get(key)?.[0]?.kind;
  // The "coat" of "under coat" measures nothing.
  const isIdleUnit =
    kind === 'unit' && !previous?.value && !/^(une?|an?|le|du|au|per)$/.test(previous?.key ?? '');
  return isIdleUnit ? 'everyday' : (kind ?? (key.length > 2 ? 'strange' : 'letter'));
}

export function asHeard(token: Token, previous: Token | undefined, language: Locale): Heard {
  const { key, raw, folded, value } = token;
  if (!isWord(folded)) return { key, sound: '', skeleton: '', kind: 'mark' };
  const { sound, skeleton } = pronounce(language)(raw);
  return { key: value === null ? key : folded, sound, skeleton, kind: kindOf(token, previous, language) };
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
  // No verb follows « des », so « des tapisser » is one word.
  if (words[0]?.key === 'des' && term[0]?.kind === 'action' && words[1]?.key.endsWith('er')) return false;
  const isShort = (word: Heard | undefined) => isSmall(word) && (word?.key.length ?? 0) <= 3;
  return (isShort(words[0]) && isTradeTerm(1)) || (isShort(words.at(-1)) && isTradeTerm(0));
}

const isLittle = (word: Heard | undefined) =>
  word !== undefined && word.key.length <= (isLink(word) ? 4 : word.kind === 'everyday' ? 3 : 0);

/** Known words are taken as they are when they hold a figure, or begin and end with a little word: « que son ». */
function makeSense(words: readonly Heard[]): boolean {
  const hasFigure = words.some(({ kind }) => kind === 'number' || kind === 'unit');
  return hasFigure || words.length === LONGEST_MISHEARING || (isLittle(words[0]) && isLittle(words.at(-1)));
}

/** The trade term that one word or a few sound like: « bas cassier » for « bac acier ». */
export function mishearing(
  words: readonly Heard[],
  topic: () => Topic,
  language: Locale,
): Senses | undefined {
  const isStrange = words.some(isUnlisted);
  if (words.some(isMark) || (!isStrange && makeSense(words))) return undefined;
  const sameConsonants = withSkeleton(joinSounds(words.map(({ skeleton }) => skeleton)), language);
  if (!isStrange && sameConsonants.length === 0) return undefined;

  const sound = soundOfAll(words);
  // Known words must sound exactly like the term, and small ones do so by chance.
  const isChancy = !isStrange && words.some(isSmall);
  const hasFirmEnds = sound.length >= LONG_SOUND || ![words[0], words.at(-1)].some(isLink);
  const mayDiffer = isStrange && words.length > 1 && hasFirmEnds;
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
  const terms = [...sameConsonants, ...(mayDiffer ? oneSoundFrom(sound, language) : [])].filter(isHeard);
  const merit = ({ form, senses }: Listed) => aptness(senses, topic()) - distance(sound, form);
  return terms.sort((a, b) => merit(b) - merit(a))[0]?.senses;
}
