import { generateKeyPairSync } from 'node:crypto';
import express from 'express';
import { jwtVerify, SignJWT, type JWTPayload, type JWTVerifyOptions } from 'jose';
import { APP_ID } from '../../core/plans/products';
import { listen } from './listen';

interface AppleSubscription {
  status: number;
  transaction: JWTPayload;
  renewal?: JWTPayload;
}

const newKeys = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** The App Store Server API and Sign in with Apple, as Apple documents them. */
export async function startAppleServer() {
  const [ours, apples] = [newKeys(), newKeys()];
  const key = { id: 'KEY1234567', pem: String(ours.privateKey.export({ type: 'pkcs8', format: 'pem' })) };
  const account = { bundleId: APP_ID, issuerId: 'issuer', teamId: 'TEAM123456', key };
  const state = {
    production: new Map<string, AppleSubscription>(),
    sandbox: new Map<string, AppleSubscription>(),
    /** What production answers in place of its records. */
    failure: null as { status: number; body?: object } | null,
    lookUps: 0,
    authorizationCodes: new Set<string>(),
    revokedTokens: [] as string[],
  };

  const sign = (payload: JWTPayload) =>
    new SignJWT(payload).setProtectedHeader({ alg: 'ES256' }).sign(apples.privateKey);
  const claimsIn = (token: string, expected: JWTVerifyOptions) =>
    jwtVerify(token, ours.publicKey, { ...expected, maxTokenAge: '1h', requiredClaims: ['exp'] }).then(
      ({ payload, protectedHeader }) => (protectedHeader.kid === key.id ? payload : null),
      () => null,
    );

  const app = express();
  for (const environment of ['production', 'sandbox'] as const) {
    app.get(`/${environment}/inApps/v1/subscriptions/:id`, async (request, response) => {
      state.lookUps += 1;
      const token = request.get('authorization')?.replace('Bearer ', '') ?? '';
      const claims = await claimsIn(token, {
        issuer: account.issuerId,
        audience: 'appstoreconnect-v1',
        typ: 'JWT',
      });
      if (claims?.bid !== APP_ID) return response.status(401).send('Unauthenticated');
      if (state.failure && environment === 'production')
        return response.status(state.failure.status).send(state.failure.body);

      const originalTransactionId = String(request.params.id);
      const found = state[environment].get(originalTransactionId);
      if (!found)
        return response.status(404).json({ errorCode: 4040010, errorMessage: 'Transaction id not found.' });
      const last = {
        originalTransactionId,
        status: found.status,
        signedTransactionInfo: await sign({ originalTransactionId, bundleId: APP_ID, ...found.transaction }),
        signedRenewalInfo: await sign({ originalTransactionId, autoRenewStatus: 1, ...found.renewal }),
      };
      return response.json({
        bundleId: APP_ID,
        data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [last] }],
      });
    });
  }

  app.post('/auth/:step', express.urlencoded(), async ({ body, params }, response) => {
    const expected = { issuer: account.teamId, audience: 'https://appleid.apple.com', subject: APP_ID };
    if (body.client_id !== APP_ID || !(await claimsIn(body.client_secret, expected)))
      return response.status(400).json({ error: 'invalid_client' });
    if (params.step === 'revoke' && body.token_type_hint === 'refresh_token') {
      state.revokedTokens.push(body.token);
      return response.end();
    }
    if (
      params.step === 'token' &&
      body.grant_type === 'authorization_code' &&
      state.authorizationCodes.delete(body.code)
    )
      return response.json({
        access_token: 'access',
        refresh_token: `refresh-${body.code}`,
        expires_in: 3600,
      });
    return response.status(400).json({ error: 'invalid_grant' });
  });

  const { url, close } = await listen(app);
  return Object.assign(state, {
    close,
    settings: { ...account, url, environments: [`${url}/production`, `${url}/sandbox`] },
    notification: async (notificationType: string, transaction: JWTPayload) => ({
      signedPayload: await sign({
        notificationType,
        data: { signedTransactionInfo: await sign(transaction) },
      }),
    }),
  });
}
