import { centsToEuros } from '../../money/amounts';
import { fold } from '../../text/search';
import type { Task } from '../jobSheet';
import { PLAIN_ACTIONS } from '../language/ideaClasses';
import { kindOfIdea } from '../language/lexicon';
import { coveredBy, ideasOfWork } from '../priceBook/patterns';
import { allInPrice, type Work } from '../priceBook/works';
import type { Entry } from './catalogueIndex';
import { startOf, type Meaning, type Name } from './meaning';
import { quantityOf } from './quantity';
import { kinshipsOf, OTHER_OPERATION } from './sameWork';

/** A task, with what the user's words and the price book's say of it. */
export interface Wanted {
  task: Task;
  work: Work | null;
  said: Meaning;
}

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

/** An item for a « bordure métallique » is also for an aluminium one. */
const FAMILIES: Partial<Record<string, string>> = {
  aluminium: 'metal',
  zinc: 'metal',
  castIron: 'metal',
  manMade: 'wood',
};

const FAMILY_LIST = Object.entries(FAMILIES);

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

const OTHER_SIZE = 'size:other';
/** These clues rule an item out, whatever the others say. */
export const VETOES = [OTHER_SIZE, OTHER_OPERATION, 'rival:true'];

const UP_TO = /jusqu|up to|max|moins de|less than|under|inferieur|[<≤]/;
const FROM =
  /et plus|plus de|au[- ]dela|a partir|superieur|over|above|and up|more than|or more|or larger|[>≥]|\d\s?\+/;

const RANGE = /(\d+) ?[a-z]{0,2}(?: a | to | ?[-–] ?)(\d+)/;

function ofSizes({ item, meaning }: Entry, said: Meaning): string[] {
  if (meaning.figures.size === 0) return [];
  const name = fold(item.name);
  const bound = UP_TO.test(name) ? 'upTo' : FROM.test(name) ? 'from' : 'exact';
  // Of « de 10 à 15 m », the reader keeps the larger figure.
  const [, low = 1, high = 1] = RANGE.exec(name)?.map(Number) ?? [];
  return [...meaning.figures].flatMap(([kind, limits]) => {
    const least = bound === 'upTo' ? 0 : Math.min(...limits, (Math.max(...limits) * low) / high);
    const most = bound === 'from' ? Infinity : Math.max(...limits);
    const isPackSize = item.type === 'supply' && ['m2', 'length', 'run'].includes(kind);
    const agrees = said.figures.get(kind)?.some((value) => value >= least * 0.97 && value <= most * 1.03);
    return isPackSize ? [] : agrees === false ? OTHER_SIZE : `size:${agrees ? 'same' : 'unsaid'}:${bound}`;
  });
}

function isOtherProduct(entry: Entry, { work, said }: Wanted): boolean {
  const { ideas, words } = entry.meaning;
  const its = entry.work;
  const isAsked = (idea: string) => said.ideas.has(idea) || (work !== null && ideasOfWork(work).has(idea));
  const isOtherBulk =
    (words.has('small') && said.words.has('large')) || (words.has('large') && said.words.has('small'));
  const isRival = RIVALS.some((rivals) => {
    const own = rivals.filter((idea) => ideas.has(idea));
    if (own.length === 0) return false;
    const wanted = rivals.filter((idea) => said.ideas.has(idea));
    if (wanted.length > 0)
      return !wanted.some((idea) => own.includes(idea) || own.includes(FAMILIES[idea] ?? ''));
    // « bois » makes another work of a fence.
    return (
      work?.product &&
      own.some(
        (idea) =>
          its?.product && ideasOfWork(its).has(idea) && !isAsked(idea) && kindOfIdea(idea) === 'quality',
      )
    );
  });
  const variants = VARIANTS.filter((idea) => ideas.has(idea));
  return isOtherBulk || isRival || (variants.length > 0 && !variants.some(isAsked));
}

/** How far a name is found among other words. */
function presenceOf({ stem, parts, idea, otherIdeas, isVariety }: Name, { words, ideas }: Meaning): string {
  if (words.has(stem)) return 'same';
  if (idea && (ideas.has(idea) || FAMILY_LIST.some(([kind, family]) => family === idea && ideas.has(kind))))
    return isVariety || otherIdeas.some((other) => !ideas.has(other)) ? 'variety' : 'synonym';
  const beginsAlike = (part: string) => words.has(part) || (part.length > 4 && words.has(startOf(part)));
  return parts.some(beginsAlike) ? (parts.every(beginsAlike) ? 'same' : 'part') : 'none';
}

const unsaidIn = ({ meaning }: Entry, said: Meaning): number =>
  meaning.names.filter((name) => presenceOf(name, said) === 'none').length;

/** Also those of which only a kindred thing was said: « ouate de cellulose » for « flocons ». */
export const unconfirmedIn = ({ meaning }: Entry, said: Meaning): number =>
  meaning.names.filter((name) => ['none', 'variety'].includes(presenceOf(name, said))).length;

function ofWords({ meaning }: Entry, { work, said }: Wanted): string[] {
  const isImplied = (idea: string) => work && (ideasOfWork(work).has(idea) || coveredBy(work).has(idea));
  const isOneOfSeveral =
    meaning.hasAlternatives &&
    meaning.subjects.some(({ kind, idea }) => kind === 'thing' && said.ideas.has(idea));
  const ofItem = meaning.names.flatMap((name, at) => {
    const found = presenceOf(name, said);
    const presence =
      found !== 'none' ? found : isImplied(name.idea) ? 'implied' : isOneOfSeveral ? 'alternative' : found;
    const place = meaning.hasAlternatives ? 'either' : at === 0 ? 'first' : name.isInTitle ? 'title' : 'rest';
    const subject = name.idea || name.stem;
    return [
      `item:${presence}:${kindOfIdea(name.idea)}:${place}`,
      `item:${presence}:${subject}`,
      `for:${work?.key}:${name.stem}`,
    ];
  });
  const ofTask = said.names.map((name) => `task:${presenceOf(name, meaning)}:${kindOfIdea(name.idea)}`);
  return [...ofItem, ...new Set(ofTask)];
}

function ofWork(entry: Entry, { task, work }: Wanted): string[] {
  const { item, unit, meaning } = entry;
  const its = entry.work;
  const estimate =
    work &&
    { supply: work.product ?? allInPrice(work), labour: work.labour, service: allInPrice(work) }[item.type];
  const dearness =
    estimate && unit === work.unit ? Math.log2((centsToEuros(item.unitPrice) + 0.01) / estimate) : NaN;
  const operation = work?.removes ? 'remove' : task.replaces ? 'replace' : work?.product ? 'fit' : 'other';
  return [
    `work:${work ? (task.wording ? 'near' : 'listed') : 'unknown'}:${its && (its === work ? 'same' : its.trade === work?.trade)}`,
    `price:${Math.min(Math.max(Math.round(1.5 * dearness), -4), 4)}`,
    `scope:${task.scope}:${item.type}:${isForClientsProduct(meaning)}`,
    `unit:${unit === work?.unit ? 'same' : unit}:${unit !== null && quantityOf(task.measures, unit, work?.shape) !== null}`,
    `itsUnit:${its && its.unit === unit}`,
    ...[...meaning.ideas]
      .filter((idea) => PLAIN_ACTIONS.has(idea))
      .map((idea) => `operation:${operation}:${idea}`),
  ];
}

/** « Pose de mitigeur (fourni par le client) » */
export const isForClientsProduct = ({ ideas }: Meaning): boolean =>
  ideas.has('clientSupplies') || ideas.has('client');

/** In what a catalogue item and a task agree and differ. matchWeights.json says what each of these weighs. */
export const likenessClues = (entry: Entry, wanted: Wanted): string[] => [
  ...kinshipsOf(entry, wanted.work, wanted.said),
  ...ofWork(entry, wanted),
  ...ofWords(entry, wanted),
  ...ofSizes(entry, wanted.said),
  `unsaid:${Math.min(unsaidIn(entry, wanted.said), 3)}`,
  `rival:${isOtherProduct(entry, wanted)}`,
];
