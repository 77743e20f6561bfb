import { expect, test } from 'vitest';
import { hasRoom, isEntitled, planThatLifts } from './plans';

test.each([
  ['active', 1001, true],
  ['trialing', 1001, true],
  ['active', 1000, false],
  ['past_due', 1001, false],
  ['canceled', 1001, false],
])('a plan that is %s until %i gives access at 1000: %s', (status, currentPeriodEnd, expected) => {
  expect(isEntitled({ status, currentPeriodEnd }, 1000)).toBe(expected);
});

test('no subscription gives no access', () => expect(isEntitled(null, 0)).toBe(false));

test('Essential allows a 30th quote and no 31st', () => {
  expect([29, 30].map((used) => hasRoom('essential', 'aiQuotes', used))).toEqual([true, false]);
});

test('the upgrade is the cheapest plan that lifts the limit', () => {
  expect(planThatLifts('essential', 'clients')).toBe('pro');
  expect(planThatLifts('pro', 'receiptScans')).toBe('business');
});
