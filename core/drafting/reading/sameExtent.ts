import { SURFACES } from '../language/ideaClasses';
import { ROOM_LIKE } from '../language/places';
import type { Work } from '../priceBook/works';
import { areApart, groupSays, hasFigure, isCounted, surfaceIn, termsOf, type Group } from './group';
import { isAmount } from './measures';
import { hasIdea, thingsIn } from './mentions';
import { startOf } from './phrases';
import type { Piece } from './sharing';
import { isA, says } from './term';

const TRIM = ['woodwork', 'panelling', 'cupboard', 'beam', 'post', 'pillar', 'fascia', 'plinth'];

/** A task with no measure, and a neighbour that has one. */
interface Pair {
  piece: Piece;
  source: Piece;
  work: Work;
}

/** Whether the work is on a wall, or `undefined` for work that can be on anything. */
function isOnWall({ group, work }: Piece): boolean | undefined {
  const surface = surfaceIn(group) ?? work?.trade.surface;
  if (surface === 'wall' || surface === 'facade' || (work?.shape === 'walls' && work.usual)) return true;
  return surface ? false : undefined;
}

export const isStep = ({ group: { lead, mentions } }: Piece): boolean =>
  thingsIn(lead.mentions).length === 0 || hasIdea(mentions, 'remove');
const isSameTrade = ({ work, source }: Pair) => work.trade === source.work?.trade;
const comesAfter = (a: Piece, b: Piece) => startOf(a.group.lead) > startOf(b.group.lead);

/** Both name one thing, or one takes the other's place. */
function haveSameObject({ piece: { group: own }, source: { group: other } }: Pair): boolean {
  const namesIt = thingsIn(own.mentions).some(({ idea }) => hasIdea(thingsIn(other.mentions), idea));
  return namesIt || own.lead.link === 'instead' || other.lead.link === 'instead';
}

/** One goes on or under the other. Work with no usual size always does. */
function areLayers(pair: Pair): boolean {
  const { piece, source, work } = pair;
  return (
    haveSameObject(pair) ||
    [piece, source].some(isStep) ||
    piece.group.lead.link === 'with' ||
    !work.usual ||
    !source.work?.usual
  );
}

/** « Les gouttières et les planches de rive, 22 m » */
const areMeasuredTogether = (pair: Pair) => {
  const { lead } = pair.source.group;
  return (
    isSameTrade(pair) &&
    comesAfter(pair.source, pair.piece) &&
    lead.link === 'and' &&
    !hasFigure([lead], 'size', 'count')
  );
};

function sharesCount(pair: Pair): boolean {
  const { piece, source, work } = pair;
  const { lead } = piece.group;
  // « abattre 2 sapins + dessouchage »
  if (haveSameObject(pair) && [piece, source].some(isStep)) return true;
  if (!comesAfter(piece, source)) return false;
  // « un volet sur chacune »
  if (
    termsOf(piece.group).some(
      ({ raw }, at, terms) =>
        /^(chacune?|each)$/.test(raw) &&
        !isA(terms[at + 1], 'place', 'thing') &&
        !says(terms[at + 1], 'of') &&
        !terms[at - 1]?.figure,
    )
  )
    return true;
  // « 5 radiateurs avec têtes thermostatiques »
  const areSeveral = thingsIn(lead.mentions).every(({ term }) => term.plural) && (work.usual ?? 1) > 1;
  return isSameTrade(pair) && areSeveral && ['with', 'plus', 'and'].includes(lead.link);
}

function sharesLength(pair: Pair): boolean {
  const {
    piece: { group },
    source,
    work,
  } = pair;
  if (source.work?.unit === 'm') return areLayers(pair) || areMeasuredTogether(pair);
  // Skirtings go round a floor; a lawn has an edging all round only if that is said.
  const goesRound =
    work.shape === 'perimeter' &&
    (work.trade.surface !== 'ground' || groupSays(group, 'bothSides', 'longSide', 'shortSide'));
  const runsAlongWall =
    isSameTrade(pair) && source.work?.shape === 'upright' && !hasIdea(group.mentions, 'repair', 'crack');
  return groupSays(group, 'allRound') || goesRound || runsAlongWall;
}

/** « les autres murs », "the other three" */
const isOnOtherWalls = ({ group }: Piece) =>
  surfaceIn(group) === 'wall' &&
  group.lead.terms.some(
    (term, at, terms) =>
      (says(term, 'theOther') || /^(autres?|other|remaining)$/.test(term.raw)) &&
      terms.slice(at, at + 3).some(({ ideas }) => ideas[0] === 'wall'),
  );

const isPaintedTrim = ({ match, mentions }: Group) =>
  hasIdea(match?.used ?? [], ...TRIM) && hasIdea(mentions, 'paint', 'stain', 'varnish');

/** "Paint the facade and the trim": what is painted beside a surface has an area of its own. */
export const isTrimBeside = (trim: Group, other: Group): boolean =>
  isPaintedTrim(trim) &&
  !hasIdea(other.mentions, ...TRIM) &&
  hasIdea(other.mentions, 'wall', 'facade', 'outdoor');

function sharesArea(pair: Pair): boolean {
  const { piece, source, work } = pair;
  if (isSameTrade(pair) && work.trade.surface === 'ground') return areLayers(pair);
  const here = isOnWall(piece);
  const there = isOnWall(source);
  if (isTrimBeside(piece.group, source.group) || isTrimBeside(source.group, piece.group)) return false;
  const mayBeSameSurface = here === undefined || there === undefined || here === there;
  if (mayBeSameSurface && !isOnOtherWalls(comesAfter(piece, source) ? piece : source)) return true;
  // A room's dimensions give both its walls and its floor.
  const hasDimensions =
    source.work?.shape !== 'upright' &&
    source.measures.some((measure) => !isAmount(measure) && measure.width !== null);
  return (source.isFloorArea || hasDimensions) && work.shape !== 'upright';
}

/** « …une barre de seuil, le tout sur 35 m² », "shed roof 4 x 2": a measure that is not of the counted thing. */
function measuresSite(group: Group): boolean {
  return termsOf(group).some(({ figure }, at, terms) => {
    if (figure?.type !== 'size') return figure?.type === 'amount' && figure.unit === 'm2';
    const noun = terms.slice(0, at).findLast((term) => isA(term, 'thing', 'place'));
    const idea = noun?.ideas[0] ?? '';
    const isOfRoom = isA(noun, 'place') && noun === terms[at - 1] && !says(terms[at - 2], 'of', 'definite');
    return figure.sides.length > 1 && (isOfRoom || SURFACES.has(idea) || ROOM_LIKE.has(idea));
  });
}

/** Whether a task with no measure can be on what another measured. */
export function canShare(piece: Piece, source: Piece): boolean {
  const { work, group } = piece;
  if (!work) return false;
  const isElsewhere = areApart(group.phrases, source.group.phrases);
  if (isCounted(source.group) && work.unit !== 'u') {
    // In speech, a measure can run on into the next thing named, which has no use for it.
    const ranOn = source.group.lead.link === 'none' && comesAfter(source, piece);
    return ranOn || (!isElsewhere && measuresSite(source.group));
  }
  if (isCounted(group) && source.work?.unit !== 'u') return false;
  if (groupSays(group, 'same') && work.unit !== 'u') return true;
  if (isElsewhere || piece.scene !== source.scene) return false;
  const shares = work.unit === 'u' ? sharesCount : work.unit === 'm' ? sharesLength : sharesArea;
  return shares({ piece, source, work });
}
