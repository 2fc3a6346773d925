import {
  buildAnswerPrompt,
  FREE_MONTHLY_ANSWER_LIMIT,
  getUsageResetTime,
  parseCitedAnswer,
} from '@hushleaf/contract/answers';
import type { CatalogBook } from '@hushleaf/contract/books';
import { FREE_STATUS } from '@hushleaf/contract/subscription';
import { AppError } from '@/domain/appError';
import { toSearchKey } from '@/domain/books/textKeys';
import type { ApiClient } from '@/services/api/apiClient';
import { SAMPLE_BOOKS } from '../sample/sampleBooks';
import { composeAnswer } from './composeAnswer';
import type { FakeContext } from './device';

const CATALOG: CatalogBook[] = SAMPLE_BOOKS.map((book, index) => ({
  ...book,
  id: String(index),
  coverUrl: null,
}));

/** An API client with a fixed catalogue and no server. `submitReceipt` always rejects. */
export function createFakeApiClient({ clock, createState }: FakeContext): ApiClient {
  const usageState = createState('phone:answerUsage', { used: 0, resetsAt: 0 });

  function getUsage() {
    const resetsAt = getUsageResetTime(clock.now());
    const stored = usageState.getState();
    return {
      used: stored.resetsAt === resetsAt ? stored.used : 0,
      limit: FREE_MONTHLY_ANSWER_LIMIT,
      resetsAt,
    };
  }

  return {
    async searchBooks(query) {
      const words = toSearchKey(query).split(' ');
      return CATALOG.filter((book) =>
        words.every((word) => toSearchKey(`${book.title} ${book.authors}`).includes(word)),
      );
    },
    async getBookByIsbn(isbn13) {
      const book = CATALOG.find((candidate) => candidate.isbn13 === isbn13);
      if (!book) throw new AppError('notFound');
      return book;
    },
    findBooksByIsbn: async (isbn13s) =>
      CATALOG.filter((book) => book.isbn13 && isbn13s.includes(book.isbn13)),
    resolveCoverUrl: (coverUrl) => coverUrl,
    fetchCover: () => Promise.reject(new AppError('notFound')),
    sendEvent: async () => undefined,
    getSubscription: async () => FREE_STATUS,
    submitReceipt: () => Promise.reject(new AppError('notConfigured')),
    getAnswerUsage: async () => getUsage(),
    async requestAnswer(request) {
      const { used, limit, resetsAt } = getUsage();
      if (used >= limit) throw new AppError('monthlyLimitReached');
      usageState.setState({ used: used + 1, resetsAt });
      const text = composeAnswer(buildAnswerPrompt(request).prompt);
      return { ...parseCitedAnswer(text, request.notes), usage: getUsage() };
    },
  };
}
