import { SURFACES } from '../language/ideaClasses';
import { lazy } from '../lazy';
import type { Unit } from '../units';
import { isDescribed } from './described';
import { matchIn, type Group } from './group';
import { coveredBy } from '../priceBook/patterns';
import { type WorkMatch } from './matchWork';
import { actionsIn, hasIdea, thingsIn, tradeActionsIn, unknownsIn, type Mention } from './mentions';
import type { Phrase } from './phrases';
import { isArticle, says } from './term';

/** « Murs, 2 couches » is painting, and so is what is listed with it. */
function impliedPainting(match: WorkMatch | null, { mentions }: Phrase): Mention[] {
  const term = match?.used.at(-1)?.term;
  const isPainting =
    match?.work.trade.actions?.paint &&
    coveredBy(match.work).has('sheen') &&
    !hasIdea(mentions, 'paint', 'stain', 'varnish', 'oil');
  return term && isPainting ? [{ idea: 'paint', kind: 'action', role: 'main', term }] : [];
}

/** "Satinwood on two doors": with no other object, what it goes on is the object. */
function promoteTarget(group: Pick<Group, 'lead' | 'phrases' | 'around'>): void {
  const { mentions, terms } = group.lead;
  const target = mentions.find(({ kind, role }) => kind === 'thing' && role === 'setting');
  const lacksObject =
    (tradeActionsIn(mentions).length > 0 || hasIdea(mentions, 'sheen')) &&
    thingsIn(mentions).length + unknownsIn(mentions).length === 0;
  const goesOn =
    says(
      terms.find((term) => says(term, 'locative')),
      'readyFor',
      'toDo',
    ) && !hasIdea(mentions, 'remove');
  if (!target || !lacksObject || !goesOn) return;
  if (hasIdea(matchIn(group, [...mentions, { ...target, role: 'main' }])?.used ?? [], target.idea))
    target.role = 'main';
}

/** « je tire tout depuis un petit tableau »: with no other object, a thing that is not there yet is the object. */
function promoteNewThing({ mentions, terms }: Phrase): void {
  const target = mentions.find(
    ({ kind, role, idea }) => kind === 'thing' && role === 'setting' && !SURFACES.has(idea),
  );
  const article = terms.findLast((term) => isArticle(term) && term.start < (target?.term.start ?? 0));
  const lacksObject =
    hasIdea(actionsIn(mentions), 'fit', 'connect', 'hang') &&
    thingsIn(mentions).length + unknownsIn(mentions).length === 0;
  if (target && lacksObject && says(article, 'indefinite') && !says(article, 'of')) target.role = 'main';
}

/** A fault asks for its remedy even when it is only described: « l'évier est bouché ». */
export const isRemedy = (match: WorkMatch | null): boolean =>
  match?.used.some(({ kind, idea }) => kind === 'state' && idea !== 'outdoor') === true;

/** What a phrase says by itself, among the phrases near it. */
export function startGroup(lead: Phrase, nearby: readonly Phrase[], units: readonly Unit[]): Group {
  const around = {
    isNear: lazy((idea: string) => nearby.some(({ mentions }) => hasIdea(mentions, idea))),
    units,
  };
  const group: Group = {
    lead,
    phrases: [lead],
    includes: [],
    parts: [],
    around,
    match: null,
    mentions: [],
    isWork: false,
  };
  promoteTarget(group);
  promoteNewThing(lead);
  group.match = matchIn(group, lead.mentions);
  group.mentions = [...lead.mentions, ...impliedPainting(group.match, lead)];
  group.isWork = group.match !== null && (isRemedy(group.match) || !isDescribed(lead));
  return group;
}
