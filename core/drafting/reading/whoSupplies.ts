import type { Scope } from '../jobSheet';
import { COATINGS, SURFACES } from '../language/ideaClasses';
import { isBroughtByClient } from './exclusions';
import { groupSays, termsOf, workIn, type Group } from './group';

import { articleIn, firmActionsIn, hasIdea, isNewThing, thingsIn } from './mentions';
import { phraseSays, startOf, type Phrase } from './phrases';
import { between, isA, isArticle, isFigure, says, type Term } from './term';

// In characters: how far from a piece of work a remark on its supplies can be.
const NEAR = 160;

const SUNDRIES = new Set([
  'adhesive',
  'underlay',
  'screed',
  'slab',
  'joist',
  'batten',
  'post',
  'cable',
  'pipe',
]);

const isInBrackets = ({ opening }: Phrase) => opening.at(-1)?.raw === '(';

/** « (fournis) », "(client's)" */
const isNote = (phrase: Phrase) =>
  phrase.terms.length === 1 &&
  phrase.link === 'comma' &&
  (phraseSays(phrase, 'client') ||
    (isInBrackets(phrase) && /^(fournie?s?|supplied|provided)$/.test(phrase.terms[0]?.raw ?? '')));

/** « fourni par moi », "I've bought it" */
const isSpeakers = (phrase: Phrase) =>
  phraseSays(phrase, 'speaker') && firmActionsIn(phrase.mentions).length === 0;

const saysClientSupplies = (phrase: Phrase) =>
  phraseSays(phrase, 'fitOnly') ||
  isNote(phrase) ||
  isBroughtByClient(phrase) ||
  (phraseSays(phrase, 'clientSupplies') && !isSpeakers(phrase));

/** « un sèche-serviettes, le câble est déjà là » */
function isOnlyOfPart({ mentions, terms }: Phrase, group: Group): boolean {
  const work = workIn(group);
  const [thing] = thingsIn(mentions);
  if (!thing || hasIdea(group.mentions, thing.idea)) return false;
  // Measured work names its product in many ways (« les lames »), so only its known sundries are parts.
  return (
    work?.unit === 'u' ||
    terms.filter((term) => isA(term, 'thing')).every(({ ideas }) => SUNDRIES.has(ideas[0] ?? ''))
  );
}

/** « que je fournis », "supply and fit" */
const saysSpeakerSupplies = (group: Group) =>
  termsOf(group).some(
    ({ ideas, participle }) => ideas.includes('supply') && (!participle || ideas.includes('fit')),
  );

/** "Client's 2 bedside pendants", « lustre client » */
function isClientsOwn({ lead: { terms }, mentions }: Group): boolean {
  const at = terms.findIndex(
    (term) => term === mentions.find(({ kind, role }) => kind === 'thing' && role !== 'setting')?.term,
  );
  if (at < 0) return false;
  const isAdjective = (term: Term) =>
    isA(term, 'quality', 'state', 'unknown', 'everyday', 'place') ||
    isFigure(term, 'count', 'bare', 'size', 'rating') ||
    says(term, 'new', 'about');
  const owner = terms.slice(0, at).findLast((term) => !isAdjective(term) && term.raw !== 's');
  const isPossessive =
    says(owner, 'client') &&
    (/s$/.test(owner?.raw ?? '') ||
      firmActionsIn(mentions).some(({ term }) => term.start < (owner?.start ?? 0)));
  return (
    isPossessive ||
    says(
      terms.slice(at + 1, at + 4).find((term) => !isA(term, 'quality', 'thing', 'figure')),
      'client',
    )
  );
}

/** « poser ses tringles », "refit the existing gutter", « dépose et repose »: what is already there needs no supplying. */
function isAlreadyThere({ lead, mentions }: Group): boolean {
  const { terms, link } = lead;
  if (!hasIdea(mentions, 'fit', 'hang', 'assemble', 'connect', 'craft')) return false;
  const at = terms.findIndex((term) => term === thingsIn(mentions)[0]?.term);
  const isPutBack =
    /^(repose|refit|rehang)/.test(terms[0]?.spelling ?? '') &&
    ['and', 'none'].includes(link) &&
    !isNewThing(lead);
  return (
    isPutBack || says(articleIn(lead), 'theirs') || says(terms[at - 1], 'old') || says(terms[at + 1], 'old')
  );
}

/** "They've got their own | wallpaper" */
function introduces({ terms }: Phrase, lead: Phrase): boolean {
  const last = terms.at(-1);
  return (
    says(last, 'clientSupplies') &&
    last?.end === startOf(lead) - 1 &&
    !isArticle(lead.terms[0]) &&
    !says(lead.terms[0], 'subject')
  );
}

/** "They've picked up seven doors… hang them", « le thermostat qu'il a eu à Noël »: said anywhere near, of the same thing. */
function wasObtainedByClient(group: Group, remarks: readonly Phrase[]): boolean {
  const work = workIn(group);
  const isUsed = (idea: string) =>
    group.mentions.some((used) => used.idea === idea && used.role === 'main') ||
    (idea === 'board' && work?.unit === 'm2');
  return remarks.some((remark) => {
    const isOwn = group.phrases.includes(remark);
    const named = remark.mentions.filter(({ kind, role, idea }) =>
      kind === 'thing' ? role === 'main' && !SURFACES.has(idea) : COATINGS.has(idea),
    );
    if (named.length === 0) return isOwn ? phraseSays(remark, 'obtained') : introduces(remark, group.lead);
    const isOldOne = phraseSays(remark, 'old') && hasIdea(group.mentions, 'replace');
    const isOtherWork = !isOwn && firmActionsIn(remark.mentions).some(({ idea }) => !COATINGS.has(idea));
    return (
      Math.abs(startOf(remark) - startOf(group.lead)) < NEAR &&
      (named.some(({ idea }) => isUsed(idea)) ||
        (isOwn && work?.unit !== 'u' && !isOnlyOfPart(remark, group))) &&
      !isOldOne &&
      !isOtherWork
    );
  });
}

/** "Fit 12 sockets and 6 switches, customer supplying" is said of the whole list. */
function isSaidOfList(group: Group, later: Group): boolean {
  const remark = later.phrases.find(saysClientSupplies);
  if (!remark) return false;
  // « baignoire + vasque livrées par le client »
  const isPlural = remark.terms.some(
    (term) => (isNote(remark) || says(term, 'clientSupplies')) && /(é|fourni)e?s\b/.test(term.raw),
  );
  const isPluralOfOne =
    isPlural &&
    thingsIn(later.mentions)[0]?.term.plural === false &&
    ['and', 'plus'].includes(later.lead.link);
  if (
    (isPluralOfOne && (remark === later.lead || thingsIn(remark.mentions).length === 0)) ||
    phraseSays(remark, 'both')
  )
    return true;
  const isOfLastOnly =
    remark === later.lead ||
    thingsIn(remark.mentions).length > 0 ||
    isInBrackets(remark) ||
    (remark.link === 'none' && !phraseSays(remark, 'fitOnly'));
  const isOneList =
    workIn(later)?.trade === workIn(group)?.trade &&
    later.lead.sentence === group.lead.sentence &&
    firmActionsIn(later.lead.mentions).length === 0;
  return isOneList && !isOfLastOnly;
}

/** The phrases that tell of something which the client bought or was given. */
export const remarksOnSupplies = (phrases: readonly Phrase[]): Phrase[] =>
  phrases.filter(
    (phrase) =>
      phraseSays(phrase, 'obtained', 'clientSupplies') &&
      !phraseSays(phrase, 'speaker') &&
      !hasIdea(phrase.mentions, 'want'),
  );

export function scopeOf(group: Group, following: readonly Group[], remarks: readonly Phrase[]): Scope {
  if (groupSays(group, 'supplyOnly')) return 'supplyOnly';
  if (
    hasIdea(group.lead.mentions, 'supply') &&
    phraseSays(group.lead, 'speaker') &&
    !saysClientSupplies(group.lead)
  )
    return 'supplyAndFit';
  if (group.phrases.some((phrase) => saysClientSupplies(phrase) && !isOnlyOfPart(phrase, group)))
    return 'fitOnly';
  if (saysSpeakerSupplies(group) || hasIdea(group.mentions, 'supply')) return 'supplyAndFit';
  const isImplied =
    isClientsOwn(group) ||
    isAlreadyThere(group) ||
    wasObtainedByClient(group, remarks) ||
    following.some((later) => isSaidOfList(group, later));
  return isImplied ? 'fitOnly' : 'supplyAndFit';
}

/** « Le client fournit tout », or "Labour only." as a sentence of its own. */
export function suppliesEverything(phrase: Phrase): boolean {
  const at = phrase.terms.findIndex((term) => says(term, 'clientSupplies', 'fitOnly'));
  if (at < 0 || phraseSays(phrase, 'speaker')) return false;
  const namesNothing = !phrase.terms.some((term) => isA(term, 'thing', 'action'));
  const isAlone =
    phraseSays(phrase, 'materials', 'clientsMaterials') ||
    (phrase.link === 'stop' && phraseSays(phrase, 'fitOnly'));
  return (
    between(phrase.terms, at - 1, at + 3).some((term) => says(term, 'everything', 'allIn')) ||
    (namesNothing && isAlone)
  );
}
