import { LIMITS } from '../../limits';
import type { CatalogItem } from '../../records/catalogItem';
import type { Locale } from '../../text/locale';
import { lazy } from '../lazy';
import { isSiteCost, workOf, type Work } from '../priceBook/works';
import { unitOfLabel, type Unit } from '../units';
import { meaningOf, meaningOfItem, type ItemMeaning } from './meaning';
import { searchAmong, SHORTLIST } from './nameSearch';

export interface Entry {
  item: CatalogItem;
  unit: Unit | null;
  meaning: ItemMeaning;
  /** The work that it prices. */
  work: Work | null;
}

export interface Search {
  text: string;
  /** What an item may say in place of the text's words. */
  ideas: readonly string[];
  accepts: (item: CatalogItem, unit: Unit | null) => boolean;
}

const FIRST_READ = 3;
const MOST_MEANINGS_KEPT = LIMITS.catalogItems;

// A warm server meets the same catalogue again. What it keeps serves every user, so it must follow from
// names alone: never keep an item, whose id and price are one user's.
const meaningsOf = lazy((locale: Locale) =>
  lazy((name: string) => lazy((unit: Unit | null) => meaningOfItem(name, locale, unit)), MOST_MEANINGS_KEPT),
);

/** In « ponçage + vernis » it is the last step, which includes the others. */
function workOfItem({ priceBookKey }: CatalogItem, unit: Unit | null, { works }: ItemMeaning): Work | null {
  const steps = works.filter((work) => work.unit === unit && !isSiteCost(work));
  const main = steps.find(({ product }) => product) ?? (unit === 'u' ? steps[0] : steps.at(-1));
  return workOf(priceBookKey?.split(':')[0] ?? null) ?? main ?? works[0] ?? null;
}

/** Finds the few items of a catalogue that are worth comparing with a task. */
export function indexCatalogue(catalogue: readonly CatalogItem[], locale: Locale) {
  const isLong = catalogue.length > 2 * SHORTLIST;
  const unitOf = lazy(unitOfLabel);
  const entryOf = lazy((item: CatalogItem): Entry => {
    const unit = unitOf(item.unit);
    const meaning = meaningsOf(locale)(item.name)(unit);
    return { item, unit, meaning, work: workOfItem(item, unit, meaning) };
  });
  const byKey = new Map<string, CatalogItem>();
  const names = catalogue.map((item) => {
    if (item.priceBookKey) byKey.set(item.priceBookKey, item);
    return item.name;
  });
  const searchNames = lazy(() => searchAmong(names, locale));

  function closestTo({ text, ideas, accepts }: Search): CatalogItem[] {
    const isAccepted = (item: CatalogItem | undefined) => !!item && accepts(item, unitOf(item.unit));
    return searchNames()(text, ideas, (at) => isAccepted(catalogue[at])).flatMap((at) => catalogue[at] ?? []);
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
      catalogue
        .filter((item) => item.type !== 'supply' && unitOf(item.unit) === unit)
        .slice(0, 4 * SHORTLIST)
        .map(entryOf),
    ),
  };
}

export type CatalogueIndex = ReturnType<typeof indexCatalogue>;
