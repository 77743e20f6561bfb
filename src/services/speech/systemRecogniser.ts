import type { ExpoSpeechRecognitionErrorCode, ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import type { Locale } from '../../../core/text/locale';
import type { DictationProblem, Recogniser } from './types';

const LANGUAGES: Record<Locale, string> = { fr: 'fr-FR', en: 'en-GB' };
const LOUDEST_VOLUME = 10;

const PROBLEMS: Record<ExpoSpeechRecognitionErrorCode | 'too-many-requests', DictationProblem | null> = {
  aborted: null,
  'no-speech': null,
  'speech-timeout': null,
  'not-allowed': 'denied',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
  network: 'offline',
  interrupted: 'interrupted',
  // iOS reports a change of audio route this way, and listening again recovers from it.
  'audio-capture': 'failed',
  'bad-grammar': 'failed',
  busy: 'failed',
  client: 'failed',
  unknown: 'failed',
  // Android sends this one, which the library's types leave out.
  'too-many-requests': 'failed',
};

export const createSystemRecogniser = (speech: typeof ExpoSpeechRecognitionModule): Recogniser => ({
  isAvailable: () => speech.isRecognitionAvailable(),

  // Android briefly pauses the app for a request, even one that is already granted.
  requestPermission: async () =>
    (await speech.getPermissionsAsync()).granted || (await speech.requestPermissionsAsync()).granted,

  listen({ locale, hints }, emit) {
    speech.start({
      lang: LANGUAGES[locale],
      contextualStrings: hints,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      addsPunctuation: true,
      iosTaskHint: 'dictation',
      volumeChangeEventOptions: { enabled: true, intervalMillis: 80 },
    });

    let problem: DictationProblem | null = null;
    const subscriptions = [
      speech.addListener('result', ({ isFinal, results }) =>
        emit({ type: isFinal ? 'final' : 'interim', text: results[0]?.transcript ?? '' }),
      ),
      speech.addListener('volumechange', ({ value }) =>
        emit({ type: 'level', level: Math.min(1, Math.max(0, value / LOUDEST_VOLUME)) }),
      ),
      speech.addListener('error', ({ error }) => void (problem = PROBLEMS[error])),
      speech.addListener('end', () => {
        unsubscribe();
        emit({ type: 'end', problem });
      }),
    ];
    const unsubscribe = () => subscriptions.forEach((subscription) => subscription.remove());

    return {
      stop: () => speech.stop(),
      abort() {
        unsubscribe();
        speech.abort();
      },
    };
  },
});
