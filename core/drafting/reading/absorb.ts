import { SURFACES } from '../language/buildingWords';
import { isSiteCost } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import {
  areApart,
  groupSays,
  hasFigure,
  matchIn,
  mergeInto,
  placesIn,
  unitsIn,
  workIn,
  type Group,
} from './group';
import { coveredBy } from './matchWork';
import { readMeasures } from './measures';
import { firmActionsIn, hasIdea, thingsIn, tradeActionsIn, type Mention } from './mentions';
import { isOpening } from './openings';
import { phraseSays, type Phrase } from './phrases';
import { says } from './term';

const REACH = 8;

function hasQuantity({ match, phrases, mentions, lead }: Group): boolean {
  if (!match) return false;
  const { unit, shape } = match.work;
  const isOne =
    unit === 'u' && phraseSays(lead, 'indefinite') && !phraseSays(lead, 'several', 'thereIs', 'of');
  return (
    isOne ||
    quantityOf(readMeasures(phrases, match.work, mentions).measures, unit === 'lot' ? 'u' : unit, shape) !==
      null
  );
}

const variantsOf = ({ lead }: Group) =>
  lead.mentions
    .filter(({ kind, role }) => kind === 'figure' || (kind === 'thing' && role === 'modifier'))
    .map(({ idea }) => idea)
    .join();

/** The same work named again, to add a measure, a price or a detail. */
function repeats(guest: Group, host: Group): boolean {
  if (guest.match?.work !== workIn(host) || areApart(guest.phrases, host.phrases)) return false;
  if (hasQuantity(guest) && hasQuantity(host))
    return (
      hasIdea(guest.lead.mentions, 'supply') !== hasIdea(host.lead.mentions, 'supply') &&
      hasFigure(guest.phrases, 'price')
    );
  const [subject, hostSubject] = [guest, host].map(({ mentions }) => thingsIn(mentions)[0]?.idea);
  const isCounted = guest.match?.work.unit === 'u';
  if (isCounted && subject && hostSubject && subject !== hostSubject) return false;
  return !isCounted || !variantsOf(guest) || !variantsOf(host) || variantsOf(guest) === variantsOf(host);
}

/** A step or a part that the host's price includes, such as the joints of a partition. */
function isPartOf(guest: Group, host: Group): boolean {
  const work = workIn(host);
  const own = guest.lead.mentions;
  const named = [...tradeActionsIn(own), ...thingsIn(own)].filter(({ idea }) => !SURFACES.has(idea));
  const ideas = named.length > 0 ? named : (guest.match?.used.filter((used) => own.includes(used)) ?? []);
  if (!work || areApart(guest.phrases, host.phrases) || !ideas.some(({ idea }) => coveredBy(work).has(idea)))
    return false;
  const borrowed = [
    ...tradeActionsIn(guest.mentions).filter(({ idea }) => idea === 'remove'),
    ...guest.mentions.filter(
      ({ idea, role }) =>
        SURFACES.has(idea) && role === 'main' && host.mentions.some((other) => SURFACES.has(other.idea)),
    ),
  ];
  if (![...ideas, ...borrowed].every(({ idea }) => coveredBy(work).has(idea) || hasIdea(host.mentions, idea)))
    return false;
  // « …et la pose avec la mise en service 900 € » prices the host's labour.
  if (hasFigure([guest.lead], 'price') && hasFigure(host.phrases, 'price'))
    return thingsIn(own).length === 0 && hasIdea(own, 'fit');
  if (
    named.length === 0 &&
    ['and', 'plus', 'next'].includes(guest.lead.link) &&
    !coveredBy(work).has('sheen')
  )
    return false;
  if (
    guest.lead.sentence !== host.lead.sentence &&
    firmActionsIn(own).length > 0 &&
    own.some(({ term }) => term.kind === 'thing')
  )
    return false;
  const units = unitsIn([guest.lead]);
  const isListedApart =
    !['none', 'with'].includes(guest.lead.link) && !guest.lead.opening.some(({ raw }) => raw === '(');
  if (units.has('u') && work.unit === 'u')
    return !isListedApart || (guest.lead.link === 'comma' && firmActionsIn(own).length === 0);
  const isMeasured = hasQuantity(guest) && !['u', 'lot'].includes(guest.match?.work.unit ?? '');
  return !guest.isWork || !isMeasured || (!hasQuantity(host) && work.unit !== 'u' && work.unit !== 'lot');
}

/** A remark on something that the host already deals with: « les carreaux, c'est le client qui les a ». */
function remarksOn(guest: Group, host: Group): boolean {
  const work = workIn(host);
  const own = guest.lead.mentions;
  const subjects = own.filter(
    ({ kind }) =>
      kind === 'thing' || (kind === 'action' && (!guest.isWork || groupSays(guest, 'clientSupplies'))),
  );
  const isRemark =
    !guest.isWork ||
    (groupSays(guest, 'clientSupplies', 'fitOnly') &&
      !hasIdea(own, 'fit', 'hang', 'assemble', 'replace') &&
      !hasQuantity(guest));
  const isShared = ({ idea }: Mention) =>
    idea !== 'want' &&
    (hasIdea(host.mentions, idea) ||
      (work !== null && coveredBy(work).has(idea)) ||
      (idea === 'wall' && work?.shape === 'walls'));
  return (
    isRemark &&
    subjects.slice(0, 1).some(isShared) &&
    !areApart(guest.phrases, host.phrases) &&
    !(guest.isWork && hasIdea(host.mentions, 'remove'))
  );
}

/** With all its phrases known, a group may name a finer kind of work: « gouttière… en zinc ». */
function refine(group: Group): void {
  const extra = group.phrases.flatMap((phrase) => {
    if (phrase === group.lead) return [];
    const isAboutIt = isAbout(phrase, group);
    return phrase.mentions.flatMap((mention): Mention[] => {
      if (mention.kind === 'thing')
        return [{ ...mention, role: isAboutIt && mention.role === 'modifier' ? 'modifier' : 'setting' }];
      return isAboutIt && mention.kind !== 'action' && mention.kind !== 'unknown' && mention.kind !== 'place'
        ? [mention]
        : [];
    });
  });
  group.match = matchIn(group, [...group.mentions, ...extra]) ?? group.match;
}

/** Whether a phrase's adjectives describe the group's product, and not a part of it or the old one. */
export const isAbout = (phrase: Phrase, group: Group): boolean =>
  phrase === group.lead ||
  (thingsIn(phrase.mentions).every(
    ({ idea, term }) => hasIdea(group.mentions, idea) || term.ideas.includes('named'),
  ) &&
    !phraseSays(phrase, 'old', 'sound'));

function findHost(guest: Group, before: readonly Group[], after: readonly Group[]): Group | undefined {
  // A heading such as « Cuisine : » starts afresh.
  const heading = before.findLastIndex(
    ({ isWork, phrases }) =>
      !isWork && placesIn(phrases).length > 0 && firmActionsIn(phrases[0]?.mentions ?? []).length === 0,
  );
  const earlier = before
    .slice(guest.isWork ? heading + 1 : 0)
    .filter(({ isWork }) => isWork)
    .reverse();
  if (
    isOpening(guest.lead, before.at(-1)?.phrases.at(-1)) &&
    [...before.slice(-2), ...after.slice(0, 3)].some((group) => workIn(group)?.shape)
  )
    return before.at(-1);
  const host =
    earlier.find((group) => repeats(guest, group)) ??
    earlier.find((group, distance) => remarksOn(guest, group) || (distance < 3 && isPartOf(guest, group)));
  return (
    host ??
    after
      .slice(0, 3)
      .find(
        (group) =>
          guest.isWork &&
          workIn(guest)?.unit === workIn(group)?.unit &&
          !hasFigure(guest.phrases, 'price') &&
          isPartOf(guest, group) &&
          !isPartOf(group, guest),
      )
  );
}

/** A heading such as « WC : » or « Rénovation de la salle de bain : » gives way to the work listed under it. */
function isHeading(group: Group, after: readonly Group[]): boolean {
  if (hasFigure(group.phrases, 'price')) return false;
  const listed = after.filter(
    (next) => next.isWork && !isSiteCost(workIn(next)) && !areApart(group.phrases, next.phrases),
  );
  const hasColon =
    group.phrases.length === 1 &&
    after[0]?.isWork === true &&
    after[0].phrases[0]?.opening.some((term) => says(term, 'colon')) === true;
  if (workIn(group)?.overall) return listed.length > (hasColon ? 0 : 1);
  const isVague =
    !group.match &&
    tradeActionsIn(group.mentions).length === 0 &&
    group.mentions.every(
      ({ kind, idea, role }) =>
        role !== 'main' || kind === 'action' || kind === 'place' || SURFACES.has(idea),
    );
  const isLabel =
    group.lead.link === 'stop' &&
    group.phrases.length === 1 &&
    group.lead.terms.length === 1 &&
    firmActionsIn(group.mentions).length === 0;
  const nextLead = after[0]?.phrases[0];
  if (
    isLabel &&
    after[0]?.isWork &&
    ((nextLead?.link === 'none' && firmActionsIn(after[0].mentions).length > 0) ||
      (nextLead?.link === 'plus' && nextLead.opening[0]?.raw !== '+'))
  )
    return true;
  // « Peinture », then each thing to paint.
  const [action] = tradeActionsIn(group.mentions);
  const isTheme =
    action &&
    thingsIn(group.mentions).length === 0 &&
    !hasQuantity(group) &&
    listed
      .slice(0, 1)
      .some((next) => hasIdea(next.mentions, action.idea) && next.match?.work !== group.match?.work);
  return (
    listed.length > 0 &&
    (isTheme ||
      isVague ||
      (hasColon &&
        (!group.match ||
          (firmActionsIn(group.mentions).length === 0 &&
            group.lead.terms.length <= 2 &&
            !hasFigure(group.phrases, 'amount', 'size', 'count')))))
  );
}

/** Joins the groups that are one piece of work, so that nothing is quoted twice. */
export function absorb(groups: readonly Group[]): Group[] {
  const kept: Group[] = [];
  groups.forEach((group, index) => {
    const after = groups.slice(index + 1, index + 1 + REACH);
    if (group.isWork && isHeading(group, after)) group.isWork = false;
    const host = findHost(group, kept.slice(-REACH), after);
    if (host && host.phrases.length < 60) mergeInto(host, group);
    else kept.push(group);
  });
  for (const group of kept) if (workIn(group) && group.phrases.length > 1) refine(group);
  return kept;
}
