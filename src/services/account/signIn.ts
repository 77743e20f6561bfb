import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';
import { GoogleAuthProvider, OAuthProvider } from 'firebase/auth';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn, isCancelledResponse, isSuccessResponse } from 'react-native-nitro-google-signin';
import { AppError } from '../../../core/api/errors';
import { sha256 } from '../documents/sha256';
import type { ProviderSignIn } from './types';

const askApple = (options?: Parameters<typeof signInAsync>[0]) =>
  signInAsync(options).catch((error: { code?: string }) =>
    error.code === 'ERR_REQUEST_CANCELED' ? null : Promise.reject(error),
  );

async function appleCredential() {
  // Apple signs the hash into its token, and Firebase checks it against the raw value.
  const rawNonce = randomUUID();
  const answer = await askApple({
    requestedScopes: [AppleAuthenticationScope.EMAIL],
    nonce: await sha256(rawNonce),
  });
  if (!answer) return null;
  if (!answer.identityToken) throw new AppError('unauthenticated');
  return new OAuthProvider('apple.com').credential({ idToken: answer.identityToken, rawNonce });
}

async function googleCredential() {
  await GoogleOneTapSignIn.checkPlayServices();
  const answer = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (isCancelledResponse(answer)) return null;
  if (!isSuccessResponse(answer)) throw new AppError('unauthenticated');
  return GoogleAuthProvider.credential(answer.data.idToken);
}

export function phoneSignIn(google: { webClientId: string; iosClientId: string }): ProviderSignIn {
  GoogleOneTapSignIn.configure(google);
  return {
    providers: Platform.OS === 'ios' ? ['apple', 'google'] : ['google'],
    credentialFrom: (provider) => (provider === 'apple' ? appleCredential() : googleCredential()),
    appleAuthorizationCode: async () => (await askApple())?.authorizationCode ?? null,
    forget: () => GoogleOneTapSignIn.signOut(),
  };
}
