import type { Locale } from '../../../core/text/locale';

/** Why a dictation ended before the user ended it. */
export type DictationProblem = 'timeLimit' | 'interrupted' | 'denied' | 'unavailable' | 'offline' | 'failed';

export interface DictationRequest {
  locale: Locale;
  /** Names and trade words that the recogniser should expect. */
  hints: string[];
  /** Aborting it ends the dictation, and keeps what was said. */
  stop: AbortSignal;
  /** Asked only on a phone with no recogniser. */
  canTranscribe(): Promise<boolean>;
  onListening(): void;
  /** Everything said so far. Its last words may still be revised. */
  onText(text: string): void;
  /** From 0 to 1. */
  onLevel(level: number): void;
}

export interface DictationResult {
  text: string;
  /** A WAV file in base64, still to be transcribed. */
  recording: string | null;
  problem: DictationProblem | null;
}

export type RecogniserEvent =
  | { type: 'interim' | 'final'; text: string }
  | { type: 'level'; level: number }
  /** A session that ends on a silence, or because it was stopped, has no problem. */
  | { type: 'end'; problem: DictationProblem | null };

export interface RecogniserSession {
  /** Asks for the last result and the end. */
  stop(): void;
  /** No event follows. */
  abort(): void;
}

export interface Recogniser {
  isAvailable(): boolean;
  requestPermission(): Promise<boolean>;
  /** The session ends when it pleases: after a pause, or after a minute. */
  listen(
    options: Pick<DictationRequest, 'locale' | 'hints'>,
    emit: (event: RecogniserEvent) => void,
  ): RecogniserSession;
}

export interface Recorder {
  requestPermission(): Promise<boolean>;
  /** Resolves to the function that stops recording and gives the WAV file in base64. */
  start(onLevel: (level: number) => void): Promise<() => Promise<string>>;
}

/** Keeps the screen on, and reports when the app is left. Returns the function that lets go. */
export type HoldForeground = (onLeft: () => void) => () => void;

export interface SpeechServices {
  /** Never rejects: whatever happens, the result holds what was said. */
  dictate(request: DictationRequest): Promise<DictationResult>;
}
