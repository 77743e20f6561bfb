import type { onRequest } from 'firebase-functions/https';
import type { Reply } from '../../../core/api/endpoint';
import { ERROR_STATUSES, type ErrorCode } from '../../../core/api/errors';
import type { ServerServices } from '../services';
import type { Handler } from './handler';
import { runCall } from './runCall';

type Exchange = Parameters<ReturnType<typeof onRequest>>;
type HttpRequest = Exchange[0];
type HttpResponse = Exchange[1];

const refusal = (code: ErrorCode): Reply => ({ error: { code, details: {} }, changes: [] });

async function answer(request: HttpRequest, handlers: Handler[], services: ServerServices): Promise<Reply> {
  const handler = handlers.find(({ endpoint }) => request.path === `/${endpoint.name}`);
  if (!handler || request.method !== 'POST') return refusal('notFound');

  const token = request.get('authorization')?.replace(/^Bearer /i, '') ?? '';
  const caller = await services.auth.verifyIdToken(token).catch(() => null);
  return caller ? runCall(handler, caller.uid, request.body, services) : refusal('unauthenticated');
}

/** Serves `POST /{endpoint}` to signed-in users. */
export const serveCalls =
  (handlers: Handler[], services: () => ServerServices) =>
  async (request: HttpRequest, response: HttpResponse): Promise<void> => {
    const reply = await answer(request, handlers, services());
    response.status('error' in reply ? ERROR_STATUSES[reply.error.code] : 200).json(reply);
  };
