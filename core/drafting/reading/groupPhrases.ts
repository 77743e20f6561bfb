import { SURFACES } from '../language/ideaClasses';
import { isSiteCost } from '../priceBook/works';
import type { Unit } from '../units';
import { extendsInventory } from './described';
import {
  areApart,
  borrow,
  givesTime,
  hasFigure,
  matchIn,
  placesIn,
  surfaceIn,
  workIn,
  type Group,
} from './group';
import { isWholeRoom } from './headings';
import { matchLoosely } from './looseMatch';
import {
  actionsIn,
  firmActionsIn,
  hasIdea,
  isNewThing,
  thingsIn,
  tradeActionsIn,
  unknownsIn,
  type Mention,
} from './mentions';
import { needsOwnLine } from './ownLine';
import { readPaintersList } from './paintersList';
import { phraseSays, type Phrase } from './phrases';
import { forgetOldProduct, nameReplacement, supersede } from './replacement';
import { startGroup } from './startGroup';
import { isA, says } from './term';
import { borrowAction, shareBackwards } from './unsaidAction';
import { borrowObject, resumeTopic } from './unsaidObject';

// In phrases: how far a word colours its neighbours, and how long one piece of work can be talked about.
const NEARBY = 8;
const LONGEST_GROUP = 40;

const namesObject = (mentions: readonly Mention[]) =>
  thingsIn(mentions).length + unknownsIn(mentions).length > 0;

/** « Le cumulus est percé, faut le changer »: a verb with no object of its own says what to do with the topic. */
function actOnTopic(topic: Group, action: Phrase): void {
  const mentions = [...topic.mentions.filter(({ kind }) => kind !== 'action'), ...action.mentions];
  const match = matchIn(topic, mentions);
  Object.assign(topic, { mentions, match, isWork: match !== null || namesObject(mentions) });
  if (!match) matchLoosely(topic, undefined);
}

/** The last thing named, if nothing has been said yet of what to do with it. */
function openTopic(lead: Phrase, groups: readonly Group[]): Group | undefined {
  const named = groups
    .slice(-3)
    .findLast((group) => group.isWork || (namesObject(group.mentions) && !phraseSays(group.lead, 'sound')));
  const refersBack = phraseSays(lead, 'pronoun', 'toDo') && !phraseSays(lead, 'readyFor');
  const topic = named ?? (refersBack ? groups.at(-1) : undefined);
  return topic && firmActionsIn(topic.mentions).length === 0 ? topic : undefined;
}

/** Reads a phrase that has an action and no object. Returns whether it starts a group. */
function completeAction(group: Group, groups: readonly Group[], following: readonly Phrase[]): boolean {
  const { lead } = group;
  const current = groups.at(-1);
  const next = following[0];
  const refits =
    hasIdea(current?.mentions ?? [], 'remove') &&
    hasIdea(lead.mentions, 'fit', 'hang', 'build', 'redo', 'replace', 'new') &&
    !hasFigure([lead], 'price') &&
    next?.link !== 'instead';
  const isTrades = tradeActionsIn(lead.mentions).length > 0;
  if (isTrades || refits) borrowObject(group, groups, following);
  if (group.match) return true;

  const topic = openTopic(lead, groups);
  if (topic) {
    if (!topic.isWork || !isTrades || lead.link === 'none') actOnTopic(topic, lead);
    return false;
  }
  group.isWork = needsOwnLine(group, current, following);
  const isHeading =
    lead.link === 'stop' &&
    next !== undefined &&
    next.opening.some((term) => says(term, 'colon')) &&
    !hasFigure([next], 'price');
  return group.isWork || isHeading;
}

/** Reads a phrase that has an object. Returns whether it starts a group. */
function completeObject(group: Group, groups: readonly Group[], following: readonly Phrase[]): boolean {
  const { lead } = group;
  const current = groups.at(-1);
  const [thing] = thingsIn(lead.mentions);
  const [action] = firmActionsIn(group.match?.used.length === 1 ? lead.mentions : group.mentions);
  if (lead.link === 'instead' && current && group.match) supersede(current, group);
  else if (thing && action && !says(thing.term, 'theOther')) {
    resumeTopic(group, groups);
    if (action.term.start > thing.term.start) shareBackwards(group, lead, groups);
  } else if (
    thing &&
    !action &&
    (actionsIn(lead.mentions).length === 0 || (phraseSays(lead, 'definite') && !isNewThing(lead)))
  )
    borrowAction(group, groups, following);
  if (group.match || matchLoosely(group, current)) return true;

  group.isWork = needsOwnLine(group, current, following);
  // Further steps of unknown work stay on its line.
  const isFurtherStep = ['none', 'with'].includes(lead.link) || firmActionsIn(group.mentions).length > 0;
  if (current?.isWork && !current.match && isFurtherStep) return group.isWork;
  return (
    group.isWork ||
    thing !== undefined ||
    !current?.isWork ||
    lead.link === 'stop' ||
    (lead.link !== 'none' && phraseSays(lead, 'thereIs'))
  );
}

/** « …et pareil au plafond » */
function namesOtherSurface({ lead }: Group, current: Group): boolean {
  const isOther = lead.mentions.some(({ idea }) => SURFACES.has(idea) && !hasIdea(current.mentions, idea));
  const isListed =
    lead.link !== 'none' && (lead.link === 'and' || phraseSays(lead, 'same') || hasFigure([lead], 'amount'));
  return isOther && isListed && surfaceIn(current) !== undefined && !isSiteCost(workIn(current));
}

/** Fills in what a phrase leaves unsaid. Returns whether it starts a group. */
function complete(group: Group, groups: readonly Group[], following: readonly Phrase[]): boolean {
  const { mentions } = group.lead;
  const current = groups.at(-1);
  if (nameReplacement(group, current)) return true;
  const usesNoun = group.match?.used.some(
    ({ kind, role }) => (kind === 'thing' || kind === 'place') && role !== 'setting',
  );
  if (namesObject(mentions) || usesNoun) return completeObject(group, groups, following);
  if (firmActionsIn(mentions).length > 0) return completeAction(group, groups, following);
  if (group.match) borrowObject(group, groups, []);
  // "Redo the kitchen and the bathroom"
  else if (current && isWholeRoom(current) && group.lead.link === 'and')
    borrow(group, firmActionsIn(current.mentions), group.lead.mentions);
  else if (current && namesOtherSurface(group, current)) borrowAction(group, groups, following);
  else group.isWork = needsOwnLine(group, current, following);
  return group.isWork;
}

/** A deduction, an alternative or one more of the same: whatever it names, it is no new work. */
function qualifies(phrase: Phrase, current: Group): boolean {
  const subject = thingsIn(phrase.mentions)[0]?.idea;
  const isAnother =
    phraseSays(phrase, 'same') &&
    current.mentions.some(({ idea, role }) => role !== 'main' && idea === subject);
  const isAlternative =
    current.isWork && phrase.opening.some((term) => says(term, 'or')) && !hasFigure([phrase], 'price');
  return (
    firmActionsIn(phrase.mentions).length === 0 && (isAnother || isAlternative || phraseSays(phrase, 'minus'))
  );
}

/** « …et les angles, 12 ml à 6,50 € »: a second quantity with its own price is never a detail of the first. */
function isPricedApart(phrase: Phrase, current: Group): boolean {
  const hasBoth = (phrases: Phrase[]) =>
    hasFigure(phrases, 'price') && hasFigure(phrases, 'amount', 'size', 'count');
  const isShare =
    actionsIn(phrase.mentions).length > 0 ||
    givesTime(phrase) ||
    phraseSays(phrase, 'labour', 'materials', 'total');
  return (
    hasBoth([phrase]) &&
    hasBoth(current.phrases) &&
    !isShare &&
    phrase.terms.some((term) => !isA(term, 'cue', 'figure'))
  );
}

/** « 26 m² de cloison, et dans la salle d'eau 11 m² en hydro » */
const isVariantElsewhere = (phrase: Phrase, current: Group): boolean =>
  phrase.link === 'and' &&
  !!workIn(current) &&
  placesIn([phrase]).length > 0 &&
  thingsIn(phrase.mentions).length === 0 &&
  [[phrase], current.phrases].every((phrases) => hasFigure(phrases, 'amount')) &&
  phrase.terms.some((term) => isA(term, 'quality'));

/** A phrase with a place of its own sets a new scene; any other adds to what came before. */
function setsScene(phrase: Phrase, current: Group): boolean {
  const names = phrase.terms.some(
    (term) => isA(term, 'thing', 'place') || (isA(term, 'quality') && hasFigure(current.phrases, 'price')),
  );
  const isHeading = phrase.link === 'stop' && names && !hasFigure([phrase], 'price', 'vat');
  const isElsewhere =
    placesIn([phrase]).length > 0 &&
    (placesIn(current.phrases).length === 0 ||
      areApart([phrase], current.phrases) ||
      phraseSays(phrase, 'same'));
  return firmActionsIn(phrase.mentions).length === 0 && (isHeading || isElsewhere);
}

/** Gathers phrases into pieces of work and the scenes between them. `units` are known from elsewhere. */
export function groupPhrases(phrases: readonly Phrase[], units: readonly Unit[] = []): Group[] {
  const groups: Group[] = [];
  phrases.forEach((phrase, index) => {
    const last = groups.at(-1);
    const current = last && last.phrases.length < LONGEST_GROUP ? last : undefined;
    if (current && (qualifies(phrase, current) || extendsInventory(phrase, current))) {
      current.phrases.push(phrase);
      return;
    }
    const group = startGroup(phrase, phrases.slice(Math.max(0, index - NEARBY), index + NEARBY), units);
    if (current && phrase.link === 'instead' && !group.match) forgetOldProduct(current);

    if (complete(group, groups, phrases.slice(index + 1, index + 5)) || !current) groups.push(group);
    else if (isPricedApart(phrase, current) || isVariantElsewhere(phrase, current)) {
      const sameWork = placesIn([phrase]).length > 0 && { mentions: current.mentions, match: current.match };
      groups.push({ ...group, isWork: true, ...sameWork });
    } else if (setsScene(phrase, current)) groups.push(group);
    else current.phrases.push(phrase);
  });
  const kept = groups.filter((group) => group.phrases.length > 0);
  readPaintersList(kept);
  return kept;
}
