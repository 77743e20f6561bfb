import { givesTime, hasFigure, type Group } from './group';
import { firmActionsIn, isFirmAction, thingsIn, unknownsIn } from './mentions';
import { phraseSays, type Phrase } from './phrases';
import { isA, isArticle, isFigure, says, type Term } from './term';

/** A phrase that names no work of the price book, after the group that it could belong to. */
export interface Unmatched {
  group: Group;
  lead: Phrase;
  /** The lead, with the phrases after it that name nothing else. */
  run: readonly Phrase[];
  nouns: readonly Term[];
  /** The work before it, unless a scene came between. */
  work: Group | undefined;
  following: readonly Phrase[];
}

/** Any word after « un » or a count is a noun, even one that the vocabulary lacks or takes for small talk. */
export function nounsIn({ terms: said, mentions }: Phrase): Term[] {
  const terms = said.filter((term) => !says(term, 'about', 'old', 'new'));
  const objects = [...thingsIn(mentions), ...unknownsIn(mentions)].map(({ term }) => term);
  const isIntroduced = (index: number) =>
    (says(terms[index - 1], 'indefinite') ||
      isFigure(terms[index - 1], 'count') ||
      (isArticle(terms[index - 1]) && isFirmAction(terms[index - 2]))) &&
    !says(terms[index - 2], 'locative', 'of');
  // « six mètres de cuivre »
  const isMeasuredOut = (index: number) =>
    says(terms[index - 1], 'of') &&
    isFigure(terms[index - 2], 'amount', 'size') &&
    !isA(terms[index], 'everyday');
  return terms.filter(
    (term, index) =>
      objects.includes(term) ||
      (isA(term, 'unknown', 'everyday', 'quality') && (isIntroduced(index) || isMeasuredOut(index))),
  );
}

export function runOf(lead: Phrase, following: readonly Phrase[]): Phrase[] {
  const end = following.findIndex(
    ({ sentence, mentions, link }) =>
      sentence !== lead.sentence ||
      ['plus', 'next'].includes(link) ||
      mentions.some(({ kind, role }) => role === 'main' && kind !== 'place'),
  );
  return [lead, ...following.slice(0, end < 0 ? undefined : end)];
}

export const hasVerb = ({ lead }: Unmatched) => firmActionsIn(lead.mentions).length > 0;
export const hasObject = ({ lead, nouns }: Unmatched) =>
  nouns.length > 0 || lead.terms.some((term) => isA(term, 'unknown', 'thing', 'place'));
export const isMeasured = (phrases: readonly Phrase[]) =>
  phrases.some((phrase) => hasFigure([phrase], 'amount', 'size') && !givesTime(phrase));
export const isShareOfPrice = (lead: Phrase) =>
  givesTime({ ...lead, terms: lead.terms.slice(0, 2) }) ||
  phraseSays(lead, 'labour', 'materials', 'total', 'priced');

/** « 13 ml de passementerie », « …et sceller un gnomon »: an item that is given a line whatever else is said. */
export function isPlainItem({ lead, nouns }: Unmatched): boolean {
  const [first, second, third] = lead.terms;
  if (
    ['none', 'with', 'instead'].includes(lead.link) ||
    !third ||
    !nouns.includes(third) ||
    !isA(third, 'unknown')
  )
    return false;
  return isFirmAction(first)
    ? lead.link !== 'stop' && isArticle(second)
    : isMeasured([lead]) && isA(first, 'figure');
}
