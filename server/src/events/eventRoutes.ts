import { analyticsEventSchema } from '@hushleaf/contract/events';
import { sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { bigint, date, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import { z } from 'zod';
import { formatUtcDate, type Clock } from '../clock';

const eventCounts = pgTable('event_counts', {
  day: date().notNull(),
  name: text().notNull(),
  properties: jsonb().notNull(),
  count: bigint({ mode: 'number' }).notNull(),
});

export const eventRoutes: FastifyPluginAsyncZod<{ pool: Pool; clock: Clock }> = async (
  server,
  { pool, clock },
) => {
  const database = drizzle(pool);
  const schema = {
    summary: 'Count an anonymous usage event',
    body: analyticsEventSchema,
    response: { 204: z.undefined() },
  };

  server.post('/events', { schema }, async (request, reply) => {
    const { name, ...properties } = request.body;
    await database
      .insert(eventCounts)
      .values({ day: formatUtcDate(clock.now()), name, properties, count: 1 })
      .onConflictDoUpdate({
        target: [eventCounts.day, eventCounts.name, eventCounts.properties],
        set: { count: sql`${eventCounts.count} + 1` },
      });
    return reply.status(204).send();
  });
};
