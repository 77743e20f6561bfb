import { fold } from '../../text/search';
import { PLAIN_ACTIONS, SURFACES } from '../language/buildingWords';
import { kindOfIdea } from '../language/lexicon';
import { allInPrice, isSiteCost, workOf, type Work } from '../priceBook/works';
import { coveredBy, patternsOf } from '../reading/matchWork';
import type { Entry } from './catalogueIndex';
import type { Meaning } from './meaning';

/** A product is one of each of these at most. */
const RIVALS = [
  'wood manMade pvc aluminium metal zinc copper composite stone castIron',
  'electric gas fuelOil pellet solar wood',
  'electric manual',
  'sliding hinged',
  'glued floating nailed',
  'double single',
  'outdoor indoor',
  'recessed surfaceMounted',
  'wall ceiling floor facade',
].map((ideas) => ideas.split(' '));

/** Dearer variants: an item for one of them doesn't price the plain work. */
const VARIANTS = [
  'double',
  'smart',
  'herringbone',
  'diagonal',
  'moistureProof',
  'acoustic',
  'fireproof',
  'decorative',
];

const UP_TO = /jusqu|up to|max|moins de|less than|under|inferieur|[<≤]/;
const FROM =
  /et plus|plus de|au[- ]dela|a partir|superieur|over|above|and up|more than|or more|or larger|[>≥]|\d\s?\+/;

const countOf = <Value>(values: Iterable<Value>, test: (value: Value) => boolean) =>
  [...values].filter(test).length;

/** How well an item's sizes suit the task's, or `null` if one contradicts them. */
function figureScore({ item, meaning }: Entry, task: Meaning): number | null {
  const name = fold(item.name);
  let score = 0;
  for (const [kind, limits] of meaning.figures) {
    const said = task.figures.get(kind);
    const [least, most] = [
      UP_TO.test(name) ? 0 : Math.min(...limits),
      FROM.test(name) ? Infinity : Math.max(...limits),
    ];
    const isPackSize = item.type === 'supply' && (kind === 'm2' || kind === 'length');
    if (!said || isPackSize) score -= FROM.test(name) ? 0.5 : 0.2;
    else if (said.some((value) => value >= least * 0.97 && value <= most * 1.03)) score += 2;
    else return null;
  }
  return score;
}

/** How alike an item and a task are in their details, or `null` if they differ in one that sets the price. */
export function likeness(entry: Entry, task: Meaning): number | null {
  const { ideas, words, unknownWords } = entry.meaning;
  const isRival = RIVALS.some((rivals) => {
    const [its, wanted] = [
      rivals.filter((idea) => ideas.has(idea)),
      rivals.filter((idea) => task.ideas.has(idea)),
    ];
    return its.length > 0 && wanted.length > 0 && !its.some((idea) => wanted.includes(idea));
  });
  const figures = figureScore(entry, task);
  if (isRival || figures === null || VARIANTS.some((idea) => ideas.has(idea) && !task.ideas.has(idea)))
    return null;

  const telling = [...ideas].filter((idea) => kindOfIdea(idea) && idea !== 'named');
  const shared = countOf(telling, (idea) => task.ideas.has(idea));
  const strange = countOf(unknownWords, (word) => !task.words.has(word));
  if (strange > shared + 1) return null;
  const unasked = countOf(telling, (idea) => !task.ideas.has(idea) && !PLAIN_ACTIONS.has(idea));
  const qualities = countOf(
    telling,
    (idea) => task.ideas.has(idea) && kindOfIdea(idea) !== 'thing' && !PLAIN_ACTIONS.has(idea),
  );
  return (
    figures +
    shared +
    qualities +
    countOf(words, (word) => task.words.has(word)) / 2 -
    0.7 * unasked -
    strange
  );
}

/** The work that an item prices. In « ponçage + vernis » it is the last step, which includes the others. */
export function workOfItem({ item, unit, meaning }: Entry): Work | null {
  const steps = meaning.works.filter((work) => work.unit === unit && !isSiteCost(work));
  return (
    workOf(item.priceBookKey?.split(':')[0] ?? null) ??
    steps.find(({ product }) => product) ??
    (unit === 'u' ? steps[0] : steps.at(-1)) ??
    meaning.works[0] ??
    null
  );
}

const OPERATIONS = ['remove', 'repair', 'clean', 'paint', 'service', 'move'];

/** Whether an item is for this work: the same, or a more general form of it, as "Paint labour" is for a ceiling. */
export function isForWork(entry: Entry, work: Work, task: Meaning): boolean {
  const its = workOfItem(entry);
  if (its === work) return true;
  const { ideas, subjects } = entry.meaning;
  // « Préparation du sol » is a gardener's or a tiler's, depending on the job.
  const readsAsIt = patternsOf(work).some((slots) => {
    const said = slots
      .filter(({ nearby }) => !nearby)
      .map((slot) => slot.ideas.find((idea) => ideas.has(idea)));
    return (
      slots.some(({ nearby }) => nearby) &&
      said.every(Boolean) &&
      subjects.every(({ idea }) => said.includes(idea))
    );
  });
  if (readsAsIt && entry.unit === work.unit && !entry.item.priceBookKey && !its?.product && !its?.supplies)
    return true;
  const named = new Set([...work.when.split(/[ ,|]+/), work.trade.surface]);
  const isAboutIt =
    subjects.some(({ idea }) => !SURFACES.has(idea) && !OPERATIONS.includes(idea) && named.has(idea)) ||
    (subjects.length > 0 && subjects.every(({ idea }) => named.has(idea)));
  const isSameOperation = OPERATIONS.every((action) =>
    ideas.has(action) && !its?.covers?.includes(action)
      ? named.has(action)
      : !(named.has(action) && task.ideas.has(action) && !work.product),
  );
  const saysNoMore = [...ideas].every(
    (idea) =>
      task.ideas.has(idea) ||
      idea === work.trade.surface ||
      PLAIN_ACTIONS.has(idea) ||
      coveredBy(work).has(idea) ||
      !['thing', 'action', 'state'].includes(kindOfIdea(idea) ?? ''),
  );
  const isGeneralForm = !entry.item.priceBookKey && isAboutIt && isSameOperation && saysNoMore;
  if (!its)
    return isInSameWords(entry, task) || (isGeneralForm && entry.unit === work.unit && !ideas.has(''));
  const ratio = entry.item.type === 'labour' ? its.labour / work.labour : allInPrice(its) / allInPrice(work);
  // Kindred work, such as a dry lining and internal wall insulation, with the same material named.
  const isKindred =
    !entry.item.priceBookKey &&
    isSameOperation &&
    saysNoMore &&
    its.shape === work.shape &&
    subjects.some(({ idea }) => task.ideas.has(idea) && coveredBy(its).has(idea)) &&
    countOf(subjects, ({ idea }) => task.ideas.has(idea)) > 1;
  return (
    (isGeneralForm || isKindred) &&
    (its.unit === work.unit ? ratio > 0.55 && ratio < 1.8 : its.trade === work.trade)
  );
}

/** For work outside the price book: most of the item's words were said, and more than one unless it has no other. */
export function isInSameWords({ meaning }: Entry, task: Meaning): boolean {
  const shared = countOf(meaning.words, (word) => task.words.has(word));
  const isAboutIt =
    meaning.subjects.every(({ idea }) => task.ideas.has(idea)) &&
    (meaning.unknownWords.size === 0 ||
      countOf(meaning.unknownWords, (word) => task.words.has(word)) * 2 >= meaning.unknownWords.size);
  const plain =
    countOf(meaning.ideas, (idea) => PLAIN_ACTIONS.has(idea) && !task.ideas.has(idea)) > 0 ? 1 : 0;
  const size = meaning.words.size - plain;
  return (
    isAboutIt &&
    shared >= 0.6 * size &&
    (shared > 1 || (shared === 1 && meaning.unknownWords.size === 1 && task.unknownWords.size <= 2))
  );
}
