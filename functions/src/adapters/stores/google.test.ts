import { afterEach, beforeEach, expect, test } from 'vitest';
import { startGoogleServer } from '../../../../dev/stores/googleServer';
import { googleStore } from './googleStore';

const TOKEN = 'abcdefghijklmnopqrstuvwx.AO-J1Oz_9-example';
const expiryTime = '2027-03-01T10:00:00.045123456Z';
const OUTAGE = { code: 'storeUnavailable' };
const item = { productId: 'cordeau_pro_monthly', expiryTime, autoRenewingPlan: { autoRenewEnabled: true } };

let google;
beforeEach(async () => void (google = await startGoogleServer()));
afterEach(() => google.close());
const lookUp = (token = TOKEN, settings = {}) =>
  googleStore({ ...google.settings, ...settings }).lookUp(token);
const sell = (state, fields = {}) =>
  google.subscriptions.set(TOKEN, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [item],
    ...fields,
  });

test('an active subscription is read, and acknowledged once', async () => {
  sell('ACTIVE', {
    linkedPurchaseToken: 'old',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: 'buyer' },
  });
  const { acknowledge, ...purchase } = await lookUp();
  expect(purchase).toEqual({
    id: TOKEN,
    plan: 'pro',
    status: 'active',
    currentPeriodEnd: Date.parse('2027-03-01T10:00:00.045Z'),
    renews: true,
    accountToken: 'buyer',
    replaces: 'old',
  });
  await acknowledge();
  expect(await lookUp()).toEqual(purchase);
});

test.each([
  ['ACTIVE', { offerPhase: { freeTrial: {} } }, { status: 'trialing' }],
  ['CANCELED', { autoRenewingPlan: {} }, { status: 'active', renews: false }],
  ['IN_GRACE_PERIOD', {}, { status: 'active' }],
  ['ON_HOLD', { offerPhase: { freeTrial: {} } }, { status: 'past_due' }],
  ['PAUSED', {}, { status: 'past_due' }],
  ['EXPIRED', {}, { status: 'canceled' }],
])('%s with %j', async (state, fields, expected) => {
  sell(state, { lineItems: [{ ...item, ...fields }] });
  expect(await lookUp()).toMatchObject(expected);
});

test('a deferred downgrade keeps the plan that is paid for', async () => {
  const next = { productId: 'cordeau_essential_monthly', autoRenewingPlan: { autoRenewEnabled: true } };
  sell('ACTIVE', { lineItems: [next, { ...item, autoRenewingPlan: {} }] });
  expect(await lookUp()).toMatchObject({ plan: 'pro', renews: true });
});

test('subscribing again from the Play Store keeps the account', async () => {
  const expiredExternalAccountIdentifiers = { obfuscatedExternalAccountId: 'buyer' };
  sell('ACTIVE', { outOfAppPurchaseContext: { expiredExternalAccountIdentifiers } });
  expect(await lookUp()).toMatchObject({ accountToken: 'buyer' });
});

test('unknown, malformed, unpaid and long-gone purchases are refused, as is another product', async () => {
  expect(await lookUp()).toBeNull();
  sell('ACTIVE');
  expect(await lookUp(`${TOKEN}?again`)).toBeNull();
  sell('PENDING');
  expect(await lookUp()).toBeNull();
  sell('ACTIVE', { lineItems: [{ ...item, productId: 'other' }] });
  expect(await lookUp()).toBeNull();
  google.failures.GET = 410;
  expect(await lookUp()).toBeNull();
});

test.each([403, 429, 500, 503])('%i is an outage, not a refusal', async (status) => {
  google.failures.GET = status;
  await expect(lookUp()).rejects.toMatchObject(OUTAGE);
});

test('so are our own wrong credentials and a state that Google adds later', async () => {
  sell('ACTIVE');
  await expect(lookUp(TOKEN, { accessToken: async () => 'stale' })).rejects.toMatchObject(OUTAGE);
  sell('SOMETHING_NEW');
  await expect(lookUp()).rejects.toMatchObject(OUTAGE);
});
