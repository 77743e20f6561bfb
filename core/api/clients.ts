import * as z from 'zod';
import { clientSchema } from '../records/client';
import { idSchema } from '../records/fields';
import { defineEndpoint } from './endpoint';
import { outboxStampSchema } from './outboxStamp';

/** The phone makes the id, so that a quote can name the client before the server has it. */
export const createClient = defineEndpoint()({
  name: 'createClient',
  host: 'api',
  input: z.object({ client: clientSchema, stamp: outboxStampSchema.optional() }),
  repeatable: true,
});

export const deleteClient = defineEndpoint()({
  name: 'deleteClient',
  host: 'api',
  input: z.object({ clientId: idSchema, stamp: outboxStampSchema.optional() }),
  repeatable: true,
});
