import { ROOM_LIKE } from '../language/places';
import { hasFigure, type Group } from './group';
import { actionsIn, articleIn, firmActionsIn, hasIdea, thingsIn } from './mentions';
import { opensWith, phraseSays, type Phrase } from './phrases';
import { figuresOf, isA, isArticle, isFigure, isVerbToBe, says, type Term } from './term';

/** The terms about the phrase's own thing. What follows « sur le… » is said of something else. */
function ownTerms({ terms, mentions }: Phrase): Term[] {
  const isSubject =
    says(terms[0], 'definite') ||
    terms.some((term, index) => isVerbToBe(term) && isFigure(terms[index + 1], 'size', 'amount'));
  const own = thingsIn(mentions)[0]?.term.start ?? 0;
  const other =
    mentions.find(({ kind, role }) => (kind === 'thing' || kind === 'place') && role === 'setting')?.term
      .start ?? 0;
  const end = terms.findLastIndex((term) => says(term, 'locative') && term.start > own && term.start < other);
  return isSubject || end < 0 ? terms : terms.slice(0, end);
}

/** « Ils ont changé les fenêtres », "wall prepped" */
function isAlreadyDone({ terms, mentions }: Phrase): boolean {
  const done = mentions.find(
    ({ kind, role, idea }) => kind === 'action' && role === 'setting' && idea !== 'fit' && idea !== 'supply',
  )?.term;
  if (!done) return false;
  const isBefore = done.start < (thingsIn(mentions)[0]?.term.start ?? 0);
  return isBefore ? isArticle(terms[terms.indexOf(done) + 1]) : terms.length === 2 && done.raw.endsWith('ed');
}

/** « Ils ont fait changer les fenêtres », "he mentioned a pergola" */
const isNotNow = (phrase: Phrase): boolean =>
  phraseSays(phrase, 'notNow') &&
  !hasIdea(phrase.mentions, 'want') &&
  !phraseSays(phrase, 'toDo') &&
  !hasFigure([phrase], 'price', 'size');

export const isThirdPerson = ({ raw }: Term): boolean =>
  /^(ils?|elles?|ça|qui|he|she|they|which)($|['’])/i.test(raw);

/** « Ils tirent la chasse », "he can run the lights": what others do is talk, unless they want it done. */
export function isDeedOfOthers(phrase: Phrase): boolean {
  const { terms, mentions } = phrase;
  if (isNotNow(phrase)) return true;
  const [verb] = firmActionsIn(mentions);
  const before = terms.slice(0, verb ? terms.indexOf(verb.term) : 0);

  return (
    before.some(isThirdPerson) &&
    !before.some((term) => isA(term, 'action', 'thing') || says(term, 'toDo')) &&
    !/(er|ir|[^iv]re)$/.test(verb?.term.raw ?? '')
  );
}

/** « Y a une baignoire, un lavabo et un WC »: the list of what stands there goes on. */
export function extendsInventory(phrase: Phrase, { isWork, phrases }: Group): boolean {
  const isBareNoun = ({ terms }: Phrase) =>
    terms.length === 2 && says(terms[0], 'indefinite') && isA(terms[1], 'thing');
  const first = phrases.findLast((said) => !isBareNoun(said));
  const isInventory =
    !!first && phraseSays(first, 'thereIs', 'is') && isBareNoun({ ...first, terms: first.terms.slice(-2) });
  return (
    !isWork &&
    isInventory &&
    isBareNoun(phrase) &&
    ['none', 'comma', 'and'].includes(phrase.link) &&
    !opensWith(phrase, 'therefore')
  );
}

/** « Les toilettes, 1,50 m sur 1 » */
const isRoom = (phrase: Phrase) =>
  ROOM_LIKE.has(thingsIn(phrase.mentions)[0]?.idea ?? '') &&
  says(articleIn(phrase), 'definite') &&
  figuresOf(phrase.terms, 'size').some(({ sides, value }) => sides.length > 1 && value < 10);

const isQuantified = (phrase: Phrase) =>
  hasFigure([phrase], 'amount', 'size') ||
  figuresOf(phrase.terms, 'count').some(({ noun }) => noun?.kind !== 'place');

/** A thing that the speaker only describes: « le tableau est à 5 m », « la dalle existe déjà ». */
export function isDescribed(phrase: Phrase): boolean {
  const { mentions, terms } = phrase;
  if (isNotNow(phrase)) return true;
  if (
    firmActionsIn(mentions).length > 0 ||
    phraseSays(phrase, 'clientSupplies') ||
    hasFigure([phrase], 'price')
  )
    return false;
  // "…so it's wood fibre between the joists"
  if (opensWith(phrase, 'therefore') && says(terms[0], 'thereIs') && !phraseSays(phrase, 'old', 'sound'))
    return false;
  const own = { terms: ownTerms(phrase) };
  const verbToBe = own.terms.findIndex(
    (term, index) => isVerbToBe(term) && index > 0 && !says(terms[index - 1], 'subject', 'client'),
  );
  const isWanted = actionsIn(mentions).length > 0;
  if (
    isWanted &&
    says(articleIn(phrase), 'indefinite') &&
    terms.slice(0, 2).some((term) => isA(term, 'action'))
  )
    return false;
  if (verbToBe >= 0 || phraseSays(own, 'sound', 'minus') || isAlreadyDone(phrase) || isRoom(phrase))
    return true;
  // "The radiators need…" something else.
  if (isWanted) return terms.at(-1)?.ideas.includes('want') === true && !says(terms.at(-2), 'toDo');
  if (phraseSays(own, 'new')) return false;
  return (
    phraseSays(own, 'old') ||
    (phraseSays(own, 'thereIs') && !phraseSays(own, 'purpose') && !isQuantified(phrase))
  );
}
