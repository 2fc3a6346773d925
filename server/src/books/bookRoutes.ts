import {
  catalogBookListSchema,
  catalogBookSchema,
  isbnBatchSchema,
  isbnParamsSchema,
  searchQuerySchema,
  type CatalogBook,
} from '@hushleaf/contract/books';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import { ApiError } from '../http/ApiError';
import { findEditions, type CatalogEntry } from './catalogQueries';
import { searchCatalog } from './searchCatalog';

interface BookRouteOptions {
  pool: Pool;
  /** If false, every `coverUrl` is null. */
  hasCoverSource: boolean;
}

export const bookRoutes: FastifyPluginAsyncZod<BookRouteOptions> = async (
  server,
  { pool, hasCoverSource },
) => {
  const convertToBook = (entry: CatalogEntry): CatalogBook => ({
    id: entry.workId,
    title: entry.title,
    authors: entry.authors,
    year: entry.year,
    coverUrl: hasCoverSource && entry.coverId ? `/covers/${entry.coverId}` : null,
    isbn13: entry.isbn13,
    pageCount: entry.pageCount,
  });

  server.get(
    '/books/search',
    {
      schema: {
        summary: 'Search by title, author or ISBN',
        querystring: searchQuerySchema,
        response: { 200: catalogBookListSchema },
      },
    },
    async ({ query }) => ({ books: (await searchCatalog(pool, query.q)).map(convertToBook) }),
  );

  server.get(
    '/books/isbn/:isbn13',
    {
      schema: {
        summary: 'Look up one edition',
        params: isbnParamsSchema,
        response: { 200: catalogBookSchema },
      },
    },
    async ({ params }) => {
      const [entry] = await findEditions(pool, [params.isbn13]);
      if (!entry) throw new ApiError('notFound', 'No edition has this ISBN');
      return convertToBook(entry);
    },
  );

  server.post(
    '/books/isbn-lookups',
    {
      schema: {
        summary: 'Look up several editions',
        body: isbnBatchSchema,
        response: { 200: catalogBookListSchema },
      },
    },
    async ({ body }) => ({ books: (await findEditions(pool, body.isbn13s)).map(convertToBook) }),
  );
};
