import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { canTranscribe, transcribe } from '../../../../core/api/drafting';
import type { InputOf } from '../../../../core/api/endpoint';
import { haptics } from '../../../components/haptics';
import { useCall } from '../../../data/calls';
import { usePreferences } from '../../../data/preferences';
import { useServices } from '../../../services';
import type { DictationProblem } from '../../../services/speech/types';
import { duration } from '../../../theme';
import { useSpeechHints } from './useSpeechHints';

type Phase = 'idle' | 'starting' | 'listening' | 'finishing';

const followedBy = (text: string, spoken: string): string =>
  text === '' || spoken === '' || /\s$/.test(text) ? text + spoken : `${text} ${spoken}`;

/** Dictates into a text. Each word reaches `onChange` as it is heard, so nothing waits to be saved. */
export function useDictation(text: string, onChange: (text: string) => void) {
  const { dictate } = useServices();
  const { locale } = usePreferences();
  const loadHints = useSpeechHints();
  const serverCheck = useCall(canTranscribe);
  const transcription = useCall(transcribe);
  const level = useSharedValue(0);
  const [phase, setPhase] = useState<Phase>('idle');
  const [startedAt, setStartedAt] = useState(0);
  const [problem, setProblem] = useState<DictationProblem | null>(null);
  /** A finger is on the button, and lifting it will stop. */
  const [held, setHeld] = useState(false);
  const stopper = useRef<AbortController>(null);
  const latestText = useRef(text);
  useEffect(() => void (latestText.current = text), [text]);

  const transcribeRecording = (input: InputOf<typeof transcribe>) =>
    transcription.mutate(input, {
      onSuccess: (heard) => onChange(followedBy(latestText.current, heard.text)),
    });

  async function start() {
    const controller = (stopper.current = new AbortController());
    haptics.bump();
    Keyboard.dismiss();
    setProblem(null);
    setPhase('starting');

    let before = '';
    const hints = await loadHints();
    const result = await dictate({
      locale,
      hints,
      stop: controller.signal,
      canTranscribe: () => serverCheck.mutateAsync({}),
      onListening() {
        before = latestText.current;
        setStartedAt(Date.now());
        setPhase('listening');
      },
      onText: (spoken) => onChange((latestText.current = followedBy(before, spoken))),
      onLevel: (loudness) => level.set(withTiming(loudness, { duration: duration.quick })),
    });

    if (result.recording) transcribeRecording({ base64: result.recording, locale, hints });
    if (stopper.current !== controller) return;
    level.set(withTiming(0, { duration: duration.calm }));
    setPhase('idle');
    setProblem(result.problem);
    (result.problem ? haptics.failure : haptics.tick)();
  }

  const stop = useCallback(() => {
    stopper.current?.abort();
    setPhase((current) => (current === 'idle' ? current : 'finishing'));
  }, []);
  useFocusEffect(useCallback(() => stop, [stop]));

  const { isPending: transcribing, error, variables } = transcription;
  return {
    start,
    stop,
    level,
    held,
    setHeld,
    hasWords: text.trim() !== '',
    problem,
    dismissProblem: () => setProblem(null),
    /** The microphone is on, or about to be. */
    active: phase === 'starting' || phase === 'listening',
    listeningSince: phase === 'listening' ? startedAt : null,
    /** Words may still arrive. */
    busy: phase !== 'idle' || transcribing,
    transcribing,
    /** The recording is kept for another try. */
    failedTranscription: error && { error, retry: () => transcribeRecording(variables) },
  };
}

export type Dictation = ReturnType<typeof useDictation>;
