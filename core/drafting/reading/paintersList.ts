import { PAINTABLE } from '../language/ideaClasses';
import { isSiteCost } from '../priceBook/works';
import { isDescribed } from './described';
import { borrow, hasFigure, workIn, type Group } from './group';
import { firmActionsIn, hasIdea, isNewThing, thingsIn, type Mention } from './mentions';
import { awaitsAction } from './unsaidAction';

const REACH = 6;
const FINISHES = ['sheen', 'coats'];

const isBareSurface = ({ isWork, lead }: Group) =>
  !isWork && hasIdea(thingsIn(lead.mentions), 'wall', 'ceiling');
const hasFinish = ({ lead }: Group) =>
  lead.mentions.some(({ idea, role }) => FINISHES.includes(idea) && role !== 'setting');
const hasColour = ({ phrases }: Group) => phrases.some(({ mentions }) => hasIdea(mentions, 'colour'));

/** Nothing says that it is to be fitted: no verb, no « un », no rating, no material that is left unpainted. */
function isAlreadyThere(group: Group): boolean {
  const { lead, match } = group;
  if (
    firmActionsIn(lead.mentions).length > 0 ||
    !awaitsAction(group) ||
    isNewThing(lead) ||
    isDescribed(lead) ||
    lead.link === 'with'
  )
    return false;
  if (isBareSurface(group)) return hasFigure([lead], 'amount') || hasColour(group);
  const isPaintable = lead.mentions.every(
    ({ kind, idea }) =>
      (kind !== 'quality' && kind !== 'figure') || PAINTABLE.has(idea) || idea.endsWith('coats'),
  );
  return isPaintable && !!match?.work.product && match.work.unit !== 'm2';
}

/** Whether all the other work nearby is a decorator's, or walls and ceilings are given a colour. */
function isPaintJob(nearby: readonly Group[]): boolean {
  const work = nearby.filter(
    (group) => workIn(group) && !isSiteCost(workIn(group)) && !isAlreadyThere(group),
  );
  if (work.length === 0)
    return nearby.some(hasFinish) || (nearby.some(isBareSurface) && nearby.some(hasColour));
  const fitsSomething = work.some((group) => workIn(group)?.product && !workIn(group)?.trade.actions?.paint);
  return (
    !fitsSomething &&
    work.some(
      (group) =>
        hasFinish(group) ||
        workIn(group)?.size?.[1] === 'coats' ||
        hasIdea(group.mentions, 'paint') ||
        (hasIdea(group.mentions, 'redo') && hasIdea(group.mentions, 'facade')),
    )
  );
}

/** « Murs 45 m² en blanc, 3 portes, 2 radiateurs »: what a painter lists is to be painted, not fitted. */
export function readPaintersList(groups: readonly Group[]): void {
  const toPaint = groups.filter((group, index) => {
    if (!isAlreadyThere(group)) return false;
    const nearby = groups.slice(Math.max(0, index - REACH), index + REACH);
    const isPaintedElsewhere =
      isBareSurface(group) && nearby.some(({ mentions }) => hasIdea(mentions, 'paint'));
    return hasFinish(group) || (!isPaintedElsewhere && isPaintJob(nearby));
  });
  for (const group of toPaint) {
    const painting = thingsIn(group.lead.mentions)
      .slice(0, 1)
      .map(({ term }): Mention => ({ idea: 'paint', kind: 'action', role: 'main', term }));
    borrow(group, painting, painting);
  }
}
