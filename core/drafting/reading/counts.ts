import type { Amount, Measure } from '../jobSheet';
import { SURFACES } from '../language/buildingWords';
import type { Work } from '../priceBook/works';
import { patternsOf } from './matchWork';
import { thingsIn, type Mention } from './mentions';
import type { Phrase } from './phrases';
import { between, isA, isFigure, says, type Term } from './term';

export type SaidAmount = Amount & { times: number; isTotal: boolean };

/** « deux pans de 12 × 5 », "2 men x 6 h": how many times the measure at `index` counts. */
export function timesOf(terms: readonly Term[], index: number): number {
  const [before, own, after] = [
    between(terms, index - 7, index),
    terms[index]?.figure,
    terms.slice(index + 1, index + 4),
  ];
  const at = before.findLastIndex(
    (term) =>
      isFigure(term, 'count', 'amount', 'size') ||
      (isFigure(term, 'bare') && (!Number.isInteger(term.figure?.value) || term.figure?.value === 1)),
  );
  const count = before[at]?.figure;
  const trailing = after.find(({ figure }) => figure)?.figure;
  if (own?.type === 'amount' && (own.unit === 'h' || own.unit === 'day')) {
    const crew = [trailing, count].find(
      (figure) => figure?.type === 'count' && says(figure.noun ?? undefined, 'worker'),
    );
    return crew?.value ?? 1;
  }
  if (trailing?.type === 'count' && says(after[0], 'times')) return trailing.value;
  // « il y en a sept de quatre mètres »
  const alone = before.slice(at + 1).findLast(({ figure }) => figure?.type === 'bare');
  if (
    alone &&
    says(before[before.indexOf(alone) - 1], 'thereIs') &&
    says(before[before.indexOf(alone) + 1], 'of')
  )
    return alone.figure?.value ?? 1;
  if (count?.type !== 'count')
    return says(after[0], 'perSide') ||
      (before.some((term) => says(term, 'bothSides', 'frontAndBack')) &&
        after.some((term) => says(term, 'each')))
      ? 2
      : 1;
  // "two rooms, 4 x 3 and 3 x 3"
  const listed = terms
    .slice(index, index + 4 * Math.min(count.value, 5))
    .filter(
      ({ figure }) => figure?.type === own?.type && (figure?.type !== 'size' || figure.sides.length > 1),
    );
  if (says(after[0], 'total') || listed.length >= count.value) return 1;

  const link = before.slice(at + 1).filter(({ start }) => start > (count.noun?.start ?? 0));
  if ([...link, ...after.slice(0, 2)].some((term) => says(term, 'each'))) return count.value;
  const isDirect = !link.some(
    (term) =>
      isA(term, 'thing', 'place') || says(term, 'total') || (says(term, 'locative') && !says(term, 'at')),
  );
  const isOfOne =
    link.some((term) => says(term, 'of', 'at')) ||
    (own?.type === 'size' &&
      own.sides.length > 1 &&
      count.value <= 12 &&
      !(count.noun?.ideas[0] === 'wall' && count.value === 4));
  return isDirect && (isOfOne || (!count.noun && link.length === 0)) ? count.value : 1;
}

const sumOf = (amounts: readonly SaidAmount[]) =>
  amounts.reduce((total, { value, times }) => total + value * times, 0);
const isSumOfRest = (amount: SaidAmount, all: readonly SaidAmount[]) =>
  Math.abs(2 * sumOf([amount]) - sumOf(all)) < 0.01;

/** Keeps « 6 + 7 + 13 = 26 m² » from counting twice. */
export function withoutSubtotals(amounts: readonly SaidAmount[]): Measure[] {
  return [...new Set(amounts.map(({ unit }) => unit))].flatMap((unit) => {
    const all = amounts.filter((amount) => amount.unit === unit);
    const added = all.filter(({ times }) => times > 0);
    const net =
      added.length > 1 && all.length > added.length
        ? added.find((amount) => isSumOfRest(amount, all))
        : undefined;
    const total = added.findLast((amount, index) =>
      index === 0
        ? added.length > 2 && isSumOfRest(amount, added)
        : amount.isTotal && amount.value >= sumOf(added.slice(0, index)),
    );
    const kept = net ? [net] : all.filter((amount) => !total || amount === total || amount.times < 0);
    return kept.map(({ value, times }) => ({ value, unit, times }));
  });
}

/** Whether a number with no noun after it counts the work: « …et trois dans le salon », "so that's three". */
export function countsAlone({ terms, mentions }: Phrase, term: Term): boolean {
  const index = terms.indexOf(term);
  const [previous, following] = [terms[index - 1], terms[index + 1]];
  const value = term.figure?.value ?? 0;
  if (!Number.isInteger(value) || value > 99 || value === 0 || isFigure(following, 'size')) return false;
  const opens = terms
    .slice(0, index)
    .every(
      (word) =>
        says(word, 'about', 'indefinite', 'subject', 'pronoun') ||
        isA(word, 'action') ||
        (isA(word, 'place') && !following),
    );
  if (opens && !says(previous, 'total'))
    return thingsIn(mentions).length === 0 && (value < 30 || says(following, 'locative'));
  // « 12 places à 24 € »
  if (following?.plural && terms.slice(index + 2, index + 4).some((word) => isFigure(word, 'price')))
    return true;
  const followsItsNoun = isA(previous, 'thing') && previous?.plural === true && value < 15;
  // « trois de 1000 W »
  const countsSize =
    value < 20 && says(following, 'of', 'madeOf') && isFigure(terms[index + 2], 'rating', 'size', 'bare');
  return (
    followsItsNoun ||
    countsSize ||
    says(previous, 'thereIs', 'total', 'several') ||
    says(following, 'total') ||
    previous?.ideas.includes('want') === true
  );
}

/** The counts that are of the work itself, and not of its parts: the one wardrobe, not its three doors. */
export function countsOfWork(
  terms: readonly Term[],
  work: Work | null,
  mentions: readonly Mention[],
): Set<Term> {
  const counting = (isSubject: (noun: Term) => boolean) =>
    terms.filter(
      ({ figure }) =>
        figure?.type === 'count' &&
        (!figure.noun || (isSubject(figure.noun) && !SURFACES.has(figure.noun.ideas[0] ?? ''))),
    );
  const subjects = mentions.filter(({ kind, role }) => role === 'main' && kind !== 'place');
  const direct = counting((noun) =>
    subjects.some(({ term, idea }) => term.start === noun.start || idea === noun.ideas[0]),
  );
  if (direct.length > 0) return new Set(direct);
  const ideas = work
    ? patternsOf(work).flatMap((slots) => slots.filter(({ nearby }) => !nearby).flatMap((slot) => slot.ideas))
    : [];
  const indirect = counting((noun) =>
    work
      ? ideas.includes(noun.ideas[0] ?? '')
      : noun.kind !== 'place' && noun.start <= (subjects.at(-1)?.term.end ?? 0) + 20,
  );
  return new Set(indirect.slice(0, 1));
}
