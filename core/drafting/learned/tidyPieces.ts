import { lazy } from '../lazy';
import { isSiteCost, MATERIALS } from '../priceBook/works';
import { isMeasure, isPrice, workDone, type Mark, type Piece } from './piece';

// In words.
const REACH_OF_ECHO = 100;

/** « Pareil dans le bureau, 3 sur 3 » is the earlier work again, with the place and measures said here. */
function withRepeats(pieces: readonly Piece[]): Piece[] {
  return pieces.flatMap((piece, at) => {
    if (!piece.isRepeat) return piece;
    const earlier = pieces.slice(Math.max(0, at - 10), at).filter(({ isRepeat }) => !isRepeat);
    const named = earlier.filter(({ head }) => piece.name.includes(head));
    // A price said for the first room is paid again for this one.
    const copyOf = lazy((mark: Mark) => ({ ...mark }));
    return (named.length > 0 ? named : earlier.slice(-1)).map((model) => {
      const suits = (mark: Mark) => (model.unit === 'u') === (mark.role === 'u') || mark.role === 'x';
      const own = piece.marks.filter((mark) => !isMeasure(mark) || suits(mark));
      const isRemeasured = own.some((mark) => isMeasure(mark) && mark.role !== 'x');
      const isRestated = (mark: Mark) =>
        own.some(({ role }) => role === mark.role) || (isRemeasured && isMeasure(mark) && mark.role !== 'H');
      return {
        ...model,
        head: piece.head,
        marks: [...model.marks.filter((mark) => !isRestated(mark)).map(copyOf), ...own],
      };
    });
  });
}

/** « le cumulus est percé, on remet un 200 litres » names one piece of work twice. */
function withoutEchoes(pieces: readonly Piece[]): Piece[] {
  return pieces.reduce<Piece[]>((kept, piece) => {
    const last = kept.at(-1);
    const isAlike =
      last?.work &&
      last.work === piece.work &&
      piece.head.index - last.head.index < REACH_OF_ECHO &&
      workDone(last) === workDone(piece) &&
      !last.work.family &&
      last.share === piece.share;
    const hasOwn = (one: Piece, other: Piece) =>
      one.marks.some((mark) => mark.role !== 'theirs' && !other.marks.includes(mark));
    if (!isAlike || (hasOwn(last, piece) && hasOwn(piece, last))) return [...kept, piece];
    const name = [...new Set([...last.name, ...piece.name])].sort((a, b) => a.index - b.index);
    return [
      ...kept.slice(0, -1),
      {
        ...last,
        name,
        isUnmeasured: last.isUnmeasured || piece.isUnmeasured,
        marks: [...new Set([...last.marks, ...piece.marks])],
      },
    ];
  }, []);
}

/** « …et la nacelle deux jours à 290 »: a machine's days and rate pay for no other work. */
function withoutHire(piece: Piece, at: number, pieces: readonly Piece[]): Piece {
  const hired = pieces.slice(at + 1, at + 4).find(({ work }) => isSiteCost(work) && work?.unit === 'day');
  return {
    ...piece,
    marks: piece.marks.filter((mark) => !mark.role.endsWith('day') || !hired?.marks.includes(mark)),
  };
}

/** The usual sum for sundries says nothing of what "5 hassocks" cost. */
const withoutLooseEstimate = (piece: Piece): Piece =>
  piece.inOwnWords &&
  piece.work?.key === MATERIALS &&
  piece.marks.some(isMeasure) &&
  !piece.marks.some(isPrice)
    ? { ...piece, work: null }
    : piece;

export const tidyPieces = (pieces: readonly Piece[]): Piece[] =>
  withRepeats(withoutEchoes(pieces)).map(withoutHire).map(withoutLooseEstimate);
