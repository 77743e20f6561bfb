import { LIMITS } from '../../limits';
import type { CatalogItem } from '../../records/catalogItem';
import type { Locale } from '../../text/locale';
import { fold } from '../../text/search';
import { PLAIN_ACTIONS } from '../language/buildingWords';
import { baseForm } from '../language/inflections';
import { exactMatch, type Senses } from '../language/lexicon';
import { append, lazy } from '../lazy';
import { unitOfLabel, type Unit } from '../units';
import { meaningOf, meaningOfItem, type ItemMeaning } from './meaning';

export interface Entry {
  item: CatalogItem;
  unit: Unit | null;
  meaning: ItemMeaning;
}

interface Listing {
  item: CatalogItem;
  position: number;
  unit: Unit | null;
  /** How many its name has. */
  keywords: number;
}

export interface Search {
  text: string;
  /** What an item may say in place of the text's words. */
  ideas: readonly string[];
  accepts: (item: CatalogItem, unit: Unit | null) => boolean;
}

// Reading a name in full is slow, so only the few names that share the most with a task are read.
const SHORTLIST = 5;
const FIRST_READ = 3;
// Of the best name's score: below this, a name is not worth reading.
const CUT_OFF = 0.55;
// Of two names that share as much with a task, the shorter is the closer.
const HANDICAP_PER_KEYWORD = 0.125;
// Between drafts. A name's meaning takes far more memory than its keywords, so fewer are kept.
const MOST_KEPT = 4 * LIMITS.catalogItems;
const MOST_MEANINGS_KEPT = 2000;

const ideasOf = lazy((senses: Senses) =>
  senses
    .flatMap(({ kind, ideas }) => (kind === 'cue' ? [] : ideas))
    .filter((idea) => !PLAIN_ACTIONS.has(idea) && idea !== 'named'),
);

const tokenOf = lazy((locale: Locale) =>
  lazy((word: string) => ({ key: baseForm(fold(word), locale) }), MOST_KEPT),
);

/** The ideas and strange words of a text, found without parsing it. */
function keywordsOf(text: string, locale: Locale): readonly string[] {
  const tokens = (text.match(/[a-zà-öø-ÿœ]+|\d+/gi) ?? []).map(tokenOf(locale));
  const keywords = new Set<string>();
  for (let at = 0, token = tokens[0]; token; token = tokens[at]) {
    const match = exactMatch(tokens, at, locale);
    for (const keyword of match ? ideasOf(match.senses) : [token.key.slice(0, 6)]) keywords.add(keyword);
    at += match?.length ?? 1;
  }
  return [...keywords];
}

// A warm server meets the same catalogue again. What it keeps serves every user, so it must follow from
// the name alone: never keep an item, whose id and price are one user's.
const nameReader = lazy((locale: Locale) => ({
  keywordsOf: lazy((name: string) => keywordsOf(name, locale), MOST_KEPT),
  meaningsOf: lazy(
    (name: string) => lazy((unit: Unit | null) => meaningOfItem(name, locale, unit)),
    MOST_MEANINGS_KEPT,
  ),
}));

/** Finds the few items of a catalogue that are worth comparing with a task. */
export function indexCatalogue(catalogue: readonly CatalogItem[], locale: Locale) {
  const isLong = catalogue.length > 2 * SHORTLIST;
  const unitOf = lazy(unitOfLabel);
  const names = nameReader(locale);
  const entryOf = lazy((item: CatalogItem): Entry => ({
    item,
    unit: unitOf(item.unit),
    meaning: names.meaningsOf(item.name)(unitOf(item.unit)),
  }));
  const byKey = new Map<string, CatalogItem>();
  const byKeyword = new Map<string, Listing[]>();
  const listings = catalogue.map((item, position): Listing => {
    const keywords = names.keywordsOf(item.name);
    const listing = { item, position, unit: unitOf(item.unit), keywords: keywords.length };
    for (const keyword of keywords) append(byKeyword, keyword, listing);
    if (item.priceBookKey) byKey.set(item.priceBookKey, item);
    return listing;
  });
  const keywordsIn = lazy((text: string) => keywordsOf(text, locale));
  // By position, for the search in hand.
  const scores = new Float32Array(catalogue.length);

  /** Scores the items that share a keyword. Rare keywords count most, and one that was only implied counts half. */
  function scoredFor({ text, ideas }: Search): Listing[] {
    const [said, found]: [readonly string[], Listing[]] = [keywordsIn(text), []];
    scores.fill(0);
    for (const keyword of new Set([...said, ...ideas])) {
      const sharing = byKeyword.get(keyword) ?? [];
      const weight =
        Math.log(2 + catalogue.length / (sharing.length + 1)) * (said.includes(keyword) ? 1 : 0.5);
      for (const listing of sharing) {
        const score = scores[listing.position] ?? 0;
        if (score === 0) found.push(listing);
        scores[listing.position] = score + weight;
      }
    }
    return found;
  }

  function closestTo(search: Search): CatalogItem[] {
    const closest: { item: CatalogItem; position: number; score: number }[] = [];
    let toMatch = -Infinity;
    for (const { item, position, unit, keywords } of scoredFor(search)) {
      const score = (scores[position] ?? 0) - keywords * HANDICAP_PER_KEYWORD;
      if (score < toMatch || !search.accepts(item, unit)) continue;
      const rank = closest.findLastIndex(
        (other) => other.score > score || (other.score === score && other.position < position),
      );
      closest.splice(rank + 1, 0, { item, position, score });
      if (closest.length > SHORTLIST) closest.pop();
      toMatch = closest[SHORTLIST - 1]?.score ?? toMatch;
    }
    const least = CUT_OFF * (closest[0]?.score ?? 0);
    return closest.filter(({ score }) => score >= least).map(({ item }) => item);
  }

  /** In a long catalogue, the end of the shortlist is read only if its start has nothing. */
  function find(search: Search, isWanted: (entry: Entry) => boolean): Entry[] {
    const items = isLong
      ? closestTo(search)
      : catalogue.filter((item) => search.accepts(item, unitOf(item.unit)));
    const first = items
      .splice(0, isLong ? FIRST_READ : Infinity)
      .map(entryOf)
      .filter(isWanted);
    return first.length > 0 ? first : items.map(entryOf).filter(isWanted);
  }

  return {
    find,
    /** The same work in several rooms comes with the same words. */
    meaningOf: lazy((text: string) => meaningOf(text, locale)),
    hasSupplies: catalogue.some(({ type }) => type === 'supply'),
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
      listings
        .filter((one) => one.unit === unit && one.item.type !== 'supply')
        .slice(0, 4 * SHORTLIST)
        .map(({ item }) => entryOf(item)),
    ),
  };
}

export type CatalogueIndex = ReturnType<typeof indexCatalogue>;
