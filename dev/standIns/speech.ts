import type { SpeechServices } from '../../src/services/speech/types';

export const devSpeechServices = (): SpeechServices => ({});
