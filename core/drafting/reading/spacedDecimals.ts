import { SOLD_BY_THICKNESS } from './sizes';
import { unitOf } from './scalars';
import { altered, between, isA, says, touches, type Term } from './term';

/** Whether a number is complete as it is: « chambre 2 », « agglos de 20 », « 60 x 60 », « 12, 10 », « cuivre 14 ». */
function standsAlone(before: readonly Term[], value: number, isLength: boolean): boolean {
  const previous = before.at(-1);
  if (isA(previous, 'place')) return value <= 4;
  if (says(previous, 'madeOf') || isA(previous, 'unknown', 'unit')) return true;
  return before.some(
    (word) =>
      isA(word, 'number') ||
      SOLD_BY_THICKNESS.has(word.ideas[0] ?? '') ||
      (isLength && value >= 10 && isA(word, 'thing', 'quality')),
  );
}

function decimalAt(terms: readonly Term[], index: number): Term | null {
  const whole = terms[index];
  const comma = terms[index + 1];
  const decimals = terms[index + 2];
  if (whole?.kind !== 'number' || comma?.raw !== ',' || !decimals || !touches(whole, comma)) return null;
  const unit = unitOf(terms[index + 3]);
  const isLength = unit === 'm' || unit === 'linearMetre';
  const digits = `${whole.raw}.${decimals.raw}`;
  if ((!isLength && unit !== 'm2' && unit !== 'm3') || !/^(\d\d?\.0?\d|\d\.\d[05])$/.test(digits))
    return null;
  // « 2, 3 m² » is a rough figure, and « salon 20, 5 m² dans le couloir » two rooms.
  const isRough = decimals.value === whole.value + 1 && decimals.value !== 5;
  const isOfTwoRooms =
    isA(terms[index - 1], 'place') &&
    says(terms[index + 4], 'locative') &&
    between(terms, index + 5, index + 7).some((word) => isA(word, 'place'));
  if (isRough || isOfTwoRooms || standsAlone(between(terms, index - 2, index), whole.value, isLength))
    return null;
  return altered(whole, { raw: `${whole.raw},${decimals.raw}`, value: Number(digits), end: decimals.end });
}

/** A phone's keyboard puts a space after a comma: « 10, 5 m² » is 10.5. */
export function joinSpacedDecimals(terms: readonly Term[]): Term[] {
  const decimals = terms.map((_, index) => decimalAt(terms, index));
  return terms
    .map((term, index) => decimals[index] ?? term)
    .filter((_, index) => !decimals[index - 1] && !decimals[index - 2]);
}
