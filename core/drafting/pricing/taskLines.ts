import { eurosToCents } from '../../money/amounts';
import { formatMoney, formatNumber, formatPercent } from '../../money/format';
import type { LineType } from '../../records/catalogItem';
import { phrasing } from '../phrasing';
import { shortName, uncapitalise, type Operation } from '../priceBook/wording';
import { allInPrice, isSiteCost, LABOUR, MATERIALS, removalPrice, type Work } from '../priceBook/works';
import type { Unit } from '../units';
import type { Entry } from './catalogueIndex';
import { describe, withDetails, withPlace } from './describe';
import {
  extentOf,
  fromItem,
  makeLine,
  measuredUnit,
  unitOfTask,
  quantityText,
  vatRateOf,
  type Costing,
  type DraftLine,
  type Extent,
} from './line';
import { isLabourOnly } from './matchCatalogue';
import { scaled, sizedKey, sizeRatio } from './productSize';
import { HOURS_PER_DAY, quantityOf } from './quantity';
import { supplyLines } from './supplyLines';

// A stated price this many times above or below the estimate is flagged.
const UNUSUAL_PRICE_FACTOR = 10;

function typeOf({ task, work }: Costing, withSupplies: boolean): LineType {
  if (task.scope === 'supplyOnly' || work?.key === MATERIALS) return 'supply';
  if (work?.key === LABOUR) return 'labour';
  const hasSupplies = (work?.product ?? work?.supplies) !== undefined;
  const isAllIn =
    task.scope === 'supplyAndFit' && (hasSupplies ? withSupplies : !work || work.unit === 'lot');
  return isAllIn || isSiteCost(work) ? 'service' : 'labour';
}

function operationOf({ task }: Costing): Operation {
  if (task.scope === 'supplyOnly') return 'supply';
  if (task.scope === 'fitOnly') return task.replaces ? 'replace' : 'fit';
  return task.replaces ? 'supplyAndReplace' : 'supplyAndFit';
}

/** A line that is not priced by the work's own unit still says what it is for, and how much of it. */
function withMeasure(description: string, costing: Costing, unit: Unit): string {
  const own = unitOfTask(costing);
  const measured = own && own !== unit ? quantityOf(costing.task.measures, own, costing.work?.shape) : null;
  const isTime = (unit === 'h' || unit === 'day') && !isSiteCost(costing.work);
  const named = isTime ? phrasing(costing.locale).labour(uncapitalise(description)) : description;
  if (!own || !measured || measured.value === 1) return named;
  return withDetails(
    named,
    (own === 'u' ? '× ' : '') + quantityText(Number(measured.value.toFixed(2)), own, costing.locale),
  );
}

function statedLine(
  costing: Costing,
  { euros, per, includesVat }: NonNullable<Costing['task']['price']>,
  entry: Entry | undefined,
): DraftLine {
  const { work, locale } = costing;
  const text = phrasing(locale);
  const item =
    entry && (entry.unit === per || (per === 'lot' && entry.unit === 'u')) ? entry.item : undefined;
  const rate = includesVat ? vatRateOf(costing, item) : 0;
  const extent = extentOf(costing, per);
  const lessVat =
    rate > 0 ? text.lessVat(formatMoney(eurosToCents(euros), locale), formatPercent(rate, locale)) : '';
  const ratio = work?.unit === per && per !== 'lot' ? euros / allInPrice(work) : 1;
  const isUnusual =
    ratio > UNUSUAL_PRICE_FACTOR ||
    (ratio < 1 / UNUSUAL_PRICE_FACTOR && costing.task.scope === 'supplyAndFit');
  return makeLine(costing, {
    part: 'work',
    type: typeOf(costing, true),
    description: withMeasure(describe(costing, operationOf(costing)), costing, per),
    extent: {
      ...extent,
      workings: [extent.workings, lessVat].filter(Boolean).join(' ; '),
      assumption: extent.assumption || (isUnusual ? text.unusualPrice : ''),
    },
    euros: euros / (1 + rate / 100),
    origin: 'stated',
    item,
  });
}

function itemLine(costing: Costing, { item, unit }: Entry, key?: string): DraftLine {
  const { task, work } = costing;
  const isPerPiece =
    !unit || (unit === 'lot' && work?.unit === 'u' && quantityOf(task.measures, 'u') !== null);
  const extent = extentOf(costing, work?.unit === 'lot' && work.product ? 'lot' : isPerPiece ? 'u' : unit);
  const value =
    extent.unit === 'u' && /\bpaires?\b|\bpair\b/i.test(`${item.unit} ${item.name}`)
      ? Math.ceil(extent.value / 2)
      : extent.value;
  const description =
    item.priceBookKey && work
      ? describe(costing, task.replaces ? 'replace' : 'fit')
      : withMeasure(withPlace(item.name, task.place), costing, extent.unit);
  return makeLine(costing, {
    part: 'work',
    key,
    description,
    extent: { ...extent, value },
    ...fromItem(item),
  });
}

/** Labour by the hour or the day: for the time that was said, or for the price book's estimate of it. */
function timeLine(costing: Costing, work: Work, description: string, euros: number): DraftLine | null {
  const { locale, catalogue } = costing;
  const said = measuredUnit(costing, ['day', 'h']) as 'day' | 'h' | undefined;
  if (said === work.unit && work.key !== LABOUR) return null;
  const rate =
    isSiteCost(work) && work.key !== LABOUR
      ? undefined
      : ((said === 'day' ? catalogue.rate('day') : undefined) ?? catalogue.rate('h'));
  if (!rate && !said) return null;

  const done = extentOf(costing, said ?? work.unit);
  const hoursEach = said ? (said === 'day' ? HOURS_PER_DAY : 1) : euros / work.trade.hourlyRate;
  const parts = {
    part: 'work',
    type: 'labour',
    description: withMeasure(description, costing, said ?? 'h'),
  } as const;
  if (!rate)
    return makeLine(costing, {
      ...parts,
      key: `${LABOUR}:${said}`,
      extent: done,
      euros: hoursEach * work.trade.hourlyRate,
      origin: 'priceBook',
    });
  const hours = said ? done.value * hoursEach : Math.ceil(done.value * hoursEach * 4) / 4;
  const workings = `${quantityText(done.value, done.unit, locale)} × ${formatNumber(Number(hoursEach.toFixed(2)), locale)} h ≈ ${quantityText(hours, 'h', locale)}`;
  const extent: Extent = rate.unit === done.unit ? done : { ...done, value: hours, unit: 'h', workings };
  return makeLine(costing, { extent, ...fromItem(rate.item), ...parts });
}

function labourKey(costing: Costing, work: Work): string {
  const key = `${work.key}:labour`;
  return work.product ? key + (costing.task.replaces ? ':replace' : '') : sizedKey(key, costing);
}

function estimatedLabour(costing: Costing, work: Work): DraftLine {
  const { task, locale } = costing;
  const replaces = task.replaces && work.product !== undefined;
  const euros = work.product
    ? work.labour + (replaces ? removalPrice(work) : 0)
    : scaled(work.labour, sizeRatio(costing));
  const description = describe(costing, replaces ? 'replace' : 'fit');
  const extent = extentOf(costing, work.unit);
  const pricedAs = task.wording && phrasing(locale).pricedAs(uncapitalise(shortName(work, locale)));
  return (
    timeLine(costing, work, description, euros) ??
    makeLine(costing, {
      part: 'work',
      key: labourKey(costing, work),
      type: typeOf(costing, false),
      description,
      extent: { ...extent, assumption: [extent.assumption, pricedAs].filter(Boolean).join(' ') },
      euros,
      origin: 'priceBook',
    })
  );
}

/** The catalogue item for a task's work, if there is one. */
export function itemFor(costing: Costing, chosen: Entry | undefined): Entry | undefined {
  const { task, work, index, catalogue } = costing;
  if (task.scope === 'supplyOnly' && work) return task.price ? catalogue.product() : undefined;
  return (work ? index.savedAs(labourKey(costing, work)) : undefined) ?? chosen ?? catalogue.work();
}

/** A price comes from the first of: the user's words, the catalogue, the price book, a model's estimate. */
export function taskLines(
  costing: Costing,
  entry: Entry | undefined,
  hasMaterialsLine: boolean,
): DraftLine[] {
  const { task, work } = costing;
  if (task.price) return [statedLine(costing, task.price, entry)];
  if (!work) {
    if (entry) return [itemLine(costing, entry)];
    const unit = unitOfTask(costing);
    const extent = {
      ...extentOf(costing, unit ?? 'lot'),
      ...(!unit && (task.isSeveral || task.isUncounted) && { missing: 'lot' as const }),
    };
    const rate =
      extent.unit === 'h' || extent.unit === 'day' ? costing.catalogue.rate(extent.unit) : undefined;
    const price = rate
      ? fromItem(rate.item)
      : ({
          type: typeOf(costing, true),
          euros: task.estimate ?? 0,
          origin: task.estimate ? 'model' : 'needed',
        } as const);
    return [makeLine(costing, { ...price, part: 'work', description: describe(costing, 'fit'), extent })];
  }
  if (entry && !isLabourOnly(entry)) return [itemLine(costing, entry)];
  // With only a time said, there is nothing to work the supplies out from.
  const isOnlyTimed =
    work.unit !== 'u' &&
    work.unit !== 'lot' &&
    unitOfTask(costing) !== undefined &&
    unitOfTask(costing) !== work.unit;
  const supplies =
    isOnlyTimed || (hasMaterialsLine && task.scope === 'fitOnly') ? [] : supplyLines(costing, work);
  if (task.scope === 'supplyOnly' && supplies.length > 0) return supplies;
  return [
    entry ? itemLine(costing, entry, labourKey(costing, work)) : estimatedLabour(costing, work),
    ...supplies,
  ];
}
