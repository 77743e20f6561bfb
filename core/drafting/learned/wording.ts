// What a line prints of the user's own words.
import type { Locale } from '../../text/locale';
import { PLAIN_ACTIONS, SURFACES } from '../language/ideaClasses';
import { isWord } from '../language/tokens';
import { ideasOfWork } from '../priceBook/patterns';
import { capitalise } from '../priceBook/wording';
import { MOST_DETAILS, placeOf, quote, shorten } from '../reading/ownWords';
import { readFigures } from '../reading/figures';
import type { Mark, Piece } from './piece';
import { isA, isFigure, says, type Term } from '../reading/term';
import { runsOf, termsIn } from './words';

/** What holds for the whole of one text. `language` is the text's, and `locale` the quote's. */
export interface Setting {
  text: string;
  language: Locale;
  locale: Locale;
}

const LONGEST_WORDING = 130;
// What may stand between two stretches of one name.
const LINK =
  /^,? ((et|en|de|du|des|à|au|sur|pour|avec|and|in|of|on|to|for|with) )?((le|la|les|the) |[dl]['’])?$/;
const INFINITIVE = /^\S+(er|ir|re)\b/;
// In letters: a shorter word that the vocabulary lacks is often a mishearing.
const SHORTEST_TELLING_WORD = 6;

export function placeIn(marks: readonly Mark[], { text, language, locale }: Setting): string {
  const names = marks
    .filter(({ role }) => role === 'place')
    .flatMap(({ words }) => {
      const place = termsIn(words).find(({ kind }) => kind === 'place');
      const number =
        words.length > 1 && /^\d\d?$/.test(words.at(-1)?.raw ?? '') ? ` ${words.at(-1)?.raw}` : '';
      if (place) return placeOf([place], language, locale) + number;
      return language === locale ? shorten(quote(words, text), 30) : [];
    });
  return [...new Set(names)].slice(0, 3).join(', ');
}

/** An opening verb is printed in the infinitive. */
function asOpening({ kind, participle, senses, spelling, raw }: Term): string {
  return kind === 'action' && !participle && senses.some(({ isConjugated }) => isConjugated) ? spelling : raw;
}

/** « la bâche », « lave-bottes » */
const isNoun = ({ start, end }: Term, text: string) =>
  text[end] === '-' ||
  /(?<!\b(je|on) )\b(l[ae]|une?|\d+) $/i.test(text.slice(Math.max(0, start - 10), start));

const tells = (term: Term) => term.kind !== 'cue' && (isWord(term.raw) || term.kind === 'number');

/** A line for work that the price book would misname: the speaker's words without fillers, quantities or prices. */
export function ownWording({ name }: Piece, { text }: Setting): string {
  const said = termsIn(name).filter((term) => !says(term, 'filler'));
  const opens = (term: Term) => tells(term) || says(term, 'new', 'old', 'materials', 'labour');
  const closes = (term: Term) => opens(term) || says(term, 'away') || term.raw === ')';
  const terms = said.slice(Math.max(0, said.findIndex(opens)), said.findLastIndex(closes) + 1 || undefined);
  const gapBetween = (previous: Term, term: Term) => {
    const gap = text.slice(previous.end, term.start);
    return gap.length < 2 || (LINK.test(gap) && !isA(term, 'cue') && !isA(previous, 'cue')) ? gap : ' ';
  };
  const wording = terms.map((term, at) => {
    const previous = terms[at - 1];
    return previous ? gapBetween(previous, term) + term.raw : isNoun(term, text) ? term.raw : asOpening(term);
  });
  const whole = wording.join('').replace(/\s+/g, ' ');
  return capitalise(shorten(whole.replace(/\([^)]*$/, '$&)').replace(/^([^(]*)\)/, '$1'), LONGEST_WORDING));
}

/** How much a term tells beside the price book's wording, from 0 to 3. */
function worthOf(term: Term, { head, work }: Piece): number {
  const { figure, ideas, spelling } = term;
  if (figure)
    return isFigure(term, 'size', 'amount') || (figure.type === 'rating' && figure.unit !== 'other') ? 3 : 0;
  const isOwnVerb =
    isA(term, 'action') &&
    INFINITIVE.test(spelling) &&
    ideas.some((idea) => work && ideasOfWork(work).has(idea));
  if (isOwnVerb || ideas.some((idea) => PLAIN_ACTIONS.has(idea))) return 0;
  if (isA(term, 'unknown')) return Number(term === head.term && spelling.length >= SHORTEST_TELLING_WORD);
  if (!isA(term, 'thing', 'action') || ideas.every((idea) => SURFACES.has(idea)))
    return Number(isA(term, 'quality'));
  return term === head.term ? 3 : 2;
}

/** The thing's own name, its sizes, materials and finishes. Only the sizes carry over into another language. */
export function detailsOf(piece: Piece, { text, language, locale }: Setting): string {
  const details = runsOf(piece.name)
    .flatMap((run) =>
      run.some(({ value }) => value !== null) ? readFigures(termsIn(run), text, language) : termsIn(run),
    )
    .filter((term) => worthOf(term, piece) > 0 && (term.figure !== null || language === locale));
  const kept = [...details].sort((a, b) => worthOf(b, piece) - worthOf(a, piece)).slice(0, MOST_DETAILS);
  const printed = details
    .filter((term) => kept.includes(term))
    .map((term) => (isFigure(term, 'amount') ? term.raw : term.spelling));
  return [...new Set(printed)].join(', ');
}
