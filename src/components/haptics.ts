import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const play = (effect: () => Promise<void>) => (): void =>
  void effect().catch(() => {
    // A device without a vibration motor has nothing to report.
  });

export const haptics = {
  tap: play(() => impactAsync(ImpactFeedbackStyle.Light)),
  notch: play(() => selectionAsync()),
  refuse: play(() => notificationAsync(NotificationFeedbackType.Warning)),
};
