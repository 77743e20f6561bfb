import type { Measure } from '../jobSheet';
import type { Work } from '../priceBook/works';
import { hasFigure } from './group';
import { actionsIn, hasIdea, thingsIn, type Mention } from './mentions';
import { phraseSays, type Phrase } from './phrases';
import { wordsBefore, type Spot } from './spots';
import { figuresOf, says } from './term';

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
const usualOpening = (phrase: Phrase): Measure => ({
  value: areaOf(phrase) ?? 0,
  unit: 'm2',
  times: -(figuresOf(phrase.terms, 'count')[0]?.value ?? 1),
});

// In m²: a larger area beside a door is the wall's.
const LARGEST_OPENING = 10;

interface Deductions {
  isDeducted: (spot: Spot) => boolean;
  isInOpening: (spot: Spot) => boolean;
  usualOpenings: Measure[];
}

const isMeasured = (phrase: Phrase) => hasFigure([phrase], 'amount', 'size');

/** In « 35 m² - 3 m² d'ouvertures » the dash is a minus, and in « 35 m² - 8 m² couloir » it is not. */
function isSubtracted(spot: Spot): boolean {
  const { phrase, figure, term } = spot;
  if (figure.type !== 'amount' || phrase.opening[0]?.raw !== '-' || term !== phrase.terms[0]) return false;
  const whole = wordsBefore(spot, 1)[0]?.figure;
  const namesOther = phrase.terms.some(({ kind }) => kind !== 'cue' && kind !== 'figure') && !areaOf(phrase);
  return (
    whole?.type === 'amount' && whole.unit === figure.unit && figure.value < whole.value / 3 && !namesOther
  );
}

/** What comes off a work's quantity: its openings, and whatever follows « moins ». */
export function readDeductions(
  phrases: readonly Phrase[],
  work: Work | null,
  mentions: readonly Mention[],
): Deductions {
  const canHaveOpenings = work?.shape !== undefined && !hasIdea(mentions, 'door', 'window');
  const openings = canHaveOpenings ? phrases.filter((phrase, at) => isOpening(phrase, phrases[at - 1])) : [];
  const isInOpening = ({ phrase }: Spot) => openings.includes(phrase);

  function isDeducted(spot: Spot): boolean {
    const { phrase, term, figure } = spot;
    if (isInOpening(spot) && (figure.type !== 'amount' || figure.value < LARGEST_OPENING)) return true;
    if (isSubtracted(spot)) return true;
    // « moins la piscine (8 × 4) »
    const previous = phrases[phrases.indexOf(phrase) - 1];
    if (previous && phraseSays(previous, 'minus') && !isMeasured(previous)) return true;
    return phrase.terms.some(
      (word, at) =>
        says(word, 'minus') &&
        phrase.terms[at + 1]?.raw !== 'de' &&
        (word.start < term.start || word === phrase.terms.at(-1)),
    );
  }

  return {
    isDeducted,
    isInOpening,
    usualOpenings: openings.filter((phrase) => !isMeasured(phrase)).map(usualOpening),
  };
}
