import type { Locale } from '../../text/locale';
import { append, lazy } from '../lazy';
import { TRADES } from '../priceBook/trades';
import { BUILDING_WORDS } from './buildingWords';
import { EVERYDAY_WORDS } from './everydayWords';
import { CUES } from './grammar';
import { agreements, baseForm, conjugations, narrativeForms } from './inflections';
import { FRACTIONS, MEASURE_WORDS } from './measureWords';
import { PLACES } from './places';
import { tokenize } from './tokens';
import type { Words } from './vocabulary';

export type WordKind = 'action' | 'thing' | 'quality' | 'state' | 'place' | 'cue' | 'unit' | 'everyday';

export interface Meaning {
  kind: WordKind;
  ideas: readonly string[];
  /** The form to print, and the form that it is listed under. */
  spelling: string;
  written: string;
  /** A conjugated form, which gives way to a noun spelt the same: « la terrasse ». */
  isConjugated?: boolean;
  /** The key of the trade that lists it. */
  trade?: string;
}

/** "Seal" is a verb or a thing, and « m » is a unit only after a number: the words around decide. */
export type Senses = readonly Meaning[];

export const isTradeWord = ({ kind }: Meaning): boolean =>
  kind !== 'cue' && kind !== 'everyday' && kind !== 'unit';

/** By the key of a token: the expression that ends with it, and those that go on. */
type Tree = Map<string, { senses?: Senses; longer?: Tree }>;

export interface Lexicon {
  /** By the keys of an expression's tokens, joined with spaces. */
  entries: ReadonlyMap<string, Senses>;
  /** The same, token by token. */
  tree: Tree;
}

const LINKING_WORDS = new Set(['de', 'd', 'du', 'a', 'aux', 'en', 'of', 's']);

/** How the last word of an expression is typed short: « gâche élec », « robinet ext ». */
const SHORT_FORMS = new Map([
  ['electrique', 'elec'],
  ['exterieur', 'ext'],
  ['exterieure', 'ext'],
  ['interieure', 'int'],
  ['securite', 'secu'],
  ['synthetique', 'synth'],
  ['polyurethane', 'pu'],
]);

const SECTIONS = [
  ['actions', 'action'],
  ['things', 'thing'],
  ['qualities', 'quality'],
  ['states', 'state'],
] as const;

interface WordList {
  kind: WordKind;
  words: Words;
  trade?: string;
}

const tradeWords = lazy((): WordList[] => [
  ...SECTIONS.flatMap(([section, kind]) => [
    { kind, words: BUILDING_WORDS[section] ?? {} },
    ...Object.entries(TRADES).map(([trade, source]) => ({ kind, words: source[section] ?? {}, trade })),
  ]),
  { kind: 'place', words: PLACES },
]);

// An idea is of the kind of the section where it has its own key, or else leads one.
const kinds = lazy(() => {
  const keys = tradeWords().flatMap(({ kind, words }) =>
    Object.keys(words).map((key) => ({ kind, ideas: key.split(' ') })),
  );
  return new Map(
    keys.sort((a, b) => b.ideas.length - a.ideas.length).map(({ kind, ideas }) => [ideas[0], kind]),
  );
});

export const kindOfIdea = (idea: string): WordKind | undefined => kinds().get(idea);

const meaningsIn = ({ kind, words, trade }: WordList, language: Locale) =>
  Object.entries(words).flatMap(([key, [fr, en]]) => {
    const ideas = key.split(' ').filter(Boolean);
    const spellings = (language === 'fr' ? fr : en).split('|').filter(Boolean);
    return spellings.flatMap((variants) =>
      variants.split('≈').map((written, _, [spelling = written]) => ({
        meaning: { kind, ideas, spelling, written, trade, isConjugated: false },
        keys: tokenize(written, language).map(({ key }) => key),
      })),
    );
  });

function inflectionsOf({ kind }: Meaning, word: string, language: Locale): string[] {
  if (kind === 'action') return conjugations(word, language);
  if (kind === 'everyday')
    return [...conjugations(word, language), ...(language === 'fr' ? narrativeForms(word) : [])];
  return language === 'fr' && (kind === 'quality' || kind === 'state') ? agreements(word) : [];
}

function plant(tree: Tree, [key = '', ...rest]: readonly string[], senses: Senses): void {
  const branch = tree.get(key) ?? { senses: undefined, longer: undefined };
  tree.set(key, branch);
  if (rest.length === 0) branch.senses = senses;
  else plant((branch.longer ??= new Map()), rest, senses);
}

function buildLexicon(lists: readonly WordList[], language: Locale): Lexicon {
  const entries = new Map<string, Meaning[]>();

  const add = (keys: readonly string[], meaning: Meaning) => {
    const key = keys.join(' ');
    const cue = meaning.kind === 'cue' && entries.get(key)?.find(({ kind }) => kind === 'cue');
    if (cue) cue.ideas = [...cue.ideas, ...meaning.ideas];
    else append(entries, key, meaning);
  };

  const spelt = lists.flatMap((list) => meaningsIn(list, language));
  for (const { keys, meaning } of spelt) add(keys, meaning);
  for (const { keys, meaning } of spelt) {
    // « Porte de garage » is often typed « porte garage ».
    const clipped = keys.filter(
      (key, index) => index === 0 || index === keys.length - 1 || !LINKING_WORDS.has(key),
    );
    if (clipped.length < keys.length && isTradeWord(meaning) && !entries.has(clipped.join(' ')))
      add(clipped, meaning);
    const shortForm = keys.length > 1 && SHORT_FORMS.get(keys.at(-1) ?? '');
    if (shortForm) add([...keys.slice(0, -1), shortForm], meaning);
    const inflected = { ...meaning, isConjugated: meaning.kind === 'action' || meaning.kind === 'everyday' };
    for (const form of inflectionsOf(meaning, keys[0] ?? '', language))
      add([baseForm(form, language), ...keys.slice(1)], inflected);
    // "Pressure washing"
    const isCompoundVerb =
      language === 'en' && meaning.kind === 'action' && keys.length === 2 && (keys[1]?.length ?? 0) > 3;
    for (const form of isCompoundVerb ? conjugations(keys[1] ?? '', language) : [])
      add([...keys.slice(0, 1), form], inflected);
  }
  const tree: Tree = new Map();
  for (const [key, senses] of entries) plant(tree, key.split(' '), senses);
  return { entries, tree };
}

export const lexiconOf = lazy((language: Locale) =>
  buildLexicon(
    [
      ...tradeWords(),
      { kind: 'cue', words: { ...CUES, ...FRACTIONS } },
      { kind: 'unit', words: MEASURE_WORDS },
      { kind: 'everyday', words: { '': EVERYDAY_WORDS } },
    ],
    language,
  ),
);

/** The senses that words have only within a trade. */
export const jargonOf = lazy((language: Locale) =>
  buildLexicon(
    Object.entries(TRADES).flatMap(([trade, { jargon = {} }]) =>
      Object.entries(jargon).map(([key, spellings]) => ({
        kind: kindOfIdea(key.split(' ')[0] ?? '') ?? 'everyday',
        words: { [key]: spellings },
        trade,
      })),
    ),
    language,
  ),
);

export interface Match {
  senses: Senses;
  /** In tokens. */
  length: number;
  /** Found through a typo or by its sound. */
  isGuessed?: boolean;
}

type Keyed = readonly { key: string }[];

/** The longest expression of a lexicon that starts at a token. */
export function longestMatch({ tree }: Lexicon, tokens: Keyed, from: number): Match | null {
  let match: Match | null = null;
  let branch = tree.get(tokens[from]?.key ?? '');
  for (let length = 1; branch; length++) {
    if (branch.senses) match = { senses: branch.senses, length };
    branch = branch.longer?.get(tokens[from + length]?.key ?? '');
  }
  return match;
}

export const exactMatch = (tokens: Keyed, from: number, language: Locale): Match | null =>
  longestMatch(lexiconOf(language), tokens, from);
