import { t } from 'i18next';
import type { Executor } from '@/db/database';
import { getBook } from '@/db/repositories/bookRepository';
import { findCurrentBook } from '@/db/repositories/libraryRepository';
import { getReadPosition } from '@/db/repositories/progressRepository';
import { findActiveRead } from '@/db/repositories/readRepository';
import { findCurrentSession } from '@/db/repositories/sessionRepository';
import { getCurrentStreak } from '@/db/repositories/streakRepository';
import type { Book } from '@/domain/books/book';
import { addDays, toLocalDate, toLocalNoon } from '@/domain/localDate';
import { toPercent } from '@/domain/progress/positionDraft';
import { getPlannedMs, getUnlockAtMs } from '@/domain/sessions/sessionTiming';
import { formatPosition } from '@/i18n/positionLabels';
import type { LocalNotification } from '@/platform/notifications';
import type { SessionStatus, StatusBook } from '@/platform/sessionStatus';
import type { Dependencies } from '../serviceContext';

const END_NOTIFICATION_ID = 'session-end';

function toStatusBook({ id, title, authors, spineColor }: Book): StatusBook {
  return { id, title, author: authors.join(', ') || null, spineColor };
}

async function readIdleStatus(executor: Executor, nowMs: number): Promise<SessionStatus> {
  const book = await findCurrentBook(executor);
  const read = book && (await findActiveRead(executor, book.id));
  const position = read ? await getReadPosition(executor, read) : 0;
  const today = toLocalDate(nowMs);
  const streak = await getCurrentStreak(executor, today);
  const expiryDate = addDays(today, streak.includesToday ? 2 : 1);
  return {
    state: 'idle',
    book: book && toStatusBook(book),
    // Widgets round down, so the fraction is rounded here to the percentage that the app shows.
    progressFraction: read?.length ? toPercent(position, read.length) / 100 : null,
    progressLabel: read && formatPosition(read, position),
    streakDayCount: streak.dayCount,
    streakExpiresAtMs: toLocalNoon(expiryDate).setHours(0),
  };
}

async function readStatus(executor: Executor, nowMs: number): Promise<SessionStatus> {
  const session = await findCurrentSession(executor);
  if (!session) return readIdleStatus(executor, nowMs);
  const book = toStatusBook(await getBook(executor, session.bookId));
  if (session.state === 'ended') return { state: 'finished', book, timeReadMs: session.readMs };
  const plannedMs = getPlannedMs(session);
  const unlockAtMs = getUnlockAtMs(session);
  const fields = { book, plannedMs, blockedAppCount: session.blockedAppCount };
  return session.state === 'running'
    ? { ...fields, state: 'running', endsAtMs: unlockAtMs }
    : { ...fields, state: 'paused', remainingMs: plannedMs - session.readMs, unlockAtMs };
}

function createEndNotification(status: SessionStatus): LocalNotification | null {
  if (status.state !== 'running' && status.state !== 'paused') return null;
  const bodyKey = status.blockedAppCount > 0 ? 'blockingBody' : 'plainBody';
  return {
    id: END_NOTIFICATION_ID,
    channelName: t('sessions.notification.channel'),
    title: t(`sessions.notification.${status.state}Title`),
    body: t(`sessions.notification.${bodyKey}`, { title: status.book.title }),
    deliverAtMs: status.state === 'running' ? status.endsAtMs : status.unlockAtMs,
  };
}

/** Mirrors the stored state on the widget, the live activity and the end notification. */
export function createStatusPublisher({
  clock,
  database,
  notifications,
  sessionStatus,
}: Dependencies<'clock' | 'database' | 'notifications' | 'sessionStatus'>) {
  let publishedJson: string | null = null;

  /** Never rejects: a session continues without its mirrors, and the next call tries again. */
  return async function publishStatus({ isForced }: { isForced: boolean }): Promise<void> {
    const status = await database
      .read((executor) => readStatus(executor, clock.now()))
      .catch(() => null);
    const json = JSON.stringify(status);
    if (!status || (json === publishedJson && !isForced)) return;
    const notification = createEndNotification(status);
    const results = await Promise.allSettled([
      sessionStatus.publishStatus(status),
      notification
        ? notifications.scheduleNotification(notification)
        : notifications.removeNotification(END_NOTIFICATION_ID),
    ]);
    publishedJson = results.every((result) => result.status === 'fulfilled') ? json : null;
  };
}
