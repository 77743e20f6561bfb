import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { createSpeechServices } from './dictation';
import { holdForeground } from './holdForeground';
import { phoneRecorder } from './phoneRecorder';
import { createSystemRecogniser } from './systemRecogniser';
import type { SpeechServices } from './types';

export const phoneSpeechServices = (): SpeechServices =>
  createSpeechServices({
    recogniser: createSystemRecogniser(ExpoSpeechRecognitionModule),
    recorder: phoneRecorder,
    holdForeground,
  });
