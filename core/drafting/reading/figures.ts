import { formatNumber } from '../../money/format';
import type { Locale } from '../../text/locale';
import { lexiconOf } from '../language/lexicon';
import { MEASURE_WORDS, SQUARE_METRES, type MeasureWord } from '../language/measureWords';
import { settleBareNumbers } from './bareNumbers';
import { isWorkingTime } from './durations';
import { readPrice, type FigureReading, type Site } from './moneyFigures';
import { readRate } from './rateFigures';
import { readReference } from './references';
import { readScalar, settleMarks, unitOf } from './scalars';
import { readSize } from './sizes';
import { joinSpacedDecimals } from './spacedDecimals';
import { altered, isA, isBreak, isFigure, says, touches, type Figure, type Scalar, type Term } from './term';

export const NAMED_RATES: Partial<Record<string, number>> = {
  noVat: 0,
  intermediateVat: 10,
  standardVat: 20,
};

const TIME_UNITS: readonly MeasureWord[] = ['minute', 'quarterHour', 'h', 'day', 'week'];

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

/** "3x", "2no.", "3 no. doors", but not « trois fois rien » */
function hasCountMark({ scalar: { next }, before, terms }: Site): boolean {
  const mark = terms[next];
  const noun = terms[next + 1];
  if (!/^no$/i.test(mark?.raw ?? '')) return says(mark, 'times') && noun?.raw !== 'rien';
  return (
    touches(terms[next - 1], mark) ||
    (isA(noun, 'thing') && noun?.plural === true && !isA(before.at(-1), 'thing', 'cue'))
  );
}

/** In a list of prices, « disjoncteur 4 x 36 » is four at 36 €, and no size. */
function readPricedCount({ scalar: { value, unit, next }, before, terms }: Site): FigureReading | null {
  const price = terms[next + 1];
  if (unit || !Number.isInteger(value) || !says(terms[next], 'times') || !price || !isBreak(terms[next + 2]))
    return null;
  const isOfPrices = before
    .slice(-40)
    .some((term) => isFigure(term, 'price') || says(term, 'exVat', 'incVat'));
  const isPrice =
    price.value > Math.max(15, 4 * value) && !touches(terms[next], price) && !isA(before.at(-1), 'place');
  return isOfPrices && isPrice
    ? { figure: { type: 'count', value, noun: null, inPairs: false }, next }
    : null;
}

function readPlainNumber(site: Site): FigureReading {
  const { value, unit, next } = site.scalar;
  // « 46 km à 0,80 »
  if (
    /^km$/i.test(site.terms[next - 1]?.raw ?? '') &&
    says(site.terms[next], 'at', 'times') &&
    isA(site.terms[next + 1], 'number')
  )
    return { figure: figureOfUnit(value, 'u'), next };
  if (unit)
    return {
      figure: figureOfUnit(value, TIME_UNITS.includes(unit) && !isWorkingTime(site) ? 'other' : unit),
      next,
    };
  const count: Figure = { type: 'count', value, noun: null, inPairs: false };
  if (says(site.before.at(-1), 'times')) return { figure: count, next };
  return hasCountMark(site) ? { figure: count, next: next + 1 } : { figure: { type: 'bare', value }, next };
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

const IN_FEET = /\b(in|that['’]s|all) feet\b|\((ft|feet)\b|\ben pieds\b(?! de)/i;

/** "it's all in feet", « cotes en pieds »: a unit said apart is that of the sizes that have none. */
function withDeclaredFeet(terms: Term[], text: string): Term[] {
  if (!IN_FEET.test(text.slice(terms[0]?.start, terms.at(-1)?.end))) return terms;
  return terms.map((term) => {
    const { figure, ideas } = term;
    if (
      figure?.type !== 'size' ||
      ideas.includes('format') ||
      figure.sides.some(({ unit, value }) => unit || value >= 100)
    )
      return term;
    return altered(term, {
      figure: { ...figure, sides: figure.sides.map((side) => ({ ...side, unit: 'foot' })) },
    });
  });
}

/** Replaces each number, with the words that belong to it, by one figure. */
export function readFigures(words: readonly Term[], text: string, language: Locale): Term[] {
  const terms = settleMarks(joinSpacedDecimals(words));
  const before: Term[] = [];
  let free = 0;
  for (let index = 0, first = terms[0]; first; first = terms[index]) {
    const reference = readReference(terms, index);
    const scalar = reference ? null : readScalar(terms, index, free, language);
    const site = scalar && { scalar, before, terms };
    const reading: FigureReading | null = reference
      ? {
          figure: { type: 'rating', value: 0, unit: reference.isOfProduct ? null : 'other' },
          next: reference.next,
        }
      : site &&
        (readRate(site) ??
          readPrice(site) ??
          readPricedCount(site) ??
          readSize(site, language) ??
          readPlainNumber(site));
    if (!reading) {
      const value = first.ideas.map((idea) => NAMED_RATES[idea]).find((rate) => rate !== undefined);
      before.push(
        value === undefined ? first : altered(first, { kind: 'figure', figure: { type: 'vat', value } }),
      );
      index += 1;
      continue;
    }
    const { figure, next } = reading;
    const sign = figure.type === 'price' && unitOf(before.at(-1)) === 'euro' ? before.pop() : undefined;
    const start = (sign ?? first).start;
    const end = terms[next - 1]?.end ?? first.end;
    const raw = text.slice(start, end);
    const ideas = ideasOf(figure, raw, language);
    before.push(
      altered(first, {
        kind: 'figure',
        ideas,
        figure,
        start,
        end,
        raw,
        spelling: reference ? raw : spellFigure(figure, language),
      }),
    );
    index = free = next;
  }
  return withDeclaredFeet(settleBareNumbers(before, language), text);
}
