import { assertFails } from '@firebase/rules-unit-testing';
import { writeBatch } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { LIMITS } from '../core/limits';
import { firestoreDatabase } from '../src/services/platform/database';
import { newAccount, OWNER_RECORDS, stored, tombstone } from './testing/accounts';

const TALLY = 'tallies/catalogItems';
const STAMP = { deviceId: 'phone', writeId: 'write' };
const item = (id) => ({ ...OWNER_RECORDS.catalogItems, id });

async function catalogueWithRoomFor(items) {
  const { owner, seed, uid } = await newAccount();
  await seed({ [TALLY]: { count: LIMITS.catalogItems - items, itemId: 'earlier' } });
  const { write } = firestoreDatabase(owner.db, uid);
  return {
    owner,
    add: (id, rev = 1) => write('catalogItems', { id, rev, record: item(id) }, STAMP, 1),
    remove: (id) => write('catalogItems', { id, rev: 2, record: null }, STAMP, -1),
  };
}

test('the 5,000th item is stored, the next is refused, and a deletion frees a place', async () => {
  const { add, remove } = await catalogueWithRoomFor(1);
  await add('last');
  await expect(add('extra')).rejects.toThrow('forbidden');
  await remove('last');
  await add('extra');
  await expect(add('last', 3)).rejects.toThrow('forbidden');
});

test('items that are added at the same time are all counted', async () => {
  const { add } = await catalogueWithRoomFor(6);
  await Promise.all([...'abcdef'].map((id) => add(id)));
  await expect(add('extra')).rejects.toThrow('forbidden');
});

test('no item is added uncounted, and the tally moves only with an item', async () => {
  const { owner, add } = await catalogueWithRoomFor(3);
  await assertFails(owner.set('catalogItems/a', stored(item('a'))));
  await add('a');
  await assertFails(owner.set(TALLY, { count: 0, itemId: 'a' }));
  await owner.set('catalogItems/a', tombstone('a', 2));
  await assertFails(owner.set('catalogItems/a', stored(item('a'), 3)));

  const twoForOne = writeBatch(owner.db).set(owner.ref(TALLY), {
    count: LIMITS.catalogItems - 1,
    itemId: 'b',
  });
  for (const id of 'bc') twoForOne.set(owner.ref(`catalogItems/${id}`), stored(item(id)));
  await assertFails(twoForOne.commit());
});
