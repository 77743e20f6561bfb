import { expect, test } from 'vitest';
import { DAY_MS } from '../../../core/calendar/days';
import { aQuote } from '../../../dev/harness/records';
import { testAccount } from '../../../dev/harness/testAccount';
import { forgetDeletedDrafts } from './forgetDeleted';
import { generationRef } from './generation';

test('a job’s text is forgotten 30 days after its draft was deleted', async () => {
  const { account, clock, put, services } = await testAccount();
  await put('quotes', aQuote({ id: 'kept' }));
  await account.transact((transaction) => transaction.remove('quotes', 'deleted'));
  for (const id of ['deleted', 'kept']) await generationRef(account, id).set({ job: { text: 'Paint' } });
  async function recordsAfter(days) {
    clock.now = Date.now() + days * DAY_MS;
    await forgetDeletedDrafts(services);
    return (await account.root.collection('generations').get()).docs.map(({ id }) => id);
  }
  expect(await recordsAfter(29)).toEqual(['deleted', 'kept']);
  expect(await recordsAfter(31)).toEqual(['kept']);
});
