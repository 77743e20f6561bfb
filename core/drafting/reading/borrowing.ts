import type { Measure } from '../jobSheet';
import { hasWords } from '../language/figureWords';
import type { Work } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { groupSays, isCounted, placesIn, surfaceIn, termsOf, workIn, type Group } from './group';
import { isAmount, isQuantified, isTime, readMeasures } from './measures';
import { hasIdea, thingsIn } from './mentions';
import type { Phrase } from './phrases';
import { aboutRooms, isOnlyPartOf, sizesOfRooms } from './rooms';
import { canShare, isTrimBeside } from './sameExtent';
import type { Piece } from './sharing';
import { figuresOf } from './term';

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

export function borrow(piece: Piece, lent: readonly Phrase[], owner: Group): boolean {
  const { work, group } = piece;
  const phrases = aboutRooms(lent, piece.places);
  const read = readMeasures(phrases, work, [
    ...group.mentions,
    ...(work?.unit === 'u' ? owner.mentions : []),
  ]);
  // A thickness, a height or a choice of sides of its own completes the other's dimensions.
  const hasThickness = figuresOf(termsOf(group), 'size').some(({ sides }) => sides[0]?.axis === 'thickness');
  const mayComplete =
    hasThickness || work?.unit === 'm3' || work?.shape !== undefined || groupSays(group, 'allRound');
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

export function borrowFromScene(piece: Piece): boolean {
  const { scene, work, group } = piece;
  if (!scene || isOnlyPartOf(scene, piece) || isTrimBeside(group, scene)) return false;
  const countsIt = thingsIn(group.mentions).some(({ idea }) => hasIdea(scene.mentions, idea));
  return (work?.unit !== 'u' || countsIt) && borrow(piece, scene.phrases, scene);
}

export function borrowFromWork(piece: Piece, source: Piece): boolean {
  const { measuredIn, scene, group } = source;
  if (!(isQuantified(source) || isCounted(group)) || !canShare(piece, source)) return false;
  const isFromScene = scene?.phrases.some((phrase) => phrase === measuredIn[0]);
  if (!borrow(piece, measuredIn, scene && isFromScene ? scene : group)) return false;
  if (source.work?.shape === 'upright' && piece.work?.shape === 'walls')
    piece.measures = piece.measures.map(asFace);
  return true;
}

/** « Moquette dans la chambre… La chambre fait 12 m². » */
export function borrowFromRoom(piece: Piece, { group }: Piece): boolean {
  const sizes =
    piece.work?.unit === 'u'
      ? []
      : sizesOfRooms(group, piece.places).filter(({ sentence }) => sentence !== group.lead.sentence);
  return sizes.length > 0 && borrow(piece, sizes, { ...group, phrases: sizes, isWork: false });
}

/** « Murs 40 m², plafond 12 m², sous-couche partout » */
export function coverAll(piece: Piece, neighbours: readonly Piece[]): boolean {
  const { group, work } = piece;
  if (
    work?.unit !== 'm2' ||
    work.usual ||
    surfaceIn({ ...group, mentions: group.lead.mentions }) ||
    !hasWords(termsOf(group), 'everywhere')
  )
    return false;
  const finishes = neighbours.filter(
    (other) =>
      other.work?.unit === 'm2' &&
      other.work.usual &&
      other.work.trade === work.trade &&
      other.scene === piece.scene,
  );
  const areas = finishes.map(({ measures, work: finish, isFloorArea }) =>
    isFloorArea ? null : quantityOf(measures, 'm2', finish?.shape),
  );
  if (areas.length < 2 || areas.some((area) => !area || area.assumesHeight)) return false;
  piece.measures = areas.map((area) => ({ value: area?.value ?? 0, unit: 'm2', times: 1 }));
  return true;
}
