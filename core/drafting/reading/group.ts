import { SURFACES } from '../language/ideaClasses';
import type { Cue } from '../language/grammar';
import { VAGUE_PLACES } from '../language/places';
import type { Work } from '../priceBook/works';
import type { Unit } from '../units';
import { coveredBy } from '../priceBook/patterns';
import { matchWork, type Surroundings, type WorkMatch } from './matchWork';
import { firmActionsIn, type Mention } from './mentions';
import { phraseSays, startOf, type Phrase } from './phrases';
import { figuresOf, isFigure, says, type Figure, type Term } from './term';

/** The phrases about one piece of work, or about a scene: a room or what stands there. */
export interface Group {
  lead: Phrase;
  phrases: Phrase[];
  /** The lead's, with the action or object that it leaves unsaid: « …et le plafond ». */
  mentions: Mention[];
  match: WorkMatch | null;
  /** False for a scene. True with no match for work that the price book lacks. */
  isWork: boolean;
  /** Priced as the nearest kind of work, but described as it was said. */
  inOwnWords?: boolean;
  /** Other work that this one's price includes. */
  includes: Group[];
  /** Steps or parts that were named, and that the price book counts in this work. */
  parts: Group[];
  /** The ideas said shortly before and after, and a unit known from elsewhere. */
  around: Surroundings;
}

export const workIn = (group: Group | undefined): Work | null =>
  group?.isWork ? (group.match?.work ?? null) : null;

export function workCovers(group: Group, idea: string): boolean {
  const work = workIn(group);
  return work !== null && coveredBy(work).has(idea);
}

/** Whether its work is counted or done as a whole, not measured. */
export const isCounted = ({ match }: Group): boolean =>
  match?.work.unit === 'u' || match?.work.unit === 'lot';

export const surfaceIn = ({ mentions }: Group): string | undefined =>
  mentions.find(({ idea }) => SURFACES.has(idea))?.idea;

// Here and in `placesIn`, `flatMap` is several times slower than a loop.
export function termsOf({ phrases }: { phrases: readonly Phrase[] }): Term[] {
  const all: Term[] = [];
  for (const { terms } of phrases) for (const term of terms) all.push(term);
  return all;
}

export const groupSays = ({ phrases }: Group, ...cues: Cue[]): boolean =>
  phrases.some((phrase) => phraseSays(phrase, ...cues));

export const hasFigure = (phrases: readonly Phrase[], ...types: Figure['type'][]): boolean =>
  phrases.some(({ terms }) => terms.some((term) => isFigure(term, ...types)));

export const givesTime = ({ terms }: Phrase): boolean =>
  figuresOf(terms, 'amount').some(({ unit }) => unit === 'h' || unit === 'day');

const isPlace = ({ kind, ideas }: Term) => kind === 'place' && !VAGUE_PLACES.has(ideas[0] ?? '');

export function placesIn(phrases: readonly Phrase[]): Term[] {
  const places: Term[] = [];
  for (const { terms } of phrases) for (const term of terms) if (isPlace(term)) places.push(term);
  return places;
}

/** Whether both name a place, and not the same. */
export function areApart(a: readonly Phrase[], b: readonly Phrase[]): boolean {
  const here = placesIn(a);
  const there = here.length > 0 ? placesIn(b) : [];
  return there.length > 0 && !here.some(({ ideas }) => there.some((place) => place.ideas[0] === ideas[0]));
}

function unitSuggestedBy({ figure }: Term, index: number, terms: readonly Term[]): Unit | null {
  if (!figure) return null;
  if (figure.type === 'amount') return figure.unit;
  if (figure.type === 'bare')
    return terms[index + 1]?.plural && terms[index + 1]?.kind === 'everyday' ? 'u' : null;
  if (figure.type === 'count') return figure.noun && figure.noun.kind !== 'thing' ? null : 'u';
  if (figure.type === 'price')
    return figure.per !== 'pair' && figure.per !== 'leaf' && figure.per !== 'lot' ? figure.per : null;
  if (figure.type !== 'size') return null;
  if (figure.sides.length > 1) return figure.value < 15 ? 'm2' : null;
  // « à huit mètres du tableau » is a distance.
  if (says(terms[index - 1], 'at') && says(terms[index + 1], 'of')) return null;
  const [side] = figure.sides;
  return side?.unit === 'mm' || side?.unit === 'cm' || side?.axis === 'height' ? null : 'm';
}

/** The units in which these phrases give a quantity. */
export const unitsIn = (phrases: Phrase[]): Unit[] =>
  termsOf({ phrases })
    .map(unitSuggestedBy)
    .filter((unit) => unit !== null);

export const matchIn = (
  { phrases, around }: Pick<Group, 'phrases' | 'around'>,
  mentions: readonly Mention[],
): WorkMatch | null =>
  matchWork(mentions, { isNear: around.isNear, units: around.units.concat(unitsIn(phrases)) });

/** Gives a group the borrowed mentions if, with them, it names a kind of work that uses one. */
export function borrow(group: Group, borrowed: readonly Mention[], mustUse: readonly Mention[]): boolean {
  const implied =
    firmActionsIn(borrowed).length > 0
      ? []
      : firmActionsIn(group.mentions).filter(({ term }) => term.kind !== 'action');
  const mentions = [...new Set([...group.lead.mentions, ...implied]), ...borrowed];
  const match = matchIn(group, mentions);
  const usesOwn =
    firmActionsIn(group.lead.mentions).length > 0 ||
    match?.used.some((mention) => !borrowed.includes(mention));
  if (!usesOwn || !match?.used.some((mention) => mustUse.includes(mention))) return false;
  Object.assign(group, { mentions, match, isWork: true });
  return true;
}

export function mergeInto(host: Group, guest: Group): void {
  host.phrases = [...host.phrases, ...guest.phrases].sort((a, b) => startOf(a) - startOf(b));
}
