import { PLAIN_ACTIONS } from '../language/ideaClasses';
import { kindOfIdea } from '../language/lexicon';
import { isA, isArticle, isFigure, says, type Term } from './term';

/**
 * In « changer le joint de la baignoire sous la fenêtre », the seal is `main`, the bath is a `modifier`
 * and the window is the `setting`.
 */
export type Role = 'main' | 'modifier' | 'setting';

export interface Mention {
  idea: string;
  kind: Term['kind'];
  role: Role;
  term: Term;
}

/** « Il faut » and "we need" say that something is wanted, not what is done. */
export const isWeak = (idea: string) => idea === 'want' || idea === 'take';

export const namesThing = (term: Term | undefined): boolean =>
  isA(term, 'thing') ||
  (isA(term, 'action') && term?.ideas.some((idea) => kindOfIdea(idea) === 'thing') === true);

export const isFirmAction = (term: Term | undefined): boolean =>
  isA(term, 'action') && !term?.ideas.some(isWeak);

const isMain = ({ kind, role }: Mention, wanted: Mention['kind']) => kind === wanted && role === 'main';

const mainOf = (kind: Mention['kind']) => (mentions: readonly Mention[]) =>
  mentions.filter((mention) => isMain(mention, kind));

export const actionsIn = mainOf('action');
export const thingsIn = mainOf('thing');
export const unknownsIn = mainOf('unknown');

/** Actions that belong to a trade, such as painting, unlike fitting or replacing. */
export const tradeActionsIn = (mentions: readonly Mention[]): Mention[] =>
  mentions.filter((mention) => isMain(mention, 'action') && !PLAIN_ACTIONS.has(mention.idea));

export const firmActionsIn = (mentions: readonly Mention[]): Mention[] =>
  mentions.filter((mention) => isMain(mention, 'action') && !isWeak(mention.idea));

/** The article before what a phrase is about. « Du » and « des » are both kinds, and a count is neither. */
export function articleIn({
  terms,
  mentions,
}: {
  terms: readonly Term[];
  mentions: readonly Mention[];
}): Term | undefined {
  const subject = (thingsIn(mentions)[0] ?? unknownsIn(mentions)[0])?.term;
  const before = terms.slice(0, subject ? terms.indexOf(subject) : 0);
  const lead = before.findLast(
    (term) => isArticle(term) || isA(term, 'action') || isFigure(term, 'count', 'amount') || says(term, 'of'),
  );
  return isArticle(lead) ? lead : undefined;
}

/** « un », "a", "some": something that is not there yet. */
export const isNewThing = (phrase: Parameters<typeof articleIn>[0]): boolean => {
  const article = articleIn(phrase);
  const isAfterVerb = phrase.terms.some(
    (term, index) => phrase.terms[index + 1] === article && term.ideas.includes('want'),
  );
  const opens = isAfterVerb || article === phrase.terms[0] || says(phrase.terms[0], 'of');
  return (
    (says(article, 'indefinite') && (opens || !says(article, 'of'))) ||
    (opens && says(phrase.terms[0], 'of')) ||
    phrase.terms.some((term) => says(term, 'new'))
  );
};

export const hasIdea = (mentions: readonly Mention[], ...ideas: string[]): boolean =>
  mentions.some(({ idea }) => ideas.includes(idea));
