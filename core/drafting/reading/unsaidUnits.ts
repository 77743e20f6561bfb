import { SURFACES } from '../language/ideaClasses';
import { hasWords } from '../language/figureWords';
import { ROOM_LIKE } from '../language/places';
import { loneSide, sizeOf } from './sizes';
import { altered, between, gap, isA, isBreak, isFigure, isVerbToBe, says, type Term } from './term';

// In terms: how far back the unit may have been said.
const REACH = 12;
// Figures further apart than this, about twelve times, are not of one list.
const WIDEST_GAP = 2.5;
// After these a bare number is an area. After « isolation » or « placo » it is a thickness.
const DONE_BY_AREA = new Set([
  'wash',
  'fill',
  'paint',
  'stain',
  'varnish',
  'waterproof',
  'render',
  'parquet',
  'laminate',
  'vinyl',
  'skim',
  'prime',
  'level',
  'tile',
  'carpet',
  'wallpaper',
]);

function inUnitOf(term: Term, model: Term | undefined): Term {
  const value = term.figure?.value ?? 0;
  const figure = model?.figure;
  if (!figure || gap(value, figure.value) > WIDEST_GAP) return term;
  if (figure.type === 'amount') return altered(term, { figure: { ...figure, value } });
  const unit = loneSide(figure)?.unit;
  const isRun = unit === 'm' || unit === 'linearMetre' || unit === 'foot';
  return isRun ? altered(term, { figure: sizeOf({ value, unit, axis: null }) }) : term;
}

/** « nord 45 », "south wall 45", and the « est 30 » that follows or comes before them. */
function isOfFace(terms: readonly Term[], index: number): boolean {
  const previous = terms[index - 1];
  if (previous?.raw.toLowerCase() === 'est') return hasWords(between(terms, index - 5, index + 4), 'faces');
  return hasWords([SURFACES.has(previous?.ideas[0] ?? '') ? terms[index - 2] : previous], 'faces');
}

/** « lessivage 60 m², enduit 20 » */
function isOfFinish(terms: readonly Term[], index: number): boolean {
  const idea = terms[index - 1]?.ideas.at(-1) ?? '';
  return DONE_BY_AREA.has(idea) && isBreak(terms[index + 1]);
}

/** Whether a number stands where the measure of one more room, surface or stretch would. */
function isListedMeasure(terms: readonly Term[], index: number, value: number): boolean {
  const earlier = terms[index - 2];
  const previous = terms[index - 1];
  const following = terms[index + 1];
  const subject = previous?.ideas[0] ?? '';
  if (value > 4 && (isOfFace(terms, index) || isOfFinish(terms, index))) return true;
  // « chambre 2 » is a name, and « couloir 4 » an area.
  if (isA(previous, 'place'))
    return (
      value > 4 ||
      !Number.isInteger(value) ||
      !['bedroom', 'bathroom', 'office', 'room', 'home'].includes(subject)
    );
  // « plafond 12 », but not « plafond 2,50 »
  if (isA(previous, 'thing'))
    return ROOM_LIKE.has(subject) || (SURFACES.has(subject) && (value > 3 || subject === 'floor'));
  // « l'autre 9 », « le bureau fait 11 »
  if (
    [earlier, previous].some(
      (word) => isA(word, 'place') || says(word, 'theOther') || (isVerbToBe(word) && value > 4),
    )
  )
    return true;
  // « ragréage sur 22 m² et parquet sur trente »
  if (previous?.raw === 'sur') return value >= 5 && (isBreak(following) || says(following, 'subject', 'at'));
  // « sur les 80 m², il y en a 25 à poncer »
  if (hasWords([previous], 'announces')) return says(following, 'toDo') && isA(terms[index + 2], 'action');
  // « une de 10 », « la petite de 9 »
  if (says(previous, 'of'))
    return earlier?.figure?.value === 1 || (says(earlier, 'about') && says(terms[index - 3], 'definite'));
  // « …et dix de plafond », "…and six stripping the ivy", but not « …et deux de 70 cm »
  const isOfCostOrSize = says(terms[index + 2], 'materials', 'labour') || isFigure(terms[index + 2], 'size');
  const isLinked =
    says(following, 'of', 'locative') ||
    (isA(following, 'action') && following?.raw.endsWith('ing') === true);
  // « 3 h le matin et deux l'après-midi »
  const isDated = says(previous, 'and') && says(following, 'definite') && isA(terms[index + 2], 'everyday');
  return isBreak(previous) && (isLinked || isDated) && !isOfCostOrSize;
}

/** The later figure whose unit a number waits for: « 14 + 11 + 9,5 m² », « une de 12 et une de 10 m² ». */
function nextInSum(terms: readonly Term[], index: number): Term | undefined {
  if (isOfFace(terms, index)) {
    const next = index + 1 + between(terms, index + 1, index + 6).findIndex(({ figure }) => figure);
    if (next > index && isOfFace(terms, next)) return terms[next];
  }
  const previous = terms[index - 1];
  const link = terms[index + 1];
  const afterNext = terms[index + 3];
  const mayBeProductSize =
    isA(previous, 'thing', 'quality') || says(previous, 'madeOf') || isA(terms[index - 2], 'thing');
  const isSum = link?.raw === '+' || (says(link, 'and', 'comma') && !says(link, 'or') && !mayBeProductSize);
  const startsOtherItem = isA(afterNext, 'thing') || (says(afterNext, 'of') && isA(previous, 'thing'));
  const isParallel = says(previous, 'of') && says(afterNext, 'of') && !isA(terms[index + 2], 'thing');
  return isSum && !startsOtherItem && !hasWords([previous], 'opensRange')
    ? terms[index + (isParallel ? 4 : 2)]
    : undefined;
}

/** The unit is that of the last figure in the sentence, past ratings and "one side". */
function endsSearch({ figure, raw }: Term): boolean {
  if (figure?.type === 'count') return !says(figure.noun ?? undefined, 'side');
  return figure ? figure.type !== 'bare' && figure.type !== 'rating' : raw === '.';
}

/** « 31 m²… sur ces trente et un mètres » */
function withUnsaidSquare(term: Term, index: number, terms: readonly Term[]): Term {
  const side = loneSide(term.figure);
  if (side?.unit !== 'm' || side.axis || !says(terms[index - 1], 'definite', 'same')) return term;
  const earlier = between(terms, index - 4 * REACH, index).findLast(
    ({ figure }) => figure?.value === side.value,
  )?.figure;
  return earlier?.type === 'amount' && earlier.unit === 'm2' ? altered(term, { figure: earlier }) : term;
}

/** In a list, the unit is often said only the first time or only the last. */
export function withUnsaidUnits(said: readonly Term[]): Term[] {
  const terms = said.map(withUnsaidSquare);
  said.forEach((term, index) => {
    const { figure } = term;
    if (figure?.type !== 'bare' || figure.value === 1 || !isListedMeasure(terms, index, figure.value)) return;
    const model = between(terms, index - REACH, index).findLast(endsSearch);
    terms[index] = inUnitOf(term, model);
  });
  for (let index = terms.length - 3, term = terms[index]; term; term = terms[--index]) {
    if (isFigure(term, 'bare')) terms[index] = inUnitOf(term, nextInSum(terms, index));
  }
  return terms;
}
