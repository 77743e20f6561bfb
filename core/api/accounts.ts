import * as z from 'zod';
import { idSchema } from '../records/fields';
import { userSchema, type User } from '../records/user';
import type { PdfFile } from './documents';
import { defineEndpoint } from './endpoint';

/** Completes the User record, and returns it. The preferences apply only to an account that has none yet. */
export const registerUser = defineEndpoint<User>()({
  name: 'registerUser',
  host: 'api',
  input: userSchema.pick({ locale: true, theme: true }),
  withoutPlan: true,
  repeatable: true,
});

/** The signed copy, or else the last revision sent. It issues nothing. */
export const exportQuotePdf = defineEndpoint<PdfFile>()({
  name: 'exportQuotePdf',
  host: 'documents',
  input: z.object({ quoteId: idSchema }),
  withoutPlan: true,
  repeatable: true,
});

export const deleteAccount = defineEndpoint()({
  name: 'deleteAccount',
  host: 'api',
  input: z.object({ appleAuthorizationCode: z.string().max(2000).nullable() }),
  withoutPlan: true,
  repeatable: true,
});
