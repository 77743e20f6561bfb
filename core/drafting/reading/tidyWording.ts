import type { Locale } from '../../text/locale';
import { capitalise } from '../priceBook/wording';
import { termsOf, type Group } from './group';
import { firmActionsIn, thingsIn, unknownsIn } from './mentions';
import { shorten, sourceOf } from './ownWords';
import { phraseSays, type Phrase } from './phrases';
import type { Piece } from './sharing';
import { isA, isFigure, says, touches, type Term } from './term';

const LONGEST_WORDING = 130;

/** What a quote says for « virer » or "has to come out". */
const REMOVE = { fr: 'déposer', en: 'remove' };
const FORMAL_REMOVAL = /^(d[ée]pos|d[ée]mo|arrach|remov|demoli|dismantl|strip|cap|disconn|decomm)/;

/** The verb that opens the line although it was said elsewhere, or in other words. */
function openingVerb(group: Group, language: Locale): { word: string; term: Term } | undefined {
  const [verb] = firmActionsIn(group.mentions);
  if (!verb) return undefined;
  const { idea, term } = verb;
  if (idea === 'remove' && !FORMAL_REMOVAL.test(term.spelling)) return { word: REMOVE[language], term };
  return termsOf(group).includes(term) ? undefined : { word: term.spelling, term };
}

function isWorthPrinting(phrase: Phrase, { lead }: Group): boolean {
  if (phrase === lead) return true;
  if (phraseSays(phrase, 'labour', 'materials', 'priced')) return false;
  return (
    firmActionsIn(phrase.mentions).length > 0 ||
    (phrase.sentence === lead.sentence && !phraseSays(phrase, 'subject', 'thereIs', 'is'))
  );
}

/** From the first word that names the work to the last that adds to it. */
function tellingPart(
  { terms, mentions }: Phrase,
  isFirst: boolean,
  { used }: Piece,
  language: Locale,
): Term[] {
  const tells = (term: Term) =>
    isA(term, 'thing', 'unknown', 'quality', 'state', 'place') ||
    (isA(term, 'action') && !term.ideas.includes('want')) ||
    (isFigure(term, 'size', 'rating', 'count') && !used.has(term));
  // « une tête de cerf », "load shedding module"
  const isPlainNoun = (term: Term, index: number) =>
    isA(term, 'everyday') &&
    term.raw.length > 2 &&
    !/^(while|until|que?|tout)$/.test(term.raw) &&
    (says(terms[index - 1], 'of', 'definite', 'indefinite', 'locative', 'madeOf') ||
      isFigure(terms[index - 1], 'count') ||
      ((language === 'en' || index === terms.length - 1) && isA(terms[index - 1], 'unknown', 'quality')));

  const heads = [...firmActionsIn(mentions), ...thingsIn(mentions), ...unknownsIn(mentions)].map(
    ({ term }) => term,
  );
  const opens = (term: Term, index: number) =>
    isFirst
      ? heads.some(({ start }) => start <= term.start) ||
        isA(term, 'quality') ||
        ((language === 'en' || heads.length === 0) && tells(term) && !isA(term, 'place')) ||
        (says(terms[index - 1], 'indefinite') && isPlainNoun(term, index))
      : !says(term, 'subject') && !term.ideas.includes('want');
  return terms.slice(
    Math.max(0, terms.findIndex(opens)),
    terms.findLastIndex((term, index) => tells(term) || isPlainNoun(term, index)) + 1,
  );
}

/** The quantity and the price have their own columns, and take their prepositions with them. */
function withoutFigures(terms: readonly Term[], { used }: Piece): Term[] {
  const isTaken = (term: Term | undefined) => !!term && (used.has(term) || isFigure(term, 'price', 'vat'));
  return terms.filter((term, index) => {
    const previous = terms[index - 1];
    const next = terms[index + 1];
    const introducesIt = isA(term, 'cue') && isTaken(next) && !isFigure(next, 'count');
    return !isTaken(term) && !introducesIt && !(says(term, 'of') && isTaken(previous));
  });
}

/** « on encaustique » is printed « encaustiquer ». */
const infinitiveOf = ({ spelling, ideas }: Term, language: Locale) =>
  language === 'fr' && ideas.includes('unknownAction')
    ? spelling.replace(/([^r]e)$/, '$1r').replace(/ds$/, 'dre')
    : spelling;

function linkBefore({ opening, link }: Phrase, first: Term): string {
  const word = opening.find((term) => says(term, 'and', 'with'))?.spelling;
  if (word) return ` ${word} `;
  return link === 'none' && !isA(first, 'action') ? ' ' : ', ';
}

/** A line for work that the price book lacks: the speaker's words without fillers, quantities or prices. */
export function tidyWording(piece: Piece, text: string, language: Locale): string {
  const { group } = piece;
  const verb = openingVerb(group, language);
  let wording = '';
  for (const phrase of group.phrases.filter((said) => isWorthPrinting(said, group))) {
    const rest = { ...phrase, terms: phrase.terms.filter((term) => term !== verb?.term) };
    const terms = withoutFigures(tellingPart(rest, !wording, piece, language), piece);
    terms.forEach((term, index) => {
      const previous = terms[index - 1];
      const isConjugated =
        isA(term, 'action') &&
        !term.participle &&
        (language === 'en' ? !wording && /ing\b/.test(term.raw) : !previous && phraseSays(phrase, 'subject'));
      if (!previous) wording += wording && linkBefore(phrase, term);
      else if (!touches(previous, term))
        wording += term.start - previous.end === 1 ? text[previous.end] : ' ';
      wording += isConjugated ? infinitiveOf(term, language) : term.raw;
    });
  }
  const whole = wording
    ? [verb?.word, wording].filter(Boolean).join(' ')
    : sourceOf([{ ...group.lead, terms: withoutFigures(group.lead.terms, piece) }], text);
  return capitalise(shorten(whole.replace(/\s+/g, ' '), LONGEST_WORDING));
}
