import { SURFACES } from '../language/buildingWords';
import { hasFigure, matchIn, type Group } from './group';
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
import { isA, isVerbToBe, says } from './term';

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
  if (hasVerbToBe || phraseSays(own, 'sound', 'minus')) return true;
  if (actionsIn(mentions).length > 0) return false;
  return (
    phraseSays(own, 'old') ||
    (phraseSays(own, 'thereIs') &&
      !phraseSays(own, 'purpose', 'new') &&
      !hasFigure([phrase], 'amount', 'count', 'size'))
  );
}

const isTopic = (group: Group) =>
  firmActionsIn(group.mentions).length === 0 && !hasFigure(group.phrases, 'price');

/** Whether an action is what was meant for the thing named just before, which then needs no line of its own. */
function settles(action: Group, topic: Group): boolean {
  if (
    !isTopic(topic) ||
    phraseSays(topic.lead, 'new') ||
    (actionsIn(topic.mentions).length > 0 && phraseSays(topic.lead, 'indefinite'))
  )
    return false;
  const { lead } = action;
  if (phraseSays(lead, 'old', 'included') || ['with', 'and', 'plus', 'next'].includes(lead.link))
    return !topic.isWork;
  return !hasIdea(lead.mentions, 'remove') || lead.link !== 'comma' || hasIdea(topic.mentions, 'broken');
}

/** An action with no object takes the one said just after (« poncer et peindre les volets ») or before. */
export function borrowObject(group: Group, earlier: readonly Group[], following: readonly Phrase[]): void {
  const isBareVerb = ({ terms }: Phrase) => isA(terms.at(-1), 'action') || says(terms.at(-1), 'away');
  const chain = [group.lead, ...following];
  const object = chain.find((phrase, index) => !isBareVerb(phrase) || (index > 0 && phrase.link === 'stop'));
  if (object && object !== group.lead && object.link !== 'stop' && actionsIn(object.mentions).length > 0) {
    const nouns = nounsOf(object.mentions);
    if (borrow(group, nouns, nouns)) return;
  }

  for (const [distance, topic] of earlier.slice(-REACH).reverse().entries()) {
    // What a scene only locates (« sur la toiture ») can be the object too.
    const nouns = nounsOf(topic.mentions).map((noun): Mention =>
      topic.isWork || thingsIn(topic.mentions).length > 0 || noun.kind !== 'thing'
        ? noun
        : { ...noun, role: 'main' },
    );
    const surfaces = nouns.filter(({ idea }) => SURFACES.has(idea));
    if (borrow(group, nouns, nouns)) {
      if (distance === 0 && settles(group, topic)) settleTopics(group, earlier);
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

/** « Murs et plafond à repeindre »: the action said last is also for the things listed before. */
export function shareBackwards(action: Group, from: Phrase, earlier: readonly Group[]): void {
  const actions = firmActionsIn(action.mentions);
  let { link } = from;
  for (const topic of earlier.slice(-REACH).reverse()) {
    const [thing] = thingsIn(topic.mentions);
    const isListed =
      link === 'and'
        ? !hasFigure(topic.phrases, 'amount') || SURFACES.has(thing?.idea ?? '')
        : link !== 'stop' && SURFACES.has(thing?.idea ?? '');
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
    (phraseSays(phrase, 'indefinite') && !phraseSays(phrase, 'of'));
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
    .findLast(({ isWork, mentions }) => isWork || actionsIn(mentions).length > 0);
  if (
    !source ||
    (isDescribed(lead) && !phraseSays(lead, 'old')) ||
    phraseSays(lead, 'new', 'clientSupplies', 'thereIs', 'is')
  )
    return;

  if (things.every(({ idea }) => SURFACES.has(idea)) && !group.match) {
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
        ({ kind, idea }) => kind === 'quality' && !['wood', 'colour', 'sheen'].includes(idea),
      ));
  if (!isHeading && (!isListed || (hasIdea(source.mentions, 'remove') && !isAlsoRemoved(lead, following))))
    return;
  const actions = firmActionsIn(source.mentions);
  if (actions.length === 0 || !borrow(group, actions, tradeActionsIn(actions).length > 0 ? actions : things))
    return;
  if (isHeading) source.isWork = false;
}
