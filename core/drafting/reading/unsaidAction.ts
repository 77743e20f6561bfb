import { PAINTABLE, SURFACES } from '../language/ideaClasses';
import { isDescribed } from './described';
import { borrow, hasFigure, isCounted, matchIn, type Group } from './group';
import {
  actionsIn,
  articleIn,
  firmActionsIn,
  hasIdea,
  isNewThing,
  thingsIn,
  tradeActionsIn,
  unknownsIn,
} from './mentions';
import { phraseSays, type Phrase } from './phrases';
import { says } from './term';

const REACH = 4;

/** Nothing has been said yet of what to do with it, beyond « refaire ». */
export const awaitsAction = ({ mentions }: Group): boolean =>
  firmActionsIn(mentions).every(({ idea }) => idea === 'redo');

/** « Murs et plafond à repeindre »: the action said last is also for the things listed before. */
export function shareBackwards(action: Group, from: Phrase, earlier: readonly Group[]): void {
  const actions = firmActionsIn(action.mentions);
  const closesList = action.lead.link === 'colon' || (action.lead.link === 'stop' && from !== action.lead);
  let { link } = from;
  for (const topic of earlier.slice(-REACH).reverse()) {
    const [thing] = thingsIn(topic.mentions);
    if (!thing || link === 'stop' || !awaitsAction(topic) || phraseSays(topic.lead, 'sound')) return;
    const isListed =
      closesList || SURFACES.has(thing.idea) || (link === 'and' && !hasFigure(topic.phrases, 'amount'));
    if (!isListed || !borrow(topic, actions, [thing])) return;
    ({ link } = topic.lead);
  }
}

/** Whether a thing listed after a removal is removed too, and is not what replaces it. */
function isAlsoRemoved(phrase: Phrase, following: readonly Phrase[]): boolean {
  if (phraseSays(phrase, 'old')) return true;
  // « on met de la moquette »
  if (phraseSays(phrase, 'subject') && actionsIn(phrase.mentions).length > 0) return false;
  if (isNewThing(phrase) && !phraseSays(phrase, 'of')) return false;
  if (phrase.mentions.some(({ kind }) => kind === 'quality') || phrase.terms[0]?.figure?.value === 1)
    return false;
  const isFittedLater = following.some(({ mentions }) => hasIdea(actionsIn(mentions), 'fit', 'build'));
  const isInList =
    phrase.link === 'and' || (following[0]?.link === 'and' && !hasFigure([phrase], 'amount', 'size'));
  return isInList || isFittedLater || phraseSays(phrase, 'definite');
}

/** Whether a phrase continues the list that the source's verb began. */
function continuesList(phrase: Phrase, source: Group, following: readonly Phrase[]): boolean {
  const { link, terms, mentions } = phrase;
  if (link === 'with' || link === 'instead') return false;
  if (hasIdea(source.mentions, 'remove') && !isAlsoRemoved(phrase, following)) return false;
  if (link !== 'stop' && link !== 'next') return true;
  // A painter's list runs over several lines with one verb.
  const isPaintable =
    hasIdea(source.mentions, 'paint') &&
    mentions.every(({ kind, idea }) => kind !== 'quality' || PAINTABLE.has(idea));
  return (
    isPaintable || (phraseSays(phrase, 'same') && (says(terms[0], 'same') || !phraseSays(phrase, 'locative')))
  );
}

/** Painting or removing is done to what is there and sound: « une terrasse » and « parquet 20 m² » are work of their own. */
function isWorkOfItsOwn(group: Group, source: Group): boolean {
  const { lead, match } = group;
  if (!match) return false;
  const article = articleIn(lead);
  const isNew =
    isNewThing(lead) &&
    !says(article, 'of') &&
    (lead.link === 'none' || lead.link === 'next' || !isCounted(group));
  const isNewSurface =
    match.work.unit === 'm2' &&
    hasFigure([lead], 'amount') &&
    !says(article, 'definite') &&
    !phraseSays(lead, 'old');
  // « primaire et carrelage »
  const isNextStep = !article && match.work.unit === 'm2' && thingsIn(source.lead.mentions).length === 0;
  return isNew || isNewSurface || isNextStep || hasIdea(lead.mentions, 'leaking', 'faulty');
}

/** A thing with no action takes the one before it: « repeindre les murs et le plafond ». */
export function borrowAction(group: Group, earlier: readonly Group[], following: readonly Phrase[]): void {
  const { lead } = group;
  const source = earlier
    .slice(-REACH)
    .findLast(
      ({ isWork, mentions }) =>
        (isWork || actionsIn(mentions).length > 0) && !hasIdea(mentions, 'superseded'),
    );
  if (
    !source ||
    (!source.match &&
      hasFigure([lead], 'amount', 'count', 'size') &&
      unknownsIn(source.mentions).length > 0) ||
    phraseSays(lead, 'new', 'clientSupplies', 'thereIs', 'is')
  )
    return;
  // « et les vieilles portes » is asked for; « portes existantes » is not, except in a removal.
  const isOldOne =
    phraseSays(lead, 'old') && (hasIdea(source.mentions, 'remove') || !says(lead.terms.at(-1), 'old'));
  if (isDescribed(lead) && !isOldOne) return;

  const things = lead.mentions.filter(({ kind }) => kind === 'thing');
  if (
    things.every(({ idea }) => SURFACES.has(idea)) &&
    (group.match?.used.length ?? 0) <= 1 &&
    !isNewThing(lead)
  ) {
    // Another surface takes the product too: « carrelage au sol et aux murs ».
    const others = source.mentions.filter(
      ({ idea, kind }) => !SURFACES.has(idea) && kind !== 'place' && kind !== 'unknown',
    );
    borrow(group, others, others);
    return;
  }

  const actions = firmActionsIn(source.mentions);
  const mentions = [...lead.mentions, ...actions];
  const isTrades = tradeActionsIn(actions).length > 0;
  const isHeading =
    lead.opening.some((term) => says(term, 'colon')) &&
    source.phrases.length === 1 &&
    thingsIn(source.lead.mentions).length + unknownsIn(source.mentions).length === 0;
  if (
    !isHeading &&
    (!continuesList(lead, source, following) ||
      (isTrades ? isWorkOfItsOwn(group, source) : matchIn(group, mentions)?.work.overall))
  )
    return;

  if (actions.length > 0 && borrow(group, actions, isTrades ? actions : things)) source.isWork &&= !isHeading;
  else if (
    lead.link === 'and' &&
    says(articleIn(lead), 'definite') &&
    group.match?.work.product &&
    hasIdea(actions, 'clean', 'paint', 'stain')
  ) {
    // "Wash the patio and the pergola" orders no new pergola.
    Object.assign(group, { match: null, mentions });
  }
}
