import type { Locale } from '../../text/locale';
import { fold } from '../../text/search';
import type { Task } from '../jobSheet';
import { lazy } from '../lazy';
import { ideasOfWork } from '../priceBook/patterns';
import type { Supply } from '../priceBook/types';
import { workWording } from '../priceBook/wording';
import { isSiteCost, LABOUR, type Work } from '../priceBook/works';
import { areAlikeUnits, type Unit } from '../units';
import { chanceFrom } from '../weigher';
import type { CatalogueIndex, Entry, Search } from './catalogueIndex';
import { isForClientsProduct, likenessClues, unconfirmedIn, VETOES } from './likeness';
import weights from './matchWeights.json';
import { joinMeanings, meaningIn, meaningOf, type Meaning } from './meaning';
import { quantityOf } from './quantity';

const LEAST_CHANCE = 0.3;
// Of two likely items, the plainer is meant: « Déplacement », and not « Déplacement nuit et week-end ».
const COST_OF_UNSAID_WORD = 0.1;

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

// Of the price book's own wordings, so the memory is bounded.
const meaningOfListed = lazy((locale: Locale) => lazy((name: string) => meaningOf(name, locale)));

function isForSupply({ meaning: { subjects } }: Entry, subject: string, task: Meaning): boolean {
  const isInJob = (idea: string) => [subject, 'wall', 'ceiling'].includes(idea) || task.ideas.has(idea);
  return subjects[0]?.idea === subject && subjects.every(({ idea }) => isInJob(idea));
}

/** The user's rate for an hour or a day: the one for this work or this trade, if there are several. */
function rateFor(rates: readonly Entry[], work: Work | null, locale: Locale): Entry | undefined {
  const general = rates.filter((entry) => {
    const its = entry.work;
    return its
      ? its.key === LABOUR || (its.trade === work?.trade && !isSiteCost(its))
      : (isLabourOnly(entry) && entry.meaning.subjects.every(({ kind }) => kind !== 'thing')) ||
          entry.meaning.names.length === 0;
  });
  const trade = fold(work?.trade.name[locale] ?? '').slice(0, 5);
  return (
    rates.find((entry) => work && entry.work === work) ??
    general.find(({ item }) => trade && fold(item.name).includes(trade)) ??
    general.sort((a, b) => a.item.name.length - b.item.name.length)[0]
  );
}

/** Looks in the catalogue for what prices a task: by meaning and compatible unit, never by one shared word. */
export function catalogueFor(
  task: Task,
  work: Work | null,
  index: CatalogueIndex,
  locale: Locale,
  hasWork: (key: string) => boolean,
) {
  // Of « lavabo ou vasque », only what the user said may tell items apart.
  const listed = work ? workWording(work, 'fit', locale).split(', ')[0] : '';
  const name = task.wording
    ? ''
    : ((task.sourceWords ? listed?.replace(/ .* (ou|or) .*/, '') : listed) ?? '');
  const source = task.sourceWords.slice(0, 300);
  const unsaid = [task.wording, ...task.details.split(', ')].filter(
    (words) => !source.toLowerCase().includes(words.toLowerCase()),
  );
  const said = [...unsaid, source].join(' ; ');
  const text = `${name} ; ${said}`;
  const meaning = lazy(() =>
    joinMeanings(
      meaningOfListed(locale)(name),
      task.phrases.length > 0 ? meaningIn(task.phrases, source) : index.meaningOf(said),
    ),
  );
  const ideas = work ? [...ideasOfWork(work)] : [];

  const suits = lazy((unit: Unit | null) => {
    if (unit === 'lot' || (unit && quantityOf(task.measures, unit, work?.shape))) return true;
    if (!work) return task.measures.length === 0 || unit === null;
    return areAlikeUnits(unit, work.unit) || ((unit === 'day' || unit === 'week') && isSiteCost(work));
  });

  const cluesTo = (entry: Entry) => likenessClues(entry, { task, work, said: meaning() });

  /** However its price compares with the estimate. */
  function isPlainlyFor(entry: Entry, clues: readonly string[]): boolean {
    const { hasAlternatives, works } = entry.meaning;
    // « Fixation de cadre ou miroir » is for either.
    if (!work || entry.work !== work) return hasAlternatives && clues.includes('isToldByJob');
    const isForItsSize = clues.some((clue) => /^size:same:(from|upTo)/.test(clue));
    const isForItsSteps = works.length > 1 && works.every(({ key }) => hasWork(key));
    return (
      isForItsSize ||
      isForItsSteps ||
      (!task.wording && entry.item.type !== 'supply' && clues.includes('unsaid:0'))
    );
  }

  function chanceOf(entry: Entry): number {
    if (entry.item.name.length === task.wording.length && fold(entry.item.name) === fold(task.wording))
      return 1;
    const clues = cluesTo(entry);
    if (VETOES.some((veto) => clues.includes(veto))) return 0;
    return Math.max(chanceFrom(weights, clues), isPlainlyFor(entry, clues) ? 0.5 : 0);
  }

  const chanceFor = lazy(chanceOf);
  // An item saved from a line is for that line's work alone.
  const isForTask = (entry: Entry) =>
    (!entry.item.priceBookKey || entry.work === work) && chanceFor(entry) > LEAST_CHANCE;
  const meritOf = lazy(
    (entry: Entry) => chanceFor(entry) - COST_OF_UNSAID_WORD * Math.min(unconfirmedIn(entry, meaning()), 2),
  );
  const find = (search: Search, isWanted: (entry: Entry) => boolean) =>
    index
      .find(search, (entry) => isWanted(entry) && chanceFor(entry) > 0)
      .sort((a, b) => meritOf(b) - meritOf(a))[0];

  const hasNoSupplies = task.scope === 'fitOnly' && (work?.product ?? work?.supplies) !== undefined;
  const findSupply = (search: Omit<Search, 'accepts'>, isWanted: (entry: Entry) => boolean) =>
    index.hasSupplies ? find({ ...search, accepts: ({ type }) => type === 'supply' }, isWanted) : undefined;
  return {
    cluesTo,
    /** The item for the work itself, with or without its supplies. */
    work: () =>
      find(
        { text, ideas, accepts: ({ type }, unit) => (type !== 'supply' || !work) && suits(unit) },
        (entry) => isForTask(entry) && (!hasNoSupplies || canLeaveOutProduct(entry)),
      ),
    product: () => findSupply({ text, ideas }, isForTask),
    supply: (supply: Supply) =>
      findSupply({ text: `${supply[locale]} ${task.details}`, ideas: [] }, (entry) =>
        isForSupply(entry, meaningOfListed(locale)(supply[locale]).subjects[0]?.idea ?? '', meaning()),
      ),
    rate: (unit: 'h' | 'day') => rateFor(index.pricedBy(unit), work, locale),
  };
}

export type TaskCatalogue = ReturnType<typeof catalogueFor>;
