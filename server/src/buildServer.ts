import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import type { AnswerProvider } from './answers/answerProvider';
import { answerRoutes } from './answers/answerRoutes';
import { bookRoutes } from './books/bookRoutes';
import type { Clock } from './clock';
import { coverRoutes } from './covers/coverRoutes';
import type { CoverSource } from './covers/coverSource';
import { eventRoutes } from './events/eventRoutes';
import { healthRoutes } from './health/healthRoutes';
import { ApiError } from './http/ApiError';
import { drainConnectionsOnClose } from './http/drainConnectionsOnClose';
import { handleClientError, handleError } from './http/handleError';
import { registerOpenApi } from './http/registerOpenApi';
import { requireAnonymousId } from './http/requireAnonymousId';
import type { ReceiptVerifiers } from './subscriptions/receiptVerifier';
import { subscriptionRoutes } from './subscriptions/subscriptionRoutes';
import { createSubscriptionService } from './subscriptions/subscriptionService';

/** Fits the largest valid answer request with every character written as a JSON escape. */
const BODY_LIMIT_BYTES = 320 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

export interface ServerSettings {
  /** Addresses or CIDR ranges of the proxies whose `X-Forwarded-For` header is trusted. */
  trustedProxies: string[];
  /** Like the next three, a limit per client address and instance. It covers all other routes. */
  requestsPerMinute: number;
  coversPerMinute: number;
  receiptsPerMinute: number;
  questionsPerHour: number;
  /** Cloud answers per UTC day, over all readers and instances. */
  dailyAnswerCap: number;
}

export interface ServerDependencies {
  pool: Pool;
  clock: Clock;
  logger: FastifyBaseLogger;
  receiptVerifiers: ReceiptVerifiers;
  answerProvider: AnswerProvider | null;
  coverSource: CoverSource | null;
  settings: ServerSettings;
}

/** Builds the API without listening. The caller applies migrations first and ends `pool` last. */
export async function buildServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { pool, clock, logger, answerProvider, coverSource, settings } = dependencies;
  const { receiptsPerMinute, questionsPerHour, dailyAnswerCap } = settings;
  const subscriptionService = createSubscriptionService(dependencies);
  const server = fastify({
    loggerInstance: logger,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
    frameworkErrors: handleError,
    clientErrorHandler: handleClientError,
    // Requests on open connections are served during shutdown; the pool outlives the server.
    return503OnClosing: false,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('notFound', 'No route matches this method and path');
  });

  drainConnectionsOnClose(server);

  await server.register(helmet);
  await server.register(rateLimit, {
    max: settings.requestsPerMinute,
    timeWindow: '1 minute',
    errorResponseBuilder: (_request, { after }) =>
      new ApiError('rateLimited', `Too many requests from this address; retry in ${after}`),
  });
  await registerOpenApi(server);

  server.register(healthRoutes, { pool });
  server.register(async (scope) => {
    // Only the first limiter to see a request applies, so this one replaces the global limit.
    scope.addHook('onRequest', scope.rateLimit({ max: settings.coversPerMinute }));
    scope.register(coverRoutes, { coverSource });
  });
  server.register(async (scope) => {
    requireAnonymousId(scope);
    scope.register(bookRoutes, { pool, hasCoverSource: coverSource !== null });
    scope.register(eventRoutes, { pool, clock });
    scope.register(subscriptionRoutes, { subscriptionService, receiptsPerMinute });
    scope.register(answerRoutes, {
      pool,
      clock,
      subscriptionService,
      answerProvider,
      questionsPerHour,
      dailyAnswerCap,
    });
  });
  return server;
}
