import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { LeafMark } from '@/components/ui/LeafMark';
import { MINUTE_MS } from '@/domain/localDate';
import { formatCountdown } from '@/domain/sessions/sessionTiming';
import { joinDetails } from '@/i18n/format';
import type { SessionStatus } from '@/platform/sessionStatus';
import { resolveStatus } from '../../fakes/sessionStatus';
import { device, openApp } from '../device';
import { useDeviceTime } from '../useDeviceTime';
import { AppIcon } from './AppIcon';

/** Follows the text of `targets/widget/StatusText.swift`. */
function describeStatus(status: SessionStatus, nowMs: number) {
  if (status.state === 'idle') {
    const fraction = status.progressFraction;
    return {
      fraction,
      value: fraction === null ? '' : `${Math.floor(fraction * 100 + 1e-9)}%`,
      caption: status.book ? (status.progressLabel ?? 'Tap to read') : 'Tap to open your library',
    };
  }
  if (status.state === 'finished') {
    const minutes = Math.floor(status.timeReadMs / MINUTE_MS);
    return {
      fraction: null,
      value: minutes ? `${minutes} min` : 'Done',
      caption: 'Log your progress',
    };
  }
  const count = status.blockedAppCount;
  const isPaused = status.state === 'paused';
  const remainingMs = isPaused
    ? status.remainingMs
    : Math.min(status.plannedMs, status.endsAtMs - nowMs);
  return {
    fraction: 1 - remainingMs / status.plannedMs,
    value: formatCountdown(remainingMs),
    caption:
      joinDetails(
        isPaused && 'Paused',
        count > 0 && `${count} ${count === 1 ? 'app' : 'apps'} blocked`,
      ) || 'Reading',
  };
}

/** The published status as the widget or the live activity shows it. */
export function StatusCard({ label }: { label: string }) {
  const nowMs = useDeviceTime();
  const status = resolveStatus(useStore(device.sessionStatus.state).status, nowMs);
  const { book } = status;
  const { fraction, value, caption } = describeStatus(status, nowMs);
  const idlePath = book ? `/books/${book.id}` : undefined;
  return (
    <button
      className="status-card"
      aria-label={label}
      onClick={() => openApp(status.state === 'idle' ? idlePath : '/session')}
    >
      <div className="status-cover" style={{ background: book?.spineColor }}>
        <LeafMark size={20} />
      </div>
      <div className="status-texts">
        <strong>{book?.title ?? 'Hushleaf'}</strong>
        <span>{caption}</span>
        {status.state === 'idle' && status.streakDayCount > 0 && (
          <span>
            <Icon name="flame" size={12} color="star" /> {status.streakDayCount}-day streak
          </span>
        )}
        {fraction !== null && (
          <div className="status-progress">
            <div style={{ width: `${fraction * 100}%` }} />
          </div>
        )}
      </div>
      <div className="status-value">{value}</div>
    </button>
  );
}

export function DeliveredNotifications() {
  return useStore(device.notifications.state).delivered.map(({ id, title, body }) => (
    <button key={id} className="status-card notification" onClick={() => openApp()}>
      <AppIcon size={36} />
      <div className="status-texts">
        <strong>{title}</strong>
        <span>{body}</span>
      </div>
    </button>
  ));
}
