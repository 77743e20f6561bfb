import type { Recogniser, RecogniserEvent } from '../../src/services/speech/types';

const WORD_MS = 110;
const WORDS_PER_UTTERANCE = 5;

/** What a recogniser sends for one utterance: it mishears the opening word at first, then revises it. */
function* utter(words: string[]): Generator<RecogniserEvent> {
  for (let count = 1; count <= words.length; count++) {
    const [first = '', ...rest] = words.slice(0, count);
    const isSure = count >= Math.min(3, words.length);
    yield { type: 'interim', text: [isSure ? first : `${first}s`, ...rest].join(' ') };
  }
}

/**
 * Speaks `script` once, over as many sessions as it takes. Each session has two utterances: the first
 * gets a final result, and the second is cut short by the session's end, as in a silence.
 */
export function scriptedListener(script: string): Recogniser['listen'] {
  const unsaid = script.split(/\s+/).filter(Boolean);

  return (_options, emit) => {
    let saying: string[] = [];

    function* session(): Generator<RecogniserEvent> {
      for (const ending of ['final', 'end'] as const) {
        if (unsaid.length === 0) return;
        for (const interim of utter(unsaid.slice(0, WORDS_PER_UTTERANCE))) {
          saying.push(...unsaid.splice(0, 1));
          emit({ type: 'level', level: 0.4 + Math.random() * 0.6 });
          yield interim;
        }
        const text = saying.join(' ');
        saying = [];
        yield ending === 'final' ? { type: 'final', text } : { type: 'end', problem: null };
      }
    }

    const events = session();
    const clock = setInterval(() => {
      const event: RecogniserEvent = events.next().value ?? { type: 'level', level: 0 };
      if (event.type === 'end') clearInterval(clock);
      emit(event);
    }, WORD_MS);

    return {
      abort: () => clearInterval(clock),
      stop() {
        clearInterval(clock);
        setTimeout(() => {
          emit({ type: 'final', text: saying.join(' ') });
          emit({ type: 'end', problem: null });
        }, WORD_MS);
      },
    };
  };
}
