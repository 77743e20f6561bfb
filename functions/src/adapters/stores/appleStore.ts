import { decodeJwt } from 'jose';
import * as z from 'zod';
import { planOfProduct } from '../../../../core/plans/products';
import type { AppStore, Purchase } from '../../billing/services';
import { signAppleToken, type AppleKey } from './appleToken';
import { asOutage, bearer, request, succeeded } from './askStore';

/** App Review and TestFlight buy in the sandbox with the release build, so it is asked after production. */
const ENVIRONMENTS = ['https://api.storekit.apple.com', 'https://api.storekit-sandbox.apple.com'];

const STATUS = { active: 1, expired: 2, billingRetry: 3, grace: 4, revoked: 5 } as const;

/** An invalid transaction id, or one that is not found. Apple's other errors call for a retry. */
const UNKNOWN_PURCHASE = z.object({ errorCode: z.literal([4000006, 4000008, 4040001, 4040005, 4040010]) });

/** The signature goes unchecked: what grants a plan is read straight from Apple's server, over TLS. */
export const signed = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((token) => (z.jwt().safeParse(token).success ? decodeJwt(String(token)) : null), schema);

const subscriptionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.enum(STATUS),
  signedTransactionInfo: signed(
    z.object({
      productId: z.string(),
      expiresDate: z.number(),
      revocationDate: z.number().optional(),
      appAccountToken: z.string().optional(),
      offerDiscountType: z.string().optional(),
    }),
  ),
  signedRenewalInfo: signed(
    z.object({ autoRenewStatus: z.number(), gracePeriodExpiresDate: z.number().optional() }),
  ),
});
type AppleSubscription = z.infer<typeof subscriptionSchema>;

const statusesSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(subscriptionSchema) })),
});

function statusOf({ status, signedTransactionInfo }: AppleSubscription): Purchase['status'] {
  if (status === STATUS.active)
    return signedTransactionInfo.offerDiscountType === 'FREE_TRIAL' ? 'trialing' : 'active';
  if (status === STATUS.grace) return 'active';
  return status === STATUS.billingRetry ? 'past_due' : 'canceled';
}

function purchasesIn(subscription: AppleSubscription): Purchase[] {
  const { signedTransactionInfo: transaction, signedRenewalInfo: renewal } = subscription;
  const plan = planOfProduct(transaction.productId);
  if (!plan) return [];
  const status = statusOf(subscription);
  const graceEnd = subscription.status === STATUS.grace ? renewal.gracePeriodExpiresDate : undefined;
  return [
    {
      id: subscription.originalTransactionId,
      plan,
      status,
      currentPeriodEnd: transaction.revocationDate ?? graceEnd ?? transaction.expiresDate,
      renews: status !== 'canceled' && renewal.autoRenewStatus === 1,
      accountToken: transaction.appAccountToken?.toLowerCase() || null,
      replaces: null,
    },
  ];
}

interface AppleStoreSettings {
  bundleId: string;
  issuerId: string;
  key: AppleKey;
  environments?: string[];
}

/** The App Store Server API's Get All Subscription Statuses. */
export function appleStore(settings: AppleStoreSettings): AppStore {
  const { bundleId, issuerId, key, environments = ENVIRONMENTS } = settings;

  async function lookUpIn(environment: string, transactionId: string): Promise<Purchase | null> {
    const token = await signAppleToken(key, { iss: issuerId, aud: 'appstoreconnect-v1', bid: bundleId });
    const response = await request(`${environment}/inApps/v1/subscriptions/${transactionId}`, {
      headers: bearer(token),
    });
    const body: unknown = await response.json().catch(() => null);
    if (UNKNOWN_PURCHASE.safeParse(body).success) return null;
    succeeded(response);
    const purchases = statusesSchema
      .parse(body)
      .data.flatMap((group) => group.lastTransactions.flatMap(purchasesIn));
    return purchases.find(({ id }) => id === transactionId) ?? purchases[0] ?? null;
  }

  return {
    async lookUp(transactionId) {
      if (!/^\d+$/.test(transactionId)) return null;
      const failures: unknown[] = [];
      for (const environment of environments) {
        const purchase = await lookUpIn(environment, transactionId).catch(
          (error) => void failures.push(error),
        );
        if (purchase) return purchase;
      }
      return failures.length > 0 ? asOutage(failures[0]) : null;
    },
  };
}
