import * as ExpoNotifications from 'expo-notifications';
import type { Notifications } from '../notifications';

export function createNotifications(): Notifications {
  return {
    async schedule({ id, title, body, deliverAtMs }) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { type: ExpoNotifications.SchedulableTriggerInputTypes.DATE, date: deliverAtMs },
      });
    },
    cancel: ExpoNotifications.cancelScheduledNotificationAsync,
  };
}
