import type { Locale } from '../../text/locale';
import type { Task } from '../jobSheet';
import { lazy } from '../lazy';
import type { Supply } from '../priceBook/types';
import { shortName, workWording } from '../priceBook/wording';
import { isSiteCost, type Work } from '../priceBook/works';
import type { Unit } from '../units';
import type { CatalogueIndex, Entry } from './catalogueIndex';
import { isForWork, isInSameWords, likeness, workOfItem } from './likeness';
import { meaningOf, type Meaning } from './meaning';
import { quantityOf } from './quantity';

const WHOLE_UNITS: readonly (Unit | null)[] = ['u', 'lot', null];

function best(entries: readonly Entry[], task: Meaning, work: Work | null): Entry | undefined {
  const scored = entries.flatMap((entry) => {
    const score = likeness(entry, task);
    return score === null ? [] : [{ entry, score: score + (workOfItem(entry) === work ? 1.5 : 0) }];
  });
  return scored.sort((a, b) => b.score - a.score)[0]?.entry;
}

/** Whether an item's price leaves the product out. */
export function isLabourOnly({ item, meaning: { ideas } }: Entry): boolean {
  if (ideas.has('supply') || (ideas.has('materials') && !ideas.has('fitOnly'))) return false;
  return (
    item.type === 'labour' ||
    item.priceBookKey?.includes(':labour') === true ||
    ideas.has('fitOnly') ||
    ideas.has('labour')
  );
}

/** Looks in the catalogue for what prices a task: by meaning and compatible unit, never by one shared word. */
export function catalogueFor(task: Task, work: Work | null, index: CatalogueIndex, locale: Locale) {
  const name =
    task.wording || (work ? shortName({ ...work, [locale]: workWording(work, 'fit', locale) }, locale) : '');
  const text = [name, task.details, task.sourceWords.slice(0, 300)].join(' ; ');
  const meaning = lazy(() => meaningOf(text, locale));
  const isMeasuredIn = (unit: Unit | null) =>
    unit !== null && quantityOf(task.measures, unit, work?.shape) !== null;
  const suits = (unit: Unit | null) =>
    unit === work?.unit ||
    isMeasuredIn(unit) ||
    unit === 'lot' ||
    (WHOLE_UNITS.includes(unit) && WHOLE_UNITS.includes(work?.unit ?? null)) ||
    (!work && task.measures.length === 0) ||
    ((unit === 'day' || unit === 'week') && isSiteCost(work));
  const isForTask = (entry: Entry) =>
    work
      ? isForWork(entry, work, meaning())
      : isInSameWords(entry, meaning()) &&
        meaning()
          .subjects.slice(0, 1)
          .every(({ idea }) => entry.meaning.ideas.has(idea)) &&
        !workOfItem(entry);
  const find = (
    words: string,
    accepts: Parameters<CatalogueIndex['closestTo']>[1],
    isWanted: (entry: Entry) => boolean,
  ) => {
    const entries = index.isEmpty ? [] : index.closestTo(words, accepts).filter(isWanted);
    return entries.length > 0 ? best(entries, meaning(), work) : undefined;
  };

  return {
    /** The item for the work itself, with or without its supplies. */
    work: () =>
      find(
        text,
        ({ type }, unit) => (type !== 'supply' || !work) && suits(unit),
        (entry) =>
          isForTask(entry) &&
          (task.scope !== 'fitOnly' ||
            !(work?.product ?? work?.supplies) ||
            isLabourOnly(entry) ||
            (!entry.meaning.ideas.has('supply') &&
              !/pos[ée]e?s?\W*$|fitted|installed/.test(entry.item.name) &&
              ['fit', 'hang', 'assemble'].some((idea) => entry.meaning.ideas.has(idea)))),
      ),

    product: () => find(text, ({ type }) => type === 'supply', isForTask),

    supply: (supply: Supply) => {
      const subject = lazy(() => meaningOf(supply[locale], locale).subjects[0]?.idea);
      return find(
        `${supply[locale]} ${task.details}`,
        ({ type }) => type === 'supply',
        (entry) =>
          subject() !== undefined &&
          entry.meaning.subjects[0]?.idea === subject() &&
          entry.meaning.subjects
            .slice(1)
            .every(
              ({ idea }) =>
                meaning().ideas.has(idea) || idea === subject() || idea === 'wall' || idea === 'ceiling',
            ),
      );
    },

    /** The user's rate for an hour or a day: the one for this work or trade if there are several. */
    rate: (unit: 'h' | 'day') => {
      const trade = work?.trade.name[locale].slice(0, 5).toLowerCase() ?? '';
      const rates = index
        .pricedBy(unit)
        .filter((entry) => !['urgent'].some((idea) => entry.meaning.ideas.has(idea)));
      const general = rates.filter(
        (entry) =>
          ((entry.meaning.ideas.has('labour') ||
            entry.meaning.words.size === 0 ||
            entry.item.type === 'labour') &&
            (workOfItem(entry)?.trade ?? work?.trade) === work?.trade) ||
          entry.item.priceBookKey?.startsWith('site.labour'),
      );
      return (
        rates.find((entry) => work && workOfItem(entry) === work) ??
        general.find(({ item }) => trade && item.name.toLowerCase().includes(trade)) ??
        general.sort((a, b) => a.meaning.words.size - b.meaning.words.size)[0]
      );
    },
  };
}

export type TaskCatalogue = ReturnType<typeof catalogueFor>;
