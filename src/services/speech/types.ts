export type SpeechServices = object;
