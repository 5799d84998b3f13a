import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A phone without a vibration motor simply gives no tick. */
export function tickSaved(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => {});
}
