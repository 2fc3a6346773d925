import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const goals = sqliteTable('goals', {
  year: integer().primaryKey(),
  targetBooks: integer().notNull(),
});

/** Maintained by triggers. A day whose totals are all zero has no row. */
export const dailyTotals = sqliteTable('daily_totals', {
  date: text().primaryKey(),
  pageCount: integer().notNull(),
  readMs: integer().notNull(),
  finishedCount: integer().notNull(),
  /** Number of sessions and progress entries that make the day count for the streak. */
  activityCount: integer().notNull(),
});

/** Finished reads per year and tag spelling, maintained by triggers. Undated reads have year -1. */
export const tagTotals = sqliteTable('tag_totals', {
  year: integer().notNull(),
  tagKey: text().notNull(),
  name: text().notNull(),
  readCount: integer().notNull(),
});
