import { EMPTY_TRANSCRIPT, hear, textOf } from './transcript';
import type {
  DictationProblem,
  DictationRequest,
  DictationResult,
  Recogniser,
  RecogniserEvent,
  RecogniserSession,
} from './types';

const LAST_RESULT_MS = 2500;
const RETRY_MS = 250;
const MOST_FAILURES_IN_A_ROW = 4;
/** A session that ends sooner with no word never really listened. */
const SHORTEST_SESSION_MS = 500;

const FINAL_PROBLEMS: (DictationProblem | null)[] = ['denied', 'unavailable', 'interrupted'];

/** Listens until `request.stop`, starting the recogniser again each time that it ends by itself. */
export const recognise = (recogniser: Recogniser, request: DictationRequest) =>
  new Promise<DictationResult>((resolve) => {
    let transcript = EMPTY_TRANSCRIPT;
    let session: RecogniserSession | null = null;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let failures = 0;

    function finish(problem: DictationProblem | null) {
      clearTimeout(timer);
      request.stop.removeEventListener('abort', onStop);
      session?.abort();
      resolve({ text: textOf(transcript), recording: null, problem });
    }

    function onStop() {
      if (!session) return finish(null);
      timer = setTimeout(() => finish(null), LAST_RESULT_MS);
      session.stop();
    }

    function onEnd(problem: DictationProblem | null, listened: boolean) {
      session = null;
      if (request.stop.aborted) return finish(textOf(transcript) ? null : problem);
      if (FINAL_PROBLEMS.includes(problem)) return finish(problem);
      failures = listened ? 0 : failures + 1;
      if (failures === MOST_FAILURES_IN_A_ROW) return finish(problem ?? 'failed');
      timer = setTimeout(listen, listened ? 0 : RETRY_MS);
    }

    function listen() {
      const [startedAt, textBefore] = [Date.now(), textOf(transcript)];
      const onEvent = (event: RecogniserEvent) => {
        if (event.type === 'level') return request.onLevel(event.level);
        transcript = hear(transcript, event);
        if (event.type !== 'end') return request.onText(textOf(transcript));
        const waitedInSilence = !event.problem && Date.now() - startedAt >= SHORTEST_SESSION_MS;
        onEnd(event.problem, waitedInSilence || textOf(transcript) !== textBefore);
      };
      try {
        session = recogniser.listen(request, onEvent);
      } catch {
        onEnd('failed', false);
      }
    }

    request.stop.addEventListener('abort', onStop);
    request.onListening();
    listen();
  });
