import * as z from 'zod';
import { idSchema } from '../records/fields';

/**
 * Comes with a change from a phone's outbox. The function answers `conflict` unless `baseRev` is the stored
 * revision, so the change is made once and never overwrites what that phone has not seen.
 */
export const outboxStampSchema = z.object({
  baseRev: z.int().nonnegative(),
  deviceId: idSchema,
  writeId: idSchema,
});
export type OutboxStamp = z.infer<typeof outboxStampSchema>;
