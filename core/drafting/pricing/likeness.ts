import { fold } from '../../text/search';
import { PLAIN_ACTIONS } from '../language/buildingWords';
import { kindOfIdea } from '../language/lexicon';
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

/** An item for a « bordure métallique » is also for an aluminium one. */
const FAMILIES: Partial<Record<string, string>> = {
  aluminium: 'metal',
  zinc: 'metal',
  castIron: 'metal',
  manMade: 'wood',
};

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

/** What each sign adds to an item's likeness. */
const WEIGHTS = {
  sameSize: 2,
  unsaidSize: -0.2,
  unsaidMinimum: -0.5,
  sameThing: 1,
  sameQuality: 2,
  sameVariant: 4,
  sameWord: 0.5,
  unaskedIdea: -0.7,
  strangeWord: -1,
  otherVariety: -1.2,
};

const UP_TO = /jusqu|up to|max|moins de|less than|under|inferieur|[<≤]/;
const FROM =
  /et plus|plus de|au[- ]dela|a partir|superieur|over|above|and up|more than|or more|or larger|[>≥]|\d\s?\+/;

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
    const isPackSize = item.type === 'supply' && ['m2', 'length', 'run'].includes(kind);
    if (!said || isPackSize) score += FROM.test(name) ? WEIGHTS.unsaidMinimum : WEIGHTS.unsaidSize;
    else if (said.some((value) => value >= least * 0.97 && value <= most * 1.03)) score += WEIGHTS.sameSize;
    else return null;
  }
  return score;
}

function isOtherProduct({ ideas }: Meaning, task: Meaning): boolean {
  const isRival = RIVALS.some((rivals) => {
    const [its, wanted] = [
      rivals.filter((idea) => ideas.has(idea)),
      rivals.filter((idea) => task.ideas.has(idea)),
    ];
    return (
      its.length > 0 &&
      wanted.length > 0 &&
      !wanted.some((idea) => its.includes(idea) || its.includes(FAMILIES[idea] ?? ''))
    );
  });
  const variants = VARIANTS.filter((idea) => ideas.has(idea));
  return isRival || (variants.length > 0 && !variants.some((idea) => task.ideas.has(idea)));
}

function ideaScore(idea: string, task: Meaning): number {
  const isPlain = PLAIN_ACTIONS.has(idea);
  if (VARIANTS.includes(idea) && task.ideas.has(idea)) return WEIGHTS.sameVariant;
  if (task.ideas.has(idea))
    return isPlain || kindOfIdea(idea) === 'thing' ? WEIGHTS.sameThing : WEIGHTS.sameQuality;
  if ([...task.ideas].some((wanted) => FAMILIES[wanted] === idea)) return WEIGHTS.sameThing;
  // Creating a socket and replacing one are priced apart.
  const isOtherWay = idea === 'replace' || (idea === 'build' && task.ideas.has('replace'));
  return isPlain && !isOtherWay ? 0 : WEIGHTS.unaskedIdea;
}

/** How alike an item and a task are in their details, or `null` if they differ in one that sets the price. */
export function likeness(entry: Entry, task: Meaning): number | null {
  const { ideas, names } = entry.meaning;
  const figures = figureScore(entry, task);
  if (figures === null || isOtherProduct(entry.meaning, task)) return null;
  const ofIdeas = [...ideas]
    .filter((idea) => kindOfIdea(idea) && idea !== 'named')
    .map((idea) => ideaScore(idea, task));
  const ofWords = names.map(({ stem, idea, isVariety, isInTitle }, index) => {
    if (task.words.has(stem)) return idea && !isVariety && index > 0 ? WEIGHTS.sameWord : WEIGHTS.sameQuality;
    if (!isInTitle) return 0;
    return isVariety ? WEIGHTS.otherVariety : idea ? 0 : WEIGHTS.strangeWord;
  });
  return [...ofIdeas, ...ofWords].reduce((sum, score) => sum + score, figures);
}
