import { expect, test, vi } from 'vitest';
import * as z from 'zod';
import { defineEndpoint } from '../../../core/api/endpoint';
import { AppError } from '../../../core/api/errors';
import { testAccount } from '../../../dev/harness/testAccount';
import { takeNumber } from '../numbering/takeNumber';
import { handle } from './handler';
import { runCall } from './runCall';

const endpoint = defineEndpoint()({
  name: 'probe',
  host: 'api',
  input: z.object({ text: z.string().max(5, 'descriptionTooLong') }),
});
const numbered = handle(endpoint, (_, { account }) =>
  account.transact((change) => takeNumber(change, 'Q', '2027-03-01')),
);
const send = (user, handler, requestId = 'r1', input = { text: '' }) =>
  runCall(handler, user.uid, { requestId, input }, user.services);

test('a bad body is refused with its cause', async () => {
  const user = await testAccount();
  expect((await send(user, numbered, 'r1', { text: 3 })).error).toEqual({
    code: 'invalidInput',
    details: { field: 'text' },
  });
  expect((await send(user, numbered, 'r1', { text: 'far too long' })).error.code).toBe('descriptionTooLong');
  expect((await send(user, numbered, '../other')).error.code).toBe('invalidInput');
});

test('a missing or lapsed plan is refused', async () => {
  const lapsed = await testAccount();
  lapsed.clock.now = (await lapsed.account.get('subscription', 'current')).currentPeriodEnd;
  for (const user of [lapsed, await testAccount({ plan: null })]) {
    expect((await send(user, numbered)).error.code).toBe('planRequired');
  }
});

test('retries, also simultaneous ones, return the first result and its records', async () => {
  const user = await testAccount();
  const replies = [
    ...(await Promise.all([1, 2, 3].map(() => send(user, numbered)))),
    await send(user, numbered),
  ];
  for (const reply of replies) {
    expect(reply).toMatchObject({
      result: 'Q-2027-0001',
      changes: [{ id: 'Q-2027', rev: 1, record: { next: 2 } }],
    });
  }
});

test('a failure is not kept, so its retry runs', async () => {
  const user = await testAccount();
  const flaky = handle(
    endpoint,
    vi.fn().mockRejectedValueOnce(new AppError('notFound')).mockResolvedValue('done'),
  );
  expect((await send(user, flaky)).error.code).toBe('notFound');
  expect((await send(user, flaky)).result).toBe('done');
});

test('a retry takes over from a call that the platform killed', async () => {
  const user = await testAccount();
  await new Promise(
    (started) =>
      void send(
        user,
        handle(endpoint, () => new Promise(() => started())),
      ),
  );
  user.clock.now += 121_000;
  expect((await send(user, numbered)).result).toBe('Q-2027-0001');
});
