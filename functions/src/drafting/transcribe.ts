import { canTranscribe, transcribe } from '../../../core/api/drafting';
import { AppError } from '../../../core/api/errors';
import { LIMITS } from '../../../core/limits';
import { handle } from '../http/handler';
import { keepPace } from '../usage/pace';
import { withDeadline } from './deadline';

const isWav = (bytes: Buffer) => /^RIFF.{4}WAVE/s.test(bytes.toString('latin1', 0, 12));

export const transcriptionHandlers = [
  handle(canTranscribe, async (_input, { services }) => services.transcriber !== null),

  handle(transcribe, async ({ base64, locale, hints }, call) => {
    const { transcriber } = call.services;
    if (!transcriber) throw new AppError('speechUnavailable');
    if (Buffer.byteLength(base64, 'base64') > LIMITS.fileBytes) throw new AppError('fileTooLarge');
    const wav = Buffer.from(base64, 'base64');
    if (!isWav(wav)) throw new AppError('unsupportedFile');

    await call.account.transact((transaction) => keepPace(transaction, call, 'reads'));
    return { text: await withDeadline((signal) => transcriber.transcribe(wav, { locale, hints, signal })) };
  }),
];
