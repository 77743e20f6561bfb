import * as z from 'zod';
import { AppError } from '../../../../core/api/errors';
import type { Transcriber } from '../../drafting/services';
import { postTo, type InferenceServer } from '../inferenceServer';

/** Whisper reads only about 220 tokens of a prompt. */
const MOST_HINTS = 40;

const replySchema = z.object({ text: z.string().trim() });

export const createTranscriber = (server: InferenceServer): Transcriber => ({
  async transcribe(wav, { locale, hints, signal }) {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(wav)], { type: 'audio/wav' }), 'speech.wav');
    form.append('language', locale);
    form.append('response_format', 'json');
    if (server.model) form.append('model', server.model);
    if (hints.length > 0) form.append('prompt', hints.slice(0, MOST_HINTS).join(', '));
    try {
      return replySchema.parse(await postTo(server, '/audio/transcriptions', form, signal)).text;
    } catch (cause) {
      throw new AppError('unavailable', {}, { cause });
    }
  },
});
