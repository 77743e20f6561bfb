import type { Amount, Dimensions, Measure } from '../jobSheet';
import { UNITS, type Unit } from '../units';
import { startOf, type Mark } from './piece';

/** The usual size of an opening, in m². */
const OPENINGS: Partial<Record<string, number>> = { door: 1.7, window: 1.5 };
const SIDES: Partial<Record<string, keyof Dimensions>> = {
  L: 'length',
  m: 'length',
  W: 'width',
  H: 'height',
};

/** A measure being put together, and the words that it runs from and to. */
interface Term extends Partial<Record<keyof Dimensions, number>> {
  amount?: Amount;
  times: number;
  from: number;
  to: number;
}

export const isTimeUnit = (unit: string): boolean => unit === 'h' || unit === 'day';

function termsOf(marks: readonly Mark[]): Term[] {
  const terms: Term[] = [];
  for (const mark of marks) {
    const { value } = mark;
    const role = mark.role.replace('-', '').replace('floor', 'm2');
    const place = { times: mark.role.startsWith('-') ? -1 : 1, from: startOf(mark), to: startOf(mark) };
    const side = SIDES[role];
    const opening = OPENINGS[role];
    const last = terms.at(-1);
    const unit = UNITS.find((name) => name === role);
    if (side && last && !last.amount && last.times === place.times && last[side] === undefined)
      Object.assign(last, { [side]: value, to: place.to });
    else if (side) terms.push({ [side]: value, ...place });
    else if (opening) terms.push({ ...place, amount: { value: opening, unit: 'm2' }, times: -value });
    else if (unit) terms.push({ amount: { value, unit }, ...place });
  }
  return terms;
}

/** « deux pans de 9 sur 5 »: a multiplier is for the nearest measure, and more often for the next one. */
function multiply(terms: readonly Term[], multiplier: Mark): void {
  const at = startOf(multiplier);
  const distance = ({ from, to }: Term) => (from > at ? from - at : 1.5 * (at - to));
  const [nearest] = [...terms].sort((a, b) => distance(a) - distance(b));
  if (!nearest) return;
  // « …moins la porte, des deux côtés »
  const isForAll = nearest.times < 0 && nearest.to < at;
  for (const term of isForAll ? terms : [nearest]) term.times *= multiplier.value;
}

/** A height or a width said once holds for the lengths that have none. */
function borrowed(terms: readonly Term[], term: Term, side: 'width' | 'height'): number | null {
  const lenders = terms.filter((other) => other[side] !== undefined && other.times > 0 && term.times > 0);
  const lender = lenders.findLast(({ from }) => from < term.from) ?? lenders[0];
  return term[side] ?? lender?.[side] ?? null;
}

function measureOf(term: Term, terms: readonly Term[], unit: Unit, goesRound: boolean): Measure {
  const { amount, times, length } = term;
  const height = borrowed(terms, term, 'height');
  if (amount?.unit === 'm2' && unit === 'm3' && height) return { value: amount.value * height, unit, times };
  if (amount) return { value: amount.value, unit: amount.unit, times };
  // « 3 m de large sur 2,5 de haut », or a flue « de 8 m de haut »
  if (length === undefined)
    return { length: term.width ?? height ?? 0, width: null, height: term.width ? height : null, times };
  const isWhole = unit === 'm' || (unit === 'm2' && (height !== null || goesRound));
  const width = isWhole ? (term.width ?? null) : borrowed(terms, term, 'width');
  return { length, width, height, times, ...(width && { goesRound: goesRound && times > 0 }) };
}

/** The figures said of one piece of work, as the terms of its quantity in a unit. */
export function measuresOf(marks: readonly Mark[], unit: Unit, goesRound: boolean): Measure[] {
  const hasExtent = marks.some(({ role }) => /^([LWHm]|m2|m3|floor)$/.test(role));
  // « 3 marches de 1,20 m » are three to one task, and 3.6 m to another.
  const multiplies = ({ role }: Mark) =>
    role === 'x' ||
    (role === 'u' &&
      hasExtent &&
      !(goesRound && marks.some((mark) => mark.role === 'W')) &&
      /^m[23]?$/.test(unit));
  const terms = termsOf(marks.filter((mark) => !multiplies(mark)));
  const isLoneSide = (term: Term) =>
    !term.amount && term.length === undefined && !(term.width && term.height && unit !== 'm3');
  const counted = terms.every(isLoneSide) ? terms : terms.filter((term) => !isLoneSide(term));

  const multipliers = marks.filter(multiplies);
  // The two of « 2 × 3 h » counts no things.
  const isCounted = terms.some(({ amount }) => amount && (amount.unit === 'u' || isTimeUnit(amount.unit)));
  const [count] = unit === 'u' && !isCounted ? multipliers.splice(0, 1) : [];
  if (count) counted.push(...termsOf([{ ...count, role: 'u' }]));
  for (const multiplier of multipliers) multiply(counted, multiplier);
  return counted.map((term) => measureOf(term, terms, unit, goesRound));
}
