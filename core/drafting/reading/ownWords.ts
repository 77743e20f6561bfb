import type { Locale } from '../../text/locale';
import { fold } from '../../text/search';
import { SURFACES } from '../language/ideaClasses';
import { PLACE_ABBREVIATIONS, PLACES } from '../language/places';
import { spanOf, type Span } from '../language/tokens';
import { isAbout } from './absorb';
import { thingsIn, type Mention } from './mentions';
import { type Phrase } from './phrases';
import type { Piece } from './sharing';
import { between, isA, isArticle, says, type Term } from './term';

export const MOST_DETAILS = 5;

export function shorten(text: string, longest: number): string {
  return text.length <= longest ? text : `${text.slice(0, longest - 1).replace(/[\s,;:(]+\S*$/, '')}…`;
}

/** The stretch of the description that some spans cover, with an ellipsis for each long gap. */
export function quote(spans: readonly Span[], text: string): string {
  let source = '';
  let end = -1;
  for (const span of [...spans].sort((a, b) => a.start - b.start)) {
    if (span.start < end) continue;
    const gap = end < 0 ? '' : span.start - end > 20 ? ' … ' : text.slice(end, span.start);
    source += gap + text.slice(span.start, span.end);
    ({ end } = span);
  }
  return source.replace(/\s*\n\s*/g, ' ; ').replace(/\s+/g, ' ');
}

export const sourceOf = (phrases: readonly Phrase[], text: string): string =>
  quote(
    phrases.flatMap(({ terms }) => (terms.length > 0 ? spanOf(terms) : [])),
    text,
  );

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
