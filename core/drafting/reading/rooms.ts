import type { Measure } from '../jobSheet';
import { SURFACES } from '../language/ideaClasses';
import { isSiteCost } from '../priceBook/works';
import { hasFigure, placesIn, surfaceIn, termsOf, type Group } from './group';
import { isWholeRoom } from './headings';
import { isAmount } from './measures';
import { firmActionsIn, thingsIn } from './mentions';
import type { Phrase } from './phrases';
import { canShare, isStep } from './sameExtent';
import type { Piece } from './sharing';
import { figuresOf, isFigure, says, type Term } from './term';

const AS_LARGE_AS_HOME = new Set(['loft', 'cellar', 'upstairs', 'downstairs']);

const namesOneOf = (phrases: readonly Phrase[], places: readonly Term[]) =>
  placesIn(phrases).some(({ ideas }) => places.some((place) => place.ideas[0] === ideas[0]));

const isMeasuredRoom = (phrase: Phrase) =>
  placesIn([phrase]).length > 0 && hasFigure([phrase], 'amount', 'size');

/** Of « chambre 12 m², salon 30 m² », work in the bedroom takes only the first. */
export function aboutRooms(phrases: readonly Phrase[], places: readonly Term[]): readonly Phrase[] {
  const rooms = phrases.filter(isMeasuredRoom);
  const others = rooms.filter((room) => !namesOneOf([room], places));
  return others.length > 0 && others.length < rooms.length
    ? phrases.filter((phrase) => !others.includes(phrase))
    : phrases;
}

/** A group's phrases, less the sizes of other rooms that follow that of its own: « …dans le salon. Le salon fait 30 m², la chambre 12 ». */
export function ownPhrases({ phrases, lead }: Group): readonly Phrase[] {
  return hasFigure([lead], 'amount', 'size') ||
    phrases.every((phrase) => phrase.sentence === lead.sentence || !isMeasuredRoom(phrase))
    ? phrases
    : aboutRooms(phrases, placesIn(phrases.filter(({ sentence }) => sentence === lead.sentence)));
}

/** « Trois pans, un de 1,70 m et deux de 70 cm en faïence »: a list that began before its work was named. */
export function continuesList(scene: Group, { phrases: [first] }: Group): boolean {
  const [count, link] = first?.terms ?? [];
  return (
    first?.link === 'and' &&
    isFigure(count, 'bare') &&
    says(link, 'of') &&
    isFigure(termsOf(scene).at(-1), 'size')
  );
}

/** The phrases of a group that do nothing but give the size of one of these rooms. */
export const sizesOfRooms = ({ phrases }: Group, places: readonly Term[]): Phrase[] =>
  phrases.filter(
    (phrase) =>
      isMeasuredRoom(phrase) &&
      namesOneOf([phrase], places) &&
      thingsIn(phrase.mentions).length + firmActionsIn(phrase.mentions).length === 0,
  );

/** A house's area is not its bathroom's, nor a plot's that of its terrace. */
export function isOnlyPartOf(scene: Group, { group, work }: Piece): boolean {
  const [measured, other] = scene.phrases.filter((phrase) => hasFigure([phrase], 'amount', 'size'));
  const whole =
    other || thingsIn(scene.mentions).length > 0
      ? undefined
      : measured?.terms.findLast(({ kind }) => kind === 'place')?.ideas[0];
  if (whole === 'home')
    return placesIn([group.lead]).some(({ ideas }) => !AS_LARGE_AS_HOME.has(ideas[0] ?? ''));
  const area = figuresOf(measured?.terms ?? [], 'amount')[0]?.value ?? 0;
  return (
    whole === 'garden' &&
    work?.unit === 'm2' &&
    work.product !== undefined &&
    area > 8 * (work.usual ?? Infinity)
  );
}

/** The ceiling height, if rooms and scenes give one and no other. */
export function ceilingHeightIn(scenes: readonly Group[], rooms: readonly Measure[]): number | null {
  const said = figuresOf(scenes.flatMap(termsOf), 'size').flatMap(({ sides }) =>
    sides.filter(({ axis }) => axis === 'height').map(({ value }) => value),
  );
  const ofRooms = rooms.flatMap((room) => (isAmount(room) || !room.width ? [] : (room.height ?? [])));
  const [height = null, other] = new Set(
    [...said, ...ofRooms].filter((metres) => metres >= 2.2 && metres <= 3.5),
  );
  return other ? null : height;
}

export const withHeight = (measures: readonly Measure[], height: number | null): Measure[] =>
  measures.map((measure) =>
    isAmount(measure) || measure.times < 0 ? measure : { ...measure, height: measure.height ?? height },
  );

/** Where a step with no place is done: "the bathroom walls and floor", « enduire et peindre la chambre ». */
export function placesBeside(piece: Piece, previous: Piece | undefined, after: readonly Piece[]): Term[] {
  const { link, mentions, sentence } = piece.group.lead;
  const isNextSurface =
    link === 'and' && firmActionsIn(mentions).length === 0 && SURFACES.has(thingsIn(mentions)[0]?.idea ?? '');
  if (previous && (isNextSurface || canShare(piece, previous))) return previous.places;
  const placed = after.find(({ places, group }) => places.length > 0 && group.lead.sentence === sentence);
  return placed && isStep(piece) && canShare(piece, placed) ? placed.places : [];
}

/** "Gut the bathroom, …", « Dans la cuisine, … »: a room that opens the description, and stays the only one, holds its work. */
export function placeInOnlyRoom(pieces: readonly Piece[], groups: readonly Group[]): void {
  const [opening] = groups;
  const [room, ...others] = placesIn(groups.flatMap(({ phrases }) => phrases));
  if (!opening || !room || others.some(({ ideas }) => ideas[0] !== room.ideas[0])) return;
  const { terms } = opening.phrases[0] ?? opening.lead;
  const setsScene = !opening.isWork || isWholeRoom(opening) || says(terms[0], 'locative');
  if (!setsScene || !terms.includes(room)) return;
  for (const piece of pieces) {
    const { work, group, places } = piece;
    const isIndoors = (work?.trade.surface ?? 'floor') === 'floor' && surfaceIn(group) !== 'facade';
    if (places.length === 0 && isIndoors && !isSiteCost(work)) piece.places = [room];
  }
}

/** « Salon 30 m² murs et plafond »: one area for both surfaces is the floor's. */
export function measuresWholeRoom(walls: Piece, ceiling: Piece): boolean {
  const { terms } = walls.group.lead;
  const followsRoom = terms[terms.findIndex((term) => isFigure(term, 'amount')) - 1]?.kind === 'place';
  return (
    followsRoom &&
    surfaceIn(walls.group) === 'wall' &&
    surfaceIn(ceiling.group) === 'ceiling' &&
    ceiling.group.lead.link === 'and'
  );
}
