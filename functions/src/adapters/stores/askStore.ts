import { AppError } from '../../../../core/api/errors';

const TIMEOUT_MS = 10_000;

export const request = (url: string, init: RequestInit = {}): Promise<Response> =>
  fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });

export const bearer = (token: string) => ({ authorization: `Bearer ${token}` });

export function succeeded(response: Response): Response {
  if (!response.ok) throw new Error(`${new URL(response.url).host} answered ${response.status}`);
  return response;
}

/** Anything but a clear answer, our own rejected key included, says nothing about the purchase. */
export const asOutage = (cause: unknown): Promise<never> =>
  Promise.reject(new AppError('storeUnavailable', {}, { cause }));
