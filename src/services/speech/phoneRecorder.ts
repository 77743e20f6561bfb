import { toByteArray } from 'base64-js';
import { File, Paths } from 'expo-file-system';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { withDeadline } from '../platform/deadline';
import { loudness } from './loudness';
import type { Recorder } from './types';

/** Five minutes come to 9.6 MB, just inside the limit on uploads. */
const FORMAT = { sampleRate: 16_000, channels: 1, bitsPerSample: 16, wavFile: 'dictation.wav' };
const STOP_LIMIT_MS = 10_000;

export const phoneRecorder: Recorder = {
  requestPermission: async () =>
    (await ExpoSpeechRecognitionModule.requestMicrophonePermissionsAsync()).granted,

  async start(onLevel) {
    // Importing it reaches for its native module, which a phone with a recogniser never needs.
    const { default: AudioRecord } = await import('react-native-audio-record');
    AudioRecord.init(FORMAT);
    AudioRecord.on('data', (base64) => {
      const bytes = toByteArray(base64);
      onLevel(loudness(new Int16Array(bytes.buffer, 0, Math.floor(bytes.length / 2)), 2 ** 15));
    });
    AudioRecord.start();

    return async () => {
      // Android never answers once its recording thread has failed.
      await withDeadline(AudioRecord.stop(), STOP_LIMIT_MS);
      const file = new File(Paths.document, FORMAT.wavFile);
      return file.base64().finally(() => file.delete());
    };
  },
};
