import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { Haptics } from './types';

function playConfirmation(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => {
    // The screen also confirms the action, so missing feedback needs no handling.
  });
}

export function createHaptics(): Haptics {
  return { playConfirmation };
}
