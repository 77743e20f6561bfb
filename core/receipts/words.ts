import { fold } from '../text/search';

// What OCR makes of a letter in a till's typeface.
const LIKE_LETTERS: Record<string, string> = { i: '[il]', l: '[il]', u: '[uv]', v: '[uv]' };
const LIKE_DIGITS: Record<string, string> = { b: '8', i: '1', l: '1', o: '0', s: '5' };
const SHORT_WORD = 2;
const LONG_WORD = 8;

export const lettersOf = (text: string): string => fold(text).replace(/[^a-z0-9]/g, '');

export const listOf = (phrases: string): string[] => phrases.trim().split(/\s*,\s*/);

const wordPattern = (word: string): string =>
  [...word]
    .map((letter, at) => {
      const gap = at > 0 ? '\\.? ?' : '';
      if (word.length <= SHORT_WORD) return gap + letter;
      const printed = gap + (LIKE_LETTERS[letter] ?? letter);
      return at > 0 && letter in LIKE_DIGITS ? `(?:${printed}|${LIKE_DIGITS[letter]})` : printed;
    })
    .join('');

function phrasePattern(phrase: string): string {
  const words = fold(phrase).match(/[a-z0-9]+/g) ?? [];
  // OCR drops spaces, and a long word is safe to find inside a run of letters.
  const [startsLong, endsLong] = [words[0], words[words.length - 1]].map(
    (word = '') => word.length >= LONG_WORD,
  );
  const start = startsLong ? '' : '(?<![a-z])';
  const end = endsLong || phrase.endsWith('*') ? '' : '[sx]?(?![a-z])';
  return start + words.map(wordPattern).join('[^a-z0-9]{0,3}') + end;
}

/**
 * Finds any of some comma-separated phrases in folded text, through OCR's stray spaces and look-alike
 * letters. A phrase matches whole words, singular or plural; one that ends in `*` matches any ending.
 */
export const anyOf = (phrases: string, flags = ''): RegExp =>
  new RegExp(`(?:${listOf(phrases).map(phrasePattern).join('|')})`, flags);
