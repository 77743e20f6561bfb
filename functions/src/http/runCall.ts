import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import type { Reply } from '../../../core/api/endpoint';
import { AppError, ERROR_STATUSES, type ErrorCode } from '../../../core/api/errors';
import { parisDay } from '../../../core/calendar/days';
import { isEntitled } from '../../../core/plans/plans';
import { SINGLETON_ID } from '../../../core/records/business';
import { idSchema } from '../../../core/records/fields';
import type { ServerServices } from '../services';
import { Account } from '../store/account';
import type { Call, Handler } from './handler';
import { once } from './once';

const envelopeSchema = z.object({ requestId: idSchema, input: z.unknown() });

/** A schema's message that is an error code, such as `descriptionTooLong`, is answered as that code. */
function validate<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const code =
    issue && Object.hasOwn(ERROR_STATUSES, issue.message) ? (issue.message as ErrorCode) : 'invalidInput';
  throw new AppError(code, { field: issue?.path.join('.') });
}

/** Everything between a verified caller and a handler: validation, the plan, retries and errors. */
export async function runCall(
  handler: Handler,
  uid: string,
  body: unknown,
  services: ServerServices,
): Promise<Reply> {
  const { endpoint } = handler;
  const account = new Account(services.db, uid);
  try {
    const envelope = validate(envelopeSchema, body);
    const input = validate(endpoint.input, envelope.input);
    const now = services.now();
    const subscription = endpoint.withoutPlan ? null : await account.get('subscription', SINGLETON_ID);
    if (!endpoint.withoutPlan && !isEntitled(subscription, now)) throw new AppError('planRequired');

    const call: Call = {
      requestId: envelope.requestId,
      account,
      media: services.mediaOf(uid),
      plan: subscription?.plan ?? null,
      now,
      today: parisDay(now),
      services,
    };
    const work = async () => (await handler.run(input, call)) ?? null;
    const result = await (endpoint.repeatable ? work() : once(endpoint.name, call, work));
    return { result, changes: account.changes };
  } catch (error) {
    const { code, details, cause } =
      error instanceof AppError ? error : new AppError('internal', {}, { cause: error });
    // The stack alone: an HTTP client's error object also holds the request, with its keys and the user's text.
    if (ERROR_STATUSES[code] >= 500)
      logger.error(`${endpoint.name}: ${code}`, cause instanceof Error ? cause.stack : '');
    return { error: { code, details }, changes: account.changes };
  }
}
