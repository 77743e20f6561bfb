import { useCallback, useEffect } from 'react';
import { useReader } from '../../../data/records';
import { speechHints } from './speechHints';

const AFTER_LAUNCH_MS = 2000;
/** The first words matter more than the hints. */
const LONGEST_WAIT_MS = 150;

/** Returns a function that gives the hints, having loaded their records once the screen was quiet. */
export function useSpeechHints(): () => Promise<string[]> {
  const { readAll } = useReader();
  const load = useCallback(() => Promise.all([readAll('clients'), readAll('catalogItems')]), [readAll]);

  useEffect(() => {
    const timer = setTimeout(load, AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, [load]);

  return () =>
    Promise.race([
      load().then(
        (records) => speechHints(...records),
        () => [],
      ),
      new Promise<string[]>((resolve) => setTimeout(resolve, LONGEST_WAIT_MS, [])),
    ]);
}
