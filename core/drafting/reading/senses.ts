import type { Locale } from '../../text/locale';
import { isTradeWord, type Meaning, type Senses } from '../language/lexicon';
import { UNITS_WHEN_ATTACHED } from '../language/measureWords';
import { isA, isArticle, isBreak, says, touches, type Term } from './term';

/** A word with the terms before it and the possible meanings of the next. */
export interface Context {
  word: Term;
  before: readonly Term[];
  following: Senses | undefined;
  /** As the « m » of « il m'a dit ». */
  isElided: boolean;
  language: Locale;
}

const INITIALS = /^[A-Z]+$/;

function canBeUnit({ word, before, isElided }: Context): boolean {
  const previous = before.at(-1);
  const isAmbiguous = UNITS_WHEN_ATTACHED.has(word.raw.toLowerCase()) || word.raw === 'à';
  if (isElided) return false;
  if (isA(previous, 'number'))
    return (
      !isAmbiguous ||
      touches(previous, word) ||
      (/^(m?A|j)$/.test(word.raw) && !/^h$/i.test(before.at(-2)?.raw ?? ''))
    );
  const followsAmount = isA(before.at(-2), 'number', 'unit') || says(before.at(-2), 'exVat', 'incVat');
  if (says(previous, 'per') && followsAmount) return previous?.raw === '/' || !isAmbiguous;
  return word.raw.length > 2 && says(previous, 'indefinite', 'half') && !says(previous, 'of');
}

/** How far a word is from a spelling that it shares a key with: « bouché » is not « bouche », nor "slabs" "slab". */
function mismatch({ written, kind, isConjugated }: Meaning, raw: string): number {
  const differIn = (pattern: RegExp) => Number(pattern.test(written) !== pattern.test(raw));
  const isAcronym = INITIALS.test(written) && written !== raw;
  return (
    differIn(/(é|[ée]e)s?$/i) +
    differIn(/s$/i) * (/s$/i.test(raw) ? 0.2 : 1) +
    Number(isAcronym) +
    (kind === 'everyday' ? 0.5 : 0) +
    (isConjugated ? 2 : 0)
  );
}

/** Whether the words just said call for a noun: "the old…", « de… », "a 150 litre…". */
function expectsNoun({ before, following, language }: Context): boolean {
  const previous = before.at(-1);
  if (!previous) return false;
  if (previous.kind === 'action') return !previous.ideas.includes('want');
  if (previous.kind === 'unit') return ['litre', 'kw', 'mm'].includes(previous.ideas[0] ?? '');
  if (isA(previous, 'unknown', 'everyday', 'place')) {
    return (
      language === 'en' &&
      isArticle(before.at(-2)) &&
      !following?.some(({ ideas }) => ideas.includes('definite'))
    );
  }
  if (previous.kind !== 'cue') return true;
  if (says(previous, 'toDo', 'adverb')) return false;
  return (
    isArticle(previous) ||
    says(
      previous,
      'of',
      'madeOf',
      'locative',
      'with',
      'is',
      'thereIs',
      'not',
      'old',
      'new',
      'about',
      'sound',
      'clientSupplies',
    )
  );
}

function isVerbHere(verb: Meaning, other: Meaning, context: Context): boolean {
  const { word, before, following, language } = context;
  const previous = before.at(-1);
  if (says(previous, 'subject') || (says(previous, 'pronoun') && says(before.at(-2), 'subject'))) return true;
  // "Carpet 20 m²", "carpet removal", "oil boiler"
  if (!following && isBreak(previous) && other.kind === 'thing' && verb.ideas.includes(other.ideas[0] ?? ''))
    return false;
  if (
    following?.every(({ kind }) => kind === 'action') ||
    (other.kind === 'quality' && following?.[0]?.kind === 'thing')
  )
    return false;
  // « cloison hydrofuge », but « un hydrofuge »
  if (language === 'fr' && other.kind === 'quality' && !verb.isConjugated)
    return !isA(previous, 'thing', 'number', 'quality', 'unit');
  // "…mow the lawn trim the hedge"
  const takesObject =
    language === 'en' &&
    isA(previous, 'thing') &&
    following?.some(({ written }) => /^(the|an?)$/.test(written)) === true;
  const isGerund = language === 'en' && (previous?.ideas.includes('want') === true || isBreak(previous));
  return (
    (takesObject || !expectsNoun(context)) &&
    !word.participle &&
    !word.plural &&
    (!verb.isConjugated || isGerund)
  );
}

/** « mes » is no « MES » (mise en service): a small word as it is spelt is not a set of initials. */
function withoutInitials(senses: Senses, raw: string): Senses {
  const isSmallWord = senses.some(
    (sense) => !isTradeWord(sense) && sense.kind !== 'unit' && sense.written === raw.toLowerCase(),
  );
  return isSmallWord && raw !== raw.toUpperCase()
    ? senses.filter(({ written }) => !INITIALS.test(written))
    : senses;
}

/** Which of a word's meanings is meant: by its exact spelling first, and then by the words around it. */
export function chooseSense(possible: Senses, context: Context): Meaning | undefined {
  const { word, before } = context;
  const senses = withoutInitials(possible, word.raw);
  const unit = senses.find(({ kind }) => kind === 'unit');
  const verb = senses.find(({ kind }) => kind === 'action');
  const [other] = senses
    .filter(({ kind }) => kind !== 'unit' && kind !== 'action')
    .sort((a, b) => mismatch(a, word.raw) - mismatch(b, word.raw));
  if (unit && canBeUnit(context) && (other?.kind !== 'thing' || isA(before.at(-1), 'number'))) return unit;
  if (!verb || !other) return verb ?? other ?? unit;
  if (/[^s]s$/.test(other.written) && !word.plural) return verb;
  const lead = verb.isConjugated ? 0 : mismatch(other, word.raw) - mismatch(verb, word.raw);
  return (Math.abs(lead) >= 1 ? lead > 0 : isVerbHere(verb, other, context)) ? verb : other;
}
