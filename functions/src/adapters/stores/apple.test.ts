import { afterEach, beforeEach, expect, test } from 'vitest';
import { startAppleServer } from '../../../../dev/stores/appleServer';
import { appleSignInRevoker } from './appleSignIn';
import { appleStore } from './appleStore';

const ID = '2000000123456789';
const END = Date.parse('2027-03-01T10:00:00Z');
const OUTAGE = { code: 'storeUnavailable' };
const transaction = { productId: 'cordeau_pro_monthly', expiresDate: END };

let apple;
beforeEach(async () => void (apple = await startAppleServer()));
afterEach(() => apple.close());
const lookUp = (reference = ID, settings = {}) =>
  appleStore({ ...apple.settings, ...settings }).lookUp(reference);

test('an active subscription is read with its plan, period and account', async () => {
  const appAccountToken = '7E3FB20B-4CDB-47CC-936D-99D65F608138';
  apple.production.set(ID, { status: 1, transaction: { ...transaction, appAccountToken } });
  expect(await lookUp()).toEqual({
    id: ID,
    plan: 'pro',
    status: 'active',
    currentPeriodEnd: END,
    renews: true,
    accountToken: appAccountToken.toLowerCase(),
    replaces: null,
  });
});

test.each([
  ['a free trial', 1, { offerDiscountType: 'FREE_TRIAL' }, {}, { status: 'trialing' }],
  ['cancelled but paid up', 1, {}, { autoRenewStatus: 0 }, { status: 'active', renews: false }],
  ['a downgrade to come', 1, {}, { autoRenewProductId: 'cordeau_essential_monthly' }, { plan: 'pro' }],
  ['expired', 2, {}, {}, { status: 'canceled', renews: false }],
  [
    'billing retry',
    3,
    {},
    { gracePeriodExpiresDate: END + 5 },
    { status: 'past_due', currentPeriodEnd: END },
  ],
  ['grace', 4, {}, { gracePeriodExpiresDate: END + 5 }, { status: 'active', currentPeriodEnd: END + 5 }],
  ['refunded', 5, { revocationDate: END - 5 }, {}, { status: 'canceled', currentPeriodEnd: END - 5 }],
])('%s', async (_, status, fields, renewal, expected) => {
  apple.production.set(ID, { status, transaction: { ...transaction, ...fields }, renewal });
  expect(await lookUp()).toMatchObject(expected);
});

test('an unknown purchase, another product and a malformed id are refused', async () => {
  expect(await lookUp('not/an/id')).toBeNull();
  expect(apple.lookUps).toBe(0);
  expect(await lookUp()).toBeNull();
  apple.production.set(ID, { status: 1, transaction: { ...transaction, productId: 'other' } });
  expect(await lookUp()).toBeNull();
});

test('App Review’s sandbox purchase is found, even before production knows the app', async () => {
  apple.sandbox.set(ID, { status: 1, transaction });
  expect(await lookUp()).toMatchObject({ status: 'active' });
  apple.failure = { status: 401 };
  expect(await lookUp()).toMatchObject({ status: 'active' });
});

test.each([
  { status: 500 },
  { status: 429, body: { errorCode: 4290000 } },
  { status: 404, body: { errorCode: 4040006 } },
  { status: 200, body: { maintenance: true } },
])('%j is an outage, not a refusal', async (failure) => {
  apple.failure = failure;
  await expect(lookUp()).rejects.toMatchObject(OUTAGE);
});

test('so are our own wrong key and a server that is down', async () => {
  await expect(lookUp(ID, { issuerId: 'mistyped' })).rejects.toMatchObject(OUTAGE);
  apple.close();
  await expect(lookUp()).rejects.toMatchObject(OUTAGE);
});

test('Sign in with Apple is revoked with the token that the code buys, once', async () => {
  apple.authorizationCodes.add('code');
  await appleSignInRevoker(apple.settings)('code');
  expect(apple.revokedTokens).toEqual(['refresh-code']);
  await expect(appleSignInRevoker(apple.settings)('code')).rejects.toThrow('400');
});
