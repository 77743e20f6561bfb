import type { Locale } from '../../text/locale';
import { METRES } from '../language/measureWords';
import type { FigureReading, Site } from './moneyFigures';
import { readScalar, type ScalarReading } from './scalars';
import { AXES, isA, says, touches, type Figure, type Scalar } from './term';

/** Sold by their thickness, in a unit that goes unsaid: « des agglos de 20 ». */
export const SOLD_BY_THICKNESS = new Set([
  'block',
  'brick',
  'plasterBlock',
  'framing',
  'wool',
  'woodFibre',
  'foamBoard',
  'insulant',
  'gutter',
]);

export const sizeOf = (...sides: [Scalar, ...Scalar[]]): Figure => ({
  type: 'size',
  value: sides[0].value,
  sides,
});

/** The one length of a figure that has only one. */
export const loneSide = (figure: Figure | null | undefined): Scalar | undefined =>
  figure?.type === 'size' && figure.sides.length === 1 ? figure.sides[0] : undefined;

const isLength = ({ unit }: Scalar) => unit === null || unit === 'inch' || unit in METRES;
const isPlain = ({ unit, axis }: Scalar) => !unit && !axis;

/** Whether what follows « sur » says where a product goes, and is no side of it. */
function isWhereItGoes({ scalar, before, terms }: Site, side: ScalarReading): boolean {
  // « 1,50 m sur 65 ml »
  if (side.unit === 'linearMetre') return true;
  // « zinc 0,65 sur 4,5 x 2 m »
  if (
    isPlain(scalar) &&
    says(terms[side.next], 'times') &&
    isA(terms[side.next + 1], 'number') &&
    terms[side.next]?.raw !== 'fois'
  )
    return true;
  // « 20 m sur 3 murs »
  const noun = terms[side.next];
  if (!side.unit)
    return (
      Number.isInteger(side.value) &&
      scalar.value > 3 * side.value &&
      !!noun?.plural &&
      !isA(noun, 'everyday')
    );
  if (side.unit !== 'm' || !isPlain(scalar)) return false;
  // « agglos de 20 sur 1 m de haut », « tubage de 150 sur 9 m »
  const isThickness =
    says(before.at(-1), 'of', 'madeOf') && SOLD_BY_THICKNESS.has(before.at(-2)?.ideas[0] ?? '');
  return isThickness ? scalar.value >= 10 && scalar.value % 5 === 0 : scalar.value >= 60 && !side.axis;
}

/** « porte 204x83 x3 » */
const isNumberOfItems = ({ scalar, terms }: Site, link: number, side: Scalar) =>
  scalar.value >= 30 &&
  isPlain(side) &&
  side.value < 15 &&
  says(terms[link], 'times') &&
  touches(terms[link - 2], terms[link - 1]) &&
  !touches(terms[link - 1], terms[link]);

/** A tile's size is often said without its « par »: « du 30 60 ». */
function readFormat({ scalar, terms }: Site, language: Locale): FigureReading | null {
  const twin =
    isPlain(scalar) && scalar.value >= 10 ? readScalar(terms, scalar.next, scalar.next, language) : null;
  if (!twin || !isPlain(twin) || twin.value < scalar.value) return null;
  const isOwnFigure =
    isA(terms[twin.next], 'thing') || says(terms[twin.next], 'by', 'exVat', 'incVat', 'each');
  return isOwnFigure ? null : { figure: sizeOf(scalar, twin), next: twin.next };
}

/** One length, or up to three multiplied. */
export function readSize(site: Site, language: Locale): FigureReading | null {
  const { scalar, terms } = site;
  if (!isLength(scalar)) return null;
  const others: Scalar[] = [];
  // « quatre mètres à peu près sur trois »
  const isApproximate =
    says(terms[scalar.next], 'about') &&
    says(terms[scalar.next + 1], 'by') &&
    isA(terms[scalar.next + 2], 'number');
  let next = scalar.next + (isApproximate ? 1 : 0);
  while (says(terms[next], 'by') && others.length < 2) {
    const at = says(terms[next + 1], ...AXES, 'about') ? next + 2 : next + 1;
    const side = readScalar(terms, at, next, language);
    if (!side || !isLength(side)) break;
    if (
      terms[next]?.raw === 'sur'
        ? isWhereItGoes(site, side)
        : others.length > 0 && isNumberOfItems(site, next, side)
    )
      break;
    others.push(side);
    next = side.next;
  }
  const isMeasured =
    others.length > 0 || scalar.axis !== null || (scalar.unit !== null && scalar.unit !== 'inch');
  return isMeasured ? { figure: sizeOf(scalar, ...others), next } : readFormat(site, language);
}
