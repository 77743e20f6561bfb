import type { Dimensions, Measure } from '../jobSheet';
import type { Shape } from '../priceBook/types';
import type { Unit } from '../units';

export const USUAL_HEIGHT = 2.5;
export const HOURS_PER_DAY = 8;
// Of soil, sand or rubble.
const TONNES_PER_M3 = 1.5;

export interface Quantity {
  value: number;
  /** How it was reached, with decimal points: "2 × (4 + 3) × 2.5 m". Empty if it was simply said. */
  sum: string;
  assumesHeight: boolean;
}

const figure = (value: number) => String(Number.isInteger(value) ? value : Number(value.toFixed(3)));

function product(...lengths: number[]): Quantity {
  return {
    value: lengths.reduce((a, b) => a * b),
    sum: `${lengths.map(figure).join(' × ')} m`,
    assumesHeight: false,
  };
}

function around(length: number, width: number, height?: number): Quantity {
  const sum = `2 × (${figure(length)} + ${figure(width)})${height ? ` × ${figure(height)}` : ''} m`;
  return { value: 2 * (length + width) * (height ?? 1), sum, assumesHeight: false };
}

function fromDimensions({ length, width, height }: Dimensions, unit: Unit, shape?: Shape): Quantity | null {
  if (unit === 'm')
    return width && shape === 'perimeter' ? around(length, width) : product(Math.max(length, width ?? 0));
  if (unit === 'm3') return width && height ? product(length, width, height) : null;
  if (unit !== 'm2') return null;
  if (width && (shape === 'walls' || (shape === 'upright' && height && width >= 1)))
    return { ...around(length, width, height ?? USUAL_HEIGHT), assumesHeight: !height };
  if (shape === 'walls' || shape === 'upright') {
    return { ...product(length, height ?? width ?? USUAL_HEIGHT), assumesHeight: !height && !width };
  }
  // Under half a metre, a lone height is a thickness.
  const across = width ?? (height && height >= 0.5 ? height : null);
  return across ? product(length, across) : null;
}

function shapeOf({ goesRound, times }: Measure, unit: Unit, usual?: Shape): Shape | undefined {
  if (goesRound === undefined) return times < 0 && usual === 'walls' ? 'upright' : usual;
  if (goesRound) return unit === 'm' ? 'perimeter' : 'walls';
  return undefined;
}

function fromMeasure(measure: Measure, unit: Unit, shape?: Shape): Quantity | null {
  if (!('value' in measure)) return fromDimensions(measure, unit, shapeOf(measure, unit, shape));
  if (measure.unit === 't' && unit === 'm3')
    return {
      value: measure.value / TONNES_PER_M3,
      sum: `${figure(measure.value)} t ÷ ${TONNES_PER_M3}`,
      assumesHeight: false,
    };
  return measure.unit === unit ? { value: measure.value, sum: '', assumesHeight: false } : null;
}

interface Addend {
  times: number;
  part: Quantity;
}

function sumOf(terms: Addend[]): string {
  if (terms.length === 1 && terms[0]?.times === 1 && !terms[0].part.sum) return '';
  const sum = terms
    .sort((a, b) => Math.sign(b.times) - Math.sign(a.times))
    .map(({ part, times }, index) => {
      const sign = index === 0 ? '' : times < 0 ? ' − ' : ' + ';
      const factor = Math.abs(times) === 1 ? '' : `${figure(Math.abs(times))} × `;
      return sign + factor + (part.sum || figure(part.value));
    })
    .join('');
  return /[×+−÷]/.test(sum) ? sum : '';
}

/** Adds up the measures that can be had in a unit, or gives `null` if none can. */
export function quantityOf(measures: readonly Measure[], unit: Unit, shape?: Shape): Quantity | null {
  const terms: Addend[] = [];
  for (const measure of measures) {
    const part = fromMeasure(measure, unit, shape);
    if (part && part.value > 0) terms.push({ times: measure.times, part });
  }
  const value = terms.reduce((total, { part, times }) => total + part.value * times, 0);
  if (!(value >= 0.001)) return null;
  return { value, sum: sumOf(terms), assumesHeight: terms.some(({ part }) => part.assumesHeight) };
}

/** Days as hours for an hourly rate, and hours as days for a day rate. */
export function convertedTime(measures: readonly Measure[], unit: Unit): Quantity | null {
  const time = unit === 'h' || unit === 'day' ? quantityOf(measures, unit === 'h' ? 'day' : 'h') : null;
  if (!time) return null;
  const value = unit === 'h' ? time.value * HOURS_PER_DAY : time.value / HOURS_PER_DAY;
  return { ...time, value, sum: `${figure(time.value)} ${unit === 'h' ? '×' : 'h ÷'} ${HOURS_PER_DAY} h` };
}
