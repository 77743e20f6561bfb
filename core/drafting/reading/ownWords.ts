import type { Locale } from '../../text/locale';
import { fold } from '../../text/search';
import { PLACE_ABBREVIATIONS, PLACES } from '../language/places';
import { capitalise } from '../priceBook/wording';
import { isAbout } from './absorb';
import { firmActionsIn, thingsIn, unknownsIn } from './mentions';
import { phraseSays, type Phrase } from './phrases';
import type { Piece } from './sharing';
import { isA, isFigure, says, touches, type Term } from './term';

const LONGEST_WORDING = 130;
const MOST_DETAILS = 4;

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

/** The product's sizes, materials and finishes, as the vocabulary spells them. */
export function detailsOf({ group, used, work }: Piece, withWords: boolean): string {
  const details = group.phrases
    .filter((phrase) => isAbout(phrase, group))
    .flatMap(({ terms, mentions }) =>
      terms.filter((term, index) => {
        const { figure } = term;
        if (!figure)
          return (
            withWords &&
            mentions.some(
              (mention) =>
                mention.term === term &&
                mention.role !== 'setting' &&
                (term.kind === 'quality' || mention.idea === 'named'),
            )
          );
        const isOfRoom =
          terms.slice(Math.max(0, index - 2), index).some((word) => isA(word, 'place')) && work?.unit !== 'u';
        return figure.type === 'rating'
          ? figure.unit !== 'other' && figure.unit !== 'percent'
          : figure.type === 'size' && !used.has(term) && !isOfRoom && !says(terms[index - 1], 'at');
      }),
    );
  // Sizes matter most, so they are the last to be left out.
  const kept = [...details].sort((a, b) => Number(!a.figure) - Number(!b.figure)).slice(0, MOST_DETAILS);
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

  let wording = '';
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
            (isTelling(term) && !isA(term, 'place') && language === 'en') || term.start >= Math.min(...head),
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
