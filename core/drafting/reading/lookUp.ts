import type { Locale } from '../../text/locale';
import { isTradeWord, lexiconOf, type Senses } from '../language/lexicon';
import { heardAs, mistypedAs } from '../language/nearWords';
import { soundOf } from '../language/sounds';
import { isWord } from '../language/tokens';
import { lazy } from '../lazy';

type Keyed = readonly { key: string }[];

interface Match {
  senses: Senses;
  /** In tokens. */
  length: number;
}

const LONGEST_MISHEARING = 3;

/** The longest expression of the vocabulary that starts at a token. */
export function exactMatch(tokens: Keyed, from: number, language: Locale): Match | null {
  const { entries, openings } = lexiconOf(language);
  let match: Match | null = null;
  let key = '';
  for (let length = 1, token = tokens[from]; token; token = tokens[from + length++]) {
    key = key ? `${key} ${token.key}` : token.key;
    const senses = entries.get(key);
    if (senses) match = { senses, length };
    if (!openings.has(key)) break;
  }
  return match;
}

/** « de poser » is not « déposer », nor « carrelé et » « carreler »: a small word beside a trade word is itself. */
function readsAsWritten(words: Keyed, language: Locale): boolean {
  const isTradeTerm = (from: number) => {
    const match = exactMatch(words, from, language);
    return match?.length === words.length - 1 && match.senses.some(isTradeWord);
  };
  const isSmall = (at: number) =>
    (words[at]?.key.length ?? 0) <= 2 ||
    exactMatch(words.slice(at, at + 1), 0, language)?.senses[0]?.kind === 'cue';
  return (isSmall(0) && isTradeTerm(1)) || (isSmall(words.length - 1) && isTradeTerm(0));
}

/** Looks words up as written, then as they sound, then as typos. */
export function matcherFor(tokens: Keyed, language: Locale): (from: number) => Match | null {
  const sound = lazy((word: string) => soundOf(word, language));
  const nearWord = lazy((word: string) => {
    const redone = lexiconOf(language)
      .entries.get(word.replace(/^re(?=.{3})/, ''))
      ?.find(({ kind }) => kind === 'action');
    return redone ? [redone] : (heardAs([sound(word)], language) ?? mistypedAs(word, language));
  });

  return (from) => {
    const exact = exactMatch(tokens, from, language);
    for (let length = LONGEST_MISHEARING; length > (exact?.length ?? 1); length--) {
      const words = tokens.slice(from, from + length);
      if (words.length < length || !words.every(({ key }) => isWord(key))) continue;
      const senses = heardAs(
        words.map(({ key }) => sound(key)),
        language,
      );
      if (senses && senses !== exact?.senses && !readsAsWritten(words, language)) return { senses, length };
    }
    const key = tokens[from]?.key ?? '';
    const senses = exact || !isWord(key) ? undefined : nearWord(key);
    return senses ? { senses, length: 1 } : exact;
  };
}
