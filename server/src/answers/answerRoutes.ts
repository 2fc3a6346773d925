import {
  type AnswerRequest,
  answerRequestSchema,
  answerResponseSchema,
  answerUsageSchema,
  buildAnswerPrompt,
  type CitedAnswer,
  getMonthlyAnswerLimit,
  parseCitedAnswer,
} from '@hushleaf/contract/answers';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import type { Clock } from '../clock';
import { ApiError } from '../http/ApiError';
import type { SubscriptionService } from '../subscriptions/subscriptionService';
import type { AnswerProvider } from './answerProvider';
import { createAnswerQuota, type Quota } from './answerQuota';

interface AnswerRouteOptions {
  pool: Pool;
  clock: Clock;
  subscriptionService: SubscriptionService;
  answerProvider: AnswerProvider | null;
  questionsPerHour: number;
  dailyAnswerCap: number;
}

async function generateCitedAnswer(
  provider: AnswerProvider,
  request: AnswerRequest,
  signal: AbortSignal,
): Promise<CitedAnswer> {
  const text = await provider.generateAnswer(buildAnswerPrompt(request), signal).catch((cause) => {
    throw new ApiError('upstreamUnavailable', 'The model endpoint gave no answer', { cause });
  });
  const citedAnswer = parseCitedAnswer(text, request.notes);
  if (!citedAnswer.answer) throw new ApiError('upstreamUnavailable', "The model's answer is empty");
  return citedAnswer;
}

export const answerRoutes: FastifyPluginAsyncZod<AnswerRouteOptions> = async (server, options) => {
  const { pool, clock, subscriptionService, answerProvider } = options;
  const answerQuota = createAnswerQuota(pool, clock, options.dailyAnswerCap);

  async function getQuota(anonymousIdHash: string): Promise<Quota> {
    const { status, quotaKey } = await subscriptionService.getSubscriber(anonymousIdHash);
    return { key: quotaKey, limit: getMonthlyAnswerLimit(status.isPro) };
  }

  server.get(
    '/answers/usage',
    { schema: { summary: "Get this month's answer count", response: { 200: answerUsageSchema } } },
    async (request) => answerQuota.getUsage(await getQuota(request.anonymousIdHash)),
  );

  server.post(
    '/answers',
    {
      config: { rateLimit: { max: options.questionsPerHour, timeWindow: '1 hour' } },
      schema: {
        summary: 'Answer a question from notes',
        body: answerRequestSchema,
        response: { 200: answerResponseSchema },
      },
    },
    async (request, reply) => {
      if (!answerProvider) throw new ApiError('notConfigured', 'Cloud answers are not configured');
      // A client that disconnects receives no answer, so it must not spend one.
      const disconnectController = new AbortController();
      reply.raw.once('close', () => disconnectController.abort());

      const quota = await getQuota(request.anonymousIdHash);
      const reservationId = await answerQuota.reserveAnswer(quota);
      try {
        const { signal } = disconnectController;
        const citedAnswer = await generateCitedAnswer(answerProvider, request.body, signal);
        return { ...citedAnswer, usage: await answerQuota.commitReservation(reservationId, quota) };
      } catch (error) {
        await answerQuota.releaseReservation(reservationId);
        throw error;
      }
    },
  );
};
