import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { appName } from '@/environment/settings';
import { channelId } from './scheduledNotices';
import { showToast, type Notice } from './toast';

const openers = new Map<string, () => void>();

Notifications.addNotificationResponseReceivedListener(({ notification }) => {
  openers.get(notification.request.identifier)?.();
  openers.delete(notification.request.identifier);
});

/** A refusal is fine: the status still shows in the app. */
export async function allowNotifications(): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: appName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.requestPermissionsAsync();
}

async function notify({ title, body, open }: Notice): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  const id = await Notifications.scheduleNotificationAsync({
    content: { title, body, sound: true },
    trigger: { channelId },
  });
  if (open) openers.set(id, open);
}

/** What the tray still says of an account's orders, and the taps that would open them. */
export function forgetNotifications(): void {
  openers.clear();
  void Notifications.dismissAllNotificationsAsync();
}

/** In the app while it is in front, otherwise as a local notification. */
export function presentNotice(notice: Notice): void {
  if (AppState.currentState === 'background') void notify(notice);
  else showToast(notice);
}
