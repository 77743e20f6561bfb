import { isSiteCost } from '../priceBook/works';
import {
  areApart,
  givesTime,
  groupSays,
  hasFigure,
  mergeInto,
  placesIn,
  termsOf,
  workIn,
  type Group,
} from './group';
import { firmActionsIn, hasIdea, thingsIn } from './mentions';
import { isA, isFigure, says } from './term';

const REACH = 12;

const isMeasured = ({ phrases }: Group) => hasFigure(phrases, 'amount', 'size');

/** « Pareil dans l'autre chambre », « bureau : idem » */
export function repeatsElsewhere(scene: Group): boolean {
  const [first, second] = termsOf(scene).filter(
    (term) => says(term, 'same') || isA(term, 'place', 'thing', 'quality', 'unknown'),
  );
  return (
    !scene.isWork &&
    [first, second].some((term) => says(term, 'same')) &&
    [first, second].some((term) => isA(term, 'place'))
  );
}

/** Whether a scene continues the work before it (« …salon 30 m², cuisine 12 m² ») or sets up the next. */
function continues(scene: Group, previous: Group, next: Group | undefined): boolean {
  if (repeatsElsewhere(scene)) return false;
  const isClaimed =
    next?.isWork === true && !isSiteCost(workIn(next)) && !areApart(scene.phrases, next.phrases);
  const hasOwnSubject = thingsIn(scene.mentions).length > 0;
  if (!previous.isWork)
    return (
      !repeatsElsewhere(previous) &&
      (!hasOwnSubject ||
        thingsIn(previous.mentions).length === 0 ||
        isMeasured(previous) !== isMeasured(scene) ||
        !isMeasured(scene))
    );
  if (hasOwnSubject && isMeasured(scene) && (isMeasured(previous) || workIn(previous)?.unit === 'u'))
    return false;
  if (!isClaimed || hasFigure(scene.phrases, 'price') || isFigure(scene.lead.terms[0], 'bare')) return true;
  if (placesIn(scene.phrases).length === 0 && !hasOwnSubject)
    return !isMeasured(scene) || !isMeasured(previous);
  if (['stop', 'next'].includes(scene.lead.link)) return false;
  const nextLink = next?.phrases[0]?.link ?? 'stop';
  if (['stop', 'next', 'plus', 'and', 'with'].includes(nextLink)) return true;
  const placeFollowsWork =
    (placesIn(previous.phrases)[0]?.start ?? -1) > (previous.match?.used[0]?.term.start ?? 0);
  return (
    nextLink !== 'colon' &&
    isMeasured(scene) &&
    workIn(previous)?.unit !== 'u' &&
    (!isMeasured(previous) || placeFollowsWork)
  );
}

/** A broken thing that nothing else deals with is the job: « le chauffe-eau est HS ». */
function needsWork(scene: Group, others: readonly Group[]): boolean {
  const [thing] = thingsIn(scene.mentions);
  if (!scene.match || !thing || firmActionsIn(scene.mentions).length > 0 || scene.match.work.overall)
    return false;
  const work = others.filter((group) => group.isWork && !isSiteCost(workIn(group)));
  const isFaulty = scene.phrases.some(({ mentions }) =>
    hasIdea(mentions, 'broken', 'faulty', 'leaking', 'leak', 'crack', 'hole'),
  );
  if (work.length === 0)
    return (
      isFaulty ||
      (hasFigure(scene.phrases, 'amount', 'size', 'price', 'rating') && !groupSays(scene, 'sound'))
    );
  return (
    isFaulty &&
    !work.some(
      (group) =>
        hasIdea(group.mentions, thing.idea) ||
        !group.match ||
        workIn(group)?.trade === scene.match?.work.trade,
    )
  );
}

/** « Deux jours à 300 € pour… » */
const announcesCost = (scene: Group) =>
  !scene.isWork &&
  thingsIn(scene.mentions).length === 0 &&
  !groupSays(scene, 'labour', 'priced') &&
  (hasFigure(scene.phrases, 'price') || scene.phrases.some(givesTime));

/** Joins each scene to the work that it belongs to, and leaves those that set up what follows. */
export function settleScenes(groups: readonly Group[]): Group[] {
  const kept: Group[] = [];
  groups.forEach((group, index) => {
    const previous = kept.at(-1);
    group.isWork ||= needsWork(group, groups.slice(Math.max(0, index - REACH), index + REACH));
    if (group.isWork && previous && announcesCost(previous)) mergeInto(group, kept.pop() ?? previous);
    if (
      group.isWork ||
      !previous ||
      previous.phrases.length > 60 ||
      !continues(group, previous, groups[index + 1])
    )
      kept.push(group);
    else mergeInto(previous, group);
  });
  return kept;
}
