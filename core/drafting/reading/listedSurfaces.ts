import { SURFACES } from '../language/ideaClasses';
import type { Work } from '../priceBook/works';
import { hasFigure, matchIn, type Group } from './group';
import type { WorkMatch } from './matchWork';
import { readMeasures } from './measures';
import { firmActionsIn, hasIdea, thingsIn, type Mention } from './mentions';
import { startOf, type Phrase } from './phrases';
import type { Piece } from './sharing';
import { figuresOf, isA } from './term';

const isSurface = ({ idea }: Mention) => SURFACES.has(idea);

/** « murs 40 m² » */
function isMeasuredSurface(phrase: Phrase): boolean {
  if (!hasFigure([phrase], 'amount') || firmActionsIn(phrase.mentions).length > 0) return false;
  const things = thingsIn(phrase.mentions);
  return things.length > 0 && things.every(isSurface);
}

const namesNoSpot = ({ terms, mentions }: Phrase) =>
  !mentions.some(isSurface) && !terms.some((term) => isA(term, 'place'));

/** For each phrase that follows a list of measured surfaces, that list. */
function listsBefore(phrases: readonly Phrase[]): Map<Phrase, Phrase[]> {
  const lists = new Map<Phrase, Phrase[]>();
  let list: Phrase[] = [];
  let hasAction = false;
  for (const phrase of phrases) {
    if (phrase.link === 'stop') [list, hasAction] = [[], false];
    // In « peindre les murs 40 m², plafond 12 m², lessivage », the surfaces have had their action.
    if (!hasAction && isMeasuredSurface(phrase)) list = [...list, phrase];
    else if (list.length > 1 && namesNoSpot(phrase)) lists.set(phrase, list);
    else list = [];
    hasAction ||= firmActionsIn(phrase.mentions).some(({ idea }) => idea !== 'redo');
  }
  return lists;
}

/** Levelling is for the floor of a list, and skimming for its walls and ceiling. */
function suits({ work, used }: WorkMatch, { mentions }: Phrase): boolean {
  const usual = work.trade.surface ? [work.trade.surface] : ['wall', 'ceiling', 'facade'];
  return hasIdea(mentions, ...usual) || used.some((mention) => mentions.includes(mention));
}

/** A step on each surface that lacks it. Surfaces that take the same kind of work share a line. */
function onEach(step: Piece, surfaces: readonly Phrase[], pieces: readonly Piece[]): Piece[] {
  const { group } = step;
  const own = group.phrases.filter((phrase) => !surfaces.includes(phrase));
  const isCovering = thingsIn(group.lead.mentions).length > 0 && step.work?.usual !== undefined;
  if (step.work?.unit !== 'm2' || isCovering || hasFigure(own, 'amount', 'size')) return [step];

  const byWork = new Map<Work, Piece>();
  for (const surface of surfaces) {
    const mentions = [...group.mentions.filter((said) => !isSurface(said)), ...thingsIn(surface.mentions)];
    // A stated price stays on one line.
    const match = hasFigure(own, 'price') ? group.match : matchIn(group, mentions);
    if (match?.work.unit !== 'm2' || !suits(match, surface)) continue;
    const { work } = match;
    if (pieces.some((other) => other !== step && other.work === work && other.measuredIn.includes(surface)))
      continue;
    const { measures, used } = readMeasures([surface], work, mentions);
    const first = byWork.get(work);
    byWork.set(work, {
      ...step,
      work,
      group: first?.group ?? { ...group, mentions, match, phrases: [surface, ...own] },
      measures: [...(first?.measures ?? []), ...measures],
      measuredIn: [...(first?.measuredIn ?? []), surface],
      used: new Set([...(first ?? step).used, ...used]),
    });
  }
  return byWork.size > 0 ? [...byWork.values()] : [step];
}

/** « … : peinture à 20 € le m² » is the rate of each surface that took that action. */
function withListedRate(piece: Piece, rates: readonly Phrase[]): Piece {
  const { group } = piece;
  const rate = rates.find(
    ({ mentions, sentence }) =>
      sentence === group.lead.sentence &&
      firmActionsIn(mentions).some(({ idea }) => hasIdea(group.mentions, idea)),
  );
  if (!rate || !isMeasuredSurface(group.lead) || hasFigure(group.phrases, 'price')) return piece;
  return { ...piece, group: { ...group, phrases: [...group.phrases, rate] } };
}

/** « Murs 40 m², plafond 12 m² : lessivage et peinture »: each step is for all the surfaces listed before it. */
export function onListedSurfaces(pieces: readonly Piece[], groups: readonly Group[]): Piece[] {
  const lists = listsBefore(groups.flatMap(({ phrases }) => phrases).sort((a, b) => startOf(a) - startOf(b)));
  const rates = [...lists.keys()].filter(({ terms }) =>
    figuresOf(terms, 'price').some(({ per }) => per === 'm2'),
  );
  return pieces.flatMap((piece) => {
    const surfaces = lists.get(piece.group.lead);
    return surfaces ? onEach(piece, surfaces, pieces) : withListedRate(piece, rates);
  });
}
