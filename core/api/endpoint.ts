import type * as z from 'zod';
import type { RecordChange } from '../records/collections';
import { AppError, type ErrorCode, type ErrorDetails } from './errors';

export const FUNCTIONS_REGION = 'europe-west1';

/** The Cloud Functions that serve the app. Only `reading` loads OCR, and only `documents` loads Chromium. */
export type Host = 'api' | 'reading' | 'documents';

interface EndpointDeclaration<Input extends z.ZodType> {
  name: string;
  host: Host;
  input: Input;
  /** Open to a signed-in user who has no active plan. */
  withoutPlan?: boolean;
  /** Running it twice does no harm, so its result is not kept for a retry. */
  repeatable?: boolean;
  /** Each run adds something, such as a payment or an email, so the phone keeps its request id over a restart. */
  cumulative?: boolean;
}

/** One call from the app to the server, declared once for both. */
export interface Endpoint<
  Input extends z.ZodType = z.ZodType,
  Output = unknown,
> extends EndpointDeclaration<Input> {
  /** Never set: it carries the result's type. */
  output?: Output;
}

export const defineEndpoint =
  <Output = null>() =>
  <Input extends z.ZodType>(declaration: EndpointDeclaration<Input>): Endpoint<Input, Output> =>
    declaration;

export type InputOf<Called extends Endpoint> = z.input<Called['input']>;
export type OutputOf<Called extends Endpoint> = Exclude<Called['output'], undefined>;

/** `changes` holds the records that the call wrote, so that the app shows them without waiting for sync. */
export type Reply<Output = unknown> = { changes: RecordChange[] } & (
  { result: Output } | { error: { code: ErrorCode; details: ErrorDetails } }
);

export function resultOf<Output>(reply: Reply<Output>): Output {
  if ('error' in reply) throw new AppError(reply.error.code, reply.error.details);
  return reply.result;
}
