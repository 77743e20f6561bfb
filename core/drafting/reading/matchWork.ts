import { PLAIN_ACTIONS, SURFACES } from '../language/ideaClasses';
import { coveredBy, patternsByRarest, type Slot } from '../priceBook/patterns';
import type { Work } from '../priceBook/works';
import type { Unit } from '../units';
import { actionsIn, hasIdea, thingsIn, tradeActionsIn, unknownsIn, type Mention } from './mentions';

export interface WorkMatch {
  work: Work;
  /** The mentions that its pattern took, the head first. */
  used: Mention[];
}

/** What is said around a phrase. */
export interface Surroundings {
  isNear: (idea: string) => boolean;
  units: readonly Unit[];
}

const ROLE_WEIGHTS = { main: 3, modifier: 2, setting: 1 };
const NEARBY_WEIGHT = 0.7;
const SAME_UNIT_BONUS = 2;
const PRODUCT_BONUS = 1.6;

function weightOf({ kind, idea, role }: Mention): number {
  if (kind === 'action')
    return PLAIN_ACTIONS.has(idea) ? PRODUCT_BONUS + 0.1 : role === 'setting' ? 0 : ROLE_WEIGHTS[role];
  if (kind === 'thing' || kind === 'place') return ROLE_WEIGHTS[role];
  return role === 'setting' ? 0 : 1.5;
}

function fill(slots: readonly Slot[], strongest: ReadonlyMap<string, Mention>, { isNear }: Surroundings) {
  const used: Mention[] = [];
  let score = 0;
  for (const slot of slots) {
    let best: Mention | undefined;
    for (const idea of slot.ideas) {
      const mention = strongest.get(idea);
      if (mention && !used.includes(mention) && (!best || weightOf(mention) > weightOf(best))) best = mention;
    }
    if (best) used.push(best);
    else if (!slot.nearby || !slot.ideas.some(isNear)) return null;
    score += best ? weightOf(best) : NEARBY_WEIGHT;
  }
  // « borne de vidange » asks for no draining.
  const isOnlyDescribing = used.every(({ kind, role }) => kind === 'action' && role === 'modifier');
  return used[0]?.role === 'setting' || isOnlyDescribing ? null : { used, score };
}

/** In « une gargouille en pierre » the known word only describes the unknown one. In « en ardoise d'Angers » it leads. */
function isAboutUnknownThing(mentions: readonly Mention[]): boolean {
  const [unknown] = unknownsIn(mentions);
  const leads = ({ kind, term, role }: Mention) =>
    kind === 'thing' &&
    term.kind === 'thing' &&
    (role === 'main' || (role === 'modifier' && term.start < (unknown?.term.start ?? 0)));
  return !!unknown && !mentions.some(leads);
}

/** A verb that a pattern only wants nearby is not what that work does: « enduit 2 passes » is no painting. */
const accountsFor = ({ idea, kind }: Mention, work: Work, slots: readonly Slot[], used: readonly Mention[]) =>
  coveredBy(work).has(idea) ||
  (hasIdea(used, idea) &&
    slots.some(({ ideas, nearby }) => ideas.includes(idea) && !(nearby && kind === 'action')));

function bonusOf({ work, used }: WorkMatch, mentions: readonly Mention[], { units }: Surroundings): number {
  const isFitted =
    hasIdea(actionsIn(mentions), 'fit', 'replace', 'supply') &&
    (work.product ?? work.supplies) &&
    !used.some(({ idea, kind }) => PLAIN_ACTIONS.has(idea) || (kind === 'state' && !work.product));
  return (units.includes(work.unit) ? SAME_UNIT_BONUS : 0) + (isFitted ? PRODUCT_BONUS : 0);
}

/**
 * The kind of work that best accounts for what a phrase mentions. It must account for the action and its
 * object: painting a gate is not fitting one, and is better left unknown than priced as that.
 */
export function matchWork(mentions: readonly Mention[], around: Surroundings): WorkMatch | null {
  if (isAboutUnknownThing(mentions)) return null;
  const strongest = new Map<string, Mention>();
  for (const mention of mentions) {
    const known = strongest.get(mention.idea);
    if (weightOf(mention) > (known ? weightOf(known) : 0)) strongest.set(mention.idea, mention);
  }
  const required = [
    ...tradeActionsIn(mentions).slice(0, 1),
    ...thingsIn(mentions)
      .filter(({ idea }) => !SURFACES.has(idea))
      .slice(0, 1),
  ];
  const isSaid = (idea: string) => strongest.has(idea);
  const mayBeFilled = ({ ideas, nearby }: Slot) => nearby || ideas.some(isSaid);
  let best: (WorkMatch & { score: number }) | null = null;
  for (const idea of strongest.keys()) {
    for (const { work, slots, rank } of patternsByRarest().get(idea) ?? []) {
      const filled = slots.every(mayBeFilled) && fill(slots, strongest, around);
      if (!filled || !required.every((mention) => accountsFor(mention, work, slots, filled.used))) continue;
      // The most usual work comes first in the price book, and wins a tie.
      const score = filled.score + bonusOf({ work, used: filled.used }, mentions, around) - rank / 1e5;
      if (!best || score > best.score) best = { work, used: filled.used, score };
    }
  }
  return best;
}
