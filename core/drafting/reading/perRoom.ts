import { termsOf, type Group } from './group';
import type { Piece } from './sharing';
import { figuresOf, says } from './term';

/** « Quatre chambres, trois prises et un point lumineux par chambre » */
export function multiplyByRooms(pieces: readonly Piece[], groups: readonly Group[]): void {
  const counts = figuresOf(groups.flatMap(termsOf), 'count');
  const rooms = new Map(
    counts.filter(({ noun }) => noun?.kind === 'place').map(({ noun, value }) => [noun?.ideas[0], value]),
  );
  let times: number | undefined;
  for (const piece of [...pieces].reverse()) {
    const terms = termsOf(piece.group);
    const room = terms.find((term, index) => term.kind === 'place' && says(terms[index - 1], 'forEach'));
    if (room) times = rooms.get(room.ideas[0]) ?? (rooms.size === 1 ? [...rooms.values()][0] : undefined);
    const factor = times;
    const isStatedInAll = terms.some((term) => says(term, 'total')) || piece.measures.length > 1;
    if (factor && piece.work?.unit === 'u' && !isStatedInAll) {
      piece.measures = [{ value: 1, unit: 'u', ...piece.measures[0], times: factor }];
    }
    if (piece.group.lead.link !== 'and' && piece.group.lead.link !== 'plus') times = undefined;
  }
}
