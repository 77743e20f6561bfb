import { hasFigure, mergeInto, workIn, type Group } from './group';
import { isWholeRoom } from './headings';
import { hasIdea, thingsIn } from './mentions';
import type { Phrase } from './phrases';
import { figuresOf } from './term';

// In metres: no shower tray or bath is this wide, and a larger number is in centimetres.
const ROOM_SIDES = { least: 1.4, most: 10 };

/** "Bathroom renovation with a walk-in shower": a room's all-in rate pays for the fitting that it comes with. */
export const comesWithRoom = ({ lead }: Group, room: Group): boolean =>
  lead.link === 'with' &&
  isWholeRoom(room) &&
  hasIdea(thingsIn(lead.mentions), ...(workIn(room)?.parts?.split(' ') ?? [])) &&
  !hasFigure([lead], 'price');

const isAboutRoom = (phrase: Phrase) =>
  hasFigure([phrase], 'amount', 'price', 'vat') ||
  figuresOf(phrase.terms, 'size').some(
    ({ sides }) =>
      sides.length > 1 && sides.every(({ value }) => value >= ROOM_SIDES.least && value < ROOM_SIDES.most),
  );

/** The room's line names the fitting, and takes the size or the price said after it. */
export function includeInRoom(fitting: Group, room: Group): void {
  const isMeasured = hasFigure(room.phrases, 'amount', 'size');
  const phrases = fitting.phrases.filter((phrase) =>
    isMeasured ? hasFigure([phrase], 'price', 'vat') : isAboutRoom(phrase),
  );
  mergeInto(room, { ...fitting, phrases });
  room.includes.push(fitting);
}
