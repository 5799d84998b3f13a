import type { NotificationResponse } from 'expo-notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { t } from '../i18n';

const CHANNEL = 'reminders';

export type Permission = 'granted' | 'denied' | 'undetermined';

export type Alert = { id: string; carId: string; title: string; body: string };

/** Android needs the channel before it will ask for permission. Making it again renames it to the user's language. */
async function prepareChannel(): Promise<void> {
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync(CHANNEL, { name: t('reminders.title'), importance: Notifications.AndroidImportance.HIGH });
}

/** `undetermined` for as long as the system would still show its question. */
export async function alertPermission(): Promise<Permission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  // On Android `granted` can stay true while the app's notifications are switched off. `status` cannot.
  if (status === 'granted')
    return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export async function requestAlertPermission(): Promise<void> {
  await prepareChannel();
  await Notifications.requestPermissionsAsync();
}

export async function pendingAlerts(): Promise<Pick<Alert, 'id' | 'title' | 'body'>[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({ id: identifier, title: content.title ?? '', body: content.body ?? '' }));
}

/** Shows an alert at an instant, or at once. It replaces a pending one with the same id. */
export async function scheduleAlert({ id, carId, title, body }: Alert, at?: number): Promise<void> {
  await prepareChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { carId }, sound: true },
    trigger: at === undefined ? { channelId: CHANNEL } : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL },
  });
}

export function cancelAlert(id: string): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(id);
}

/** Lets alerts show while the app is open, and reports taps on them, the one that launched the app too. */
export function listenToAlerts(onTap: (carId: string) => void): () => void {
  Notifications.setNotificationHandler({
    // Android shows no banner for a silent notification.
    handleNotification: async () => ({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false }),
  });

  function respond(response: NotificationResponse | null): void {
    if (!response)
      return;
    Notifications.clearLastNotificationResponse();
    onTap(String(response.notification.request.content.data?.carId));
  }

  respond(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(respond);
  return () => subscription.remove();
}
