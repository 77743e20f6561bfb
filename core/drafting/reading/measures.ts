import type { Amount, Measure } from '../jobSheet';
import type { Work } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { countsAlone, countsOfWork, timesOf, withoutSubtotals, type SaidAmount } from './counts';
import { BoxBuilder, type Box } from './dimensions';
import { hasFigure, type Group } from './group';
import { hasIdea, type Mention } from './mentions';
import { isOpening, usualOpening } from './openings';
import { phraseSays, type Phrase } from './phrases';
import { between, isA, isFigure, isVerbToBe, says, type Figure, type Term } from './term';

export interface Measured {
  measures: Measure[];
  /** The figures that went into them. The others describe the product. */
  used: Set<Term>;
  /** The area is a room's floor, whatever surface the work is on. */
  isFloorArea: boolean;
}

export const isAmount = (measure: Measure): measure is Amount & { times: number } => 'value' in measure;

export const isTime = (measure: Measure): boolean =>
  isAmount(measure) && (measure.unit === 'h' || measure.unit === 'day');

const nounBefore = (terms: readonly Term[], index: number) =>
  between(terms, index - 6, index).findLast((term) => isA(term, 'thing', 'place'));
const isUpright = (work: Work | null) => work?.shape === 'walls' || work?.shape === 'upright';

/** The figure at `index`, as this work and the words around it make it: "ceiling's 2.4" is a height. */
function figureAt(terms: readonly Term[], index: number, work: Work | null): Figure | null {
  const [previous, figure, next] = [terms[index - 1], terms[index]?.figure ?? null, terms[index + 1]?.figure];
  const length = (value: number, axis: 'height' | null): Figure => ({
    type: 'size',
    value,
    sides: [{ value, unit: 'm', axis }],
  });
  if (
    figure?.type === 'size' &&
    figure.sides.length === 1 &&
    !figure.sides[0]?.axis &&
    says(previous, 'at')
  ) {
    // « faïence à 2 m » is a height, and « le tableau est à 5 m » a mere distance.
    return isUpright(work) ? length(figure.value, 'height') : null;
  }
  const isOfCeiling = between(terms, index - 2, index).some(({ ideas }) => ideas[0] === 'ceiling');
  if (
    figure &&
    isOfCeiling &&
    figure.value >= 2 &&
    figure.value <= 4.5 &&
    (figure.type === 'bare' || (figure.type === 'size' && figure.sides.length === 1))
  )
    return length(figure.value, 'height');
  // « 20 x 45 € »
  if (
    figure?.type === 'count' &&
    !figure.noun &&
    next?.type === 'price' &&
    (work?.unit === 'm2' || work?.unit === 'm')
  )
    return { type: 'amount', value: figure.value, unit: work.unit };
  // « séjour 32 + chambre 12 », with no unit anywhere
  const isOfRoom =
    between(terms, index - 2, index).some((term) => isA(term, 'place')) &&
    !isA(previous, 'thing') &&
    !says(previous, 'madeOf');
  if (
    figure?.type === 'bare' &&
    work?.unit === 'm2' &&
    isOfRoom &&
    figure.value > 4 &&
    figure.value < 300 &&
    !terms.slice(0, index + 2).some((term) => isFigure(term, 'amount'))
  )
    return { type: 'amount', value: figure.value, unit: 'm2' };
  // « deux murs, 4,20 et 3,60 sur 2,50 de haut »
  const isLength =
    figure?.type === 'bare' &&
    !Number.isInteger(figure.value) &&
    figure.value < 12 &&
    (next?.type === 'size' || work?.unit === 'm') &&
    !says(previous, 'madeOf');
  return isLength ? length(figure.value, null) : figure;
}

/** « la chambre fait 12 m² », « 30 m² au sol » */
function isAreaOfFloor(terms: readonly Term[], index: number, phrase: Phrase): boolean {
  if (
    terms.slice(index + 1, index + 3).some(({ ideas }) => ideas[0] === 'floor') &&
    says(terms[index + 1], 'locative', 'of')
  )
    return true;
  const link = between(terms, index - 3, index).findLast((word) => !says(word, 'about'));
  const isLinked = says(link, 'of') || isVerbToBe(link);
  const isOfWalls =
    hasIdea(phrase.mentions, 'wall') &&
    (phrase.terms.some(isVerbToBe) || terms[index + 2]?.ideas[0] === 'wall');
  return isA(nounBefore(terms, index), 'place') && isLinked && !isOfWalls;
}

/** « un mur de 4 sur 2,50 » is one wall, where « une chambre de 4 sur 3 » is a room. */
function standUp(
  box: Box | undefined,
  work: Work | null,
  noun: Term | undefined,
  terms: readonly Term[],
): void {
  if (
    !box ||
    work?.shape !== 'walls' ||
    box.height !== null ||
    box.width === null ||
    (box.width > 3.5 && box.times === 1)
  )
    return;
  const wall = terms.find(({ ideas }) => ideas[0] === 'wall');
  const isOfRoom = isA(noun, 'place') || noun?.ideas[0] === 'ceiling' || noun?.ideas[0] === 'floor';
  const isOneFace =
    box.times < 0 || (wall && !wall.plural) || (!isOfRoom && (box.times > 1 || (noun && !noun.plural)));
  if (isOneFace) Object.assign(box, { height: box.width, width: null });
}

/** « les deux grands côtés et le fond » of a plot, or "both sides" of a path. */
function chosenSides(terms: readonly Term[], { length, width }: Box): Measure[] {
  return terms.flatMap((term, index) => {
    if (!says(term, 'longSide', 'shortSide', 'bothSides') || width === null) return [];
    const value = says(term, 'shortSide') ? Math.min(length, width) : Math.max(length, width);
    const count = terms[index - 1]?.figure;
    return [
      {
        value,
        unit: 'm',
        times: count?.type === 'count' ? count.value : term.plural || says(term, 'bothSides') ? 2 : 1,
      },
    ];
  });
}

function combine(
  terms: readonly Term[],
  work: Work | null,
  builder: BoxBuilder,
  stated: Measure[],
  openings: Measure[],
): Measure[] {
  const boxes = builder.finish();
  const sides = work?.shape === 'perimeter' && boxes[0] ? chosenSides(terms, boxes[0]) : [];
  if (sides.length > 0) return sides;
  const [room] = boxes;
  if (work?.unit === 'm' && !work.shape && room?.width && terms.some((term) => says(term, 'allRound'))) {
    return [room.length, room.width].map((value) => ({ value, unit: 'm', times: 2 }));
  }
  const area = quantityOf(stated, 'm2');
  // With « 4 sur 3, soit 12 m² » the area stands for the dimensions, unless they are of different rooms.
  if (area && work?.unit !== 'm' && terms.filter((term) => term.kind === 'place').length < 2) {
    const needsVolume = builder.height && !quantityOf(stated, 'm3');
    return needsVolume
      ? [...stated, { value: area.value * (builder.height ?? 0), unit: 'm3', times: 1 }]
      : stated;
  }
  // Likewise a run that is stated stands for the room that it goes round.
  const runs = work?.unit === 'm' ? boxes.filter(({ width, times }) => width === null && times > 0) : [];
  const isDeducted = stated.some(({ times }) => times < 0) || boxes.length === 0 || runs.length > 0;
  return [
    ...boxes.filter(({ width }) => runs.length === 0 || width === null),
    ...(isDeducted ? [] : openings),
    ...stated,
  ];
}

/** The measures in the phrases of one piece of work, or of a scene. */
export function readMeasures(
  phrases: readonly Phrase[],
  work: Work | null,
  mentions: readonly Mention[],
): Measured {
  const terms = phrases.flatMap((phrase) => phrase.terms);
  const counts = countsOfWork(terms, work, mentions);
  const isCountedWork = work?.unit === 'u' || work?.unit === 'lot';
  const builder = new BoxBuilder(work);
  const amounts: SaidAmount[] = [];
  const openings: Measure[] = [];
  const used = new Set<Term>();
  let isFloorArea = false;
  let index = -1;

  phrases.forEach((phrase, position) => {
    const previous = phrases[position - 1];
    const isMeasured = (said: Phrase) => said.terms.some((term) => isFigure(term, 'amount', 'size'));
    const isHole =
      work?.shape !== undefined && !hasIdea(mentions, 'door', 'window') && isOpening(phrase, previous);
    if (isHole && !isMeasured(phrase)) openings.push(usualOpening(phrase));
    // « moins la piscine (8 × 4) »
    let isDeducted = previous !== undefined && phraseSays(previous, 'minus') && !isMeasured(previous);

    for (const term of phrase.terms) {
      index += 1;
      isDeducted ||= says(term, 'minus');
      const figure = figureAt(terms, index, work);
      if (!figure) continue;
      const isTaken =
        isDeducted ||
        says(phrase.terms.at(-1), 'minus') ||
        (isHole && (figure.type !== 'amount' || figure.value < 10));
      const times = (isTaken ? -1 : 1) * timesOf(terms, index);
      const isTotal =
        (says(terms[index + 1], 'total') && !isA(terms[index + 2], 'figure')) ||
        between(terms, index - 2, index).some((word) => says(word, 'total', 'thereIs')) ||
        phrase.opening.some((word) => says(word, 'therefore'));

      if (figure.type === 'amount') {
        amounts.push({ value: figure.value, unit: figure.unit, times, isTotal });
        used.add(term);
        isFloorArea ||= figure.unit === 'm2' && isAreaOfFloor(terms, index, phrase);
      } else if (figure.type === 'size') {
        const noun = nounBefore(terms, index);
        const isLarge =
          noun?.ideas[0] === 'garden' ||
          (work?.trade.surface === 'ground' && (work.unit === 'm' || (work.usual ?? 0) >= 80));
        if (isTotal && work?.unit === 'm') builder.restate(figure.value);
        if (builder.add(figure.sides, times, isLarge) && !isCountedWork) used.add(term);
        standUp(builder.boxes.at(-1), work, noun, between(terms, index - 8, index));
      } else if (
        figure.type === 'bare'
          ? (isCountedWork || !work || hasFigure([phrase], 'price')) && countsAlone(phrase, term)
          : counts.has(term) && !isHole
      ) {
        // « une quinzaine de tuiles, mets quinze »
        const isRestated = figure.type === 'bare' && terms[index - 1]?.ideas.includes('want') === true;
        amounts.push({ value: figure.value, unit: 'u', times: 1, isTotal: isTotal || isRestated });
        used.add(term);
      }
    }
  });

  if (work?.unit === 'u' && amounts.length === 0 && terms.some((term) => says(term, 'frontAndBack')))
    amounts.push({ value: 2, unit: 'u', times: 1, isTotal: false });
  const measures = combine(terms, work, builder, withoutSubtotals(amounts), openings);
  const faces =
    work?.perFace &&
    terms.some((term) => says(term, 'bothSides')) &&
    measures.every(({ times }) => times === 1)
      ? 2
      : 1;
  return {
    measures: measures.map((measure) =>
      isAmount(measure) ? measure : { ...measure, times: measure.times * faces },
    ),
    used,
    isFloorArea,
  };
}

/** Whether a group says how much of its work there is. */
export function hasQuantity({ match, phrases, mentions, lead }: Group): boolean {
  if (!match) return false;
  const { unit, shape } = match.work;
  const isOne =
    unit === 'u' && phraseSays(lead, 'indefinite') && !phraseSays(lead, 'several', 'thereIs', 'of');
  return (
    isOne ||
    quantityOf(readMeasures(phrases, match.work, mentions).measures, unit === 'lot' ? 'u' : unit, shape) !==
      null
  );
}
