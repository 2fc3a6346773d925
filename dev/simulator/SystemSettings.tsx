import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { PermissionName } from '@/platform/permissions';
import { PanelButton, PanelCheckbox, SystemDialog } from './controls';
import { device, openApp, showHomeScreen } from './device';
import { ScreenTimeCheckbox } from './sessions/SessionSections';

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['camera', 'Camera'],
  ['microphone', 'Microphone'],
  ['notifications', 'Notifications'],
];

export function PermissionCheckboxes() {
  const permissions = useStore(device.permissions.state);
  return PERMISSION_LABELS.map(([name, label]) => (
    <PanelCheckbox
      key={name}
      label={label}
      isChecked={permissions[name]}
      onChange={(isGranted) => device.permissions.state.setState({ [name]: isGranted })}
    />
  ));
}

/** The app's page in the system settings. */
export function SystemSettings() {
  const { isSettingsOpen } = useStore(device.permissions.state);
  useEffect(() => {
    if (isSettingsOpen) showHomeScreen();
  }, [isSettingsOpen]);
  if (!isSettingsOpen) return null;
  return (
    <SystemDialog title="System settings">
      <ScreenTimeCheckbox />
      <PermissionCheckboxes />
      <PanelButton
        label="Back to Hushleaf"
        onClick={() => {
          device.permissions.state.setState({ isSettingsOpen: false });
          openApp();
        }}
      />
    </SystemDialog>
  );
}
