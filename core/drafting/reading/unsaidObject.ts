import { SURFACES } from '../language/ideaClasses';
import { isSiteCost } from '../priceBook/works';
import { borrow, givesTime, groupSays, hasFigure, surfaceIn, workIn, type Group } from './group';
import { actsOnRoom } from './headings';
import { coveredBy } from '../priceBook/patterns';
import { actionsIn, hasIdea, thingsIn, tradeActionsIn, unknownsIn, type Mention } from './mentions';
import { phraseSays, type Phrase } from './phrases';
import { isA, says } from './term';
import { awaitsAction, shareBackwards } from './unsaidAction';

const REACH = 4;

const nounsOf = (mentions: readonly Mention[]) =>
  mentions.filter(({ kind, term }) => ['thing', 'quality', 'state'].includes(kind) && term.kind !== 'action');

const isBareVerb = ({ terms }: Phrase) => isA(terms.at(-1), 'action') || says(terms.at(-1), 'away');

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

/** Whether an action is what was meant for the thing named just before, which then needs no line of its own. */
function settles(action: Group, topic: Group): boolean {
  const { lead } = action;
  const removes = hasIdea(lead.mentions, 'remove');
  const isOrdered =
    groupSays(topic, 'new', 'clientSupplies') ||
    (actionsIn(topic.mentions).length > 0 && phraseSays(topic.lead, 'indefinite'));
  const isPricedApart =
    hasFigure(topic.phrases, 'price') &&
    (hasFigure([lead], 'price', 'amount', 'size', 'bare') || removes || isSiteCost(workIn(action)));
  // « toile de verre 19 m², peinture 88 m² », "lining paper, two coats over it"
  const isLayer =
    topic.isWork &&
    hasFigure(topic.phrases, 'amount', 'size') &&
    (lead.terms.some(({ raw }) => /^(over|dessus)$/.test(raw)) ||
      (hasFigure([lead], 'amount', 'count') && !givesTime(lead)));
  // "stud wall, skim both sides"
  const isBuiltFirst =
    topic.isWork &&
    workIn(topic)?.trade === workIn(action)?.trade &&
    hasIdea(lead.mentions, 'skim') &&
    lead.link === 'comma' &&
    !phraseSays(topic.lead, 'definite');
  if (!awaitsAction(topic) || isOrdered || isPricedApart || isLayer || isBuiltFirst) return false;

  const { link } = topic.phrases.findLast(({ mentions }) => unknownsIn(mentions).length > 0) ?? lead;
  const isFurtherWork = ['with', 'and', 'plus', 'next'].includes(link) || phraseSays(lead, 'old', 'included');
  if (hasIdea(topic.mentions, 'redo')) return !removes && !isFurtherWork && link !== 'stop';
  if (isFurtherWork) return !topic.isWork;
  return !removes || lead.link !== 'comma' || hasIdea(topic.mentions, 'broken');
}

/** The last topic joins the action's group, and those listed with it (« murs et plafond : peinture ») share the action. */
function settleTopics(action: Group, earlier: readonly Group[]): void {
  const topic = earlier.at(-1);
  if (!topic) return;
  action.phrases = [...topic.phrases, ...action.phrases];
  Object.assign(topic, { phrases: [], isWork: false });
  shareBackwards(action, topic.lead, earlier.slice(-REACH, -1));
}

/** « Poncer et peindre les volets » */
function borrowFromNext(group: Group, chain: readonly Phrase[]): boolean {
  // « on l'enlève » has its object, and after « ensuite » comes other work.
  const { lead } = group;
  const hasPronoun = lead.terms.some(
    (term, index) =>
      says(term, 'pronoun', 'everything') &&
      (says(lead.terms[index - 1], 'subject') || isA(lead.terms[index - 1], 'action')),
  );
  if (!isBareVerb(lead) || hasPronoun || chain[0]?.link === 'next') return false;
  const object = chain.find((phrase) => !isBareVerb(phrase));
  const nouns = object && actionsIn(object.mentions).length > 0 ? nounsOf(object.mentions) : [];
  return nouns.length > 0 && borrow(group, nouns, nouns);
}

/** What a scene only locates (« des taches au plafond »), however late, can be an object too. */
function objectsIn({ isWork, mentions, phrases }: Group): Mention[] {
  if (isWork || thingsIn(mentions).length > 0) return nounsOf(mentions);
  const last = phrases
    .map((phrase) => nounsOf(phrase.mentions))
    .findLast((nouns) => nouns.some(({ kind }) => kind === 'thing'));
  return (last ?? nounsOf(mentions)).map((noun) =>
    noun.kind === 'thing' ? { ...noun, role: 'main' } : noun,
  );
}

/** An action with no object takes the one said just after or before. */
export function borrowObject(group: Group, earlier: readonly Group[], following: readonly Phrase[]): void {
  const chain = following.filter(({ sentence }) => sentence === group.lead.sentence);
  if (actsOnRoom(group) || borrowFromNext(group, chain)) return;

  // In « portail : décapage, peinture », only the later step tells what the work is.
  const laterSteps = chain.filter(isBareVerb).flatMap(({ mentions }) => tradeActionsIn(mentions));
  for (const topic of earlier.slice(-REACH).reverse()) {
    if (hasIdea(group.mentions, 'remove') && isAccessory(topic, earlier)) continue;
    const nouns = objectsIn(topic);
    if (borrow(group, nouns, nouns) || borrow(group, [...nouns, ...laterSteps], nouns)) {
      if (topic === earlier.at(-1) && !group.match?.work.product && settles(group, topic))
        settleTopics(group, earlier);
      return;
    }
    const surfaces = nouns
      .filter(({ idea }) => SURFACES.has(idea))
      .map((noun): Mention => (noun.idea === 'ceiling' ? { ...noun, role: 'main' } : noun));
    if (borrow(group, surfaces, surfaces)) return;
    // A step after a ceiling's is on the ceiling, even where that changes nothing in its price.
    if (group.match && topic.lead.sentence === group.lead.sentence && !surfaceIn(group)) {
      group.mentions = [...group.mentions, ...surfaces.filter(({ idea }) => idea === 'ceiling')];
    }
    if (surfaces.length > 0 || (group.match && topic.isWork && thingsIn(topic.mentions).length > 0)) return;
  }
}

/** « Les volets, il y en a dix, des persiennes à repeindre »: a topic named again with its action. */
export function resumeTopic(group: Group, earlier: readonly Group[]): void {
  const topic = earlier.at(-1);
  if (!topic || thingsIn(topic.mentions)[0]?.idea !== thingsIn(group.mentions)[0]?.idea) return;
  const isAnother =
    group.lead.link === 'stop' ||
    hasFigure([group.lead], 'count') ||
    (topic.isWork && hasIdea(group.mentions, 'remove'));
  if (!isAnother && settles(group, topic)) settleTopics(group, earlier);
}
