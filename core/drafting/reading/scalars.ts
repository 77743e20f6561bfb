import type { Locale } from '../../text/locale';
import { METRES, type MeasureWord } from '../language/measureWords';
import { altered, AXES, isA, isBreak, says, touches, type Axis, type Scalar, type Term } from './term';

export interface ScalarReading extends Scalar {
  next: number;
  /** Two numbers said as one: "four eighty". */
  joined: boolean;
}

/** How many of the smaller unit make one, for « 2 m 50 » and « 1 h 30 ». */
export const SUBDIVISIONS: Partial<Record<MeasureWord, number>> = {
  m: 100,
  euro: 100,
  h: 60,
  foot: 12,
  kg: 10,
  kw: 10,
};
const COUNTED_BY_ARTICLE: readonly (MeasureWord | null)[] = [
  'm',
  'm2',
  'm3',
  'h',
  'quarterHour',
  'day',
  'week',
  't',
  'pair',
  'coats',
  'hectare',
  'acre',
];

export const unitOf = (term: Term | undefined): MeasureWord | null =>
  term?.kind === 'unit' ? (term.ideas[0] as MeasureWord) : null;

const axisOf = (term: Term | undefined): Axis | null => AXES.find((axis) => says(term, axis)) ?? null;

const wholeNumberAt = (terms: readonly Term[], index: number, least: number): number | null => {
  const term = terms[index];
  return term?.kind === 'number' && Number.isInteger(term.value) && term.value >= least && term.value < 100
    ? term.value
    : null;
};

/** « h » and « ht » are a height before a height's value, and otherwise hours and "before tax". */
function isHeightMark(terms: readonly Term[], index: number): boolean {
  const previous = terms[index - 1];
  const mark = terms[index];
  if (!mark || !/^ht?$/i.test(mark.raw) || unitOf(previous) === 'euro') return false;
  const isLetter = mark.raw.length === 1;
  if (isLetter && (unitOf(previous) ?? '') in METRES) return true;
  const at = says(terms[index + 1], 'total', 'colon') ? index + 2 : index + 1;
  const value = isA(terms[at], 'number') ? (terms[at]?.value ?? 0) : 0;
  const unit = unitOf(terms[at + 1]);
  if (unit) return value > 0 && (unit === 'cm' || (unit === 'm' && value < 13));
  return value < 13 ? !Number.isInteger(value) : isLetter && value >= 80 && !touches(previous, mark);
}

/** "8 foot ceilings", "…, ceilings are 2.6" */
function isCeilingHeight(terms: readonly Term[], index: number): boolean {
  if (terms[index]?.raw !== 'ceilings') return false;
  const previous = terms[index - 1];
  const height = terms[index + 2];
  const next = terms[index + 3];
  if (unitOf(previous) === 'm' || unitOf(previous) === 'foot') return !says(terms[index - 3], 'by');
  return (
    says(terms[index + 1], 'is', 'at') &&
    height?.kind === 'number' &&
    height.value < 4.5 &&
    !says(next, 'by') &&
    !says(terms[index + 4], 'by')
  );
}

/** "parking is 15 a day" is a cost, and no car park to work on. */
function isParkingCharge(terms: readonly Term[], index: number): boolean {
  if (!/^(parking|stationnement)$/i.test(terms[index]?.raw ?? '')) return false;
  const [number, ...rest] = terms
    .slice(index + 1, index + 6)
    .filter((term) => !says(term, 'is', 'at', 'colon'));
  return isA(number, 'number') && rest.findIndex((term) => unitOf(term) === 'day') > 0;
}

/** Settles the letters and words that only their neighbouring numbers explain. */
export const settleMarks = (terms: readonly Term[]): Term[] =>
  terms.map((term, index) => {
    // « 1/2h », « 1/2 j »
    if (says(terms[index - 1], 'half') && /^[hj]$/.test(term.raw))
      return altered(term, { kind: 'unit', ideas: [term.raw === 'h' ? 'h' : 'day'] });
    if (isParkingCharge(terms, index)) return altered(term, { kind: 'thing', ideas: ['parking'] });
    const isHeight = isHeightMark(terms, index) || isCeilingHeight(terms, index);
    return isHeight ? altered(term, { kind: 'cue', ideas: ['height'] }) : term;
  });

type Value = Omit<ScalarReading, 'unit' | 'axis'>;

const single = (value: number, next: number): Value => ({ value, next, joined: false });

/** A value said with no number: « un mètre », « un vingt de haut », « dix mètres sur un », "half a day". */
function readArticle(terms: readonly Term[], from: number): Value | null {
  const previous = terms[from - 1];
  const term = terms[from];
  const following = terms[from + 1];
  if (term?.raw === 'un') {
    const isSide = says(previous, 'by', ...AXES) || says(terms[from + 3], ...AXES);
    const centimetres = isSide && !unitOf(terms[from + 2]) ? wholeNumberAt(terms, from + 1, 10) : null;
    if (centimetres) return single(1 + centimetres / 100, from + 2);
    const endsSize =
      isBreak(following) || says(following, 'with', 'subject', 'of', 'andAHalf') || following?.raw === 'en';
    if (says(previous, 'by') && isA(terms[from - 2], 'number', 'unit') && endsSize)
      return single(1, from + 1);
  }
  if (unitOf(term) && says(following, 'andAHalf')) return single(1, from);
  const at = says(following, 'about') ? from + 2 : from + 1;
  if (!COUNTED_BY_ARTICLE.includes(unitOf(terms[at]))) return null;
  if (says(term, 'half', 'quarter')) return single(says(term, 'half') ? 0.5 : 0.25, from + 1);
  return says(term, 'indefinite') && !says(term, 'several', 'of') ? single(1, at) : null;
}

function readValue(terms: readonly Term[], from: number, language: Locale): Value | null {
  const term = terms[from];
  const after = terms[from + 2];
  if (term?.kind !== 'number') return readArticle(terms, from);
  const { value, raw } = term;
  // « cinq mètres sur quatre vingt »
  const isWidth =
    says(terms[from - 1], 'by') &&
    unitOf(terms[from - 2]) === 'm' &&
    !unitOf(terms[from + 1]) &&
    !axisOf(after);
  if (raw === 'quatre vingt' && isWidth) return single(4.2, from + 1);
  // "two four high"
  const tenths = value < 4 && says(after, 'height') ? wholeNumberAt(terms, from + 1, 1) : null;
  if (tenths && tenths < 10) return single(value + tenths / 10, from + 2);
  const second = wholeNumberAt(terms, from + 1, 10);
  const standsAlone =
    isA(after, 'thing') || (isA(after, 'unit') && unitOf(after) !== 'euro' && after?.raw !== 'square metres');
  if (second === null || standsAlone || !Number.isInteger(value)) return single(value, from + 1);
  // « deux cinquante », "four eighty"
  const isDecimal = value < 10 || (value < 100 && value % 5 !== 0 && terms[from + 1]?.raw === 'cinquante');
  if (language === 'fr' && isDecimal) return single(value + second / 100, from + 2);
  const isJoined = language === 'en' && !/\d/.test(raw) && value < 100;
  return isJoined ? { value: value * 100 + second, next: from + 2, joined: true } : single(value, from + 1);
}

/** "12 ft 6 inches" */
const isInches = (unit: MeasureWord, after: Term | undefined) => unit === 'foot' && unitOf(after) === 'inch';

/** The « 50 » of « 2 mètres 50 », as a share of the unit. */
function readRemainder(terms: readonly Term[], at: number, unit: MeasureWord, value: number): number | null {
  const parts = SUBDIVISIONS[unit];
  const rest = wholeNumberAt(terms, at, 0);
  const after = terms[at + 1];
  if (
    !parts ||
    rest === null ||
    rest >= parts ||
    !Number.isInteger(value) ||
    (isA(after, 'unit') && !isInches(unit, after))
  )
    return null;
  const isTenths = parts === 100 && terms[at]?.raw.length === 1;
  if (touches(terms[at - 1], terms[at])) return rest / (isTenths ? 10 : parts);
  // « trois mètres cinq sur quatre »
  const isSide = says(after, 'by') || (says(terms[at - 3], 'by') && isBreak(after));
  if (unit === 'm' && value < 10 && rest < 10 && isSide && !touches(terms[at - 2], terms[at - 1]))
    return rest / (/^(0|z)/.test(terms[at]?.raw ?? '') ? 100 : 10);
  const countsSomething =
    isA(after, 'thing', 'place', 'unknown') && after?.plural === true && (rest < 10 || value >= 10);
  const isPrice = unit !== 'euro' && (says(after, 'exVat', 'incVat') || after?.raw === '/');
  const isTypedApart = touches(terms[at - 2], terms[at - 1]);
  return countsSomething || isPrice || isTypedApart || (rest < 10 && parts >= 60) ? null : rest / parts;
}

/** The direction named before a number: « hauteur de 2,50 ». `free` is the first term not yet read. */
function axisBefore(terms: readonly Term[], from: number, free: number): Axis | null {
  let at = from - 1;
  while (at > from - 4 && says(terms[at], 'of', 'is', 'colon', 'about', 'total', 'thereIs')) at -= 1;
  return at >= free ? axisOf(terms[at]) : null;
}

/** A direction that is not the last number's: « 4 m hauteur 2,50 », « 2 longs pans », "8 across the bottom". */
function isAboutWhatFollows(terms: readonly Term[], at: number, language: Locale): boolean {
  const word = terms[at]?.raw ?? '';
  const following = terms[at + 1];
  if (
    /^(longs|longues|larges|hauts|hautes)$/.test(word) ||
    (word === 'across' && says(following, 'definite'))
  )
    return true;
  if (language === 'en' ? !/(th|ht|^h)$/i.test(word) : /^d[e’']/.test(word)) return false;
  return (
    isA(following, 'number') ||
    (!isBreak(following) && !says(following, 'by') && isA(terms[at + 2], 'number', 'unit'))
  );
}

export function readScalar(
  terms: readonly Term[],
  from: number,
  free: number,
  language: Locale,
): ScalarReading | null {
  const start = readValue(terms, from, language);
  if (!start) return null;
  const { joined } = start;
  let { value, next } = start;
  const addHalf = () => {
    if (says(terms[next], 'andAHalf')) [value, next] = [value + 0.5, next + 1];
    if (says(terms[next], 'andAQuarter')) [value, next] = [value + 0.25, next + 1];
  };

  addHalf();
  // « deux demi-journées »
  if (says(terms[next], 'half') && isA(terms[next + 1], 'unit')) [value, next] = [value / 2, next + 1];
  // "two and a half grand"
  if (terms[next]?.raw === 'grand' && language === 'en')
    return { value: value * 1000, unit: 'euro', axis: null, joined: false, next: next + 1 };
  if (says(terms[next], 'about') && isA(terms[next + 1], 'unit')) next += 1;
  // In "3 €40" the sign belongs to the second number.
  const signsNext =
    unitOf(terms[next]) === 'euro' &&
    touches(terms[next], terms[next + 1]) &&
    !touches(terms[next - 1], terms[next]) &&
    isA(terms[next + 1], 'number');
  const unit = signsNext ? null : unitOf(terms[next]);
  if (unit) {
    next += 1;
    const remainder = readRemainder(terms, next, unit, value);
    if (remainder !== null)
      [value, next] = [value + remainder, next + (isInches(unit, terms[next + 1]) ? 2 : 1)];
    addHalf();
  }

  if (unit && !(unit in METRES) && unit !== 'inch') return { value, unit, axis: null, joined, next };
  const named = axisBefore(terms, from, free);
  const isLinked = says(terms[next], 'of', 'madeOf');
  const at = isLinked ? next + 1 : next;
  const following =
    isLinked || (!named && !isAboutWhatFollows(terms, at, language)) ? axisOf(terms[at]) : null;
  return { value, unit, axis: following ?? named, joined, next: following ? at + 1 : next };
}
