import { SURFACES } from '../language/buildingWords';
import { hasFigure, type Group } from './group';
import { actionsIn, firmActionsIn, hasIdea, thingsIn, unknownsIn } from './mentions';
import { phraseSays, type Phrase } from './phrases';
import { isA, says } from './term';

/** Whether a phrase that names no work of the price book still asks for some. */
export function asksForWork(
  phrase: Phrase,
  current: Group | undefined,
  following: readonly Phrase[],
): boolean {
  const { mentions, link, terms, opening } = phrase;
  const objects = [...thingsIn(mentions), ...unknownsIn(mentions)];
  const hasObject = objects.length > 0 || terms.some((term) => isA(term, 'unknown', 'thing', 'place'));
  const givesReason = current?.isWork === true && link !== 'stop' && says(terms[0], 'purpose');
  if (firmActionsIn(mentions).length > 0) return hasObject && !givesReason;
  if (
    objects.every(({ idea }) => SURFACES.has(idea)) ||
    phraseSays(phrase, 'is', 'sound', 'old', 'included', 'clientSupplies', 'minus')
  )
    return false;

  if (
    terms.find((term) => isA(term, 'place', 'thing', 'unknown'))?.kind === 'place' &&
    hasFigure([phrase], 'amount', 'size')
  )
    return false;

  const isCounted = terms.some(
    ({ figure }) =>
      figure?.type === 'count' && objects.some(({ term }) => term.start <= (figure.noun?.start ?? Infinity)),
  );
  const isIntroduced = isCounted || phraseSays(phrase, 'indefinite', 'new');
  const rest = following.filter((next) => next.sentence === phrase.sentence);
  const upToNextWork = rest.slice(
    0,
    Math.max(
      0,
      [...rest, null].findIndex(
        (next) => !next || next.terms.some((term) => isA(term, 'thing', 'action') && !term.participle),
      ),
    ),
  );
  const hasOwnPrice =
    hasFigure([phrase, ...upToNextWork], 'price') &&
    (!current?.isWork || hasFigure(current.phrases, 'price'));
  if (hasOwnPrice || (actionsIn(mentions).length > 0 && isIntroduced)) return true;
  if (
    phraseSays(phrase, 'subject', 'thereIs') ||
    (following[0]?.link === 'colon' && upToNextWork.length === 0)
  )
    return false;
  if (
    opening.some((term) => says(term, 'plus')) &&
    (link === 'stop' || opening.some(({ raw }) => raw !== '-'))
  )
    return true;
  if (link === 'stop' || link === 'next')
    return (
      isCounted ||
      hasIdea(mentions, 'broken', 'faulty') ||
      hasFigure([phrase], 'amount', 'size') ||
      (link === 'next' && isIntroduced)
    );
  return current?.isWork === true && link === 'and' && isIntroduced;
}
