import { SECOND } from '@moto/contract/policy';
import * as Notifications from 'expo-notifications';
import type { Notice } from './toast';

export const channelId = 'updates';

/** The system shows it even if the app has been stopped by then. Scheduling the same `name` again postpones it. */
export async function scheduleNotice(name: string, { title, body }: Notice, afterMs: number): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.scheduleNotificationAsync({
    identifier: name,
    content: { title, body, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: afterMs / SECOND, channelId },
  });
}

export function cancelNotice(name: string): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(name);
}
