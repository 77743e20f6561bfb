import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { describe, test } from 'vitest';
import { COLLECTION_NAMES } from '../core/records/collections';
import { sampleSubscription } from '../dev/accounts/samples';
import { firestoreDatabase } from '../src/services/platform/database';
import { newAccount, OWNER_RECORDS, stored, tombstone } from './testing/accounts';

const LAPSED_PLANS = [
  null,
  { status: 'canceled' },
  { status: 'past_due' },
  { currentPeriodEnd: Date.now() - 1000 },
];

describe.each(COLLECTION_NAMES)('%s', (name) => {
  const record = OWNER_RECORDS[name] ?? { id: 'one' };
  const path = `${name}/${record.id}`;

  test('is read by its owner, even lapsed, and by nobody else', async () => {
    const { owner, signedOut, as, seed } = await newAccount({ status: 'canceled' });
    await seed({ [path]: stored(record) });
    await assertSucceeds(getDocs(owner.ref(path).parent));
    for (const other of [as('stranger'), signedOut]) {
      await assertFails(getDoc(other.ref(path)));
      await assertFails(getDocs(other.ref(path).parent));
    }
    await assertFails(getDocs(collectionGroup(owner.db, name)));
  });

  test('is written by no stranger, even a subscriber, and erased by nobody', async () => {
    const [{ owner, signedOut, as, seed }, subscriber] = await Promise.all([newAccount(), newAccount()]);
    await seed({ [path]: stored(record) });
    for (const other of [as(subscriber.uid), signedOut]) {
      await assertFails(other.set(path, stored(record, 2)));
      await assertFails(other.set(`${name}/new`, stored({ ...record, id: 'new' })));
      await assertFails(other.set(path, tombstone(record.id, 2)));
      await assertFails(deleteDoc(other.ref(path)));
    }
    await assertFails(deleteDoc(owner.ref(path)));
  });

  test('is not written by an owner whose plan has lapsed', async () => {
    for (const { owner } of await Promise.all(LAPSED_PLANS.map((plan) => newAccount(plan)))) {
      await assertFails(owner.set(path, stored(record, name in OWNER_RECORDS ? 2 : 1)));
    }
  });

  test(name in OWNER_RECORDS ? 'is edited by its owner' : 'is written only by the server', async () => {
    const { owner, seed, uid } = await newAccount({ status: 'trialing' });
    await seed({ [path]: stored(record) });
    const editing = name in OWNER_RECORDS ? assertSucceeds : assertFails;
    const addingOrRemoving = ['catalogItems', 'quotes', 'expenses'].includes(name)
      ? assertSucceeds
      : assertFails;
    await editing(owner.set(path, stored(record, 2)));
    const added = { id: 'new', rev: 1, record: { ...record, id: 'new' } };
    const database = firestoreDatabase(owner.db, uid);
    await addingOrRemoving(
      database
        .write(name, added, { deviceId: 'a', writeId: 'w' }, 1)
        .catch(({ cause }) => Promise.reject(cause)),
    );
    await addingOrRemoving(owner.set(path, tombstone(record.id, name in OWNER_RECORDS ? 3 : 2)));
  });
});

test('nobody grants themselves a plan or resets their usage', async () => {
  const [unsubscribed, essential] = await Promise.all([newAccount(null), newAccount({ plan: 'essential' })]);
  const business = sampleSubscription({ plan: 'business' });
  await assertFails(unsubscribed.owner.set('subscription/current', stored(business)));
  await assertFails(essential.owner.set('subscription/current', stored(business, 2)));

  await essential.seed({ 'usage/2027-01': stored({ id: '2027-01', aiQuotes: 30, receiptScans: 30 }) });
  await assertFails(updateDoc(essential.owner.ref('usage/2027-01'), { receiptScans: 0 }));
});

test('the owner, even lapsed, changes only the language and theme of their user record', async () => {
  const { owner, signedOut, as } = await newAccount(null);
  await assertSucceeds(getDoc(owner.ref()));
  await assertSucceeds(updateDoc(owner.ref(), { locale: 'en', theme: 'dark' }));
  const refused = {
    role: 'admin',
    plan: 'pro',
    email: 'x@example.com',
    providerSubject: 'x',
    createdAt: 2,
    id: 'x',
  };
  for (const [field, value] of Object.entries({ ...refused, locale: 'de', theme: 'pink' })) {
    await assertFails(updateDoc(owner.ref(), { [field]: value }));
  }
  await assertFails(deleteDoc(owner.ref()));
  await assertFails(getDocs(collection(owner.db, 'users')));
  await assertFails(setDoc(doc(as('newcomer').db, 'users/newcomer'), { locale: 'en', theme: 'dark' }));
  for (const other of [as('stranger'), signedOut]) {
    await assertFails(getDoc(other.ref()));
    await assertFails(updateDoc(other.ref(), { theme: 'light' }));
  }
});

test('media and the server’s own records are closed, to the owner too', async () => {
  const { owner, uid } = await newAccount();
  const own = ['media/receipt_a', 'mediaChunks/a', 'generations/a', 'requests/a', 'server/turn'];
  for (const path of [
    ...own.map((end) => `users/${uid}/${end}`),
    'publicLinks/a',
    'purchases/a',
    `roles/${uid}`,
  ]) {
    await assertFails(getDoc(doc(owner.db, path)));
    await assertFails(setDoc(doc(owner.db, path), { uid }));
  }
});

test('anyone who has an account’s id may ask if it was deleted, but nobody lists or writes those notices', async () => {
  const { owner, signedOut, uid } = await newAccount();
  await assertSucceeds(getDoc(doc(signedOut.db, 'deletedAccounts', uid)));
  await assertFails(getDocs(collection(owner.db, 'deletedAccounts')));
  await assertFails(setDoc(doc(owner.db, 'deletedAccounts', uid), {}));
});
