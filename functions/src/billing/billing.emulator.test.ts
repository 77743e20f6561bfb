import { beforeEach, describe, expect, test } from 'vitest';
import * as z from 'zod';
import { validatePurchase } from '../../../core/api/billing';
import { chooseFirstNumber } from '../../../core/api/numbering';
import { sampleClient } from '../../../dev/accounts/samples';
import { openStores } from '../../../dev/stores/openStores';
import { hearApple, hearGoogle } from './notifications';
import { refreshEndingPeriods } from './refreshEndingPeriods';
import { settlePurchase } from './settlePurchase';

const ACKNOWLEDGED = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';

let apple, google, inDays, customer, sellOnApple, sellOnGoogle, user;
beforeEach(async () => {
  ({ apple, google, inDays, customer, sellOnApple, sellOnGoogle } = await openStores());
  user = await customer();
});

const paidAction = (who) => who.call(chooseFirstNumber, { series: 'Q', next: 5 });
const appleSays = async (type, { reference }, fields = {}) =>
  hearApple(user.services, await apple.notification(type, { originalTransactionId: reference, ...fields }));
const googleSays = ({ reference }, kind = 'subscriptionNotification') =>
  hearGoogle(user.services, { version: '1.0', [kind]: { purchaseToken: reference } });

describe('validation', () => {
  test('a valid purchase unlocks the account, reaches the app and is acknowledged', async () => {
    expect(z.uuid().safeParse(user.accountToken).success).toBe(true);
    await expect(paidAction(user)).rejects.toMatchObject({ code: 'planRequired' });

    const proof = sellOnGoogle({ accountToken: user.accountToken });
    const { changes } = await user.reply(validatePurchase, { proof, plan: 'business' });
    const record = { plan: 'pro', status: 'active', currentPeriodEnd: inDays(30), store: 'google' };
    expect(changes).toMatchObject([{ collection: 'subscription', record }]);
    expect(google.subscriptions.get(proof.reference).acknowledgementState).toBe(ACKNOWLEDGED);
    await paidAction(user);
    expect((await user.reply(validatePurchase, { proof })).changes).toEqual([]);
  });

  test('a refused or pending purchase changes nothing', async () => {
    const before = await user.validate(sellOnApple({ plan: 'essential' }));
    for (const proof of [{ store: 'apple', reference: '1' }, sellOnGoogle({ state: 'PENDING' })])
      await expect(user.validate(proof)).rejects.toMatchObject({ code: 'purchaseRefused' });
    expect(await user.subscription()).toEqual(before);
  });

  test('an outage grants nothing and revokes nothing', async () => {
    const held = sellOnApple({ plan: 'essential', endsInDays: 0.5 });
    const before = await user.validate(held);
    apple.failure = { status: 503 };
    for (const attempt of [
      () => user.validate(sellOnApple()),
      () => user.validate(null),
      () => appleSays('EXPIRED', held),
    ])
      await expect(attempt()).rejects.toMatchObject({ code: 'storeUnavailable' });
    await expect(refreshEndingPeriods(user.services)).rejects.toThrow();
    expect(await user.subscription()).toEqual(before);
  });

  test('an ended purchase in one store leaves a paid one in the other alone', async () => {
    await user.validate(sellOnGoogle({ plan: 'essential' }));
    const ended = sellOnApple({ plan: 'business', status: 2, endsInDays: -3 });
    expect(await user.validate(ended)).toMatchObject({ plan: 'essential', status: 'active' });
  });

  test('a slow, older answer does not undo a newer one', async () => {
    const proof = sellOnApple();
    await user.validate(proof);
    const stale = await user.services.stores.apple.lookUp(proof.reference);
    await user.validate(sellOnApple({ ...proof, status: 5 }));
    const earlier = { now: () => user.clock.now - 1000, stores: { apple: { lookUp: async () => stale } } };
    await settlePurchase({ ...user.services, ...earlier }, proof);
    expect(await user.subscription()).toMatchObject({ status: 'canceled' });
  });
});

describe('one purchase, one account', () => {
  test('it goes to the account that paid, whoever presents it', async () => {
    const other = await customer();
    const proof = sellOnApple({ accountToken: user.accountToken });
    await expect(other.validate(proof)).rejects.toMatchObject({ code: 'purchaseOwnedElsewhere' });
    expect(await other.subscription()).toBeNull();
    expect(await user.subscription()).toMatchObject({ status: 'active' });
  });

  test('of five accounts that restore it at once, one gets it', async () => {
    const users = await Promise.all(Array.from({ length: 5 }, customer));
    const proof = sellOnApple();
    const outcomes = await Promise.all(users.map((one) => one.validate(proof).catch(({ code }) => code)));
    expect(outcomes.filter((outcome) => outcome === 'purchaseOwnedElsewhere')).toHaveLength(4);
    expect((await Promise.all(users.map((one) => one.subscription()))).filter(Boolean)).toHaveLength(1);
  });

  test('paying again for another account takes it from the first', async () => {
    const other = await customer();
    const proof = sellOnApple({ accountToken: user.accountToken });
    await user.validate(proof);
    await other.validate(sellOnApple({ ...proof, plan: 'business', accountToken: other.accountToken }));
    await paidAction(other);
    await expect(paidAction(user)).rejects.toMatchObject({ code: 'planRequired' });
  });
});

describe('notifications', () => {
  test('Apple’s follow a renewal, a change of plan, grace and a refund', async () => {
    const proof = sellOnApple({ accountToken: user.accountToken });
    await appleSays('SUBSCRIBED', proof, { appAccountToken: user.accountToken });
    expect(await user.subscription()).toMatchObject({ plan: 'pro', status: 'active' });

    for (const [type, sale, expected] of [
      ['DID_RENEW', { endsInDays: 60 }, { currentPeriodEnd: inDays(60) }],
      ['DID_CHANGE_RENEWAL_PREF', { plan: 'business' }, { plan: 'business' }],
      ['DID_FAIL_TO_RENEW', { status: 4 }, { status: 'active' }],
      ['GRACE_PERIOD_EXPIRED', { status: 3 }, { status: 'past_due' }],
      ['REFUND', { status: 5 }, { status: 'canceled' }],
    ]) {
      await appleSays(type, sellOnApple({ ...proof, ...sale }));
      expect(await user.subscription()).toMatchObject(expected);
    }
    await expect(paidAction(user)).rejects.toMatchObject({ code: 'planRequired' });
  });

  test('what one says is never believed, and those about nobody cost no look-up', async () => {
    for (const body of [undefined, {}, { signedPayload: 'text' }]) await hearApple(user.services, body);
    await hearGoogle(user.services, { testNotification: {} });
    await appleSays('SUBSCRIBED', sellOnApple());
    expect(apple.lookUps).toBe(0);

    const proof = sellOnApple();
    const before = await user.validate(proof);
    await appleSays('REFUND', proof, { productId: 'cordeau_business_monthly' });
    expect(await user.subscription()).toEqual(before);
  });

  test('Google’s grant a payment that ends while the app is closed, and take back a refund', async () => {
    const proof = sellOnGoogle({ accountToken: user.accountToken });
    await googleSays(proof);
    expect(await user.subscription()).toMatchObject({ status: 'active' });
    await googleSays(sellOnGoogle({ ...proof, state: 'EXPIRED' }), 'voidedPurchaseNotification');
    expect(await user.subscription()).toMatchObject({ status: 'canceled' });
  });

  test('a downgrade retires the old purchase for good, and deletes nothing', async () => {
    const old = sellOnGoogle({ plan: 'business' });
    await user.validate(old);
    await user.put('clients', ...Array.from({ length: 101 }, () => sampleClient()));
    await user.validate(sellOnGoogle({ plan: 'essential', replaces: old.reference }));
    await googleSays(old);
    expect(await user.validate(null)).toMatchObject({ plan: 'essential' });
    expect(await user.account.count('clients')).toBe(101);
  });
});

describe('the daily job', () => {
  test('asks about periods that are ending, and one store’s outage stops no other', async () => {
    const [onGoogle, midPeriod] = [await customer(), await customer()];
    const [ending, distant] = [sellOnGoogle({ endsInDays: 0.5 }), sellOnGoogle()];
    await user.validate(sellOnApple({ endsInDays: 0.1 }));
    await onGoogle.validate(ending);
    await midPeriod.validate(distant);
    await midPeriod.validate(null);
    for (const proof of [ending, distant]) sellOnGoogle({ ...proof, endsInDays: 60 });

    apple.failure = { status: 500 };
    await expect(refreshEndingPeriods(midPeriod.services)).rejects.toThrow();
    expect(await onGoogle.subscription()).toMatchObject({ currentPeriodEnd: inDays(60) });
    expect(await midPeriod.subscription()).toMatchObject({ currentPeriodEnd: inDays(30) });
  });

  test('acknowledges a purchase that could not be at the time', async () => {
    const proof = sellOnGoogle();
    google.failures.POST = 503;
    expect(await user.validate(proof)).toMatchObject({ status: 'active' });
    google.failures = {};
    await refreshEndingPeriods(user.services);
    expect(google.subscriptions.get(proof.reference).acknowledgementState).toBe(ACKNOWLEDGED);
  });
});
