import type { Measure } from '../jobSheet';
import { hasFigure } from './group';
import { actionsIn, thingsIn } from './mentions';
import { phraseSays, type Phrase } from './phrases';
import { figuresOf } from './term';

/** The usual size of each, in m². */
const OPENING_AREAS: Partial<Record<string, number>> = {
  door: 1.7,
  frontDoor: 1.9,
  window: 1.5,
  frenchWindow: 3,
  patioDoor: 5,
};

const areaOf = ({ mentions }: Phrase) => OPENING_AREAS[thingsIn(mentions)[0]?.idea ?? ''];

/** A door or window named only so that it is taken off a wall's area. */
export function isOpening(phrase: Phrase, previous: Phrase | undefined): boolean {
  if (!areaOf(phrase) || actionsIn(phrase.mentions).length > 0 || hasFigure([phrase], 'price')) return false;
  if (phrase.mentions.some(({ kind }) => kind === 'quality') && !phraseSays(phrase, 'minus', 'thereIs'))
    return false;
  if (phraseSays(phrase, 'minus', 'thereIs') || phrase.link === 'with') return true;
  if (!previous || ['stop', 'next'].includes(phrase.link)) return false;
  const followsOpening = areaOf(previous) !== undefined && actionsIn(previous.mentions).length === 0;
  return followsOpening || (hasFigure([previous], 'size') && ['none', 'comma'].includes(phrase.link));
}

/** What an opening of no stated size takes off. */
export const usualOpening = (phrase: Phrase): Measure => ({
  value: areaOf(phrase) ?? 0,
  unit: 'm2',
  times: -(figuresOf(phrase.terms, 'count')[0]?.value ?? 1),
});
