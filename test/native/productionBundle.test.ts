import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';

import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { listDirectories, readText, runPackageBinary } from './support/project';

const outputDirectory = createTemporaryDirectory();

beforeAll(async () => {
  // The Hermes compiler has no Arm Linux build.
  const options = ['--no-bytecode', '--no-minify', '--source-maps', '--max-workers', '2'];
  await runPackageBinary('expo', ['export', ...options, '--output-dir', outputDirectory]);
});

describe.each(['ios', 'android'])('the %s production bundle', (platform) => {
  /** Paths from the project root, each with a leading slash. */
  let sources;

  beforeAll(() => {
    const { fileMetadata } = JSON.parse(readText(outputDirectory, 'metadata.json'));
    ({ sources } = JSON.parse(readText(outputDirectory, `${fileMetadata[platform].bundle}.map`)));
  });

  test('holds no development, test or server file', () => {
    expect(sources).toContain('/index.tsx');
    expect(sources.filter((file) => /^\/(dev|test|bench|server)\//.test(file))).toEqual([]);
  });

  test('holds the binding of every local module', () => {
    const bindings = listDirectories('modules').map((directory) =>
      path.join('/', directory, 'index.ts'),
    );
    expect(bindings.filter((file) => !sources.includes(file))).toEqual([]);
  });
});
