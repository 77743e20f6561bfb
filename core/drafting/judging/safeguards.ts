// Where the rules' reading of a task stands, whatever the judge would say.
import type { Task } from '../jobSheet';
import { endsWithWords } from '../language/figureWords';
import { isMeasure, isPrice, startOf } from '../learned/piece';
import type { LearnedReading } from '../learned/readByNetwork';
import { ideasOfWork } from '../priceBook/patterns';
import { LABOUR, workOf } from '../priceBook/works';
import { termsOf } from '../reading/group';
import { figuresOf, gap, says } from '../reading/term';
import { measuredValues } from '../reading/unusedFigures';
import { differences, extentOf, type Aspect } from './aspects';
import { findsFactor } from './concessions';
import { pieceOf } from './passages';

// In words.
const REACH_OF_SAME = 8;
// As a gap: five times as much.
const FAR_APART = 1.6;

/** Sums that the corpus has no labels for: a mean wall, openings of usual size, a half, pairs of shutters. */
function isWorkedOutFurther(ruled: Task, learned: Task): boolean {
  const own = measuredValues(ruled);
  const others = measuredValues(learned);
  const isScaled =
    ruled.measures.some(({ times }) => times < 1 || (times === 2 && /\bpair/i.test(ruled.sourceWords))) &&
    learned.measures.every(({ times }) => times === 1);
  return (
    others.length > 0 &&
    (ruled.assumption !== '' || (isScaled && others.every((value) => !value || own.includes(value))))
  );
}

/** « Dépose de moquette » says more than « Dépose du revêtement de sol ». */
function isFinerRemoval(ruled: Task, learned: Task): boolean {
  const own = workOf(ruled.workKey);
  const other = workOf(learned.workKey);
  return (
    !!own?.removes &&
    other?.unit === own.unit &&
    other.trade === own.trade &&
    ideasOfWork(other).has('remove')
  );
}

/** « remplacer la baignoire par une douche »: the network kept only what comes out. */
function losesReplacement(ruled: Task, learned: Task, { tasks }: LearnedReading): boolean {
  const isFitted = ruled.replaces && workOf(ruled.workKey)?.product !== undefined;
  return (
    isFitted && !!workOf(learned.workKey)?.removes && !tasks.some(({ workKey }) => workKey === ruled.workKey)
  );
}

/** The network took a measure from an earlier room, or past the one that « la même surface » means. */
function reachesTooFarBack(ruled: Task, learned: Task, reading: LearnedReading): boolean {
  const { marks, words } = reading;
  const piece = pieceOf(learned, reading);
  const from = piece?.marks.findLast(isMeasure)?.words[0]?.index;
  if (!piece || from === undefined) return false;
  const passed = marks.filter(
    ({ words: [first] }) => first && first.index > from && first.index < piece.head.index,
  );
  const nearer = passed.findIndex((mark) => isMeasure(mark) && measuredValues(ruled).includes(mark.value));
  const isSaidSame = words
    .slice(piece.head.index, piece.head.index + REACH_OF_SAME)
    .some(({ term }) => says(term, 'same'));
  return (
    nearer >= 0 &&
    (isSaidSame ||
      passed.slice(0, nearer).some((mark) => mark.role === 'place' && piece.marks.includes(mark)))
  );
}

/** « …et le plafond 9 m², non, laisse tomber »: the network added the measure of what was taken back. */
function addsWithdrawn(ruled: Task, learned: Task, reading: LearnedReading): boolean {
  const last = pieceOf(learned, reading)?.marks.findLast(isMeasure);
  const end = (last?.words.at(-1)?.index ?? 0) + 1;
  return (
    !!last &&
    ruled.measures.length > 0 &&
    learned.measures.length > ruled.measures.length &&
    !measuredValues(ruled).includes(last.value) &&
    reading.words.slice(end, end + 3).some(({ term }) => says(term, 'cancel', 'correction'))
  );
}

/** « quatre chambres, trois prises par chambre »: the network added up what the rules multiplied. */
function addsFactors({ measures }: Task, learned: Task): boolean {
  const added = measuredValues(learned);
  return (
    learned.measures.every((measure) => 'unit' in measure && measure.times === 1) &&
    learned.measures.length > measures.length &&
    measures.some(
      (measure) =>
        'unit' in measure &&
        measure.times > 1 &&
        [measure.value, measure.times].every((value) => added.includes(value)),
    )
  );
}

/** The network has figures that come to no quantity, or takes a plural with no number for one. */
const lacksExtent = (ruled: Task, learned: Task) =>
  learned.measures.length > 0
    ? extentOf(learned) === null && ruled.measures.length > 0 && extentOf(ruled) !== null
    : ruled.isUncounted;

/** « 2 étagères et un miroir, 3 h à 40 € »: the price is for more work than the network's line would name. */
const namesLess = (ruled: Task, learned: Task) =>
  !!ruled.workKey &&
  !learned.wording &&
  ruled.includes.length > learned.includes.length + Number(ruled.workKey === LABOUR) &&
  (ruled.workKey === LABOUR || ruled.price?.per === 'lot');

/** A name too long to print has run over several things. */
const runsOn = (ruled: Task, learned: Task) => !ruled.wording && learned.wording.endsWith('…');

/** "7.5 lm @ 115/m" is by the metre, though the work is usually by the m². */
const isPerWhatWasMeasured = ({ price }: Task, learned: Task) =>
  price?.per === 'm' &&
  learned.price?.per === 'm2' &&
  price.euros === learned.price.euros &&
  learned.measures.length > 0 &&
  learned.measures.every((measure) => 'length' in measure && !measure.width && !measure.height);

/** The network made nothing of a rate in the work's own unit. */
const losesRate = ({ price, workKey }: Task, learned: Task, { marks, words }: LearnedReading) =>
  !!price &&
  !learned.price &&
  price.per !== 'lot' &&
  price.per === workOf(workKey)?.unit &&
  !marks.some(({ value }) => value === price.euros) &&
  // « carrelage du client (35 €/m²) » is what the client paid.
  words.some(({ value, index }) => value === price.euros && words[index - 1]?.raw !== '(');

/** "twelve plants, no, make it fifteen": the network took a corrected quantity for a price. */
function pricesCorrection(ruled: Task, learned: Task, reading: LearnedReading): boolean {
  const mark = pieceOf(learned, reading)?.marks.findLast(isPrice);
  const [word, more] = mark?.words ?? [];
  return (
    !!word &&
    !more &&
    !ruled.price &&
    measuredValues(ruled).includes(word.value) &&
    says(reading.words[word.index - 1]?.term, 'correction')
  );
}

/** « 19 m² et non 15 m² », "the other three": the network's measure is one that was denied, or is none. */
function takesDenied(ruled: Task, learned: Task, reading: LearnedReading): boolean {
  const mark = pieceOf(learned, reading)?.marks.findLast(isMeasure);
  if (!mark || measuredValues(ruled).includes(mark.value)) return false;
  const at = startOf(mark);
  const lead = reading.words.slice(Math.max(0, at - 3), at);
  const isOfOthers = mark.role === 'm2' && mark.words.length === 1 && says(lead.at(-1)?.term, 'theOther');
  return isOfOthers || (ruled.measures.length > 0 && endsWithWords(lead, 'deniesFigure'));
}

/** « les deux grands côtés et le fond » */
const choosesSides = (ruled: Task) =>
  workOf(ruled.workKey)?.unit === 'm' &&
  ruled.measures.length > 0 &&
  termsOf(ruled).some((term) => says(term, 'longSide', 'shortSide'));

/** « portail à galvaniser »: the price book's wording would leave out what was asked. */
const losesUnknownVerb = (ruled: Task, learned: Task) =>
  !ruled.workKey &&
  !learned.wording &&
  ruled.phrases.length === 1 &&
  termsOf(ruled).at(-1)?.ideas[0] === 'unknownAction';

/** « agrandir la terrasse de 20 m² à 28 m² » */
const isWidening = (ruled: Task) => termsOf(ruled).some(({ ideas }) => ideas.includes('widen'));

/** « un pignon de 8 m à la pointe » */
const isGable = (ruled: Task) =>
  figuresOf(termsOf(ruled), 'size').some(({ sides }) => sides.some(({ axis }) => axis === 'apex'));

/** The two quantities are far apart, and the network's is the less usual. */
function isOutOfScale(ruled: Task, learned: Task): boolean {
  const own = extentOf(ruled);
  const other = extentOf(learned);
  const work = workOf(ruled.workKey);
  if (!own || !other || !work?.usual || work.unit === 'u' || work.trade !== workOf(learned.workKey)?.trade)
    return false;
  const isWorkedOut = learned.measures.some((measure) => 'length' in measure || measure.times > 1);
  return isWorkedOut && gap(own, other) > FAR_APART && gap(own, work.usual) < gap(other, work.usual);
}

const losesFactor = (ruled: Task, learned: Task) => findsFactor(learned, ruled);

/** « les murs, et pareil au plafond »: the network has one task twice. */
const isSecondCopy = (_: Task, learned: Task, { tasks }: LearnedReading) =>
  tasks
    .slice(0, tasks.indexOf(learned))
    .some(
      (other) =>
        other.workKey === learned.workKey &&
        other.place === learned.place &&
        other.details === learned.details &&
        differences(other, learned).length === 0,
    );

/** « pose à 24 €, fourniture à 31 € » are not both supplies. */
const suppliesTwice = (ruled: Task, learned: Task, { tasks }: LearnedReading) =>
  ruled.scope === 'fitOnly' &&
  learned.scope === 'supplyOnly' &&
  tasks.every(({ workKey, scope }) => workKey !== learned.workKey || scope === 'supplyOnly');

const SAFEGUARDS: Record<Aspect, ((ruled: Task, learned: Task, reading: LearnedReading) => boolean)[]> = {
  work: [runsOn, isFinerRemoval, losesReplacement, isSecondCopy, namesLess, losesUnknownVerb],
  extent: [
    runsOn,
    isWorkedOutFurther,
    isGable,
    choosesSides,
    takesDenied,
    reachesTooFarBack,
    addsFactors,
    addsWithdrawn,
    losesFactor,
    lacksExtent,
    isOutOfScale,
    pricesCorrection,
    isSecondCopy,
  ],
  price: [isPerWhatWasMeasured, losesRate, pricesCorrection],
  scope: [suppliesTwice],
};

export const rulesKnowBetter = (
  aspect: Aspect,
  ruled: Task,
  learned: Task,
  reading: LearnedReading,
): boolean => isWidening(ruled) || SAFEGUARDS[aspect].some((holds) => holds(ruled, learned, reading));
