import { isAxiosError, type AxiosInstance } from 'axios';
import { FirebaseError } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import { AppError } from '../../../core/api/errors';
import { LIMITS } from '../../../core/limits';
import type { CallFunction } from './types';

const SILENCE_LIMIT_MS = LIMITS.generationSeconds * 1000;

async function idTokenOf(auth: Auth, uid: string): Promise<string> {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== uid) throw new AppError('unauthenticated');
  return auth.currentUser.getIdToken();
}

function asAppError(cause: unknown): AppError {
  if (cause instanceof AppError) return cause;
  if (isAxiosError(cause)) {
    return new AppError(cause.code === 'ERR_CANCELED' ? 'timeout' : 'offline', {}, { cause });
  }
  if (cause instanceof FirebaseError) {
    const code = cause.code === 'auth/network-request-failed' ? 'offline' : 'unauthenticated';
    return new AppError(code, {}, { cause });
  }
  return new AppError('internal', {}, { cause });
}

export const functionCalls =
  (functions: AxiosInstance, auth: Auth, uid: string): CallFunction =>
  async (endpoint, input, { requestId, onProgress }) => {
    const abort = new AbortController();
    const startClock = () => setTimeout(() => abort.abort(), SILENCE_LIMIT_MS);
    let clock = startClock();
    try {
      const { data } = await functions.post(
        `${endpoint.host}/${endpoint.name}`,
        { requestId, input },
        {
          headers: { Authorization: `Bearer ${await idTokenOf(auth, uid)}` },
          signal: abort.signal,
          validateStatus: null,
          // A large file on a weak signal may take minutes: only a stalled upload times out.
          onUploadProgress:
            onProgress &&
            (({ progress }) => {
              clearTimeout(clock);
              clock = startClock();
              onProgress(progress ?? 0);
            }),
        },
      );
      // A gateway or a captive portal answers with a page of its own.
      if (!Array.isArray(data?.changes)) throw new AppError('unavailable');
      return data;
    } catch (error) {
      throw asAppError(error);
    } finally {
      clearTimeout(clock);
    }
  };
