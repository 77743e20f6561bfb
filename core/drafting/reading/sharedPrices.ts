import { isSiteCost, workOf } from '../priceBook/works';
import { givesTime, hasFigure, type Group } from './group';
import { isAmount, readMeasures } from './measures';
import { thingsIn } from './mentions';
import { phraseSays, type Phrase } from './phrases';
import type { Piece } from './sharing';
import { shareOf } from './statedPrices';
import { figuresOf } from './term';

export const LABOUR = 'site.labour';
export const MATERIALS = 'site.materials';

export const isTimed = ({ measures }: Pick<Piece, 'measures'>): boolean =>
  measures.some((measure) => isAmount(measure) && (measure.unit === 'h' || measure.unit === 'day'));

function pieceFor(workKey: string, phrases: Phrase[], from: Group): Piece {
  const work = workOf(workKey);
  const lead = phrases[0] ?? from.lead;
  const group: Group = {
    ...from,
    lead,
    phrases,
    mentions: [],
    includes: [],
    parts: [],
    inOwnWords: false,
    isWork: true,
    match: work && { work, used: [] },
  };
  return { group, work, scene: null, places: [], measuredIn: phrases, ...readMeasures(phrases, work, []) };
}

/** The phrases of a group, from the first that `opens` up to the price that goes with it. */
function runFrom({ phrases, lead, isWork }: Group, opens: (phrase: Phrase) => boolean): Phrase[] {
  const start = phrases.findIndex((phrase) => (phrase !== lead || !isWork) && opens(phrase));
  if (start < 0) return [];
  const run = phrases.slice(start, start + 3);
  const end = run.findIndex(
    (phrase, index) => hasFigure([phrase], 'price') && (index === 0 || shareOf(phrase, false) !== 'supplies'),
  );
  const timed = run.slice(end + 1).findIndex(givesTime);
  return run.slice(0, end + 1 + (shareOf(run[0] ?? lead, false) === 'supplies' ? 0 : timed + 1));
}

/** Time or a price for labour or materials that is given once, after several tasks, is for them all. */
export function splitJobWideCosts(pieces: readonly Piece[], scenes: readonly Group[]): Piece[] {
  const tasks = pieces.filter(({ work }) => !isSiteCost(work));
  const costs = [
    {
      key: LABOUR,
      opens: (phrase: Phrase) =>
        ((phraseSays(phrase, 'labour') ||
          figuresOf(phrase.terms, 'price').some(({ per }) => !per || per === 'lot')) &&
          shareOf(phrase, false) === 'labour') ||
        givesTime(phrase),
    },
    {
      key: MATERIALS,
      opens: (phrase: Phrase) =>
        shareOf(phrase, false) === 'supplies' &&
        thingsIn(phrase.mentions).length === 0 &&
        !figuresOf(phrase.terms, 'price').some(({ per }) => per && per !== 'lot') &&
        !/machine|appareil|unit/.test(phrase.terms.map(({ raw }) => raw).join()),
    },
  ].flatMap(({ key, opens }) => {
    const holders = [
      ...pieces
        .filter(({ work }) => !['day', 'h', 'week'].includes(work?.unit ?? ''))
        .map(({ group }) => group),
      ...scenes,
    ]
      .map((group) => ({ group, run: runFrom(group, opens) }))
      .filter(({ run }) => run.length > 0);
    const [holder] = holders;
    if (!holder || holders.length > 1) return [];
    const { group, run } = holder;
    const position = tasks.findIndex((task) => task.group === group);
    const isItsOwn =
      position >= 0 &&
      (position === 0 ||
        position < tasks.length - 1 ||
        (key === LABOUR && tasks.slice(0, position).some(isTimed)));
    const pricesItsProduct =
      !run.some((phrase) => phraseSays(phrase, 'labour') || givesTime(phrase) || phrase.link === 'stop') &&
      hasFigure(
        group.phrases.filter((phrase) => !run.includes(phrase)),
        'price',
      );
    if (
      isItsOwn ||
      (key === LABOUR && pricesItsProduct) ||
      (pieces.length === 0 && !hasFigure(run, 'price') && !run.some((phrase) => phraseSays(phrase, 'labour')))
    )
      return [];
    group.phrases = group.phrases.filter((phrase) => !run.includes(phrase));
    const owner = pieces.find((piece) => piece.group === group);
    if (owner && key === LABOUR)
      owner.measures = owner.measures.filter((measure) => !isTimed({ measures: [measure] }));
    return [pieceFor(key, run, group)];
  });
  return [...pieces, ...costs];
}
