import { expect, test } from 'vitest';
import { addDays, daysBetween, parisDay } from './days';
import { formatLongDay, formatPeriod } from './format';
import { parseDay } from './parse';
import { periodOf } from './periods';

test('the day and the year turn at midnight in Paris, winter and summer', () => {
  expect(parisDay(Date.parse('2026-12-31T22:59:59Z'))).toBe('2026-12-31');
  expect(parisDay(Date.parse('2026-12-31T23:00:00Z'))).toBe('2027-01-01');
  expect(parisDay(Date.parse('2027-06-30T22:00:00Z'))).toBe('2027-07-01');
});

test('days are counted across a change of clocks', () => {
  expect(addDays('2027-03-15', 30)).toBe('2027-04-14');
  expect(daysBetween('2027-10-25', '2027-11-01')).toBe(7);
});

test('periods cover whole months, and step back over a new year', () => {
  expect(periodOf('month', '2028-03-31', -1)).toMatchObject({ from: '2028-02-01', to: '2028-02-29' });
  expect(periodOf('quarter', '2027-02-10', -1)).toMatchObject({ from: '2026-10-01', to: '2026-12-31' });
  expect(formatPeriod(periodOf('quarter', '2027-05-10'), 'fr')).toBe('T2 2027');
  expect(formatLongDay('2027-08-01', 'fr')).toBe('1er août 2027');
});

test.each([
  '01/02/2027',
  '1-2-27',
  '1.2',
  '01022027',
  '2027-02-01',
  '1er FÉVRIER 2027',
  '1 févr.',
  '1st Feb 27',
])('reads "%s" as the first of February', (typed) =>
  expect(parseDay(typed, '2027-06-01')).toBe('2027-02-01'),
);

test.each(['', '31/02/2027', '02/13/2027', '3 jui 2027', 'demain'])('"%s" is no date', (typed) => {
  expect(parseDay(typed, '2027-06-01')).toBeNull();
});
