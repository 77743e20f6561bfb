import { isFirmAction, namesThing } from './mentions';
import { isOldCoating } from './roles';
import {
  borderAtPlace,
  borderAtThing,
  borderAtUnknownWord,
  isContent,
  isCost,
  isPlainAction,
  isPrice,
  isQuantity,
  startOfNoun,
  type Cursor,
} from './nounBorders';
import { isA, isArticle, isBreak, isFigure, isVerbToBe, says, type Term } from './term';

// Keeps the work per word bounded, whatever the input.
const LONGEST_PHRASE = 40;

function borderAtAction({ said, term, ahead, language }: Cursor): number | null {
  const content = said.filter(isContent);
  const previous = said.at(-1);
  if (
    says(isArticle(previous) ? said.at(-2) : previous, 'readyFor') ||
    (says(previous, 'clientSupplies') && /\b(the|les?|la|their|her|his)$/.test(previous?.raw ?? '')) ||
    isOldCoating(said, term)
  )
    return null;
  // "two doors will need trimming"
  if (
    term.ideas.includes('want') &&
    !content.some(isFirmAction) &&
    isA(ahead[0], 'action') &&
    language === 'en' &&
    !isArticle(ahead[1]) &&
    !isA(ahead[1], 'thing')
  )
    return null;
  // "a block wall 10 m by 1.2 rendered one side"
  if (term.participle)
    return language === 'en' &&
      !isPlainAction(term) &&
      isFigure(previous, 'size', 'amount') &&
      content.some(namesThing)
      ? said.length
      : null;
  if (says(previous, 'away')) return said.length;
  // « rajoute la porte à repeindre », « enduit à refaire »
  if (language === 'fr' && says(previous, 'at') && !isArticle(ahead[0]) && !isPrice(said.at(-2))) return null;
  // « refaire la salle de bain changer le chauffe-eau »
  const isRoomDone =
    isFirmAction(content[0]) &&
    isArticle(said.at(-2)) &&
    (isArticle(ahead[0]) || isFigure(ahead[0], 'count'));
  if (
    content.every(
      (word) =>
        isPlainAction(word) ||
        (word.kind === 'place' && !isRoomDone) ||
        word.ideas[0] === 'whole' ||
        (isFigure(word, 'rating', 'count') && !isArticle(ahead[0])) ||
        (says(previous, 'of') && word.figure) ||
        (language === 'en' && word === previous && word.kind === 'unknown'),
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
        (previous?.ideas.includes('want') ||
          (language === 'en' &&
            isA(previous, 'thing', 'quality') &&
            !(isQuantity(ahead[0]) && content.some(isQuantity)))))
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
    (border < said.length || isBreak(ahead[0])) &&
    said.slice(Math.max(0, border - 1)).some(isPrice) &&
    (isPlainAction(term) || content.length === 1);
  return explainsPrice &&
    !ahead.slice(0, 2).some((next) => isPrice(next) || (says(next, 'of') && content.length > 1))
    ? null
    : border;
}

/** « …abattre trois acacias le bois reste »: what stays, or is described, is only the last noun. */
function startOfLastSubject(said: readonly Term[]): number | null {
  const start = said.findLastIndex((word) => says(word, 'definite', 'everything'));
  const isFree =
    !says(said[start], 'of', 'locative') &&
    !says(said[start - 1], 'of', 'locative', 'per') &&
    !isA(said[start - 1], 'action');
  return start >= said.length - 4 && isFree && said.slice(0, Math.max(start, 0)).some(isContent)
    ? start
    : null;
}

/** A negation covers the few words after it, and no more. */
function endsNegation({ said, term }: Cursor): boolean {
  const negation = said.findLastIndex((word) => says(word, 'not'));
  if (negation < 0) return false;
  const isComplete = said.slice(negation + 1).some((word) => !isA(word, 'cue') && !isPlainAction(word));
  const startsAfresh =
    term.figure !== null ||
    says(term, 'madeOf') ||
    (term.kind === 'action' && !term.participle && !says(said.at(-1), 'toDo', 'of', 'definite'));
  return (
    (says(term, 'subject', 'thereIs') && !says(term, 'pronoun')) ||
    (term.spelling === 'faut' && negation < said.length - 1) ||
    (isComplete && startsAfresh)
  );
}

/** « …est déjà passé », "…is fine": a remark is over when a verb, a subject or a noun of its own follows. */
function endOfRemark(cursor: Cursor): number | null {
  const { said, term } = cursor;
  const start = term.kind === 'thing' ? startOfNoun(cursor) : said.length;
  const last = said[start - 1];
  const startsClause =
    term.kind === 'thing'
      ? start < said.length
      : says(term, 'subject', 'thereIs') || (term.kind === 'action' && !term.participle);
  const isRemark = said
    .slice(0, start)
    .some((word) => says(word, 'is', 'thereIs', 'sound', 'someoneElse', 'not', 'offTopic', 'person'));
  const isClosed =
    (isA(last, 'everyday', 'unknown') &&
      (last?.raw.length ?? 0) > 3 &&
      !/^(still|will)$/.test(last?.raw ?? '')) ||
    last?.participle ||
    last?.plural ||
    (says(last, 'sound', 'away') && !says(last, 'already'));
  return startsClause &&
    isRemark &&
    isClosed &&
    !isA(last, 'action', 'state') &&
    !says(last, 'locative', 'of', 'not', 'clientSupplies') &&
    !says(term, 'pronoun')
    ? start
    : null;
}

/** « 1 950 € le kit de tubage 680 »: what was named since the last price goes with this one. */
function borderAtPrice(said: readonly Term[]): number | null {
  const after = said.findLastIndex(isPrice) + 1;
  if (after === 0) return null;
  return isArticle(said[after]) && said.length > after + 1 ? after : said.length;
}

/** How many of the phrase's terms stay in it if the term starts a new one, or `null` if it doesn't. */
export function borderAt(cursor: Cursor): number | null {
  const { said, term, ahead } = cursor;
  const here = said.length;
  if (here >= LONGEST_PHRASE || endsNegation(cursor)) return here;
  const content = said.filter(isContent);
  const afterRemark = endOfRemark(cursor);
  if (says(said.at(-1), 'ruledOut') && says(term, 'subject')) return here;
  if (afterRemark !== null || content.length === 0) return afterRemark;
  if (says(said.at(-1), 'ruledOut', 'included') && !says(term, 'ruledOut')) return here;
  if (says(term, 'ruledOut', 'sound') || isVerbToBe(term)) return startOfLastSubject(said);
  if (says(term, 'not', 'cancel'))
    return says(term, 'notAfterVerb') &&
      !says(said.at(-2), 'indefinite') &&
      content.every(({ kind }) => kind === 'action') &&
      isA(said.at(-1), 'action')
      ? null
      : here;
  if (says(term, 'subject', 'thereIs'))
    return says(term, 'toDo') || (says(term, 'pronoun') && isA(said.at(-1), 'action')) ? null : here;
  if (says(term, 'someoneElse')) {
    const start = isArticle(said.at(-1)) ? here - 1 : here;
    return says(said[start - 1], 'locative', 'of', 'clientSupplies') ? null : start;
  }
  if (says(term, 'same'))
    return says(ahead[0], 'locative') && ahead.slice(0, 4).some((next) => isA(next, 'place', 'thing'))
      ? here
      : null;
  if (isPrice(term)) return borderAtPrice(said);
  if (term.kind === 'action') return borderAtAction(cursor);
  if (term.kind === 'place') return borderAtPlace(cursor);
  if (term.kind === 'unknown') return borderAtUnknownWord(cursor);
  return term.kind === 'thing' || isCost(term) ? borderAtThing(cursor) : null;
}
