import type { Scope } from '../jobSheet';
import { isBroughtByClient } from './exclusions';
import { groupSays, workIn, type Group } from './group';
import { articleIn, firmActionsIn, hasIdea, isNewThing, thingsIn } from './mentions';
import { phraseSays, type Phrase } from './phrases';
import { between, isA, says } from './term';

const saysClientSupplies = (phrase: Phrase) =>
  phraseSays(phrase, 'fitOnly') ||
  // « (fournis) », "(client's)"
  (phrase.terms.length === 1 &&
    phrase.link === 'comma' &&
    (says(phrase.terms[0], 'client') ||
      (phrase.opening.at(-1)?.raw === '(' &&
        /^(fournie?s?|supplied|provided)$/.test(phrase.terms[0]?.raw ?? '')))) ||
  isBroughtByClient(phrase) ||
  (phraseSays(phrase, 'clientSupplies') &&
    !(phraseSays(phrase, 'speaker') && firmActionsIn(phrase.mentions).length === 0));

/** « poser ses tringles », "refit the existing gutter", « dépose et repose »: what is already there needs no supplying. */
function isAlreadyThere({ lead, mentions }: Group): boolean {
  const { terms, link } = lead;
  const at = terms.findIndex((term) => term === thingsIn(mentions)[0]?.term);
  const beside = at < 0 ? [] : between(terms, at - 2, at + 3);
  if (firmActionsIn(mentions).length === 0)
    return beside.some((term, index) => says(term, 'client') && isA(beside[index - 1], 'thing', 'quality'));
  if (!hasIdea(lead.mentions, 'fit', 'hang', 'assemble') || hasIdea(mentions, 'supply')) return false;
  const isPutBack =
    /^(repose|refit|rehang)/.test(terms[0]?.spelling ?? '') &&
    ['and', 'none'].includes(link) &&
    !isNewThing(lead);
  return (
    isPutBack ||
    says(articleIn(lead), 'theirs') ||
    beside.some((term) => says(term, 'client')) ||
    says(terms[at - 1], 'old') ||
    says(terms[at + 1], 'old')
  );
}

/** "Fit 12 sockets and 6 switches, customer supplying" is said of the whole list. */
function isSaidOfList(group: Group, later: Group): boolean {
  const remark = later.phrases.find(saysClientSupplies);
  if (!remark || remark === later.lead || thingsIn(remark.mentions).length > 0) return false;
  const isInBrackets =
    remark.opening.at(-1)?.raw === '(' || (remark.link === 'none' && !phraseSays(remark, 'fitOnly'));
  return (
    !isInBrackets &&
    workIn(later)?.trade === workIn(group)?.trade &&
    later.lead.sentence === group.lead.sentence &&
    firmActionsIn(later.lead.mentions).length === 0
  );
}

export function scopeOf(group: Group, following: readonly Group[]): Scope {
  if (groupSays(group, 'supplyOnly')) return 'supplyOnly';
  const isForList =
    !hasIdea(group.mentions, 'supply') && following.some((later) => isSaidOfList(group, later));
  return isForList || isAlreadyThere(group) || group.phrases.some(saysClientSupplies)
    ? 'fitOnly'
    : 'supplyAndFit';
}

/** « Le client fournit tout », or "Labour only." as a sentence of its own. */
export function suppliesEverything(phrase: Phrase): boolean {
  const at = phrase.terms.findIndex((term) => says(term, 'clientSupplies', 'fitOnly'));
  if (at < 0 || phraseSays(phrase, 'speaker')) return false;
  const namesNothing = !phrase.terms.some((term) => isA(term, 'thing', 'action'));
  const isAlone =
    phraseSays(phrase, 'materials') || (phrase.link === 'stop' && phraseSays(phrase, 'fitOnly'));
  return (
    between(phrase.terms, at - 1, at + 3).some((term) => says(term, 'everything', 'allIn')) ||
    (namesNothing && isAlone)
  );
}
