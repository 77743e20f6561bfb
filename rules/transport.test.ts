import { getDoc } from 'firebase/firestore';
import { expect, onTestFinished, test } from 'vitest';
import { anExpense } from '../dev/harness/records';
import { firestoreDatabase } from '../src/services/platform/database';
import { newAccount, OWNER_RECORDS, stored } from './testing/accounts';

const stamp = (deviceId, writeId) => ({ deviceId, writeId });

function watch(database, since) {
  const pages = [];
  onTestFinished(
    database.watch('expenses', since, { next: (page) => pages.push(page), error: expect.unreachable }),
  );
  const caughtUp = () => expect.poll(() => pages.at(-1)?.caughtUp, { timeout: 25_000 }).toBe(true);
  return { pages, caughtUp, ids: () => pages.flatMap(({ versions }) => versions.map(({ id }) => id)) };
}

test.each(Object.entries(OWNER_RECORDS))(
  'the app’s write to %s passes the rules once',
  async (name, record) => {
    const { owner, uid } = await newAccount();
    const database = firestoreDatabase(owner.db, uid);
    const version = { id: record.id, rev: 2, record };
    await database.write(name, version, stamp('phone-a', 'w1'));
    await expect(database.write(name, version, stamp('phone-a', 'w1'))).rejects.toMatchObject({
      code: 'forbidden',
    });
    expect(await database.read(name, record.id)).toEqual({ ...version, lastWrites: { 'phone-a': 'w1' } });
  },
);

test('a tombstone keeps each phone’s last write and nothing of the record, which can come back', async () => {
  const { owner, uid } = await newAccount();
  const database = firestoreDatabase(owner.db, uid);
  const { id } = OWNER_RECORDS.quotes;
  await database.write('quotes', { id, rev: 2, record: OWNER_RECORDS.quotes }, stamp('a', 'w1'));
  await database.write('quotes', { id, rev: 3, record: null }, stamp('b', 'w2'));
  expect((await getDoc(owner.ref(`quotes/${id}`))).data()).toEqual({
    id,
    rev: 3,
    deleted: true,
    updatedAt: expect.anything(),
    lastWrites: { a: 'w1', b: 'w2' },
  });
  await database.write('quotes', { id, rev: 4, record: OWNER_RECORDS.quotes }, stamp('b', 'w3'));
});

test('a lapsed owner can still find out what became of a write', async () => {
  const { owner, uid } = await newAccount(null);
  const database = firestoreDatabase(owner.db, uid);
  expect(await database.read('expenses', 'e')).toMatchObject({ rev: 1, record: anExpense() });
  expect(await database.read('expenses', 'absent')).toMatchObject({ rev: 0, record: null });
});

test('a pull pages through records of one timestamp, and the next brings only what is new', async () => {
  const { owner, uid, seed } = await newAccount();
  const many = Array.from({ length: 450 }, (_, index) => anExpense({ id: `e${index}` }));
  await seed(Object.fromEntries(many.map((expense) => [`expenses/${expense.id}`, stored(expense)])));
  const database = firestoreDatabase(owner.db, uid);

  const first = watch(database, 0);
  await first.caughtUp();
  expect(first.pages[0].caughtUp).toBe(false);
  expect(new Set(first.ids()).size).toBe(451);

  const second = watch(database, first.pages.at(-1).newest);
  await second.caughtUp();
  expect(second.ids()).toEqual([]);
  await seed({ 'expenses/e7': stored(many[7], 2) });
  await expect.poll(second.ids, { timeout: 10_000 }).toEqual(['e7']);
});
