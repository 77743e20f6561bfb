import { eurosToCents } from '../money/amounts';
import { formatMoney } from '../money/format';
import type { Locale } from '../text/locale';
import type { Task } from './jobSheet';
import { workOf } from './priceBook/works';
import { quantityText, unitOfTask } from './pricing/line';
import { quantityOf } from './pricing/quantity';
import { nameOfTask } from './pricing/questions';
import { openText } from './openText';
import { readByRules } from './reading/readByRules';

export interface UnderstoodTask {
  /** Stays the same as the text grows. */
  id: string;
  label: string;
  /** May be empty. */
  place: string;
  /** « 35 m² », or empty while none has been said. */
  measure: string;
}

function measureOf(task: Task, locale: Locale): string {
  const work = workOf(task.workKey);
  const unit = unitOfTask({ task, work });
  const quantity = unit && quantityOf(task.measures, unit, work?.shape);
  if (unit && quantity)
    return (unit === 'u' ? '× ' : '') + quantityText(Number(quantity.value.toFixed(2)), unit, locale);
  return task.price?.per === 'lot' ? formatMoney(eurosToCents(task.price.euros), locale) : '';
}

/** The tasks and measures in a text so far, by the rules alone: cheap enough for a phone to run while the user talks or types. */
export function understand(text: string, locale: Locale): UnderstoodTask[] {
  return readByRules(openText(text, { locale, clients: [] }).scan, locale)
    .tasks.filter(({ isPart }) => !isPart)
    .filter(
      ({ scope, sourceWords }, index, tasks) =>
        scope !== 'supplyOnly' ||
        ![tasks[index - 1], tasks[index + 1]].some((other) => other?.sourceWords === sourceWords),
    )
    .map((task, index) => ({
      id: String(index),
      label: nameOfTask(task, locale),
      place: task.place,
      measure: measureOf(task, locale),
    }));
}
