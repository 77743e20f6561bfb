import type { Locale } from '../../text/locale';
import { fold } from '../../text/search';
import { SURFACES } from '../language/buildingWords';
import { PLACE_ABBREVIATIONS, PLACES } from '../language/places';
import { capitalise } from '../priceBook/wording';
import { isAbout } from './absorb';
import { termsOf } from './group';
import { firmActionsIn, thingsIn, unknownsIn, type Mention } from './mentions';
import { phraseSays, type Phrase } from './phrases';
import type { Piece } from './sharing';
import { between, isA, isArticle, isFigure, says, touches, type Term } from './term';

const LONGEST_WORDING = 130;
const MOST_DETAILS = 5;

export function shorten(text: string, longest: number): string {
  return text.length <= longest ? text : `${text.slice(0, longest - 1).replace(/[\s,;:(]+\S*$/, '')}…`;
}

/** The stretch of the description that these phrases cover. */
export function sourceOf(phrases: readonly Phrase[], text: string): string {
  let source = '';
  let end = -1;
  for (const { terms } of phrases) {
    const [first, last] = [terms[0], terms.at(-1)];
    if (!first || !last || first.start < end) continue;
    const gap = end < 0 ? '' : first.start - end > 20 ? ' … ' : text.slice(end, first.start);
    source += gap + text.slice(first.start, last.end);
    ({ end } = last);
  }
  return source.replace(/\s*\n\s*/g, ' ; ').replace(/\s+/g, ' ');
}

export function placeOf(places: readonly Term[], language: Locale, locale: Locale): string {
  const names = places.slice(0, 3).map(({ spelling, ideas, plural, raw }) => {
    const usual = PLACES[ideas[0] ?? '']?.[locale === 'fr' ? 0 : 1].split('|')[0] ?? spelling;
    if (language !== locale || PLACE_ABBREVIATIONS.test(spelling)) return usual;
    return plural && fold(raw) === `${fold(spelling)}s` ? `${spelling}s` : spelling;
  });
  return [...new Set(names)].join(', ');
}

/** « tôle nervurée », "pulpit steps": an unknown word right beside the thing says which one. */
function qualifiesSubject(
  terms: readonly Term[],
  index: number,
  mentions: readonly Mention[],
  language: Locale,
): boolean {
  const [noun, other] =
    language === 'fr' ? [terms[index - 1], terms[index + 1]] : [terms[index + 1], terms[index - 1]];
  const isAlone =
    !isA(other, 'unknown') &&
    !(language === 'fr' && (isArticle(other) || isA(other, 'everyday')) && !says(other, 'of', 'locative'));
  return (
    isAlone &&
    (terms[index]?.raw.length ?? 0) > 3 &&
    noun?.kind === 'thing' &&
    thingsIn(mentions).some(({ term }) => term === noun)
  );
}

function isProductFigure(terms: readonly Term[], index: number, { used, work }: Piece): boolean {
  const term = terms[index];
  if (term?.figure?.type === 'rating') return term.figure.unit !== 'other' && term.figure.unit !== 'percent';
  const isOfRoom = between(terms, index - 2, index).some((word) => isA(word, 'place')) && work?.unit !== 'u';
  return term?.figure?.type === 'size' && !used.has(term) && !isOfRoom && !says(terms[index - 1], 'at');
}

/** The thing's own name, its sizes, materials and finishes, as the vocabulary spells them. */
export function detailsOf(piece: Piece, language: Locale, locale: Locale): string {
  const { group } = piece;
  const names = (group.match?.used ?? [])
    .filter(({ term, idea }) => term.kind === 'thing' && !SURFACES.has(idea))
    .map(({ term }) => term);
  const isDetail = ({ terms, mentions }: Phrase, term: Term, index: number) => {
    if (term.figure) return isProductFigure(terms, index, piece);
    if (language !== locale) return false;
    if (term.kind === 'unknown') return qualifiesSubject(terms, index, mentions, language);
    return (
      names.includes(term) ||
      mentions.some(
        (mention) =>
          mention.term === term &&
          mention.role !== 'setting' &&
          (term.kind === 'quality' || mention.idea === 'named'),
      )
    );
  };
  const details = group.phrases
    .filter((phrase) => isAbout(phrase, group))
    .flatMap((phrase) => phrase.terms.filter((term, index) => isDetail(phrase, term, index)));
  // Names and sizes matter most, so adjectives are the first to be left out.
  const adjectives = details.filter((term) => !term.figure && !names.includes(term));
  const kept = [...details.filter((term) => !adjectives.includes(term)), ...adjectives].slice(
    0,
    MOST_DETAILS,
  );
  return [...new Set(details.filter((term) => kept.includes(term)).map(({ spelling }) => spelling))].join(
    ', ',
  );
}

/** A line for work that the price book lacks: the speaker's words without fillers, quantities or prices. */
export function tidyWording({ group, used }: Piece, text: string, language: Locale): string {
  const isAside = (phrase: Phrase) =>
    phrase !== group.lead &&
    firmActionsIn(phrase.mentions).length === 0 &&
    (phraseSays(phrase, 'subject', 'thereIs', 'is') || phrase.sentence !== group.lead.sentence);
  const isTelling = (term: Term) =>
    isA(term, 'thing', 'unknown', 'quality', 'state', 'place') ||
    (isA(term, 'action') && !term.ideas.includes('want')) ||
    (isFigure(term, 'size', 'rating', 'count') && !used.has(term));
  const head = [
    ...firmActionsIn(group.lead.mentions),
    ...thingsIn(group.lead.mentions),
    ...unknownsIn(group.lead.mentions),
  ].map(({ term }) => term.start);

  const [verb] = firmActionsIn(group.mentions).filter(({ term }) => !termsOf(group).includes(term));
  let wording = verb ? `${verb.term.spelling} ` : '';
  let previous: Term | undefined;
  for (const phrase of group.phrases.filter(
    (candidate) =>
      (!isAside(candidate) && !phraseSays(candidate, 'labour', 'materials', 'priced')) ||
      candidate === group.lead,
  )) {
    const from = previous
      ? phrase.terms.findIndex((term) => !says(term, 'subject') && !term.ideas.includes('want'))
      : phrase.terms.findIndex(
          (term) =>
            isA(term, 'quality') ||
            (isTelling(term) && !isA(term, 'place') && language === 'en') ||
            term.start >= Math.min(...head),
        );
    const last = phrase.terms.findLastIndex(
      (term, index) =>
        isTelling(term) ||
        (term.kind === 'everyday' &&
          term.raw.length > 3 &&
          (says(phrase.terms[index - 1], 'of', 'definite', 'locative') ||
            (language === 'en' && isA(phrase.terms[index - 1], 'unknown')))),
    );
    const terms = phrase.terms.slice(Math.max(0, from), last + 1);
    const isLeftOut = (term: Term | undefined) =>
      term !== undefined && (used.has(term) || isFigure(term, 'price', 'vat'));
    terms.forEach((term, index) => {
      if (
        isLeftOut(term) ||
        (isA(term, 'cue') &&
          ((isLeftOut(terms[index + 1]) && !isFigure(terms[index + 1], 'count')) ||
            (says(term, 'of') && isLeftOut(terms[index - 1]))))
      )
        return;
      const link =
        index > 0
          ? ''
          : (phrase.opening.find((word) => says(word, 'and', 'with'))?.spelling ??
            (phrase.link === 'none' && !isA(term, 'action') ? '' : ','));
      const gap =
        previous && term.start - previous.end === 1
          ? text.slice(previous.end, term.start).replace(/\s/, ' ')
          : touches(previous, term)
            ? ''
            : ' ';
      const isVerb =
        term.kind === 'action' &&
        !term.participle &&
        (language === 'en' ? !previous : says(phrase.terms[0], 'subject') && index === 0);
      wording +=
        (previous ? (link === ',' ? ', ' : link ? ` ${link} ` : gap) : '') +
        (isVerb ? term.spelling : term.raw);
      previous = term;
    });
  }
  return capitalise(shorten(wording.replace(/\s+/g, ' ') || sourceOf([group.lead], text), LONGEST_WORDING));
}
