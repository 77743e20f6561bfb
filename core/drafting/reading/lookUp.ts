import type { Locale } from '../../text/locale';
import { isTradeWord, lexiconOf, type Senses, type WordKind } from '../language/lexicon';
import { clippedFrom, heardAs, mistypedAs } from '../language/nearWords';
import { soundOf, soundOfKnown } from '../language/sounds';
import { isWord, type Token } from '../language/tokens';

type Keyed = readonly { key: string }[];

interface Match {
  senses: Senses;
  /** In tokens. */
  length: number;
}

const LONGEST_MISHEARING = 4;

/** The longest expression of the vocabulary that starts at a token. */
export function exactMatch(tokens: Keyed, from: number, language: Locale): Match | null {
  const { entries, openings } = lexiconOf(language);
  let match: Match | null = null;
  let key = '';
  for (let length = 1, token = tokens[from]; token; token = tokens[from + length++]) {
    key = key ? `${key} ${token.key}` : token.key;
    const senses = entries.get(key);
    if (senses) match = { senses, length };
    if (!openings.has(key)) break;
  }
  return match;
}

/** A token as the ear takes it. A word is strange when the vocabulary lacks it. */
interface Heard {
  key: string;
  sound: string;
  kind: WordKind | 'number' | 'strange' | 'letter' | 'mark';
}

/** « de poser » is not « déposer », nor « carrelé et » « carreler »: a small word beside a trade word is itself. */
function readsAsWritten(words: readonly Heard[], language: Locale): boolean {
  const isTradeTerm = (from: number) => {
    const match = exactMatch(words, from, language);
    return match?.length === words.length - 1 && match.senses.some(isTradeWord);
  };
  const isSmall = (word: Heard | undefined) =>
    word !== undefined && (word.key.length <= 3 || word.kind === 'cue');
  return (isSmall(words[0]) && isTradeTerm(1)) || (isSmall(words.at(-1)) && isTradeTerm(0));
}

/** The trade term that a few words sound like. Words that make sense as they are must sound exactly like it. */
function mishearing(words: readonly Heard[], exact: Match | null, language: Locale): Senses | undefined {
  const has = (kind: Heard['kind']) => words.some((word) => word.kind === kind);
  const isStrange = has('strange');
  if (has('mark') || (!isStrange && (words.length > 3 || has('number') || words.at(-1)?.kind === 'cue')))
    return undefined;
  // "stop clock"
  const isOddPair =
    words.length === 2 && has('everyday') && words.every(({ key, kind }) => key.length > 3 && kind !== 'cue');
  const senses = heardAs(
    words.map(({ sound }) => sound),
    language,
    isOddPair ||
      (isStrange &&
        ![words[0], words.at(-1)].some(
          (word) => word?.kind === 'cue' && /^(de|d|to|of|et|and)$/.test(word.key),
        )),
  );
  const addsNothing = !isStrange && senses?.[0]?.ideas === exact?.senses[0]?.ideas;
  return !senses || senses[0]?.kind === 'state' || addsNothing || readsAsWritten(words, language)
    ? undefined
    : senses;
}

function nearWord({ key, sound }: Heard, language: Locale): Senses | undefined {
  // « reponcer », "refelt"
  const [again] = lexiconOf(language).entries.get(key.replace(/^re(?=.{4})/, '')) ?? [];
  if (again?.kind === 'action') return [again];
  if (again?.kind === 'thing' && language === 'en')
    return [{ kind: 'action', ideas: ['redo', ...again.ideas], spelling: key, written: key }];
  return heardAs([sound], language) ?? mistypedAs(key, language) ?? clippedFrom(key, language);
}

/** Looks words up as written, then as they sound, then as typos. */
export function matcherFor(tokens: readonly Token[], language: Locale): (from: number) => Match | null {
  const { entries } = lexiconOf(language);
  const words = tokens.map(({ key, folded, value }): Heard => {
    if (!isWord(folded)) return { key, sound: '', kind: 'mark' };
    if (value !== null) return { key: folded, sound: soundOfKnown(language)(folded), kind: 'number' };
    const kind = entries.get(key)?.[0]?.kind;
    return {
      key,
      sound: kind ? soundOfKnown(language)(key) : soundOf(key, language),
      kind: kind ?? (key.length > 2 ? 'strange' : 'letter'),
    };
  });

  function misheard(from: number, exact: Match | null): Match | null {
    for (
      let length = Math.min(LONGEST_MISHEARING, words.length - from);
      length > (exact?.length ?? 1);
      length--
    ) {
      const senses = mishearing(words.slice(from, from + length), exact, language);
      if (senses) return { senses, length };
    }
    return null;
  }

  return (from) => {
    const exact = exactMatch(tokens, from, language);
    if (exact && exact.length > 1 && exact.senses.every(({ kind }) => kind === 'cue')) {
      // In « en bas cassier » or "a side gate", the last word starts a longer trade term.
      const last = from + exact.length - 1;
      const rival = misheard(last, null) ?? exactMatch(tokens, last, language);
      if (rival && rival.length > 1 && rival.senses.some(isTradeWord))
        return exactMatch(tokens.slice(from, last), 0, language);
    }
    const heard = misheard(from, exact);
    // « la veau lige » is « la volige » before it is « lave-linge ».
    if (heard && !(exact?.senses[0]?.ideas.includes('definite') && misheard(from + 1, null))) return heard;
    const word = words[from];
    const senses = !exact && word?.kind === 'strange' ? nearWord(word, language) : undefined;
    return senses ? { senses, length: 1 } : exact;
  };
}
