import type { Reading, Task } from '../jobSheet';
import { workOf } from '../priceBook/works';
import type { Unit } from '../units';
import { isAmount } from './measures';
import { sourceOf } from './ownWords';
import type { Phrase } from './phrases';
import type { Piece } from './sharing';
import { loneSide } from './sizes';
import { between, isA, says, type Figure, type Term } from './term';

// In terms: how much is quoted on each side of a figure.
const CONTEXT = 4;

/** A height or a thickness alone is no quantity. A bare number is one in « salon 20 », but not in « chambre 2 ». */
function isQuantity(figure: Figure, lead: Term | undefined, next: Term | undefined): boolean {
  if (figure.type === 'bare') return figure.value > 4 && isA(lead, 'action', 'place') && !next;
  if (figure.type !== 'size') return figure.type === 'amount';
  return figure.sides.some(
    ({ unit, axis }) => (unit === 'm' || unit === 'linearMetre') && (!axis || axis === 'length'),
  );
}

/** « carrelage 20 m² et 14 ml »: a run or a volume can't be added to a stated area. */
function isBesideArea({ figure }: Term, { work, measures }: Piece): boolean {
  const isRunOrVolume =
    figure?.type === 'amount' ? figure.unit === 'm3' : loneSide(figure)?.unit === 'linearMetre';
  return (
    isRunOrVolume &&
    work?.unit === 'm2' &&
    measures.some((measure) => isAmount(measure) && measure.unit === 'm2')
  );
}

/** « le tableau est à 5 m » */
const isDistance = (figure: Figure, lead: Term | undefined) =>
  loneSide(figure) !== undefined && says(lead, 'at');

export function measuredValues({ measures, price, workKey }: Task): (number | null)[] {
  const isLost = (unit: Unit) => unit === 'm3' && (price?.per ?? workOf(workKey)?.unit) === 'm2';
  const values: (number | null)[] = [];
  for (const measure of measures)
    if (!isAmount(measure)) values.push(measure.length, measure.width, measure.height);
    else if (!isLost(measure.unit)) values.push(measure.value);
  return values;
}

export const usedValues = (task: Task) => [task.price?.euros, ...measuredValues(task)];

/** The user's words around each measure or price that reached no task. */
export function unusedFigures(
  phrases: readonly Phrase[],
  pieces: readonly Piece[],
  tasks: readonly Task[],
  text: string,
): Reading['unusedFigures'] {
  if (tasks.length === 0) return [];
  const used = new Set(
    pieces.flatMap((piece) => [...piece.used].filter((term) => !isBesideArea(term, piece))),
  );
  const prices = new Set(tasks.map(({ price }) => price?.euros));
  const measured = new Set(tasks.flatMap(measuredValues));
  const printed = tasks.map(({ wording, details }) => `${wording} ${details}`).join(' ');
  const isUnused = (term: Term, lead: Term | undefined, next: Term | undefined) => {
    const { figure, raw, spelling } = term;
    if (figure?.type === 'otherSum') return true;
    if (figure?.type === 'price')
      return !prices.has(figure.value) && !(figure.mayBeCents && prices.has(figure.value / 100));
    if (
      !figure ||
      !isQuantity(figure, lead, next) ||
      isDistance(figure, lead) ||
      used.has(term) ||
      measured.has(figure.value)
    )
      return false;
    return !printed.includes(raw) && !(figure.type === 'size' && printed.includes(spelling));
  };
  const unused = phrases.flatMap((phrase) =>
    phrase.terms.flatMap((term, index, terms) => {
      if (!isUnused(term, terms[index - 1], terms[index + 1])) return [];
      const around = between(terms, index - CONTEXT, index + CONTEXT + 1);
      return { value: term.figure?.value ?? 0, words: sourceOf([{ ...phrase, terms: around }], text) };
    }),
  );
  // « 6 m² + 7 m² = 13 m² »: the parts are on the line that has their total.
  const total = Number(unused.reduce((sum, { value }) => sum + value, 0).toFixed(3));
  return unused.length > 1 && measured.has(total) ? [] : unused;
}
