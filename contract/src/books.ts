import { z } from 'zod';
import { isValidIsbn13 } from './isbn';

export const MAX_QUERY_LENGTH = 200;
export const MAX_ISBN_BATCH_SIZE = 200;

const isbn13Schema = z.string().refine(isValidIsbn13, 'must be a valid ISBN-13');

export const catalogBookSchema = z.object({
  id: z.string(),
  title: z.string(),
  authors: z.array(z.string()),
  year: z.int().nullable(),
  /** Path on the API server, such as `/covers/12`. It needs no bearer token. */
  coverUrl: z
    .string()
    .regex(/^\/covers\/[\w-]+$/)
    .nullable(),
  isbn13: z.string().nullable(),
  pageCount: z.int().positive().nullable(),
});
export type CatalogBook = z.infer<typeof catalogBookSchema>;

/** `GET /books/search` */
export const searchQuerySchema = z.object({ q: z.string().max(MAX_QUERY_LENGTH) });

/** `GET /books/isbn/{isbn13}` */
export const isbnParamsSchema = z.object({ isbn13: isbn13Schema });

/** `POST /books/isbn-lookups`. Unknown ISBNs are absent from the response. */
export const isbnBatchSchema = z.object({
  isbn13s: z.array(isbn13Schema).min(1).max(MAX_ISBN_BATCH_SIZE),
});

export const catalogBookListSchema = z.object({ books: z.array(catalogBookSchema) });
