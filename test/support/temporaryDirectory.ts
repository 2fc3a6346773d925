import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** Call at the top level of a test file; the directory is deleted after its tests. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'hushleaf-test-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
