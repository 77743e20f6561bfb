import { FAULTS, SURFACES } from '../language/ideaClasses';
import { isDeedOfOthers } from './described';
import { givesTime, hasFigure, isCounted, type Group } from './group';
import { coveredBy } from '../priceBook/patterns';
import { actionsIn, articleIn, firmActionsIn, hasIdea, thingsIn, unknownsIn } from './mentions';
import { isIncluded, opensWith, phraseSays, type Phrase } from './phrases';
import { figuresOf, isA, isArticle, isFigure, says } from './term';
import {
  hasObject,
  hasVerb,
  isMeasured,
  isPlainItem,
  isShareOfPrice,
  nounsIn,
  runOf,
  type Unmatched,
} from './unmatched';
import { weigh, type Signs } from './weigh';

const verbless = (holds: (phrase: Unmatched) => boolean) => (phrase: Unmatched) =>
  !hasVerb(phrase) && holds(phrase);
const named = (holds: (phrase: Unmatched) => boolean) => (phrase: Unmatched) =>
  phrase.nouns.length > 0 && holds(phrase);

const SIGNS: Signs<Unmatched> = {
  isUnknown: [-2.5, () => true],
  // « sceller un cadran solaire », « à redresser », « …et la girouette »
  hasVerbAndObject: [2, (phrase) => hasVerb(phrase) && hasObject(phrase)],
  isOrder: [
    0.5,
    ({ lead, nouns }) =>
      !isDeedOfOthers(lead) &&
      firmActionsIn(lead.mentions).some(({ term }) =>
        nouns.some((noun) => noun.start > term.start && !SURFACES.has(noun.ideas[0] ?? '')),
      ),
  ],
  hasNoun: [0.6, ({ nouns }) => nouns.length > 0],
  // « ils veulent un mât », "a bat box"
  isAskedByName: [
    1.9,
    verbless(
      ({ lead, nouns }) =>
        actionsIn(lead.mentions).length > 0 && nouns.some((noun) => !isA(noun, 'everyday')),
    ),
  ],
  isIndefinite: [
    0.8,
    named(({ lead }) =>
      lead.terms.some((term) => says(term, 'indefinite', 'new') && !says(term, 'definite')),
    ),
  ],
  isCountedItem: [
    2.3,
    named(({ lead }) =>
      figuresOf(lead.terms, 'count').some(
        ({ noun }) => !isA(noun ?? undefined, 'place', 'cue') && !SURFACES.has(noun?.ideas[0] ?? ''),
      ),
    ),
  ],
  isMeasuredItem: [0.4, ({ run }) => isMeasured(run)],
  // « …, soudure à chaud 30 ml », after work that has its own measure or needs none
  hasSecondMeasure: [
    1.5,
    ({ lead, work }) =>
      !!work &&
      (isMeasured(work.phrases) || isCounted(work)) &&
      lead.terms.some(({ figure }) =>
        figure?.type === 'size' ? figure.sides[0]?.unit === 'linearMetre' : figure?.type === 'amount',
      ) &&
      !givesTime(lead),
  ],
  hasOwnPrice: [
    3.7,
    named(
      ({ lead, run, work }) =>
        hasFigure(run, 'price') &&
        (!work || hasFigure(work.phrases, 'price')) &&
        !isShareOfPrice(lead) &&
        !phraseSays(lead, 'sound'),
    ),
  ],
  isPricedItem: [
    1.5,
    named(
      ({ lead }) => hasFigure([lead], 'price') && phraseSays(lead, 'indefinite') && !isShareOfPrice(lead),
    ),
  ],
  // "…, wifi controller 210"
  hasBarePrice: [
    3,
    named(
      ({ lead, work }) =>
        isFigure(lead.terms.at(-1), 'bare') && !!work && hasFigure(work.phrases, 'price', 'bare'),
    ),
  ],
  // « gradateur 400 W », "sliding vivarium"
  isSpecified: [
    1.4,
    named(
      ({ lead }) =>
        hasFigure([lead], 'rating', 'bare', 'size') || lead.terms.some((term) => isA(term, 'quality')),
    ),
  ],
  followsTherefore: [1.3, named(({ lead }) => opensWith(lead, 'therefore'))],
  isBroken: [1.4, named(({ lead }) => hasIdea(lead.mentions, ...FAULTS))],
  hasRareWords: [0.6, ({ lead }) => lead.terms.filter((term) => isA(term, 'unknown')).length > 1],
  followsPlus: [
    1.6,
    ({ lead }) =>
      opensWith(lead, 'plus') && (lead.link === 'stop' || lead.opening.some(({ raw }) => raw !== '-')),
  ],
  followsAnd: [1.4, ({ lead }) => opensWith(lead, 'and', 'next')],
  isLineOfList: [
    3,
    named(
      ({ lead, work }) =>
        !!work &&
        lead.terms.length <= 3 &&
        lead.opening.some(({ raw }) => raw === '\n') &&
        !lead.terms.some((term) => isA(term, 'everyday')),
    ),
  ],
  // « chambre d'enfant : ciel étoilé »
  followsLabel: [2.4, ({ lead, work }) => !work && opensWith(lead, 'colon')],
  opensList: [1.4, ({ work, following: [next] }) => !work && !!next && opensWith(next, 'plus')],
  // « 8 volets, fresque murale »
  isTerseItem: [
    1.8,
    ({ lead, work }) =>
      !!work &&
      opensWith(lead, 'comma') &&
      lead.opening[0]?.raw === ',' &&
      unknownsIn(lead.mentions)[0]?.term === lead.terms[0] &&
      !lead.terms.some((term) => isA(term, 'everyday') || term.participle),
  ],
  // « …un adoucisseur un disconnecteur », "…, new diverter"
  isNextItem: [
    1.2,
    named(
      ({ lead, work }) =>
        !!work &&
        ['none', 'comma'].includes(lead.link) &&
        says(lead.terms[0], 'indefinite', 'new') &&
        !says(lead.terms[0], 'definite'),
    ),
  ],

  // "…rebuilt with new spokes", « …, le déposer »: more about the same work
  continuesWork: [
    -1.1,
    ({ lead, work }) =>
      !!work &&
      !work.match &&
      ['none', 'with', 'instead'].includes(lead.link) &&
      !phraseSays(lead, 'subject'),
  ],
  lacksOwnObject: [-1.1, ({ nouns, work }) => !!work && nouns.length === 0],
  // « changer les mitigeurs par des thermostatiques » is one line.
  isNewKind: [-4.3, ({ lead, work }) => !!work?.match && lead.link === 'instead'],
  isInBrackets: [-2.1, ({ lead }) => lead.opening.at(-1)?.raw === '('],
  isCoveredStep: [
    -1.5,
    ({ lead, work }) =>
      lead.mentions.some(
        ({ idea, role }) => role === 'main' && !!work?.match && coveredBy(work.match.work).has(idea),
      ),
  ],
  // « pour cacher la descente »
  givesPurpose: [-3, ({ lead, work }) => !!work && lead.link !== 'stop' && says(lead.terms[0], 'purpose')],
  describes: [
    -0.8,
    verbless(
      ({ lead }) => phraseSays(lead, 'is', 'sound', 'old', 'clientSupplies', 'minus') || isIncluded(lead),
    ),
  ],
  // « ils tirent la chasse », « l'humidité qui remonte »
  isDeedOfOthers: [-1.7, ({ lead }) => isDeedOfOthers(lead)],
  tellsStory: [
    -1.9,
    ({ lead }) => actionsIn(lead.mentions).length === 0 && phraseSays(lead, 'subject', 'thereIs'),
  ],
  isOnlySurface: [
    -1.4,
    verbless(named(({ nouns }) => nouns.every(({ ideas }) => SURFACES.has(ideas[0] ?? '')))),
  ],
  // « chambre mansardée 12 m² »
  isPlace: [
    -1.3,
    verbless(
      ({ lead }) => lead.terms.find((term) => isA(term, 'place', 'thing', 'unknown'))?.kind === 'place',
    ),
  ],
  // « orangerie 5 × 4, carrelage… »: an unknown place, before the work that is done there
  hasRoomSize: [
    -1.3,
    verbless(
      ({ run, work }) =>
        !work &&
        run.some(({ terms }) =>
          figuresOf(terms, 'size').some(({ sides, value }) => sides.length > 1 && value < 15),
        ),
    ),
  ],
  // « marquage, 12 emplacements »
  countsTheWork: [
    -2.1,
    verbless(
      ({ lead, work }) =>
        !!work &&
        isFigure(lead.terms[0], 'count') &&
        ['none', 'comma'].includes(lead.link) &&
        !hasFigure(work.phrases, 'count', 'amount', 'size', 'price') &&
        (!articleIn(work.lead) || !!thingsIn(work.mentions)[0]?.term.plural),
    ),
  ],
  isLabel: [
    -2.1,
    ({ following: [next] }) =>
      !!next && opensWith(next, 'colon') && next.mentions.some(({ role }) => role === 'main'),
  ],
  // « faire un devis », "a bit of love"
  isEverydayNoun: [-1.8, named(({ nouns }) => nouns.every((noun) => isA(noun, 'everyday')))],
  isProperName: [
    -1.6,
    verbless(
      named(({ lead, nouns }) =>
        nouns.every(
          (noun) =>
            /^\p{Lu}\p{Ll}/u.test(noun.raw) &&
            (lead.link !== 'stop' || isArticle(lead.terms[0]) || lead.sentence > 0),
        ),
      ),
    ),
  ],
};

/** Whether a phrase that names no work of the price book still asks for some, on a line of its own. */
export function needsOwnLine(
  group: Group,
  current: Group | undefined,
  following: readonly Phrase[],
): boolean {
  const { lead } = group;
  const phrase = {
    group,
    lead,
    run: runOf(lead, following),
    nouns: nounsIn(lead),
    work: current?.isWork ? current : undefined,
    following,
  };
  if (isPlainItem(phrase)) return true;
  const namesSomething = phrase.nouns.length > 0 || isA(lead.terms[0], 'unknown');
  const isMeasuredKind = isMeasured([lead]) && lead.terms.some((term) => isA(term, 'quality', 'unknown'));
  return (hasVerb(phrase) || namesSomething || isMeasuredKind) && weigh(SIGNS, phrase) > 0;
}
