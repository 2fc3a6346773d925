import { integer, sqliteTable } from 'drizzle-orm/sqlite-core';

export const goals = sqliteTable('goals', {
  year: integer().primaryKey(),
  targetBooks: integer().notNull(),
});
