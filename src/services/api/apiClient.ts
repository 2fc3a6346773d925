import type { AnswerRequest, AnswerResponse, AnswerUsage } from '@hushleaf/contract/answers';
import type { CatalogBook } from '@hushleaf/contract/books';
import type { AnalyticsEvent } from '@hushleaf/contract/events';
import type { ReceiptRequest, SubscriptionStatus } from '@hushleaf/contract/subscription';

export const REQUEST_TIMEOUT_MS = 8_000;

/** Requests reject with an `AppError` whose code is the server's, `offline` or `timeout`. */
export interface ApiClient {
  searchBooks(query: string, signal?: AbortSignal): Promise<CatalogBook[]>;
  /** Rejects with `notFound` if the catalogue has no such edition. */
  getBookByIsbn(isbn13: string): Promise<CatalogBook>;
  findBooksByIsbn(isbn13s: string[]): Promise<CatalogBook[]>;
  /** Returns the absolute address of a `CatalogBook.coverUrl`. */
  resolveCoverUrl(coverUrl: string): string;
  fetchCover(coverUrl: string): Promise<{ bytes: Uint8Array; extension: string }>;
  sendEvent(event: AnalyticsEvent): Promise<void>;
  getSubscription(): Promise<SubscriptionStatus>;
  submitReceipt(request: ReceiptRequest): Promise<SubscriptionStatus>;
  getAnswerUsage(): Promise<AnswerUsage>;
  requestAnswer(request: AnswerRequest): Promise<AnswerResponse>;
}
