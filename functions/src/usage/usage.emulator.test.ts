import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { defineEndpoint } from '../../../core/api/endpoint';
import { AppError } from '../../../core/api/errors';
import { testAccount } from '../../../dev/harness/testAccount';
import { handle } from '../http/handler';
import { runCall } from '../http/runCall';
import { withAllowance } from './allowance';

const spend = handle(
  defineEndpoint()({ name: 'spend', host: 'api', input: z.boolean(), repeatable: true }),
  (fails, call) =>
    withAllowance(call, 'aiQuotes', () =>
      fails ? Promise.reject(new AppError('notAJob')) : Promise.resolve('done'),
    ),
);

async function accountThatUsed(aiQuotes, plan = 'essential') {
  const user = await testAccount({ plan });
  user.clock.now = Date.parse('2027-01-31T22:58:00Z');
  await user.put('usage', { id: '2027-01', aiQuotes, receiptScans: 0 });
  return {
    clock: user.clock,
    generate: (fails = false, requestId = randomUUID(), handler = spend) =>
      runCall(handler, user.uid, { requestId, input: fails }, user.services),
    used: async () => (await user.account.get('usage', '2027-01')).aiQuotes,
  };
}

test('of 50 simultaneous requests for the last unit, one gets it', async () => {
  const { generate, used } = await accountThatUsed(29);
  const replies = await Promise.all(Array.from({ length: 50 }, () => generate()));
  expect(replies.filter(({ result }) => result)).toHaveLength(1);
  expect(replies.filter(({ error }) => error?.code === 'limitReached')).toHaveLength(49);
  expect(await used()).toBe(30);
});

test('a failure is free', async () => {
  const { generate, used } = await accountThatUsed(29);
  expect((await generate(true)).error.code).toBe('notAJob');
  expect(await used()).toBe(29);
});

test('the retry of a killed call pays nothing more, even for the last unit', async () => {
  const { generate, used } = await accountThatUsed(29);
  const killed = handle(spend.endpoint, (_, call) =>
    withAllowance(call, 'aiQuotes', () => new Promise(() => {})),
  );
  void generate(false, 'request', killed);
  await expect.poll(used, { timeout: 20_000 }).toBe(30);
  expect((await generate(false, 'request')).result).toBe('done');
  expect(await used()).toBe(30);
});

test('the allowance comes back at midnight in Paris', async () => {
  const { generate, clock } = await accountThatUsed(30);
  expect((await generate()).error.details).toEqual({ allowance: 'aiQuotes', plan: 'essential' });
  clock.now += 120_000;
  expect((await generate()).result).toBe('done');
});

test('even an unlimited plan is held to 30 a minute', async () => {
  const { generate, clock } = await accountThatUsed(0, 'business');
  for (let count = 0; count < 30; count++) expect((await generate()).result).toBe('done');
  expect((await generate()).error.code).toBe('rateLimited');
  clock.now += 60_000;
  expect((await generate()).result).toBe('done');
});
