import { SURFACES } from '../language/ideaClasses';
import { standsAlone } from './apart';
import {
  areApart,
  groupSays,
  hasFigure,
  isCounted,
  matchIn,
  mergeInto,
  placesIn,
  surfaceIn,
  workCovers,
  workIn,
  type Group,
} from './group';
import { isHeading } from './headings';
import { coveredBy } from '../priceBook/patterns';
import { hasQuantity } from './measures';
import { firmActionsIn, hasIdea, isNewThing, thingsIn, tradeActionsIn, type Mention } from './mentions';
import { isOpening } from './openings';
import { isIncluded, phraseSays, type Phrase } from './phrases';
import { comesWithRoom, includeInRoom, listsOnlyFittings } from './roomFittings';
import { isArticle, says } from './term';

// In groups, and in phrases.
const REACH = 8;
const LONGEST_HOST = 60;

const variantsOf = ({ lead }: Group) =>
  lead.mentions
    .filter(({ kind, role }) => kind === 'figure' || (kind === 'thing' && role === 'modifier'))
    .map(({ idea }) => idea)
    .join();

/** « Le flexible et la douchette », « garde-corps 7 ml, 4 grilles »: two things that the price book prices alike. */
function isAnotherOfItsKind(guest: Group, host: Group): boolean {
  const { lead } = guest;
  const [own, other] = [lead, host.lead].map(({ mentions }) => thingsIn(mentions)[0]?.term.spelling);
  if (!own || !other || own === other) return false;
  return (
    (lead.link === 'and' && isArticle(lead.terms[0])) ||
    (!isCounted(host) && hasQuantity(host) && lead.link !== 'with' && hasFigure([lead], 'count'))
  );
}

/** The same work named again, to add a measure, a price or a detail. */
function repeats(guest: Group, host: Group): boolean {
  // « les mélangeurs des lavabos, je mets des mitigeurs »
  const isSameThing =
    guest.lead.link === 'none' &&
    !!guest.match?.work.product &&
    !!workIn(host)?.product &&
    thingsIn(guest.mentions)[0]?.idea === (thingsIn(host.mentions)[0]?.idea ?? '');
  if (guest.match?.work !== workIn(host) && !isSameThing) return false;
  const isSettled = (group: Group) =>
    hasQuantity(group) ||
    (hasFigure(group.phrases, 'price') && hasFigure(group.phrases, 'count', 'amount', 'size'));
  if (isSettled(guest) && isSettled(host) && !guest.lead.opening.some((term) => says(term, 'therefore'))) {
    // « pose 17 m² à 24 €, fourniture 19 m² à 31 € »
    return (
      hasFigure(guest.phrases, 'price') &&
      hasIdea(guest.lead.mentions, 'supply') !== hasIdea(host.lead.mentions, 'supply')
    );
  }
  if (isAnotherOfItsKind(guest, host)) return false;
  if (!isCounted(guest)) return true;
  const agree = (a?: string, b?: string) => !a || !b || a === b;
  return (
    agree(thingsIn(guest.mentions)[0]?.idea, thingsIn(host.mentions)[0]?.idea) &&
    agree(variantsOf(guest), variantsOf(host))
  );
}

/** Whether all that a group names is among the ideas that the host's work covers. */
function isCovered(guest: Group, host: Group): boolean {
  const work = workIn(host);
  const own = guest.lead.mentions;
  if (!work || !own.some(({ idea }) => coveredBy(work).has(idea))) return false;
  const named = [...tradeActionsIn(own), ...thingsIn(own)].filter(({ idea }) => !SURFACES.has(idea));
  const said =
    named.length > 0
      ? named
      : (guest.match?.used.filter((used) => own.includes(used) && used.idea !== 'colour') ?? []);
  const removal = guest.mentions.filter(({ idea }) => idea === 'remove');
  // « Ratissage et deux couches » is a skim and then paint; « ratissage, deux couches » is only a skim.
  const isFurtherStep =
    named.length === 0 && ['and', 'plus', 'next'].includes(guest.lead.link) && !coveredBy(work).has('sheen');
  return (
    !isFurtherStep &&
    said.some(({ idea }) => workCovers(host, idea)) &&
    [...said, ...removal].every(({ idea }) => workCovers(host, idea) || hasIdea(host.mentions, idea))
  );
}

/** A step or a part that the host's price includes, such as the joints of a partition. */
const isPartOf = (guest: Group, host: Group): boolean =>
  (isCovered(guest, host) && !standsAlone(guest, host)) ||
  ([host, guest].some((group) => workIn(group)?.overall) && isIncluded(guest.lead)) ||
  (workIn(guest)?.removes === (workIn(host)?.key ?? '') &&
    isCounted(host) &&
    !hasFigure([guest.lead], 'price') &&
    (isIncluded(guest.lead) || hasIdea(guest.mentions, 'superseded')));

/** A remark on something that the host already deals with: « les carreaux, c'est le client qui les a ». */
function remarksOn(guest: Group, host: Group): boolean {
  const work = workIn(host);
  const own = guest.lead.mentions;
  const saysWhoSupplies =
    groupSays(guest, 'clientSupplies', 'fitOnly') && !hasIdea(own, 'fit', 'hang', 'assemble', 'replace');
  if (guest.isWork && (!saysWhoSupplies || hasQuantity(guest) || hasIdea(host.mentions, 'remove')))
    return false;
  const idea = own.find(
    ({ kind, idea: said }) => kind === 'thing' || (kind === 'action' && said !== 'want'),
  )?.idea;
  if (!idea) return false;
  return (
    hasIdea(host.mentions, idea) || workCovers(host, idea) || (idea === 'wall' && work?.shape === 'walls')
  );
}

const isAside = ({ terms }: Phrase) =>
  terms.filter(({ kind, raw }) => kind === 'everyday' && raw.length > 2).length > 1 &&
  !terms.some(({ figure }) => figure);

/** Whether a phrase's adjectives describe the group's product, and not a part of it or the old one. */
export const isAbout = (phrase: Phrase, group: Group): boolean =>
  phrase === group.lead ||
  (thingsIn(phrase.mentions).every(
    ({ idea, term }) => hasIdea(group.mentions, idea) || term.ideas.includes('named'),
  ) &&
    !phraseSays(phrase, 'old', 'sound') &&
    !isAside(phrase));

/** With all its phrases known, a group may name a finer kind of work: « gouttière… en zinc ». */
function refine(group: Group): void {
  const extra = group.phrases.flatMap((phrase) => {
    if (phrase === group.lead || isAside(phrase)) return [];
    const isAboutIt = isAbout(phrase, group);
    return phrase.mentions.flatMap((mention): Mention[] => {
      if (mention.kind === 'thing')
        return phraseSays(phrase, 'sound', 'is')
          ? []
          : [{ ...mention, role: isAboutIt && mention.role === 'modifier' ? 'modifier' : 'setting' }];
      return isAboutIt && !['action', 'unknown', 'place'].includes(mention.kind) ? [mention] : [];
    });
  });
  group.match = matchIn(group, [...group.mentions, ...extra]) ?? group.match;
}

/** « Chambre 4 × 3, une porte, une fenêtre »: beside work on walls, these are openings to take off. */
function isOpeningIn(guest: Group, before: readonly Group[], after: readonly Group[]): boolean {
  const previous = before.at(-1);
  const hasWalls = [...before.slice(-2), ...after.slice(0, 3)].some((group) => workIn(group)?.shape);
  const isNewDoor = guest.lead.link === 'with' && workIn(previous)?.shape === 'upright';
  return hasWalls && !isNewDoor && isOpening(guest.lead, previous?.phrases.at(-1));
}

function isOnSameSpot(guest: Group, host: Group): boolean {
  const here = surfaceIn(guest);
  const there = surfaceIn(host);
  const isOnOtherSurface =
    here && there && here !== there && guest.isWork && guest.match?.work !== workIn(host);
  return host.isWork && !isOnOtherSurface && !areApart(guest.phrases, host.phrases);
}

/** « Poncer, puis peindre les volets »: a step said first can belong to the work after it. */
function canGoAhead(guest: Group, host: Group): boolean {
  const { lead, phrases, mentions, isWork } = guest;
  const step = workIn(guest);
  const work = workIn(host);
  const isComplete =
    hasFigure(phrases, 'price') ||
    hasFigure([lead], 'count') ||
    (!!step?.product &&
      (isNewThing(lead) || !isCounted(guest) || phrases.some((said) => hasIdea(said.mentions, 'fit')))) ||
    (hasQuantity(guest) &&
      (step?.trade !== work?.trade ||
        (hasFigure([lead], 'amount') && thingsIn(host.lead.mentions).length > 0)));
  if (!isWork || isComplete || work?.removes || work === step || isCovered(host, guest)) return false;
  const isAlike = step?.unit === work?.unit || (isCounted(guest) && isCounted(host) && !!work?.product);
  return (isAlike || thingsIn(mentions).length === 0) && lead.mentions.some(({ role }) => role === 'main');
}

function findHost(guest: Group, before: readonly Group[], after: readonly Group[]): Group | undefined {
  if (isOpeningIn(guest, before, after)) return before.at(-1);
  // A heading such as « Cuisine : » starts afresh.
  const heading = before.findLastIndex(
    ({ isWork, lead }) => !isWork && placesIn([lead]).length > 0 && firmActionsIn(lead.mentions).length === 0,
  );
  const earlier = before
    .slice(guest.isWork ? heading + 1 : 0)
    .filter((host) => isOnSameSpot(guest, host))
    .reverse();
  // « les murs et le plafond du salon, et les murs de la chambre »
  const movesOn = (host: Group) =>
    host !== before.findLast(({ isWork }) => isWork) &&
    placesIn(guest.phrases).length > placesIn(host.phrases).length;
  const isNearPartOf = (host: Group, distance: number) =>
    distance < 4 && isPartOf(guest, host) && (distance === 0 || !hasQuantity(guest));
  return (
    earlier.find((host) => repeats(guest, host) && !movesOn(host)) ??
    earlier.find((host, distance) => remarksOn(guest, host) || isNearPartOf(host, distance)) ??
    after
      .slice(0, 3)
      .find((host) => isOnSameSpot(guest, host) && isPartOf(guest, host) && canGoAhead(guest, host))
  );
}

/** Joins the groups that are one piece of work, so that nothing is quoted twice. */
export function absorb(groups: readonly Group[]): Group[] {
  const kept: Group[] = [];
  groups.forEach((group, index) => {
    const after = groups.slice(index + 1, index + 1 + REACH);
    if (group.isWork && isHeading(group, after) && !listsOnlyFittings(group, after)) group.isWork = false;
    const previous = kept.at(-1);
    if (previous && comesWithRoom(group, previous)) {
      includeInRoom(group, previous);
      return;
    }
    const host = findHost(group, kept.slice(-REACH), after);
    if (!host || host.phrases.length >= LONGEST_HOST) {
      kept.push(group);
      return;
    }
    if (workIn(group) && workIn(group) !== workIn(host) && isCovered(group, host) && !isIncluded(group.lead))
      host.parts.push(group);
    // "The latch has packed up. Fit a new lock": the verb said later is the work's own.
    if (workIn(group) === workIn(host) && firmActionsIn(host.mentions).length === 0)
      host.mentions = [...host.mentions, ...firmActionsIn(group.lead.mentions)];
    mergeInto(host, group);
  });
  for (const group of kept) if (workIn(group) && group.phrases.length > 1) refine(group);
  return kept;
}
