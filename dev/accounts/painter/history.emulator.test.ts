import { expect, test } from 'vitest';
import { QUOTE_STATUSES } from '../../../core/records/quote';
import { createAccount } from '../createAccount';

test('the established business has quotes in every status, and invoices at every stage of payment', async () => {
  const { account } = await createAccount({ profile: 'established' });
  const statusesIn = async (collection) =>
    new Set((await account.list(collection)).map(({ status }) => status));
  expect(await statusesIn('quotes')).toEqual(new Set(QUOTE_STATUSES));
  expect([...(await statusesIn('invoices'))]).toEqual(expect.arrayContaining(['unpaid', 'partial', 'paid']));
});
