import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { requestPermissionsAsync } from 'expo-notifications';
import type { PermissionName, Permissions } from '../permissions';

const REQUESTS: Record<PermissionName, () => Promise<{ granted: boolean }>> = {
  camera: Camera.requestCameraPermissionsAsync,
  microphone: requestRecordingPermissionsAsync,
  notifications: requestPermissionsAsync,
};

export const permissions: Permissions = {
  request: async (name) => (await REQUESTS[name]()).granted,
  openSettings,
};
