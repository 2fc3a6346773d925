import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { parseKotlin, parseSwift } from './support/compilers';
import { listDirectories, listFiles } from './support/project';

const temporaryDirectory = createTemporaryDirectory();

test.each([...listDirectories('modules'), ...listDirectories('targets')])(
  'every Swift file in %s parses',
  async (directory) => {
    await expect(parseSwift(listFiles(directory, '.swift'))).resolves.toBe('');
  },
);

test('every Kotlin file parses', async () => {
  await expect(parseKotlin(listFiles('modules', '.kt'))).resolves.toBe('');
});

test.each([
  ['Invalid.swift', 'func run( {', parseSwift],
  ['Invalid.kt', 'fun run( {', parseKotlin],
])('the parser rejects %s', async (file, source, parseFiles) => {
  writeFileSync(path.join(temporaryDirectory, file), source);
  await expect(parseFiles([file], temporaryDirectory)).rejects.toThrow(`${file}:1:`);
});
