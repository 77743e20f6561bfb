import { errorCodeOf } from '../../../core/api/errors';
import { LIMITS } from '../../../core/limits';
import { oneAtATime } from '../../../core/oneAtATime';
import { recognise } from './recognise';
import type {
  DictationProblem,
  DictationRequest,
  DictationResult,
  HoldForeground,
  Recogniser,
  Recorder,
  SpeechServices,
} from './types';

interface SpeechDevices {
  recogniser: Recogniser;
  recorder: Recorder;
  holdForeground: HoldForeground;
}

type Capture = (request: DictationRequest) => Promise<DictationResult>;

const nothingSaid = (problem: DictationProblem | null): DictationResult => ({
  text: '',
  recording: null,
  problem,
});

export function createSpeechServices({
  recogniser,
  recorder,
  holdForeground,
}: SpeechDevices): SpeechServices {
  /** Also stops `capture` at the time limit, and when the app is left. */
  async function whileAllowed(request: DictationRequest, capture: Capture): Promise<DictationResult> {
    if (request.stop.aborted) return nothingSaid(null);
    const stop = new AbortController();
    let cause: DictationProblem | null = null;
    const stopFor = (problem: DictationProblem | null) => () => {
      if (!stop.signal.aborted) cause = problem;
      stop.abort();
    };
    request.stop.addEventListener('abort', stopFor(null));
    const limit = setTimeout(stopFor('timeLimit'), LIMITS.speechSeconds * 1000);
    const letGo = holdForeground(stopFor('interrupted'));
    try {
      const result = await capture({ ...request, stop: stop.signal });
      return { ...result, problem: cause ?? result.problem };
    } finally {
      clearTimeout(limit);
      letGo();
    }
  }

  const record: Capture = async ({ stop, onLevel, onListening }) => {
    const stopped = new Promise((resolve) => stop.addEventListener('abort', resolve));
    const finish = await recorder.start(onLevel);
    onListening();
    await stopped;
    return { text: '', recording: await finish(), problem: null };
  };

  const dictate: Capture = async (request) => {
    if (recogniser.isAvailable()) {
      if (!(await recogniser.requestPermission())) return nothingSaid('denied');
      const result = await whileAllowed(request, (limited) => recognise(recogniser, limited));
      // A recogniser can be installed yet switched off, or lack the language.
      if (result.problem !== 'unavailable' || result.text) return result;
    }
    if (!(await request.canTranscribe())) return nothingSaid('unavailable');
    if (!(await recorder.requestPermission())) return nothingSaid('denied');
    return whileAllowed(request, record);
  };

  // There is one microphone: a dictation waits for the last words of the one before.
  const inTurn = oneAtATime();
  return {
    dictate: (request) =>
      inTurn(() => dictate(request)).catch((error: unknown) =>
        nothingSaid(errorCodeOf(error) === 'offline' ? 'offline' : 'failed'),
      ),
  };
}
