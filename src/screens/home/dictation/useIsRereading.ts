import { useState } from 'react';
import type { Dictation } from './useDictation';

/** From a dictation's end, or a failure, until the text is gone. It never changes under a finger. */
export function useIsRereading({ busy, hasWords }: Dictation, hasFailed: boolean): boolean {
  const [stage, setStage] = useState<'blank' | 'speaking' | 'rereading'>('blank');
  if (busy && stage === 'blank') setStage('speaking');
  if (!busy && hasWords && (stage === 'speaking' || (stage === 'blank' && hasFailed))) setStage('rereading');
  if (!busy && !hasWords && stage !== 'blank') setStage('blank');
  return stage === 'rereading';
}
