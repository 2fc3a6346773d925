import { access, constants } from 'node:fs/promises';
import type { Pool } from 'pg';
import { buildCatalog, type CatalogSize, type ProgressListener } from './buildCatalog';
import { joinStagedWorks } from './joinStagedWorks';
import { createStagingTables, stageDumpFile, type DumpFileReport } from './stageDumpFile';

/** Replaces the catalogue with the contents of Open Library dump files, given in any order. */
export async function importDumpFiles(
  pool: Pool,
  filePaths: string[],
  onProgress: ProgressListener = () => {},
): Promise<CatalogSize & { files: DumpFileReport[] }> {
  await Promise.all(filePaths.map((filePath) => access(filePath, constants.R_OK)));
  const files: DumpFileReport[] = [];
  const size = await buildCatalog(
    pool,
    async function* (client) {
      await createStagingTables(client);
      for (const filePath of new Set(filePaths)) {
        const report = await stageDumpFile(client, filePath, onProgress).catch((cause: Error) => {
          throw new Error(`${filePath}: ${cause.message}`, { cause });
        });
        files.push(report);
      }
      onProgress('Joining editions, works and authors');
      yield* joinStagedWorks(client);
    },
    onProgress,
  );
  return { ...size, files };
}
