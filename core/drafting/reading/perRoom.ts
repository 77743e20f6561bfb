import type { Task } from '../jobSheet';
import { quantityOf } from '../pricing/quantity';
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

const sameItemOf = ({ workKey, wording, details, scope, replaces, price, vatRate, isPart }: Task) =>
  JSON.stringify([workKey, wording, scope, replaces, price, vatRate, isPart]) + details;

/** « Chambre 3 prises, séjour 5 prises » is one line of eight. */
export function addUpRooms(tasks: readonly Task[]): Task[] {
  return tasks.reduce<Task[]>((kept, task) => {
    const last = kept.at(-1);
    const areCounted =
      last?.place &&
      task.place &&
      [last, task].every(({ measures, price }) => quantityOf(measures, 'u') && price?.per !== 'lot');
    // Details given with the last of a list are for all of it.
    if (!areCounted || !sameItemOf(task).startsWith(sameItemOf(last))) kept.push(task);
    else
      kept[kept.length - 1] = {
        ...task,
        measures: [...last.measures, ...task.measures],
        place: [...new Set([...last.place.split(', '), task.place])].slice(0, 4).join(', '),
        sourceWords: `${last.sourceWords} … ${task.sourceWords}`,
      };
    return kept;
  }, []);
}
