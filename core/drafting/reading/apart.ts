import { SURFACES } from '../language/buildingWords';
import { isSiteCost } from '../priceBook/works';
import { hasFigure, isCounted, workCovers, workIn, type Group } from './group';
import { hasQuantity } from './measures';
import { firmActionsIn, hasIdea, isNewThing } from './mentions';
import { isIncluded, phraseSays, startOf } from './phrases';
import { isA, isFigure } from './term';
import { weigh, type Signs } from './weigh';

/** A step or a part, and the work whose usual price includes it. */
interface Part {
  group: Group;
  host: Group;
}

const namesThing = ({ lead }: Group) => lead.terms.some((term) => isA(term, 'thing'));
const verbsOf = ({ phrases }: Group) => phrases.flatMap(({ mentions }) => firmActionsIn(mentions));
const endsInNumber = ({ phrases }: Group) =>
  phrases.some(
    ({ terms }) => isFigure(terms.at(-1), 'bare', 'price') && (terms.at(-1)?.figure?.value ?? 0) >= 50,
  );

const SIGNS: Signs<Part> = {
  isCovered: [-2.3, () => true],
  // « étaiement 450, démolition 900 »
  bothEndInNumbers: [2, ({ group, host }) => endsInNumber(group) && endsInNumber(host)],
  // « …et changer le siphon »
  isRenewed: [
    2.5,
    ({ group }) => namesThing(group) && hasIdea(verbsOf(group), 'replace', 'repair', 'redo', 'hang'),
  ],
  isStepAskedFor: [
    1,
    ({ group }) =>
      phraseSays(group.lead, 'subject') || group.lead.link === 'next' || hasIdea(group.lead.mentions, 'want'),
  ],
  isUnknownPart: [3, ({ group }) => !group.match && group.lead.terms.some((term) => isA(term, 'unknown'))],
  hasOwnVerb: [1, ({ group }) => namesThing(group) && firmActionsIn(group.lead.mentions).length > 0],
  isInOtherSentence: [1.3, ({ group, host }) => group.lead.sentence !== host.lead.sentence],
  // « une ligne pour le four » is no part of the fuse board.
  isForOtherThing: [
    3,
    ({ group, host }) =>
      namesThing(group) &&
      !!group.match?.used.some(
        ({ kind, idea }) =>
          kind === 'thing' && !SURFACES.has(idea) && !workCovers(host, idea) && !hasIdea(host.mentions, idea),
      ),
  ],
  followsRemoval: [
    3.4,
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
  hasOwnCount: [1.8, ({ group }) => hasFigure([group.lead], 'count')],
  isNewItem: [
    2.1,
    ({ group }) => isCounted(group) && isNewThing(group.lead) && !phraseSays(group.lead, 'several'),
  ],
  isRatedItem: [
    3,
    ({ group }) =>
      isCounted(group) &&
      ['comma', 'none', 'plus'].includes(group.lead.link) &&
      hasFigure([group.lead], 'rating'),
  ],
  bothAreCounted: [0, ({ group, host }) => isCounted(group) && isCounted(host)],
  isAdded: [0.8, ({ group }) => ['and', 'next'].includes(group.lead.link)],
  isAddedWithPlus: [1.1, ({ group }) => group.lead.link === 'plus' && namesThing(group)],
  comesFirst: [0, ({ group, host }) => startOf(group.lead) < startOf(host.lead)],

  // « une clôture, 12 poteaux »
  isPieceOfRun: [-0.7, ({ group, host }) => isCounted(group) && !isCounted(host)],
  comesWithIt: [
    -1.5,
    ({ group, host }) => [group.lead, ...host.phrases.slice(1)].some(({ link }) => link === 'with'),
  ],
  isSaidIncluded: [-2, ({ group }) => isIncluded(group.lead)],
};

/** Whether a part that its host could include is asked for as work of its own. */
export function standsAlone(group: Group, host: Group): boolean {
  // « …et la pose avec la mise en service 900 € » prices the host's labour.
  if (hasFigure([group.lead], 'price') && hasFigure(host.phrases, 'price'))
    return namesThing(group) || !hasIdea(group.lead.mentions, 'fit');
  return group.isWork && weigh(SIGNS, { group, host }) > 0;
}
