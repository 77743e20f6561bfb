import type { Measure } from '../jobSheet';
import { SURFACES } from '../language/buildingWords';
import { isSiteCost, type Work } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { areApart, groupSays, placesIn, workIn, type Group } from './group';
import { isAmount, readMeasures, type Measured } from './measures';
import { hasIdea, thingsIn } from './mentions';
import type { Phrase } from './phrases';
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

const SAME_SURFACE: Partial<Record<string, string>> = {
  facade: 'wall',
  terrace: 'ground',
  path: 'ground',
  slope: 'roof',
};

function surfaceOf({ group, work }: Pick<Piece, 'group' | 'work'>): string | undefined {
  const named = group.mentions.find(({ idea }) => SURFACES.has(idea))?.idea;
  if (work?.shape === 'walls' || work?.shape === 'upright') return 'wall';
  return named ? (SAME_SURFACE[named] ?? named) : work?.trade.surface;
}

/** Whether a task with no measure can be on what another measured. */
function canShare(piece: Piece, source: Piece): boolean {
  const [own, other] = [piece.group, source.group];
  if (groupSays(own, 'same') && piece.work?.unit !== 'u') return true;
  if (piece.scene !== source.scene || areApart(own.phrases, other.phrases)) return false;
  const isStep = (group: Group) =>
    thingsIn(group.lead.mentions).length === 0 || hasIdea(group.mentions, 'remove');
  const hasSameObject = thingsIn(own.mentions).some(({ idea }) => hasIdea(other.mentions, idea));
  if (piece.work?.unit === 'u') return hasSameObject || own.lead.link === 'instead';
  const [here, there] = [surfaceOf(piece), surfaceOf(source)];
  if (piece.work?.unit === 'm' && source.work?.unit !== 'm')
    return piece.work.shape === 'perimeter' && (here !== 'ground' || groupSays(own, 'allRound'));
  if (piece.work?.unit === 'm' || (here === 'ground' && there === 'ground')) {
    return (
      hasSameObject ||
      isStep(own) ||
      isStep(other) ||
      own.lead.link === 'with' ||
      !piece.work?.usual ||
      !source.work?.usual
    );
  }
  const isLevel = (surface?: string) => surface === 'floor' || surface === 'ceiling' || surface === 'ground';
  const isRoom =
    source.isFloorArea ||
    source.measures.some(
      (measure) =>
        !isAmount(measure) && measure.width !== null && measure.times > 0 && source.work?.shape !== 'upright',
    );
  return (
    !here ||
    !there ||
    here === there ||
    (isLevel(here) && isLevel(there)) ||
    (isRoom && piece.work?.shape !== 'upright' && here !== 'roof' && there !== 'roof')
  );
}

function borrow(piece: Piece, phrases: readonly Phrase[], owner: Group): boolean {
  const { work, group } = piece;
  const read = readMeasures(phrases, work, [
    ...group.mentions,
    ...(work?.unit === 'u' ? owner.mentions : []),
  ]);
  // A thickness, a height or a choice of sides of its own completes the other's dimensions.
  const completed = readMeasures([...phrases, ...group.phrases], work, group.mentions);
  const { measures } = work?.unit === 'm3' || work?.shape ? completed : read;
  const spatial = measures.filter(
    (measure) => !isAmount(measure) || (measure.unit !== 'h' && measure.unit !== 'day'),
  );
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
  const time = piece.measures.filter(
    (measure) => isAmount(measure) && (measure.unit === 'h' || measure.unit === 'day'),
  );
  Object.assign(piece, { measures: [...spatial, ...time], measuredIn: phrases, isFloorArea });
  if (piece.places.length === 0) piece.places = placesIn(phrases);
  return true;
}

function shareMeasures(pieces: readonly Piece[]): void {
  pieces.forEach((piece, index) => {
    const { work, scene, group } = piece;
    if (work?.unit === 'lot' || isQuantified(piece)) return;
    const fromScene = () =>
      scene !== null &&
      (work?.unit !== 'u' || thingsIn(group.mentions).some(({ idea }) => hasIdea(scene.mentions, idea))) &&
      borrow(piece, scene.phrases, scene);
    const fromWork = (source: Piece) =>
      work !== null &&
      isQuantified(source) &&
      source.work?.unit !== 'lot' &&
      (source.work?.unit === 'u') === (work.unit === 'u') &&
      canShare(piece, source) &&
      borrow(
        piece,
        source.measuredIn,
        source.measuredIn === source.scene?.phrases ? source.scene : source.group,
      );
    const before = pieces.slice(Math.max(0, index - REACH), index).reverse();
    if (!before.some(fromWork) && !fromScene()) pieces.slice(index + 1, index + REACH).some(fromWork);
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
  return pieces;
}
