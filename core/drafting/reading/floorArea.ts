import type { Locale } from '../../text/locale';
import type { Measure, Task } from '../jobSheet';
import { phrasing } from '../phrasing';
import { quantityOf } from '../pricing/quantity';
import { isAmount } from './measures';
import { between, isA, isArticle, isFigure, type Term } from './term';

type Extent = Pick<Task, 'measures' | 'assumption'>;

/** Walls and skirtings of a room known only by its floor area are those of a square one. */
export function fromFloorArea(
  measures: readonly Measure[],
  locale: Locale,
  height: number | null = null,
): Extent {
  const area = quantityOf(measures.filter(isAmount), 'm2');
  const squared = measures.map((measure): Measure => {
    if (!isAmount(measure) || measure.unit !== 'm2' || measure.times < 0) return measure;
    // A larger area is several rooms.
    const rooms = measure.value > 45 ? Math.round(measure.value / 16) : 1;
    const side = Number(Math.sqrt(measure.value / rooms).toFixed(1));
    return { length: side, width: side, height, times: measure.times * rooms };
  });
  return { measures: squared, assumption: area ? phrasing(locale).fromFloorArea(area.value) : '' };
}

/** How many of a room's four walls are meant, if not all: « sur un seul mur », "two walls". */
function wallsChosenIn(terms: readonly Term[]): number | undefined {
  const at = terms.findIndex(({ ideas }) => ideas[0] === 'wall');
  const lead = between(terms, at - 3, at).findLast((term) => isFigure(term, 'count') || isArticle(term));
  if (lead?.figure) return lead.figure.value < 4 ? lead.figure.value : undefined;
  return at >= 0 &&
    !terms[at]?.plural &&
    lead &&
    !terms.some((term) => term.ideas[0] === 'wall' && term.plural) &&
    !isA(terms[at + 1], 'thing', 'action')
    ? 1
    : undefined;
}

/** Some of the walls of a room whose dimensions are known are taken at their mean length. */
export function onChosenWalls(extent: Extent, terms: readonly Term[], locale: Locale): Extent {
  const walls = wallsChosenIn(terms);
  const [room, other] = extent.measures;
  if (!walls || !room || other || isAmount(room) || room.width === null) return extent;
  // « Le grand mur… six mètres sur deux et demi » is that wall's own size.
  if (walls === 1 && !extent.assumption && room.height === null && room.width <= 2.7) {
    return { ...extent, measures: [{ ...room, width: null, height: room.width }] };
  }
  return {
    measures: [{ ...room, length: (room.length + room.width) / 2, width: null, times: room.times * walls }],
    assumption: extent.assumption || phrasing(locale).fromMeanWall,
  };
}
