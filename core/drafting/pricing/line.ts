import { centsToEuros, eurosToCents, unitsToThousandths, type VatRate } from '../../money/amounts';
import { formatNumber } from '../../money/format';
import type { CatalogItem, LineType } from '../../records/catalogItem';
import type { PriceOrigin, QuoteLine } from '../../records/quoteLine';
import type { Locale } from '../../text/locale';
import type { Task } from '../jobSheet';
import { phrasing } from '../phrasing';
import type { Work } from '../priceBook/works';
import { shorten } from '../reading/ownWords';
import { unitLabel, type Unit } from '../units';
import type { CatalogueIndex } from './catalogueIndex';
import type { TaskCatalogue } from './matchCatalogue';
import { convertedTime, quantityOf, USUAL_HEIGHT } from './quantity';

/** A task with all that pricing it needs. */
export interface Costing {
  id: string;
  task: Task;
  work: Work | null;
  locale: Locale;
  index: CatalogueIndex;
  catalogue: TaskCatalogue;
  /** The rate that the business's status or the user's words impose, if any. */
  imposedVat: VatRate | null;
  defaultVat: VatRate;
  /** Whether the job has a task of this kind. */
  hasWork: (key: string | undefined) => boolean;
  /** What to count when no quantity was given. */
  usual: (unit: Unit) => number;
}

/** A quantity with its explanation. */
export interface Extent {
  value: number;
  unit: Unit;
  workings: string;
  assumption: string;
  /** What had to be assumed, and is worth a question. */
  missing: Unit | 'height' | 'productSize' | null;
}

export interface DraftLine {
  line: QuoteLine;
  costing: Costing;
  missing: Extent['missing'];
}

// A quantity this many times the usual one is more likely a misreading than a job.
const UNUSUAL_FACTOR = 25;

export const quantityText = (value: number, unit: Unit, locale: Locale): string =>
  formatNumber(value, locale) + (unit === 'u' || unit === 'lot' ? '' : ` ${unitLabel(unit, locale)}`);

export const measuredUnit = ({ task, work }: Pick<Costing, 'task' | 'work'>, units: readonly Unit[]) =>
  units.find((unit) => quantityOf(task.measures, unit, work?.shape));

/** The unit in which a task was measured, its work's own if possible. */
export const unitOfTask = (costing: Pick<Costing, 'task' | 'work'>): Unit | undefined =>
  measuredUnit(
    costing,
    costing.work
      ? [costing.work.unit, 'h', 'day']
      : ['m2', 'm3', 'u', 'm', 'h', 'day', 'week', 't', 'kg', 'l'],
  );

/** The task's quantity in a unit: as measured, or else assumed. */
export function extentOf({ task, work, locale, usual }: Costing, unit: Unit): Extent {
  const text = phrasing(locale);
  const measured =
    unit === 'lot'
      ? null
      : (quantityOf(task.measures, unit, work?.shape) ?? convertedTime(task.measures, unit));
  if (!measured) {
    if (unit === 'lot' || (unit === 'u' && !task.isUncounted && (!task.isSeveral || usual(unit) === 1)))
      return { value: 1, unit, workings: '', assumption: task.assumption, missing: null };
    const assumption = text.assumedQuantity(quantityText(usual(unit), unit, locale));
    return { value: usual(unit), unit, workings: '', assumption, missing: unit };
  }
  const value = Number(measured.value.toFixed(unit === 'm3' || measured.value < 1 ? 3 : 2));
  const sum = locale === 'fr' ? measured.sum.replace(/\./g, ',') : measured.sum;
  const assumptions = [
    task.assumption,
    measured.assumesHeight && text.assumedHeight(`${formatNumber(USUAL_HEIGHT, locale)} m`),
    value > UNUSUAL_FACTOR * Math.max(usual(unit), 2) && text.unusualQuantity,
  ];
  return {
    value,
    unit,
    workings: sum && `${sum} = ${quantityText(value, unit, locale)}`,
    assumption: assumptions.filter(Boolean).join(' '),
    missing: measured.assumesHeight && !task.assumption ? 'height' : null,
  };
}

export interface LineParts {
  /** Ends the line's id. */
  part: string;
  type: LineType;
  description: string;
  extent: Extent;
  /** Per unit, before tax. */
  euros: number;
  origin: PriceOrigin;
  item?: CatalogItem;
  key?: string;
}

export const fromItem = (item: CatalogItem) =>
  ({ type: item.type, euros: centsToEuros(item.unitPrice), origin: 'catalogue', item }) as const;

export const vatRateOf = ({ imposedVat, defaultVat }: Costing, item: CatalogItem | undefined): VatRate =>
  imposedVat ?? item?.vatRate ?? defaultVat;

export function makeLine(
  costing: Costing,
  { part, type, description, extent, euros, origin, item, key }: LineParts,
): DraftLine {
  const line: QuoteLine = {
    id: `${costing.id}-${part}`,
    type,
    description: shorten(description, origin === 'catalogue' || costing.task.wording ? 500 : 160),
    qty: unitsToThousandths(Math.max(extent.value, 0.001)),
    unit: item && origin === 'catalogue' ? item.unit : unitLabel(extent.unit, costing.locale),
    unitPrice: eurosToCents(euros),
    vatRate: vatRateOf(costing, item),
    catalogItemId: item?.id ?? null,
    aiGenerated: true,
    priceOrigin: origin,
    priceBookKey: key ?? null,
    sourceWords: shorten(costing.task.sourceWords, 300),
    workings: shorten(extent.workings, 300),
    assumption: shorten(extent.assumption, 300),
  };
  return { line, costing, missing: extent.missing };
}
