import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { createSpeechServices } from '../../src/services/speech/dictation';
import { holdForeground } from '../../src/services/speech/holdForeground';
import { createSystemRecogniser } from '../../src/services/speech/systemRecogniser';
import type { Recogniser, SpeechServices } from '../../src/services/speech/types';
import { useSwitches } from '../menu/switches';
import { browserRecorder } from './browserRecorder';
import { scriptedListener } from './scriptedRecogniser';

export function devSpeechServices(): SpeechServices {
  const switches = useSwitches.getState;
  const browser = createSystemRecogniser(ExpoSpeechRecognitionModule);

  // A browser's recogniser reports no volume, so each result stands for a sound.
  const listenInBrowser: Recogniser['listen'] = (options, emit) =>
    browser.listen(options, (event) => {
      emit({ type: 'level', level: event.type === 'interim' ? 0.7 : 0 });
      emit(event);
    });
  let listen = listenInBrowser;

  const { dictate } = createSpeechServices({
    recogniser: {
      isAvailable: () => !switches().noRecogniser && (!!switches().scriptedSpeech || browser.isAvailable()),
      // The browser asks by itself when it starts to listen.
      requestPermission: async () => !switches().microphoneDenied,
      listen: (options, emit) => listen(options, emit),
    },
    recorder: {
      ...browserRecorder,
      requestPermission: async () => !switches().microphoneDenied && browserRecorder.requestPermission(),
    },
    holdForeground,
  });

  return {
    dictate(request) {
      const { scriptedSpeech } = switches();
      listen = scriptedSpeech ? scriptedListener(scriptedSpeech) : listenInBrowser;
      return dictate(request);
    },
  };
}
