import { PLAIN_ACTIONS, SURFACES } from '../language/ideaClasses';
import { kindOfIdea } from '../language/lexicon';
import { allInPrice, type Work } from '../priceBook/works';
import { coveredBy, ideasOfWork, patternsOf } from '../priceBook/patterns';
import { gap } from '../reading/term';
import { areAlikeUnits } from '../units';
import type { Entry } from './catalogueIndex';
import { isSaidIn, type Meaning } from './meaning';

/** Doing one of these to a thing is never doing another, nor fitting it. */
const OPERATIONS = ['remove', 'repair', 'clean', 'paint', 'service', 'move'];

// As a gap: the price of a more general work is within a factor of 1.8.
const SIMILAR_PRICE = 0.59;

function isSameOperation(entry: Entry, work: Work, task: Meaning): boolean {
  const { ideas } = entry.meaning;
  const its = entry.work;
  return OPERATIONS.every((action) => {
    if (ideas.has(action) && !(its && coveredBy(its).has(action))) return ideasOfWork(work).has(action);
    // Replacing a slate is repairing it.
    const isImplied =
      action === 'repair' &&
      (ideas.has('replace') || ideas.has('adjust')) &&
      !(its?.product && its.unit === work.unit);
    return isImplied || !(ideasOfWork(work).has(action) && task.ideas.has(action) && !work.product);
  });
}

const isInJob = (idea: string, work: Work, task: Meaning) =>
  task.ideas.has(idea) || idea === work.trade.surface || PLAIN_ACTIONS.has(idea) || coveredBy(work).has(idea);

/** An adjective counts only if it makes another work of the item, as « bois » does of a fence. */
function saysNoMore(entry: Entry, work: Work, task: Meaning): boolean {
  const its = entry.work;
  const counts = (idea: string) =>
    ['thing', 'action', 'state'].includes(kindOfIdea(idea) ?? '') ||
    (its?.product !== undefined && ideasOfWork(its).has(idea) && !ideasOfWork(work).has(idea));
  return [...entry.meaning.ideas].every((idea) => isInJob(idea, work, task) || !counts(idea));
}

function costsAbout({ item }: Entry, its: Work, work: Work): boolean {
  if (its.unit !== work.unit) return its.trade === work.trade;
  return (
    (item.type === 'labour' ? gap(its.labour, work.labour) : gap(allInPrice(its), allInPrice(work))) <
    SIMILAR_PRICE
  );
}

/** "Paint labour" for a ceiling: the item names the work, less precisely. */
function isGeneralForm(entry: Entry, work: Work, task: Meaning): boolean {
  const subjects = entry.meaning.subjects.map(({ idea }) => idea);
  const named = subjects.filter((idea) => ideasOfWork(work).has(idea) || idea === work.trade.surface);
  const isAboutIt = named.some(
    (idea) => named.length === subjects.length || !(SURFACES.has(idea) || OPERATIONS.includes(idea)),
  );
  const its = entry.work;
  return (
    isAboutIt &&
    saysNoMore(entry, work, task) &&
    (its ? costsAbout(entry, its, work) : entry.unit === work.unit && !entry.meaning.ideas.has(''))
  );
}

/** « Retrait d'ancien isolant » for taking out glass wool: a trade's removal that names no other product. */
function isGeneralRemoval(entry: Entry, work: Work, task: Meaning): boolean {
  const its = entry.work;
  if (!its || !work.removes || its.removes || its.trade !== work.trade || entry.unit !== work.unit)
    return false;
  return [...ideasOfWork(its)].some(
    (idea) => idea !== 'remove' && !SURFACES.has(idea) && task.ideas.has(idea),
  );
}

/** A dry lining for internal wall insulation: kindred work, with the same material named. */
function isKindred(entry: Entry, work: Work, task: Meaning): boolean {
  const its = entry.work;
  const shared = entry.meaning.subjects.filter(({ idea }) => task.ideas.has(idea));
  if (!its || its.shape !== work.shape || shared.length < 2) return false;
  return (
    shared.some(({ idea }) => coveredBy(its).has(idea)) &&
    saysNoMore(entry, work, task) &&
    costsAbout(entry, its, work)
  );
}

/**
 * « Préparation du sol » is a gardener's or a tiler's, and « Couvertine » a mason's or a roofer's. A name that
 * alone reads as nothing sure is read in the light of the job.
 */
function isToldByJob(entry: Entry, work: Work, task: Meaning): boolean {
  const { ideas, subjects, names, works, hasAlternatives } = entry.meaning;
  const its = entry.work;
  const isOneOfSeveral = hasAlternatives || (work.unit === 'u' && works.includes(work));
  const isSure = its?.trade === work.trade && areAlikeUnits(entry.unit, its.unit) && !isOneOfSeveral;
  const hasHead = patternsOf(work).some(([head]) =>
    head?.ideas.some((idea) => ideas.has(idea) && !SURFACES.has(idea) && !PLAIN_ACTIONS.has(idea)),
  );
  const others = subjects.filter(
    ({ idea }) => !SURFACES.has(idea) && !ideasOfWork(work).has(idea) && !isInJob(idea, work, task),
  );
  const hasSameName =
    names[0] !== undefined &&
    task.words.has(names[0].stem) &&
    others.length <= 1 &&
    !OPERATIONS.includes(names[0].idea);
  return !isSure && ((hasHead && (others.length === 0 || hasAlternatives)) || hasSameName);
}

/** « Mur en blocs à bancher » for « un mur de soutènement en blocs à bancher »: the user said the item's whole name. */
function isCalledByName({ meaning }: Entry, task: Meaning): boolean {
  const title = meaning.names.filter(({ isInTitle }) => isInTitle);
  const isSaid = title.every(({ parts }) => parts.every((stem) => task.words.has(stem)));
  return isSaid && title.flatMap(({ parts }) => parts).length > 1;
}

/** For work outside the price book: most of the item's name was said, and more than one word unless it has no other. */
function isInSameWords(entry: Entry, task: Meaning): boolean {
  const { meaning } = entry;
  const shared = meaning.names.filter((name) => name.parts.length > 0 && isSaidIn(task, name));
  const missing = meaning.names.filter(
    (name) => name.isInTitle && !shared.includes(name) && !SURFACES.has(name.idea),
  );
  const asked = task.subjects[0]?.idea;
  const isOtherOperation = OPERATIONS.some((action) =>
    meaning.ideas.has(action) ? !task.ideas.has(action) : action === asked,
  );
  const isOtherThing =
    meaning.subjects.some(({ idea }) => !task.ideas.has(idea) && !SURFACES.has(idea)) ||
    (asked !== undefined && !meaning.ideas.has(asked) && meaning.works.length > 0);
  const isAboutIt = task.names.slice(0, 2).some((name) => isSaidIn(meaning, name));
  if (!isOtherOperation && task.names[0]?.stem === meaning.names[0]?.parts[0] && isCalledByName(entry, task))
    return true;
  if ((isOtherOperation || isOtherThing) && !meaning.hasAlternatives) return false;
  if (shared.length > 1) return shared.length > missing.length;
  return shared[0] !== undefined && missing.length === 0 && isAboutIt;
}

export const OTHER_OPERATION = 'otherOperation';

/** « Pose de bloc-porte » for painting one. */
const isFittingForUpkeep = (entry: Entry, work: Work, task: Meaning) =>
  entry.item.type !== 'supply' &&
  entry.meaning.subjects.every(({ kind }) => kind === 'thing') &&
  entry.meaning.ideas.has('fit') &&
  !work.product &&
  entry.work?.product !== undefined &&
  !isSameOperation(entry, work, task);

const KINSHIPS_OF_WORDS = Object.entries({ isCalledByName, isInSameWords });
const KINSHIPS_OF_WORK = Object.entries({
  [OTHER_OPERATION]: isFittingForUpkeep,
  isSameOperation,
  isGeneralForm,
  isKindred,
  isGeneralRemoval,
  isToldByJob,
});

/** The ways in which an item may be for a task's work, whatever its wording. */
export const kinshipsOf = (entry: Entry, work: Work | null, task: Meaning): string[] =>
  [
    ...KINSHIPS_OF_WORDS.filter(([, holds]) => holds(entry, task)),
    ...KINSHIPS_OF_WORK.filter(([, holds]) => work && work !== entry.work && holds(entry, work, task)),
  ].map(([kinship]) => kinship);
