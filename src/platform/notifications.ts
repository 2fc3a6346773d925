export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  deliverAtMs: number;
}

export interface Notifications {
  /** Replaces any scheduled notification with the same `id`. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
}
