import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

// A device without a motor refuses, which is no reason to fail the action.
const bestEffort = (play: () => Promise<void>) => (): void => void play().catch(() => undefined);

export const haptics = {
  selection: bestEffort(() => selectionAsync()),
  light: bestEffort(() => impactAsync(ImpactFeedbackStyle.Light)),
  heavy: bestEffort(() => impactAsync(ImpactFeedbackStyle.Heavy)),
  success: bestEffort(() => notificationAsync(NotificationFeedbackType.Success)),
  warning: bestEffort(() => notificationAsync(NotificationFeedbackType.Warning)),
  error: bestEffort(() => notificationAsync(NotificationFeedbackType.Error)),
};
