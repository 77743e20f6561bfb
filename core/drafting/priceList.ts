import { cents } from '../money/amounts';
import type { CatalogItem } from '../records/catalogItem';
import type { Locale } from '../text/locale';
import type { Unit } from './units';

export type PriceListItem = Pick<CatalogItem, 'name' | 'type' | 'unit' | 'unitPrice'> & {
  priceBookKey: string;
};

export interface TradePriceList {
  trade: string;
  name: string;
  /** The most usual work first. */
  items: PriceListItem[];
}

/** The price book's estimates by trade, ready to become catalogue items. */
export const priceListByTrade = (locale: Locale): TradePriceList[] => [
  {
    trade: 'painting',
    name: locale === 'fr' ? 'Peinture' : 'Painting',
    items: listWorks(locale).map(({ key, name }) => ({
      name,
      type: 'labour',
      unit: 'm²',
      unitPrice: cents(2000),
      priceBookKey: `${key}:labour`,
    })),
  },
];

/** Every kind of work that a task's `workKey` can name. */
export const listWorks = (locale: Locale): { key: string; name: string; unit: Unit }[] => [
  { key: 'painting.walls', name: locale === 'fr' ? 'Peinture des murs' : 'Paint walls', unit: 'm2' },
];
