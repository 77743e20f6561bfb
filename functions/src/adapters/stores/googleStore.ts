import * as z from 'zod';
import { planOfProduct } from '../../../../core/plans/products';
import type { AppStore, Purchase } from '../../billing/services';
import { asOutage, bearer, request, succeeded } from './askStore';

const PLAY_API = 'https://androidpublisher.googleapis.com';

/** A token that is malformed, unknown, or expired for more than 60 days. */
const UNKNOWN_PURCHASE = [400, 404, 410];

/** Google's "canceled" is paid up until its expiry. A payment that is pending or was abandoned is no purchase. */
const STATUSES = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_ON_HOLD: 'past_due',
  SUBSCRIPTION_STATE_PAUSED: 'past_due',
  SUBSCRIPTION_STATE_EXPIRED: 'canceled',
  SUBSCRIPTION_STATE_PENDING: null,
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: null,
} satisfies Record<string, Purchase['status'] | null>;

const accountSchema = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

const subscriptionSchema = z.object({
  subscriptionState: z.enum(Object.keys(STATUSES) as (keyof typeof STATUSES)[]),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: accountSchema,
  /** Set when a lapsed user subscribes again from the Play Store itself. */
  outOfAppPurchaseContext: z.object({ expiredExternalAccountIdentifiers: accountSchema }).optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime({ offset: true }).transform(Date.parse).default(0),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
      offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
    }),
  ),
});

interface GoogleStoreSettings {
  packageName: string;
  accessToken(): Promise<string>;
  url?: string;
}

/** The functions' own service account, which the Play Console must list as a user. */
export function playAccessToken(): GoogleStoreSettings['accessToken'] {
  let auth: import('google-auth-library').GoogleAuth | undefined;
  return async () => {
    const { GoogleAuth } = await import('google-auth-library');
    auth ??= new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
    return (await auth.getAccessToken()) ?? '';
  };
}

/** The Play Developer API's `purchases.subscriptionsv2.get` and `purchases.subscriptions.acknowledge`. */
export function googleStore({ packageName, accessToken, url = PLAY_API }: GoogleStoreSettings): AppStore {
  const ask = async (method: 'GET' | 'POST', path: string) =>
    request(`${url}/androidpublisher/v3/applications/${packageName}/purchases/${path}`, {
      method,
      headers: bearer(await accessToken()),
    });

  async function lookUp(token: string): Promise<Purchase | null> {
    if (!/^\w[\w.-]*$/.test(token)) return null;
    const response = await ask('GET', `subscriptionsv2/tokens/${token}`);
    if (UNKNOWN_PURCHASE.includes(response.status)) return null;
    const { lineItems, ...subscription } = subscriptionSchema.parse(await succeeded(response).json());

    // A deferred downgrade lists both plans, and the next one has no expiry until it starts.
    const [current] = lineItems.toSorted((a, b) => b.expiryTime - a.expiryTime);
    const status = STATUSES[subscription.subscriptionState];
    const plan = current && planOfProduct(current.productId);
    if (!status || !plan) return null;

    const account =
      subscription.externalAccountIdentifiers ??
      subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
    const isActive = status === 'active';
    const acknowledge = async () => {
      await ask('POST', `subscriptions/${current.productId}/tokens/${token}:acknowledge`)
        .then(succeeded)
        .catch(asOutage);
    };
    return {
      id: token,
      plan,
      status: isActive && current.offerPhase?.freeTrial ? 'trialing' : status,
      currentPeriodEnd: current.expiryTime,
      renews: lineItems.some((item) => item.autoRenewingPlan?.autoRenewEnabled),
      accountToken: account?.obfuscatedExternalAccountId ?? null,
      replaces: subscription.linkedPurchaseToken ?? null,
      ...(isActive &&
        subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING' && { acknowledge }),
    };
  }

  return { lookUp: (token) => lookUp(token).catch(asOutage) };
}
