import { isSiteCost, type Work } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { borrow, borrowFromRoom, borrowFromScene, borrowFromWork, coverAll } from './borrowing';
import { areApart, hasFigure, placesIn, workIn, type Group } from './group';
import { onListedSurfaces } from './listedSurfaces';
import { isAmount, isQuantified, readMeasures, type Measured } from './measures';
import { multiplyByRooms } from './perRoom';
import type { Phrase } from './phrases';
import {
  ceilingHeightIn,
  continuesList,
  ownPhrases,
  measuresWholeRoom,
  placeInOnlyRoom,
  placesBeside,
  withHeight,
} from './rooms';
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

function needsMeasure(piece: Piece): boolean {
  const { work, group, measures } = piece;
  // « 5 huisseries à 35 € » need no area.
  const isPricedOtherwise =
    work?.unit === 'm2' &&
    hasFigure(group.phrases, 'price') &&
    (quantityOf(measures, 'm') ?? quantityOf(measures, 'u')) !== null;
  return work?.unit !== 'lot' && !isQuantified(piece) && !isPricedOtherwise;
}

function shareMeasures(pieces: readonly Piece[]): void {
  pieces.forEach((piece, index) => {
    if (!needsMeasure(piece)) return;
    const before = pieces.slice(Math.max(0, index - REACH), index).reverse();
    const after = pieces.slice(index + 1, index + REACH);
    if (before[0] && measuresWholeRoom(before[0], piece)) before[0].isFloorArea = true;
    const isFound =
      coverAll(piece, [...before, ...after]) ||
      after.some((source) => borrowFromRoom(piece, source)) ||
      before.some((source) => borrowFromWork(piece, source)) ||
      borrowFromScene(piece) ||
      after.some((source) => borrowFromWork(piece, source));
    // Steps that wait for the same measure are in the same place, and so share one question.
    if (!isFound && piece.places.length === 0) piece.places = placesBeside(piece, before[0], after);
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

/** Each piece of work with its place and the measures said with it. */
function piecesOf(groups: readonly Group[]): Piece[] {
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
  return pieces;
}

/** Measures each piece of work, sharing what was said once for a room or for several tasks. */
export function measureGroups(groups: readonly Group[]): Piece[] {
  const pieces = onListedSurfaces(piecesOf(groups), groups);
  shareMeasures(pieces);
  placeInOnlyRoom(pieces, groups);
  shareCeilingHeight(pieces, groups);
  multiplyByRooms(pieces, groups);
  return pieces;
}
