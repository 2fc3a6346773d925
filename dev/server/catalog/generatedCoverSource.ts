import type { CoverSource } from '@hushleaf/server/covers/coverSource';

import { readDevBooks } from './books';
import { renderCover } from './covers/renderCover';

/** Creates a cover source that draws a cover for each book of the dev catalogue. */
export function createGeneratedCoverSource(): CoverSource {
  const booksByCoverId = new Map(readDevBooks().map((book) => [book.coverId, book]));
  return {
    async fetchCover(coverId) {
      const book = booksByCoverId.get(coverId);
      return book ? { bytes: await renderCover(book), contentType: 'image/jpeg' } : null;
    },
  };
}
