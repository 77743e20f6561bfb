import type { Locale } from '../../text/locale';
import { isParticiple } from '../language/inflections';
import { exactMatch, type Match, type Meaning } from '../language/lexicon';
import { isWord, type Token } from '../language/tokens';
import { matcherFor } from './lookUp';
import { chooseSense } from './senses';
import { altered, isA, isArticle, isBreak, says, touches, type Term } from './term';

function asWritten(
  first: Token,
  last: Token,
  { senses, isGuessed = false }: Match,
  text: string,
  language: Locale,
): Term {
  const head = language === 'fr' ? first : last;
  const raw = text.slice(first.start, last.end);
  return {
    kind: first.value !== null ? 'number' : isWord(raw) && raw.length > 1 ? 'unknown' : 'everyday',
    ideas: [],
    senses,
    isGuessed,
    raw,
    spelling: raw,
    start: first.start,
    end: last.end,
    plural: head.value === null && head.key !== head.folded && /[sx]$/.test(head.folded),
    participle: isParticiple(first.raw, language),
    value: first.value ?? 0,
    figure: null,
  };
}

/** « Posée » is a past form; « vernis », « étanchéité » and "seed" only end like one. */
const isPastForm = (raw: string, { isConjugated, spelling }: Meaning) =>
  isConjugated === true ||
  /^(fournie? |\w+ed |laid|(re)?built|hung|dug|taken|redone)/.test(spelling) ||
  (/^\S*(é|ee)e?s?( |$)/.test(raw) && !/é( |$)/.test(spelling));

function withMeaning(word: Term, meaning: Meaning, previous: Term | undefined, language: Locale): Term {
  const { kind, ideas, spelling } = meaning;
  // « un velux », "French doors"
  const isInvariable =
    word.plural &&
    kind === 'thing' &&
    /[sx]$/.test(meaning.written.split(/[ -]/).at(language === 'fr' ? 0 : -1) ?? '');
  const plural =
    word.plural && (!isInvariable || isA(previous, 'number') || /^[ld]es$/i.test(previous?.raw ?? ''));
  return altered(word, {
    kind,
    ideas,
    spelling,
    plural,
    participle: word.participle && (kind !== 'action' || isPastForm(word.raw, meaning)),
  });
}

/** A word that the vocabulary lacks, but that stands and ends like a verb or the name of an action. */
function looksLikeAction(terms: readonly Term[], index: number, language: Locale): boolean {
  const previous = terms[index - 1];
  const word = terms[index]?.raw ?? '';
  const following = terms[index + 1];
  const opens = isBreak(previous) || previous?.ideas.includes('want') === true;
  const takesObject = isArticle(following) || isA(following, 'number', 'thing') || says(following, 'old');
  if (language === 'en') {
    if (previous?.ideas.includes('want') && word.endsWith('ing')) return true;
    return (opens || says(previous, 'toDo')) && isArticle(following) && !/(s|ed|ly)$/.test(word);
  }
  if (/..(er|ir|[di]re|ttre)$/i.test(word))
    return (
      (opens && takesObject) ||
      (says(previous, 'at') && /^(r[eé]|d[eé])/.test(word) && isA(terms[index - 2], 'thing', 'unknown'))
    );
  const isNamed = opens || (isArticle(previous) && isBreak(terms[index - 2]));
  return (
    isNamed &&
    (/...(age|tion)$/i.test(word)
      ? says(following, 'of') || isA(following, 'thing', 'unknown')
      : /...ment$/i.test(word) && says(following, 'of'))
  );
}

/** The "one" of "a new electric one" counts nothing. */
function isPronounOne(terms: readonly Term[], index: number): boolean {
  const previous = terms[index - 1];
  const following = terms[index + 1];
  const followsAdjective =
    isA(previous, 'quality', 'state', 'everyday', 'unit', 'place', 'thing') ||
    says(previous, 'old', 'new', 'same', 'about', 'definite');
  return (
    /^one$/i.test(terms[index]?.raw ?? '') &&
    followsAdjective &&
    !isA(following, 'unit', 'number', 'thing', 'quality') &&
    !says(following, 'andAHalf', 'by', 'new')
  );
}

/** What only the next term can settle. */
function inHindsight(term: Term, index: number, terms: readonly Term[], language: Locale): Term {
  const following = terms[index + 1];
  const separatesItems =
    term.raw === '/' &&
    !touches(terms[index - 1], term) &&
    !isA(following, 'unit') &&
    following?.spelling !== 'pièce';
  if (separatesItems) return altered(term, { ideas: ['stop'] });
  if (/^re$/i.test(term.raw) && isA(following, 'action', 'thing', 'unknown'))
    return altered(term, { kind: 'action', ideas: ['redo'] });
  if (isPronounOne(terms, index)) return altered(term, { kind: 'cue', ideas: ['pronoun'] });
  const isAction = term.kind === 'unknown' && looksLikeAction(terms, index, language);
  return isAction ? altered(term, { kind: 'action', ideas: ['unknownAction'], participle: false }) : term;
}

/** Gives each word or expression its meaning, through typos and mishearings. */
export function recognise(tokens: readonly Token[], text: string, language: Locale): Term[] {
  const matchAt = matcherFor(tokens, language);
  // A word's sense is chosen by the terms before it, fillers aside.
  const all: Term[] = [];
  const terms: Term[] = [];
  for (let index = 0, first = tokens[0]; first; first = tokens[index]) {
    const match = matchAt(index) ?? { senses: [], length: 1 };
    const { senses, length } = match;
    index += length;
    const word = asWritten(first, tokens[index - 1] ?? first, match, text, language);
    const isElided = word.raw.length === 1 && /['’]/.test(text[word.end] ?? '');
    const meaning =
      senses.length > 1
        ? chooseSense(senses, {
            word,
            before: terms,
            following: exactMatch(tokens, index, language)?.senses,
            isElided,
            language,
          })
        : senses[0];
    terms.push(meaning ? withMeaning(word, meaning, terms.at(-1), language) : word);
    all.push(...terms.slice(-1));
    if (says(terms.at(-1), 'filler')) terms.pop();
  }
  return all;
}

/** Drops fillers, and settles the words that only those after them explain. */
export function withHindsight(said: readonly Term[], language: Locale): Term[] {
  const terms: Term[] = [];
  said.forEach((term, index) => {
    // « deux radiateurs euh trois »: a hesitation before a number may be a correction.
    const mayCorrect = said[index + 1]?.value && isA(terms.at(-1), 'thing', 'quality', 'unit');
    if (mayCorrect || !says(term, 'filler')) terms.push(term);
  });
  return terms.map((term, index) => inHindsight(term, index, terms, language));
}
