import { beforeEach, expect, test, vi } from 'vitest';
import { deleteAccount, registerUser } from '../../../core/api/accounts';
import { preparePurchase } from '../../../core/api/billing';
import { DAY_MS } from '../../../core/calendar/days';
import { sampleClient } from '../../../dev/accounts/samples';
import { openStores } from '../../../dev/stores/openStores';
import { finishDeletions } from './deletion';

const PREFERENCES = { locale: 'fr', theme: 'system' };
const WITHOUT_APPLE = { appleAuthorizationCode: null };

let stores;
beforeEach(async () => void (stores = await openStores()));

async function busyAccount() {
  const user = await stores.customer();
  const proof = stores.sellOnApple({ accountToken: user.accountToken });
  await user.call(registerUser, PREFERENCES);
  await user.validate(proof);
  await user.put('clients', sampleClient());
  await user.media.put('photo_large', new Uint8Array(1_500_000), 'image/jpeg');
  return { ...user, proof };
}

/** Looks through every top-level collection, so that one added later and forgotten fails these tests. */
async function tracesOf({ uid, account, services: { db, auth } }) {
  const traces = (await account.root.listCollections()).map(({ id }) => id);
  for (const collection of await db.listCollections()) {
    const [named, mentioned] = await Promise.all([
      collection.doc(uid).get(),
      collection.where('uid', '==', uid).get(),
    ]);
    if (named.exists || !mentioned.empty) traces.push(collection.id);
  }
  if ((await auth.getUsers([{ uid }])).users.length > 0) traces.push('sign-in');
  return traces;
}

test('the User record holds the provider’s subject, and a second phone leaves its preferences alone', async () => {
  const { uid, call, account } = await stores.customer();
  await call(registerUser, { ...PREFERENCES, role: 'admin', email: 'other@example.com' });
  await call(registerUser, { locale: 'en', theme: 'dark' });
  expect((await account.root.get()).data()).toEqual({
    ...PREFERENCES,
    id: uid,
    providerSubject: `subject-${uid}`,
    email: `${uid}@example.com`,
    createdAt: expect.toSatisfy((instant) => Math.abs(Date.now() - instant) < DAY_MS),
  });
});

test('deleting removes everything of one account and nothing of another', async () => {
  const [user, other] = await Promise.all([busyAccount(), busyAccount()]);
  const before = await tracesOf(other);
  expect(before).toEqual(expect.arrayContaining(['users', 'mediaChunks', 'purchaseClaims', 'sign-in']));

  stores.apple.authorizationCodes.add('code');
  await user.call(deleteAccount, { appleAuthorizationCode: 'code' });
  expect(await tracesOf(user)).toEqual(['deletedAccounts', 'deletions']);
  expect(stores.apple.revokedTokens).toEqual(['refresh-code']);
  expect(await tracesOf(other)).toEqual(before);
});

test('a retry succeeds, even though Apple refuses its used code', async () => {
  const user = await busyAccount();
  await user.call(deleteAccount, WITHOUT_APPLE);
  await expect(user.call(deleteAccount, { appleAuthorizationCode: 'used' })).resolves.toBeNull();
});

test('the daily job finishes an interrupted deletion, then keeps only the notice for other phones', async () => {
  const user = await busyAccount();
  vi.spyOn(user.services.db, 'recursiveDelete').mockRejectedValueOnce(new Error('interrupted'));
  await expect(user.call(deleteAccount, WITHOUT_APPLE)).rejects.toMatchObject({ code: 'internal' });
  expect(await tracesOf(user)).toContain('clients');

  await finishDeletions(user.services);
  expect(await tracesOf(user)).toEqual(['deletedAccounts', 'deletions']);

  await user.put('clients', sampleClient());
  user.clock.now += DAY_MS;
  await finishDeletions(user.services);
  expect(await tracesOf(user)).toEqual(['deletedAccounts']);
});

test('another phone cannot bring the account back, and its purchase can be restored to a new one', async () => {
  const user = await busyAccount();
  await user.call(deleteAccount, WITHOUT_APPLE);
  for (const attempt of [
    () => user.call(registerUser, PREFERENCES),
    () => user.call(preparePurchase, {}),
    () => user.validate(user.proof),
  ])
    await expect(attempt()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await tracesOf(user)).toEqual(['deletedAccounts', 'deletions']);

  const returning = await stores.customer();
  expect(await returning.validate(user.proof)).toMatchObject({ status: 'active' });
});
