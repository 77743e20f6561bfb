import { LIMITS } from '../limits';
import type { VatRate } from '../money/amounts';
import type { VatMode } from '../money/totals';
import type { CatalogItem } from '../records/catalogItem';
import type { QuoteLine } from '../records/quoteLine';
import type { Locale } from '../text/locale';
import type { JobSheet } from './jobSheet';
import { phrasing } from './phrasing';
import { uncapitalise } from './priceBook/wording';
import { MATERIALS, workOf } from './priceBook/works';
import { indexCatalogue, type Entry } from './pricing/catalogueIndex';
import type { Costing, DraftLine } from './pricing/line';
import { catalogueFor } from './pricing/matchCatalogue';
import { measureQuestions, nameOfTask } from './pricing/questions';
import { sizeQuestionId, slugOf } from './pricing/sizeQuestions';
import { itemFor, taskLines } from './pricing/taskLines';
import { titleOf } from './pricing/title';
import { usualQuantities } from './pricing/usualQuantities';
import { shorten } from './reading/ownWords';
import type { Unit } from './units';

export interface PricingContext {
  catalogue: readonly CatalogItem[];
  defaultVat: VatRate;
  vatMode: VatMode;
  locale: Locale;
}

/** A text that is no job gives no lines. */
export interface Draft extends Omit<JobSheet, 'tasks' | 'vatRate' | 'unusedFigures' | 'doubtfulWork'> {
  lines: QuoteLine[];
  assumptions: string[];
}

const MOST_QUESTIONS = 3;
const LONGEST_QUOTATION = 200;
const FALLBACK_QUANTITIES: Partial<Record<Unit, number>> = { m2: 20, m: 10, m3: 3, u: 3, h: 4 };

function costingsOf(
  { tasks, vatRate }: JobSheet,
  { catalogue, defaultVat, vatMode, locale }: PricingContext,
): Costing[] {
  const index = indexCatalogue(tasks.length > 0 ? catalogue : [], locale);
  const usual = usualQuantities(tasks, locale);
  const hasWork = (key: string | undefined) =>
    tasks.some(({ workKey, isPart }) => workKey === key && !isPart);
  const seen = new Map<string, number>();
  return tasks.map((task) => {
    const work = workOf(task.workKey);
    // An id depends only on the same work earlier in the sheet, so answers and additions leave it unchanged.
    const name = slugOf(work?.key ?? task.wording) || 'task';
    seen.set(name, (seen.get(name) ?? 0) + 1);
    return {
      id: `${name}-${seen.get(name)}`,
      task,
      work,
      locale,
      index,
      catalogue: catalogueFor(task, work, index, locale, hasWork),
      imposedVat: vatMode === 'exempt' ? 0 : (task.vatRate ?? vatRate),
      defaultVat,
      hasWork,
      usual: (unit) => usual.get(sizeQuestionId(task, unit)) ?? FALLBACK_QUANTITIES[unit] ?? 1,
    };
  });
}

/** An item such as « ponçage + vernis » pays for the step beside the task that it prices. */
function isPaidByNeighbour(
  position: number,
  costings: readonly Costing[],
  entries: readonly (Entry | undefined)[],
): boolean {
  const own = costings[position];
  if (!own?.work || own.task.price) return false;
  const { work, task } = own;
  let whole = position;
  while (costings[whole]?.task.isPart) whole -= 1;
  if (task.isPart && (!entries[position] || !entries[whole] || entries[position] === entries[whole]))
    return true;
  return [-2, -1, 1, 2].some((offset) => {
    const neighbour = costings[position + offset];
    const entry = entries[position + offset];
    if (!neighbour || !entry || neighbour.task.price || neighbour.work === work || entry.item.priceBookKey)
      return false;
    const isElsewhere = task.place && neighbour.task.place && task.place !== neighbour.task.place;
    const isSameItemEarlier = entries[position]?.item === entry.item && offset > 0;
    return (
      !isElsewhere &&
      !isSameItemEarlier &&
      [...entry.meaning.works, ...entry.meaning.includedWorks].includes(work)
    );
  });
}

/** A second tub of the same paint says what it is for. */
function withDistinctSupplies(lines: readonly DraftLine[]): QuoteLine[] {
  const firstUses = new Map<string, Costing['work']>();
  return lines.map(({ line, costing: { work, task, locale } }) => {
    if (line.type !== 'supply') return line;
    if (!firstUses.has(line.description)) firstUses.set(line.description, work);
    if (firstUses.get(line.description) === work) return line;
    return {
      ...line,
      description: shorten(`${line.description} (${uncapitalise(nameOfTask(task, locale))})`, 500),
    };
  });
}

/** Turns a job sheet from either reader into priced lines, questions and assumptions. */
export function priceJob(sheet: JobSheet, context: PricingContext): Draft {
  const { tasks, vatRate: _vatRate, unusedFigures, doubtfulWork, ...about } = sheet;
  const { locale } = context;
  const costings = costingsOf(sheet, context);
  const entries = costings.map((costing) =>
    itemFor(costing, costing.index.withId(costing.task.catalogItemId)),
  );
  const hasMaterialsLine = tasks.some(
    ({ workKey, scope, price }) => workKey === MATERIALS || (scope === 'supplyOnly' && price?.per === 'lot'),
  );
  const lines = costings.flatMap((costing, position) =>
    isPaidByNeighbour(position, costings, entries)
      ? []
      : taskLines(costing, entries[position], hasMaterialsLine),
  );
  const assumptions = lines
    .filter(({ line }) => line.assumption)
    .map(({ line, costing }) =>
      shorten(`${nameOfTask(costing.task, locale) || phrasing(locale).otherWork} – ${line.assumption}`, 300),
    );
  const unused = [
    ...doubtfulWork.map((words) => phrasing(locale).doubtfulWork(shorten(words, LONGEST_QUOTATION))),
    ...unusedFigures.map((words) => phrasing(locale).unusedFigure(shorten(words, LONGEST_QUOTATION))),
  ];
  // A question about a photo is the only way that the photo counts, so one keeps its place.
  const onMeasures = measureQuestions(lines).slice(0, MOST_QUESTIONS - Math.min(sheet.questions.length, 1));
  return {
    ...about,
    title: shorten(sheet.title || titleOf(lines, locale), 200),
    lines: withDistinctSupplies(lines),
    assumptions: [...new Set([...unused, ...assumptions])].slice(0, LIMITS.quoteLines),
    questions: lines.length > 0 ? [...onMeasures, ...sheet.questions].slice(0, MOST_QUESTIONS) : [],
  };
}
