import { useMemo } from 'react';
import type { Letter } from '../../core/api/documents';
import { useEngine } from './context';

/** What the user changed in a prepared letter, kept on the phone in case the app is closed before it leaves. */
export function useLetterEdits(letterId: string) {
  const { storage } = useEngine();
  return useMemo(() => {
    const key = `letterEdits/${letterId}`;
    return {
      read: async () => (await storage.get<Letter>([key]))[0] ?? null,
      keep: (letter: Letter | null) => storage.put(key, letter),
    };
  }, [storage, letterId]);
}
