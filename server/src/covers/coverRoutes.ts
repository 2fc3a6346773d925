import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { ApiError } from '../http/ApiError';
import type { CoverImage, CoverSource } from './coverSource';

const MAX_CACHE_BYTES = 64 * 1024 * 1024;
/** Charged for every cache entry, so that missing covers are bounded too. */
const ENTRY_OVERHEAD_BYTES = 1024;
const MISSING_COVER_TTL_MS = 60 * 60 * 1000;

const coverParamsSchema = z.object({
  id: z.string().regex(/^[1-9]\d{0,9}$/, 'must be a positive integer of at most 10 digits'),
});

const coverResponse = {
  200: {
    description: 'A JPEG, PNG, WebP or GIF image',
    content: { 'image/*': { schema: z.unknown() } },
  },
};

export const coverRoutes: FastifyPluginAsyncZod<{ coverSource: CoverSource | null }> = async (
  server,
  { coverSource },
) => {
  // Concurrent requests for one ID share one fetch. A failed fetch is not cached.
  const cache =
    coverSource &&
    new LRUCache<number, { image: CoverImage | null }>({
      maxSize: MAX_CACHE_BYTES,
      sizeCalculation: ({ image }) => ENTRY_OVERHEAD_BYTES + (image?.bytes.length ?? 0),
      // An entry that is evicted during its fetch still answers the requests that wait for it.
      ignoreFetchAbort: true,
      async fetchMethod(coverId, _staleValue, { options }) {
        const image = await coverSource.fetchCover(coverId);
        if (!image) options.ttl = MISSING_COVER_TTL_MS;
        return { image };
      },
    });

  server.get(
    '/covers/:id',
    {
      schema: { summary: 'Get a cover image', params: coverParamsSchema, response: coverResponse },
    },
    async ({ params }, reply) => {
      if (!cache) throw new ApiError('notConfigured', 'No cover source is configured');
      const { image } = await cache.forceFetch(Number(params.id)).catch((cause: unknown) => {
        throw new ApiError('upstreamUnavailable', 'The cover source is unavailable', { cause });
      });
      if (!image) throw new ApiError('notFound', 'No cover has this ID');
      return reply
        .type(image.contentType)
        .header('cache-control', 'public, max-age=31536000, immutable')
        .header('cross-origin-resource-policy', 'cross-origin')
        .send(image.bytes);
    },
  );
};
