import type { UserRecord } from 'firebase-admin/auth';
import { AppError } from '../../../core/api/errors';
import type { Call } from '../http/handler';

export const isUserNotFound = (error: { code?: unknown }): boolean => error.code === 'auth/user-not-found';

/** An ID token outlives its user by up to an hour, and must not bring a deleted account back. */
export const requireUser = ({ account, services }: Call): Promise<UserRecord> =>
  services.auth
    .getUser(account.uid)
    .catch((error) => Promise.reject(isUserNotFound(error) ? new AppError('unauthenticated') : error));
