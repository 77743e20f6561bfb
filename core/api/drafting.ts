import * as z from 'zod';
import { LIMITS } from '../limits';
import { idSchema, localeSchema, requiredText } from '../records/fields';
import { isMediaOfKind, mediaKeySchema } from '../records/media';
import { questionSchema } from '../records/quote';
import { defineEndpoint } from './endpoint';

export const ANSWER_CHARACTERS = 500;

const descriptionSchema = z
  .string()
  .trim()
  .min(1, 'notAJob')
  .max(LIMITS.descriptionCharacters, 'descriptionTooLong');

/** Writes a draft quote and counts one AI quote. A failure counts none, `notAJob` included. */
export const generateQuote = defineEndpoint<{ quoteId: string }>()({
  name: 'generateQuote',
  host: 'reading',
  input: z.object({
    text: descriptionSchema,
    photoKeys: z
      .array(mediaKeySchema.refine((key) => isMediaOfKind(key, 'photo')))
      .max(LIMITS.photosPerQuote),
    locale: localeSchema,
  }),
});

/** Reads the original text again with one more answer or further work, and merges the result into the draft. */
export const rerunQuote = defineEndpoint<{ addedLines: number }>()({
  name: 'rerunQuote',
  cumulative: true,
  host: 'reading',
  input: z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('answer'),
      quoteId: idSchema,
      questionId: questionSchema.shape.id,
      answer: requiredText(ANSWER_CHARACTERS),
    }),
    z.object({ kind: z.literal('addition'), quoteId: idSchema, text: descriptionSchema }),
  ]),
});

/** Asked before recording, so that nobody talks for five minutes to no purpose. */
export const canTranscribe = defineEndpoint<boolean>()({
  name: 'canTranscribe',
  host: 'reading',
  input: z.object({}),
  repeatable: true,
});

/** Turns a WAV recording into text, for a phone that has no recogniser. The recording is not kept. */
export const transcribe = defineEndpoint<{ text: string }>()({
  name: 'transcribe',
  host: 'reading',
  input: z.object({ base64: z.string(), locale: localeSchema, hints: z.array(z.string().max(60)).max(100) }),
  repeatable: true,
});
