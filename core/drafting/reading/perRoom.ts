import type { Measure, Task } from '../jobSheet';
import { quantityOf } from '../pricing/quantity';
import { termsOf, type Group } from './group';
import type { Piece } from './sharing';
import { between, figuresOf, isA, isFigure, says, type Term } from './term';

const ONE: Measure = { value: 1, unit: 'u', times: 1 };

/** The noun of « par chambre », « à chaque fenêtre », "in each of the three bedrooms". */
const eachNounIn = (terms: readonly Term[]) =>
  terms.find((term, index) => {
    if (!isA(term, 'place', 'thing')) return false;
    const lead = between(terms, index - 4, index).findLast(
      (word) => says(word, 'forEach') || !(says(word, 'of', 'definite') || isFigure(word, 'count')),
    );
    return lead === terms[index - 1]
      ? says(lead, 'forEach') && !term.plural
      : /^(each|chacune?)$/.test(lead?.raw ?? '');
  });

/** « Deux par chambre, il y a trois chambres » */
export function forEachRoom(measures: Measure[], terms: readonly Term[]): Measure[] {
  const idea = eachNounIn(terms)?.ideas[0];
  const rooms = idea && figuresOf(terms, 'count').find(({ noun }) => noun?.ideas[0] === idea);
  const [only, second] = measures;
  return rooms && only?.times === 1 && !second ? [{ ...only, times: rooms.value }] : measures;
}

/** « Quatre chambres, trois prises et un point lumineux par chambre » */
export function multiplyByRooms(pieces: readonly Piece[], groups: readonly Group[]): void {
  const counts = figuresOf(groups.flatMap(termsOf), 'count').filter(({ value }) => value > 1);
  const byNoun = new Map(counts.map(({ noun, value }) => [noun?.ideas[0], value]));
  const [rooms, otherRooms] = new Set(
    counts.filter(({ noun }) => noun?.kind === 'place').map(({ value }) => value),
  );
  let times: number | undefined;
  for (const piece of [...pieces].reverse()) {
    const { group, work, measures } = piece;
    const terms = termsOf(group);
    const noun = eachNounIn(terms);
    if (noun) times = byNoun.get(noun.ideas[0]) ?? (noun.kind === 'place' && !otherRooms ? rooms : undefined);
    const [measure = ONE, second] = measures;
    const isTheCount = figuresOf([...piece.used], 'count').some(
      (count) => count.noun?.ideas[0] === noun?.ideas[0],
    );
    const isForOne =
      !second && measure.times === 1 && !isTheCount && !terms.some((term) => says(term, 'total'));
    const isOwn =
      measures.length === 0
        ? work?.unit === 'u'
        : piece.used.size > 0 && (work?.unit === 'u' || noun !== undefined);
    if (times && isForOne && isOwn) piece.measures = [{ ...measure, times }];
    if (group.lead.link !== 'and' && group.lead.link !== 'plus') times = undefined;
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
        namedAt: [...last.namedAt, ...task.namedAt],
        saidAt: [...last.saidAt, ...task.saidAt],
        phrases: [...last.phrases, ...task.phrases],
        sourceWords: `${last.sourceWords} … ${task.sourceWords}`,
      };
    return kept;
  }, []);
}
