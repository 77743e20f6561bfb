import { SURFACES } from '../language/ideaClasses';
import { isSiteCost } from '../priceBook/works';
import { isAskedFor } from './asked';
import { isDescribed } from './described';
import {
  areApart,
  givesTime,
  groupSays,
  hasFigure,
  matchIn,
  mergeInto,
  placesIn,
  surfaceIn,
  termsOf,
  unitsIn,
  workIn,
  type Group,
} from './group';
import { thingsIn, type Mention } from './mentions';
import { figuresOf, isA, isFigure, says } from './term';

const REACH = 12;

const isMeasured = ({ phrases }: Group) =>
  unitsIn(phrases).some((unit) => unit !== 'u') ||
  phrases.some(({ terms }) =>
    figuresOf(terms, 'size').some(({ sides }) => sides.length > 1 || sides[0]?.axis),
  );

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
  // "Paint the bedroom and the hall, walls and ceilings"
  const isNextRoom =
    scene.lead.link === 'and' &&
    !hasOwnSubject &&
    !isMeasured(scene) &&
    placesIn(previous.phrases).length > 0;
  if (
    isNextRoom &&
    thingsIn(previous.mentions).length === 0 &&
    !isMeasured(previous) &&
    workIn(next) === workIn(previous)
  )
    return true;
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

/** « Deux jours à 300 € pour… » */
const announcesCost = (scene: Group) =>
  !scene.isWork &&
  thingsIn(scene.mentions).length === 0 &&
  !groupSays(scene, 'labour', 'priced') &&
  (hasFigure(scene.phrases, 'price') || scene.phrases.some(givesTime));

/** « Plafond acoustique 40 m² »: a measured item that no other work uses is work after all, whatever its words. */
function isUnclaimedItem(scene: Group, others: readonly Group[]): boolean {
  const { lead, phrases } = scene;
  const words = lead.terms.filter((term) => isA(term, 'thing', 'quality', 'unknown'));
  if (hasFigure(phrases, 'price') && !phrases.some(givesTime)) {
    const isForOther = others.some(
      (other) =>
        other.isWork &&
        !hasFigure(other.phrases, 'price') &&
        !(words.length > 0 && other.lead.link === 'and'),
    );
    return !isForOther && (words.length > 0 || isMeasured(scene));
  }
  const isItem =
    words.length > 1 &&
    words[0] === lead.terms[0] &&
    !isDescribed(lead) &&
    !groupSays(scene, 'subject', 'minus');
  return (
    isItem &&
    isMeasured(scene) &&
    !phrases.some(givesTime) &&
    others.every((other) => !other.isWork || (isMeasured(other) && other.lead.sentence !== lead.sentence))
  );
}

/** « Le balcon fait 7 m², je pose du carrelage »: the scene tells which tiling it is. */
function refineFrom(scene: Group, group: Group): void {
  if (!group.match || placesIn(group.phrases).length > 0 || surfaceIn(group)) return;
  const firstFigure = scene.lead.terms.find(({ figure }) => figure)?.start ?? Infinity;
  const backdrop = scene.mentions
    .filter(({ kind, idea, term }) => (kind === 'place' || SURFACES.has(idea)) && term.start < firstFigure)
    .map((mention): Mention => ({ ...mention, role: 'setting' }));
  const match = matchIn(group, [...group.mentions, ...backdrop]);
  if (match?.used.some((mention) => backdrop.includes(mention)))
    Object.assign(group, { match, mentions: [...group.mentions, ...backdrop] });
}

/** Joins each scene to the work that it belongs to, and leaves those that set up what follows. */
export function settleScenes(groups: readonly Group[]): Group[] {
  const kept: Group[] = [];
  groups.forEach((group, index) => {
    const previous = kept.at(-1);
    const around = groups.slice(Math.max(0, index - REACH), index + REACH).filter((other) => other !== group);
    const others = around.filter((other) => other.isWork && !isSiteCost(workIn(other)));
    if (group.match) group.isWork = isAskedFor({ group, previous, next: groups[index + 1], others });
    if (!group.isWork && isUnclaimedItem(group, around)) Object.assign(group, { isWork: true, match: null });
    const scene = kept.slice(-4).findLast(({ isWork }) => !isWork);
    if (group.isWork && scene) refineFrom(scene, group);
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
