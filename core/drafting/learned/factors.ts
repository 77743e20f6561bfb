// The network finds the numbers around a measure, but can mistake what they multiply.
import { hasWords } from '../language/figureWords';
import { says } from '../reading/term';
import type { ClaimingMention } from './mentions';
import { endOf, startOf, type Mark, type Piece } from './piece';
import type { Word } from './words';

// In words.
const REACH_OF_EACH = 4;
// In metres.
const HIGHEST_ROOM = 3.5;

const isAmount = ({ role }: Mark) => /^(m|m2|m3|floor)$/.test(role);
const isFactor = ({ role }: Mark) => role === 'x' || role === 'u';

const isSaidOfEach = (amount: Mark, words: readonly Word[]) =>
  words
    .slice(Math.max(0, startOf(amount) - REACH_OF_EACH), endOf(amount) + REACH_OF_EACH)
    .some(({ term }) => says(term, 'each', 'forEach'));

/** « 90 m² sur deux étages » are not doubled, unlike « deux étages de 45 m² ». */
function countsStoreys(factor: Mark, amount: Mark, words: readonly Word[]): boolean {
  const from = startOf(factor);
  const isOfIt =
    from < startOf(amount) &&
    words.slice(from, startOf(amount)).some(({ term }) => says(term, 'of', 'at', 'times'));
  return hasWords(words.slice(from, endOf(factor) + 1), 'storeys') && !isOfIt;
}

/** « haie de 15 m avec 30 lauriers » */
const countsContents = (factor: Mark, amount: Mark, words: readonly Word[]) =>
  factor.role === 'u' && startOf(factor) > startOf(amount) && says(words[startOf(factor) - 1]?.term, 'with');

/** « onze mètres de chaque côté » */
function unmarkedSides(amount: Mark, words: readonly Word[]): Mark[] {
  const next = words[endOf(amount)];
  return next && says(next.term, 'perSide')
    ? [{ role: 'x', words: [next], value: 2, includesVat: false }]
    : [];
}

/** « papier peint salon 5 x 5 »: no room is that high, so both sides are of its floor. */
export function withRoomSides<Read extends Piece>(piece: Read): Read {
  const { marks, work, name } = piece;
  const isOfRoom =
    work?.shape === 'walls' &&
    marks.some(({ role }) => role === 'place') &&
    !name.some(({ term }) => term.ideas[0] === 'wall' && !term.plural);
  const width = marks.find(
    ({ role, value, words }, at) =>
      role === 'H' && value > HIGHEST_ROOM && marks[at - 1]?.role === 'L' && words.length === 1,
  );
  if (!isOfRoom || !width || marks.some(({ role }) => role === 'W')) return piece;
  return {
    ...piece,
    goesRound: true,
    marks: marks.map((mark) => (mark === width ? { ...mark, role: 'W' } : mark)),
  };
}

export function withSoundFactors<Read extends Piece & ClaimingMention>(
  piece: Read,
  words: readonly Word[],
): Read {
  const [amount, second] = piece.marks.filter(isAmount);
  if (!amount || second || piece.unit === 'u') return piece;
  const factors = piece.marks.filter(isFactor);
  if (factors.length === 0) return { ...piece, marks: [...piece.marks, ...unmarkedSides(amount, words)] };
  if (isSaidOfEach(amount, words)) return piece;
  const idle = factors.filter(
    (factor) => countsStoreys(factor, amount, words) || countsContents(factor, amount, words),
  );
  return {
    ...piece,
    marks: piece.marks.filter((mark) => !idle.includes(mark)),
    restated: [...piece.restated, ...idle],
  };
}
