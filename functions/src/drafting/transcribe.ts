import { canTranscribe, transcribe } from '../../../core/api/drafting';
import { AppError } from '../../../core/api/errors';
import { handle } from '../http/handler';
import { decodeUpload } from '../media/inspectFile';
import { keepPaceAlone } from '../usage/pace';
import { withDeadline } from './deadline';

const isWav = (bytes: Buffer) => /^RIFF.{4}WAVE/s.test(bytes.toString('latin1', 0, 12));

export const transcriptionHandlers = [
  handle(canTranscribe, async (_input, { services }) => services.transcriber !== null),

  handle(transcribe, async ({ base64, locale, hints }, call) => {
    const { transcriber } = call.services;
    if (!transcriber) throw new AppError('speechUnavailable');
    const wav = decodeUpload(base64);
    if (!isWav(wav)) throw new AppError('unsupportedFile');

    await keepPaceAlone(call, 'reads');
    return { text: await withDeadline((signal) => transcriber.transcribe(wav, { locale, hints, signal })) };
  }),
];
