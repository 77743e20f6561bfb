import type { Reading } from '../jobSheet';
import { quote } from '../reading/ownWords';
import { isMeasure, isPrice, type Mark } from './piece';
import type { ClaimingMention } from './mentions';
import type { Word } from './words';

// In words: how much is quoted on each side of a figure.
const CONTEXT = 4;

/** The user's words around each measure or price that reached no task. */
export function unusedFigures(
  marks: readonly Mark[],
  pieces: readonly ClaimingMention[],
  words: readonly Word[],
  text: string,
): Reading['unusedFigures'] {
  const used = new Set(pieces.flatMap((piece) => [...piece.marks, ...piece.restated]));
  return marks
    .filter((mark) => (isMeasure(mark) || isPrice(mark)) && !used.has(mark))
    .map(({ value, words: [first, ...rest] }) => {
      const at = first?.index ?? 0;
      return {
        value,
        words: quote(words.slice(Math.max(0, at - CONTEXT), at + rest.length + CONTEXT), text),
      };
    });
}
