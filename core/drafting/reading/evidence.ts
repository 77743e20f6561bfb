import { FAULTS } from '../language/buildingWords';
import { isSiteCost } from '../priceBook/works';
import { givesTime, groupSays, hasFigure, isCounted, workIn, type Group } from './group';
import { actionsIn, articleIn, firmActionsIn, hasIdea, isNewThing } from './mentions';
import { isIncluded, phraseSays, type Phrase } from './phrases';
import { isRemedy } from './startGroup';
import { isA, says } from './term';

const hasFigures = ({ phrases }: Group) => hasFigure(phrases, 'amount', 'size', 'count', 'price', 'rating');

const hasVerb = ({ mentions }: Group) => firmActionsIn(mentions).some(({ idea }) => idea !== 'unknownAction');

const answersFault = ({ match }: Group) => isRemedy(match) || hasIdea(match?.used ?? [], ...FAULTS);

const isPlainlyAsked = (group: Group) =>
  group.isWork && (hasVerb(group) || hasFigures(group) || answersFault(group));

/** People name much that they will not touch. Beside work that is plainly asked for, a thing that is only named is not. */
export function isIncidental(group: Group, previous: Group | undefined, others: readonly Group[]): boolean {
  const { lead } = group;
  if (isPlainlyAsked(group) || isSiteCost(workIn(group)) || !others.some(isPlainlyAsked) || isIncluded(lead))
    return false;
  if (actionsIn(group.mentions).length > 0 || groupSays(group, 'new', 'clientSupplies', 'purpose'))
    return false;
  const isListed =
    previous?.isWork === true &&
    ['and', 'plus', 'next', 'with', 'comma'].includes(lead.link) &&
    !phraseSays(lead, 'subject');
  const isAfterRemark =
    previous?.phrases.at(-1) !== previous?.lead &&
    previous !== undefined &&
    phraseSays(previous.phrases.at(-1) ?? lead, 'clientSupplies');
  if (isListed && !(isAfterRemark && lead.link === 'and')) return false;
  const isUnpriceable =
    !isCounted(group) && lead.link === 'none' && others.some(({ phrases }) => hasFigure(phrases, 'price'));
  return isUnpriceable || (says(articleIn(lead), 'definite') && !isNewThing(lead));
}

/** A phone call or a reminder can name a door or a sum too. There, only work that is plainly asked for counts. */
export function isJob(groups: readonly Group[], phrases: readonly Phrase[]): boolean {
  const signs = groups.map((group) => {
    const isAsked = hasVerb(group) || answersFault(group);
    const isKnown = group.match !== null;
    return [
      isKnown,
      isKnown && (isAsked || (isNewThing(group.lead) && actionsIn(group.mentions).length > 0)),
      isAsked,
      hasFigures(group) &&
        (isKnown || (hasFigure(group.phrases, 'amount', 'size') && !group.phrases.some(givesTime))),
      hasFigure(group.phrases, 'price'),
    ].filter(Boolean).length;
  });
  const strongest = Math.max(0, ...signs);
  const doubts = phrases.filter((phrase) => phraseSays(phrase, 'offTopic')).length;
  if (doubts > 0) return strongest >= Math.min(doubts + 1, 3) || signs.filter(Boolean).length > doubts + 1;

  const terms = phrases.flatMap((phrase) => phrase.terms);
  const isChatter =
    terms.filter((term) => isA(term, 'everyday', 'unknown')).length >
    3 * Math.max(1, terms.filter((term) => isA(term, 'thing', 'action', 'quality', 'state', 'place')).length);
  return (
    strongest > 1 ||
    !isChatter ||
    groups.some(
      ({ mentions, lead }) =>
        isNewThing(lead) || actionsIn(lead.mentions).length > 0 || hasIdea(mentions, ...FAULTS),
    )
  );
}
