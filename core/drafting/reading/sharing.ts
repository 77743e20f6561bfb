import { isSiteCost, type Work } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { areApart, groupSays, hasFigure, isCounted, placesIn, surfaceIn, workIn, type Group } from './group';
import { isAmount, isTime, readMeasures, type Measured } from './measures';
import { hasIdea, thingsIn } from './mentions';
import { startOf, type Phrase } from './phrases';
import { multiplyByRooms } from './perRoom';
import { repeatsElsewhere } from './scenes';
import { says, type Term } from './term';

/** A piece of work with its place and its measures, its own or shared. */
export interface Piece extends Measured {
  group: Group;
  work: Work | null;
  places: Term[];
  /** The scene that it comes under. */
  scene: Group | null;
  /** The phrases that its measures were read from. */
  measuredIn: readonly Phrase[];
}

const REACH = 5;

/** Whether its measures give a quantity in its work's unit. */
export const isQuantified = ({ measures, work }: Pick<Piece, 'measures' | 'work'>): boolean =>
  work ? quantityOf(measures, work.unit, work.shape) !== null : measures.length > 0;

/** Whether the work is on a wall, or `undefined` for work that can be on anything. */
function isOnWall({ group, work }: Piece): boolean | undefined {
  const surface = surfaceIn(group) ?? work?.trade.surface;
  if (surface === 'wall' || surface === 'facade' || (work?.shape === 'walls' && work.usual)) return true;
  return surface ? false : undefined;
}

const isStep = ({ lead, mentions }: Group) =>
  thingsIn(lead.mentions).length === 0 || hasIdea(mentions, 'remove');

/** Whether a task with no measure can be on what another measured. */
function canShare(piece: Piece, source: Piece): boolean {
  const [{ group: own, work }, { group: other, work: measured }] = [piece, source];
  if (!work) return false;
  // A measure that ran on into the next thing named, which has no use for it.
  if (isCounted(other) && work.unit !== 'u')
    return other.lead.link === 'none' && startOf(other.lead) > startOf(own.lead);
  if (isCounted(own) && measured?.unit !== 'u') return false;
  if (groupSays(own, 'same') && work.unit !== 'u') return true;
  if (piece.scene !== source.scene || areApart(own.phrases, other.phrases)) return false;

  const isSameTrade = work.trade === measured?.trade;
  const hasSameObject = thingsIn(own.mentions).some(({ idea }) => hasIdea(thingsIn(other.mentions), idea));
  const goesWithIt = hasSameObject || own.lead.link === 'instead' || other.lead.link === 'instead';
  if (work.unit === 'u') {
    // « abattre 2 sapins + dessouchage », « 5 radiateurs avec têtes thermostatiques »
    const isForEach =
      thingsIn(own.lead.mentions).every(({ term }) => term.plural) &&
      ['with', 'plus', 'and'].includes(own.lead.link);
    return (
      (goesWithIt && (isStep(own) || isStep(other))) ||
      (isSameTrade && isForEach && (work.usual ?? 1) > 1 && startOf(own.lead) > startOf(other.lead))
    );
  }
  const isLayer =
    goesWithIt || isStep(own) || isStep(other) || own.lead.link === 'with' || !work.usual || !measured?.usual;
  if (work.unit === 'm') {
    if (measured?.unit === 'm') return isLayer;
    const goesRound =
      groupSays(own, 'allRound') ||
      (work.shape === 'perimeter' && (work.trade.surface !== 'ground' || groupSays(own, 'bothSides')));
    return (
      goesRound || (isSameTrade && measured?.shape === 'upright' && !hasIdea(own.mentions, 'repair', 'crack'))
    );
  }
  if (isSameTrade && work.trade.surface === 'ground') return isLayer;
  const [here, there] = [isOnWall(piece), isOnWall(source)];
  const isRoom =
    source.isFloorArea ||
    (measured?.shape !== 'upright' &&
      source.measures.some((measure) => !isAmount(measure) && measure.width !== null));
  return here === undefined || there === undefined || here === there || (isRoom && work.shape !== 'upright');
}

function borrow(piece: Piece, phrases: readonly Phrase[], owner: Group): boolean {
  const { work, group } = piece;
  const read = readMeasures(phrases, work, [
    ...group.mentions,
    ...(work?.unit === 'u' ? owner.mentions : []),
  ]);
  // A thickness, a height or a choice of sides of its own completes the other's dimensions.
  const completed = readMeasures([...phrases, ...group.phrases], work, group.mentions);
  const { measures } = work?.unit === 'm3' || work?.shape || groupSays(group, 'allRound') ? completed : read;
  const spatial = measures.filter((measure) => !isTime(measure));
  const isRoom =
    !owner.isWork &&
    owner.phrases.some(({ terms }) => terms.some(({ kind }) => kind === 'place')) &&
    !owner.phrases.some(({ mentions }) => hasIdea(mentions, 'wall', 'facade'));
  const isOnFloor =
    work?.shape === 'perimeter' &&
    work.trade.surface !== 'ground' &&
    workIn(owner)?.trade.surface === 'floor' &&
    !workIn(owner)?.shape;
  const isFloorArea = read.isFloorArea || isRoom || isOnFloor;
  const hasFloorArea = isFloorArea && work?.shape === 'perimeter' && quantityOf(spatial, 'm2') !== null;
  if (!hasFloorArea && !isQuantified({ measures: spatial, work })) return false;
  const time = piece.measures.filter(isTime);
  Object.assign(piece, { measures: [...spatial, ...time], measuredIn: phrases, isFloorArea });
  if (piece.places.length === 0) piece.places = placesIn(phrases);
  return true;
}

function shareMeasures(pieces: readonly Piece[]): void {
  pieces.forEach((piece, index) => {
    const { work, scene, group } = piece;
    const isPricedByRun =
      hasFigure(group.phrases, 'price') && quantityOf(piece.measures, 'm') !== null && work?.unit === 'm2';
    if (work?.unit === 'lot' || isQuantified(piece) || isPricedByRun) return;
    const fromScene = () =>
      scene !== null &&
      (work?.unit !== 'u' || thingsIn(group.mentions).some(({ idea }) => hasIdea(scene.mentions, idea))) &&
      borrow(piece, scene.phrases, scene);
    const fromWork = (source: Piece) =>
      (isQuantified(source) || isCounted(source.group)) &&
      canShare(piece, source) &&
      borrow(
        piece,
        source.measuredIn,
        source.measuredIn === source.scene?.phrases ? source.scene : source.group,
      );
    const before = pieces.slice(Math.max(0, index - REACH), index).reverse();
    if (before.some(fromWork) || fromScene() || pieces.slice(index + 1, index + REACH).some(fromWork)) return;
    // Steps that wait for the same measure are in the same place, and so share one question.
    if (piece.places.length === 0 && before[0] && canShare(piece, before[0])) piece.places = before[0].places;
  });
}

/** The work of the last place again, with the new place's measures if it has any. */
function repeatIn(scene: Group, pieces: readonly Piece[]): Piece[] {
  const recent = pieces.slice(-REACH).filter(({ work }) => !isSiteCost(work));
  const last = recent.at(-1);
  const place = recent.findLast(({ places }) => places.length > 0)?.places[0];
  return recent
    .filter(
      (piece) => piece.scene === last?.scene && (piece.places[0] ?? place)?.ideas[0] === place?.ideas[0],
    )
    .map((piece) => {
      const copy = { ...piece, scene, places: placesIn(scene.phrases) };
      const height =
        piece.measures.flatMap((measure) => (isAmount(measure) ? [] : measure.height))[0] ?? null;
      if (piece.work?.unit !== 'u' && borrow(copy, scene.phrases, scene)) {
        copy.measures = copy.measures.map((measure) =>
          isAmount(measure) ? measure : { ...measure, height: measure.height ?? height },
        );
      }
      return copy;
    });
}

/** Measures each piece of work, sharing what was said once for a room or for several tasks. */
export function measureGroups(groups: readonly Group[]): Piece[] {
  const pieces: Piece[] = [];
  let scene: Group | null = null;
  groups.forEach((group, index) => {
    if (!group.isWork) {
      scene = group;
      if (!repeatsElsewhere(group)) return;
      shareMeasures(pieces.slice(-REACH));
      pieces.push(...repeatIn(group, pieces));
      return;
    }
    if (scene && areApart(scene.phrases, group.phrases)) scene = null;
    const work = workIn(group);
    const own = placesIn(group.phrases);
    // A scene's place is printed where it surely holds: right after it, or under a typed heading.
    const first =
      groups[index - 1] === scene
        ? group
        : pieces.slice(-REACH * 2).find((piece) => piece.scene === scene)?.group;
    const isHeaded =
      first === group ||
      (first?.phrases[0]?.opening.some((term) => says(term, 'colon', 'plus')) &&
        (first.lead.sentence === group.lead.sentence ||
          group.lead.opening.some((term) => says(term, 'plus'))));
    const places = own.length > 0 || !scene || !isHeaded || isSiteCost(work) ? own : placesIn(scene.phrases);
    pieces.push({
      group,
      work,
      scene,
      places,
      measuredIn: group.phrases,
      ...readMeasures(group.phrases, work, group.mentions),
    });
  });
  shareMeasures(pieces);
  multiplyByRooms(pieces, groups);
  return pieces;
}
