export type PermissionName = 'camera' | 'microphone' | 'notifications';

export interface Permissions {
  /** Shows the system prompt if the reader has not answered yet. Resolves to whether it is granted. */
  request(name: PermissionName): Promise<boolean>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
