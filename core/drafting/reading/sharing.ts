import type { Measure } from '../jobSheet';
import { hasWords } from '../language/figureWords';
import { isSiteCost, type Work } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import {
  areApart,
  groupSays,
  hasFigure,
  isCounted,
  placesIn,
  surfaceIn,
  termsOf,
  workIn,
  type Group,
} from './group';
import { isAmount, isTime, readMeasures, type Measured } from './measures';
import { hasIdea, thingsIn } from './mentions';
import { multiplyByRooms } from './perRoom';
import type { Phrase } from './phrases';
import {
  aboutRooms,
  ceilingHeightIn,
  continuesList,
  isOnlyPartOf,
  ownPhrases,
  sizesOfRooms,
  withHeight,
} from './rooms';
import { canShare } from './sameExtent';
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

// In pieces of work: how far a measure is shared.
const REACH = 7;

/** Whether its measures give a quantity in its work's unit. */
export const isQuantified = ({ measures, work }: Pick<Piece, 'measures' | 'work'>): boolean =>
  work ? quantityOf(measures, work.unit, work.shape) !== null : measures.length > 0;

/** Whether an area lent by a group is that of a room's floor: a scene's, or a floor covering's for its skirtings. */
function lendsFloorArea(owner: Group, work: Work | null): boolean {
  const lent = workIn(owner);
  if (owner.isWork)
    return (
      work?.shape === 'perimeter' &&
      work.trade.surface !== 'ground' &&
      lent?.trade.surface === 'floor' &&
      !lent.shape
    );
  return (
    termsOf(owner).some(({ kind }) => kind === 'place') &&
    !owner.phrases.some(({ mentions }) => hasIdea(mentions, 'wall', 'facade'))
  );
}

/** « Ragréage sur la moitié », « …et peinture des deux côtés »: how much of what it borrows a task covers. */
function shareOf({ group, work }: Piece, owner: Group, measure: Measure): number {
  if (hasWords(termsOf(group), 'half')) return 0.5;
  const isOnBothFaces =
    work?.shape === 'walls' && workIn(owner)?.shape === 'upright' && groupSays(group, 'bothSides');
  return isOnBothFaces && measure.times === 1 ? 2 : 1;
}

/** The « 9 sur 5 » of a gable is one face, even for work that is usually round a room. */
const asFace = (measure: Measure): Measure =>
  isAmount(measure) || measure.height !== null ? measure : { ...measure, width: null, height: measure.width };

function borrow(piece: Piece, lent: readonly Phrase[], owner: Group): boolean {
  const { work, group } = piece;
  const phrases = aboutRooms(lent, piece.places);
  const read = readMeasures(phrases, work, [
    ...group.mentions,
    ...(work?.unit === 'u' ? owner.mentions : []),
  ]);
  // A thickness, a height or a choice of sides of its own completes the other's dimensions.
  const mayComplete = work?.unit === 'm3' || work?.shape !== undefined || groupSays(group, 'allRound');
  const { measures } = mayComplete
    ? readMeasures([...phrases, ...group.phrases], work, group.mentions)
    : read;
  const spatial = measures
    .filter((measure) => !isTime(measure))
    .map((measure) => ({ ...measure, times: measure.times * shareOf(piece, owner, measure) }));
  const isFloorArea = read.isFloorArea || lendsFloorArea(owner, work);
  const givesPerimeter = isFloorArea && work?.shape === 'perimeter' && quantityOf(spatial, 'm2') !== null;
  if (!givesPerimeter && !isQuantified({ measures: spatial, work })) return false;
  Object.assign(piece, {
    measures: [...spatial, ...piece.measures.filter(isTime)],
    measuredIn: phrases,
    isFloorArea,
  });
  if (piece.places.length === 0) piece.places = placesIn(phrases);
  return true;
}

function borrowFromScene(piece: Piece): boolean {
  const { scene, work, group } = piece;
  if (!scene || isOnlyPartOf(scene, piece)) return false;
  const countsIt = thingsIn(group.mentions).some(({ idea }) => hasIdea(scene.mentions, idea));
  return (work?.unit !== 'u' || countsIt) && borrow(piece, scene.phrases, scene);
}

function borrowFromWork(piece: Piece, source: Piece): boolean {
  const { measuredIn, scene, group } = source;
  if (!(isQuantified(source) || isCounted(group)) || !canShare(piece, source)) return false;
  const isFromScene = scene?.phrases.some((phrase) => phrase === measuredIn[0]);
  if (!borrow(piece, measuredIn, scene && isFromScene ? scene : group)) return false;
  if (source.work?.shape === 'upright' && piece.work?.shape === 'walls')
    piece.measures = piece.measures.map(asFace);
  return true;
}

/** « Moquette dans la chambre… La chambre fait 12 m². » */
function borrowFromRoom(piece: Piece, { group }: Piece): boolean {
  const sizes =
    piece.work?.unit === 'u'
      ? []
      : sizesOfRooms(group, piece.places).filter(({ sentence }) => sentence !== group.lead.sentence);
  return sizes.length > 0 && borrow(piece, sizes, { ...group, phrases: sizes, isWork: false });
}

/** « Murs 40 m², plafond 12 m², sous-couche partout » */
function coverAll(piece: Piece, neighbours: readonly Piece[]): boolean {
  const { group, work } = piece;
  if (work?.unit !== 'm2' || work.usual || surfaceIn(group) || !hasWords(termsOf(group), 'everywhere'))
    return false;
  const finishes = neighbours.filter(
    (other) =>
      other.work?.unit === 'm2' &&
      other.work.usual &&
      other.work.trade === work.trade &&
      canShare(piece, other),
  );
  const areas = finishes.map(({ measures, work: finish, isFloorArea }) =>
    isFloorArea ? null : quantityOf(measures, 'm2', finish?.shape),
  );
  if (areas.length < 2 || areas.some((area) => !area || area.assumesHeight)) return false;
  piece.measures = areas.map((area) => ({ value: area?.value ?? 0, unit: 'm2', times: 1 }));
  return true;
}

function needsMeasure(piece: Piece): boolean {
  const { work, group, measures } = piece;
  const isPricedByRun =
    work?.unit === 'm2' && hasFigure(group.phrases, 'price') && quantityOf(measures, 'm') !== null;
  return work?.unit !== 'lot' && !isQuantified(piece) && !isPricedByRun;
}

function shareMeasures(pieces: readonly Piece[]): void {
  pieces.forEach((piece, index) => {
    if (!needsMeasure(piece)) return;
    const before = pieces.slice(Math.max(0, index - REACH), index).reverse();
    const after = pieces.slice(index + 1, index + REACH);
    const isFound =
      coverAll(piece, [...before, ...after]) ||
      after.some((source) => borrowFromRoom(piece, source)) ||
      before.some((source) => borrowFromWork(piece, source)) ||
      borrowFromScene(piece) ||
      after.some((source) => borrowFromWork(piece, source));
    // Steps that wait for the same measure are in the same place, and so share one question.
    if (!isFound && piece.places.length === 0 && before[0] && canShare(piece, before[0]))
      piece.places = before[0].places;
  });
}

/** A ceiling height said once holds for every room. */
function shareCeilingHeight(pieces: readonly Piece[], groups: readonly Group[]): void {
  const onWalls = pieces.filter(({ work }) => work?.shape === 'walls');
  const height = ceilingHeightIn(
    groups.filter(({ isWork }) => !isWork),
    onWalls.flatMap(({ measures }) => measures),
  );
  for (const piece of onWalls) piece.measures = withHeight(piece.measures, height);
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
        copy.measures = withHeight(copy.measures, height);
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
    const sentence = group.phrases.filter((phrase) => phrase.sentence <= group.lead.sentence);
    if (scene && areApart(scene.phrases, sentence)) scene = null;
    const work = workIn(group);
    const listStart = scene && groups[index - 1] === scene && continuesList(scene, group) && scene.phrases;
    const measuredIn = listStart ? [...listStart, ...group.phrases] : ownPhrases(group);
    const own = placesIn(measuredIn);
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
      measuredIn,
      ...readMeasures(measuredIn, work, group.mentions),
    });
  });
  shareMeasures(pieces);
  shareCeilingHeight(pieces, groups);
  multiplyByRooms(pieces, groups);
  return pieces;
}
