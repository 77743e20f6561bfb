import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressableProps } from 'react-native';
import type { Dictation } from './useDictation';

const LONGEST_TAP_MS = 400;
/** A thumb wanders while its owner looks around the room. */
const ALLOWED_DRIFT = 400;

/** Hold to talk, or tap to lock the microphone on and tap again to stop. */
export function useTalkButton({ active, start, stop, setHeld }: Dictation) {
  const { t } = useTranslation();
  const touch = useRef({ isDown: false, at: 0 });
  const touchOwesPress = useRef(false);
  const toggle = () => (active ? stop() : void start());
  const isBrief = () => Date.now() - touch.current.at <= LONGEST_TAP_MS;

  return {
    'aria-label': t(active ? 'home.dictation.stop' : 'home.dictation.start'),
    cancelable: false,
    pressRetentionOffset: ALLOWED_DRIFT,
    onPressIn() {
      touch.current = { isDown: true, at: Date.now() };
      touchOwesPress.current = true;
      setHeld(!active);
      toggle();
    },
    onPressOut() {
      if (!isBrief()) stop();
      touch.current = { isDown: false, at: Date.now() };
      setHeld(false);
    },
    // A screen reader presses without touching.
    onPress() {
      const endsTouch = touchOwesPress.current && (touch.current.isDown || isBrief());
      touchOwesPress.current = false;
      if (!endsTouch) toggle();
    },
  } satisfies PressableProps;
}
