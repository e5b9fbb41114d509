import * as Haptics from 'expo-haptics';

import type { HapticsService } from '../types';

/** Feedback is optional, and a device without a vibration motor rejects it. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const haptics: HapticsService = {
  notifySuccess: () => ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  notifyError: () => ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
  playImpact: () => ignoreFailure(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  playSelection: () => ignoreFailure(Haptics.selectionAsync()),
};
