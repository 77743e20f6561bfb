import { randomInt } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { preparePurchase, validatePurchase, type PurchaseProof } from '../../core/api/billing';
import { DAY_MS } from '../../core/calendar/days';
import { productIdOf } from '../../core/plans/products';
import { SINGLETON_ID } from '../../core/records/business';
import type { Plan } from '../../core/records/subscription';
import { testAccount } from '../harness/testAccount';
import { startAppleServer } from './appleServer';
import { startGoogleServer } from './googleServer';
import { appleSignInRevoker } from '../../functions/src/adapters/stores/appleSignIn';
import { appleStore } from '../../functions/src/adapters/stores/appleStore';
import { googleStore } from '../../functions/src/adapters/stores/googleStore';

interface Sale {
  reference?: string;
  plan?: Plan;
  endsInDays?: number;
  accountToken?: string;
}

const newReference = () => String(randomInt(2 ** 47));

/** The real store clients over local servers, for the length of one test. */
export async function openStores() {
  const [apple, google] = await Promise.all([startAppleServer(), startGoogleServer()]);
  onTestFinished(() => [apple, google].forEach((server) => server.close()));
  const services = {
    stores: { apple: appleStore(apple.settings), google: googleStore(google.settings) },
    revokeAppleSignIn: appleSignInRevoker(apple.settings),
  };
  const opened = Date.now();
  const inDays = (days: number) => opened + days * DAY_MS;

  async function customer() {
    const user = await testAccount({ plan: null, services });
    const email = `${user.uid}@example.com`;
    const providerData = [{ providerId: 'apple.com', uid: `subject-${user.uid}`, email }];
    await user.services.auth.importUsers([{ uid: user.uid, email, providerData }]);
    return {
      ...user,
      ...(await user.call(preparePurchase, {})),
      validate: async (proof: PurchaseProof | null) =>
        (await user.call(validatePurchase, { proof })).subscription,
      subscription: () => user.account.get('subscription', SINGLETON_ID),
    };
  }

  function sellOnApple(sale: Sale & { status?: number } = {}): PurchaseProof {
    const { reference = newReference(), plan = 'pro', endsInDays = 30, accountToken, status = 1 } = sale;
    const transaction = {
      productId: productIdOf(plan),
      expiresDate: inDays(endsInDays),
      appAccountToken: accountToken,
    };
    apple.production.set(reference, { status, transaction });
    return { store: 'apple', reference };
  }

  function sellOnGoogle(sale: Sale & { state?: string; replaces?: string } = {}): PurchaseProof {
    const {
      reference = newReference(),
      plan = 'pro',
      endsInDays = 30,
      accountToken,
      state = 'ACTIVE',
    } = sale;
    const subscription = {
      ...google.subscriptions.get(reference),
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      linkedPurchaseToken: sale.replaces,
      externalAccountIdentifiers: { obfuscatedExternalAccountId: accountToken },
      lineItems: [{ productId: productIdOf(plan), expiryTime: new Date(inDays(endsInDays)) }],
    };
    google.subscriptions.set(reference, subscription);
    return { store: 'google', reference };
  }

  return { apple, google, inDays, customer, sellOnApple, sellOnGoogle };
}
