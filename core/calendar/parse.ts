import { isExists } from 'date-fns/isExists';
import { fold } from '../text/search';
import { dateToDay, yearOf, type Day } from './days';
import { MONTH_NAMES } from './format';

/** From 0; -1 for a word that names no month, or two (« jui »). */
function monthIndex(word: string): number {
  if (/^\d+$/.test(word)) return Number(word) - 1;
  const named = Object.values(MONTH_NAMES).flatMap((names) =>
    names.flatMap((name, index) => (fold(name).startsWith(word) ? [index] : [])),
  );
  return new Set(named).size === 1 ? (named[0] ?? -1) : -1;
}

/** Reads a date as typed, day first: "7/1/27", "07012027", « 7 janv. », "2027-01-07". */
export function parseDay(typed: string, today: Day): Day | null {
  const text = fold(typed.trim())
    .replace(/^(\d{4})\W(\d\d?)\W(\d\d?)$/, '$3/$2/$1')
    .replace(/^(\d\d)(\d\d)(\d\d|\d{4})$/, '$1/$2/$3');
  const parts = /^(\d\d?)(?:er|st|nd|rd|th)?[\s/.,-]+(\d\d?|[a-z]{3,9})\.?(?:[\s/.,-]+(\d\d|\d{4}))?$/.exec(
    text,
  );
  if (!parts) return null;
  const [, dayOfMonth, monthWord = '', yearDigits] = parts;
  const year = yearDigits ? Number(yearDigits.padStart(4, '20')) : yearOf(today);
  const date = [year, monthIndex(monthWord), Number(dayOfMonth)] as const;
  return isExists(...date) ? dateToDay(new Date(...date)) : null;
}
