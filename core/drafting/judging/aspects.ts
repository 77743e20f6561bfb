import type { Scope, Task } from '../jobSheet';
import { workOf } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { unitOfTask } from '../pricing/line';

/** The quantity that a task would be priced by, or `null` if one would be assumed. */
export function extentOf(task: Task): number | null {
  const { measures, price, isSeveral, isUncounted } = task;
  const work = workOf(task.workKey);
  const unit = price && price.per !== 'lot' ? price.per : (unitOfTask({ task, work }) ?? work?.unit ?? 'u');
  const isOne = unit === 'lot' || (unit === 'u' && !isSeveral && !isUncounted);
  return quantityOf(measures, unit, work?.shape)?.value ?? (isOne ? 1 : null);
}

function priceOf(task: Task): string {
  const { price } = task;
  return price
    ? [price.euros, price.per === 'u' && extentOf(task) === 1 ? 'lot' : price.per, price.includesVat].join()
    : '';
}

/** Who supplies makes no difference to work that needs nothing. */
function scopeOf({ scope, workKey }: Task): Scope {
  const work = workOf(workKey);
  return scope === 'fitOnly' && !(work?.product ?? work?.supplies) ? 'supplyAndFit' : scope;
}

/** The ways in which two readings of one task can differ: what is compared, and the fields that go with it. */
export const ASPECTS = {
  work: {
    of: ({ workKey, wording }: Task) => `${workKey}${wording}`,
    fields: ['workKey', 'wording', 'details', 'includes', 'replaces', 'sourceWords', 'phrases'],
  },
  extent: {
    of: (task: Task) => extentOf(task)?.toFixed(1),
    fields: ['measures', 'assumption', 'isSeveral', 'isUncounted'],
  },
  price: { of: priceOf, fields: ['price'] },
  scope: { of: scopeOf, fields: ['scope'] },
} satisfies Record<string, { of: (task: Task) => unknown; fields: (keyof Task)[] }>;

export type Aspect = keyof typeof ASPECTS;

export const differences = (one: Task, other: Task): Aspect[] =>
  (Object.keys(ASPECTS) as Aspect[]).filter(
    (aspect) => ASPECTS[aspect].of(one) !== ASPECTS[aspect].of(other),
  );

export function withAspects(task: Task, other: Task, aspects: readonly Aspect[]): Task {
  const taken = aspects.flatMap((aspect) => ASPECTS[aspect].fields.map((field) => [field, other[field]]));
  const mixed: Task = { ...task, ...Object.fromEntries(taken) };
  // How dimensions are taken was decided for the other's kind of work.
  if (mixed.workKey !== other.workKey)
    mixed.measures = mixed.measures.map(({ goesRound: _, ...measure }) => measure);
  return mixed;
}
