import { lazy } from '../lazy';
import { TRADES } from './trades';
import type { Trade, WorkEntry } from './types';
import { removalWording } from './wording';

export interface Work extends WorkEntry {
  /** `trade.name`. Saved in quotes and catalogues, so it never changes. */
  key: string;
  trade: Trade;
  /** For the removal of a product, the key of the work that fits it. */
  removes?: string;
}

export const LABOUR = 'site.labour';
export const MATERIALS = 'site.materials';

// Every work has every field, in one order. Otherwise each has a shape of its own, and all reads of them are slow.
const BLANK: Record<keyof Work, undefined> = {
  key: undefined,
  trade: undefined,
  removes: undefined,
  fr: undefined,
  en: undefined,
  when: undefined,
  unit: undefined,
  labour: undefined,
  product: undefined,
  removal: undefined,
  waste: undefined,
  supplies: undefined,
  shape: undefined,
  perFace: undefined,
  usual: undefined,
  size: undefined,
  covers: undefined,
  overall: undefined,
  parts: undefined,
  family: undefined,
  partOf: undefined,
};

const REMOVAL_SHARE = 0.35;

export const removalPrice = ({ removal, labour }: WorkEntry): number =>
  removal ?? Math.ceil(labour * REMOVAL_SHARE);

/** Whatever can be fitted can be taken out. */
const removalOf = (work: Work): Work => ({
  ...BLANK,
  key: `${work.key}.removal`,
  trade: work.trade,
  removes: work.key,
  when: work.when.replace(/,|$/g, ' remove$&'),
  fr: removalWording(work, 'fr'),
  en: removalWording(work, 'en'),
  unit: work.unit,
  labour: removalPrice(work),
  shape: work.shape,
  usual: work.usual,
  covers: work.unit === 'u' ? work.covers : undefined,
});

/** The work written in the trade files. */
export const listedWorks = lazy((): Work[] =>
  Object.entries(TRADES).flatMap(([tradeKey, trade]) =>
    Object.entries(trade.works).map(([name, entry]) => ({
      ...BLANK,
      ...entry,
      key: `${tradeKey}.${name}`,
      trade,
    })),
  ),
);

export const allWorks = lazy(() => [
  ...listedWorks(),
  ...listedWorks()
    .filter(({ product }) => product)
    .map(removalOf),
]);

const worksByKey = lazy(() => new Map(allWorks().map((work) => [work.key, work])));

export const workOf = (key: string | null): Work | null => worksByKey().get(key ?? '') ?? null;

/** Travel, hire and waste: costs beside the work, which no price for labour includes. */
export const isSiteCost = (work: Work | null): boolean => work?.trade === TRADES.site;

/** The estimate for one unit, supplied and fitted. */
export const allInPrice = ({ labour, product = 0, supplies = [] }: Work): number =>
  supplies.reduce((sum, { price, perUnit }) => sum + price * perUnit, labour + product);
