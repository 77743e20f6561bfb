import { AxiosError, CanceledError, create } from 'axios';
import { FirebaseError } from 'firebase/app';
import { afterEach, expect, test, vi } from 'vitest';
import { functionCalls } from './calls';

afterEach(() => vi.useRealTimers());

const REPLY = { result: 1, changes: [] };
const ANNE = { uid: 'anne', getIdToken: async () => 'token' };

function call(adapter, { currentUser = ANNE, onProgress } = {}) {
  const asAnne = functionCalls(create({ adapter }), { authStateReady: async () => {}, currentUser }, 'anne');
  return asAnne({ host: 'api', name: 'greet' }, { to: 'Zoé' }, { requestId: 'r1', onProgress }).catch(
    ({ code }) => code,
  );
}

test('a call carries the token, the request id and the input', async () => {
  const adapter = vi.fn(async () => ({ data: REPLY }));
  expect(await call(adapter)).toEqual(REPLY);
  expect(adapter.mock.lastCall[0]).toMatchObject({
    url: 'api/greet',
    headers: { Authorization: 'Bearer token' },
    data: '{"requestId":"r1","input":{"to":"Zoé"}}',
  });
});

const failingWith = (code) => ({ ...ANNE, getIdToken: () => Promise.reject(new FirebaseError(code, '')) });

test.each([
  ['nobody is signed in', null, 'unauthenticated'],
  ['another account is signed in', { ...ANNE, uid: 'marc' }, 'unauthenticated'],
  ['the session was revoked', failingWith('auth/user-token-expired'), 'unauthenticated'],
  ['the token cannot be renewed', failingWith('auth/network-request-failed'), 'offline'],
])('nothing is sent when %s', async (_, currentUser, code) => {
  const adapter = vi.fn();
  expect(await call(adapter, { currentUser })).toBe(code);
  expect(adapter).not.toHaveBeenCalled();
});

test('no network and a captive portal are told apart', async () => {
  expect(await call(() => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK')))).toBe('offline');
  expect(await call(async () => ({ data: '<html>Wi-Fi</html>' }))).toBe('unavailable');
});

test('an upload times out a minute after its last progress', async () => {
  vi.useFakeTimers();
  const stalling = ({ signal, onUploadProgress }) =>
    new Promise((_, reject) => {
      setTimeout(onUploadProgress, 50_000, { progress: 0.5 });
      signal.addEventListener('abort', () => reject(new CanceledError()));
    });
  const seen = [];
  void call(stalling, { onProgress: (fraction) => seen.push(fraction) }).then((code) => seen.push(code));
  await vi.advanceTimersByTimeAsync(109_999);
  expect(seen).toEqual([0.5]);
  await vi.advanceTimersByTimeAsync(1);
  expect(seen).toEqual([0.5, 'timeout']);
});
