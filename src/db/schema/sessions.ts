import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { SESSION_STATES } from '@/domain/sessions/session';

export const sessions = sqliteTable('sessions', {
  id: text().primaryKey(),
  bookId: text().notNull(),
  readId: text().notNull(),
  state: text({ enum: SESSION_STATES }).notNull(),
  plannedMinutes: integer().notNull(),
  startedAt: integer().notNull(),
  endedAt: integer(),
  pausedAt: integer(),
  pausedMs: integer().notNull(),
  readMs: integer().notNull(),
  startedOn: text().notNull(),
  lastRanOn: text().notNull(),
  blocking: integer({ mode: 'boolean' }).notNull(),
  blockedAppCount: integer().notNull(),
  isLogPending: integer({ mode: 'boolean' }).notNull(),
  startPage: integer(),
  endPage: integer(),
  minutesListened: integer(),
});
