import type { Pool } from 'pg';
import { buildCatalog, type CatalogSize } from './buildCatalog';
import type { CatalogWork } from './catalogWork';

export type { CatalogWork };

const BATCH_SIZE = 2_000;

/** Replaces the catalogue of a migrated database with `works`, which can be in any order. */
export function replaceCatalog(pool: Pool, works: Iterable<CatalogWork>): Promise<CatalogSize> {
  const sortedWorks = [...works].sort((left, right) => right.popularity - left.popularity);
  return buildCatalog(pool, function* () {
    for (let start = 0; start < sortedWorks.length; start += BATCH_SIZE) {
      yield sortedWorks.slice(start, start + BATCH_SIZE);
    }
  });
}
