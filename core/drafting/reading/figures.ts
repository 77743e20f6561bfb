import { formatNumber } from '../../money/format';
import type { Locale } from '../../text/locale';
import { lexiconOf } from '../language/lexicon';
import { MEASURE_WORDS, METRES, SQUARE_METRES, type MeasureWord } from '../language/measureWords';
import { settleBareNumbers } from './bareNumbers';
import { readPrice, type FigureReading, type Site } from './moneyFigures';
import { readRate } from './rateFigures';
import { readScalar, settleHeightMarks, unitOf } from './scalars';
import { AXES, isA, says, touches, type Figure, type Scalar, type Term } from './term';

const NAMED_RATES: Partial<Record<string, number>> = { noVat: 0, intermediateVat: 10, standardVat: 20 };

const isLength = ({ unit }: Scalar) => unit === null || unit === 'inch' || unit in METRES;

/** « tubage de 150 sur 9 m », « 1,50 m sur 65 ml »: a product's size, then how far it runs. */
const isRunOf = (size: Scalar, run: Scalar, link: Term | undefined) =>
  link?.raw === 'sur' &&
  (run.unit === 'linearMetre' ||
    (!size.unit && !size.axis && run.unit === 'm' && !run.axis && size.value >= 60));

function readSize({ scalar, terms }: Site, language: Locale): FigureReading | null {
  if (!isLength(scalar)) return null;
  const sides = [scalar];
  let { next } = scalar;
  while (says(terms[next], 'by') && sides.length < 3) {
    const at = says(terms[next + 1], ...AXES, 'about') ? next + 2 : next + 1;
    const side = readScalar(terms, at, next, language);
    if (!side || !isLength(side) || isRunOf(scalar, side, terms[next])) break;
    // « sur 3 murs »
    if (
      terms[next]?.raw === 'sur' &&
      !side.unit &&
      Number.isInteger(side.value) &&
      scalar.value > 3 * side.value &&
      terms[side.next]?.plural &&
      !isA(terms[side.next], 'everyday')
    )
      break;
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
  if (unit === 'minute' || unit === 'quarterHour')
    return { type: 'amount', value: value / (unit === 'minute' ? 60 : 4), unit: 'h' };
  if (unit === 'm3' || unit === 'h' || unit === 'day' || unit === 'week' || unit === 't')
    return { type: 'amount', value, unit };
  if (unit === 'u' || unit === 'pair') return { type: 'count', value, noun: null, inPairs: unit === 'pair' };
  return { type: 'rating', value, unit };
}

function readPlainNumber({ scalar: { value, unit, next }, before, terms }: Site): FigureReading {
  // « dimanche 23 h », « coupe-feu 1 h »
  if (
    unit === 'h' &&
    before
      .slice(-2)
      .some((term) => (says(term, 'timeOfDay') && value >= 7) || term.ideas.includes('fireproof'))
  )
    return { figure: { type: 'rating', value, unit: 'other' }, next };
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
  // « chambre 2 »
  const isRoomNumber =
    isA(terms[from - 1], 'place') && !terms[from - 1]?.plural && /^[1-6]$/.test(first?.raw ?? '');
  if (
    isRoomNumber &&
    (touches(terms[from - 1], first) ||
      says(second, 'colon', 'same') ||
      (isA(second, 'number') &&
        terms[from - 1]?.ideas[0] === 'bedroom' &&
        (says(third, 'by') ? (second?.value ?? 0) < 10 : !says(third, 'of'))))
  )
    return from + 1;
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

/** A figure can choose the work (« 32 A », « du 60 x 60 »). A reference is looked up with 0 for each number: « 0G0 » is a cable. */
function ideasOf(figure: Figure, raw: string, language: Locale): readonly string[] {
  const isFormat =
    figure.type === 'size' &&
    figure.sides.length === 2 &&
    figure.sides.every(({ value, unit }) => !unit && value % 5 === 0 && value >= 20 && value <= 120);
  if (figure.type !== 'rating') return isFormat ? ['format'] : [];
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
          figure: {
            type: 'rating',
            value: 0,
            unit: says(first, 'labelMark') || reference === index + 1 ? 'other' : null,
          },
          next: reference,
        }
      : site && (readRate(site) ?? readPrice(site) ?? readSize(site, language) ?? readPlainNumber(site));
    if (!reading) {
      const value = first.ideas.map((idea) => NAMED_RATES[idea]).find((rate) => rate !== undefined);
      before.push(value === undefined ? first : { ...first, kind: 'figure', figure: { type: 'vat', value } });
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
  return settleBareNumbers(before, language);
}
