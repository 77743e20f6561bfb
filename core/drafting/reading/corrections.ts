import type { Locale } from '../../text/locale';
import { endsWithWords } from '../language/figureWords';
import { corrected } from './correctedFigure';
import { spellFigure } from './figures';
import { sizeOf } from './sizes';
import { altered, between, gap, isA, isArticle, isBreak, isFigure, says, type Term } from './term';

// In terms: how far a speaker goes before giving the right value, and how far back the wrong one may be.
const AHEAD = 9;
const BEHIND = 16;
const BEHIND_WHEN_NAMED = 80;

const isNoun = (term: Term) => isA(term, 'thing', 'place');
const isNegation = (terms: readonly Term[], index: number) =>
  endsWithWords([terms[index]], 'denies') || (terms[index]?.raw === 'non' && says(terms[index - 1], 'and'));

/** Whether one figure could have been said for the other. */
const areRivals = (wrong: Term | undefined, right: Term | undefined, widestGap: number) =>
  !!wrong?.figure &&
  !!right?.figure &&
  gap(wrong.figure.value, right.figure.value) < widestGap &&
  corrected(wrong.figure, right.figure) !== null;

/** « deux radiateurs euh trois » */
function hesitatesOverFigure(previous: Term | undefined, following: Term | undefined): boolean {
  const figure = following?.figure;
  if (figure?.type === 'count') return figure.noun?.spelling === previous?.spelling;
  return (
    figure?.type === 'bare' ||
    (isFigure(following, 'amount', 'price') && isFigure(previous, 'amount', 'price'))
  );
}

/** English "no" corrects only before a figure or beside another hesitation; elsewhere it negates. */
function isCorrectingNo(terms: readonly Term[], index: number): boolean {
  const next = terms
    .slice(index + 1, index + 4)
    .find((word) => !isA(word, 'everyday') && !says(word, 'about', 'by'));
  return (
    isA(next, 'figure') ||
    says(terms[index + 1], 'correction', 'thereIs', 'subject', 'comma') ||
    says(terms[index - 1], 'correction')
  );
}

const isLandmark = (term: Term) =>
  isA(term, 'figure', 'thing', 'place') || says(term, 'and', 'plus', 'stop', 'locative');

/** « 23 m², mets 25 », "she said 20 sqm but I measured 24": a near value, with nothing else that it could be of. */
function restatesMeasure(terms: readonly Term[], index: number): boolean {
  if (!(terms[index - 1]?.figure ?? terms[index - 2]?.figure ?? terms[index - 3]?.figure)) return false;
  const measure = between(terms, index - 3, index).findLast(isLandmark);
  if (!isFigure(measure, 'amount', 'size') || !endsWithWords([terms[index]], 'restates')) return false;
  const ahead = terms.slice(index + 1, index + 6);
  const at = ahead.findIndex(isLandmark);
  const isOfOther = isA(ahead[at + 1], 'thing', 'place') || says(ahead[at + 1], 'locative', 'of');
  return isFigure(ahead[at], 'bare', 'amount', 'size') && !isOfOther && areRivals(measure, ahead[at], 0.3);
}

function isCorrection(terms: readonly Term[], index: number): boolean {
  const previous = terms[index - 1];
  const term = terms[index];
  const following = terms[index + 1];
  if (says(term, 'correction'))
    return !says(previous, 'and') && !(term?.raw === 'non' && isA(following, 'state', 'unknown'));
  if (says(term, 'filler')) return hesitatesOverFigure(previous, following);
  // « 3 ou 4 portes »
  if (says(term, 'or')) return areRivals(previous, following, 0.7);
  // « 15 à 20 tuiles »
  if (
    isFigure(previous, 'bare') &&
    isFigure(following, 'count', 'amount') &&
    endsWithWords([term], 'joinsRange')
  ) {
    return areRivals(previous, following, 0.7);
  }
  if (restatesMeasure(terms, index)) return true;
  return term?.raw.toLowerCase() === 'no' && isCorrectingNo(terms, index);
}

/** The terms being corrected, and those that the corrections have made needless. */
interface Revision {
  terms: Term[];
  dropped: Set<Term>;
  language: Locale;
}

/** « non, ils ont deux voitures, cinq sur cinq »: a reason can come before the right figure. */
const givesReason = (term: Term, noun: Term | undefined) =>
  isFigure(term, 'bare', 'count') && isA(noun, 'everyday', 'unknown') && noun?.plural === true;

/** The words beside an earlier mention of a noun, the likeliest to hold its figure first. */
function besideMention(noun: Term, earlier: readonly Term[]): Term[] {
  const at = earlier.findLastIndex((term) => term.start < noun.start && term.ideas[0] === noun.ideas[0]);
  if (at < 0) return [];
  const leading = earlier[says(earlier[at - 1], 'of') ? at - 2 : at - 1];
  const isItsOwn = leading && (isFigure(leading, 'count') || leading !== earlier[at - 1]);
  return [...(isItsOwn ? [leading] : []), ...earlier.slice(at + 1, at + AHEAD)];
}

/** In « murs 40 m² et le plafond, disons 12 m² », nothing before the ceiling is in doubt. */
function sinceLastItem(earlier: readonly Term[]): Term[] {
  const start = earlier.findLastIndex((term, at) => {
    const opens =
      says(term, 'and', 'plus', 'next', 'stop', 'comma') ||
      (isA(term, 'figure') && says(earlier[at + 1], 'definite') && !says(earlier[at + 1], 'of', 'locative'));
    return opens && earlier.slice(at + 1, at + 5).some(isNoun);
  });
  return earlier.slice(start + 1);
}

function correctFigure({ terms, dropped, language }: Revision, index: number): boolean {
  const ahead = terms.slice(index + 1, index + 1 + AHEAD);
  const right = ahead.find(
    (term, at) =>
      term.figure && !dropped.has(term) && !isNegation(ahead, at - 1) && !givesReason(term, ahead[at + 1]),
  );
  if (!right?.figure) return false;
  const earlier = between(terms, index - BEHIND_WHEN_NAMED, index).filter((term) => !dropped.has(term));
  const aside = ahead.slice(0, ahead.indexOf(right));
  const isNewSubject = (term: Term, at: number) =>
    isA(term, 'thing') &&
    !says(aside[at - 1], 'locative') &&
    !earlier.some(({ ideas }) => ideas[0] === term.ideas[0]);
  if (aside.some((term, at) => isNewSubject(term, at) || says(term, 'next', 'plus'))) return false;

  // « cinq sur quatre, non, sur quatre et demi »
  const isWidth = says(aside.at(-1), 'by') && right.figure.type === 'bare';
  const said = isWidth ? sizeOf({ value: right.figure.value, unit: null, axis: 'width' }) : right.figure;
  // « non, les murs c'est 35 », « pour les murs je me suis trompé »
  const topic =
    aside.find(isNoun) ?? (says(earlier.at(-2), 'definite') ? earlier.slice(-1).find(isNoun) : undefined);
  const onlyHesitates =
    endsWithWords([terms[index]], 'hesitates') && !aside.some((term) => says(term, 'correction'));
  const recent = onlyHesitates ? sinceLastItem(earlier.slice(-BEHIND)) : earlier.slice(-BEHIND);
  // "it's eight metres, not seven" finds the seven however far back.
  const denied = ahead
    .slice(0, aside.length + 4)
    .find((term, at) => term.figure && isNegation(ahead, at - 1))?.figure;
  const suspects = [
    ...earlier.filter(({ figure }) => denied && figure?.value === denied.value),
    ...(topic ? besideMention(topic, earlier) : []),
    ...recent.reverse(),
  ];
  const candidates = suspects.flatMap((term) => {
    const figure = term.figure && corrected(term.figure, said);
    return figure ? [{ term, figure }] : [];
  });
  // « quatre fenêtres deux vantaux, non cinq » is about the windows.
  const best =
    candidates.find(({ term, figure }) => figure.type !== 'rating' || term === earlier.at(-1)) ??
    candidates[0];
  if (!best) return false;
  const { term, figure } = best;
  const wording =
    figure === said
      ? { spelling: right.spelling, ideas: right.ideas }
      : { spelling: spellFigure(figure, language) };
  terms[terms.lastIndexOf(term, index)] = altered(term, { ...wording, figure });
  const end = Math.max(
    ahead.indexOf(right),
    ahead.findIndex(({ figure: other }) => other === denied),
  );
  for (const word of ahead.slice(0, end + 1)) dropped.add(word);
  return true;
}

/** « Un spot, non, deux » */
function correctArticle({ terms, dropped }: Revision, index: number): boolean {
  const aside = terms.slice(index + 1, index + 5);
  const right = aside.find((term) => !says(term, 'correction', 'comma', 'thereIs'));
  const value = right?.figure?.type === 'bare' ? right.figure.value : 0;
  const earlier = between(terms, index - 6, index);
  const at = earlier.findLastIndex((term) => says(term, 'indefinite') && !says(term, 'of', 'several'));
  const article = earlier[at];
  const noun = earlier.slice(at).find((term) => isA(term, 'thing'));
  if (!right || !article || !noun || !Number.isInteger(value) || value < 2 || value > 5) return false;
  terms[terms.lastIndexOf(article, index)] = altered(right, {
    start: article.start,
    end: article.end,
    figure: { type: 'count', value, noun, inPairs: false },
  });
  for (const term of aside.slice(0, aside.indexOf(right) + 1)) dropped.add(term);
  return true;
}

/** « en PVC, non, en alu »: a word right after the hesitation replaces the last one of its kind. */
function correctWord({ terms, dropped }: Revision, index: number): void {
  const isGlue = (term: Term) =>
    isArticle(term) || says(term, 'correction', 'madeOf', 'of', 'comma', 'thereIs');
  const ahead = terms.slice(index + 1, index + 5);
  const right = ahead.find((term) => !isGlue(term));
  if (!right || !isA(right, 'thing', 'quality', 'place')) return;
  if (says(terms[index + ahead.indexOf(right) + 2], 'ruledOut', 'cancel', 'is')) return;
  const wrong = between(terms, index - 6, index).findLast(
    (term) => term.kind === right.kind || says(term, 'stop'),
  );
  if (wrong?.kind !== right.kind) return;
  terms[terms.lastIndexOf(wrong, index)] = altered(right, { start: wrong.start, end: wrong.end });
  for (const term of ahead.slice(0, ahead.indexOf(right) + 1)) dropped.add(term);
}

/** « C'est pas 20 m², c'est 24 », "14 sqm, not 12": what is denied is a figure, and no work. */
function dropDeniedFigure(revision: Revision, index: number): void {
  const { terms, dropped } = revision;
  const isGlue = (term: Term) => says(term, 'comma', 'and', 'thereIs');
  const [negation, denied, link] = terms.slice(index, index + 3);
  const before = between(terms, index - 3, index).findLast((term) => !isGlue(term) && !isNoun(term));
  const after = terms.slice(index + 2, index + 5).find((term) => !isGlue(term));
  const isReplaced = after !== link && areRivals(denied, after, 1) && correctFigure(revision, index + 2);
  if (!isReplaced && !areRivals(before, denied, 1)) return;
  for (const term of [negation, isReplaced ? link : denied]) if (term) dropped.add(term);
}

/** « Murs : non. » */
const isVerdict = (terms: readonly Term[], index: number) =>
  (!terms[index + 1] || says(terms[index + 1], 'stop')) &&
  /^non?$/i.test(terms[index]?.raw ?? '') &&
  between(terms, index - 2, index).some((word) => isA(word, 'thing', 'action'));

/** « finalement pas de parquet », "actually no laminate": a change of mind about work that was asked for. */
export function withdrawsWork(terms: readonly Term[], index: number): boolean {
  if (
    !says(terms[index], 'not') ||
    !between(terms, index - 4, index).some((term) => says(term, 'correction'))
  )
    return false;
  const ahead = terms.slice(index + 1, index + 5);
  const at = ahead.findIndex((term) => !isArticle(term) && !says(term, 'of'));
  const noun = ahead[at];
  return (
    isA(noun, 'thing') &&
    (isBreak(ahead[at + 1]) || says(ahead[at + 1], 'subject', 'adverb')) &&
    between(terms, index - BEHIND_WHEN_NAMED, index).some(({ ideas }) => ideas[0] === noun?.ideas[0])
  );
}

/** Applies the speaker's self-corrections: « 9 m², non pardon, 11 » becomes « 11 m² ». */
export function applyCorrections(said: readonly Term[], language: Locale): Term[] {
  const revision: Revision = { terms: [...said], dropped: new Set(), language };
  const { terms, dropped } = revision;
  said.forEach((term, index) => {
    if (dropped.has(term)) return;
    if (isVerdict(said, index)) terms[index] = altered(term, { ideas: ['ruledOut'] });
    else if (withdrawsWork(said, index)) terms[index] = altered(term, { ideas: [...term.ideas, 'cancel'] });
    else if (said[index + 1]?.figure && isNegation(said, index)) dropDeniedFigure(revision, index);
    else if (isCorrection(said, index)) {
      dropped.add(term);
      // "two poplars by the stream, three, sorry"
      const followsRightFigure =
        isFigure(said[index - 1], 'bare') && endsWithWords([term], 'apologises') && !said[index + 1]?.figure;
      if (followsRightFigure && correctFigure(revision, index - 2)) return;
      if (!correctFigure(revision, index) && !correctArticle(revision, index)) correctWord(revision, index);
    }
  });
  // What is dropped keeps its place, so that a line's source words show the whole correction.
  return terms.reduce<Term[]>((kept, term) => {
    const last = kept.at(-1);
    if (!dropped.has(term) && !says(term, 'filler')) kept.push(term);
    else if (last) kept[kept.length - 1] = altered(last, { end: term.end });
    return kept;
  }, []);
}
