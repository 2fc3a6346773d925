import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@hushleaf/contract/errors';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../package.json';

/** Serves `GET /openapi.json`, generated from the schemas of routes registered after this call. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  server.addHook('onRoute', (route) => {
    const response = Object.assign(
      { '4xx': errorResponseSchema, '5xx': errorResponseSchema },
      route.schema?.response,
    );
    route.schema = { ...route.schema, response };
  });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Hushleaf API', version },
      components: { securitySchemes: { anonymousId: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  server.get('/openapi.json', { schema: { hide: true } }, async () => server.swagger());
}
