import { z } from 'zod';

/** HTTP status of each API error code. */
export const ERROR_STATUS = {
  invalidRequest: 400,
  receiptInvalid: 400,
  unauthorized: 401,
  notFound: 404,
  payloadTooLarge: 413,
  rateLimited: 429,
  monthlyLimitReached: 429,
  dailyCapReached: 429,
  internalError: 500,
  notConfigured: 503,
  upstreamUnavailable: 503,
  databaseUnavailable: 503,
} as const;

export type ApiErrorCode = keyof typeof ERROR_STATUS;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ApiErrorCode[]),
    message: z.string(),
  }),
});
