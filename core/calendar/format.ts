import type { Locale } from '../text/locale';
import { yearOf, type Day, type Month } from './days';
import type { Period } from './periods';

export const MONTH_NAMES: Record<Locale, string[]> = {
  fr: 'janvier février mars avril mai juin juillet août septembre octobre novembre décembre'.split(' '),
  en: 'January February March April May June July August September October November December'.split(' '),
};

const monthNumber = (day: Day | Month): number => Number(day.slice(5, 7));
const monthAndYear = (day: Day | Month, locale: Locale): string =>
  `${MONTH_NAMES[locale][monthNumber(day) - 1]} ${yearOf(day)}`;

/** "07/01/2027". The day comes first in both languages, as everywhere in France. */
export const formatDay = (day: Day): string => day.split('-').reverse().join('/');

/** « 7 janvier 2027 » or "7 January 2027". */
export function formatLongDay(day: Day, locale: Locale): string {
  const dayOfMonth = Number(day.slice(8));
  return `${locale === 'fr' && dayOfMonth === 1 ? '1er' : dayOfMonth} ${monthAndYear(day, locale)}`;
}

/** « Janvier 2027 », as a heading. */
export const formatMonth = (month: Month | Day, locale: Locale): string =>
  monthAndYear(month, locale).replace(/^./, (initial) => initial.toUpperCase());

export function formatPeriod({ kind, from }: Period, locale: Locale): string {
  if (kind === 'month') return formatMonth(from, locale);
  const quarter = `${locale === 'fr' ? 'T' : 'Q'}${Math.ceil(monthNumber(from) / 3)} `;
  return `${kind === 'quarter' ? quarter : ''}${yearOf(from)}`;
}
