import { SURFACES } from '../language/buildingWords';
import { kindOfIdea } from '../language/lexicon';
import { isSiteCost } from '../priceBook/works';
import type { Unit } from '../units';
import { borrowAction, borrowObject, isDescribed, resumeTopic, shareBackwards } from './ellipsis';
import { areApart, givesTime, hasFigure, matchIn, mergeInto, placesIn, workIn, type Group } from './group';
import { coveredBy, patternsOf, type WorkMatch } from './matchWork';
import {
  actionsIn,
  firmActionsIn,
  hasIdea,
  thingsIn,
  tradeActionsIn,
  unknownsIn,
  type Mention,
} from './mentions';
import { phraseSays, type Phrase } from './phrases';
import { isA, says, type Term } from './term';
import { asksForWork, isMeasuredItem, matchLoosely } from './unknownWork';

// In phrases: how far a word colours its neighbours, and how long one piece of work can be talked about.
const NEARBY = 8;
const LONGEST_GROUP = 40;

/** « Murs, 2 couches » is painting, and so is what is listed with it. */
function impliedAction(match: WorkMatch | null, { mentions }: Phrase): Mention[] {
  const ideas = (match ? patternsOf(match.work)[0] : [])?.map((slot) => slot.ideas[0] ?? '') ?? [];
  const idea = ideas.find(
    (candidate) => kindOfIdea(candidate) === 'action' && match?.work.trade.actions?.[candidate],
  );
  const term = match?.used.at(-1)?.term;
  return idea && term && !hasIdea(mentions, idea) && coveredBy(match.work).has('sheen')
    ? [{ idea, kind: 'action', role: 'main', term }]
    : [];
}

function startGroup(phrases: readonly Phrase[], index: number, lead: Phrase, units: readonly Unit[]): Group {
  const nearby = phrases.slice(Math.max(0, index - NEARBY), index + NEARBY);
  const group = {
    lead,
    phrases: [lead],
    mentions: lead.mentions,
    includes: [],
    parts: [],
    around: {
      ideas: new Set(nearby.flatMap(({ mentions }) => mentions.map(({ idea }) => idea))),
      units: new Set(units),
    },
  };
  const match = matchIn(group, lead.mentions);
  return {
    ...group,
    match,
    mentions: [...lead.mentions, ...impliedAction(match, lead)],
    isWork:
      match !== null &&
      (!isDescribed(lead) || match.used.some(({ kind, idea }) => kind === 'state' && idea !== 'outdoor')),
  };
}

/** Of what is replaced, only the quantity carries over, not the size or material. */
function forgetOldProduct(old: Group): void {
  const isKept = ({ kind, figure }: Term) => kind !== 'quality' && figure?.type !== 'rating';
  old.lead.terms = old.lead.terms.filter(isKept);
  old.lead.mentions = old.lead.mentions.filter(({ term, idea }) => isKept(term) && idea !== 'named');
  old.mentions = old.mentions.filter(({ term }) => isKept(term));
}

/** « Remplacer la baignoire par une douche »: the first is taken out, or is just the old form of the second. */
function supersede(old: Group, replacement: Group): void {
  const replace = actionsIn(old.mentions).filter(({ idea }) => idea === 'replace');
  const nouns = old.mentions.filter(({ kind }) => kind !== 'action');
  const mentions = [...nouns, ...replace.map((action): Mention => ({ ...action, idea: 'remove' }))];
  const match = matchIn(old, mentions);
  if (match && !thingsIn(nouns).some(({ idea }) => hasIdea(replacement.mentions, idea))) {
    Object.assign(old, { mentions, match, isWork: true });
    return;
  }
  replacement.mentions = [...replacement.mentions, ...replace];
  forgetOldProduct(old);
  mergeInto(replacement, old);
  Object.assign(old, { phrases: [], isWork: false });
}

/** « Le cumulus est percé, faut le changer »: a verb with no object of its own says what to do with the topic. */
function actOnTopic(topic: Group, action: Phrase): void {
  const mentions = [...topic.mentions.filter(({ kind }) => kind !== 'action'), ...action.mentions];
  const hasObject = thingsIn(mentions).length + unknownsIn(mentions).length > 0;
  const match = matchIn(topic, mentions);
  Object.assign(topic, { mentions, match, isWork: match !== null || hasObject });
  if (!match) matchLoosely(topic, undefined);
}

/** Reads a phrase that has an action and no object. Returns whether it is work of its own. */
function completeAction(group: Group, groups: readonly Group[], following: readonly Phrase[]): boolean {
  const { lead } = group;
  const current = groups.at(-1);
  const refits =
    hasIdea(current?.mentions ?? [], 'remove') &&
    hasIdea(lead.mentions, 'fit', 'hang', 'build', 'redo', 'replace', 'new') &&
    !hasFigure([lead], 'price') &&
    following[0]?.link !== 'instead';
  if (tradeActionsIn(lead.mentions).length > 0 || refits) borrowObject(group, groups, following);
  if (group.match && group.mentions !== lead.mentions) return true;

  const topic =
    groups
      .slice(-3)
      .findLast(
        ({ isWork, mentions, lead: said }) =>
          isWork ||
          (thingsIn(mentions).length + unknownsIn(mentions).length > 0 && !phraseSays(said, 'sound')),
      ) ?? (phraseSays(lead, 'pronoun', 'toDo') && !phraseSays(lead, 'readyFor') ? current : undefined);
  const isFree = topic && firmActionsIn(topic.mentions).length === 0;
  if (
    isFree &&
    (!group.match || (!topic.isWork && phraseSays(lead, 'pronoun') && unknownsIn(topic.mentions).length > 0))
  ) {
    if (!topic.isWork || tradeActionsIn(lead.mentions).length === 0 || lead.link === 'none')
      actOnTopic(topic, lead);
    return false;
  }
  if (group.match) return true;
  group.isWork =
    isMeasuredItem(lead, current) ||
    (asksForWork(lead, current, following) &&
      (!current?.isWork ||
        (tradeActionsIn(lead.mentions).length > 0 && current.match !== null && lead.link !== 'none')));
  return (
    group.isWork ||
    !current ||
    (following[0]?.opening.some((term) => says(term, 'colon')) === true &&
      lead.link === 'stop' &&
      !hasFigure(following.slice(0, 1), 'price'))
  );
}

/** « …et les angles, 12 ml à 6,50 € »: a second quantity with its own price is never a detail of the first. */
function isPricedApart({ lead }: Group, current: Group): boolean {
  const hasBoth = (phrases: Phrase[]) =>
    hasFigure(phrases, 'price') && hasFigure(phrases, 'amount', 'size', 'count');
  return (
    hasBoth([lead]) &&
    hasBoth(current.phrases) &&
    actionsIn(lead.mentions).length === 0 &&
    !givesTime(lead) &&
    !phraseSays(lead, 'labour', 'materials', 'total')
  );
}

/** Reads a phrase that has an object. Returns whether it starts a group. */
function completeObject(group: Group, groups: readonly Group[], following: readonly Phrase[]): boolean {
  const { lead } = group;
  const current = groups.at(-1);
  const [thing] = thingsIn(lead.mentions);
  const [action] = firmActionsIn(group.match?.used.length === 1 ? lead.mentions : group.mentions);
  if (lead.link === 'instead' && current && group.match) supersede(current, group);
  else if (thing && !action && (actionsIn(lead.mentions).length === 0 || phraseSays(lead, 'definite')))
    borrowAction(group, groups, following);
  else if (thing && action) {
    resumeTopic(group, groups);
    if (action.term.start > thing.term.start) shareBackwards(group, lead, groups);
  }
  if (group.match || matchLoosely(group, current)) return true;

  // Further steps of unknown work stay on its line.
  const continues =
    current?.isWork === true &&
    !current.match &&
    !hasFigure(current.phrases, 'price') &&
    ['none', 'with'].includes(lead.link);
  group.isWork = !continues && asksForWork(lead, current, following);
  return (
    group.isWork ||
    (!continues &&
      (thing !== undefined ||
        lead.link === 'stop' ||
        (lead.link !== 'none' && phraseSays(lead, 'thereIs')) ||
        !current?.isWork))
  );
}

/** A phrase with a place of its own sets a new scene; any other adds to what came before. */
function setsScene({ lead }: Group, current: Group): boolean {
  const isHeading =
    lead.link === 'stop' &&
    lead.terms.some((term) => isA(term, 'thing', 'place')) &&
    !hasFigure([lead], 'price', 'vat');
  return (
    isHeading ||
    (placesIn([lead]).length > 0 &&
      (placesIn(current.phrases).length === 0 ||
        areApart([lead], current.phrases) ||
        phraseSays(lead, 'same')))
  );
}

/** Gathers phrases into pieces of work and the scenes between them. */
export function groupPhrases(phrases: readonly Phrase[], units: readonly Unit[] = []): Group[] {
  const groups: Group[] = [];
  phrases.forEach((phrase, index) => {
    const group = startGroup(phrases, index, phrase, units);
    const following = phrases.slice(index + 1, index + 5);
    const current = groups.at(-1);
    const { mentions } = phrase;
    const hasObject =
      thingsIn(mentions).length + unknownsIn(mentions).length > 0 ||
      group.match?.used.some(
        ({ kind, role }) => (kind === 'thing' || kind === 'place') && role !== 'setting',
      );
    const isOtherSurface =
      phrase.link !== 'none' &&
      mentions.some(({ idea }) => SURFACES.has(idea) && !hasIdea(current?.mentions ?? [], idea)) &&
      (phraseSays(phrase, 'same') || phrase.link === 'and' || hasFigure([phrase], 'amount')) &&
      current?.mentions.some(({ idea }) => SURFACES.has(idea)) &&
      !isSiteCost(workIn(current));

    const isAnother =
      phraseSays(phrase, 'same') &&
      current?.mentions.some(({ idea, role }) => role !== 'main' && idea === thingsIn(mentions)[0]?.idea);
    const isAlternative =
      current?.isWork && phrase.opening.some((term) => says(term, 'or')) && !hasFigure([phrase], 'price');
    if (
      current &&
      (isAnother || isAlternative || phraseSays(phrase, 'minus')) &&
      firmActionsIn(mentions).length === 0 &&
      current.phrases.length < LONGEST_GROUP
    ) {
      current.phrases.push(phrase);
      return;
    }
    if (current && phrase.link === 'instead' && !group.match) forgetOldProduct(current);

    let starts = group.isWork;
    if (hasObject) starts = completeObject(group, groups, following);
    else if (firmActionsIn(mentions).length > 0) starts = completeAction(group, groups, following);
    else if (group.match) borrowObject(group, groups, []);
    else if (isOtherSurface) borrowAction(group, groups, following);

    if (!starts && current && isPricedApart(group, current)) {
      const isElsewhere = placesIn([phrase]).length > 0;
      groups.push({
        ...group,
        isWork: true,
        ...(isElsewhere && { mentions: current.mentions, match: current.match }),
      });
    } else if (
      starts ||
      (isOtherSurface && group.isWork) ||
      !current ||
      current.phrases.length >= LONGEST_GROUP
    )
      groups.push(group);
    else if (firmActionsIn(mentions).length === 0 && setsScene(group, current)) groups.push(group);
    else current.phrases.push(phrase);
  });
  return groups.filter(({ phrases: own }) => own.length > 0);
}
