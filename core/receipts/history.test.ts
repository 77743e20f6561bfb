import { expect, test } from 'vitest';
import { lastCategoryFor, likelyDuplicate } from './history';

const expenses = [
  { id: 'a', merchant: 'POINT P', date: '2026-03-02', totalTtc: 4200, category: 'tools', createdAt: 2 },
  { id: 'b', merchant: 'Point.P', date: '2026-03-09', totalTtc: 1000, category: 'materials', createdAt: 1 },
  { id: 'c', merchant: 'Esso', date: '2026-03-09', totalTtc: 8000, category: 'fuel', createdAt: 3 },
];

test("gives the user's last choice for a merchant, however it is spelled", () => {
  expect(lastCategoryFor('Point.P', expenses)).toBe('tools');
  expect(lastCategoryFor('Rexel', expenses)).toBeNull();
});

test('finds another expense of the same day and amount, but not itself or its refund', () => {
  expect(likelyDuplicate({ id: 'new', date: '2026-03-09', totalTtc: 8000 }, expenses)?.id).toBe('c');
  expect(likelyDuplicate(expenses[2], expenses)).toBeNull();
  expect(likelyDuplicate({ id: 'new', date: '2026-03-09', totalTtc: -8000 }, expenses)).toBeNull();
});
