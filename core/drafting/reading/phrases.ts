import type { Locale } from '../../text/locale';
import type { Cue } from '../language/grammar';
import { ROOM_LIKE } from '../language/places';
import { actionsIn, isFirmAction, type Mention } from './mentions';
import { mentionsIn } from './roles';
import { precedesNoun } from './nounGroups';
import { borderAt } from './phraseBorders';
import { isContent, isPlainAction, type Cursor } from './nounBorders';
import { altered, isA, isArticle, isFigure, says, type Term } from './term';
import { isSpelt } from './wordRule';

/** How a phrase follows the one before, from the closest to the most separate. */
const LINKS = ['none', 'with', 'comma', 'colon', 'instead', 'and', 'plus', 'next', 'stop'] as const;
export type Link = (typeof LINKS)[number];

// In terms.
const REACH_OF_VERB = 16;

/** A run of words about one thing at most. Speech has no punctuation, so meaning draws the borders. */
export interface Phrase {
  link: Link;
  /** The marks and words that made the link. */
  opening: Term[];
  terms: Term[];
  mentions: Mention[];
  sentence: number;
}

export const phraseSays = ({ terms }: Pick<Phrase, 'terms'>, ...cues: Cue[]): boolean =>
  terms.some((term) => says(term, ...cues));

export const opensWith = ({ opening }: Phrase, ...cues: Cue[]): boolean =>
  phraseSays({ terms: opening }, ...cues);

export const startOf = ({ terms, opening }: Phrase): number => (terms[0] ?? opening[0])?.start ?? 0;

/** « dépose comprise », "including the frame" */
export const isIncluded = (phrase: Phrase): boolean =>
  phraseSays(phrase, 'included') || phrase.opening.some((term) => says(term, 'including'));

/** « en supplément », "as an extra": no other price includes it, and its own includes nothing else. */
export const isExtra = ({ terms }: Phrase) =>
  terms.some((term) => isSpelt(term, /^(suppl[eé]ment|option|sus|extra)$/));

/** « remplacer la baignoire par une douche » */
function introducesReplacement({ said, term, ahead, language }: Cursor, verb: Term | undefined): boolean {
  if (!says(term, 'replacedBy') || !verb?.ideas.includes('replace')) return false;
  if (
    (!said.includes(verb) && term.raw !== 'par') ||
    (says(ahead[0], 'definite') && !says(ahead[0], 'indefinite'))
  )
    return false;
  const noun = ahead.find(
    (next) => !precedesNoun(next, language) && !says(next, 'indefinite', 'of') && !isFigure(next, 'size'),
  );
  if (says(term, 'madeOf')) return isA(noun, 'thing') && verb.spelling.startsWith('transform');
  return (
    isA(noun, 'thing', 'unknown') ||
    ahead.slice(0, 3).some((next) => isA(next, 'quality') || isFigure(next, 'rating'))
  );
}

function linkAt(cursor: Cursor, lastVerb: Term | undefined): Link | null {
  const { said, term, ahead } = cursor;
  const [following] = ahead;
  if (term.ideas.length === 0) return null;
  if (introducesReplacement(cursor, lastVerb)) return 'instead';
  const isAfterVerb =
    isA(said.at(-1), 'action') &&
    !said.some((word) => isA(word, 'thing', 'figure') || (says(word, 'pronoun') && word !== said[0]));
  // « la pose avec la mise en service », « repeindre aussi la porte »
  if (
    isAfterVerb &&
    ((says(term, 'with') && said.filter(isContent).every(isPlainAction)) ||
      (/^(aussi|également|also)$/.test(term.spelling) &&
        (isArticle(following) || isA(following, 'figure')) &&
        !/(age|tion|ment)$/.test(said.at(-1)?.raw ?? '')))
  )
    return null;
  if (
    says(term, 'including') &&
    (!says(term, 'included') || (following && (isContent(following) || isArticle(following))))
  )
    return 'with';
  return LINKS.findLast((link) => link !== 'none' && link !== 'instead' && says(term, link)) ?? null;
}

/** « dans la buanderie et les WC »: a second noun under the same preposition. */
function continuesSetting({ link, terms }: Phrase, previous: Phrase | undefined): boolean {
  const last = previous?.terms.at(-1);
  if (
    link !== 'and' ||
    !previous ||
    !last ||
    terms.some(
      (term) =>
        isA(term, 'action') ||
        isFigure(term, 'count') ||
        says(term, 'new') ||
        (says(term, 'indefinite') && !says(term, 'of')),
    )
  )
    return false;
  const nouns = terms.filter((term) => isA(term, 'thing'));
  if (last.kind === 'place')
    return nouns.length > 0 && nouns.every(({ ideas }) => ROOM_LIKE.has(ideas[0] ?? ''));
  const isLeftOpen =
    last.kind === 'everyday' &&
    isA(terms[0], 'thing', 'place', 'everyday') &&
    previous.terms.slice(-4).some((term) => says(term, 'locative')) &&
    nouns.at(-1)?.plural === true;
  return isLeftOpen || (phraseSays(previous, 'minus') && previous.mentions.at(-1)?.role === 'setting');
}

/** "Take the old tiles off" is a removal, and so is "a heat pump replacing the boiler". */
function withPhrasalVerbs({ terms, link }: Phrase, next: Phrase | undefined): Term[] {
  const isTakenAway = (term: Term) =>
    (term.ideas.includes('take') ||
      term.spelling === 'put' ||
      (term.spelling === 'get' && terms.some((word) => says(word, 'old')))) &&
    terms.some((word) => says(word, 'away'));
  const isReplaced = (term: Term) =>
    term === terms[0] && term.raw === 'replacing' && link === 'none' && next?.link !== 'instead';
  // "Bath out"
  const [thing, last] = terms.slice(-2);
  if (
    last &&
    isA(thing, 'thing') &&
    /^(out|off)$/.test(last.raw) &&
    !terms.some(({ kind }) => kind === 'action')
  )
    return [...terms.slice(0, -1), altered(last, { kind: 'action', ideas: ['remove'] })];
  return terms.map((term) =>
    isReplaced(term)
      ? altered(term, { ideas: ['remove', 'superseded'] })
      : isTakenAway(term)
        ? altered(term, { ideas: [term.spelling === 'put' ? 'fit' : 'remove'] })
        : term,
  );
}

export function splitPhrases(terms: readonly Term[], language: Locale): Phrase[] {
  let current: Phrase = { link: 'stop', opening: [], terms: [], mentions: [], sentence: 0 };
  const phrases = [current];
  const open = (link: Link) => {
    if (current.terms.every((term) => term.kind === 'everyday')) current.terms = [];
    else {
      current = { link, opening: [], terms: [], mentions: [], sentence: current.sentence };
      phrases.push(current);
    }
    if (LINKS.indexOf(link) > LINKS.indexOf(current.link)) current.link = link;
    if (link === 'stop') current.sentence += 1;
  };

  let verbAt = -Infinity;
  terms.forEach((term, index) => {
    const cursor = { said: current.terms, term, ahead: terms.slice(index + 1, index + 8), language };
    const link = linkAt(cursor, index - verbAt <= REACH_OF_VERB ? terms[verbAt] : undefined);
    if (isFirmAction(term) || says(term, 'stop')) verbAt = index;
    if (link) {
      open(link);
      current.opening.push(term);
      return;
    }
    const kept = borderAt(cursor);
    if (kept !== null) {
      const moved = current.terms.splice(kept);
      open('none');
      current.terms = moved;
    }
    current.terms.push(term);
  });

  const said = phrases.filter((phrase) => phrase.terms.length > 0);
  said.forEach((phrase, index) => {
    const previous = said[index - 1];
    const continuesRequest =
      actionsIn(previous?.mentions ?? []).some(({ term }) => term.participle) ||
      (phrase.link === 'none' && isA(previous?.terms.at(-1), 'figure'));
    phrase.terms = withPhrasalVerbs(phrase, said[index + 1]);
    // « elle a déjà l'évier et le mitigeur »
    const owner = previous?.terms.slice(0, -1).find((term) => says(term, 'clientSupplies'));
    if (
      owner &&
      ['and', 'with'].includes(phrase.link) &&
      says(phrase.terms[0], 'definite') &&
      phrase.terms.length <= 3
    )
      phrase.terms.push(altered(owner, { start: startOf(phrase), end: phrase.terms.at(-1)?.end ?? 0 }));
    phrase.mentions = mentionsIn(phrase.terms, language, continuesRequest);
    if (continuesSetting(phrase, previous)) for (const mention of phrase.mentions) mention.role = 'setting';
  });
  return said;
}
