import {
  answerResponseSchema,
  answerUsageSchema,
  MAX_ANSWER_TIMEOUT_MS,
} from '@hushleaf/contract/answers';
import { catalogBookListSchema, catalogBookSchema } from '@hushleaf/contract/books';
import { type ApiErrorCode, errorResponseSchema } from '@hushleaf/contract/errors';
import { subscriptionStatusSchema } from '@hushleaf/contract/subscription';
import axios, { type AxiosRequestConfig, isAxiosError } from 'axios';
import { z } from 'zod';
import { AppError } from '@/domain/appError';
import type { Dependencies } from '../serviceContext';
import { createStoredIdGetter } from '../storedId';
import { type ApiClient, REQUEST_TIMEOUT_MS } from './apiClient';

const ANONYMOUS_ID_KEY = 'anonymousId';
/** For responses whose body is not the API's JSON error. */
const STATUS_CODES: Record<number, ApiErrorCode> = { 404: 'notFound', 429: 'rateLimited' };

function toAppError(error: unknown, hasTimeoutElapsed: boolean): unknown {
  if (!isAxiosError(error) || error.code === 'ERR_CANCELED') return error;
  if (!error.response) {
    // React Native on Android reports OkHttp's call timeout as a network error.
    return new AppError(error.code === 'ETIMEDOUT' || hasTimeoutElapsed ? 'timeout' : 'offline');
  }
  const { data, status } = error.response;
  const code = errorResponseSchema.safeParse(data).data?.error.code;
  return new AppError(code ?? STATUS_CODES[status] ?? 'internalError', { status });
}

export function createHttpApiClient(
  baseUrl: string,
  { createId, secureStorage }: Dependencies<'createId' | 'secureStorage'>,
): ApiClient {
  const http = axios.create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    transitional: { clarifyTimeoutError: true },
  });

  function fetchResponse<Body>({ timeout = REQUEST_TIMEOUT_MS, ...config }: AxiosRequestConfig) {
    const startedAtMs = performance.now();
    return http.request<Body>({ ...config, timeout }).catch((error: unknown) => {
      throw toAppError(error, performance.now() - startedAtMs >= timeout);
    });
  }

  const getAnonymousId = createStoredIdGetter(secureStorage, ANONYMOUS_ID_KEY, createId);

  async function sendRequest<Body>(
    schema: z.ZodType<Body>,
    url: string,
    config: AxiosRequestConfig = {},
  ): Promise<Body> {
    const headers = { Authorization: `Bearer ${await getAnonymousId()}` };
    const response = await fetchResponse({
      url,
      method: config.data ? 'POST' : 'GET',
      headers,
      ...config,
    });
    const result = schema.safeParse(response.data);
    if (!result.success) throw new AppError('internalError', { url }, { cause: result.error });
    return result.data;
  }

  return {
    searchBooks: async (q, signal) =>
      (await sendRequest(catalogBookListSchema, '/books/search', { params: { q }, signal })).books,
    getBookByIsbn: (isbn13) =>
      sendRequest(catalogBookSchema, `/books/isbn/${encodeURIComponent(isbn13)}`),
    findBooksByIsbn: async (isbn13s) =>
      (await sendRequest(catalogBookListSchema, '/books/isbn-lookups', { data: { isbn13s } }))
        .books,
    resolveCoverUrl: (url) => http.getUri({ url }),
    async fetchCover(coverUrl) {
      const { data, headers } = await fetchResponse<ArrayBuffer>({
        url: coverUrl,
        responseType: 'arraybuffer',
      });
      const extension = /^image\/(\w+)/.exec(String(headers['content-type']))?.[1];
      if (!extension) throw new AppError('internalError', { url: coverUrl });
      return { bytes: new Uint8Array(data), extension };
    },
    sendEvent: async (data) => void (await sendRequest(z.unknown(), '/events', { data })),
    getSubscription: () => sendRequest(subscriptionStatusSchema, '/subscription'),
    submitReceipt: (data) =>
      sendRequest(subscriptionStatusSchema, '/subscription/receipts', {
        data,
        timeout: 3 * REQUEST_TIMEOUT_MS,
      }),
    getAnswerUsage: () => sendRequest(answerUsageSchema, '/answers/usage'),
    requestAnswer: (data) =>
      sendRequest(answerResponseSchema, '/answers', {
        data,
        timeout: MAX_ANSWER_TIMEOUT_MS + REQUEST_TIMEOUT_MS,
      }),
  };
}
