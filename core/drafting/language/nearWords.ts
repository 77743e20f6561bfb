import { distance } from 'fastest-levenshtein';
import type { Locale } from '../../text/locale';
import { append, lazy } from '../lazy';
import { isTradeWord, lexiconOf, type Senses } from './lexicon';
import { skeletonOf, soundOfTerm } from './sounds';

/** A trade term. */
export interface Listed {
  /** Its spelling or its sound. */
  form: string;
  senses: Senses;
  /** Which letters the form has, one bit each. */
  letterSet: number;
}

// Below these lengths, too many ordinary words resemble a trade word.
const SHORTEST_TYPO = 6;
const SHORTEST_CLIPPING = 4;

function letterSetOf(form: string): number {
  let set = 0;
  for (let at = 0; at < form.length; at++) set |= 1 << form.charCodeAt(at);
  return set;
}

const listed = (form: string, senses: Senses): Listed => ({ form, senses, letterSet: letterSetOf(form) });

function hasAtMost(bits: number, set: number): boolean {
  let left = set;
  for (let count = 0; count < bits && left; count++) left &= left - 1;
  return left === 0;
}

/** A slip brings or takes away one letter at most, which is far quicker to check than the distance. */
function withinSlips(form: string, slips: number): (word: Listed) => boolean {
  const own = letterSetOf(form);
  return ({ letterSet }) => hasAtMost(slips, own & ~letterSet) && hasAtMost(slips, letterSet & ~own);
}

const tradeTerms = (language: Locale) =>
  [...lexiconOf(language).entries].flatMap(([key, senses]) => {
    const [first] = senses;
    const isListed = first && isTradeWord(first) && !first.isConjugated && first.ideas[0] !== 'want';
    return isListed ? [{ key, written: first.written, senses }] : [];
  });

function shelve(words: readonly Listed[], shelfOf: (form: string) => string): Map<string, Listed[]> {
  const shelves = new Map<string, Listed[]>();
  for (const word of words) append(shelves, shelfOf(word.form), word);
  return shelves;
}

/** Words are shelved by initial and length, so that a search compares a few dozen and not thousands. */
const sizeShelf = (form: string, length = form.length) => `${form[0]}${length}`;

// Two initials sound like too much else: « LV » is « elle veut ».
const sounds = lazy((language: Locale) =>
  tradeTerms(language)
    .filter(({ written }) => written.length > 2)
    .map(({ written, senses }) => listed(soundOfTerm(written, language), senses)),
);
const soundsBySize = lazy((language: Locale) => shelve(sounds(language), sizeShelf));
const soundsBySkeleton = lazy((language: Locale) => shelve(sounds(language), skeletonOf));
const spellingsBySize = lazy((language: Locale) =>
  shelve(
    tradeTerms(language).map(({ key, senses }) => listed(key.replaceAll(' ', ''), senses)),
    sizeShelf,
  ),
);

function ofNearSize(
  shelves: Map<string, Listed[]>,
  form: string,
  offsets: readonly number[],
  slips: number,
): Listed[] {
  const near: Listed[] = [];
  const mayBeNear = withinSlips(form, slips);
  for (const offset of offsets)
    for (const word of shelves.get(sizeShelf(form, form.length + offset)) ?? [])
      if (mayBeNear(word)) near.push(word);
  return near;
}

export const withSkeleton = (skeleton: string, language: Locale): readonly Listed[] =>
  soundsBySkeleton(language).get(skeleton) ?? [];

export const oneSoundFrom = (sound: string, language: Locale): Listed[] =>
  ofNearSize(soundsBySize(language), sound, [0, 1, -1], 1).filter(({ form }) => distance(sound, form) === 1);

const lettersOf = (word: string) => [...word].sort().join('');

/** The trade words one slip of the finger away: a letter changed, added or left out, or two swapped. */
export function mistypedAs(word: string, language: Locale): Senses[] {
  if (word.length < SHORTEST_TYPO) return [];
  // « souffleur » and « tapissier » are who does the work, and no slip for the verb.
  const isAgent = /(eur|ier)$/.test(word);
  const isNear = ({ form, senses }: Listed) => {
    if (isAgent && senses[0]?.kind === 'action' && form.endsWith('er') && !form.endsWith('ier')) return false;
    const slips = distance(word, form);
    // One letter changed in a short word is more often another word than a typo.
    if (slips === 1) return Math.max(word.length, form.length) > SHORTEST_TYPO;
    return slips <= 2 && lettersOf(word) === lettersOf(form);
  };
  return ofNearSize(spellingsBySize(language), word, [0, 1, -1], 1)
    .filter(isNear)
    .sort((a, b) => distance(word, a.form) - distance(word, b.form))
    .map(({ senses }) => senses);
}

/** « scarif », « désemb »: the one trade word that begins so. */
export function clippedFrom(word: string, language: Locale): Senses[] {
  const shortest = SHORTEST_CLIPPING + (language === 'en' || word.endsWith('o') ? 1 : 0);
  if (word.length < shortest || /[aeiuy]$/.test(word)) return [];
  const beginsSo = ({ form, senses }: Listed) =>
    form.startsWith(word) && !/[ -]/.test(senses[0]?.written ?? '');
  const longer = ofNearSize(spellingsBySize(language), word, [2, 3, 4, 5, 6, 7], 7)
    .filter(beginsSo)
    .map(({ senses }) => senses);
  return new Set(longer.map(([sense]) => sense?.ideas[0])).size === 1 ? longer : [];
}

/** The trade word spelt most like another, however unlikely the slip. Whoever asks must weigh it. */
export function speltLike(word: string, language: Locale): Senses {
  if (word.length < SHORTEST_CLIPPING) return [];
  const letters = lettersOf(word);
  const slipsTo = ({ form }: Listed) => {
    const slips = distance(word, form);
    return slips === 2 && lettersOf(form) === letters ? 1 : slips;
  };
  const most = word.length > SHORTEST_TYPO + 1 ? 2 : 1;
  const near = ofNearSize(spellingsBySize(language), word, [0, 1, -1, -2], most).filter(
    (other) => slipsTo(other) <= most,
  );
  return near.sort((a, b) => slipsTo(a) - slipsTo(b))[0]?.senses ?? clippedFrom(word, language)[0] ?? [];
}

/** The trade terms that sound roughly so, each with the share of its sounds that differ. */
export const soundingLike = (sound: string, language: Locale) =>
  sounds(language)
    .filter(withinSlips(sound, Math.floor(0.4 * sound.length)))
    .filter(
      ({ form }) => Math.abs(form.length - sound.length) <= 2 && distance(sound, form) <= 0.4 * sound.length,
    )
    .map(({ form, senses }) => ({
      senses,
      slips: (distance(sound, form) + distance(skeletonOf(sound), skeletonOf(form))) / 2 / sound.length,
    }));
