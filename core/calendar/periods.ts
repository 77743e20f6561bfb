import { addMonths } from 'date-fns/addMonths';
import { addDays, dateToDay, dayToDate, type Day } from './days';

export const PERIOD_KINDS = ['month', 'quarter', 'year'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export interface Period extends DayRange {
  kind: PeriodKind;
}

const MONTHS_IN = { month: 1, quarter: 3, year: 12 };

/** The period that holds `day`, or the one `offset` periods later. */
export function periodOf(kind: PeriodKind, day: Day, offset = 0): Period {
  const date = dayToDate(day);
  const months = MONTHS_IN[kind];
  const start = new Date(date.getFullYear(), (Math.floor(date.getMonth() / months) + offset) * months, 1);
  return { kind, from: dateToDay(start), to: addDays(dateToDay(addMonths(start, months)), -1) };
}

export const isWithin = (day: Day, { from, to }: DayRange): boolean => day >= from && day <= to;
