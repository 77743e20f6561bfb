import { expect, test } from 'vitest';
import { createClient, deleteClient } from '../../../core/api/clients';
import { BLANK_RECIPIENT } from '../../../core/records/client';
import { testAccount } from '../../../dev/harness/testAccount';

const client = (id) => ({ ...BLANK_RECIPIENT, id, name: `Client ${id}`, notes: '', createdAt: 1 });

test('Essential stops at 100 clients, also under parallel requests, and a deletion frees a place', async () => {
  const { account, call, put } = await testAccount({ plan: 'essential' });
  await put('clients', ...Array.from({ length: 99 }, (_, index) => client(`old${index}`)));

  const outcomes = await Promise.allSettled(
    ['a', 'b', 'c', 'd'].map((id) => call(createClient, { client: client(id) })),
  );
  expect(outcomes.filter(({ reason }) => reason?.code === 'limitReached')).toHaveLength(3);

  await call(deleteClient, { clientId: 'old0' });
  await call(createClient, { client: client('late') });
  await call(createClient, { client: client('late') });
  expect(await account.count('clients')).toBe(100);
});

test('a deleted client leaves a tombstone with none of their details', async () => {
  const { account, call } = await testAccount();
  await call(createClient, { client: client('a') });
  await call(deleteClient, { clientId: 'a' });
  const stored = await account.read(account.ref('clients', 'a'));
  expect(stored).toEqual({ id: 'a', rev: 2, deleted: true, lastWrites: {}, updatedAt: expect.anything() });
});

test('a client with an invoice cannot be deleted', async () => {
  const { account, call } = await testAccount();
  await call(createClient, { client: client('a') });
  await account.ref('invoices', 'i1').set({ clientId: 'a', deleted: false });
  await expect(call(deleteClient, { clientId: 'a' })).rejects.toThrow('clientHasInvoices');
});
