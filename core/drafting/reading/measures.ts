import type { Amount, Measure } from '../jobSheet';
import { SURFACES } from '../language/ideaClasses';
import { ROOM_LIKE } from '../language/places';
import { ideasOfWork } from '../priceBook/patterns';
import type { Work } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { countsAmong } from './counts';
import { BoxBuilder, type Box } from './dimensions';
import type { Group } from './group';
import { hasIdea, thingsIn, type Mention } from './mentions';
import { readDeductions } from './openings';
import { timesOf } from './multipliers';
import { phraseSays, type Phrase } from './phrases';
import { leadOf, nounBefore, spotsIn, wordsAfter, type Spot } from './spots';
import { addsNothing, closesSum, isTotal, withoutSubtotals, type SaidAmount } from './subtotals';
import { figuresOf, isA, isVerbToBe, says, type Term } from './term';
import { unsaidCounts } from './unsaidCounts';

export interface Measured {
  measures: Measure[];
  /** The figures that went into them. The others describe the product. */
  used: Set<Term>;
  /** The area is a room's floor, whatever surface the work is on. */
  isFloorArea: boolean;
}

// How many phrases about other things are tried for a work that has no measure of its own.
const MOST_LENDERS = 3;

export const isAmount = (measure: Measure): measure is Amount & { times: number } => 'value' in measure;

export const isTime = (measure: Measure): boolean =>
  isAmount(measure) && (measure.unit === 'h' || measure.unit === 'day');

const isDuration = ({ figure }: Spot) => figure.type === 'amount' && isTime({ times: 1, ...figure });

/** « la chambre fait 12 m² », « 30 m² au sol » */
function isAreaOfFloor(spot: Spot): boolean {
  const { figure, phrase } = spot;
  if (figure.type !== 'amount' || figure.unit !== 'm2') return false;
  const after = wordsAfter(spot, 2);
  if (says(after[0], 'locative', 'of') && after[1]?.ideas[0] === 'floor') return true;
  const lead = leadOf(spot);
  // "a 50 m² apartment"
  if (says(lead, 'indefinite') && isA(after[0], 'place') && !isA(after[1], 'thing')) return true;
  const isOfWalls =
    hasIdea(phrase.mentions, 'wall') && (phrase.terms.some(isVerbToBe) || after[1]?.ideas[0] === 'wall');
  return isA(nounBefore(spot), 'place') && (says(lead, 'of') || isVerbToBe(lead)) && !isOfWalls;
}

/** « les deux grands côtés et le fond » of a plot, "both sides" of a path, or « tout le tour ». */
function chosenSides(terms: readonly Term[], work: Work | null, box: Box | undefined): Measure[] {
  if (!box?.width || work?.unit !== 'm') return [];
  const sides = [box.length, box.width];
  if (!work.shape && terms.some((term) => says(term, 'allRound')))
    return sides.map((value) => ({ value, unit: 'm', times: 2 }));
  return terms.flatMap((term, index) => {
    if (!says(term, 'longSide', 'shortSide', 'bothSides') || !work.shape) return [];
    const value = says(term, 'shortSide') ? Math.min(...sides) : Math.max(...sides);
    const count = terms[index - 1]?.figure;
    const areTwo = term.plural || says(term, 'bothSides');
    return [{ value, unit: 'm', times: count?.type === 'count' ? count.value : areTwo ? 2 : 1 }];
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
  const sides = chosenSides(terms, work, builder.boxes[0]);
  if (sides.length > 0) return sides;
  const area = quantityOf(stated, 'm2');
  // With « 4 sur 3, soit 12 m² » the area stands for the dimensions, unless they are of different rooms.
  if (area && work?.unit !== 'm' && terms.filter((term) => term.kind === 'place').length < 2) {
    const holes =
      boxes.every(({ times }) => times < 0) && terms.some((term) => says(term, 'minus')) ? boxes : [];
    const volume = builder.height && !quantityOf(stated, 'm3') ? area.value * builder.height : 0;
    return [...stated, ...holes, ...(volume ? [{ value: volume, unit: 'm3', times: 1 } as const] : [])];
  }
  // Likewise a run that is stated stands for the room that it goes round.
  const hasRuns = work?.unit === 'm' && boxes.some(({ width, times }) => width === null && times > 0);
  const isNet = stated.some(({ times }) => times < 0) || boxes.length === 0 || hasRuns;
  return [...boxes.filter(({ width }) => !hasRuns || width === null), ...(isNet ? [] : openings), ...stated];
}

/** Both faces of a wall to render, both walls of a corridor, both eaves of a house « de 11 m de long ». */
function isOnBothSides(terms: readonly Term[], work: Work | null, measures: readonly Measure[]): boolean {
  if (!work || measures.some(({ times }) => times !== 1)) return false;
  if (!terms.some((term) => says(term, 'bothSides') || (work.unit === 'm' && says(term, 'frontAndBack'))))
    return false;
  if (work.perFace) return true;
  const [only, second] = measures;
  const isOneLength = only !== undefined && !second && !isAmount(only) && only.width === null;
  const isOfSite = figuresOf(terms, 'size').some(({ sides }) => sides[0]?.axis === 'length');
  return (
    isOneLength && (work.shape === 'walls' || (work.unit === 'm' && work.product !== undefined && isOfSite))
  );
}

function tally(
  spots: readonly Spot[],
  phrases: readonly Phrase[],
  work: Work | null,
  mentions: readonly Mention[],
): Measured {
  const terms = spots[0]?.terms;
  if (!terms)
    return { measures: unsaidCounts([], phrases, work, mentions), used: new Set(), isFloorArea: false };
  const counts = countsAmong(spots, work, mentions);
  const { isDeducted, isInOpening, usualOpenings } = readDeductions(phrases, work, mentions);
  const builder = new BoxBuilder(work);
  const amounts: SaidAmount[] = [];
  const used = new Set<Term>();
  const isOwn = mentions.some(({ term }) => terms.includes(term));

  for (const spot of spots) {
    const { figure, term } = spot;
    const taken = spots.filter((other) => used.has(other.term) && !isDuration(other));
    const times = (isDeducted(spot) ? -1 : 1) * timesOf(spot);
    if (!isDuration(spot) && addsNothing(spot, taken)) used.add(term);
    else if (figure.type === 'size') {
      if (work?.unit === 'm' && isTotal(spot))
        builder.restate(figure.value, closesSum(spot.terms[spot.index + 1]));
      if (builder.add(spot, figure.sides, times, isOwn) && work?.unit !== 'u' && work?.unit !== 'lot')
        used.add(term);
    } else if (figure.type === 'amount' || (counts.has(spot) && !isInOpening(spot))) {
      amounts.push({ value: figure.value, unit: figure.type === 'amount' ? figure.unit : 'u', times, spot });
      used.add(term);
    }
  }

  const stated = [...unsaidCounts([...counts], phrases, work, mentions), ...withoutSubtotals(amounts)];
  const measures = combine(terms, work, builder, stated, usualOpenings);
  const sides = isOnBothSides(terms, work, measures) ? 2 : 1;
  return {
    measures: measures.map((measure) =>
      isAmount(measure) ? measure : { ...measure, times: measure.times * sides },
    ),
    used,
    isFloorArea: spots.some(isAreaOfFloor),
  };
}

/** In « drain + gravier 13 ml », the length is the gravel's before it is the drain's. */
function isAboutOtherThing({ mentions: said }: Phrase, work: Work, mentions: readonly Mention[]): boolean {
  const things = thingsIn(said);
  const isOwn = ({ idea }: Mention) =>
    SURFACES.has(idea) || ROOM_LIKE.has(idea) || hasIdea(mentions, idea) || ideasOfWork(work).has(idea);
  return things.length > 0 && !things.some(isOwn);
}

/** The measures in the phrases of one piece of work, or of a scene. Those of two things are never added up. */
export function readMeasures(
  phrases: readonly Phrase[],
  work: Work | null,
  mentions: readonly Mention[],
): Measured {
  const spots = spotsIn(phrases, work);
  if (!work || spots.length < 2) return tally(spots, phrases, work, mentions);
  const { isDeducted } = readDeductions(phrases, work, mentions);
  const isExtent = (spot: Spot) =>
    ['size', 'amount'].includes(spot.figure.type) && !isDuration(spot) && !isDeducted(spot) && !isTotal(spot);
  const foreign = spots.filter((spot) => isExtent(spot) && isAboutOtherThing(spot.phrase, work, mentions));
  const lenders = [...new Set(foreign.map(({ phrase }) => phrase))].slice(0, MOST_LENDERS);
  for (const lender of lenders.length > 0 ? [null, ...lenders] : []) {
    const kept = spots.filter((spot) => spot.phrase === lender || !foreign.includes(spot));
    const read = tally(kept, phrases, work, mentions);
    if (quantityOf(read.measures, work.unit, work.shape)?.assumesHeight === false) return read;
  }
  return tally(spots, phrases, work, mentions);
}

/** Whether measures give a quantity in a work's unit. */
export const isQuantified = ({
  measures,
  work,
}: {
  measures: readonly Measure[];
  work: Work | null;
}): boolean => (work ? quantityOf(measures, work.unit, work.shape) !== null : measures.length > 0);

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
