import type { Locale } from '../../text/locale';
import { PLAIN_ACTIONS, SURFACES } from '../language/buildingWords';
import { givesPurpose, isFirmAction, isOldCoating, namesThing, startOfNounGroup } from './mentions';
import { isA, isArticle, isBreak, isFigure, isVerbToBe, says, type Term } from './term';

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
const isQuantity = (term: Term | undefined) => isFigure(term, 'amount', 'price', 'size', 'count');
const isPrice = (term: Term | undefined) => isFigure(term, 'price');

export const isContent = (term: Term): boolean =>
  !isA(term, 'cue', 'everyday', 'unit') || isCost(term) || says(term, 'longSide', 'shortSide');

export const isPlainAction = (term: Term): boolean =>
  term.kind === 'action' && term.ideas.every((idea) => PLAIN_ACTIONS.has(idea));

/** Where the noun group that is being said began: at its article, or at « 20 m de ». */
function startOfNoun({ said, language }: Cursor): number {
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

function borderAtPlace(cursor: Cursor): number | null {
  const { said } = cursor;
  const start = startOfNoun(cursor);
  const [head, lead] = [said.slice(0, start), said[start - 1]];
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

function borderAtThing(cursor: Cursor): number | null {
  const { said, term, ahead, language } = cursor;
  const start = startOfNoun(cursor);
  const [head, lead] = [said.slice(0, start), said[start - 1]];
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
function borderAtUnknownWord(cursor: Cursor): number | null {
  const introduction = cursor.said.slice(startOfNoun(cursor));
  const isIntroduced = introduction.some(
    (word) => (says(word, 'indefinite') && !says(word, 'of')) || isFigure(word, 'count', 'amount', 'size'),
  );
  return isIntroduced ? borderAtThing(cursor) : null;
}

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
  if (
    content.every(
      (word) =>
        isPlainAction(word) ||
        word.kind === 'place' ||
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
