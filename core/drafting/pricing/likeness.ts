import { fold } from '../../text/search';
import { PLAIN_ACTIONS, SURFACES } from '../language/buildingWords';
import { kindOfIdea } from '../language/lexicon';
import { allInPrice, isSiteCost, workOf, type Work } from '../priceBook/works';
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
  if (strange > shared) return null;
  const unasked = countOf(telling, (idea) => !task.ideas.has(idea) && !PLAIN_ACTIONS.has(idea));
  return figures + shared + countOf(words, (word) => task.words.has(word)) / 2 - 0.7 * unasked - strange;
}

/** The work that an item prices. In « ponçage + vernis » it is the last step, which includes the others. */
export function workOfItem({ item, unit, meaning }: Entry): Work | null {
  const steps = meaning.works.filter((work) => work.unit === unit && !isSiteCost(work));
  return (
    workOf(item.priceBookKey?.split(':')[0] ?? null) ??
    (unit === 'u' ? steps.find(({ removes }) => !removes) : steps.at(-1)) ??
    meaning.works[0] ??
    null
  );
}

/** Whether an item is for this work: the same, or a more general form of it, as "Paint labour" is for a ceiling. */
export function isForWork(entry: Entry, work: Work, task: Meaning): boolean {
  const its = workOfItem(entry);
  if (its === work) return true;
  if (!its) return isInSameWords(entry, task);
  const ratio = entry.item.type === 'labour' ? its.labour / work.labour : allInPrice(its) / allInPrice(work);
  const { ideas, subjects } = entry.meaning;
  const isGeneral = [...ideas].every(
    (idea) =>
      task.ideas.has(idea) ||
      PLAIN_ACTIONS.has(idea) ||
      !['thing', 'action', 'state'].includes(kindOfIdea(idea) ?? ''),
  );
  const isAboutIt = subjects.some(
    ({ idea }) => !SURFACES.has(idea) && work.when.split(/[ ,|]+/).includes(idea),
  );
  const isSameOperation = ['remove', 'repair'].every(
    (action) => work.when.includes(action) === its.when.includes(action),
  );
  return (
    !entry.item.priceBookKey &&
    its.trade === work.trade &&
    ratio > 0.6 &&
    ratio < 1.6 &&
    isGeneral &&
    isAboutIt &&
    isSameOperation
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
