import { fold } from '../../text/search';
import type { Task } from '../jobSheet';
import { workOf } from '../priceBook/works';
import type { Unit } from '../units';

export const slugOf = (text: string): string =>
  fold(text)
    .replace(/[^a-z0-9]+/g, '-')
    .slice(0, 48)
    .replace(/^-|-$/g, '');

/** Tasks that lack the same measure share one question: removing a floor and laying the next, say. */
export function sizeQuestionId({ workKey, wording, place }: Task, unit: Unit): string {
  const work = workOf(workKey);
  const isSharedSurface =
    unit === 'm2' && work && work.trade.surface !== 'ground' && work.shape !== 'upright';
  const subject = isSharedSurface
    ? (work.shape ?? work.trade.surface ?? 'level')
    : (work?.removes ?? workKey ?? slugOf(wording));
  return `size:${unit}:${subject}:${slugOf(place).slice(0, 30)}`;
}

/** One answer gives the height of every room; each free-standing wall has its own. */
export const heightQuestionId = ({ workKey }: Task): string =>
  `height:${workOf(workKey)?.shape === 'walls' ? 'rooms' : workKey}`;

export const productQuestionId = ({ workKey }: Task): string => `product:${workKey}`;
