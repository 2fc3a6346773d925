import Ionicons from '@expo/vector-icons/Ionicons';
import { colord } from 'colord';
import { useSyncExternalStore } from 'react';
import { formatTime } from '@/i18n/format';
import { subscribeToTime, useDeviceTime } from './useDeviceTime';

/** expo-status-bar does nothing on the web, so the bar follows the header's first text. */
function readHeaderColor(): string {
  const texts = [...document.querySelectorAll('[data-testid=app] [dir=auto]')];
  const headerText = texts.find((text) =>
    text.checkVisibility({ visibilityProperty: true, opacityProperty: true }),
  );
  return headerText && colord(getComputedStyle(headerText).color).isDark() ? 'black' : 'white';
}

export function StatusBar() {
  const color = useSyncExternalStore(subscribeToTime, readHeaderColor);
  return (
    <div className="status-bar" aria-hidden style={{ color }}>
      <span>{formatTime(useDeviceTime())}</span>
      <Ionicons name="wifi" size={17} color={color} />
      <Ionicons name="battery-full" size={22} color={color} />
    </div>
  );
}
