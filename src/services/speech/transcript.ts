import { fold } from '../../../core/text/search';
import type { RecogniserEvent } from './types';

/** Fewer words than this can be said twice on purpose: « deux… deux mètres ». */
const LEAST_ECHOED_WORDS = 3;

export interface Transcript {
  /** From sessions that have ended. */
  readonly earlier: readonly string[];
  /** This session's final results. */
  readonly settled: readonly string[];
  readonly lastFinal: readonly string[];
  /** The utterance under way, which each result replaces. `null` between utterances. */
  readonly utterance: { words: readonly string[]; echoes: boolean } | null;
}

export const EMPTY_TRANSCRIPT: Transcript = { earlier: [], settled: [], lastFinal: [], utterance: null };

const bare = (word = '') => fold(word).replace(/[.,;:!?]+$/, '');

const opensWith = (words: string[], opening: readonly string[]) =>
  opening.every((word, index) => bare(word) === bare(words[index]));

/** Some recognisers open each result with the whole session so far. */
const isEcho = (words: string[], settled: readonly string[]) =>
  settled.length >= LEAST_ECHOED_WORDS && opensWith(words, settled);

/** An echo may revise some of its words. */
function holdsMostOf(settled: readonly string[], words: string[]): boolean {
  const held = new Set(words.map((word) => bare(word)));
  return settled.filter((word) => held.has(bare(word))).length > settled.length / 2;
}

const sessionWords = ({ settled, utterance }: Transcript) =>
  utterance?.echoes ? utterance.words : [...settled, ...(utterance?.words ?? [])];

/** An interim result replaces the last one. Only a final result, or the session's end, commits words. */
export function hear(transcript: Transcript, event: RecogniserEvent): Transcript {
  const { earlier, settled, lastFinal, utterance } = transcript;
  if (event.type === 'level') return transcript;
  if (event.type === 'end')
    return { ...EMPTY_TRANSCRIPT, earlier: [...earlier, ...sessionWords(transcript)] };

  const isFinal = event.type === 'final';
  const words = event.text.split(/\s+/).filter(Boolean);
  const isSentTwice =
    isFinal && !utterance && words.length === lastFinal.length && opensWith(words, lastFinal);
  if (isSentTwice) return transcript;

  // Told from an utterance's first result: words that are really said again arrive one by one.
  const echoes = utterance ? utterance.echoes && holdsMostOf(settled, words) : isEcho(words, settled);
  const heard = words.length > 0 ? { ...transcript, utterance: { words, echoes } } : transcript;
  return isFinal ? { earlier, settled: sessionWords(heard), lastFinal: words, utterance: null } : heard;
}

export const textOf = (transcript: Transcript): string =>
  [...transcript.earlier, ...sessionWords(transcript)].join(' ');
