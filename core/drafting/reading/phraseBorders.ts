import type { Locale } from '../../text/locale';
import { PLAIN_ACTIONS, SURFACES } from '../language/buildingWords';
import { isFirmAction, namesThing, startOfNounGroup } from './mentions';
import { isA, isArticle, isFigure, says, type Term } from './term';

/** A term, with the phrase so far and the few terms after it. */
export interface Cursor {
  said: readonly Term[];
  term: Term;
  ahead: readonly Term[];
  language: Locale;
}

// Keeps the work per word bounded, whatever the input.
const LONGEST_PHRASE = 40;

const isCost = (term: Term | undefined) => says(term, 'labour', 'materials');
const isSurface = (term: Term | undefined) => SURFACES.has(term?.ideas[0] ?? '');
const isQuantity = (term: Term) => isFigure(term, 'amount', 'price', 'size', 'count');
const isPrice = (term: Term | undefined) => isFigure(term, 'price');

export const isContent = (term: Term): boolean =>
  !isA(term, 'cue', 'everyday', 'unit') || isCost(term) || says(term, 'longSide', 'shortSide');

export const isPlainAction = (term: Term): boolean =>
  term.kind === 'action' && term.ideas.every((idea) => PLAIN_ACTIONS.has(idea));

/** Where the noun group that is being said began: at its article, or at « 20 m de ». */
function startOfNoun({ said, language }: Cursor): number {
  const start = startOfNounGroup(said, said.length, language);
  const hasOf = says(said[start - 1], 'of');
  const at = hasOf ? start - 2 : start - 1;
  const leadsNoun =
    hasOf ||
    (language === 'en' &&
      !isArticle(said[start]) &&
      (isArticle(said[at - 1]) || isFigure(said[at - 1], 'count')));
  if (!leadsNoun || !isFigure(said[at], 'amount', 'size', 'rating', 'count', 'price')) return start;
  return isArticle(said[at - 1]) || isFigure(said[at - 1], 'count') ? at - 1 : at;
}

function borderAtPlace(cursor: Cursor): number | null {
  const { said } = cursor;
  const start = startOfNoun(cursor);
  const [head, lead] = [said.slice(0, start), said[start - 1]];
  const lastPlace = head.findLastIndex((term) => term.kind === 'place');
  const isSecondPlace =
    lastPlace >= 0 && head.slice(lastPlace).some((term) => isA(term, 'figure', 'thing', 'action'));
  if (says(lead, 'of')) return null;
  if (says(lead, 'locative')) return isSecondPlace ? start - 1 : null;
  const isNewSubject =
    isArticle(said[start]) && !isA(lead, 'action') && head.some((term) => isA(term, 'figure', 'thing'));
  return isSecondPlace || isNewSubject ? start : null;
}

function borderAtThing(cursor: Cursor): number | null {
  const { said, term, ahead, language } = cursor;
  const start = startOfNoun(cursor);
  const [head, lead] = [said.slice(0, start), said[start - 1]];
  if (says(lead, 'minus') || (says(lead, 'several') && says(ahead[0], 'new') && head.some(namesThing)))
    return start - 1;
  if (
    says(lead, 'of', 'madeOf', 'locative') ||
    (isA(lead, 'action') && !head.some((word) => word.kind === 'thing'))
  )
    return null;
  if (head.some(isPrice) && !says(said[start + 1], 'of')) return start;

  const isIntroduced = said
    .slice(start)
    .some((word) => isArticle(word) || isFigure(word, 'count') || says(word, 'of', 'new'));
  const lastThing = head.findLastIndex((word) => namesThing(word) || isCost(word));
  if (lastThing < 0) {
    // « ragréage 20 m² une barre de seuil », but « dépose 20 m² carrelage »
    const from = head.findIndex(
      (word) =>
        isA(word, 'unknown') ||
        (isA(word, 'place') && isIntroduced) ||
        (isA(word, 'action') && !isPlainAction(word)),
    );
    const isComplete = from >= 0 && head.slice(from).some(isQuantity);
    return isComplete &&
      (isIntroduced || (!isSurface(term) && head.slice(from).some((word) => isA(word, 'place'))))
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
    lead?.raw === '/' ||
    head.slice(lastThing).some(isQuantity) ||
    isCost(term)
    ? start
    : null;
}

function borderAtAction({ said, term, ahead, language }: Cursor): number | null {
  const content = said.filter(isContent);
  const previous = said.at(-1);
  if (term.participle || (says(previous, 'readyFor') && !says(previous, 'subject'))) return null;
  if (
    content.every(
      (word) =>
        isPlainAction(word) ||
        word.kind === 'place' ||
        isFigure(word, 'rating', 'count') ||
        (says(previous, 'of') && word.figure),
    )
  )
    return null;
  if (!content.some((word) => isFirmAction(word) && !word.participle)) {
    // « cinq portes à laquer », "the fence needs painting", "gutter cleaning"
    const hasObject = isArticle(ahead[0]) || isA(ahead[0], 'thing') || isFigure(ahead[0], 'count');
    const isLinked =
      says(previous, 'of') || (says(previous, 'toDo') && (!hasObject || previous?.raw !== 'pour'));
    if (
      isLinked ||
      (!hasObject &&
        (previous?.ideas.includes('want') || (language === 'en' && isA(previous, 'thing', 'quality'))))
    )
      return null;
  }
  const start =
    language === 'fr' || isArticle(previous)
      ? startOfNoun({ said, term, ahead, language: 'fr' })
      : says(previous, 'of') && said.at(-2)?.figure
        ? said.length - 2
        : said.length;
  const border = says(said[start - 1], 'purpose') ? start - 1 : start;
  // « 35 € la pose » says what the price is for.
  const explainsPrice =
    border < said.length &&
    said.slice(Math.max(0, border - 1)).some(isPrice) &&
    (isPlainAction(term) || content.length === 1);
  return explainsPrice &&
    !ahead.slice(0, 2).some((next) => isPrice(next) || (says(next, 'of') && content.length > 1))
    ? null
    : border;
}

/** A negation covers the few words after it, and no more. */
function endsNegation({ said, term }: Cursor): boolean {
  const negation = said.findLastIndex((word) => says(word, 'not'));
  if (negation < 0) return false;
  const isComplete = said.slice(negation + 1).some((word) => !isA(word, 'cue') && !isPlainAction(word));
  const startsAfresh =
    term.figure !== null ||
    says(term, 'madeOf') ||
    (term.kind === 'action' && !term.participle && !says(said.at(-1), 'toDo', 'of'));
  return (says(term, 'subject', 'thereIs') && !says(term, 'pronoun')) || (isComplete && startsAfresh);
}

/** How many of the phrase's terms stay in it if the term starts a new one, or `null` if it doesn't. */
export function borderAt(cursor: Cursor): number | null {
  const { said, term, ahead } = cursor;
  const here = said.length;
  if (here >= LONGEST_PHRASE || endsNegation(cursor)) return here;
  const content = said.filter(isContent);
  if (content.length === 0) return null;
  if (says(said.at(-1), 'ruledOut', 'included') && !says(term, 'ruledOut')) return here;
  if (says(term, 'not', 'cancel'))
    return says(term, 'notAfterVerb') &&
      content.every(({ kind }) => kind === 'action') &&
      isA(said.at(-1), 'action')
      ? null
      : here;
  if (says(term, 'subject', 'thereIs'))
    return says(term, 'toDo') || (says(term, 'pronoun') && isA(said.at(-1), 'action')) ? null : here;
  if (says(term, 'same'))
    return says(ahead[0], 'locative') && ahead.slice(0, 4).some((next) => isA(next, 'place', 'thing'))
      ? here
      : null;
  if (isPrice(term)) return said.some(isPrice) ? here : null;
  if (term.kind === 'action') return borderAtAction(cursor);
  if (term.kind === 'place') return borderAtPlace(cursor);
  return term.kind === 'thing' || isCost(term) ? borderAtThing(cursor) : null;
}
