import { expect, test } from 'vitest';
import { createClient, deleteClient } from '../../../core/api/clients';
import { reviseQuote } from '../../../core/api/reviseQuote';
import { sampleLine } from '../../../dev/accounts/samples';
import { aClient, aQuote } from '../../../dev/harness/records';
import { testAccount } from '../../../dev/harness/testAccount';

const sent = aQuote({ number: 'Q-2027-0001', status: 'viewed', viewedAt: 5 });
const stamp = (baseRev) => ({ baseRev, deviceId: 'phone', writeId: `write${baseRev}` });

async function accountWith(quote) {
  const owner = await testAccount();
  await owner.put('quotes', quote);
  const revise = (change, baseRev = 1) =>
    owner.call(reviseQuote, { quoteId: 'q', content: { ...quote, ...change }, stamp: stamp(baseRev) });
  return { revise, stored: () => owner.account.read(owner.account.ref('quotes', 'q')) };
}

test('a revision changes the content alone, and the server works out its totals', async () => {
  const { revise, stored } = await accountWith(sent);
  const lines = [sampleLine('Painting', 3, 100, { vatRate: 20 })];
  await revise({ lines, status: 'accepted', number: 'Q-1', generationId: 'g' });
  expect(await stored()).toMatchObject({
    ...sent,
    lines,
    totals: { ht: 30_000, vat: 6000, ttc: 36_000 },
    lastWrites: { phone: 'write1' },
  });
});

test('a revision is stored once, and never over a newer one', async () => {
  const { revise, stored } = await accountWith(sent);
  await revise({ title: 'first' });
  await expect(revise({ title: 'stale' })).rejects.toMatchObject({ code: 'conflict' });
  expect(await stored()).toMatchObject({ title: 'first', rev: 2 });
});

test('a signed quote is not revised', async () => {
  const { revise } = await accountWith({ ...sent, status: 'accepted' });
  await expect(revise({ title: 'late' })).rejects.toMatchObject({ code: 'quoteLocked' });
});

test('a revision may reach ten million euros, and no more', async () => {
  const { revise } = await accountWith(sent);
  const line = (euros) => sampleLine('Works', 1, euros, { vatRate: 0 });
  await expect(revise({ lines: [line(10_000_000), line(0.01)] })).rejects.toMatchObject({
    code: 'amountTooLarge',
  });
  await expect(revise({ lines: [line(10_000_000), line(1)], discountPercent: 100 })).rejects.toThrow(
    'amountTooLarge',
  );
  await expect(revise({ lines: [line(10_000_000)] })).resolves.toBeNull();
});

test('a creation that is sent again does not bring back a client deleted since', async () => {
  const { call, account } = await testAccount();
  const creation = { client: aClient(), stamp: stamp(0) };
  await call(createClient, creation);
  await call(deleteClient, { clientId: 'c', stamp: stamp(1) });
  await expect(call(createClient, creation)).rejects.toMatchObject({ code: 'conflict' });
  expect(await account.count('clients')).toBe(0);
});
