import type { Locale } from '../../text/locale';
import { isParticiple } from '../language/inflections';
import type { Meaning, Senses } from '../language/lexicon';
import { UNITS_WHEN_ATTACHED } from '../language/measureWords';
import { isWord, type Token } from '../language/tokens';
import { exactMatch, matcherFor } from './lookUp';
import { isA, isArticle, isBreak, says, touches, type Term } from './term';

interface Context {
  word: Term;
  before: readonly Term[];
  following: Senses | undefined;
  language: Locale;
}

function canBeUnit(first: Token, before: readonly Term[], text: string): boolean {
  const previous = before.at(-1);
  if (/['’]/.test(text[first.end] ?? '') && first.raw.length === 1) return false;
  if (isA(previous, 'number')) {
    return !UNITS_WHEN_ATTACHED.has(first.folded) || touches(previous, first) || /^(m?A|j)$/.test(first.raw);
  }
  const followsAmount = isA(before.at(-2), 'number', 'unit') || says(before.at(-2), 'exVat', 'incVat');
  if (says(previous, 'per') && followsAmount)
    return previous?.raw === '/' || !UNITS_WHEN_ATTACHED.has(first.folded);
  return first.raw.length > 2 && says(previous, 'indefinite', 'half') && !says(previous, 'of');
}

/** How far a word is from a spelling that it shares a key with: « bouché » is not « bouche », nor "slabs" "slab". */
function mismatch({ spelling, kind, isConjugated }: Meaning, raw: string): number {
  const differIn = (pattern: RegExp) => Number(pattern.test(spelling) !== pattern.test(raw));
  const isAcronym = /^[A-Z]+$/.test(spelling) && spelling !== raw;
  return (
    differIn(/(é|[ée]e)s?$/i) +
    differIn(/s$/i) * (/s$/i.test(raw) ? 0.2 : 1) +
    Number(isAcronym) +
    (kind === 'everyday' ? 0.5 : 0) +
    (isConjugated ? 2 : 0)
  );
}

/** Whether a word that can be a verb or something else is the verb here. */
function isVerbHere(verb: Meaning, other: Meaning, { word, before, following, language }: Context): boolean {
  const previous = before.at(-1);
  if (says(previous, 'subject') || (says(previous, 'pronoun') && says(before.at(-2), 'subject'))) return true;
  // "Carpet removal", "oil boiler"
  if (
    following?.every(({ kind }) => kind === 'action') ||
    (other.kind === 'quality' && following?.[0]?.kind === 'thing')
  )
    return false;
  if (language === 'fr' && other.kind === 'quality' && !verb.isConjugated)
    return !isA(previous, 'thing', 'number', 'quality', 'unit');
  const followsNounWord =
    isArticle(previous) ||
    says(previous, 'of', 'madeOf', 'is', 'old', 'new', 'sound', 'with', 'thereIs', 'not') ||
    (says(previous, 'about') && !/^(juste?|only|say|maybe)$/.test(previous?.raw ?? '')) ||
    (says(previous, 'locative') && !says(previous, 'toDo')) ||
    isA(previous, 'number', 'thing', 'quality', 'state') ||
    ['litre', 'kw', 'mm'].includes(previous?.ideas[0] ?? '') ||
    (isA(previous, 'unknown', 'everyday', 'place') &&
      isArticle(before.at(-2)) &&
      language === 'en' &&
      !following?.some(({ ideas }) => ideas.includes('definite'))) ||
    (isA(previous, 'action') && !previous?.ideas.includes('want'));
  const isGerund = language === 'en' && (previous?.ideas.includes('want') === true || isBreak(previous));
  return !followsNounWord && !word.participle && !word.plural && (!verb.isConjugated || isGerund);
}

function chooseSense(senses: Senses, context: Context, isUnit: boolean): Meaning | undefined {
  const { word, before } = context;
  const unit = senses.find(({ kind }) => kind === 'unit');
  const verb = senses.find(({ kind }) => kind === 'action');
  const [other] = senses
    .filter(({ kind }) => kind !== 'unit' && kind !== 'action')
    .sort((a, b) => mismatch(a, word.raw) - mismatch(b, word.raw));
  if (unit && isUnit && !(other?.kind === 'thing' && !isA(before.at(-1), 'number'))) return unit;
  if (!verb || !other) return verb ?? other ?? unit;
  if (/[^s]s$/.test(other.spelling) && !word.plural) return verb;
  if (!verb.isConjugated && Math.abs(mismatch(other, word.raw) - mismatch(verb, word.raw)) >= 1) {
    return mismatch(other, word.raw) > mismatch(verb, word.raw) ? verb : other;
  }
  return isVerbHere(verb, other, context) ? verb : other;
}

/** A word that the vocabulary lacks, but that stands and ends like a verb or the name of an action. */
function looksLikeAction(terms: readonly Term[], index: number, language: Locale): boolean {
  const [previous, word, following] = [terms[index - 1], terms[index]?.raw ?? '', terms[index + 1]];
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

/** « Posée » is a past form; « vernis », « étanchéité » and "seed" only end like one. */
const isPastForm = (raw: string, { isConjugated, spelling }: Meaning) =>
  isConjugated === true ||
  /^(fournie? |\w+ed |laid|(re)?built|hung|dug|taken|redone)/.test(spelling) ||
  (/(é|ee)e?s?$/.test(raw) && !/é( |$)/.test(spelling));

/** The "one" of "a new electric one" counts nothing. */
function isPronounOne(terms: readonly Term[], index: number): boolean {
  const [previous, following] = [terms[index - 1], terms[index + 1]];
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

/** Gives each word or expression its meaning, through typos and mishearings. */
export function recognise(tokens: readonly Token[], text: string, language: Locale): Term[] {
  const matchAt = matcherFor(tokens, language);
  const terms: Term[] = [];
  for (let index = 0, first = tokens[0]; first; first = tokens[index]) {
    const match = matchAt(index);
    index += match?.length ?? 1;
    const last = tokens[index - 1] ?? first;
    const head = language === 'fr' ? first : last;
    const raw = text.slice(first.start, last.end);
    const word: Term = {
      kind: first.value !== null ? 'number' : isWord(raw) && raw.length > 1 ? 'unknown' : 'everyday',
      ideas: [],
      raw,
      spelling: raw,
      start: first.start,
      end: last.end,
      plural: head.key !== head.folded && /[sx]$/.test(head.folded),
      participle: isParticiple(first.raw, language),
      value: first.value ?? 0,
      figure: null,
    };
    const sense =
      match &&
      chooseSense(
        match.senses,
        { word, before: terms, following: exactMatch(tokens, index, language)?.senses, language },
        canBeUnit(first, terms, text),
      );
    const isInvariable =
      sense?.kind === 'thing' &&
      /[sx]$/.test(sense.spelling.split(/[ -]/).at(language === 'fr' ? 0 : -1) ?? '') &&
      !isA(terms.at(-1), 'number') &&
      !/^[ld]es$/i.test(terms.at(-1)?.raw ?? '');
    const term = {
      ...word,
      ...sense,
      plural: word.plural && !isInvariable,
      participle: word.participle && (sense?.kind !== 'action' || isPastForm(first.raw, sense)),
    };
    if (!says(term, 'filler')) terms.push(term);
  }
  return terms.map((term, index) => {
    // A slash with spaces around it separates the items of a list.
    if (
      term.raw === '/' &&
      !touches(terms[index - 1], term) &&
      !isA(terms[index + 1], 'unit') &&
      terms[index + 1]?.spelling !== 'pièce'
    )
      return { ...term, ideas: ['stop'] };
    if (/^re$/i.test(term.raw) && text[term.end] === '-') return { ...term, kind: 'action', ideas: ['redo'] };
    if (isPronounOne(terms, index)) return { ...term, kind: 'cue', ideas: ['pronoun'] };
    const isAction = term.kind === 'unknown' && looksLikeAction(terms, index, language);
    return isAction ? { ...term, kind: 'action', ideas: ['unknownAction'], participle: false } : term;
  });
}
