import { distance } from 'fastest-levenshtein';
import type { Locale } from '../../text/locale';
import { lazy } from '../lazy';
import { isTradeWord, lexiconOf, type Senses } from './lexicon';
import { joinSounds, soundOfKnown } from './sounds';

// Below these lengths, too many ordinary words resemble a trade word.
const SHORTEST_SOUND = { fr: 4, en: 5 };
const SHORTEST_LOOSE_SOUND = 7;
const SHORTEST_TYPO = 6;
const SHORTEST_CLIPPING = 4;

type Shelves = Map<string, Map<string, Senses>>;

const shelfOf = (word: string, length = word.length) => `${word[0]}${length}`;

/** The trade words by initial and length, so that a search compares a few dozen and not thousands. */
function shelve(language: Locale, write: (keys: string[]) => string): Shelves {
  const shelves: Shelves = new Map();
  for (const [key, senses] of lexiconOf(language).entries) {
    const [first] = senses;
    if (!first || !isTradeWord(first) || first.isConjugated || first.ideas[0] === 'want') continue;
    const word = write(key.split(' '));
    const shelf = shelves.get(shelfOf(word)) ?? new Map<string, Senses>();
    shelves.set(shelfOf(word), shelf.set(word, shelf.get(word) ?? senses));
  }
  return shelves;
}

const bySpelling = lazy((language: Locale) => shelve(language, (keys) => keys.join('')));

const bySound = lazy((language: Locale) =>
  shelve(language, (keys) => joinSounds(keys.map(soundOfKnown(language)))),
);

const near = (shelves: Shelves, word: string, offsets: readonly number[]) =>
  offsets.flatMap((offset) => [...(shelves.get(shelfOf(word, word.length + offset)) ?? [])]);

const consonantsOf = (sound: string) => sound.replace(/[aeiou]/gi, '');

/** The trade word that these sounds make together, or nearly do if `loosely`. */
export function heardAs(sounds: readonly string[], language: Locale, loosely = false): Senses | undefined {
  const sound = joinSounds(sounds);
  if (
    sound.length <
    SHORTEST_SOUND[language] + (sounds.length > 1 && sounds.some((part) => /^.e?$/.test(part)) ? 1 : 0)
  )
    return undefined;
  const exact = bySound(language).get(shelfOf(sound))?.get(sound);
  if (exact ?? !loosely) return exact;
  const consonants = consonantsOf(sound);
  const isClose = (candidate: string) =>
    (sound.length >= SHORTEST_LOOSE_SOUND && distance(sound, candidate) === 1) ||
    (consonants.length >= 3 &&
      distance(sound, candidate) <= consonants.length - 2 &&
      consonantsOf(candidate) === consonants);
  // What only has a sound more at its end is a trade word and the next word.
  return near(bySound(language), sound, [0, 1, -1]).find(
    ([candidate]) => !sound.startsWith(candidate) && isClose(candidate),
  )?.[1];
}

const lettersOf = (word: string) => [...word].sort().join('');

/** The trade word that is one slip of the finger away: a letter changed, added, left out or swapped. */
export function mistypedAs(word: string, language: Locale): Senses | undefined {
  if (word.length < SHORTEST_TYPO) return undefined;
  let swapped: Senses | undefined;
  for (const [candidate, senses] of near(bySpelling(language), word, [0, 1, -1])) {
    const slips = distance(word, candidate);
    // One letter changed in a short word is more often another word than a typo.
    if (slips === 0 || (slips === 1 && Math.max(word.length, candidate.length) > SHORTEST_TYPO))
      return senses;
    if (slips === 2 && lettersOf(word) === lettersOf(candidate)) swapped ??= senses;
  }
  return swapped;
}

/** « scarif », « désemb »: the one trade word that begins so. */
export function clippedFrom(word: string, language: Locale): Senses | undefined {
  if (
    word.length < SHORTEST_CLIPPING + (language === 'en' || word.endsWith('o') ? 1 : 0) ||
    /[aeiuy]$/.test(word)
  )
    return undefined;
  const [first, ...others] = near(bySpelling(language), word, [2, 3, 4, 5, 6, 7]).filter(
    ([candidate, [sense]]) => candidate.startsWith(word) && !/[ -]/.test(sense?.written ?? ''),
  );
  return others.every(([, [sense]]) => sense?.ideas[0] === first?.[1][0]?.ideas[0]) ? first?.[1] : undefined;
}
