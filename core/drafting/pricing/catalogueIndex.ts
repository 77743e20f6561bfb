import type { CatalogItem } from '../../records/catalogItem';
import type { Locale } from '../../text/locale';
import { fold } from '../../text/search';
import { PLAIN_ACTIONS } from '../language/buildingWords';
import { baseForm } from '../language/inflections';
import { append, lazy } from '../lazy';
import { exactMatch } from '../reading/lookUp';
import { unitOfLabel, type Unit } from '../units';
import { meaningOf, type Meaning } from './meaning';

export interface Entry {
  item: CatalogItem;
  unit: Unit | null;
  meaning: Meaning;
}

// Reading a name in full is slow, so only the names that share the most words with a task are read.
const SHORTLIST = 8;

/** Finds the few items of a catalogue that are worth comparing with a task. */
export function indexCatalogue(catalogue: readonly CatalogItem[], locale: Locale) {
  const unitOf = lazy(unitOfLabel);
  const tokenOf = lazy((word: string) => ({ key: baseForm(fold(word), locale) }));

  function keywordsOf(text: string): Set<string> {
    const tokens = (text.match(/[a-zà-öø-ÿœ]+|\d+/gi) ?? []).map(tokenOf);
    const keywords = new Set<string>();
    for (let at = 0, token = tokens[0]; token; token = tokens[at]) {
      const match = exactMatch(tokens, at, locale);
      if (!match) keywords.add(token.key.slice(0, 6));
      for (const sense of match?.senses ?? []) {
        if (sense.kind !== 'cue')
          for (const idea of sense.ideas) if (!PLAIN_ACTIONS.has(idea)) keywords.add(idea);
      }
      at += match?.length ?? 1;
    }
    return keywords;
  }

  const byKeyword = new Map<string, number[]>();
  const sizes = catalogue.map(({ name }, position) => {
    const keywords = keywordsOf(name);
    for (const keyword of keywords) append(byKeyword, keyword, position);
    return keywords.size;
  });
  const byKey = new Map(catalogue.map((item) => [item.priceBookKey, item]));
  const entryOf = lazy((item: CatalogItem): Entry => ({
    item,
    unit: unitOf(item.unit),
    meaning: meaningOf(item.name, locale, unitOf(item.unit)),
  }));

  function closestTo(text: string, accepts: (item: CatalogItem, unit: Unit | null) => boolean): Entry[] {
    const shared = new Float32Array(catalogue.length);
    for (const keyword of keywordsOf(text)) {
      const positions = byKeyword.get(keyword) ?? [];
      const rarity = Math.log(2 + catalogue.length / (positions.length + 1));
      for (const position of positions) shared[position] = (shared[position] ?? 0) + rarity;
    }
    const best: { item: CatalogItem; score: number }[] = [];
    shared.forEach((weight, position) => {
      const score = weight - (sizes[position] ?? 0) / 4;
      const item = weight > 0 && score > (best[SHORTLIST - 1]?.score ?? -Infinity) && catalogue[position];
      if (!item || !accepts(item, unitOf(item.unit))) return;
      best.splice(best.findLastIndex((other) => other.score >= score) + 1, 0, { item, score });
      best.length = Math.min(best.length, SHORTLIST);
    });
    return best.map(({ item }) => entryOf(item));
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
