import * as z from 'zod';
import { AppError } from '../../../../core/api/errors';
import type { JobReader } from '../../drafting/services';
import { postTo, type InferenceServer } from '../inferenceServer';
import { wordsOf } from './evidence';
import { instructions, jobAsData } from './prompt';
import { relevantItems } from './relevantItems';
import { replyJsonSchema, replySchema, type ModelReply } from './replySchema';
import { toJobSheet } from './toJobSheet';

const PHOTO_SIDE = 1280;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

async function imagePart(bytes: Uint8Array) {
  const { default: sharp } = await import('sharp');
  const jpeg = await sharp(bytes, { failOn: 'none' })
    .rotate()
    .resize(PHOTO_SIDE, PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  return { type: 'image_url', image_url: { url: `data:image/jpeg;base64,${jpeg.toString('base64')}` } };
}

function replyIn(completion: unknown): ModelReply {
  const [{ finish_reason: ending, message }] = completionSchema.parse(completion).choices;
  if (ending === 'length' || ending === 'content_filter') throw new Error(`The reply was cut off: ${ending}`);
  return replySchema.parse(JSON.parse(message.content));
}

/** Reads a job through a chat-completions server. A reply that is wrong anywhere is refused whole. */
export const createModelReader = (server: InferenceServer): JobReader => ({
  seesPhotos: true,

  async read(description, { catalogue, images, earlier, signal }) {
    try {
      const offered = relevantItems(catalogue, wordsOf(description));
      const job = jobAsData(description, offered, earlier);
      const photos = await Promise.all(images.map(imagePart));
      const request = {
        model: server.model || undefined,
        temperature: 0,
        messages: [
          { role: 'system', content: instructions(description.locale) },
          { role: 'user', content: photos.length > 0 ? [{ type: 'text', text: job }, ...photos] : job },
        ],
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'job_sheet', strict: true, schema: replyJsonSchema() },
        },
      };
      const reply = replyIn(await postTo(server, '/chat/completions', request, signal));
      return toJobSheet(reply, { description, offered, earlier });
    } catch (cause) {
      throw new AppError(signal.aborted ? 'timeout' : 'generationFailed', {}, { cause });
    }
  },
});
