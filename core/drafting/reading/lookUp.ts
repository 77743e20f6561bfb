import type { Locale } from '../../text/locale';
import { isTradeWord, lexiconOf, type Senses } from '../language/lexicon';
import { clippedFrom, heardAs, mistypedAs } from '../language/nearWords';
import { soundOf } from '../language/sounds';
import { isWord } from '../language/tokens';
import { lazy } from '../lazy';

type Keyed = readonly { key: string }[];

interface Match {
  senses: Senses;
  /** In tokens. */
  length: number;
}

const LONGEST_MISHEARING = 4;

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
    (words[at]?.key.length ?? 0) <= 3 ||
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
    return redone
      ? [redone]
      : (heardAs([sound(word)], language) ?? mistypedAs(word, language) ?? clippedFrom(word, language));
  });

  function misheard(from: number, exact: Match | null): Match | null {
    for (let length = LONGEST_MISHEARING; length > (exact?.length ?? 1); length--) {
      const words = tokens.slice(from, from + length);
      if (words.length < length || !words.every(({ key }) => isWord(key))) continue;
      const hasStrangeWord = words.some(({ key }) => key.length > 2 && !lexiconOf(language).entries.has(key));
      const kinds = words.map(({ key }) => lexiconOf(language).entries.get(key)?.[0]?.kind);
      // "stop clock"
      const isOddPair =
        length === 2 &&
        kinds.includes('everyday') &&
        !kinds.includes('cue') &&
        words.every(({ key }) => key.length > 3);
      if (length > 3 && !hasStrangeWord) continue;
      const senses = heardAs(
        words.map(({ key }) => sound(key)),
        language,
        hasStrangeWord || isOddPair,
      );
      const endsInSmallWord = exactMatch(words, length - 1, language)?.senses[0]?.kind === 'cue';
      const isPlausible =
        hasStrangeWord || (!endsInSmallWord && senses?.[0]?.ideas !== exact?.senses[0]?.ideas);
      if (senses && senses[0]?.kind !== 'state' && isPlausible && !readsAsWritten(words, language))
        return { senses, length };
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
    const key = tokens[from]?.key ?? '';
    const match = misheard(from, exact) ?? exact;
    const senses = match || !isWord(key) ? undefined : nearWord(key);
    return senses ? { senses, length: 1 } : match;
  };
}
