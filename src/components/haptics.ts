import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

// A device that cannot vibrate must not fail the action.
const play = (feedback: Promise<void>): void => void feedback.catch(() => {});

export const haptics = {
  tick: () => play(selectionAsync()),
  bump: () => play(impactAsync(ImpactFeedbackStyle.Medium)),
  success: () => play(notificationAsync(NotificationFeedbackType.Success)),
  failure: () => play(notificationAsync(NotificationFeedbackType.Error)),
};
