import { useState } from 'react';
import { useStore } from 'zustand';
import { formatTime } from '@/i18n/format';
import { device, openApp } from '../device';
import { AppIcon } from './AppIcon';
import { HOME_APPS, type InstalledApp, PHONE_APP, SETTINGS_APP } from './installedApps';
import { DeliveredNotifications, StatusCard } from './StatusMirrors';

function AppButton({
  app,
  isBlocked,
  onClick,
}: {
  app?: InstalledApp;
  isBlocked?: boolean;
  onClick(): void;
}) {
  const name = app?.name ?? 'Hushleaf';
  return (
    <button
      className="home-app"
      aria-label={name}
      data-blocked={isBlocked}
      onClick={() => onClick()}
    >
      <AppIcon app={app} size={60} />
      <span>{name}</span>
    </button>
  );
}

/** Another app in the foreground, covered by the block screen while it is blocked. */
function ForegroundApp({ app, onClose }: { app: InstalledApp; onClose(): void }) {
  const { blockedAppIds, bookTitle } = useStore(device.screenTime.state);
  const isBlocked = blockedAppIds.includes(app.name);
  const unlockTime = formatTime(device.clock.now() + device.screenTime.getRemainingMs());
  return (
    <div
      className="phone-layer foreground-app"
      data-blocked={isBlocked}
      role="dialog"
      aria-label={app.name}
    >
      <AppIcon app={isBlocked ? undefined : app} size={88} />
      <h2>
        {app.name} is {isBlocked ? 'blocked' : 'open'}
      </h2>
      {isBlocked && (
        <p>
          You’re reading {bookTitle}. It unlocks at {unlockTime}.
        </p>
      )}
      <button onClick={onClose}>Close</button>
    </div>
  );
}

export function HomeScreen() {
  const { blockedAppIds } = useStore(device.screenTime.state);
  const [foregroundApp, setForegroundApp] = useState<InstalledApp | null>(null);
  if (foregroundApp)
    return <ForegroundApp app={foregroundApp} onClose={() => setForegroundApp(null)} />;
  return (
    <section className="phone-layer home-screen" aria-label="Home screen">
      <StatusCard label="Hushleaf widget" />
      <div className="home-grid">
        {HOME_APPS.map((app) => (
          <AppButton
            key={app.name}
            app={app}
            isBlocked={blockedAppIds.includes(app.name)}
            onClick={() => setForegroundApp(app)}
          />
        ))}
        <AppButton onClick={openApp} />
      </div>
      <DeliveredNotifications />
      <div className="home-dock">
        <AppButton app={PHONE_APP} onClick={() => setForegroundApp(PHONE_APP)} />
        <AppButton app={SETTINGS_APP} onClick={device.permissions.openSettings} />
      </div>
    </section>
  );
}
