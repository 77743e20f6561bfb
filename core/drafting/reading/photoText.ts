import { formatNumber } from '../../money/format';
import type { Locale } from '../../text/locale';
import type { Measure, Task } from '../jobSheet';
import { phrasing } from '../phrasing';
import { workOf } from '../priceBook/works';
import { quantityOf } from '../pricing/quantity';
import { spellFigure } from './figures';
import { placeOf } from './ownWords';
import { phrasesOf } from './readByRules';
import { fromFloorArea } from './floorArea';
import { figuresOf, type Term } from './term';

const LONGEST_TEXT = 4000;

interface Room {
  place: Term;
  area: number;
}

const termsIn = (text: string, language: Locale) => phrasesOf(text, language).flatMap(({ terms }) => terms);

/** A plan prints each room's area beside or under its name. */
function roomsIn(terms: readonly Term[]): Room[] {
  return terms.flatMap((place, index) => {
    const next =
      place.kind === 'place'
        ? terms
            .slice(index + 1, index + 5)
            .find(({ kind, figure }) => kind === 'place' || figure?.type === 'amount')
        : undefined;
    return next?.figure?.type === 'amount' && next.figure.unit === 'm2'
      ? [{ place, area: next.figure.value }]
      : [];
  });
}

function roomsFor({ place }: Task, rooms: readonly Room[], locale: Locale): Room[] {
  const named = termsIn(place, locale).filter(({ kind }) => kind === 'place');
  if (named.length === 0) return rooms.length === 1 ? [...rooms] : [];
  return named.flatMap(({ ideas, plural }) =>
    rooms.filter((room) => room.place.ideas[0] === ideas[0]).slice(0, plural ? undefined : 1),
  );
}

/** Completes tasks from the text in a photo: a plan's room areas or a rating plate. What the user said comes first. */
export function applyPhotoText(
  tasks: readonly Task[],
  printed: string,
  locale: Locale,
): { tasks: Task[]; findings: string[] } {
  const text = phrasing(locale);
  // In France a plan is in French whatever the user speaks.
  const [reading] = (['fr', locale] as const)
    .map((language) => ({
      language,
      terms: termsIn(printed.slice(0, LONGEST_TEXT).replace(/(\d) ?m[?°*"]/g, '$1 m²'), language),
    }))
    .map((candidate) => ({ ...candidate, rooms: roomsIn(candidate.terms) }))
    .sort((a, b) => b.rooms.length - a.rooms.length);
  if (!reading) return { tasks: [...tasks], findings: [] };
  const ratings = figuresOf(reading.terms, 'rating');
  const findings = new Set<string>();

  const completed = tasks.map((task): Task => {
    const work = workOf(task.workKey);
    if (!work) return task;
    const sizeUnit = work.product ? work.size?.[1] : undefined;
    const rating = ratings.find(({ unit }) => unit === sizeUnit);
    if (rating && !figuresOf(termsIn(task.details, locale), 'rating').some(({ unit }) => unit === sizeUnit)) {
      findings.add(text.foundRating(spellFigure(rating, locale)));
      return {
        ...task,
        phrases: [],
        details: [spellFigure(rating, locale), task.details].filter(Boolean).join(', '),
      };
    }
    const followsRoom = (work.unit === 'm2' && work.shape !== 'upright') || work.shape === 'perimeter';
    const rooms =
      followsRoom && !quantityOf(task.measures, work.unit, work.shape)
        ? roomsFor(task, reading.rooms, locale)
        : [];
    if (rooms.length === 0) return task;
    findings.add(
      text.foundAreas(
        rooms
          .map(
            ({ place, area }) =>
              `${placeOf([place], reading.language, locale)} ${formatNumber(area, locale)} m²`,
          )
          .join(', '),
      ),
    );
    const measures = rooms.map(({ area }): Measure => ({ value: area, unit: 'm2', times: 1 }));
    return { ...task, measures, ...(work.shape && fromFloorArea(measures, locale)) };
  });
  return { tasks: completed, findings: [...findings] };
}
