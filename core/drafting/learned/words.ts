import type { Token } from '../language/tokens';
import type { Scan } from '../reading/scan';
import type { Term } from '../reading/term';

/** A token in its place, with the term that it is or is part of. */
export interface Word extends Token {
  index: number;
  term: Term;
}

export function wordsFrom({ tokens, terms }: Scan): Word[] {
  const words: Word[] = [];
  for (const term of terms)
    for (let token = tokens[words.length]; token && token.end <= term.end; token = tokens[words.length]) {
      const { raw, folded, key, value, start, end } = token;
      words.push({ raw, folded, key, value, start, end, index: words.length, term });
    }
  return words;
}

export const indexesOf = (words: readonly Word[]): number[] => words.map(({ index }) => index);

export const termsIn = (words: readonly Word[]): Term[] => [...new Set(words.map(({ term }) => term))];

/** Cuts words into stretches that follow one another in the text. */
export function runsOf(words: readonly Word[]): Word[][] {
  const runs: Word[][] = [];
  words.forEach((word, at) => {
    if (words[at - 1]?.index === word.index - 1) runs.at(-1)?.push(word);
    else runs.push([word]);
  });
  return runs;
}
