import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { confirmDiscard } from './dialogs';

interface GuardOptions {
  mayLeave?: () => Promise<boolean>;
  /** The input was saved or discarded. */
  onLeave?: () => void;
}

/**
 * Asks before a screen with unsaved input is left, by any way out.
 * Returns `leave`, which goes back (or runs the navigation given) without asking: call it once saved.
 */
export function useDiscardGuard(dirty: boolean, { mayLeave = confirmDiscard, onLeave }: GuardOptions = {}) {
  const navigation = useNavigation();
  const settled = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (!settled.current && !(await mayLeave())) return;
    onLeave?.();
    navigation.dispatch(data.action);
  });

  return useCallback(
    (go: () => void = navigation.goBack) => {
      settled.current = true;
      onLeave?.();
      go();
    },
    [navigation, onLeave],
  );
}
