import { FAULTS, SURFACES } from '../language/ideaClasses';
import { isSiteCost } from '../priceBook/works';
import { areApart, hasFigure, isCounted, termsOf, workIn, type Group } from './group';
import { coveredBy } from '../priceBook/patterns';
import { hasQuantity } from './measures';
import { actionsIn, firmActionsIn, hasIdea, isNewThing, thingsIn, tradeActionsIn } from './mentions';
import { isIncluded, opensWith, phraseSays } from './phrases';
import { figuresOf, isA, says } from './term';

const opensWithColon = (group: Group) =>
  group.phrases[0]?.opening.some((term) => says(term, 'colon')) === true;

/** Whether a group is punctuated as a title of the next. */
function announces({ lead, mentions, match }: Group, next: Group): boolean {
  if (!match) return opensWithColon(next);
  if (firmActionsIn(mentions).length > 0 || lead.terms.length > 2) return false;
  const { link, opening } = next.phrases[0] ?? next.lead;
  const isRunOn =
    (link === 'none' && firmActionsIn(next.mentions).length > 0) ||
    (link === 'plus' && opening[0]?.raw !== '+');
  return opensWithColon(next) || (lead.link === 'stop' && lead.terms.length === 1 && isRunOn);
}

/** « WC : », "shower enclosure - ": a bare name before the work that is done there. */
function isLabel(group: Group, next: Group, listed: readonly Group[]): boolean {
  const { lead, phrases, match } = group;
  if (phrases.length > 1 || !announces(group, next)) return false;
  const listsItsParts =
    match &&
    listed.some(
      (part) =>
        part.lead.sentence === lead.sentence &&
        [...thingsIn(part.lead.mentions), ...tradeActionsIn(part.lead.mentions)].some(
          ({ idea }) => coveredBy(match.work).has(idea) || ['remove', 'dig'].includes(idea),
        ),
    );
  return !(hasQuantity(group) && (listsItsParts || hasQuantity(next) || isCounted(group)));
}

/** « Repeindre la chambre » has its object. */
export const actsOnRoom = ({ match, lead: { terms } }: Group): boolean =>
  !!match &&
  terms.some(
    (term, at) =>
      isA(term, 'action') &&
      says(terms[at + 1], 'definite') &&
      !says(terms[at + 1], 'of', 'locative') &&
      isA(terms[at + 2], 'place'),
  );

/** « Refaire le sol », or a bare « peinture », before what that means in detail. */
function isTheme(group: Group, next: Group): boolean {
  const [action] = tradeActionsIn(group.mentions);
  if (action && group.match)
    return (
      !['and', 'next'].includes(next.lead.link) &&
      thingsIn(group.mentions).length === 0 &&
      (opensWithColon(next) || !actsOnRoom(group)) &&
      !hasQuantity(group) &&
      hasIdea(next.lead.mentions, action.idea) &&
      workIn(next) !== workIn(group)
    );
  return (
    !group.match &&
    !hasFigure([group.lead], 'count') &&
    !phraseSays(group.lead, 'indefinite', 'madeOf') &&
    !['and', 'plus', 'next'].includes(next.lead.link) &&
    group.mentions.every(
      ({ kind, idea, role }) =>
        role !== 'main' || kind === 'action' || kind === 'place' || (!action && SURFACES.has(idea)),
    )
  );
}

/** « Le WC fuit, faut changer le mécanisme »: the fault, before its remedy. */
function isSymptom(group: Group, next: Group): boolean {
  const isFault =
    firmActionsIn(group.mentions).length === 0 &&
    hasIdea(group.mentions, ...FAULTS, 'blocked') &&
    !hasFigure(group.phrases, 'count');
  const isRemedy =
    ['none', 'comma', 'colon'].includes(next.phrases[0]?.link ?? '') &&
    (actionsIn(next.mentions).length > 0 || opensWith(next.lead, 'therefore'));
  return (
    isFault &&
    isRemedy &&
    !(
      next.lead.link === 'comma' &&
      hasFigure([next.lead], 'count') &&
      workIn(next)?.trade !== workIn(group)?.trade
    )
  );
}

export const isWholeRoom = ({ match }: Group): boolean =>
  match?.used[0]?.kind === 'place' && match.work.trade.surface !== 'ground';

/** Anything is part of a room's renovation. A socket is part of a rewire and a tray of a shower, but a boiler of neither. */
function isPartOf(whole: Group, part: Group): boolean {
  const work = workIn(whole);
  const isOrdered =
    actionsIn(whole.mentions).length > 0 ||
    isNewThing(whole.lead) ||
    ['comma', 'and'].includes(whole.lead.link);
  const [thing] = thingsIn(part.lead.mentions);
  if (isWholeRoom(whole) || !isOrdered) return true;
  if (!work?.parts) return workIn(part)?.trade === work?.trade;
  return thing ? work.parts.split(' ').includes(thing.idea) : !isCounted(whole);
}

/** A job at an overall rate gives way to its parts. */
function isItemised(whole: Group, listed: readonly Group[]): boolean {
  const [first, second] = listed.filter((part) => isPartOf(whole, part));
  if (!first) return false;
  const isItsMethod = !isCounted(whole) && workIn(first)?.unit === 'm2' && !hasQuantity(first);
  // « Rénovation cuisine, peinture des murs »
  const isOnlyTitle =
    isWholeRoom(whole) &&
    !hasQuantity(whole) &&
    !hasIdea(whole.mentions, 'whole', 'definite') &&
    ['comma', 'stop'].includes(first.lead.link);
  if (second || (workIn(whole)?.product && listed.length > 1)) return true;
  return first === listed[0] && (isItsMethod || isOnlyTitle) && !isIncluded(first.lead);
}

/** « Pour faire un dressing, je monte une cloison » */
const isAim = ({ lead, phrases }: Group, next: Group): boolean =>
  says(lead.terms[0], 'purpose') &&
  hasIdea(lead.mentions, 'want') &&
  phrases.length === 1 &&
  !lead.terms.some(({ figure }) => figure) &&
  ['none', 'comma'].includes(next.lead.link) &&
  phraseSays(next.lead, 'subject');

/** « WC du bas : 1,50 × 1 m » */
const isRoom = ({ mentions, phrases }: Group): boolean =>
  hasIdea(thingsIn(mentions), 'toilet') &&
  firmActionsIn(mentions).length === 0 &&
  figuresOf(termsOf({ phrases }), 'size').some(({ sides, value }) => sides.length > 1 && value < 10);

/** « Ramasser les feuilles sur 500 m² » is an order, whatever follows. */
const isMeasuredOrder = ({ lead }: Group): boolean =>
  firmActionsIn(lead.mentions).some(({ idea }) => idea !== 'redo') &&
  thingsIn(lead.mentions).length > 0 &&
  hasFigure([lead], 'amount');

/** Whether a group only introduces the work after it, and so needs no line. */
export function isHeading(group: Group, after: readonly Group[]): boolean {
  const listed = after.filter(
    (next) => next.isWork && !isSiteCost(workIn(next)) && !areApart(group.phrases, next.phrases),
  );
  const [next] = listed;
  if (!next || hasFigure(group.phrases, 'price')) return false;
  if (isMeasuredOrder(group) && !opensWithColon(next)) return false;
  if (workIn(group)?.overall) return opensWithColon(next) || isItemised(group, listed);
  return (
    isTheme(group, next) ||
    isAim(group, next) ||
    isRoom(group) ||
    isSymptom(group, next) ||
    (next === after[0] && isLabel(group, next, listed))
  );
}
