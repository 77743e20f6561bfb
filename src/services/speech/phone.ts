import type { SpeechServices } from './types';

export const phoneSpeechServices = (): SpeechServices => ({});
