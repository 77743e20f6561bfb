import { FAULTS, SURFACES } from '../language/buildingWords';
import { allInPrice, isSiteCost } from '../priceBook/works';
import { isDeedOfOthers, isDescribed } from './described';
import { groupSays, hasFigure, isCounted, termsOf, unitsIn, workIn, type Group } from './group';
import { patternsOf } from './matchWork';
import { actionsIn, articleIn, firmActionsIn, hasIdea, isNewThing, thingsIn } from './mentions';
import { isIncluded, opensWith, phraseSays, startOf, type Phrase } from './phrases';
import { isRemedy } from './startGroup';
import { isA, isArticle, says, type Term } from './term';
import { weigh, type Signs } from './weigh';

/** A group that names a kind of work, among its neighbours. */
export interface Naming {
  group: Group;
  previous: Group | undefined;
  next: Group | undefined;
  /** The other work nearby, without travel, hire and waste. */
  others: readonly Group[];
}

const hasVerb = ({ mentions }: Pick<Group, 'mentions'>) => firmActionsIn(mentions).length > 0;
const isPriced = ({ phrases }: Group) => hasFigure(phrases, 'price');
const isFaulty = ({ phrases }: Group) =>
  phrases.some(({ mentions }) => hasIdea(mentions, ...FAULTS, 'crack', 'hole'));
const isPlainlyAsked = (group: Group) =>
  hasVerb(group) ||
  isRemedy(group.match) ||
  hasFigure(group.phrases, 'amount', 'size', 'count', 'price', 'rating');
const hasOwnUnit = ({ phrases, match }: Group) => !!match && unitsIn(phrases).has(match.work.unit);
const firstPhrase = (group: Group) => group.phrases[0] ?? group.lead;

const isBeforeColon = (group: Group, next: Group | undefined) =>
  !!next?.isWork && opensWith(firstPhrase(next), 'colon') && !isPriced(group);

/** Whether the price book knows the other work as something done to this thing, for much less than a new one. */
function isPartOrUpkeepOf({ match, mentions }: Group, other: Group): boolean {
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

/** The words of the lead before and after the thing that it is about. */
function wordsAround({ lead }: Group) {
  const at = lead.terms.findIndex((term) => term === thingsIn(lead.mentions)[0]?.term);
  return { before: lead.terms.slice(0, Math.max(at, 0)), after: at < 0 ? [] : lead.terms.slice(at + 1) };
}

const isTalk = (term: Term | undefined) => isA(term, 'everyday') && (term?.raw.length ?? 0) > 2;

const isBareNoun = ({ terms }: Phrase) => terms.every((term) => isArticle(term) || isA(term, 'thing'));
const isInventory = ({ phrases }: Group) =>
  phrases.some(
    (phrase) =>
      phraseSays(phrase, 'thereIs', 'is') &&
      isA(phrase.terms.at(-1), 'thing') &&
      says(phrase.terms.at(-2), 'indefinite'),
  );

/** Most signs only matter for a thing that has no verb to settle it. */
const verbless = (holds: (naming: Naming) => boolean) => (naming: Naming) =>
  !hasVerb(naming.group.lead) && holds(naming);

const SIGNS: Signs<Naming> = {
  namesWork: [-0.7, () => true],
  readsAsRequest: [1.6, ({ group }) => group.isWork],
  // « changer le WC et le lavabo »
  sharesVerb: [0.4, verbless(({ group }) => hasVerb(group))],
  // « il faut une prise », "a new tap"
  isWanted: [0.6, verbless(({ group }) => actionsIn(group.lead.mentions).length > 0)],
  isNew: [0.7, verbless(({ group }) => group.isWork && isNewThing(group.lead))],
  isProvided: [1.2, verbless(({ group }) => groupSays(group, 'clientSupplies'))],
  isIncluded: [1.3, ({ group }) => isIncluded(group.lead)],
  isSiteCost: [1.7, ({ group }) => isSiteCost(group.match?.work ?? null)],
  // « l'évier est bouché »
  isRemedy: [1.3, ({ group }) => isRemedy(group.match)],
  isFaulty: [1.6, verbless(({ group }) => isFaulty(group))],
  hasPrice: [0.7, ({ group }) => isPriced(group)],
  hasQuantity: [2, ({ group }) => hasOwnUnit(group)],
  // « ballon 200 L », "oak door"
  hasRating: [1.3, verbless(({ group }) => hasFigure(group.phrases, 'rating'))],
  hasSize: [0.7, verbless(({ group }) => hasFigure([group.lead], 'size', 'bare'))],
  hasFinish: [0.9, verbless(({ group }) => group.lead.terms.some((term) => isA(term, 'quality')))],
  isListed: [
    0.4,
    ({ group, previous }) => !!previous?.isWork && ['and', 'plus', 'next'].includes(group.lead.link),
  ],
  // « …donc un mitigeur »
  isConclusion: [0.4, ({ group }) => opensWith(firstPhrase(group), 'therefore')],
  isOnlyWork: [3.2, ({ others }) => others.length === 0],
  nothingIsPlainer: [0.1, ({ others }) => !others.some(isPlainlyAsked)],
  isOfSameTrade: [
    0.5,
    ({ group, others }) => others.some((other) => workIn(other)?.trade === group.match?.work.trade),
  ],

  // « la cheminée », « son ballon »
  isDefinite: [
    -0.4,
    verbless(({ group }) => says(articleIn(group.lead), 'definite') && !isNewThing(group.lead)),
  ],
  // « le tableau est à 5 m », « la dalle est déjà là »
  isDescribed: [-0.2, ({ group }) => isDescribed(group.lead)],
  isOthersDeed: [-1, ({ group }) => isDeedOfOthers(group.lead)],
  // « y a une baignoire, un lavabo et un WC »
  extendsDescription: [
    -3,
    verbless(
      ({ group, previous }) =>
        !!previous &&
        !previous.isWork &&
        isInventory(previous) &&
        ['none', 'comma', 'and'].includes(group.lead.link) &&
        isBareNoun(group.lead) &&
        !opensWith(group.lead, 'therefore'),
    ),
  ],
  // « …on change juste le lavabo »
  isBesideTheOnlyWork: [
    -1.3,
    verbless(({ group, others }) =>
      others.some(
        ({ lead }) =>
          startOf(lead) > startOf(group.lead) &&
          lead.terms.some(({ raw }) => /^(juste?|only|seulement|uniquement)$/.test(raw)),
      ),
    ),
  ],
  isSound: [-1.7, verbless(({ group }) => phraseSays(group.lead, 'sound'))],
  // "they sent me a picture", « le ballon chauffe toute la journée »
  isObjectOfTalk: [-0.9, verbless(({ group }) => wordsAround(group).before.some(isTalk))],
  isSubjectOfTalk: [-0.4, verbless(({ group }) => isA(wordsAround(group).after[0], 'everyday', 'unknown'))],
  // "room for the barbecue"
  isPurpose: [-1.5, verbless(({ group }) => wordsAround(group).before.some((term) => says(term, 'purpose')))],
  // « murs en brique »
  isSurface: [
    -2.2,
    verbless(
      ({ group }) =>
        SURFACES.has(group.lead.terms.find((term) => !isA(term, 'cue'))?.ideas[0] ?? '') &&
        !hasVerb(group) &&
        !termsOf(group).some(({ figure }) => figure),
    ),
  ],
  // "the staircase needs a bit of love", « le volet, il force »
  isTalkedAbout: [
    -0.3,
    verbless(
      ({ group }) =>
        !hasVerb(group) &&
        group.phrases.some(
          (phrase) =>
            phrase !== group.lead &&
            phrase.link === 'none' &&
            phrase.terms.some(isTalk) &&
            !phrase.terms.some(({ figure }) => figure),
        ),
    ),
  ],
  isBracketed: [-2.1, verbless(({ group }) => group.lead.opening.at(-1)?.raw === '(')],
  isRunOn: [-0.4, verbless(({ group }) => group.lead.link === 'none')],
  // « parce que… », "but…", "if…"
  isReason: [-1.2, ({ group }) => opensWith(group.lead, 'reason')],
  // « chaudière gaz : … », « le portail force, donc… »
  opensText: [0, verbless(({ previous, others }) => !previous && others.length > 0)],
  isLabelOfList: [-3.3, verbless(({ group, next }) => isBeforeColon(group, next))],
  isBeforeConclusion: [
    -2.3,
    ({ group, next }) =>
      !!next && !!workIn(next) && opensWith(firstPhrase(next), 'therefore') && !hasVerb(group),
  ],
  // « murs en briques 26 m² : plâtre »
  lendsItsMeasure: [
    -2.5,
    verbless(
      ({ group, next }) =>
        isBeforeColon(group, next) &&
        hasFigure(group.phrases, 'amount', 'size') &&
        !!next &&
        !isCounted(next) &&
        !hasFigure(next.phrases, 'amount'),
    ),
  ],
  // « chaudière gaz, échangeur à changer »
  isWholeOfPart: [
    -1.2,
    verbless(
      ({ group, others }) =>
        !isNewThing(group.lead) &&
        others.some((other) => startOf(other.lead) > startOf(group.lead) && isPartOrUpkeepOf(group, other)),
    ),
  ],
  isActedOnElsewhere: [
    -0.1,
    verbless(({ group, others }) =>
      others.some(
        (other) => hasVerb(other) && hasIdea(other.mentions, thingsIn(group.mentions)[0]?.idea ?? '-'),
      ),
    ),
  ],
  lacksPrice: [
    -0.5,
    ({ group, others }) => !isPriced(group) && others.length > 0 && others.every(isPriced) && !hasVerb(group),
  ],
  // « abri de jardin, 16 m² »
  hasOtherUnit: [
    -1.3,
    verbless(({ group }) => isCounted(group) && !hasOwnUnit(group) && hasFigure(group.phrases, 'amount')),
  ],
};

/** People name much that they will not touch. Short of an order or a price, it is a matter of evidence. */
export function isAskedFor(naming: Naming): boolean {
  const { group } = naming;
  const isOrdered = hasVerb(group.lead) ? !isDeedOfOthers(group.lead) : hasFigure([group.lead], 'price');
  return (group.isWork && isOrdered) || weigh(SIGNS, naming) > 0;
}
