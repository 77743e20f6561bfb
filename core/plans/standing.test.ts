import { expect, test } from 'vitest';
import { DAY_MS } from '../calendar/days';
import { standingOf } from './standing';

const END = Date.parse('2027-03-01T10:00:00Z');

test.each([
  [{}, -1, 'paid'],
  [{ renews: false }, -1, 'paid'],
  [{ status: 'past_due' }, -1, 'none'],
  [{}, 0, 'renewalDue'],
  [{ status: 'trialing' }, 7 * DAY_MS - 1, 'renewalDue'],
  [{}, 7 * DAY_MS, 'none'],
  [{ renews: false }, 0, 'none'],
  [{ status: 'canceled' }, 0, 'none'],
])('%j, %i ms after the period ends, is %s', (fields, after, standing) => {
  expect(standingOf({ status: 'active', renews: true, currentPeriodEnd: END, ...fields }, END + after)).toBe(
    standing,
  );
});
