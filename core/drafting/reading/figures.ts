import { formatNumber } from '../../money/format';
import type { Locale } from '../../text/locale';
import { lexiconOf } from '../language/lexicon';
import { MEASURE_WORDS, METRES, SQUARE_METRES, type MeasureWord } from '../language/measureWords';
import { readPrice, readRate, type FigureReading, type Site } from './moneyFigures';
import { readScalar, settleHeightMarks, unitOf } from './scalars';
import { AXES, isA, isFigure, says, touches, type Figure, type Scalar, type Term } from './term';

const isLength = ({ unit }: Scalar) => unit === null || unit === 'inch' || unit in METRES;

function readSize({ scalar, terms }: Site, language: Locale): FigureReading | null {
  if (!isLength(scalar)) return null;
  const sides = [scalar];
  let { next } = scalar;
  while (says(terms[next], 'by') && sides.length < 3) {
    const at = says(terms[next + 1], ...AXES, 'about') ? next + 2 : next + 1;
    const side = readScalar(terms, at, next, language);
    if (!side || !isLength(side)) break;
    sides.push(side);
    next = side.next;
  }
  // A tile's size is often said without its « par »: « du 30 60 ».
  const twin =
    sides.length === 1 && !scalar.unit && scalar.value >= 10 ? readScalar(terms, next, next, language) : null;
  if (
    twin &&
    !twin.unit &&
    !twin.axis &&
    !scalar.axis &&
    twin.value >= scalar.value &&
    !isA(terms[twin.next], 'thing') &&
    !says(terms[twin.next], 'by', 'exVat', 'incVat', 'each')
  ) {
    return { figure: { type: 'size', value: scalar.value, sides: [scalar, twin] }, next: twin.next };
  }
  const isMeasured =
    sides.length > 1 || scalar.axis !== null || (scalar.unit !== null && scalar.unit !== 'inch');
  return isMeasured ? { figure: { type: 'size', value: scalar.value, sides }, next } : null;
}

function figureOfUnit(value: number, unit: MeasureWord): Figure {
  const area = SQUARE_METRES[unit];
  if (area) return { type: 'amount', value: value * area, unit: 'm2' };
  if (unit === 'minute') return { type: 'amount', value: value / 60, unit: 'h' };
  if (unit === 'm3' || unit === 'h' || unit === 'day' || unit === 'week' || unit === 't')
    return { type: 'amount', value, unit };
  if (unit === 'u' || unit === 'pair') return { type: 'count', value, noun: null, inPairs: unit === 'pair' };
  return { type: 'rating', value, unit };
}

function readPlainNumber({ scalar: { value, unit, next }, before, terms }: Site): FigureReading {
  if (unit) return { figure: figureOfUnit(value, unit), next };
  const count: Figure = { type: 'count', value, noun: null, inPairs: false };
  if (says(before.at(-1), 'times')) return { figure: count, next };
  // "3x", "2no."
  const isMarked =
    says(terms[next], 'times') ||
    (/^no$/i.test(terms[next]?.raw ?? '') &&
      (touches(terms[next - 1], terms[next]) ||
        (isA(terms[next + 1], 'thing') &&
          terms[next + 1]?.plural === true &&
          !isA(before.at(-1), 'thing', 'cue'))));
  return isMarked ? { figure: count, next: next + 1 } : { figure: { type: 'bare', value }, next };
}

/** The end of a reference written in one block, such as « 3G2,5 », « 72/48 » or « D80 ». */
function endOfReference(terms: readonly Term[], from: number): number | null {
  const [first, second, third] = [terms[from], terms[from + 1], terms[from + 2]];
  if (says(first, 'sizeMark', 'labelMark')) {
    const at = says(second, 'total', 'of') || isA(second, 'state') ? from + 2 : from + 1;
    const next = isA(terms[at], 'number') ? readScalar(terms, at, at, 'en')?.next : undefined;
    const isQuantity =
      next !== undefined &&
      ((says(terms[next], 'by') && isA(terms[next + 1], 'number')) ||
        ['m2', 'euro', 'linearMetre'].includes(unitOf(terms[at + 1]) ?? '') ||
        (says(first, 'labelMark') && isA(terms[next], 'thing') && terms[next]?.plural));
    if (next && !isQuantity) return next;
  }
  if (!touches(first, second)) return null;
  const isLetters = (term: Term | undefined) =>
    isA(term, 'unknown', 'everyday') && /^[a-z]+$/i.test(term?.raw ?? '');
  const opens = isA(first, 'number')
    ? touches(second, third) && isA(third, 'number') && (second?.raw === '/' || isLetters(second))
    : isA(second, 'number') &&
      /^[a-z]{1,3}$/i.test(first?.raw ?? '') &&
      !says(first, 'times', 'vat', ...AXES) &&
      (isLetters(first) || first?.raw.length === 1) &&
      first?.raw !== 'a';
  if (!opens) return null;
  let end = from + 2;
  while (touches(terms[end - 1], terms[end]) && /^[\w/*]/.test(terms[end]?.raw ?? '')) end += 1;
  return end;
}

/** How a product's size is printed. */
export function spellFigure(figure: Figure, language: Locale): string {
  const spell = ({ value, unit }: Pick<Scalar, 'value' | 'unit'>) => {
    const word = unit ? (MEASURE_WORDS[unit][language === 'fr' ? 0 : 1].split('|')[0] ?? '') : '';
    return `${formatNumber(value, language)} ${value < 2 ? word.replace(/(...)s$/, '$1') : word}`.trim();
  };
  if (figure.type === 'size') return figure.sides.map(spell).join(' × ');
  return spell({ value: figure.value, unit: figure.type === 'rating' ? figure.unit : null });
}

/** The noun that a whole number counts: « 3 grandes fenêtres », "two 600 mm base units". */
function countedNoun(terms: readonly Term[], index: number, language: Locale): Term | null {
  let noun: Term | null = null;
  for (const term of terms.slice(index + 1, index + 8)) {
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

/** A rating can choose the work (« 32 A »). A reference is looked up with 0 for each number: « 0G0 » is a cable. */
function ideasOf(figure: Figure, raw: string, language: Locale): readonly string[] {
  if (figure.type !== 'rating') return [];
  if (figure.unit) return [figure.unit, `${figure.value}${figure.unit}`];
  return (
    lexiconOf(language).entries.get(
      raw
        .toLowerCase()
        .replace(/[\d.,]+/g, ' 0 ')
        .trim(),
    )?.[0]?.ideas ?? []
  );
}

/** Replaces each number, with the words that belong to it, by one figure. */
export function readFigures(words: readonly Term[], text: string, language: Locale): Term[] {
  const terms = settleHeightMarks(words);
  const before: Term[] = [];
  let free = 0;
  for (let index = 0, first = terms[0]; first; first = terms[index]) {
    const reference = endOfReference(terms, index);
    const scalar = reference ? null : readScalar(terms, index, free, language);
    const site = scalar && { scalar, before, terms };
    const reading: FigureReading | null = reference
      ? {
          figure: { type: 'rating', value: 0, unit: says(first, 'labelMark') ? 'other' : null },
          next: reference,
        }
      : site && (readRate(site) ?? readPrice(site) ?? readSize(site, language) ?? readPlainNumber(site));
    if (!reading) {
      before.push(
        says(first, 'noVat') ? { ...first, kind: 'figure', figure: { type: 'vat', value: 0 } } : first,
      );
      index += 1;
      continue;
    }
    const { figure, next } = reading;
    const sign = figure.type === 'price' && unitOf(before.at(-1)) === 'euro' ? before.pop() : undefined;
    const [start, end] = [(sign ?? first).start, terms[next - 1]?.end ?? first.end];
    const raw = text.slice(start, end);
    const ideas = ideasOf(figure, raw, language);
    before.push({
      ...first,
      kind: 'figure',
      ideas,
      figure,
      start,
      end,
      raw,
      spelling: reference ? raw : spellFigure(figure, language),
    });
    index = free = next;
  }
  return before.map((term, index) => withCount(term, index, before, language));
}
