export interface LocalNotification {
  id: string;
  /** Name of the notification's category in Android's settings. Each `id` has its own. */
  channelName: string;
  title: string;
  body: string;
  deliverAtMs: number;
}

/** The system shows a notification only with permission, and while the app is not in front. */
export interface Notifications {
  /** Replaces any scheduled notification with the same `id`. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Cancels the notification if it is scheduled, and dismisses it if it was delivered. */
  removeNotification(id: string): Promise<void>;
}
