import { anonymousIdSchema } from '@hushleaf/contract/anonymousId';
import type { FastifyInstance } from 'fastify';
import { computeSha256 } from '../computeSha256';
import { ApiError } from './ApiError';

declare module 'fastify' {
  interface FastifyRequest {
    /** SHA-256 of the caller's anonymous ID. The ID itself is a credential and is never stored. */
    anonymousIdHash: string;
  }
}

/** Makes every route in `scope` require `Authorization: Bearer ANONYMOUS_ID`. */
export function requireAnonymousId(scope: FastifyInstance): void {
  scope.decorateRequest('anonymousIdHash', '');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ anonymousId: [] }] };
  });
  scope.addHook('onRequest', async (request, reply) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const { data: anonymousId } = anonymousIdSchema.safeParse(token);
    if (!anonymousId) {
      reply.header('www-authenticate', 'Bearer');
      throw new ApiError('unauthorized', 'Authorization must be "Bearer" and a version 4 UUID');
    }
    request.anonymousIdHash = computeSha256(anonymousId.toLowerCase());
  });
}
