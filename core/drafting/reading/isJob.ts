import { FAULTS } from '../language/buildingWords';
import { givesTime, hasFigure, type Group } from './group';
import { actionsIn, firmActionsIn, hasIdea, isNewThing } from './mentions';
import { phraseSays, type Phrase } from './phrases';
import { isRemedy } from './startGroup';
import { isA } from './term';

const hasFigures = ({ phrases }: Group) => hasFigure(phrases, 'amount', 'size', 'count', 'price', 'rating');

const hasVerb = ({ mentions }: Group) => firmActionsIn(mentions).some(({ idea }) => idea !== 'unknownAction');

const answersFault = ({ match }: Group) => isRemedy(match) || hasIdea(match?.used ?? [], ...FAULTS);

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
  if (doubts > 0) return strongest >= Math.min(doubts + 1, 3) || signs.filter(Boolean).length > doubts;

  const terms = phrases.flatMap((phrase) => phrase.terms);
  const isChatter =
    terms.filter((term) => isA(term, 'everyday', 'unknown')).length >
    3 * Math.max(1, terms.filter((term) => isA(term, 'thing', 'action', 'quality', 'state', 'place')).length);
  return (
    strongest > 1 ||
    groups.length > 1 ||
    !isChatter ||
    groups.some(
      ({ mentions, lead }) =>
        isNewThing(lead) || actionsIn(lead.mentions).length > 0 || hasIdea(mentions, ...FAULTS),
    )
  );
}
