import type { FastifyBaseLogger, FastifyRequest } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent } from 'pino';

/**
 * Keeps an error's class, codes and stack frames. Messages and other properties are dropped:
 * database, store and model clients put parameters, receipts and prompts in them.
 */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const codes = ['code', 'status', 'httpStatusCode', 'apiError']
    .map((key): [string, unknown] => [key, Reflect.get(error, key)])
    .filter(([, value]) => value != null && /^\w{1,40}$/.test(String(value)));
  return {
    type: error.constructor.name,
    ...Object.fromEntries(codes),
    frames: error.stack
      ?.split('\n')
      .slice(error.message.split('\n').length)
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Creates a JSON logger that records a request's route pattern, and no URL, header or address. */
export function createLogger(
  level: LevelWithSilent,
  stream?: DestinationStream,
): FastifyBaseLogger {
  const serializers = {
    req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
    err: serializeError,
  };
  return pino({ level, serializers }, stream);
}
