import { readScalar, unitOf } from './scalars';
import { AXES, isA, says, touches, type Term } from './term';

/** A number that names something and measures nothing. A product's is printed on its line. */
export interface Reference {
  next: number;
  isOfProduct: boolean;
}

const QUANTITY_UNITS = ['m2', 'euro', 'linearMetre'];

/** « diamètre 100 », « lot 12 », but not « lot 12 fenêtres ». */
function announced(terms: readonly Term[], from: number): Reference | null {
  const mark = terms[from];
  const second = terms[from + 1];
  if (!says(mark, 'sizeMark', 'labelMark')) return null;
  const at = says(second, 'total', 'of') || isA(second, 'state') ? from + 2 : from + 1;
  const next = isA(terms[at], 'number') ? readScalar(terms, at, at, 'en')?.next : undefined;
  if (next === undefined || QUANTITY_UNITS.includes(unitOf(terms[at + 1]) ?? '')) return null;
  const isOfProduct = !says(mark, 'labelMark');
  const hasOtherSide = says(terms[next], 'by') && isA(terms[next + 1], 'number');
  const counts = !isOfProduct && isA(terms[next], 'thing') && terms[next]?.plural;
  return hasOtherSide || counts ? null : { next, isOfProduct };
}

/** « ch2 », « chambre 2 : », « chambre 2 11 m² » */
function roomNumber(terms: readonly Term[], from: number): Reference | null {
  const room = terms[from - 1];
  const number = terms[from];
  const second = terms[from + 1];
  const third = terms[from + 2];
  if (room?.kind !== 'place' || room.plural || !/^[1-6]$/.test(number?.raw ?? '')) return null;
  const startsMeasure =
    second?.kind === 'number' && (says(third, 'by') ? second.value < 10 : !says(third, 'of'));
  const isNumbered =
    touches(room, number) || says(second, 'colon', 'same') || (room.ideas[0] === 'bedroom' && startsMeasure);
  return isNumbered ? { next: from + 1, isOfProduct: false } : null;
}

const isLetters = (term: Term) => isA(term, 'unknown', 'everyday') && /^[a-z]+$/i.test(term.raw);

const isPrefix = (term: Term) =>
  /^(?!a$)[A-Za-z]{1,3}$/.test(term.raw) &&
  (isLetters(term) || term.raw.length === 1) &&
  !says(term, 'times', 'vat', ...AXES);

/** Written in one block: « 3G2,5 », « 72/48 », « D80 ». */
function productCode(terms: readonly Term[], from: number): Reference | null {
  const first = terms[from];
  const second = terms[from + 1];
  const third = terms[from + 2];
  if (!first || !second || !touches(first, second)) return null;
  const joinsNumbers =
    (second.raw === '/' || isLetters(second)) && touches(second, third) && isA(third, 'number');
  if (isA(first, 'number') ? !joinsNumbers : !isA(second, 'number') || !isPrefix(first)) return null;
  let next = from + 2;
  while (touches(terms[next - 1], terms[next]) && /^[\w/*]/.test(terms[next]?.raw ?? '')) next += 1;
  return { next, isOfProduct: true };
}

export const readReference = (terms: readonly Term[], from: number): Reference | null =>
  announced(terms, from) ?? roomNumber(terms, from) ?? productCode(terms, from);
