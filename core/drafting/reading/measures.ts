import type { Amount, Measure } from '../jobSheet';
import { SURFACES } from '../language/buildingWords';
import type { Work } from '../priceBook/works';
import { BoxBuilder, type Box } from './dimensions';
import { hasIdea, type Mention } from './mentions';
import { isOpening, usualOpening } from './openings';
import { phraseSays, type Phrase } from './phrases';
import { between, isA, isFigure, isVerbToBe, says, type Term } from './term';

export interface Measured {
  measures: Measure[];
  /** The figures that went into them. The others describe the product. */
  used: Set<Term>;
  /** The area is a room's floor, whatever surface the work is on. */
  isFloorArea: boolean;
}

type Counted = Amount & { times: number; isTotal: boolean };

export const isAmount = (measure: Measure): measure is Amount & { times: number } => 'value' in measure;

const isNoun = (term: Term) => isA(term, 'thing', 'place');

/** « deux pans de 12 × 5 », "2 men x 6 h": how many times a measure counts. */
function timesOf(terms: readonly Term[], index: number): number {
  const before = between(terms, index - 7, index);
  const at = before.findLastIndex((term) => isFigure(term, 'count', 'amount', 'size') || says(term, 'stop'));
  const count = before[at]?.figure;
  const after = terms.slice(index + 1, index + 4);
  const own = terms[index]?.figure;
  const trailing = after.find(({ figure }) => figure)?.figure;
  const isTime = own?.type === 'amount' && (own.unit === 'h' || own.unit === 'day');
  if (
    trailing?.type === 'count' &&
    (isTime ? says(trailing.noun ?? undefined, 'worker') : says(after[0], 'times'))
  )
    return trailing.value;
  if (says(after[0], 'each') && /côté|side/.test(after[0]?.spelling ?? '') && count?.type !== 'count')
    return 2;
  if (count?.type !== 'count' || says(after[0], 'total')) return 1;
  if (isTime) return says(count.noun ?? undefined, 'worker') ? count.value : 1;
  const link = before.slice(at + 1).filter(({ start }) => start > (count.noun?.start ?? 0));
  if ([...link, ...after.slice(0, 2)].some((term) => says(term, 'each'))) return count.value;
  const isDirect = !link.some((term) => isNoun(term) || says(term, 'total', 'locative'));
  const isRoomSize = count.noun?.ideas[0] === 'wall' && count.value === 4 && !says(link.at(-1), 'of');
  return isDirect &&
    !isRoomSize &&
    (link.some((term) => says(term, 'of')) || (own?.type === 'size' && own.sides.length > 1))
    ? count.value
    : 1;
}

/** Keeps « 6 + 7 + 13 = 26 m² » from counting twice. */
function withoutSubtotals(amounts: readonly Counted[]): Measure[] {
  return [...new Set(amounts.map(({ unit }) => unit))].flatMap((unit) => {
    const all = amounts.filter((amount) => amount.unit === unit);
    const added = all.filter(({ times }) => times > 0);
    const sum = (terms: Counted[]) => terms.reduce((total, { value, times }) => total + value * times, 0);
    const sumsOthers = (amount: Counted, among: Counted[]) =>
      Math.abs(2 * amount.value * amount.times - sum(among)) < 0.01;
    const net =
      all.length > added.length
        ? added.find((amount) => added.length > 1 && sumsOthers(amount, all))
        : undefined;
    const total = added.findLast(
      (amount, index) =>
        (added.length > 2 && sumsOthers(amount, added) && (amount.isTotal || index === 0)) ||
        (amount.isTotal && index > 0 && amount.value >= sum(added.slice(0, index))),
    );
    const kept = net ? [net] : total ? all.filter((amount) => amount === total || amount.times < 0) : all;
    return kept.map(({ value, times }) => ({ value, unit, times }));
  });
}

/** « les deux grands côtés et le fond » of a plot. */
function chosenSides(terms: readonly Term[], { length, width }: Box): Measure[] {
  return terms.flatMap((term, index) => {
    if (!says(term, 'longSide', 'shortSide') || width === null) return [];
    const value = says(term, 'longSide') ? Math.max(length, width) : Math.min(length, width);
    return [{ value, unit: 'm', times: terms[index - 1]?.figure?.value ?? (term.plural ? 2 : 1) }];
  });
}

/** Whether a number with no noun after it counts the work: « …et trois dans le salon », "so that's three". */
function countsAlone(
  terms: readonly Term[],
  index: number,
  phrase: Phrase,
  subject: Term | undefined,
): boolean {
  const [previous, term, following] = [terms[index - 1], terms[index], terms[index + 1]];
  const value = term?.figure?.value ?? 0;
  if (!Number.isInteger(value) || value > 99 || value === 0) return false;
  const opens =
    phrase.terms.find((word) => !says(word, 'about', 'indefinite') && !isA(word, 'action', 'place')) === term;
  if (opens) return value < 30 || says(following, 'locative');
  return (
    says(previous, 'thereIs', 'total') ||
    says(following, 'total') ||
    previous?.ideas.includes('want') === true ||
    (previous === subject && subject?.plural === true && value < 15)
  );
}

/** The measures in the phrases of one piece of work, or of a scene. */
export function readMeasures(
  phrases: readonly Phrase[],
  work: Work | null,
  mentions: readonly Mention[],
): Measured {
  const terms = phrases.flatMap((phrase) => phrase.terms);
  const subjects = mentions.filter(
    ({ kind, role }) =>
      (role === 'main' && kind !== 'place') ||
      (kind === 'thing' &&
        work?.when.includes(mentions.find((m) => m.kind === 'thing')?.idea ?? ' ') &&
        !mentions.some((m) => m.kind === 'thing' && m.role === 'main')),
  );
  const builder = new BoxBuilder(work);
  const amounts: Counted[] = [];
  const openings: Measure[] = [];
  const used = new Set<Term>();
  const isCountedWork = work?.unit === 'u' || work?.unit === 'lot';
  let isFloorArea = false;
  let index = -1;

  phrases.forEach((phrase, position) => {
    const isHole =
      work?.shape !== undefined &&
      !hasIdea(mentions, 'door', 'window') &&
      isOpening(phrase, phrases[position - 1]);
    const previous = phrases[position - 1];
    const continuesDeduction =
      previous !== undefined &&
      phraseSays(previous, 'minus') &&
      !previous.terms.some((term) => isFigure(term, 'amount', 'size'));
    const isStatedApart = amounts.some(({ times }) => times < 0);
    if (
      isHole &&
      !isStatedApart &&
      !phrase.terms.some(
        (term) => isFigure(term, 'amount') || (term.figure?.type === 'size' && term.figure.sides.length > 1),
      )
    )
      openings.push(usualOpening(phrase));
    for (const term of phrase.terms) {
      const { figure } = term;
      index += 1;
      if (!figure) continue;
      const before = between(terms, index - 6, index);
      const noun = before.findLast(isNoun);
      const isTaken =
        continuesDeduction ||
        phrase.terms.some(
          (word) => says(word, 'minus') && (word.start < term.start || word === phrase.terms.at(-1)),
        ) ||
        (isHole && (figure.type !== 'amount' || figure.value < 10));
      const times = (isTaken ? -1 : 1) * timesOf(terms, index);
      const isTotal =
        (says(terms[index + 1], 'total') && !isA(terms[index + 2], 'figure')) ||
        before.slice(-2).some((word) => says(word, 'total')) ||
        phrase.opening.some(({ raw }) => /^(so|donc)$/i.test(raw));
      const count = (value: number) => {
        amounts.push({ value, unit: 'u', times: 1, isTotal });
        used.add(term);
      };

      if (figure.type === 'amount') {
        amounts.push({ value: figure.value, unit: figure.unit, times, isTotal });
        used.add(term);
        const isOfRoom =
          isA(noun, 'place') &&
          before.slice(-2).some((word) => says(word, 'of') || isVerbToBe(word)) &&
          !(hasIdea(phrase.mentions, 'wall') && phraseSays(phrase, 'is'));
        isFloorArea ||=
          figure.unit === 'm2' &&
          (isOfRoom ||
            (terms.slice(index + 1, index + 3).some(({ ideas }) => ideas[0] === 'floor') &&
              says(terms[index + 1], 'locative', 'of')));
      } else if (figure.type === 'size') {
        const isLarge =
          (work?.trade.surface === 'ground' && (work?.unit === 'm' || (work?.usual ?? 0) >= 80)) ||
          ((noun === terms[index - 1] || says(terms[index - 1], 'is')) && noun?.ideas[0] === 'garden');
        const isDistance =
          says(terms[index - 1], 'at') && figure.sides.length === 1 && !figure.sides[0]?.axis;
        const sides =
          isDistance && work?.shape?.match(/walls|upright/)
            ? figure.sides.map((side) => ({ ...side, axis: 'height' as const }))
            : figure.sides;
        if ((!isDistance || sides !== figure.sides) && builder.add(sides, times, isLarge) && !isCountedWork)
          used.add(term);
        standUp(builder.boxes.at(-1), work, noun);
      } else if (figure.type === 'count' && !isHole) {
        const counted = figure.noun;
        const isSubject =
          !counted ||
          subjects.some(
            (subject) =>
              subject.term.start === counted.start ||
              (subject.idea !== '' && subject.idea === counted.ideas[0] && !SURFACES.has(subject.idea)),
          );
        if (isSubject || (!work && isA(counted, 'unknown', 'thing') && position === 0)) count(figure.value);
      } else if (
        figure.type === 'bare' &&
        (isCountedWork || !work) &&
        countsAlone(terms, index, phrase, noun)
      )
        count(figure.value);
    }
  });

  const stated = withoutSubtotals(amounts);
  const boxes = builder.finish();
  const area = stated.find((measure) => isAmount(measure) && measure.unit === 'm2' && measure.times > 0);
  const sides = work?.shape === 'perimeter' && boxes[0] ? chosenSides(terms, boxes[0]) : [];
  // With « 4 sur 3, soit 12 m² » the area stands for the dimensions, unless they are of different rooms.
  const isRestated = area && work?.unit !== 'm' && terms.filter((term) => term.kind === 'place').length < 2;
  const volume =
    area && isAmount(area) && builder.height && !amounts.some(({ unit }) => unit === 'm3')
      ? [{ value: area.value * builder.height, unit: 'm3' as const, times: area.times }]
      : [];
  const geometry =
    sides.length > 0 ? sides : isRestated ? volume : [...boxes, ...(boxes.length > 0 ? openings : [])];
  return { measures: [...geometry, ...stated], used, isFloorArea };
}

/** « un mur de 4 sur 2,50 » is one wall, where « une chambre de 4 sur 3 » is a room. */
function standUp(box: Box | undefined, work: Work | null, noun: Term | undefined): void {
  if (
    !box ||
    work?.shape !== 'walls' ||
    box.height !== null ||
    box.width === null ||
    (isA(noun, 'place') && box.times > 0)
  )
    return;
  const isOneFace =
    box.times !== 1 ||
    (noun !== undefined && !noun.plural && noun.ideas[0] !== 'ceiling' && noun.ideas[0] !== 'floor');
  if (isOneFace) Object.assign(box, { height: box.width, width: null });
}
