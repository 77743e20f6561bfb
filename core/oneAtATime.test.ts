import { expect, test } from 'vitest';
import { oneAtATime } from './oneAtATime';

test('a task waits for the one before, and outlives its failure', async () => {
  const inTurn = oneAtATime();
  const steps: string[] = [];
  const first = inTurn(async () => {
    await new Promise(setImmediate);
    steps.push('first');
    throw new Error('refused');
  });
  const second = inTurn(async () => steps.push('second'));
  await expect(first).rejects.toThrow('refused');
  expect(await second).toBe(2);
  expect(steps).toEqual(['first', 'second']);
});
