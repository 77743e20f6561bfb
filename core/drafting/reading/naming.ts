import { FAULTS } from '../language/ideaClasses';
import { allInPrice } from '../priceBook/works';
import { groupSays, hasFigure, unitsIn, workIn, type Group } from './group';
import { patternsOf } from '../priceBook/patterns';
import { actionsIn, firmActionsIn, hasIdea, isNewThing, thingsIn } from './mentions';
import { opensWith, phraseSays, startOf, type Phrase } from './phrases';
import { isRemedy } from './startGroup';
import { isA, says, type Term } from './term';

/** A group that names a kind of work, among its neighbours. */
export interface Naming {
  group: Group;
  previous: Group | undefined;
  next: Group | undefined;
  /** The other work nearby, without travel, hire and waste. */
  others: readonly Group[];
}

export const hasVerb = ({ mentions }: Pick<Group, 'mentions'>) => firmActionsIn(mentions).length > 0;
export const isPriced = ({ phrases }: Group) => hasFigure(phrases, 'price');
export const isFaulty = ({ phrases }: Group) =>
  phrases.some(({ mentions }) => hasIdea(mentions, ...FAULTS, 'crack', 'hole'));
export const isPlainlyAsked = (group: Group) =>
  hasVerb(group) ||
  isRemedy(group.match) ||
  hasFigure(group.phrases, 'amount', 'size', 'count', 'price', 'rating');
export const hasOwnUnit = ({ phrases, match }: Group) =>
  !!match && unitsIn(phrases).includes(match.work.unit);
export const firstPhrase = (group: Group) => group.phrases[0] ?? group.lead;

export const nextWorkOf = ({ group: { lead }, others }: Naming): Group | undefined =>
  others.find((other) => other.lead.sentence === lead.sentence && startOf(other.lead) > startOf(lead));

export const isBeforeColon = (group: Group, next: Group | undefined) =>
  !!next?.isWork &&
  opensWith(firstPhrase(next), 'colon') &&
  !isPriced(group) &&
  !hasIdea(group.mentions, 'paint');

/** Whether the price book knows the other work as something done to this thing, for much less than a new one. */
export function isPartOrUpkeepOf({ match, mentions }: Group, other: Group): boolean {
  const work = workIn(other);
  if (!match?.work.product || !work || work.removes || !(hasVerb(other) || isNewThing(other.lead)))
    return false;
  const idea = thingsIn(mentions)[0]?.idea ?? '';
  return (
    allInPrice(work) * 2 < allInPrice(match.work) &&
    (patternsOf(work)
      .flat()
      .some(({ ideas }) => ideas.includes(idea)) ||
      (work.trade === match.work.trade &&
        hasIdea(other.lead.mentions, 'replace', 'repair') &&
        match.work.unit === 'u'))
  );
}

export function wordsBeforeThing({ lead }: Group): Term[] {
  const start = thingsIn(lead.mentions)[0]?.term.start ?? 0;
  return lead.terms.filter((term) => term.start < start);
}

export function wordsAfterThing({ lead }: Group): Term[] {
  const end = thingsIn(lead.mentions)[0]?.term.end ?? Infinity;
  return lead.terms.filter((term) => term.start >= end).slice(0, 2);
}

export const continuesRemark = ({ link, terms }: Phrase, remark: Phrase | undefined) =>
  !!remark &&
  actionsIn(remark.mentions).length === 0 &&
  phraseSays(remark, 'subject', 'thereIs') &&
  (link === 'with' ||
    (link === 'and' && isA(remark.terms.at(-1), 'thing') && terms.length <= 2) ||
    (link === 'none' && says(remark.terms.at(-1), 'notNow')));

export const isTalk = (term: Term | undefined) => isA(term, 'everyday') && (term?.raw.length ?? 0) > 2;

/** Most signs only matter for a thing that has no verb to settle it. */
export const verbless = (holds: (naming: Naming) => boolean) => (naming: Naming) =>
  !hasVerb(naming.group.lead) && holds(naming);

export const unmeasured = (holds: (naming: Naming) => boolean) =>
  verbless(
    (naming) =>
      !naming.group.lead.terms.some(({ figure }) => figure) &&
      !isFaulty(naming.group) &&
      !groupSays(naming.group, 'clientSupplies') &&
      holds(naming),
  );
