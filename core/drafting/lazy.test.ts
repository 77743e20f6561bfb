import { expect, test, vi } from 'vitest';
import { lazy } from './lazy';

test('values are kept up to the limit, and computed again past it', () => {
  const compute = vi.fn((word: string) => word.toUpperCase());
  const upper = lazy(compute, 2);

  expect(['a', 'b', 'a', 'b'].map(upper)).toEqual(['A', 'B', 'A', 'B']);
  expect(compute).toHaveBeenCalledTimes(2);
  expect(['c', 'a'].map(upper)).toEqual(['C', 'A']);
  expect(compute).toHaveBeenCalledTimes(4);
});
