import { SURFACES } from '../language/buildingWords';
import { groupSays, hasFigure, isCounted, matchIn, type Group } from './group';
import { coveredBy } from './matchWork';
import {
  actionsIn,
  articleIn,
  firmActionsIn,
  hasIdea,
  isNewThing,
  thingsIn,
  tradeActionsIn,
  unknownsIn,
  type Mention,
} from './mentions';
import { phraseSays, type Phrase } from './phrases';
import { isA, isArticle, isVerbToBe, says } from './term';

const REACH = 4;

const nounsOf = (mentions: readonly Mention[]) =>
  mentions.filter(({ kind, term }) => ['thing', 'quality', 'state'].includes(kind) && term.kind !== 'action');

/** Gives a group the borrowed mentions if, with them, it names a kind of work that uses one. */
function borrow(group: Group, borrowed: readonly Mention[], mustUse: readonly Mention[]): boolean {
  const mentions = [...group.lead.mentions, ...borrowed];
  const match = matchIn(group, mentions);
  const usesOwn =
    firmActionsIn(group.lead.mentions).length > 0 ||
    match?.used.some((mention) => !borrowed.includes(mention));
  if (!usesOwn || !match?.used.some((mention) => mustUse.includes(mention))) return false;
  Object.assign(group, { mentions, match, isWork: true });
  return true;
}

/** A thing that the speaker only describes: « le tableau est à 5 m », « la dalle existe déjà ». */
export function isDescribed(phrase: Phrase): boolean {
  const { mentions, terms } = phrase;
  if (
    firmActionsIn(mentions).length > 0 ||
    phraseSays(phrase, 'clientSupplies') ||
    hasFigure([phrase], 'price')
  )
    return false;
  // What follows a preposition is said of something else.
  const setting = mentions.find(({ kind, role }) => kind === 'thing' && role === 'setting')?.term.start ?? 0;
  const end = terms.findLastIndex(
    (term) =>
      says(term, 'locative') && term.start < setting && term.start > (thingsIn(mentions)[0]?.term.start ?? 0),
  );
  const own = { terms: end < 0 ? terms : terms.slice(0, end) };
  const hasVerbToBe = own.terms.some(
    (term, index) => isVerbToBe(term) && index > 0 && !says(terms[index - 1], 'subject', 'client'),
  );
  // « ils ont changé les fenêtres »
  const isPast = mentions.some(
    ({ kind, role, term }) =>
      kind === 'action' &&
      role === 'setting' &&
      term.start < (thingsIn(mentions)[0]?.term.start ?? 0) &&
      isArticle(terms[terms.indexOf(term) + 1]),
  );
  if (hasVerbToBe || isPast || phraseSays(own, 'sound', 'minus')) return true;
  // "The radiators need…" something else.
  if (actionsIn(mentions).length > 0)
    return terms.at(-1)?.ideas.includes('want') === true && !says(terms.at(-2), 'toDo');
  return (
    (phraseSays(own, 'old') && !phraseSays(own, 'new')) ||
    (phraseSays(own, 'thereIs') &&
      !phraseSays(own, 'purpose', 'new') &&
      !hasFigure([phrase], 'amount', 'count', 'size'))
  );
}

const isTopic = (group: Group) =>
  firmActionsIn(group.mentions).every(({ idea }) => idea === 'redo') && !hasFigure(group.phrases, 'price');

/** Whether an action is what was meant for the thing named just before, which then needs no line of its own. */
function settles(action: Group, topic: Group): boolean {
  if (
    !isTopic(topic) ||
    groupSays(topic, 'new', 'clientSupplies') ||
    (actionsIn(topic.mentions).length > 0 && phraseSays(topic.lead, 'indefinite'))
  )
    return false;
  const { lead } = action;
  if (hasIdea(topic.mentions, 'redo'))
    return !hasIdea(lead.mentions, 'remove') && ['none', 'comma', 'colon'].includes(lead.link);
  if (
    phraseSays(lead, 'old', 'included') ||
    ['with', 'and', 'plus', 'next'].includes(
      (topic.phrases.findLast(({ mentions }) => unknownsIn(mentions).length > 0) ?? lead).link,
    )
  )
    return !topic.isWork;
  return !hasIdea(lead.mentions, 'remove') || lead.link !== 'comma' || hasIdea(topic.mentions, 'broken');
}

const isAccessory = ({ lead, mentions }: Group, others: readonly Group[]) =>
  lead.link === 'with' ||
  others
    .slice(-REACH)
    .some(
      (other) =>
        other.lead !== lead &&
        other.match &&
        coveredBy(other.match.work).has(thingsIn(mentions)[0]?.idea ?? ''),
    );

/** An action with no object takes the one said just after (« poncer et peindre les volets ») or before. */
export function borrowObject(group: Group, earlier: readonly Group[], following: readonly Phrase[]): void {
  const isBareVerb = ({ terms }: Phrase) => isA(terms.at(-1), 'action') || says(terms.at(-1), 'away');
  const chain = [group.lead, ...following.filter(({ sentence }) => sentence === group.lead.sentence)];
  const object = chain.find((phrase) => !isBareVerb(phrase));
  if (object && object !== group.lead && actionsIn(object.mentions).length > 0) {
    const nouns = nounsOf(object.mentions);
    if (borrow(group, nouns, nouns)) return;
  }

  // In « portail : décapage, peinture », only the later step tells what the work is.
  const laterSteps = chain
    .slice(1)
    .filter(isBareVerb)
    .flatMap(({ mentions }) => tradeActionsIn(mentions));
  for (const [distance, topic] of earlier.slice(-REACH).reverse().entries()) {
    if (hasIdea(group.mentions, 'remove') && isAccessory(topic, earlier)) continue;
    // What a scene only locates (« sur la toiture ») can be the object too.
    const isOnlyLocated = !topic.isWork && thingsIn(topic.mentions).length === 0;
    const nouns = nounsOf(topic.mentions).map((noun): Mention =>
      isOnlyLocated && noun.kind === 'thing' ? { ...noun, role: 'main' } : noun,
    );
    const surfaces = nouns.filter(({ idea }) => SURFACES.has(idea));
    if (borrow(group, nouns, nouns) || borrow(group, [...nouns, ...laterSteps], nouns)) {
      if (distance === 0 && !group.match?.work.product && settles(group, topic)) settleTopics(group, earlier);
      return;
    }
    if (borrow(group, surfaces, surfaces) || (topic.isWork && thingsIn(topic.mentions).length > 0)) return;
  }
}

/** The last topic joins the action's group, and those listed with it (« murs et plafond : peinture ») share the action. */
function settleTopics(action: Group, earlier: readonly Group[]): void {
  const topic = earlier.at(-1);
  if (!topic) return;
  action.phrases = [...topic.phrases, ...action.phrases];
  Object.assign(topic, { phrases: [], isWork: false });
  shareBackwards(action, topic.lead, earlier.slice(-REACH, -1));
}

/** « Les volets, il y en a dix, des persiennes à repeindre »: a topic named again with its action. */
export function resumeTopic(group: Group, earlier: readonly Group[]): void {
  const topic = earlier.at(-1);
  const isSameThing = topic && thingsIn(topic.mentions)[0]?.idea === thingsIn(group.mentions)[0]?.idea;
  if (
    isSameThing &&
    !(topic.isWork && hasIdea(group.mentions, 'remove')) &&
    settles(group, topic) &&
    group.lead.link !== 'stop' &&
    !hasFigure([group.lead], 'count')
  )
    settleTopics(group, earlier);
}

/** « Murs et plafond à repeindre »: the action said last is also for the things listed before. */
export function shareBackwards(action: Group, from: Phrase, earlier: readonly Group[]): void {
  const actions = firmActionsIn(action.mentions);
  let { link } = from;
  for (const topic of earlier.slice(-REACH).reverse()) {
    const [thing] = thingsIn(topic.mentions);
    const isListed =
      link !== 'stop' &&
      (SURFACES.has(thing?.idea ?? '') ||
        action.lead.link === 'colon' ||
        (link === 'and' && !hasFigure(topic.phrases, 'amount')));
    if (
      !thing ||
      !isTopic(topic) ||
      !isListed ||
      phraseSays(topic.lead, 'sound') ||
      !borrow(topic, actions, [thing])
    )
      return;
    ({ link } = topic.lead);
  }
}

/** Whether a thing listed after a removal is removed too, and is not what replaces it. */
function isAlsoRemoved(phrase: Phrase, following: readonly Phrase[]): boolean {
  if (phraseSays(phrase, 'old')) return true;
  const isNewProduct =
    phrase.mentions.some(({ kind }) => kind === 'quality') ||
    (phraseSays(phrase, 'indefinite') && !phraseSays(phrase, 'of')) ||
    phrase.terms[0]?.figure?.value === 1;
  const isFittedLater = following.some(({ mentions }) => hasIdea(actionsIn(mentions), 'fit', 'build'));
  return (
    !isNewProduct &&
    (phrase.link === 'and' ||
      phraseSays(phrase, 'definite') ||
      isFittedLater ||
      (following[0]?.link === 'and' && !hasFigure([phrase], 'amount', 'size')))
  );
}

/** A thing with no action takes the one before it: « repeindre les murs et le plafond ». */
export function borrowAction(group: Group, earlier: readonly Group[], following: readonly Phrase[]): void {
  const { lead } = group;
  const things = lead.mentions.filter(({ kind }) => kind === 'thing');
  const source = earlier
    .slice(-REACH)
    .findLast(
      ({ isWork, mentions }) =>
        (isWork || actionsIn(mentions).length > 0) && !hasIdea(mentions, 'superseded'),
    );
  if (
    !source ||
    (isDescribed(lead) && !phraseSays(lead, 'old')) ||
    phraseSays(lead, 'new', 'clientSupplies', 'thereIs', 'is')
  )
    return;

  if (
    things.every(({ idea }) => SURFACES.has(idea)) &&
    (group.match?.used.length ?? 0) <= 1 &&
    !isNewThing(lead)
  ) {
    const others = source.mentions.filter(
      ({ idea, kind }) => !SURFACES.has(idea) && kind !== 'place' && kind !== 'unknown',
    );
    borrow(group, others, others);
    return;
  }
  const isHeading =
    source.phrases.length === 1 &&
    thingsIn(source.lead.mentions).length + unknownsIn(source.mentions).length === 0 &&
    lead.opening.some((term) => says(term, 'colon'));
  const isListed =
    !['stop', 'next', 'with', 'instead'].includes(lead.link) ||
    phraseSays(lead, 'same') ||
    (lead.link !== 'with' &&
      hasIdea(source.mentions, 'paint') &&
      !lead.mentions.some(
        ({ kind, idea }) =>
          kind === 'quality' && !['wood', 'metal', 'castIron', 'colour', 'sheen'].includes(idea),
      ));
  if (!isHeading && (!isListed || (hasIdea(source.mentions, 'remove') && !isAlsoRemoved(lead, following))))
    return;
  const actions = firmActionsIn(source.mentions);
  // Painting or removing is done to what is there: « une terrasse » and « parquet 20 m² » are new.
  const isNewWork =
    group.match &&
    ((isNewThing(lead) &&
      !says(articleIn(lead), 'of') &&
      (lead.link === 'none' || lead.link === 'next' || !isCounted(group))) ||
      (group.match.work.unit === 'm2' &&
        hasFigure([lead], 'amount') &&
        !says(articleIn(lead), 'definite') &&
        !phraseSays(lead, 'old')));
  if (
    (isNewWork || (group.match && hasIdea(lead.mentions, 'leaking', 'faulty'))) &&
    !isHeading &&
    tradeActionsIn(actions).length > 0
  )
    return;
  if (actions.length === 0 || !borrow(group, actions, tradeActionsIn(actions).length > 0 ? actions : things))
    return;
  if (isHeading) source.isWork = false;
}
