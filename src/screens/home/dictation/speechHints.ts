import type { CatalogItem } from '../../../../core/records/catalogItem';
import type { Client } from '../../../../core/records/client';

/** Apple advises at most 100 phrases, of a word or two each. */
const MOST_HINTS = 100;
const MOST_CLIENTS = 40;
const LONGEST_HINT = 60;
/** Enough to find a trade's words, and quick enough not to delay the microphone. */
const ITEMS_READ = 500;

/** The latest clients' names, then the catalogue's commonest long words and product codes. */
export function speechHints(
  clients: readonly Pick<Client, 'name' | 'createdAt'>[],
  items: readonly Pick<CatalogItem, 'name'>[],
): string[] {
  const names = [...clients]
    .sort((a, b) => b.createdAt - a.createdAt)
    .slice(0, MOST_CLIENTS)
    .map(({ name }) => name);

  const uses = new Map<string, number>();
  for (const { name } of items.slice(0, ITEMS_READ)) {
    const words = name.toLowerCase().match(/[a-z]{2,}\d+|[a-zà-öø-ÿœ][a-zà-öø-ÿœ-]{4,}/g) ?? [];
    for (const word of words) uses.set(word, (uses.get(word) ?? 0) + 1);
  }
  const words = [...uses].sort(([, a], [, b]) => b - a).map(([word]) => word);
  return [...new Set([...names, ...words])]
    .filter(({ length }) => length <= LONGEST_HINT)
    .slice(0, MOST_HINTS);
}
