import { FAULTS } from '../language/ideaClasses';
import { givesTime, hasFigure, type Group } from './group';
import { actionsIn, firmActionsIn, hasIdea, isNewThing, thingsIn, unknownsIn } from './mentions';
import type { Phrase } from './phrases';
import { isRemedy } from './startGroup';
import { isA, isArticle, says, type Term } from './term';

/** How many signs say that a group is work to quote, from 0 to 5. */
function strengthOf({ match, mentions, phrases, lead }: Group): number {
  const hasVerb = firmActionsIn(mentions).some(({ idea }) => idea !== 'unknownAction');
  const isAsked = hasVerb || isRemedy(match) || hasIdea(match?.used ?? [], ...FAULTS);
  const isWanted = isNewThing(lead) && actionsIn(mentions).length > 0;
  const isMeasured =
    (hasFigure(phrases, 'amount', 'size') && !phrases.some(givesTime)) ||
    (!!match && hasFigure(phrases, 'size', 'count', 'price', 'rating'));
  return [match, match && (isAsked || isWanted), isAsked, isMeasured, hasFigure(phrases, 'price')].filter(
    Boolean,
  ).length;
}

/** « Rappeler la banque » is off the subject; « le patio d'un resto » and "for the insurance" only say where and why. */
const isOffTopic = ({ terms }: Phrase) =>
  terms.some(
    (term, index) =>
      says(term, 'offTopic') &&
      !(
        says(
          terms.slice(0, index).findLast((word) => !isArticle(word) || says(word, 'of')),
          'of',
          'purpose',
        ) && terms.some((word) => isA(word, 'thing', 'action'))
      ),
  );

function isChatter(terms: readonly Term[]): boolean {
  const count = (...kinds: Term['kind'][]) => terms.filter((term) => isA(term, ...kinds)).length;
  return (
    count('everyday', 'unknown') > 3 * Math.max(1, count('thing', 'action', 'quality', 'state', 'place'))
  );
}

/** A phone call or a reminder can name a door or a sum too. There, only work that is plainly asked for counts. */
export function isJob(groups: readonly Group[], phrases: readonly Phrase[]): boolean {
  const strengths = groups.map(strengthOf);
  const strongest = Math.max(0, ...strengths);
  const doubts = phrases.filter(isOffTopic).length;
  if (doubts > 0) return strongest >= Math.min(doubts + 1, 3) || strengths.filter(Boolean).length > doubts;
  const hasIntent = ({ mentions, lead }: Group) =>
    thingsIn(mentions).length + unknownsIn(mentions).length > 0 &&
    (isNewThing(lead) || actionsIn(mentions).length > 0 || hasIdea(mentions, ...FAULTS));
  return (
    strongest > 1 ||
    groups.length > 1 ||
    groups.some(hasIntent) ||
    !isChatter(phrases.flatMap(({ terms }) => terms))
  );
}
