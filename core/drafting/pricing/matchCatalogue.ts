import type { Locale } from '../../text/locale';
import { fold } from '../../text/search';
import type { Scope, Task } from '../jobSheet';
import { lazy } from '../lazy';
import type { Supply } from '../priceBook/types';
import { workWording } from '../priceBook/wording';
import { isSiteCost, LABOUR, type Work } from '../priceBook/works';
import type { Unit } from '../units';
import type { CatalogueIndex, Entry, Search } from './catalogueIndex';
import { likeness } from './likeness';
import { meaningOf, type Meaning } from './meaning';
import { quantityOf } from './quantity';
import {
  areAlikeUnits,
  hasBelievablePrice,
  ideasOfWork,
  isCalledByName,
  isForWork,
  isInSameWords,
  priceGap,
  workOfItem,
} from './sameWork';

// Added to an item's likeness.
const BONUSES = { sameWork: 3, calledByName: 2, otherSupplier: -3 };

function scoreOf(entry: Entry, task: Meaning, work: Work | null, scope: Scope): number | null {
  const score = likeness(entry, task);
  // With more against it than for it, only its price can vouch for an item.
  if (score === null || (score < 0 && !(work && hasBelievablePrice(entry, work)))) return null;
  if (!work) return score;
  // A "loft hatch with ladder" at three times the price is no mere hatch.
  const hasExtras = entry.meaning.subjects.some(
    ({ idea, kind }) => kind === 'thing' && !task.ideas.has(idea),
  );
  if (hasExtras && entry.unit === work.unit && !hasBelievablePrice(entry, work)) return null;
  // Where the words don't tell two items apart, the one at the ordinary price is the ordinary one.
  const oddness = entry.unit === work.unit ? Math.min(priceGap(entry, work), 1) / 4 : 0.25;
  const kinship =
    workOfItem(entry) === work ? BONUSES.sameWork : isCalledByName(entry, task) ? BONUSES.calledByName : 0;
  const isOtherSupplier = isForClientsProduct(entry.meaning) && scope !== 'fitOnly';
  return score - oddness + kinship + (isOtherSupplier ? BONUSES.otherSupplier : 0);
}

function best(entries: readonly Entry[], scoreFor: (entry: Entry) => number | null): Entry | undefined {
  const scored = entries.flatMap((entry) => {
    const score = scoreFor(entry);
    return score === null ? [] : [{ entry, score }];
  });
  return scored.sort((a, b) => b.score - a.score || a.entry.item.name.length - b.entry.item.name.length)[0]
    ?.entry;
}

/** « Pose de mitigeur (fourni par le client) » */
const isForClientsProduct = ({ ideas }: Meaning) => ideas.has('clientSupplies') || ideas.has('client');

/** Whether an item's price leaves the product out. */
export function isLabourOnly({ item, meaning }: Entry): boolean {
  const { ideas } = meaning;
  if (isForClientsProduct(meaning)) return true;
  if (ideas.has('supply') || (ideas.has('materials') && !ideas.has('fitOnly'))) return false;
  return (
    item.type === 'labour' ||
    item.priceBookKey?.includes(':labour') === true ||
    ideas.has('fitOnly') ||
    ideas.has('labour')
  );
}

/** « Pose de… » can price a product that the client brings; « … fourni posé » cannot. */
function canLeaveOutProduct(entry: Entry): boolean {
  const { ideas } = entry.meaning;
  const namesFitting =
    /^(pose|install|montage|fixation|raccordement|fit|fix|lay|hang|mount|assembl|connect)|(ing|ion|assembly)(,|$)/i.test(
      entry.item.name,
    );
  return isLabourOnly(entry) || (namesFitting && !ideas.has('supply'));
}

const subjectOfSupply = lazy((locale: Locale) =>
  lazy((name: string) => meaningOf(name, locale).subjects[0]?.idea ?? ''),
);

function isForSupply({ meaning: { subjects } }: Entry, subject: string, task: Meaning): boolean {
  const isInJob = (idea: string) => [subject, 'wall', 'ceiling'].includes(idea) || task.ideas.has(idea);
  return subjects[0]?.idea === subject && subjects.every(({ idea }) => isInJob(idea));
}

/** The user's rate for an hour or a day: the one for this work or this trade, if there are several. */
function rateFor(rates: readonly Entry[], work: Work | null, locale: Locale): Entry | undefined {
  const general = rates.filter((entry) => {
    const its = workOfItem(entry);
    return its
      ? its.key === LABOUR || (its.trade === work?.trade && !isSiteCost(its))
      : isLabourOnly(entry) || entry.meaning.names.length === 0;
  });
  const trade = fold(work?.trade.name[locale] ?? '').slice(0, 5);
  return (
    rates.find((entry) => work && workOfItem(entry) === work) ??
    general.find(({ item }) => trade && fold(item.name).includes(trade)) ??
    general.sort((a, b) => a.item.name.length - b.item.name.length)[0]
  );
}

/** Looks in the catalogue for what prices a task: by meaning and compatible unit, never by one shared word. */
export function catalogueFor(task: Task, work: Work | null, index: CatalogueIndex, locale: Locale) {
  // Of « lavabo ou vasque », only what the user said may tell items apart.
  const listed = work ? workWording(work, 'fit', locale).split(', ')[0] : '';
  const name = task.wording || (task.sourceWords ? listed?.replace(/ .* (ou|or) .*/, '') : listed);
  const source = task.sourceWords.slice(0, 300);
  const text = [
    name,
    task.details
      .split(', ')
      .filter((detail) => !source.includes(detail))
      .join(', '),
    source,
  ].join(' ; ');
  const meaning = () => index.meaningOf(text);
  const ideas = work ? [...ideasOfWork(work)] : [];

  const suits = lazy((unit: Unit | null) => {
    if (unit === 'lot' || (unit && quantityOf(task.measures, unit, work?.shape))) return true;
    if (!work) return task.measures.length === 0 || unit === null;
    return areAlikeUnits(unit, work.unit) || ((unit === 'day' || unit === 'week') && isSiteCost(work));
  });

  function isForTask(entry: Entry): boolean {
    if (work && isForWork(entry, work, meaning())) return true;
    return (
      task.wording !== '' && (isInSameWords(entry, meaning()) || fold(entry.item.name) === fold(task.wording))
    );
  }

  function find(search: Search, isWanted: (entry: Entry) => boolean) {
    const scoreFor = lazy((entry: Entry) =>
      isWanted(entry) ? scoreOf(entry, meaning(), work, task.scope) : null,
    );
    return best(
      index.find(search, (entry) => scoreFor(entry) !== null),
      scoreFor,
    );
  }

  const hasNoSupplies = task.scope === 'fitOnly' && (work?.product ?? work?.supplies) !== undefined;
  const findSupply = (search: Omit<Search, 'accepts'>, isWanted: (entry: Entry) => boolean) =>
    index.hasSupplies ? find({ ...search, accepts: ({ type }) => type === 'supply' }, isWanted) : undefined;
  return {
    /** The item for the work itself, with or without its supplies. */
    work: () =>
      find(
        { text, ideas, accepts: ({ type }, unit) => (type !== 'supply' || !work) && suits(unit) },
        (entry) => isForTask(entry) && (!hasNoSupplies || canLeaveOutProduct(entry)),
      ),
    product: () => findSupply({ text, ideas }, isForTask),
    supply: (supply: Supply) =>
      findSupply({ text: `${supply[locale]} ${task.details}`, ideas: [] }, (entry) =>
        isForSupply(entry, subjectOfSupply(locale)(supply[locale]), meaning()),
      ),
    rate: (unit: 'h' | 'day') => rateFor(index.pricedBy(unit), work, locale),
  };
}

export type TaskCatalogue = ReturnType<typeof catalogueFor>;
