import { distance } from 'fastest-levenshtein';
import type { Locale } from '../../text/locale';
import { append, lazy } from '../lazy';
import { isTradeWord, lexiconOf, type Senses } from './lexicon';
import { joinSounds, soundOf } from './sounds';

// Below these lengths, too many ordinary words resemble a trade word.
const SHORTEST_SOUND = { fr: 4, en: 5 };
const SHORTEST_TYPO = 6;
const LONG_WORD = 10;

const tradeEntries = (language: Locale) =>
  [...lexiconOf(language).entries].filter(([, senses]) => senses.some(isTradeWord));

const bySound = lazy((language: Locale) => {
  const sound = lazy((word: string) => soundOf(word, language));
  const entries = tradeEntries(language).filter(
    ([, [first]]) => !first?.isConjugated && first?.kind !== 'state',
  );
  return new Map(entries.reverse().map(([key, senses]) => [joinSounds(key.split(' ').map(sound)), senses]));
});

/** The trade word that these sounds make together, if any. */
export function heardAs(sounds: readonly string[], language: Locale): Senses | undefined {
  const sound = joinSounds(sounds);
  return sound.length >= SHORTEST_SOUND[language] + Math.min(sounds.length - 1, 1)
    ? bySound(language).get(sound)
    : undefined;
}

const shelfOf = (word: string, length: number) => `${word[0]}${length}`;

const byInitialAndLength = lazy((language: Locale) => {
  const shelves = new Map<string, [string, Senses][]>();
  for (const entry of tradeEntries(language)) {
    const word = entry[0].replace(/ /g, '');
    append(shelves, shelfOf(word, word.length), [word, entry[1]]);
  }
  return shelves;
});

const lettersOf = (word: string) => [...word].sort().join('');

/** The trade word that is one slip of the finger away, or two for a long word. */
export function mistypedAs(word: string, language: Locale): Senses | undefined {
  if (word.length < SHORTEST_TYPO) return undefined;
  let twoAway: Senses | undefined;
  for (const length of [word.length + 1, word.length, word.length - 1, word.length + 2]) {
    for (const [candidate, senses] of byInitialAndLength(language).get(shelfOf(word, length)) ?? []) {
      const slips = distance(word, candidate);
      // One letter changed in a short word is more often another word than a typo.
      if (slips <= 1 && (length > word.length || word.length > SHORTEST_TYPO || slips === 0)) return senses;
      if (slips === 2 && (word.length >= LONG_WORD || lettersOf(word) === lettersOf(candidate)))
        twoAway ??= senses;
    }
  }
  return twoAway;
}
