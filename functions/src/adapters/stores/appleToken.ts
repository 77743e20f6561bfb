import { createPrivateKey } from 'node:crypto';
import { SignJWT, type JWTPayload } from 'jose';

export interface AppleKey {
  id: string;
  /** The text of the `.p8` file. */
  pem: string;
}

export const signAppleToken = async (key: AppleKey, claims: JWTPayload): Promise<string> =>
  new SignJWT(claims)
    .setProtectedHeader({ alg: 'ES256', kid: key.id, typ: 'JWT' })
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(createPrivateKey(key.pem));
