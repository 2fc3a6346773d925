import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import { z } from 'zod';

const createProbeOptions = (summary: string) => ({
  logLevel: 'silent' as const,
  config: { rateLimit: false as const },
  schema: { summary, response: { 200: z.object({ status: z.literal('ok') }) } },
});

export const healthRoutes: FastifyPluginAsyncZod<{ pool: Pool }> = async (server, { pool }) => {
  server.get('/health', createProbeOptions('Check that the process is running'), async () => ({
    status: 'ok' as const,
  }));

  server.get('/ready', createProbeOptions('Check that the database responds'), async () => {
    await pool.query('select 1');
    return { status: 'ok' as const };
  });
};
