import { PLAIN_ACTIONS, SURFACES } from '../language/ideaClasses';
import { kindOfIdea } from '../language/lexicon';
import { append, lazy } from '../lazy';
import { allWorks, listedWorks, type Work } from './works';

export interface Slot {
  ideas: string[];
  nearby: boolean;
}

/** The ideas said of a piece of work: in its head word, in its whole name, and in the words around. */
export type Ideas = Record<'head' | 'name' | 'near', ReadonlySet<string>>;

/** How many degrees of fit there are. */
export const FITS = 48;
/** From this degree, a pattern takes the head word and leaves no action or thing unexplained. */
export const FULL_FIT = 45;

export const patternsOf = lazy(({ when }: Work): Slot[][] =>
  when.split(',').map((pattern) =>
    pattern
      .trim()
      .split(' ')
      .map((slot) => ({ ideas: slot.replace('~', '').split('|'), nearby: slot.startsWith('~') })),
  ),
);

/** Every idea by which a work is asked for. */
export const ideasOfWork = lazy(
  (work: Work): ReadonlySet<string> =>
    new Set(patternsOf(work).flatMap((slots) => slots.flatMap(({ ideas, nearby }) => (nearby ? [] : ideas)))),
);

export const coveredBy = lazy(({ covers }: Work): ReadonlySet<string> => new Set(covers?.split(' ')));

const patternsByHead = lazy(() => {
  const index = new Map<string, { work: Work; slots: Slot[] }[]>();
  for (const work of listedWorks())
    for (const slots of patternsOf(work))
      for (const idea of slots[0]?.ideas ?? []) append(index, idea, { work, slots });
  return index;
});

/** Each pattern under the ideas of its rarest slot, so that a common word such as « peindre » brings few to try. */
export const patternsByRarest = lazy(() => {
  const patterns = allWorks().flatMap((work, rank) =>
    patternsOf(work).map((slots) => ({ work, slots, rank })),
  );
  const uses = new Map<string, Slot[]>();
  for (const slot of patterns.flatMap(({ slots }) => slots))
    for (const idea of slot.ideas) append(uses, idea, slot);
  const usesOf = ({ ideas }: Slot) => ideas.reduce((sum, idea) => sum + (uses.get(idea)?.length ?? 0), 0);
  const index = new Map<string, typeof patterns>();
  for (const pattern of patterns) {
    const [rarest] = pattern.slots.filter(({ nearby }) => !nearby).sort((a, b) => usesOf(a) - usesOf(b));
    for (const idea of rarest?.ideas ?? []) append(index, idea, pattern);
  }
  return index;
});

const isFilled = ({ ideas }: Slot, said: ReadonlySet<string>) => ideas.some((idea) => said.has(idea));

/** The listed works whose `when` is met, each with how well: from 0 to `FITS` - 1. */
export function fittingWorks({ head, name, near }: Ideas): Map<Work, number> {
  const telling = [...name].filter((idea) => !PLAIN_ACTIONS.has(idea) && !SURFACES.has(idea));
  const fits = new Map<Work, number>();
  const isSaid = (idea: string) => name.has(idea) || near.has(idea);
  const isMet = ({ ideas }: Slot) => ideas.some(isSaid);
  for (const first of name) {
    for (const { work, slots } of patternsByHead().get(first) ?? []) {
      if (!slots.every(isMet)) continue;
      const left = telling
        .filter((idea) => !coveredBy(work).has(idea) && !slots.some(({ ideas }) => ideas.includes(idea)))
        .map(kindOfIdea);
      const merits = [
        slots.every((slot) => slot.nearby || isFilled(slot, name)),
        slots.some((slot) => isFilled(slot, head)),
        !left.includes('action'),
        !left.includes('thing'),
      ];
      const fit =
        3 * merits.reduce((sum, merit) => 2 * sum + Number(merit), 0) + Math.min(slots.length, 3) - 1;
      fits.set(work, Math.max(fit, fits.get(work) ?? 0));
    }
  }
  return fits;
}
