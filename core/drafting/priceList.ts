import { eurosToCents } from '../money/amounts';
import type { CatalogItem } from '../records/catalogItem';
import type { Locale } from '../text/locale';
import { TRADES } from './priceBook/trades';
import { capitalise, shortName, workWording } from './priceBook/wording';
import { isSiteCost, listedWorks } from './priceBook/works';
import { unitLabel, type Unit } from './units';

export type PriceListItem = Pick<CatalogItem, 'name' | 'type' | 'unit' | 'unitPrice'> & {
  priceBookKey: string;
};

export interface TradePriceList {
  trade: string;
  name: string;
  /** The most usual work first. */
  items: PriceListItem[];
}

/** The price book's estimates for labour by trade, ready to become catalogue items. Supplies stay estimated apart. */
export const priceListByTrade = (locale: Locale): TradePriceList[] =>
  Object.entries(TRADES).map(([key, trade]) => ({
    trade: key,
    name: trade.name[locale],
    items: listedWorks()
      .filter((work) => work.trade === trade)
      .map((work) => ({
        name: workWording(work, 'fit', locale),
        type: isSiteCost(work) && work.unit !== 'h' ? 'service' : 'labour',
        unit: unitLabel(work.unit, locale),
        unitPrice: eurosToCents(work.labour),
        priceBookKey: `${work.key}:labour`,
      })),
  }));

/** Every kind of work that a task's `workKey` can name. */
export const listWorks = (locale: Locale): { key: string; name: string; unit: Unit }[] =>
  listedWorks().map((work) => ({
    key: work.key,
    name: capitalise(shortName(work, locale)),
    unit: work.unit,
  }));
