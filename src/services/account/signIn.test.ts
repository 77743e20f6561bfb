import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import { expect, test, vi } from 'vitest';
import { phoneSignIn } from './signIn';

vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
vi.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: vi.fn(),
}));
vi.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => `${algorithm} of ${text}`,
  randomUUID: () => 'nonce',
}));
vi.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: { configure: vi.fn(), checkPlayServices: vi.fn(), presentExplicitSignIn: vi.fn() },
  isCancelledResponse: ({ type }) => type === 'cancelled',
  isSuccessResponse: ({ type }) => type === 'success',
}));

const signIn = () => phoneSignIn({ webClientId: 'web', iosClientId: 'ios' });
const askGoogle = GoogleOneTapSignIn.presentExplicitSignIn;

test.each([
  ['android', ['google']],
  ['ios', ['apple', 'google']],
])('%s offers %j', (system, providers) => {
  Platform.OS = system;
  expect(signIn().providers).toEqual(providers);
});

test('Apple gets the hash of the nonce, and Firebase the nonce itself', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'token' });
  const credential = await signIn().credentialFrom('apple');
  expect(signInAsync.mock.lastCall[0].nonce).toBe('SHA-256 of nonce');
  expect(credential.toJSON()).toMatchObject({ providerId: 'apple.com', idToken: 'token', nonce: 'nonce' });
});

test('Google’s token becomes a Firebase credential', async () => {
  askGoogle.mockResolvedValue({ type: 'success', data: { idToken: 'token' } });
  expect(await signIn().credentialFrom('google')).toMatchObject({
    providerId: 'google.com',
    idToken: 'token',
  });
});

test('closing a picker is no failure', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });
  askGoogle.mockResolvedValue({ type: 'cancelled', data: null });
  expect(await signIn().credentialFrom('apple')).toBeNull();
  expect(await signIn().credentialFrom('google')).toBeNull();
  expect(await signIn().appleAuthorizationCode()).toBeNull();
});

test.each(['apple', 'google'])('an answer from %s without a token is refused', async (provider) => {
  signInAsync.mockResolvedValue({ identityToken: null });
  askGoogle.mockResolvedValue({ type: 'noSavedCredentialFound', data: null });
  await expect(signIn().credentialFrom(provider)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('a failure at Apple is not taken for a closed picker', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });
  await expect(signIn().credentialFrom('apple')).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});
