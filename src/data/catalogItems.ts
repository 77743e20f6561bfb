import { useMemo } from 'react';
import { AppError } from '../../core/api/errors';
import { fitsInCatalogue } from '../../core/quotes/catalogue';
import type { CatalogItem } from '../../core/records/catalogItem';
import { alphabetical, searchIn, searchTextOnce } from '../../core/text/search';
import { useReader, useRecords, useWriter } from './records';

const searchTextOfItem = searchTextOnce(({ name }: CatalogItem) => [name]);

export const searchCatalogue = (items: CatalogItem[], query: string) =>
  searchIn(items, query, searchTextOfItem);

/** In alphabetical order. */
export function useCatalogItems() {
  const { records, ready } = useRecords('catalogItems');
  return { items: useMemo(() => alphabetical(records, searchTextOfItem), [records]), ready };
}

export function useCatalogActions() {
  const writer = useWriter();
  const reader = useReader();
  return useMemo(
    () => ({
      /** Saves all of them, or none and rejects with `catalogueFull`. */
      async save(items: CatalogItem[]): Promise<void> {
        if (!fitsInCatalogue(await reader.readAll('catalogItems'), items))
          throw new AppError('catalogueFull');
        items.forEach((item) => writer.save('catalogItems', item));
      },
      remove: (id: string) => writer.remove('catalogItems', id),
    }),
    [writer, reader],
  );
}
