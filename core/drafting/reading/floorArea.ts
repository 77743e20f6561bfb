import type { Locale } from '../../text/locale';
import type { Measure, Task } from '../jobSheet';
import { phrasing } from '../phrasing';
import { quantityOf } from '../pricing/quantity';
import { isAmount } from './measures';

/** Walls and skirtings of a room known only by its floor area are those of a square one. */
export function fromFloorArea(
  measures: readonly Measure[],
  locale: Locale,
): Pick<Task, 'measures' | 'assumption'> {
  const area = quantityOf(measures.filter(isAmount), 'm2');
  const squared = measures.map((measure): Measure => {
    if (!isAmount(measure) || measure.unit !== 'm2' || measure.times < 0) return measure;
    // A larger area is several rooms.
    const rooms = measure.value > 45 ? Math.round(measure.value / 16) : 1;
    const side = Number(Math.sqrt(measure.value / rooms).toFixed(1));
    return { length: side, width: side, height: null, times: measure.times * rooms };
  });
  return { measures: squared, assumption: area ? phrasing(locale).fromFloorArea(area.value) : '' };
}
