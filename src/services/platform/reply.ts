import type { Reply } from '../../../core/api/endpoint';
import { AppError } from '../../../core/api/errors';

export function resultOf<Output>(reply: Reply<Output>): Output {
  if ('error' in reply) throw new AppError(reply.error.code, reply.error.details);
  return reply.result;
}
