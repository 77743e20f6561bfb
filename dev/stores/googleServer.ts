import express from 'express';
import { APP_ID } from '../../core/plans/products';
import { listen } from './listen';

interface GoogleSubscription {
  acknowledgementState?: string;
  lineItems: { productId: string }[];
}

const ACCESS_TOKEN = 'service-account-token';
const PURCHASES = `/androidpublisher/v3/applications/${APP_ID}/purchases`;

/** The Play Developer API's subscriptions, as Google documents them. */
export async function startGoogleServer() {
  const state = {
    subscriptions: new Map<string, GoogleSubscription>(),
    /** The status that each HTTP method answers with in place of the records. */
    failures: {} as Record<string, number | undefined>,
  };

  const app = express();
  app.use((request, response, next) => {
    const code =
      request.get('authorization') === `Bearer ${ACCESS_TOKEN}` ? state.failures[request.method] : 401;
    return code ? response.status(code).json({ error: { code } }) : next();
  });
  app.get(`${PURCHASES}/subscriptionsv2/tokens/:token`, ({ params }, response) => {
    const found = state.subscriptions.get(params.token);
    if (!found) return response.status(400).json({ error: { code: 400, message: 'Invalid Value' } });
    return response.json({
      kind: 'androidpublisher#subscriptionPurchaseV2',
      acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
      ...found,
    });
  });
  app.post<{ product: string; token: string }>(
    `${PURCHASES}/subscriptions/:product/tokens/:token\\:acknowledge`,
    ({ params }, response) => {
      const found = state.subscriptions.get(params.token);
      if (!found?.lineItems.some(({ productId }) => productId === params.product))
        return response.sendStatus(400);
      found.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      return response.sendStatus(204);
    },
  );

  const { url, close } = await listen(app);
  return Object.assign(state, {
    close,
    settings: { url, packageName: APP_ID, accessToken: async () => ACCESS_TOKEN },
  });
}
