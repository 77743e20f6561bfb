import { areApart, hasFigure, mergeInto, workIn, type Group } from './group';
import { isWholeRoom } from './headings';
import { firmActionsIn, hasIdea, thingsIn } from './mentions';
import { isExtra, opensWith, type Phrase } from './phrases';
import { figuresOf } from './term';

// In metres: no shower tray or bath is this wide, and a larger number is in centimetres.
const ROOM_SIDES = { least: 1.4, most: 10 };

/** "Bathroom renovation with a walk-in shower": a room's all-in rate pays for the fittings that it comes with. */
export function comesWithRoom(
  { lead, phrases }: Group,
  room: Group,
  isFirst = room.includes.length === 0,
): boolean {
  const isListed =
    lead.link === 'with' ||
    (lead.link === 'comma' && opensWith(lead, 'with')) ||
    (!isFirst && ['and', 'comma'].includes(lead.link) && firmActionsIn(lead.mentions).length === 0);
  return (
    isListed &&
    isWholeRoom(room) &&
    hasIdea(thingsIn(lead.mentions), ...(workIn(room)?.parts?.split(' ') ?? [])) &&
    !hasFigure(phrases, 'price') &&
    !isExtra(lead)
  );
}

/** « Refaire la salle de bain avec douche et meuble vasque » describes the room, and is no list of all its work. */
export function listsOnlyFittings(room: Group, after: readonly Group[]): boolean {
  const listed = after.filter((next) => next.isWork && !areApart(room.phrases, next.phrases));
  return listed.every((next, at) => comesWithRoom(next, room, at === 0));
}

const isAboutRoom = (phrase: Phrase) =>
  hasFigure([phrase], 'amount', 'vat') ||
  figuresOf(phrase.terms, 'size').some(
    ({ sides }) =>
      sides.length > 1 && sides.every(({ value }) => value >= ROOM_SIDES.least && value < ROOM_SIDES.most),
  );

/** The room's line names the fitting, and takes the size or the VAT rate said after it. */
export function includeInRoom(fitting: Group, room: Group): void {
  const isMeasured = hasFigure(room.phrases, 'amount', 'size');
  const phrases = fitting.phrases.filter((phrase) =>
    isMeasured ? hasFigure([phrase], 'vat') : isAboutRoom(phrase),
  );
  mergeInto(room, { ...fitting, phrases });
  room.includes.push(fitting);
}
