import { useStore } from 'zustand';
import { formatTime } from '@/i18n/format';
import { PanelButton, PanelCheckbox, PanelSection } from '../controls';
import { device, killApp } from '../device';
import { useDeviceTime } from '../useDeviceTime';
import { DeliveredNotifications, StatusCard } from './StatusMirrors';
import './sessions.css';

// The system's scheduler. It runs outside React, whether or not the app does.
setInterval(() => {
  device.screenTime.runDueUnlock();
  device.notifications.deliverDueNotifications();
}, 250);

function rebootPhone(): void {
  device.screenTime.resetUptime();
  killApp();
}

export function ScreenTimeCheckbox() {
  const { authorization } = useStore(device.screenTime.state);
  return (
    <PanelCheckbox
      label="Screen time access"
      isChecked={authorization === 'authorized'}
      onChange={device.screenTime.setAuthorized}
    />
  );
}

function ScreenTimeSection() {
  const { authorization, blockedAppIds, isRegistrationFailing } = useStore(device.screenTime.state);
  const count = blockedAppIds.length;
  return (
    <PanelSection title="Screen time">
      <p>Blocked: {count > 4 ? `${count} apps` : blockedAppIds.join(', ') || 'nothing'}</p>
      <ScreenTimeCheckbox />
      <PanelCheckbox
        label="Fail registration"
        isChecked={isRegistrationFailing}
        onChange={(isChecked) =>
          device.screenTime.state.setState({ isRegistrationFailing: isChecked })
        }
      />
      <PanelButton
        label={authorization === 'authorized' ? 'Revoke access' : 'Deny access'}
        disabled={authorization === 'denied'}
        onClick={() => device.screenTime.setAuthorized(false)}
      />
      <PanelButton label="Reboot" onClick={rebootPhone} />
    </PanelSection>
  );
}

function LockScreen() {
  const { state } = useStore(device.sessionStatus.state).status;
  return (
    <div className="lock-screen">
      <time>{formatTime(useDeviceTime())}</time>
      {(state === 'running' || state === 'paused') && <StatusCard label="Live activity" />}
      <DeliveredNotifications />
    </div>
  );
}

export function SessionSections() {
  return (
    <>
      <ScreenTimeSection />
      <PanelSection title="Widget and lock screen">
        <StatusCard label="Widget" />
        <LockScreen />
      </PanelSection>
    </>
  );
}
