import { useState } from 'react';
import type { Dictation } from './useDictation';

/** From the end of a dictation until its text is gone. It never changes under a finger that holds the microphone. */
export function useIsRereading({ busy, hasWords }: Dictation): boolean {
  const [stage, setStage] = useState<'blank' | 'speaking' | 'rereading'>('blank');
  if (busy && stage === 'blank') setStage('speaking');
  if (!busy && hasWords && stage === 'speaking') setStage('rereading');
  if (!busy && !hasWords && stage !== 'blank') setStage('blank');
  return stage === 'rereading';
}
