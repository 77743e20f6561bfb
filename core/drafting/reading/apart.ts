import { SURFACES } from '../language/ideaClasses';
import { isSiteCost } from '../priceBook/works';
import { hasFigure, isCounted, workCovers, workIn, type Group } from './group';
import { hasQuantity } from './measures';
import { firmActionsIn, hasIdea, isNewThing } from './mentions';
import { isIncluded, phraseSays } from './phrases';
import { isA } from './term';
import { weigh, type Signs } from './weigh';

/** A step or a part, and the work whose usual price includes it. */
interface Part {
  group: Group;
  host: Group;
}

const namesThing = ({ lead }: Group) => lead.terms.some((term) => isA(term, 'thing'));
const verbsOf = ({ phrases }: Group) => phrases.flatMap(({ mentions }) => firmActionsIn(mentions));

const SIGNS: Signs<Part> = {
  isCovered: [-2.6, () => true],
  // « …et changer le siphon »
  isRenewed: [
    2.2,
    ({ group }) => namesThing(group) && hasIdea(verbsOf(group), 'replace', 'repair', 'redo', 'hang'),
  ],
  isStepAskedFor: [
    1,
    ({ group }) =>
      phraseSays(group.lead, 'subject') || group.lead.link === 'next' || hasIdea(group.lead.mentions, 'want'),
  ],
  isUnknownPart: [2.8, ({ group }) => !group.match && group.lead.terms.some((term) => isA(term, 'unknown'))],
  hasOwnVerb: [0.7, ({ group }) => namesThing(group) && firmActionsIn(group.lead.mentions).length > 0],
  isInOtherSentence: [1.1, ({ group, host }) => group.lead.sentence !== host.lead.sentence],
  // « une ligne pour le four » is no part of the fuse board.
  isForOtherThing: [
    2.8,
    ({ group, host }) =>
      namesThing(group) &&
      !!group.match?.used.some(
        ({ kind, idea }) =>
          kind === 'thing' && !SURFACES.has(idea) && !workCovers(host, idea) && !hasIdea(host.mentions, idea),
      ),
  ],
  followsRemoval: [
    3.2,
    ({ group, host }) =>
      namesThing(group) &&
      hasIdea(host.mentions, 'remove') &&
      !hasIdea(group.mentions, 'remove', 'dispose') &&
      !isSiteCost(workIn(host)) &&
      !['none', 'with'].includes(group.lead.link),
  ],
  // « cloison 20 m², bandes 40 m² »
  hasOwnMeasure: [
    4.4,
    ({ group, host }) =>
      !isCounted(group) &&
      (group.match ? hasQuantity(group) : hasFigure([group.lead], 'amount', 'size')) &&
      (hasQuantity(host) || isCounted(host)),
  ],
  // « un placard, quatre tablettes », « un WC, un robinet d'arrêt »
  hasOwnCount: [1.6, ({ group }) => hasFigure([group.lead], 'count')],
  isNewItem: [
    2.2,
    ({ group }) => isCounted(group) && isNewThing(group.lead) && !phraseSays(group.lead, 'several'),
  ],
  isRatedItem: [
    3.2,
    ({ group }) =>
      isCounted(group) &&
      ['comma', 'none', 'plus'].includes(group.lead.link) &&
      hasFigure([group.lead], 'rating'),
  ],
  // « je change le mitigeur et la bonde », long after the basin
  followsOtherWork: [
    0.7,
    ({ group, host }) =>
      namesThing(group) &&
      firmActionsIn(group.mentions).some(
        (verb) => !host.mentions.includes(verb) && !group.lead.mentions.includes(verb),
      ),
  ],
  isAdded: [1.8, ({ group }) => ['and', 'next'].includes(group.lead.link)],
  isAddedWithPlus: [0.6, ({ group }) => group.lead.link === 'plus' && namesThing(group)],

  // « une clôture, 12 poteaux »
  isPieceOfRun: [-1.4, ({ group, host }) => isCounted(group) && !isCounted(host)],
  comesWithIt: [
    -1.5,
    ({ group, host }) => [group.lead, ...host.phrases.slice(1)].some(({ link }) => link === 'with'),
  ],
  isSaidIncluded: [-2.1, ({ group }) => isIncluded(group.lead)],
};

/** Whether a part that its host could include is asked for as work of its own. */
export function standsAlone(group: Group, host: Group): boolean {
  // « …et la pose avec la mise en service 900 € » prices the host's labour.
  if (hasFigure([group.lead], 'price') && hasFigure(host.phrases, 'price'))
    return namesThing(group) || !hasIdea(group.lead.mentions, 'fit');
  const isCountedExtra = group.lead.link === 'plus' && hasFigure([group.lead], 'count') && isCounted(host);
  return group.isWork && (isCountedExtra || weigh(SIGNS, { group, host }) > 0);
}
