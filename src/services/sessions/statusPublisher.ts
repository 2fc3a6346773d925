import { t } from 'i18next';
import type { Executor } from '@/db/database';
import { getBook } from '@/db/repositories/bookRepository';
import { findActiveSession, findPendingLogSession } from '@/db/repositories/sessionRepository';
import type { Book } from '@/domain/books/book';
import type { Session } from '@/domain/sessions/session';
import { getPlannedMs, getUnlockAtMs } from '@/domain/sessions/sessionTiming';
import type { LocalNotification } from '@/platform/notifications';
import type { SessionStatus, StatusBook } from '@/platform/sessionStatus';
import type { Dependencies } from '../serviceContext';

const END_NOTIFICATION_ID = 'session-end';

/** Finds the active session, else the one that awaits its log. */
export async function findCurrentSession(executor: Executor): Promise<Session | null> {
  return (await findActiveSession(executor)) ?? findPendingLogSession(executor);
}

function toStatusBook({ id, title, authors, spineColor }: Book): StatusBook {
  return { id, title, author: authors.join(', ') || null, spineColor };
}

async function readIdleStatus(_executor: Executor, _nowMs: number): Promise<SessionStatus> {
  return {
    state: 'idle',
    book: null,
    progressFraction: null,
    progressLabel: null,
    streakDayCount: 0,
    streakExpiresAtMs: 0,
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
