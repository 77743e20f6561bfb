import type { CatalogItem } from '../../../../core/records/catalogItem';
import { fold } from '../../../../core/text/search';

const MOST_ITEMS = 150;

/** The first letters of each word, so that « peinture » meets « peindre ». Recall matters here, not precision. */
const stemsOf = (text: string) =>
  new Set(
    fold(text)
      .match(/[a-z0-9]{3,}/g)
      ?.map((word) => word.replace(/^re(?=.{4})|s$/g, '').slice(0, 4)),
  );

/** A small catalogue whole; of a large one, the items that share the rarest words with the job. */
export function relevantItems(catalogue: readonly CatalogItem[], jobText: string): readonly CatalogItem[] {
  if (catalogue.length <= MOST_ITEMS) return catalogue;

  const said = stemsOf(jobText);
  const candidates = catalogue.map((item) => ({
    item,
    shared: [...stemsOf(item.name)].filter((stem) => said.has(stem)),
  }));
  const itemsWith = new Map<string, number>();
  for (const stem of candidates.flatMap(({ shared }) => shared))
    itemsWith.set(stem, (itemsWith.get(stem) ?? 0) + 1);
  const rarity = (stem: string) => Math.log(1 + catalogue.length / (itemsWith.get(stem) ?? 1));

  return candidates
    .map(({ item, shared }) => ({ item, score: shared.reduce((sum, stem) => sum + rarity(stem), 0) }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)
    .slice(0, MOST_ITEMS)
    .map(({ item }) => item);
}
