import type { CatalogItem } from '../../records/catalogItem';
import type { Locale } from '../../text/locale';
import { fold } from '../../text/search';
import { PLAIN_ACTIONS } from '../language/buildingWords';
import { baseForm } from '../language/inflections';
import type { Senses } from '../language/lexicon';
import { append, lazy } from '../lazy';
import { exactMatch } from '../language/lexicon';
import { unitOfLabel, type Unit } from '../units';
import { meaningOf, type Meaning } from './meaning';

export interface Entry {
  item: CatalogItem;
  unit: Unit | null;
  meaning: Meaning;
}

export interface Search {
  text: string;
  /** What an item may say in place of the text's words. */
  ideas: readonly string[];
  accepts: (item: CatalogItem, unit: Unit | null) => boolean;
}

// Reading a name in full is slow, so only the few names that share the most with a task are read.
const SHORTLIST = 5;
// Of the best name's score: below this, a name is not worth reading.
const CUT_OFF = 0.4;

/** The ideas and strange words of a text, found without parsing it. */
function keywordReader(locale: Locale): (text: string) => Set<string> {
  const tokenOf = lazy((word: string) => ({ key: baseForm(fold(word), locale) }));
  const ideasOf = lazy((senses: Senses) =>
    senses
      .flatMap(({ kind, ideas }) => (kind === 'cue' ? [] : ideas))
      .filter((idea) => !PLAIN_ACTIONS.has(idea) && idea !== 'named'),
  );
  return (text) => {
    const tokens = (text.match(/[a-zà-öø-ÿœ]+|\d+/gi) ?? []).map(tokenOf);
    const keywords = new Set<string>();
    for (let at = 0, token = tokens[0]; token; token = tokens[at]) {
      const match = exactMatch(tokens, at, locale);
      for (const keyword of match ? ideasOf(match.senses) : [token.key.slice(0, 6)]) keywords.add(keyword);
      at += match?.length ?? 1;
    }
    return keywords;
  };
}

/** Finds the few items of a catalogue that are worth comparing with a task. */
export function indexCatalogue(catalogue: readonly CatalogItem[], locale: Locale) {
  const unitOf = lazy(unitOfLabel);
  const keywordsOf = keywordReader(locale);
  const entryOf = lazy((item: CatalogItem): Entry => ({
    item,
    unit: unitOf(item.unit),
    meaning: meaningOf(item.name, locale, unitOf(item.unit)),
  }));
  const byKey = new Map(catalogue.map((item) => [item.priceBookKey, item]));

  const byKeyword = new Map<string, { item: CatalogItem; unit: Unit | null; size: number }[]>();
  for (const item of catalogue) {
    const keywords = keywordsOf(item.name);
    const listed = { item, unit: unitOf(item.unit), size: keywords.size };
    for (const keyword of keywords) append(byKeyword, keyword, listed);
  }

  function closestTo({ text, ideas, accepts }: Search): Entry[] {
    const scores = new Map<CatalogItem, number>();
    const said = keywordsOf(text);
    for (const keyword of new Set([...said, ...ideas])) {
      const listed = byKeyword.get(keyword) ?? [];
      const weight = Math.log(2 + catalogue.length / (listed.length + 1)) * (said.has(keyword) ? 1 : 0.5);
      for (const { item, unit, size } of listed)
        if (accepts(item, unit)) scores.set(item, (scores.get(item) ?? -size / 8) + weight);
    }
    const least = catalogue.length > 2 * SHORTLIST ? CUT_OFF * Math.max(...scores.values()) : -Infinity;
    return [...scores]
      .filter(([, score]) => score >= least)
      .sort(([, a], [, b]) => b - a)
      .slice(0, SHORTLIST)
      .map(([item]) => entryOf(item));
  }

  return {
    closestTo,
    isEmpty: catalogue.length === 0,
    /** The item saved from a line with this price-book key. */
    savedAs: (key: string): Entry | undefined => {
      const item = byKey.get(key);
      return item && entryOf(item);
    },
    withId: (id: string | null): Entry | undefined => {
      const item = id ? catalogue.find((candidate) => candidate.id === id) : undefined;
      return item && entryOf(item);
    },
    pricedBy: lazy((unit: Unit) =>
      catalogue
        .filter((item) => item.type !== 'supply' && unitOf(item.unit) === unit)
        .slice(0, 4 * SHORTLIST)
        .map(entryOf),
    ),
  };
}

export type CatalogueIndex = ReturnType<typeof indexCatalogue>;
