import type { Locale } from '../../text/locale';
import { between, gap, isA, isBreak, isFigure, says, type Figure, type Term } from './term';
import { findUnsaidPrices } from './unsaidPrices';

/** The noun that a whole number counts: « 3 grandes fenêtres », "two 600 mm base units". */
function countedNoun(terms: readonly Term[], index: number, language: Locale): Term | null {
  let noun: Term | null = null;
  // "two of the radiators"
  const start =
    language === 'en' && says(terms[index + 1], 'of') && says(terms[index + 2], 'definite')
      ? index + 3
      : index + 1;
  for (const term of terms.slice(start, start + 7)) {
    const isNoun =
      isA(term, 'thing', 'place') ||
      says(term, 'side', 'longSide', 'shortSide', 'worker') ||
      (isA(term, 'action') && term.plural);
    if (isNoun && (language === 'fr' || term.plural)) return noun?.plural ? noun : term;
    if (
      isNoun ||
      (term.kind === 'unknown' && !noun?.plural && (language === 'en' ? !noun || term.plural : !noun))
    )
      noun = term;
    else if (
      !isA(term, 'quality', 'state', 'unknown') &&
      !says(term, 'about', 'old', 'new') &&
      !(says(term, 'away') && !noun && !says(term, 'locative')) &&
      !(language === 'en' && (term.participle || isA(term, 'everyday') || isFigure(term, 'size', 'rating')))
    )
      break;
  }
  return noun;
}

function withCount(term: Term, index: number, terms: readonly Term[], language: Locale): Term {
  const { figure } = term;
  if (figure?.type !== 'bare' || !Number.isInteger(figure.value) || figure.value === 0) return term;
  const noun = countedNoun(terms, index, language);
  const previous = terms[index - 1];
  // « rails de 48 BA13 », "a 600 vanity": a size, since what follows is not several of anything.
  const isSize =
    !noun?.plural &&
    figure.value > 1 &&
    (says(previous, 'madeOf', 'indefinite') ||
      (figure.value >= 15 && (says(previous, 'of') || isA(previous, 'thing', 'quality'))) ||
      figure.value >= 100);
  return noun && !isSize
    ? { ...term, figure: { type: 'count', value: figure.value, noun, inPairs: false } }
    : term;
}

const isSingleMeasure = (term: Term | undefined) =>
  isFigure(term, 'amount') ||
  (term?.figure?.type === 'size' &&
    term.figure.sides.length === 1 &&
    ['m', 'linearMetre'].includes(term.figure.sides[0]?.unit ?? ''));

function inUnitOf(term: Term, model: Term | undefined): Term {
  const value = term.figure?.value ?? 0;
  if (!model?.figure || !isSingleMeasure(model) || gap(value, model.figure.value) > 2.5) return term;
  const figure: Figure =
    model.figure.type === 'size'
      ? { type: 'size', value, sides: [{ value, unit: 'm', axis: null }] }
      : { ...model.figure, value };
  return { ...term, figure };
}

/** « 26 m² de murs et dix de plafond », « salon 30 m², cuisine 12 »: the unit is said only the first time. */
function withEarlierUnit(term: Term, index: number, terms: readonly Term[]): Term {
  if (!isFigure(term, 'bare') || term.figure?.value === 1) return term;
  const [previous, following] = [terms[index - 1], terms[index + 1]];
  const isRoomNumber =
    (term.figure?.value ?? 0) < 5 && Number.isInteger(term.figure?.value) && isA(previous, 'place');
  const isOfPlace =
    between(terms, index - 2, index).some(
      (word) =>
        isA(word, 'place') || says(word, 'theOther') || (says(word, 'is') && (term.figure?.value ?? 0) > 4),
    ) &&
    !isRoomNumber &&
    !isA(previous, 'thing');
  const opensItem =
    (isBreak(previous) &&
      says(following, 'of', 'locative') &&
      !says(terms[index + 2], 'materials', 'labour')) ||
    (says(previous, 'of') && terms[index - 2]?.figure?.value === 1);
  const model = between(terms, index - 9, index).findLast(
    (word) => (word.figure && !isFigure(word, 'bare', 'rating')) || word.raw === '.',
  );
  return isOfPlace || opensItem ? inUnitOf(term, model) : term;
}

/** « …et une dans le couloir » */
function withLoneArticle(term: Term, index: number, terms: readonly Term[]): Term {
  const following = terms[says(terms[index + 1], 'about') ? index + 2 : index + 1];
  const standsAlone =
    /^une?$/i.test(term.raw) &&
    (isBreak(terms[index - 1]) ||
      terms[index - 1]?.plural ||
      isA(terms[index - 1], 'figure') ||
      says(terms[index - 1], 'correction')) &&
    (says(following, 'locative', 'madeOf', 'of') ||
      (isBreak(following) && says(terms[index - 1], 'correction')));
  return standsAlone ? { ...term, kind: 'figure', ideas: [], figure: { type: 'bare', value: 1 } } : term;
}

/** Beside a price, « pièce » is a spare part and no room. */
function withSpareParts(term: Term, index: number, terms: readonly Term[]): Term {
  const isPriced =
    isFigure(terms[index + 1], 'price') ||
    (says(terms[index - 1], 'of') && isFigure(terms[index - 2], 'price', 'bare'));
  return term.spelling === 'pièce' && isPriced ? { ...term, kind: 'cue', ideas: ['materials'] } : term;
}

/** Gives numbers with no unit the meaning that their neighbours suggest. */
export function settleBareNumbers(said: readonly Term[], language: Locale): Term[] {
  const counted = said.map(withSpareParts).map((term, index, all) => withCount(term, index, all, language));
  const terms = findUnsaidPrices(counted).map(withLoneArticle).map(withEarlierUnit);
  // « 14 + 11 + 9,5 m² »: the unit is said only the last time.
  for (let index = terms.length - 3, term = terms[index]; term; term = terms[--index]) {
    const isSum =
      terms[index + 1]?.raw === '+' ||
      (says(terms[index + 1], 'and', 'comma') &&
        !isA(terms[index - 1], 'thing', 'quality') &&
        !says(terms[index - 1], 'madeOf') &&
        !isA(terms[index - 2], 'thing'));
    const startsOtherItem =
      isA(terms[index + 3], 'thing') || (says(terms[index + 3], 'of') && isA(terms[index - 1], 'thing'));
    // « une de 12 et une de 10 m² »
    const isParallel =
      says(terms[index - 1], 'of') && says(terms[index + 3], 'of') && !isA(terms[index + 2], 'thing');
    if (isFigure(term, 'bare') && isSum && !startsOtherItem)
      terms[index] = inUnitOf(term, terms[index + (isParallel ? 4 : 2)]);
  }
  return terms;
}
