import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import type { HoldForeground } from './types';

const TAG = 'dictation';

export const holdForeground: HoldForeground = (onLeft) => {
  // A device that refuses to stay awake can still dictate.
  const awake = activateKeepAwakeAsync(TAG).then(
    () => true,
    () => false,
  );
  const watch = AppState.addEventListener('change', (state) => state === 'background' && onLeft());
  return () => {
    watch.remove();
    void awake.then((isHeld) => (isHeld ? deactivateKeepAwake(TAG) : undefined));
  };
};
