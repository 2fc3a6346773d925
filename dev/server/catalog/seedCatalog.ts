import { replaceCatalog } from '@hushleaf/server/catalog/replaceCatalog';
import type { Pool } from 'pg';

import { readDevBooks } from './books';

/** Replaces the catalogue in the migrated database of `pool` with the books of `books.tsv`. */
export async function seedCatalog(pool: Pool): Promise<void> {
  const works = readDevBooks().map(
    ({ title, authors, year, coverId, isbn13, pageCount, otherTitles }, index) => ({
      title,
      authors,
      year,
      coverId,
      // Readership falls with rank as in Zipf's law.
      popularity: Math.round(1_000_000 / (index + 50)),
      editions: [
        { isbn13, pageCount },
        ...otherTitles.map((otherTitle) => ({ isbn13: null, pageCount, title: otherTitle })),
      ],
    }),
  );
  await replaceCatalog(pool, works);
}
