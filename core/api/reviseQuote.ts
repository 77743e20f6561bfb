import * as z from 'zod';
import { idSchema } from '../records/fields';
import { quoteContentSchema } from '../records/quote';
import { defineEndpoint } from './endpoint';

/**
 * Edits a quote that has a number. It answers `conflict` unless `baseRev` is the stored revision,
 * so that it never overwrites what the phone has not seen.
 */
export const reviseQuote = defineEndpoint()({
  name: 'reviseQuote',
  host: 'api',
  input: z.object({ quoteId: idSchema, baseRev: z.int().positive(), content: quoteContentSchema }),
});
