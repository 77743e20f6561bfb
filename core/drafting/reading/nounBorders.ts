import type { Locale } from '../../text/locale';
import { PLAIN_ACTIONS, SURFACES } from '../language/ideaClasses';
import { isFirmAction, namesThing } from './mentions';
import { givesPurpose, startOfNounGroup } from './nounGroups';
import { isA, isArticle, isBreak, isFigure, says, type Term } from './term';

/** A term, with the phrase so far and the few terms after it. */
export interface Cursor {
  said: readonly Term[];
  term: Term;
  ahead: readonly Term[];
  language: Locale;
}

export const isCost = (term: Term | undefined) => says(term, 'labour', 'materials');
const isSurface = (term: Term | undefined) => SURFACES.has(term?.ideas[0] ?? '');
export const isQuantity = (term: Term | undefined) => isFigure(term, 'amount', 'price', 'size', 'count');
export const isPrice = (term: Term | undefined) => isFigure(term, 'price');

export const isContent = (term: Term): boolean =>
  !isA(term, 'cue', 'everyday', 'unit') || isCost(term) || says(term, 'longSide', 'shortSide');

export const isPlainAction = (term: Term): boolean =>
  term.kind === 'action' && term.ideas.every((idea) => PLAIN_ACTIONS.has(idea));

/** Where the noun group that is being said began: at its article, or at « 20 m de ». */
export function startOfNoun({ said, language }: Cursor): number {
  const start = startOfNounGroup(said, said.length, language);
  const hasOf = says(said[start - 1], 'of') && !isArticle(said[start - 1]) && !isArticle(said[start]);
  const at = hasOf ? start - 2 : start - 1;
  const leadsNoun =
    hasOf ||
    (language === 'en' &&
      !isArticle(said[start]) &&
      (isArticle(said[at - 1]) || isFigure(said[at - 1], 'count')));
  if (!leadsNoun || !isFigure(said[at], 'amount', 'size', 'rating', 'count', 'price')) return start;
  return isArticle(said[at - 1]) || isFigure(said[at - 1], 'count') ? at - 1 : at;
}

export function borderAtPlace(cursor: Cursor): number | null {
  const { said } = cursor;
  const start = startOfNoun(cursor);
  const head = said.slice(0, start);
  const lead = said[start - 1];
  const lastPlace = head.findLastIndex((term) => term.kind === 'place');
  const isSecondPlace =
    lastPlace >= 0 && head.slice(lastPlace).some((term) => isA(term, 'figure', 'thing', 'action'));
  if (says(lead, 'of')) return null;
  if (says(lead, 'locative', 'minus')) return isSecondPlace ? start - 1 : null;
  const isNewSubject =
    isArticle(said[start]) && !isA(lead, 'action') && head.some((term) => isA(term, 'figure', 'thing'));
  return isSecondPlace || isNewSubject ? start : null;
}

/** « on abat deux arbres du gazon sur 60 m² »: between two quantities, « du » is an article. */
function startsPartitive(head: readonly Term[], ahead: readonly Term[], hasArticle: boolean): boolean {
  const isComplete =
    head.some(isQuantity) &&
    head.some((word) => namesThing(word) || (isA(word, 'action') && !isPlainAction(word)));
  const next = ahead.find(
    (word) => isQuantity(word) || isBreak(word) || isA(word, 'action') || says(word, 'subject'),
  );
  const followsItsMeasure = isQuantity(head.at(-2));
  return (
    says(head.at(-1), 'of') &&
    isComplete &&
    (isArticle(head.at(-1))
      ? followsItsMeasure || isFigure(next, 'amount', 'size')
      : hasArticle && followsItsMeasure)
  );
}

export function borderAtThing(cursor: Cursor): number | null {
  const { said, term, ahead, language } = cursor;
  const start = startOfNoun(cursor);
  const head = said.slice(0, start);
  const lead = says(head.at(-1), 'adverb') && isA(head.at(-2), 'action') ? head.at(-2) : head.at(-1);
  if (says(lead, 'minus') || (says(lead, 'several') && says(ahead[0], 'new') && head.some(namesThing)))
    return start - 1;
  if (language === 'en' && says(ahead[0], 'pronoun') && !says(ahead[0], 'thereIs') && isA(lead, 'thing'))
    return said.length;
  if (
    (isArticle(said[start]) || (language === 'en' && isQuantity(lead))) &&
    (says(ahead[0], 'is') || (says(ahead[0], 'sound', 'ruledOut') && !isA(lead, 'action'))) &&
    !says(lead, 'of', 'locative') &&
    head.some(isContent)
  )
    return start;
  if (givesPurpose(said, start) || (isQuantity(lead) && says(head.at(-2), 'minus'))) return null;
  if (startsPartitive(head, ahead, isArticle(said[start]))) return start - 1;
  // « un désembouage cinq robinets »
  if (language === 'fr' && isA(lead, 'action') && says(head.at(-2), 'indefinite') && start < said.length)
    return start;
  if (
    says(lead, 'of', 'madeOf', 'locative') ||
    (isA(lead, 'action') && !head.some((word) => word.kind === 'thing'))
  )
    return null;
  // « 28 € le grillage », "75 labour": the noun says what the price is for.
  const explainsPrice =
    isPrice(lead) &&
    !ahead.slice(0, 2).some((next) => isQuantity(next) || says(next, 'included', 'and')) &&
    (isCost(term) || (!says(said[start], 'indefinite') && head.filter(isContent).length === 1));
  if (head.some(isPrice) && !says(said[start + 1], 'of')) return explainsPrice ? null : start;

  const isIntroduced = said
    .slice(start)
    .some((word) => isArticle(word) || isFigure(word, 'count') || says(word, 'of', 'new'));
  const isUnknownNoun = (word: Term, index: number) =>
    isA(word, 'unknown') && (says(head[index - 1], 'indefinite') || isFigure(head[index - 1], 'count'));
  const lastThing = head.findLastIndex(
    (word, index) => namesThing(word) || isCost(word) || isUnknownNoun(word, index),
  );
  if (lastThing < 0) {
    // « ragréage 20 m² une barre de seuil », but « dépose 20 m² carrelage »
    const isComplete = head.some(
      (word) =>
        isQuantity(word) ||
        isA(word, 'quality') ||
        (language === 'en' && says(word, 'pronoun') && word !== head[0]),
    );
    const hasOtherObject =
      head.some(isFirmAction) &&
      head.some((word) => isA(word, 'place') || (language === 'en' && says(word, 'pronoun')));
    return isComplete &&
      (isIntroduced ? !isSurface(term) || !head.some(isFirmAction) : hasOtherObject && !isSurface(term))
      ? start
      : null;
  }
  const isCompound =
    isA(lead, 'thing') &&
    language === 'en' &&
    !lead?.plural &&
    !(term.plural && said[start - 2]?.figure?.value === 1);
  const isListed =
    isA(lead, 'thing') && ((isSurface(term) && isSurface(lead)) || (language === 'en' && !isCompound));
  return isIntroduced ||
    isListed ||
    says(lead, 'old', 'new', 'sound') ||
    (lead?.raw === '/' && isA(head.at(-2), 'thing')) ||
    head.slice(lastThing).some(isQuantity) ||
    isCost(term)
    ? start
    : null;
}

/** « …huit prises trois gradateurs »: after « un » or a count, an unknown word is a thing like any other. */
export function borderAtUnknownWord(cursor: Cursor): number | null {
  const introduction = cursor.said.slice(startOfNoun(cursor));
  const isIntroduced = introduction.some(
    (word) => (says(word, 'indefinite') && !says(word, 'of')) || isFigure(word, 'count', 'amount', 'size'),
  );
  // « fixer au mur 12 m de lisse »
  const awaitsObject = cursor.said.some(
    (word, index) => isFirmAction(word) && says(cursor.said[index + 1], 'locative'),
  );
  return isIntroduced && !awaitsObject ? borderAtThing(cursor) : null;
}
