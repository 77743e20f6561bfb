import type { Locale } from '../../text/locale';
import type { Task } from '../jobSheet';
import { workOf, type Work } from '../priceBook/works';
import { placesIn, termsOf } from '../reading/group';
import { phrasesOf } from '../reading/readByRules';
import { figuresOf } from '../reading/term';
import { quantityOf, USUAL_HEIGHT } from './quantity';
import { sizeQuestionId } from './sizeQuestions';

// In tasks.
const REACH_OF_STEP = 4;

/** In m². */
const USUAL_FLOORS: Readonly<Record<string, number>> = {
  bathroom: 5,
  utilityRoom: 5,
  landing: 5,
  hall: 6,
  corridor: 6,
  kitchen: 10,
  office: 10,
  bedroom: 12,
  diningRoom: 15,
  livingRoom: 25,
};

/** Painting takes all of a room's walls, and tiling only some. */
const coversWalls = ({ shape, usual = 0 }: Work) => shape === 'walls' && usual >= 25;

const coversFloorOrCeiling = ({ shape, trade, when, usual = 0 }: Work) =>
  !shape && usual >= 12 && (trade.surface === 'floor' || /ceiling/i.test(when));

/** The area of the rooms that a task names, or 0 if one of them has no usual size. */
function areaOfRooms({ place, measures, sourceWords }: Task, work: Work, locale: Locale): number {
  const fillsRoom = work.unit === 'm2' && (coversWalls(work) || coversFloorOrCeiling(work));
  if (!place || !fillsRoom || quantityOf(measures, 'm2', work.shape)) return 0;
  const counts = figuresOf(termsOf({ phrases: phrasesOf(sourceWords, locale) }), 'count');
  const areas = placesIn(phrasesOf(place, locale)).map(({ ideas: [room = ''], plural }) => {
    const floor = USUAL_FLOORS[room] ?? 0;
    const rooms = counts.find(({ noun }) => noun?.ideas[0] === room)?.value ?? (plural ? 2 : 1);
    return Math.round(coversWalls(work) ? 4 * Math.sqrt(floor) * USUAL_HEIGHT : floor) * rooms;
  });
  return areas.includes(0) ? 0 : areas.reduce((sum, area) => sum + area, 0);
}

/** « lavage 155 m² … et le fixateur à 6 € »: a further step of one trade, in no other place, has the same area. */
function areaOfEarlierStep(task: Task, work: Work, earlier: readonly Task[]): number {
  if (work.unit !== 'm2' || task.price?.per !== 'm2') return 0;
  const areas = earlier.map(({ workKey, place, measures }) => {
    const other = workOf(workKey);
    const isAlike = other?.trade === work.trade && (!task.place || place === task.place);
    return (isAlike && quantityOf(measures, 'm2', other.shape)?.value) || 0;
  });
  return Math.round(Math.max(0, ...areas));
}

/** What to assume, by question: tasks that wait for the same answer assume the same quantity. */
export function usualQuantities(tasks: readonly Task[], locale: Locale): Map<string, number> {
  return new Map(
    tasks.flatMap((task, at) => {
      const work = workOf(task.workKey);
      if (!work) return [];
      const earlier = tasks.slice(Math.max(0, at - REACH_OF_STEP), at);
      const area = areaOfRooms(task, work, locale) || areaOfEarlierStep(task, work, earlier);
      const assumed = area || work.usual;
      return assumed ? [[sizeQuestionId(task, work.unit), assumed]] : [];
    }),
  );
}
