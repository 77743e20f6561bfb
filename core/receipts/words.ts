import { fold } from '../text/search';

/** What OCR makes of a letter in a till's typeface. */
const LOOK_ALIKES: Record<string, string> = {
  b: '[b8]',
  i: '[i1l]',
  l: '[l1i]',
  o: '[o0]',
  s: '[s5]',
  u: '[uv]',
  v: '[vu]',
};
const SHORT_WORD = 4;
const LONG_WORD = 8;

export const lettersOf = (text: string): string => fold(text).replace(/[^a-z0-9]/g, '');

export const listOf = (phrases: string): string[] => phrases.trim().split(/\s*,\s*/);

function phrasePattern(phrase: string): string {
  const words = fold(phrase)
    .split(/[^a-z0-9]+/)
    .filter(Boolean);
  const pattern = words
    .map((word) =>
      [...word]
        // A short word made only of look-alike digits would match a number.
        .map((letter, at) =>
          at === 0 && word.length <= SHORT_WORD && letter !== 'v' ? letter : (LOOK_ALIKES[letter] ?? letter),
        )
        .join('\\.? ?'),
    )
    .join('[^a-z0-9]{0,3}');
  // OCR drops spaces, and a long word is safe to find inside a run of letters.
  const [isLongFirst, isLongLast] = [words[0], words[words.length - 1]].map(
    (word = '') => word.length >= LONG_WORD,
  );
  return (
    (isLongFirst ? '' : '(?<![a-z])') + pattern + (isLongLast || phrase.endsWith('*') ? '' : '[sx]?(?![a-z])')
  );
}

/**
 * Finds any of some comma-separated phrases in folded text, through OCR's stray spaces and look-alike
 * letters. A phrase matches whole words, singular or plural; one that ends in `*` matches any ending.
 */
export const anyOf = (phrases: string, flags = ''): RegExp =>
  new RegExp(`(?:${listOf(phrases).map(phrasePattern).join('|')})`, flags);
