import type { Locale } from '../../text/locale';
import {
  exactMatch,
  isTradeWord,
  lexiconOf,
  type Match,
  type Senses,
  type WordKind,
} from '../language/lexicon';
import { isLookalike } from '../language/lookalikes';
import { clippedFrom, mistypedAs } from '../language/nearWords';
import { isWord, type Token } from '../language/tokens';
import { lazy } from '../lazy';
import { asHeard, LONGEST_MISHEARING, mishearing, isSmall, type Heard } from './mishearing';
import { aptness, inJargon, topicsIn, type Topic } from './topic';

// « re-poncer », « res-souder », « r-accrocher », « r-habiller »
const AGAIN = /^(res(?=s)|re|r(?=ac|h))(?=.{4})/;

// In letters.
const LONG_WORD = 8;

/** « Martine », « Porsche »: a capital inside a sentence marks a name, and no slip. */
const isName = (token: Token | undefined, previous: Token | undefined) =>
  /^\p{Lu}\p{Ll}/u.test(token?.raw ?? '') && isWord(previous?.raw ?? '');

/** « reponcer », "refelt": a trade word done again. */
function doneAgain(key: string, language: Locale): Senses | undefined {
  const { entries } = lexiconOf(language);
  const [root] = entries.get(key.replace(AGAIN, '')) ?? [];
  if (root?.kind === 'action') return [root];
  const isVerb = root?.kind === 'thing' && language === 'en';
  return isVerb
    ? [{ kind: 'action', ideas: ['redo', ...root.ideas], spelling: key, written: key }]
    : undefined;
}

/** The trade word behind one that the vocabulary lacks. */
function nearWord(word: Heard, topic: () => Topic, language: Locale): Senses | undefined {
  if (isLookalike(word.key, language)) return undefined;
  // A short word resembles many, so the topic must vouch for it.
  const leastAptness = word.key.length < LONG_WORD ? 2 : 1;
  const isLikely = (senses: Senses) =>
    aptness(senses, topic()) >= (senses[0]?.trade && topic().size > 0 ? leastAptness : 1);
  return (
    doneAgain(word.key, language) ??
    mishearing([word], topic, language) ??
    [...mistypedAs(word.key, language), ...clippedFrom(word.key, language)].find(isLikely)
  );
}

/** "Paint the ceiling tile the floor" names no ceiling tile: its last word is a verb, with an object of its own. */
function endsInVerb(tokens: readonly Token[], from: number, { senses, length }: Match): boolean {
  const end = from + length;
  if (length < 2 || senses[0]?.kind !== 'thing' || !/^(the|an?)$/.test(tokens[end]?.key ?? '')) return false;
  const last = tokens[end - 1];
  const object = exactMatch(tokens, end + 1, 'en');
  const canBe = (match: Match | null, ...kinds: WordKind[]) =>
    match?.senses.some(({ kind, isConjugated }) => kinds.includes(kind) && !isConjugated) === true;
  // "replace the ceiling tile the grid is fine"
  const isSubject = /^(is|are|was|were|s|has|have|need|stay)$/.test(
    tokens[end + 1 + (object?.length ?? 1)]?.key ?? '',
  );
  return (
    last?.key === last?.folded &&
    canBe(exactMatch(tokens, end - 1, 'en'), 'action') &&
    canBe(exactMatch(tokens.slice(from, end - 1), 0, 'en'), 'thing', 'place') &&
    canBe(object, 'thing', 'place') &&
    !isSubject
  );
}

/** Looks words up as they sound together, then in the trade's jargon, then as written, then as typos. */
export function matcherFor(tokens: readonly Token[], language: Locale): (from: number) => Match | null {
  const words = tokens.map((token, at) => asHeard(token, tokens[at - 1], language));
  const topicAt = topicsIn(tokens, language);

  /** « a le jet d'eau » is not « alléger »: its last word begins a term. */
  function beginsTerm(at: number): boolean {
    const match = exactMatch(tokens, at, language);
    return match !== null && match.length > 1 && match.senses.some(isTradeWord);
  }

  function misheard(from: number, exact: Match | null): Match | null {
    for (
      let length = Math.min(LONGEST_MISHEARING, words.length - from);
      length > (exact?.length ?? 1);
      length--
    ) {
      const heard = words.slice(from, from + length);
      const senses = mishearing(heard, () => topicAt(from, length), language);
      const addsNothing =
        senses?.[0]?.ideas === exact?.senses[0]?.ideas && heard.every(({ kind }) => kind !== 'strange');
      if (senses && !addsNothing && !beginsTerm(from + length - 1))
        return { senses, length, isGuessed: true };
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
    if (exact && language === 'en' && endsInVerb(tokens, from, exact))
      return exactMatch(tokens.slice(from, from + exact.length - 1), 0, language);
    const heard = misheard(from, exact);
    // « la veau lige » is « la volige » before it is « lave-linge ».
    if (heard && !(isSmall(words[from]) && (misheard(from + 1, null)?.length ?? -1) >= heard.length - 1))
      return heard;
    const known = inJargon(tokens, from, exact, topicAt, language) ?? exact;
    const word = words[from];
    if (known || word?.kind !== 'strange' || isName(tokens[from], tokens[from - 1])) return known;
    const senses = nearWord(
      word,
      lazy(() => topicAt(from, 1)),
      language,
    );
    return senses ? { senses, length: 1, isGuessed: !AGAIN.test(word.key) } : null;
  };
}
