import { onRequest } from 'firebase-functions/https';
import { onMessagePublished } from 'firebase-functions/pubsub';
import * as z from 'zod';
import { signed } from '../adapters/stores/appleStore';
import type { Runtime, ServerServices } from '../services';
import { buyerOf, claimRef } from './claims';
import { settlePurchase } from './settlePurchase';

// A notification is never believed: it names a purchase, and the store is then asked about it.

const appleNotification = z.object({
  signedPayload: signed(
    z.object({
      data: z.object({
        signedTransactionInfo: signed(
          z.object({
            originalTransactionId: z.string(),
            appAccountToken: z.string().toLowerCase().optional(),
          }),
        ),
      }),
    }),
  ),
});

const namesPurchase = z.object({ purchaseToken: z.string() }).optional();
const googleNotification = z.object({
  subscriptionNotification: namesPurchase,
  voidedPurchaseNotification: namesPurchase,
});

export async function hearApple(services: ServerServices, body: unknown): Promise<void> {
  const named = appleNotification.safeParse(body).data?.signedPayload.data.signedTransactionInfo;
  if (!named) return;
  const { originalTransactionId: reference, appAccountToken } = named;
  // Anyone can post here, so only our own customers' purchases spend Apple's rate limit.
  const isOurs =
    (await claimRef(services.db, 'apple', reference).get()).exists ||
    (await buyerOf(services.db, appAccountToken));
  if (isOurs) await settlePurchase(services, { store: 'apple', reference });
}

export async function hearGoogle(services: ServerServices, message: unknown): Promise<void> {
  const { data } = googleNotification.safeParse(message);
  const named = data?.subscriptionNotification ?? data?.voidedPurchaseNotification;
  if (named) await settlePurchase(services, { store: 'google', reference: named.purchaseToken });
}

/** When either fails, its store sends the notification again. */
export function createNotificationFunctions({ services, options }: Runtime) {
  const size = { ...options, memory: '256MiB', timeoutSeconds: 60 } as const;
  return {
    appleNotifications: onRequest(size, async (request, response) => {
      await hearApple(services(), request.body);
      response.sendStatus(200);
    }),
    googleNotifications: onMessagePublished({ ...size, topic: 'play-billing', retry: true }, ({ data }) =>
      hearGoogle(services(), data.message.json),
    ),
  };
}
