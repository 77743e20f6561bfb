import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { create } from 'zustand';
import { errorCodeOf } from '../../core/api/errors';
import { i18n } from '../i18n';
import type { Action } from './Button';
import { haptics } from './haptics';
import type { IconName } from './Icon';

export interface ToastContent {
  message: string;
  icon: IconName;
  action?: Action;
}

const GLANCE_MS = 3000;
const DECIDE_MS = 7000;

function show(content: ToastContent, visibilityTime: number) {
  Toast.show({ type: 'message', props: content, visibilityTime });
  AccessibilityInfo.announceForAccessibility(content.message);
}

/** An open sheet hides toasts: show its errors with `ErrorNotice`. */
export const toast = {
  info: (message: string) => show({ message, icon: 'information-outline' }, DECIDE_MS),
  success(message: string) {
    haptics.success();
    show({ message, icon: 'check-circle-outline' }, GLANCE_MS);
  },
  /** Takes a sentence, or anything thrown. */
  error(problem: unknown) {
    haptics.failure();
    const message = typeof problem === 'string' ? problem : i18n.t(`errors.${errorCodeOf(problem)}`);
    show({ message, icon: 'alert-circle-outline' }, DECIDE_MS);
  },
  undo: (message: string, onPress: () => void) =>
    show(
      { message, icon: 'check-circle-outline', action: { label: i18n.t('common.undo'), onPress } },
      DECIDE_MS,
    ),
};

export const useToastFloor = create(() => ({ height: 0 }));

/** Keeps toasts off the footer or floating bar of the screen in view. */
export function useToastsAbove(height: number) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const claim = () => useToastFloor.setState({ height });
    if (navigation?.isFocused() ?? true) claim();
    return navigation?.addListener('focus', claim);
  }, [height, navigation]);
}
