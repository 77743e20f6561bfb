// Where work that only the network found must not be charged, whatever the judge would say.
import type { Task } from '../jobSheet';
import { isPrice } from '../learned/piece';
import type { LearnedReading } from '../learned/readByNetwork';
import { termsIn, type Word } from '../learned/words';
import { workOf } from '../priceBook/works';
import { withdrawsWork } from '../reading/corrections';
import { says } from '../reading/term';
import { pieceOf, type Passage } from './passages';

type Parts = ReadonlyMap<Task, readonly Task[]>;

// In words.
const REACH_OF_WITHDRAWAL = 40;

/** « tranchée 11 ml, drain 11 ml »: the drain's own line says « tranchée comprise ». */
const isPaidFor = ({ workKey, price }: Task, { term }: Word, parts: Parts) =>
  !price &&
  [...parts].some(([whole, own]) => {
    const { fr = '', en = '' } = workOf(whole.workKey) ?? {};
    return (
      own.some((part) => part.workKey === workKey) &&
      [fr, en].some((wording) => wording.replace(/^[^,]*/, '').includes(term.spelling))
    );
  });

/** « on met une PAC, la machine je la vends 8 400 »: the work is named before it is priced. */
const isPricedApart = ({ workKey, price, place, measures }: Task, parts: Parts) =>
  !price &&
  !place &&
  measures.length === 0 &&
  [...parts.keys()].some(
    (other) => workKey && other.workKey === workKey && other.price && other.scope === 'supplyOnly',
  );

/** « …finalement pas de plinthes » */
function isWithdrawn({ index, term }: Word, words: readonly Word[]): boolean {
  const terms = termsIn(words.slice(index, index + REACH_OF_WITHDRAWAL));
  return terms.some(
    (cue, at) =>
      (says(cue, 'cancel') || withdrawsWork(terms, at)) &&
      terms.slice(at).find(({ kind }) => kind === 'thing')?.ideas[0] === term.ideas[0],
  );
}

/** « changer la chaudière et poser un thermostat, 4 200 € »: the job's one price is not for its last item alone. */
function leavesOutOfPrice({ learned }: Passage, reading: LearnedReading, parts: Parts): boolean {
  const [whole] = [...parts.keys()];
  const [price, second] = reading.marks.filter(isPrice);
  const owner = reading.pieces.find(({ marks }) => price && marks.includes(price));
  const followsWork = (owner?.head.index ?? Infinity) < (price?.words[0]?.index ?? 0);
  return (
    parts.size === 1 &&
    !!whole?.workKey &&
    !!whole.price &&
    !second &&
    followsWork &&
    learned.some((task) => !task.price)
  );
}

/** « salle de bain 6 m² avec douche et meuble vasque »: a room at an all-in rate pays for its fittings. */
const splitsRoom = ({ ruled: [room, other], learned }: Passage) =>
  !other &&
  !!workOf(room?.workKey ?? null)?.overall &&
  learned.length <= (room?.includes.length ?? 0) + 1 &&
  learned.some(({ workKey }) => workKey === room?.workKey) &&
  learned.every(({ workKey, price }) => workKey === room?.workKey || !price);

export function isSurplus(passage: Passage, reading: LearnedReading, parts: Parts): boolean {
  const isUnwanted = (task: Task) => {
    const head = pieceOf(task, reading)?.head;
    return head && (isPaidFor(task, head, parts) || isWithdrawn(head, reading.words));
  };
  return (
    leavesOutOfPrice(passage, reading, parts) ||
    splitsRoom(passage) ||
    passage.learned.some((task) => isPricedApart(task, parts)) ||
    (passage.ruled.length === 0 && passage.learned.every(isUnwanted))
  );
}
