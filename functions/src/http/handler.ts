import type * as z from 'zod';
import type { Endpoint } from '../../../core/api/endpoint';
import type { Day, Instant } from '../../../core/calendar/days';
import type { Plan } from '../../../core/records/subscription';
import type { MediaStore } from '../media/mediaStore';
import type { ServerServices } from '../services';
import type { Account } from '../store/account';

/** What a handler knows of the call that it serves. */
export interface Call {
  /** The same on every retry: a good id for a record that the call creates. */
  requestId: string;
  account: Account;
  media: MediaStore;
  /** `null` only for an endpoint that is open without a plan. */
  plan: Plan | null;
  now: Instant;
  today: Day;
  services: ServerServices;
}

export interface Handler {
  endpoint: Endpoint;
  run(input: unknown, call: Call): Promise<unknown>;
}

export const handle = <Input extends z.ZodType, Output>(
  endpoint: Endpoint<Input, Output>,
  run: (
    input: z.output<Input>,
    call: Call,
  ) => Promise<NoInfer<[Output] extends [null] ? null | void : Output>>,
): Handler => ({ endpoint, run });
