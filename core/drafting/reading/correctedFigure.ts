import { gap, isA, type Figure, type Scalar } from './term';

// A slip of the tongue is seldom more than about three times off.
const WIDEST_SLIP = 1.2;

/** One new length replaces the side in its direction, or else the nearest in value. */
function correctSide(sides: readonly Scalar[], right: Scalar): Scalar[] {
  const axisOf = (side: Scalar) => side.axis ?? (side === sides[1] ? 'width' : null);
  const distance = (side: Scalar) =>
    right.axis && axisOf(side) === right.axis ? -1 : gap(side.value, right.value);
  const wrong = sides.reduce((best, side) => (distance(side) <= distance(best) ? side : best));
  return sides.map((side) =>
    side === wrong
      ? { value: right.value, unit: right.unit ?? side.unit, axis: side.axis ?? right.axis }
      : side,
  );
}

function correctSize(sides: readonly Scalar[], right: Figure): Scalar[] | null {
  const { value } = right;
  if (right.type === 'bare') {
    return sides.some((side) => gap(side.value, value) <= WIDEST_SLIP)
      ? correctSide(sides, { value, unit: null, axis: null })
      : null;
  }
  const [side, second] = right.type === 'size' ? right.sides : [];
  if (right.type !== 'size' || !side) return null;
  if (second)
    return [
      ...right.sides.map((said, index) => ({ ...said, unit: said.unit ?? sides[index]?.unit ?? null })),
      ...sides.slice(right.sides.length),
    ];
  const isOtherAxis = side.axis && sides.every(({ axis }) => axis && axis !== side.axis);
  return isOtherAxis ? null : correctSide(sides, side);
}

const unitOf = (figure: Figure) => ('unit' in figure ? figure.unit?.replace('day', 'h') : null);

/** The wrong figure with the right one's value, or `null` if the two are not about the same thing. */
export function corrected(wrong: Figure, right: Figure): Figure | null {
  const { value } = right;
  if (wrong.type === 'size') {
    const sides = correctSize(wrong.sides, right);
    return sides && { type: 'size', value: sides[0]?.value ?? value, sides };
  }
  if (wrong.type === 'price' && right.type === 'price') {
    // "four euros, no, four fifty"
    const isInCents = right.mayBeCents && gap(wrong.value, value / 100) < gap(wrong.value, value);
    return {
      ...right,
      ...(isInCents && { value: value / 100, mayBeCents: false }),
      per: right.per ?? wrong.per,
      includesVat: right.includesVat ?? wrong.includesVat,
    };
  }
  const thing = right.type === 'count' && isA(right.noun ?? undefined, 'thing') ? right.noun : null;
  if (thing && wrong.type === 'count')
    return !wrong.noun || thing.ideas[0] === wrong.noun.ideas[0] ? { ...wrong, value } : null;
  if (right.type === 'bare' || (right.type === 'count' && !thing))
    return gap(wrong.value, value) < WIDEST_SLIP ? { ...wrong, value } : null;
  if (wrong.type === 'bare') return gap(wrong.value, value) < 0.7 ? right : null;
  return wrong.type === right.type && unitOf(wrong) === unitOf(right) ? right : null;
}
