import type { PermissionName, Permissions } from '@/platform/permissions';
import type { CreateState } from './state';

export function createFakePermissions(createState: CreateState) {
  const state = createState<Record<PermissionName, boolean> & { isSettingsOpen: boolean }>(
    'phone:permissions',
    {
      camera: true,
      microphone: true,
      notifications: true,
      isSettingsOpen: false,
    },
  );
  const permissions: Permissions = {
    request: async (name) => state.getState()[name],
    openSettings: async () => state.setState({ isSettingsOpen: true }),
  };
  return { ...permissions, state };
}
