import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  dismissNotificationAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../notifications';

/** Sets no notification handler, so nothing is shown while the app is in the foreground. */
export function createNotifications(): Notifications {
  return {
    async scheduleNotification({ id, channelName, title, body, deliverAtMs }) {
      if (Platform.OS === 'android') {
        await setNotificationChannelAsync(id, {
          name: channelName,
          importance: AndroidImportance.HIGH,
          enableVibrate: true,
        });
      }
      await scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          // iOS truncates the date to a second, which would deliver before `deliverAtMs`.
          date: Math.ceil(deliverAtMs / 1000) * 1000,
          channelId: id,
        },
      });
    },

    async removeNotification(id) {
      await cancelScheduledNotificationAsync(id);
      await dismissNotificationAsync(id);
    },
  };
}
