import type { Locale } from '../../text/locale';
import { fold } from '../../text/search';
import { PLAIN_ACTIONS } from '../language/buildingWords';
import { METRES } from '../language/measureWords';
import { languageOf } from '../language/tokens';
import { append } from '../lazy';
import type { Work } from '../priceBook/works';
import { absorb } from '../reading/absorb';
import { setAsideExclusions } from '../reading/exclusions';
import { termsOf } from '../reading/group';
import { groupPhrases } from '../reading/groupPhrases';
import { thingsIn, tradeActionsIn, type Mention } from '../reading/mentions';
import { isIncluded, type Phrase } from '../reading/phrases';
import { phrasesOf } from '../reading/readText';
import { isA, says, type Scalar, type Term } from '../reading/term';
import type { Unit } from '../units';

/** A word that tells one item from another. */
export interface Name {
  stem: string;
  /** The stems of an expression's own words. */
  parts: string[];
  /** Empty outside the vocabulary. */
  idea: string;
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
  /** The stems of its words, and of the words in its expressions. */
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

const stemOf = (word: string): string =>
  fold(word).replace(/(...)(?:ations?|ements?|ages?|ante?s?|ing|ed|er|ee?s?|[sx])$/, '$1');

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
    if (bulk) return [{ stem: bulk, parts: [], idea: '', isVariety: false, isInTitle: false }];
    const isBrand = term.kind === 'unknown' && start > 0 && raw !== raw.toLowerCase();
    const isPlain = ideas.length > 0 && ideas.every((idea) => PLAIN_ACTIONS.has(idea) || idea === 'added');
    if (isPlain || !isA(term, 'thing', 'action', 'quality', 'state', 'place', 'unknown')) return [];
    const idea =
      ideas.find(
        (candidate) =>
          !PLAIN_ACTIONS.has(candidate) && candidate !== 'unknownAction' && candidate !== 'named',
      ) ?? '';
    const stem = stemOf(spelling);
    const parts = spelling.includes(' ')
      ? spelling
          .split(' ')
          .filter((word) => word.length > 2)
          .map(stemOf)
      : [stem];
    return [
      { stem, parts, idea, isVariety: ideas.includes('named'), isInTitle: start < titleEnd && !isBrand },
    ];
  });
}

const askedIn = (text: string, locale: Locale) =>
  setAsideExclusions(phrasesOf(text, languageOf(text, locale))).asked;

function meaningIn(asked: readonly Phrase[], text: string): Meaning {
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
  return {
    ideas: new Set(
      mentions.filter(({ kind, role }) => role !== 'setting' || kind !== 'quality').map(({ idea }) => idea),
    ),
    subjects: [...tradeActionsIn(mentions), ...thingsIn(mentions)],
    names,
    words,
    figures,

    hasAlternatives:
      asked.some(({ opening }) => opening.some((term) => says(term, 'or'))) || text.includes(' / '),
  };
}

export const meaningOf = (text: string, locale: Locale): Meaning => meaningIn(askedIn(text, locale), text);

export function meaningOfItem(name: string, locale: Locale, unit: Unit | null): ItemMeaning {
  const asked = askedIn(name, locale);
  const groups = absorb(groupPhrases(asked, unit ? [unit] : []));
  const included = groups.slice(1).filter(({ lead }) => isIncluded(lead) || lead.link === 'with');
  const worksOf = (chosen: typeof groups) => chosen.flatMap(({ match }) => match?.work ?? []);
  return {
    ...meaningIn(asked, name),
    works: worksOf(groups.filter((group) => !included.includes(group))),
    includedWorks: worksOf(included),
  };
}
