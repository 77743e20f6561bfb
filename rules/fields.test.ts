import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { Timestamp } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../core/limits';
import { COLLECTIONS } from '../core/records/collections';
import { quoteProgressSchema } from '../core/records/quote';
import { newAccount, OWNER_RECORDS, stored, tombstone } from './testing/accounts';

describe.each(Object.entries(OWNER_RECORDS))('a write to %s', (name, record) => {
  const path = `${name}/${record.id}`;
  const fields = Object.entries(COLLECTIONS[name].shape);

  test('needs the next revision, the server’s time, its own id and no other key', async () => {
    const { owner } = await newAccount();
    const flaws = [
      { rev: 1 },
      { rev: 3 },
      { updatedAt: Timestamp.fromMillis(1) },
      { id: 'other' },
      { role: 'admin' },
    ];
    for (const flaw of [...flaws, { deleted: true }, { lastWrites: 'x' }]) {
      await assertFails(owner.set(path, { ...stored(record, 2), ...flaw }));
    }
  });

  test('needs every field, with its type', async () => {
    const { owner } = await newAccount();
    for (const [field] of fields) {
      const others = Object.entries(record).filter(([other]) => other !== field);
      await assertFails(owner.set(path, stored(Object.fromEntries(others), 2)));
      await assertFails(owner.set(path, stored({ ...record, [field]: Timestamp.fromMillis(1) }, 2)));
    }
  });

  test('may hold any choice and any length of text that the schema allows, and no more', async () => {
    const { owner } = await newAccount();
    let rev = 2;
    for (const [field, schema] of fields.filter(([field]) => !(field in quoteProgressSchema.shape))) {
      const inner = schema.type === 'nullable' ? schema.unwrap() : schema;
      const longest = inner.type === 'string' && inner.maxLength ? ['é'.repeat(inner.maxLength)] : [];
      for (const value of [...(inner.options ?? inner.values ?? []), ...longest]) {
        await assertSucceeds(owner.set(path, stored({ ...record, [field]: value }, rev++)));
      }
      for (const value of longest)
        await assertFails(owner.set(path, stored({ ...record, [field]: `${value}x` }, rev)));
    }
  });
});

describe('a quote', () => {
  const draft = OWNER_RECORDS.quotes;
  const path = `quotes/${draft.id}`;
  const progress = {
    number: 'Q-2027-0001',
    status: 'sent',
    issueDate: '2027-01-07',
    validUntil: '2027-02-06',
    publicToken: 'a'.repeat(32),
    sentAt: 1,
    viewedAt: 1,
    acceptedAt: 1,
    declinedAt: 1,
    lastFollowUpAt: 1,
    history: [{ event: 'issued', at: 1, detail: '' }],
  };

  test('takes none of the server’s fields from its owner', async () => {
    expect(Object.keys(progress).sort()).toEqual(Object.keys(quoteProgressSchema.shape).sort());
    const { owner } = await newAccount();
    for (const [field, value] of Object.entries(progress)) {
      await assertFails(owner.set(path, stored({ ...draft, [field]: value }, 2)));
      await assertFails(owner.set('quotes/new', stored({ ...draft, id: 'new', [field]: value })));
    }
  });

  test.each(['draft', 'sent', 'accepted'])(
    'with a number, %s, is not edited, reset or deleted',
    async (status) => {
      const { owner, seed } = await newAccount();
      const issued = { ...draft, ...progress, status };
      await seed({ [path]: stored(issued) });
      await assertFails(owner.set(path, stored({ ...issued, title: 'Changed' }, 2)));
      await assertFails(owner.set(path, stored(draft, 2)));
      await assertFails(owner.set(path, tombstone(draft.id, 2)));
    },
  );

  test('keeps the generation that prepared it', async () => {
    const { owner, seed } = await newAccount();
    await assertFails(owner.set(path, stored({ ...draft, generationId: 'g' }, 2)));
    await seed({ [path]: stored({ ...draft, generationId: 'g' }) });
    await assertFails(owner.set(path, stored({ ...draft, generationId: null }, 2)));
    await assertSucceeds(owner.set(path, stored({ ...draft, generationId: 'g' }, 2)));
  });

  test('holds as many lines as the limit, and no more', async () => {
    const { owner } = await newAccount();
    const withLines = (count) => stored({ ...draft, lines: Array(count).fill(draft.lines[0]) }, 2);
    await assertFails(owner.set(path, withLines(LIMITS.quoteLines + 1)));
    await assertSucceeds(owner.set(path, withLines(LIMITS.quoteLines)));
  });

  test('may total ten million euros, and no more', async () => {
    const { owner } = await newAccount();
    const totalling = (ttc) => stored({ ...draft, totals: { ...draft.totals, ttc } }, 2);
    await assertFails(owner.set(path, totalling(LIMITS.amountCents + 1)));
    await assertSucceeds(owner.set(path, totalling(LIMITS.amountCents)));
  });
});

test('records with every optional field set stay within the rules’ budget of expressions', async () => {
  const { owner } = await newAccount();
  const files = { logoKey: 'logo_a', signatureKey: 'signature_a', insuranceCertificateKey: 'certificate_a' };
  await assertSucceeds(owner.set('business/current', stored({ ...OWNER_RECORDS.business, ...files }, 2)));
  const copy = { ...OWNER_RECORDS.quotes, id: 'copy', generationId: 'g', vatMode: 'reverseCharge' };
  await assertSucceeds(owner.set('quotes/copy', stored(copy)));
  await assertSucceeds(owner.set('quotes/copy', stored(copy, 2)));
});

test('a deleted client comes back only through the function that counts clients', async () => {
  const { owner, seed } = await newAccount();
  await seed({ 'clients/c': tombstone('c', 2) });
  await assertFails(owner.set('clients/c', stored(OWNER_RECORDS.clients, 3)));
});
