import type { Locale } from '../../text/locale';
import { endsWithWords } from '../language/figureWords';
import { altered, between, isA, isArticle, isBreak, isFigure, says, type Term } from './term';

// In terms: how far after its number a noun can come.
const REACH = 7;

const isNoun = (term: Term) =>
  isA(term, 'thing', 'place') ||
  says(term, 'side', 'longSide', 'shortSide', 'worker') ||
  (isA(term, 'action') && term.plural);

/** What can stand between a number and its noun. English puts nearly anything there: "two 600 mm base units". */
const isAdjective = (term: Term, language: Locale) =>
  isA(term, 'quality', 'state', 'unknown') ||
  says(term, 'about', 'old', 'new', 'length') ||
  (language === 'en' && (term.participle || isA(term, 'everyday') || isFigure(term, 'size', 'rating')));

function nounAfter(terms: readonly Term[], index: number, language: Locale): Term | null {
  // "two of the radiators"
  const isPartitive =
    language === 'en' && says(terms[index + 1], 'of') && says(terms[index + 2], 'definite', 'pronoun');
  const start = isPartitive && terms[index + 2]?.raw !== 'them' ? index + 3 : index + 1;
  let noun: Term | null = null;
  for (const term of terms.slice(start, start + REACH)) {
    // French puts the noun first, and English last: "three kitchen wall units".
    if (isNoun(term) && (language === 'fr' || term.plural)) return noun?.plural ? noun : term;
    const mayBeNoun: boolean =
      term.kind === 'unknown' && (!noun || (language === 'en' && term.plural && !noun.plural));
    const isParticle = !noun && says(term, 'away') && !says(term, 'locative');
    if (isNoun(term) || mayBeNoun) noun = term;
    else if (!isAdjective(term, language) && !isParticle) break;
  }
  return noun;
}

/** Before a singular noun, a number may belong to what it follows: « rails de 48 BA13 », « chambre 12 cuisine 9 ». */
function belongsToPrevious(value: number, previous: Term | undefined, noun: Term): boolean {
  if (noun.plural || value === 1) return false;
  if (value >= 100 || says(previous, 'madeOf', 'indefinite')) return true;
  if (isA(previous, 'place')) return isA(noun, 'place') || value >= 15;
  return value >= 15 && (says(previous, 'of') || isA(previous, 'thing', 'quality'));
}

const counting = (term: Term, value: number, noun: Term | null): Term =>
  altered(term, { figure: { type: 'count', value, noun, inPairs: false } });

/** A whole number counts the noun after it: « 3 grandes fenêtres ». */
export function withCount(term: Term, index: number, terms: readonly Term[], language: Locale): Term {
  const value = term.figure?.type === 'bare' ? term.figure.value : 0;
  const noun = Number.isInteger(value) && value > 0 ? nounAfter(terms, index, language) : null;
  return noun && !belongsToPrevious(value, terms[index - 1], noun) ? counting(term, value, noun) : term;
}

/** Whether « un » or « une » stands for one more of what was just counted. */
function isLoneArticle(terms: readonly Term[], index: number): boolean {
  const previous = terms[index - 1];
  const article = terms[index];
  const isAnother = terms[index + 1]?.raw === 'autre';
  const following = terms[says(terms[index + 1], 'about') ? index + 2 : index + 1];
  if (says(previous, 'correction') && isBreak(following)) return true;
  if (!says(following, 'locative', 'of') && following?.raw !== 'en') return false;
  // « un en bas un en haut »
  const followsAnother = between(terms, index - 5, index).some(
    (word, at, words) => word.raw === article?.raw && says(words[at + 1], 'locative'),
  );
  return (
    isAnother ||
    followsAnother ||
    isBreak(previous) ||
    !!previous?.plural ||
    isA(previous, 'figure') ||
    says(previous, 'correction')
  );
}

/** « …et une dans le couloir », « …et celle de la chambre », "and another in the hall" */
export function withLoneArticle(term: Term, index: number, terms: readonly Term[]): Term {
  const isPronoun =
    /^(celle|celui|another)$/.test(term.raw) &&
    says(terms[index - 1], 'and', 'plus', 'comma') &&
    says(terms[index + 1], 'of', 'locative');
  const isOne = isPronoun || (/^une?$/i.test(term.raw) && isLoneArticle(terms, index));
  return isOne ? altered(term, { kind: 'figure', ideas: [], figure: { type: 'bare', value: 1 } }) : term;
}

/** « Des spots, 3 rangées de 4 » and "2 sets of 4 chairs" are each one count. */
export function multiplySets(terms: readonly Term[]): Term[] {
  const kept: Term[] = [];
  for (const term of terms) {
    const { figure } = term;
    const start = kept.length - (isFigure(kept.at(-2), 'rating') ? 2 : 3);
    const sets = kept[start];
    const isOfSets =
      isFigure(term, 'bare', 'count') && says(kept.at(-1), 'of') && endsWithWords([kept.at(-2)], 'sets');
    const noun = figure?.type === 'count' ? figure.noun : null;
    // « Un tableau 3 rangées de 13 » is one board.
    const areSeveral =
      isOfSets && (noun ?? kept.slice(-12).findLast((word) => isA(word, 'thing')))?.plural !== false;
    if (!figure || !sets?.figure || !areSeveral) kept.push(term);
    else
      kept.splice(
        start,
        3,
        counting(altered(term, { start: sets.start }), sets.figure.value * figure.value, noun),
      );
  }
  return kept;
}

/** « 3 des 8 fenêtres » are three windows. */
export function withoutWholes(terms: readonly Term[]): Term[] {
  const kept: Term[] = [];
  for (const term of terms) {
    const { figure } = term;
    const link = kept.at(-2)?.raw === 'of' ? 2 : 1;
    const part = kept.at(-link - 1);
    const isLinked = says(kept.at(-link), 'of') && isArticle(kept.at(-1));
    if (
      figure?.type !== 'count' ||
      part?.figure?.type !== 'bare' ||
      !isLinked ||
      part.figure.value >= figure.value
    )
      kept.push(term);
    else
      kept.splice(
        -link - 1,
        link + 1,
        counting(altered(part, { end: term.end }), part.figure.value, figure.noun),
      );
  }
  return kept;
}
