import * as z from 'zod';
import { idSchema } from '../records/fields';
import { quoteContentSchema } from '../records/quote';
import { defineEndpoint } from './endpoint';
import { outboxStampSchema } from './outboxStamp';

/** Edits a quote that has a number. Its link keeps showing the last revision that was sent. */
export const reviseQuote = defineEndpoint()({
  name: 'reviseQuote',
  host: 'api',
  input: z.object({ quoteId: idSchema, content: quoteContentSchema, stamp: outboxStampSchema }),
  repeatable: true,
});
