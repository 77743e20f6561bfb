import { formatNumber } from '../../money/format';
import { phrasing } from '../phrasing';
import type { Supply } from '../priceBook/types';
import { materialsFor } from '../priceBook/wording';
import type { Work } from '../priceBook/works';
import { unitLabel } from '../units';
import type { Entry } from './catalogueIndex';
import { describe, withPlace } from './describe';
import {
  extentOf,
  fromItem,
  makeLine,
  quantityText,
  type Costing,
  type DraftLine,
  type Extent,
} from './line';
import { meaningOf } from './meaning';
import { lacksSize, scaled, sizedKey, sizeRatio } from './productSize';

function inPacks(need: Extent, size: number, { locale }: Costing): Extent & { packs: number } {
  const packs = Math.max(1, Math.ceil(need.value / size - 1e-9));
  const bought = phrasing(locale).packs(packs, quantityText(size, need.unit, locale));
  return {
    packs,
    ...need,
    value: packs * size,
    workings:
      size === 1
        ? need.workings
        : `${need.workings || quantityText(need.value, need.unit, locale)}, ${bought}`,
  };
}

/** What is needed, in the unit that a catalogue item is sold by: the litre, the m² covered or the 10 L tub. */
function inItemUnit(need: Extent, { item, unit }: Entry, costing: Costing, work: Work): Extent | null {
  if (unit === need.unit || (need.unit === 'u' && !unit) || (need.unit === 'lot' && (unit ?? 'u') === 'u'))
    return need;
  if (unit === work.unit && unit !== 'u') return extentOf(costing, unit);
  const { figures } = meaningOf(`${item.name} ${item.unit}`, costing.locale);
  const kinds = { l: ['litre'], m: ['run', 'length'] }[need.unit as string] ?? [need.unit];
  const [size] = kinds.flatMap((kind) => figures.get(kind) ?? []);
  if (!size || (unit ?? 'u') !== 'u') return null;
  const bought = inPacks(need, size, costing);
  return { ...bought, value: bought.packs, unit: 'u' };
}

interface Purchase {
  part: string;
  key: string;
  description: string;
  need: Extent;
  pack?: number;
  euros: number;
  find: () => Entry | undefined;
}

function purchaseLine(
  costing: Costing,
  work: Work,
  { part, key, description, need, pack, euros, find }: Purchase,
): DraftLine {
  const entry = costing.index.savedAs(key) ?? find();
  const bought = pack ? inPacks(need, pack, costing) : need;
  // The user's own item is the model that they mean.
  if (entry && need.missing === 'productSize') Object.assign(need, { missing: null, assumption: '' });
  const extent = entry && inItemUnit(entry.unit === need.unit ? bought : need, entry, costing, work);
  if (entry && extent)
    return makeLine(costing, {
      ...fromItem(entry.item),
      part,
      key,
      extent,
      description:
        entry.item.priceBookKey === key ? description : withPlace(entry.item.name, costing.task.place),
    });
  return makeLine(costing, {
    part,
    key,
    type: 'supply',
    description,
    extent: bought,
    euros,
    origin: 'priceBook',
  });
}

function productOf(costing: Costing, work: Work, euros: number): Purchase {
  const { locale, task, catalogue } = costing;
  const description = describe(costing, 'supply');
  const laid = extentOf(costing, work.unit);
  const value = work.waste ? Number((laid.value * (1 + work.waste / 100)).toFixed(2)) : laid.value;
  const workings = work.waste
    ? `${quantityText(laid.value, work.unit, locale)} + ${phrasing(locale).waste(work.waste)} = ${quantityText(value, work.unit, locale)}`
    : laid.workings;
  return {
    part: 'supply',
    key: sizedKey(`${work.key}:supply`, costing),
    // The user's own words are already on the line for the labour.
    description:
      task.wording && task.scope !== 'supplyOnly' ? materialsFor(description, locale) : description,
    need: {
      ...laid,
      value,
      workings,
      ...(!laid.missing &&
        lacksSize(costing) && { missing: 'productSize', assumption: phrasing(locale).assumedSize }),
    },
    euros: scaled(euros, sizeRatio(costing)),
    find: catalogue.product,
  };
}

function consumableOf(costing: Costing, work: Work, supply: Supply, position: number): Purchase {
  const { locale, task, catalogue } = costing;
  const done = extentOf(costing, work.unit);
  const rate = supply.perUnit * (work.product ? 1 : sizeRatio(costing));
  const value = Number((done.value * rate).toFixed(3));
  const per = `${formatNumber(rate, locale)} ${unitLabel(supply.unit, locale)}`;
  const workings =
    rate === 1
      ? done.workings
      : `${quantityText(done.value, work.unit, locale)} × ${per} = ${quantityText(value, supply.unit, locale)}`;
  const part = `supply${position + 1}`;
  return {
    part,
    key: `${work.key}:${part}`,
    description: withPlace(supply[locale], task.place),
    need: { ...done, value, unit: supply.unit, workings },
    pack: supply.pack ?? (supply.unit === 'u' ? 1 : undefined),
    euros: supply.price,
    find: () => catalogue.supply(supply),
  };
}

/** The product with its waste, and what the work uses up, in whole packs. */
export function supplyLines(costing: Costing, work: Work): DraftLine[] {
  const { scope } = costing.task;
  // A client who brings the tiles seldom brings the adhesive; one who brings the paint leaves nothing to supply.
  const consumables =
    scope === 'supplyAndFit' || (scope === 'supplyOnly') !== (work.product !== undefined)
      ? (work.supplies ?? [])
      : [];
  return [
    ...(work.product && scope !== 'fitOnly' ? [productOf(costing, work, work.product)] : []),
    ...consumables.flatMap((supply, position) =>
      costing.hasWork(supply.unless) ? [] : consumableOf(costing, work, supply, position),
    ),
  ].map((purchase) => purchaseLine(costing, work, purchase));
}
