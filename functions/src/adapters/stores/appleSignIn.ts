import * as z from 'zod';
import type { BillingServices } from '../../billing/services';
import { signAppleToken, type AppleKey } from './appleToken';
import { request, succeeded } from './askStore';

const APPLE_ID = 'https://appleid.apple.com';

interface AppleSignInSettings {
  bundleId: string;
  teamId: string;
  key: AppleKey;
  url?: string;
}

/** Apple revokes tokens, not codes, so the phone's code is exchanged for one first. */
export const appleSignInRevoker =
  ({ bundleId, teamId, key, url = APPLE_ID }: AppleSignInSettings): BillingServices['revokeAppleSignIn'] =>
  async (code) => {
    const secret = await signAppleToken(key, { iss: teamId, aud: APPLE_ID, sub: bundleId });
    const post = (path: string, fields: Record<string, string>) =>
      request(`${url}/auth/${path}`, {
        method: 'POST',
        body: new URLSearchParams({ client_id: bundleId, client_secret: secret, ...fields }),
      }).then(succeeded);

    const granted = await post('token', { code, grant_type: 'authorization_code' });
    const { refresh_token: token } = z.object({ refresh_token: z.string() }).parse(await granted.json());
    await post('revoke', { token, token_type_hint: 'refresh_token' });
  };
