import { Icon } from '@/components/ui/Icon';
import { LeafMark } from '@/components/ui/LeafMark';
import type { InstalledApp } from './installedApps';

/** The icon of `app`, or of Hushleaf without it. */
export function AppIcon({ app, size }: { app?: InstalledApp; size: number }) {
  const background =
    app && `linear-gradient(oklch(0.74 0.17 ${app.hue}), oklch(0.58 0.19 ${app.hue}))`;
  return (
    <div className="app-icon" style={{ width: size, height: size, background }}>
      {app ? (
        <Icon name={app.icon} size={size * 0.54} color="onAccent" />
      ) : (
        <LeafMark size={size * 0.56} />
      )}
    </div>
  );
}
