import { addDays as addDaysToDate } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date, `YYYY-MM-DD`. Days compare and sort as text. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;
/** Milliseconds since 1970. */
export type Instant = number;

export const DAY_MS = 86_400_000;
const HOUR_MS = 3_600_000;

export const dayToDate = (day: Day): Date => parseISO(day);
export const dateToDay = (date: Date): Day => formatISO(date, { representation: 'date' });

// Time-zone formatting is slow on phones, and a Paris day always starts on the hour.
const dayByHour = new Map<number, Day>();
let parisFormat: Intl.DateTimeFormat | undefined;

/** The date in Paris at an instant, wherever the phone or server is. */
export function parisDay(instant: Instant): Day {
  const hour = Math.floor(instant / HOUR_MS);
  let day = dayByHour.get(hour);
  if (!day) {
    parisFormat ??= new Intl.DateTimeFormat('en-GB', {
      timeZone: 'Europe/Paris',
      day: '2-digit',
      month: '2-digit',
      year: 'numeric',
    });
    day = parisFormat.format(instant).split('/').reverse().join('-');
    dayByHour.set(hour, day);
  }
  return day;
}

export const monthOf = (day: Day): Month => day.slice(0, 7);
export const yearOf = (day: Day): number => Number(day.slice(0, 4));
export const addDays = (day: Day, days: number): Day => dateToDay(addDaysToDate(dayToDate(day), days));
export const daysBetween = (from: Day, to: Day): number =>
  differenceInCalendarDays(dayToDate(to), dayToDate(from));
