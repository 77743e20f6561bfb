import { SURFACES } from '../language/ideaClasses';
import { isSiteCost } from '../priceBook/works';
import { isDeedOfOthers, isDescribed, isThirdPerson } from './described';
import { groupSays, hasFigure, isCounted, termsOf, workIn } from './group';
import { actionsIn, articleIn, hasIdea, isNewThing, thingsIn } from './mentions';
import { isIncluded, opensWith, phraseSays, startOf, type Phrase } from './phrases';
import { isRemedy } from './startGroup';
import { isA, says } from './term';
import {
  continuesRemark,
  firstPhrase,
  hasOwnUnit,
  hasVerb,
  isBeforeColon,
  isFaulty,
  isPartOrUpkeepOf,
  isPlainlyAsked,
  isPriced,
  nextWorkOf,
  isTalk,
  type Naming,
  unmeasured,
  verbless,
  wordsAfterThing,
  wordsBeforeThing,
} from './naming';
import { weigh, type Signs } from './weigh';

const SIGNS: Signs<Naming> = {
  namesWork: [-0.9, () => true],
  readsAsRequest: [1.5, ({ group }) => group.isWork],
  // « changer le WC et le lavabo »
  sharesVerb: [0, verbless(({ group }) => hasVerb(group))],
  // « il faut une prise », "a new tap"
  isWanted: [0.9, verbless(({ group }) => actionsIn(group.lead.mentions).length > 0)],
  isNew: [0.7, verbless(({ group }) => group.isWork && isNewThing(group.lead))],
  isProvided: [
    0.1,
    verbless(({ group }) => groupSays(group, 'clientSupplies') && !!group.match?.work.product),
  ],
  isIncluded: [1.3, ({ group }) => isIncluded(group.lead)],
  isSiteCost: [
    1.9,
    ({ group }) =>
      isSiteCost(group.match?.work ?? null) &&
      (isCounted(group) || !phraseSays(group.lead, 'theirs', 'locative')),
  ],
  // « l'évier est bouché »
  isRemedy: [0.5, ({ group }) => isRemedy(group.match)],
  isFaulty: [0.3, verbless(({ group }) => isFaulty(group))],
  isFurtherFault: [
    1.5,
    ({ group, previous, next }) =>
      isFaulty(group) &&
      !!previous?.isWork &&
      opensWith(group.lead, 'and', 'plus', 'next') &&
      workIn(next) !== group.match?.work,
  ],
  hasPrice: [0.5, ({ group }) => isPriced(group)],
  hasQuantity: [1.5, ({ group }) => hasOwnUnit(group)],
  // « ballon 200 L », "oak door"
  hasRating: [1.2, verbless(({ group }) => hasFigure(group.phrases, 'rating'))],
  hasSize: [0.7, verbless(({ group }) => hasFigure([group.lead], 'size', 'bare'))],
  hasFinish: [0.8, verbless(({ group }) => group.lead.terms.some((term) => isA(term, 'quality')))],
  isListed: [
    0.6,
    ({ group, previous }) => !!previous?.isWork && ['and', 'plus', 'next'].includes(group.lead.link),
  ],
  // « …donc un mitigeur »
  isConclusion: [0.1, ({ group }) => opensWith(firstPhrase(group), 'therefore')],
  isOnlyWork: [2.7, ({ others }) => others.length === 0],
  nothingIsPlainer: [0.1, ({ others }) => !others.some(isPlainlyAsked)],
  isOfSameTrade: [
    0.7,
    ({ group, others }) => others.some((other) => workIn(other)?.trade === group.match?.work.trade),
  ],

  // « la cheminée », « son ballon »
  isDefinite: [
    -0.7,
    verbless(({ group }) => says(articleIn(group.lead), 'definite') && !isNewThing(group.lead)),
  ],
  // « le tableau est à 5 m », « la dalle est déjà là »
  isDescribed: [-0.2, ({ group }) => isDescribed(group.lead)],
  // « ils ont fait changer les fenêtres »
  isOthersDeed: [-2.5, ({ group }) => isDeedOfOthers(group.lead)],
  // « …on change juste le lavabo »
  isBesideTheOnlyWork: [
    -0.2,
    verbless(({ group, others }) =>
      others.some(
        ({ lead }) =>
          startOf(lead) > startOf(group.lead) &&
          lead.terms.some(({ raw }) => /^(juste?|only|seulement|uniquement)$/.test(raw)),
      ),
    ),
  ],
  isSound: [
    -1.2,
    verbless(
      ({ group }) =>
        phraseSays(group.lead, 'sound') ||
        (phraseSays(group.lead, 'clientSupplies') && phraseSays(group.lead, 'is')),
    ),
  ],
  // "they sent me a picture"
  isObjectOfTalk: [-0.1, verbless(({ group }) => wordsBeforeThing(group).some(isTalk))],
  // « la porte ferme bien », « ils pousseront le canapé »
  isSubjectOfRemark: [
    -0.9,
    unmeasured(
      ({ group }) =>
        says(articleIn(group.lead), 'definite') &&
        !hasVerb(group) &&
        wordsAfterThing(group).some((term) => isTalk(term) || isA(term, 'unknown')),
    ),
  ],
  isDoneToByOthers: [
    -0.8,
    unmeasured(
      ({ group }) =>
        actionsIn(group.lead.mentions).length === 0 &&
        wordsBeforeThing(group).some((term) => isThirdPerson(term)),
    ),
  ],
  // « ils se chauffent avec un poêle », "the house with the red door"
  hangsOnRemark: [
    -3,
    unmeasured(
      ({ group, previous }) =>
        !!previous && !previous.isWork && continuesRemark(group.lead, previous.phrases.at(-1)),
    ),
  ],
  // "room for the barbecue"
  isPurpose: [
    -1.3,
    verbless(({ group }) =>
      wordsBeforeThing(group)
        .slice(-3)
        .some((term) => says(term, 'purpose')),
    ),
  ],
  // « murs en brique »
  isSurface: [
    -1.9,
    verbless(
      ({ group }) =>
        SURFACES.has(group.lead.terms.find((term) => !isA(term, 'cue'))?.ideas[0] ?? '') &&
        !hasVerb(group) &&
        !termsOf(group).some(({ figure }) => figure),
    ),
  ],
  // « piliers et seuil existants »
  isListedWithOld: [
    -2,
    unmeasured(({ group, next }) =>
      [group.phrases[1], next?.lead].some(
        (phrase) =>
          phrase?.link === 'and' &&
          !hasVerb(phrase) &&
          phrase.terms.some(
            (term, at) => says(term, 'old', 'sound') && term.plural && isA(phrase.terms[at - 1], 'thing'),
          ),
      ),
    ),
  ],
  // « y en a six avec la porte-fenêtre », "with the plaster"
  isCountedIn: [
    -1,
    unmeasured(
      ({ group, previous }) =>
        group.lead.link === 'with' &&
        says(group.lead.terms[0], 'definite') &&
        isA(previous?.phrases.at(-1)?.terms.at(-1), 'figure'),
    ),
  ],
  isAloneInItsTrade: [
    0,
    unmeasured(
      ({ group, others }) =>
        !hasVerb(group) &&
        !isNewThing(group.lead) &&
        others.length > 0 &&
        others.every((other) => workIn(other)?.trade !== group.match?.work.trade) &&
        !isSiteCost(group.match?.work ?? null),
    ),
  ],
  isBracketed: [-2.2, verbless(({ group }) => group.lead.opening.at(-1)?.raw === '(')],
  isRunOn: [-0.4, verbless(({ group }) => group.lead.link === 'none')],
  // « parce que… », "but…", "if…"
  isReason: [-1.4, ({ group }) => opensWith(group.lead, 'reason')],
  // « chaudière gaz : … », « le portail force, donc… »
  isLabelOfList: [-2.3, verbless((naming) => isBeforeColon(naming.group, nextWorkOf(naming)))],
  isBeforeConclusion: [
    -1.8,
    ({ group, next }) =>
      !!next && !!workIn(next) && opensWith(firstPhrase(next), 'therefore') && !hasVerb(group),
  ],
  // « murs en briques 26 m² : plâtre »
  lendsItsMeasure: [
    -2.6,
    verbless((naming) => {
      const { group } = naming;
      const next = nextWorkOf(naming);
      const lacksMeasure = !!next && !isCounted(next) && !hasFigure(next.phrases, 'amount');
      return lacksMeasure && isBeforeColon(group, next) && hasFigure(group.phrases, 'amount', 'size');
    }),
  ],
  // « chaudière gaz, échangeur à changer »
  isWholeOfPart: [
    -1,
    verbless(
      ({ group, others }) =>
        !isNewThing(group.lead) &&
        others.some((other) => startOf(other.lead) > startOf(group.lead) && isPartOrUpkeepOf(group, other)),
    ),
  ],
  isActedOnElsewhere: [
    -0.2,
    verbless(({ group, others }) =>
      others.some(
        (other) => hasVerb(other) && hasIdea(other.mentions, thingsIn(group.mentions)[0]?.idea ?? '-'),
      ),
    ),
  ],
  lacksPrice: [
    -0.6,
    ({ group, others }) => !isPriced(group) && others.length > 0 && others.every(isPriced) && !hasVerb(group),
  ],
  // « abri de jardin, 16 m² »
  hasOtherUnit: [
    -1.1,
    verbless(({ group }) => isCounted(group) && !hasOwnUnit(group) && hasFigure(group.phrases, 'amount')),
  ],
};

/** "…when I refill": a lone verb that only another trade prices, by an area that nobody gave. */
function isStrayVerb({ group, others }: Naming): boolean {
  const { match, lead } = group;
  if (
    !match ||
    isCounted(group) ||
    !match.used.every(({ term }) => isA(term, 'action')) ||
    !isA(lead.terms.at(-1), 'action')
  )
    return false;
  const isInPassing = lead.link === 'none' || opensWith(lead, 'reason');
  return (
    isInPassing &&
    !termsOf(group).some(({ figure }) => figure) &&
    others.length > 0 &&
    others.every((other) => isCounted(other) && workIn(other)?.trade !== match.work.trade)
  );
}

/** People name much that they will not touch. Short of an order or a price, it is a matter of evidence. */
export function isAskedFor(naming: Naming): boolean {
  const { group } = naming;
  const isOrder = (phrase: Phrase) =>
    hasVerb(phrase) &&
    !isDeedOfOthers(phrase) &&
    phrase.mentions.some(
      (mention) =>
        group.mentions.includes(mention) || (mention.kind === 'thing' && mention.role !== 'setting'),
    );
  const isOrdered = group.phrases.some(isOrder) || hasFigure([group.lead], 'price');
  if (isStrayVerb(naming)) return false;
  return (group.isWork && isOrdered) || weigh(SIGNS, naming) > 0;
}
