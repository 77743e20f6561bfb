import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { parisDay, type Day } from '../../core/calendar/days';

function onAppStateChange(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const today = () => parisDay(Date.now());

/** Today in Paris, read again when the app comes back from the background. */
export const useToday = (): Day => useSyncExternalStore(onAppStateChange, today);
