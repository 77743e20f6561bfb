import type { Locale } from '../../text/locale';
import { fold } from '../../text/search';
import { PLAIN_ACTIONS } from '../language/ideaClasses';
import { METRES } from '../language/measureWords';
import { languageOf, MOST_WORDS_KEPT } from '../language/tokens';
import { append, lazy } from '../lazy';
import type { Work } from '../priceBook/works';
import { absorb } from '../reading/absorb';
import { setAsideExclusions } from '../reading/exclusions';
import { termsOf } from '../reading/group';
import { groupPhrases } from '../reading/groupPhrases';
import { thingsIn, tradeActionsIn, type Mention } from '../reading/mentions';
import { isIncluded, type Phrase } from '../reading/phrases';
import { phrasesOf } from '../reading/readByRules';
import { isA, says, type Scalar, type Term } from '../reading/term';
import type { Unit } from '../units';

/** A word that tells one item from another. */
export interface Name {
  stem: string;
  /** The stems of an expression's own words. */
  parts: string[];
  /** Empty outside the vocabulary. */
  idea: string;
  /** What else an expression says: the « fioul » of « chaudière fioul ». */
  otherIdeas: string[];
  /** One of several things with the same idea: « visiophone », « interphone ». */
  isVariety: boolean;
  /** It comes before the first comma. */
  isInTitle: boolean;
}

/** What a catalogue item's name, or the words of a task, say. */
export interface Meaning {
  ideas: ReadonlySet<string>;
  /** What it is about: its things and its trade's actions. */
  subjects: readonly Mention[];
  names: readonly Name[];
  /** The stems of its words, and of the words in its expressions, and the starts of those. */
  words: ReadonlySet<string>;
  /** Sizes and ratings, by what they measure. */
  figures: ReadonlyMap<string, readonly number[]>;

  /** « Cadre ou miroir » */
  hasAlternatives: boolean;
}

/** What an item's name says, and the work that it reads as. */
export interface ItemMeaning extends Meaning {
  works: readonly Work[];
  /** Named as part of the price: « …, dépose comprise ». */
  includedWorks: readonly Work[];
}

const stemOf = lazy(
  (word: string) => fold(word).replace(/(...)(?:ations?|ements?|ages?|ante?s?|ing|ed|er|ee?s?|[sx])$/, '$1'),
  MOST_WORDS_KEPT,
);

/** What « vitrifier » and « vitrificateur » share. */
export const startOf = (stem: string): string => `${stem.slice(0, 5)}…`;

export const isSaidIn = ({ ideas, words }: Meaning, { stem, idea }: Name): boolean =>
  words.has(stem) || (idea !== '' && ideas.has(idea));

type Size = [kind: string, value: number];

/** A board's thickness, a hedge's height and a hedge's run are never compared with one another. */
function lengthOf({ value, unit }: Scalar): Size {
  const metres = value * (METRES[unit ?? ''] ?? 1);
  return [metres < 0.5 ? 'thickness' : metres < 5 ? 'length' : 'run', metres];
}

function sizesOf({ figure, spelling }: Term, index: number, terms: readonly Term[]): Size[] {
  switch (figure?.type) {
    case 'bare':
      // « zone 2 »
      return figure.value < 10 ? [[`${terms[index - 1]?.spelling} #`, figure.value]] : [];
    case 'count':
      return figure.noun?.ideas[0] ? [[figure.noun.ideas[0], figure.value]] : [];
    case 'amount':
      return [[figure.unit, figure.value]];
    case 'rating':
      // A reference such as « BA13 » is compared with those of its own form.
      return [
        figure.unit
          ? [figure.unit, figure.value]
          : [fold(spelling).replace(/[\d.,\s]+/g, '#'), Number(spelling.replace(/\D/g, ''))],
      ];
    case 'size': {
      const [first, second] = figure.sides;
      const isFormat =
        first && second && first.value >= 7 && first.unit !== 'm' && first.unit !== 'linearMetre';
      return isFormat
        ? [['format', first.value * second.value]]
        : figure.sides.filter(({ axis }) => !second || axis === 'height').map(lengthOf);
    }
    default:
      return [];
  }
}

const BULKS = {
  large: /^(gros|grosse|grande?|big|large|tall|huge)s?$/i,
  small: /^(petite?|small|little)s?$/i,
};

/** « Gros » and « grand » say the same of a tree. */
const bulkOf = (term: Term) =>
  says(term, 'about') ? Object.entries(BULKS).find(([, words]) => words.test(term.raw))?.[0] : undefined;

function namesIn(phrases: readonly Phrase[]): Name[] {
  const titleEnd =
    phrases.find(({ link }) => link === 'comma' || link === 'with')?.terms[0]?.start ?? Infinity;
  return termsOf({ phrases }).flatMap((term): Name[] => {
    const { ideas, spelling, raw, start } = term;
    const bulk = bulkOf(term);
    if (bulk)
      return [{ stem: bulk, parts: [], idea: '', otherIdeas: [], isVariety: false, isInTitle: false }];
    const isBrand = term.kind === 'unknown' && start > 0 && raw !== raw.toLowerCase();
    const isPlain = ideas.length > 0 && ideas.every((idea) => PLAIN_ACTIONS.has(idea) || idea === 'added');
    const isOrdinaryWord = term.kind === 'everyday' && raw.length > 3;
    if (isPlain || !(isOrdinaryWord || isA(term, 'thing', 'action', 'quality', 'state', 'place', 'unknown')))
      return [];
    const [idea = '', ...otherIdeas] = ideas.filter(
      (candidate) => !PLAIN_ACTIONS.has(candidate) && candidate !== 'unknownAction' && candidate !== 'named',
    );
    const stem = stemOf(spelling);
    const parts = spelling.includes(' ')
      ? spelling
          .split(' ')
          .filter((word) => word.length > 2)
          .map(stemOf)
      : [stem];
    return [
      {
        stem,
        parts,
        idea,
        otherIdeas,
        isVariety: ideas.includes('named'),
        isInTitle: start < titleEnd && !isBrand && !isOrdinaryWord,
      },
    ];
  });
}

const askedIn = (text: string, locale: Locale) =>
  setAsideExclusions(phrasesOf(text, languageOf(text, locale))).asked;

export function meaningIn(asked: readonly Phrase[], text: string): Meaning {
  const mentions = asked.flatMap((phrase) => phrase.mentions);
  const terms = termsOf({ phrases: asked });
  const figures = new Map<string, number[]>();
  for (const size of terms.flatMap(sizesOf)) append(figures, ...size);
  const names = namesIn(asked);
  const words = new Set(names.map(({ stem }) => stem));
  for (const { spelling } of terms.filter((term) => !isA(term, 'cue', 'figure'))) {
    words.add(stemOf(spelling));
    if (spelling.includes(' ')) for (const word of spelling.split(' ')) words.add(stemOf(word));
  }
  for (const word of [...words]) words.add(startOf(word));
  return {
    ideas: new Set(
      mentions.filter(({ kind, role }) => role !== 'setting' || kind !== 'quality').map(({ idea }) => idea),
    ),
    subjects: [...tradeActionsIn(mentions), ...thingsIn(mentions)],
    names,
    words,
    figures,

    hasAlternatives:
      asked.some(({ opening }) => opening.some((term) => says(term, 'or'))) || / \/ |\(.*, .*\)/.test(text),
  };
}

export const meaningOf = (text: string, locale: Locale): Meaning => meaningIn(askedIn(text, locale), text);

export function meaningOfItem(name: string, locale: Locale, unit: Unit | null): ItemMeaning {
  const asked = askedIn(name, locale);
  const groups = absorb(groupPhrases(asked, unit ? [unit] : []));
  const included = groups.slice(1).filter(({ lead }) => isIncluded(lead) || lead.link === 'with');
  const worksOf = (chosen: typeof groups) => chosen.flatMap(({ match }) => match?.work ?? []);
  return {
    works: worksOf(groups.filter((group) => !included.includes(group))),
    includedWorks: worksOf(included),
    ...meaningIn(asked, name),
  };
}

/** What two texts say together. */
export function joinMeanings(first: Meaning, second: Meaning): Meaning {
  const figures = new Map(first.figures);
  for (const [kind, values] of second.figures) figures.set(kind, [...(figures.get(kind) ?? []), ...values]);
  return {
    ideas: new Set([...first.ideas, ...second.ideas]),
    subjects: [...first.subjects, ...second.subjects],
    names: [...first.names, ...second.names],
    words: new Set([...first.words, ...second.words]),
    figures,
    hasAlternatives: first.hasAlternatives || second.hasAlternatives,
  };
}
