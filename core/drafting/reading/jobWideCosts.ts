import type { Locale } from '../../text/locale';
import type { Task } from '../jobSheet';
import { phrasing } from '../phrasing';
import { shortName, uncapitalise } from '../priceBook/wording';
import { isSiteCost, LABOUR, MATERIALS, workOf } from '../priceBook/works';
import { givesTime, groupSays, hasFigure, type Group } from './group';
import { isQuantified, isTime, readMeasures } from './measures';
import { hasIdea, isNewThing, thingsIn } from './mentions';
import { phraseSays, type Phrase } from './phrases';
import type { Piece } from './sharing';
import { shareOf } from './statedPrices';
import { figuresOf } from './term';

const MOST_TIMED_TOGETHER = 8;

const hasLumpSum = ({ terms }: Phrase) =>
  figuresOf(terms, 'price').some(({ per }) => (per ?? 'lot') === 'lot');

const opensLabour = (phrase: Phrase) =>
  givesTime(phrase) ||
  (shareOf(phrase, false) === 'labour' && (phraseSays(phrase, 'labour') || hasLumpSum(phrase)));

const opensMaterials = (phrase: Phrase) =>
  shareOf(phrase, false) === 'supplies' &&
  thingsIn(phrase.mentions).length === 0 &&
  !phraseSays(phrase, 'theProduct') &&
  (hasLumpSum(phrase) || !hasFigure([phrase], 'price'));

/** The phrases of a group, from the first that `opens` a cost up to its price and, for labour, its time. */
function runFrom({ phrases, lead, isWork }: Group, opens: (phrase: Phrase) => boolean): Phrase[] {
  const start = phrases.findIndex((phrase) => (phrase !== lead || !isWork) && opens(phrase));
  const run = start < 0 ? [] : phrases.slice(start, start + 3);
  const price = run.findIndex(
    (phrase, index) => hasFigure([phrase], 'price') && (index === 0 || !opensMaterials(phrase)),
  );
  return run.slice(0, 1 + Math.max(price, opens === opensLabour ? run.findLastIndex(givesTime) : -1));
}

function pieceFor(workKey: string, phrases: Phrase[], from: Group): Piece {
  const work = workOf(workKey);
  const group: Group = {
    lead: phrases[0] ?? from.lead,
    phrases,
    mentions: [],
    includes: [],
    parts: [],
    around: from.around,
    isWork: true,
    match: work && { work, used: [] },
  };
  return { group, work, scene: null, places: [], measuredIn: phrases, ...readMeasures(phrases, work, []) };
}

/** Time, or a price for labour or materials, that is given once and after several tasks is for them all. */
export function splitJobWideCosts(pieces: readonly Piece[], scenes: readonly Group[]): Piece[] {
  const tasks = pieces.filter(({ work }) => !isSiteCost(work));
  const groups = [...pieces.filter(({ work }) => work?.unit !== 'day').map(({ group }) => group), ...scenes];

  const split = (key: string, opens: (phrase: Phrase) => boolean): Piece[] => {
    const [holder, another] = groups
      .map((group) => ({ group, run: runFrom(group, opens) }))
      .filter(({ run }) => run.length > 0);
    if (!holder || another) return [];
    const { group, run } = holder;
    const rest = group.phrases.filter((phrase) => !run.includes(phrase));
    const position = tasks.findIndex((task) => task.group === group);
    const isNamed = run.some((phrase) => phraseSays(phrase, 'labour', 'materials'));
    const isOfOneTask =
      position >= 0 &&
      (position === 0 ||
        position < tasks.length - 1 ||
        (key === LABOUR && tasks.slice(0, position).some(({ measures }) => measures.some(isTime))));
    const isOfItsProduct =
      key === LABOUR &&
      !isNamed &&
      !run.some((phrase) => givesTime(phrase) || phrase.link === 'stop') &&
      hasFigure(rest, 'price');
    if (isOfOneTask || isOfItsProduct || (pieces.length === 0 && !isNamed && !hasFigure(run, 'price')))
      return [];

    group.phrases = rest;
    const owner = pieces.find((piece) => piece.group === group);
    if (owner && key === LABOUR) owner.measures = owner.measures.filter((measure) => !isTime(measure));
    // In a long job, « on en a pour huit jours » with no rate only says how long it will take.
    const isSchedule = key === LABOUR && tasks.length > MOST_TIMED_TOGETHER && !hasFigure(run, 'price');
    return isSchedule ? [] : [pieceFor(key, run, group)];
  };
  return [...pieces, ...split(LABOUR, opensLabour), ...split(MATERIALS, opensMaterials)];
}

/** Leaves to each task only what a job-wide price for labour or for materials doesn't pay for. */
export function deductJobWideCosts(tasks: readonly { task: Task; piece: Piece }[], locale: Locale): Task[] {
  const [labour, materials] = [LABOUR, MATERIALS].map((key) =>
    tasks.find(({ task }) => task.workKey === key),
  );
  if (labour && hasIdea(labour.piece.group.lead.mentions, 'fit'))
    labour.task.includes.push(phrasing(locale).fitting);

  return tasks.flatMap(({ task, piece }): Task[] => {
    const { work, group } = piece;
    if (isSiteCost(work) || !(labour ?? materials)) return [task];
    if (task.isPart) return [];
    if (!labour)
      return task.price ? [task] : task.scope === 'supplyOnly' ? [] : [{ ...task, scope: 'fitOnly' }];
    if (task.price)
      return [work?.product && !hasIdea(group.mentions, 'fit') ? { ...task, scope: 'supplyOnly' } : task];

    labour.task.includes.push(uncapitalise(task.wording || (work ? shortName(work, locale) : '')));
    const hasSupplies =
      work?.unit === 'u' ? work.product : (work?.product ?? work?.supplies) && isQuantified(piece);
    const isWanted =
      work?.unit !== 'u' ||
      task.replaces ||
      isNewThing(group.lead) ||
      isQuantified(piece) ||
      hasIdea(group.mentions, 'supply');
    return hasSupplies &&
      isWanted &&
      !materials &&
      !groupSays(labour.piece.group, 'fitOnly') &&
      task.scope !== 'fitOnly'
      ? [{ ...task, scope: 'supplyOnly' }]
      : [];
  });
}
