import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';

import { SCREEN_TIME_ERROR_CODES } from '@/platform/screenTime';

import { parseNativeSurface, parseTypeScriptSurface } from './support/moduleSurface';
import {
  findCaptures,
  listDirectories,
  listFiles,
  readSources,
  readText,
  runPackageBinary,
} from './support/project';

const readDefinition = (directory, extension) =>
  listFiles(directory, extension)
    .map((file) => readText(file))
    .find((source) => /\bModuleDefinition\s*\{/.test(source));

const findEventNames = (source) =>
  findCaptures(findCaptures(source, /^\s*Events\(([^)]*)\)/gm).join(), /"(\w+)"/g);

const autolinkedModules = {};
beforeAll(async () => {
  for (const platform of ['apple', 'android']) {
    const args = ['resolve', '--platform', platform, '--json'];
    autolinkedModules[platform] = JSON.parse(
      await runPackageBinary('expo-modules-autolinking', args),
    ).modules;
  }
});

describe.each(listDirectories('modules'))('%s', (directory) => {
  const binding = readText(directory, 'index.ts');
  const swift = readDefinition(directory, '.swift');
  const kotlin = readDefinition(directory, '.kt');
  const findAutolinkedModule = (platform) =>
    autolinkedModules[platform].find(({ packageName }) => packageName === path.basename(directory));

  test('TypeScript, Swift and Kotlin agree on names and parameter counts', () => {
    const expectedSurface = parseTypeScriptSurface(binding);
    expect(expectedSurface.names).toHaveLength(1);
    expect(expectedSurface.functions).not.toHaveLength(0);
    expect(parseNativeSurface('swift', swift)).toEqual(expectedSurface);
    expect(parseNativeSurface('kotlin', kotlin)).toEqual(expectedSurface);
  });

  test('TypeScript, Swift and Kotlin agree on events', () => {
    const expectedEventNames = findCaptures(binding, /\b(on[A-Z]\w+)[(:]/g);
    expect(findEventNames(swift)).toEqual(expectedEventNames);
    expect(findEventNames(kotlin)).toEqual(expectedEventNames);
  });

  test('autolinking registers the Swift class', () => {
    const { modules, pods } = findAutolinkedModule('apple');
    expect(modules.map((entry) => entry.class)).toEqual(
      findCaptures(swift, /public (?:final )?class (\w+): Module\b/g),
    );
    expect(pods.map(({ podName }) => podName)).toEqual(
      findCaptures(readSources(directory, '.podspec'), /\.name\s*= '(\w+)'/g),
    );
  });

  test('autolinking registers the Kotlin class and the projects that it depends on', () => {
    const [{ modules }] = findAutolinkedModule('android').projects;
    const [packageName] = findCaptures(kotlin, /^package (\S+)/gm);
    const [className] = findCaptures(kotlin, /class (\w+) : Module\(\)/g);
    expect(modules.map(({ classifier }) => classifier)).toEqual([`${packageName}.${className}`]);
    expect(
      autolinkedModules.android.flatMap(({ projects = [] }) => projects.map(({ name }) => name)),
    ).toEqual(
      expect.arrayContaining(
        findCaptures(readText(directory, 'android/build.gradle'), /project\(':([\w-]+)'\)/g),
      ),
    );
  });
});

test.each(['.swift', '.kt'])('screen-time %s files use the declared error codes', (extension) => {
  expect(findCaptures(readSources('modules/screen-time', extension), /"(ERR_\w+)"/g)).toEqual(
    [...SCREEN_TIME_ERROR_CODES].sort(),
  );
});

test.each([
  ['swift', 'AsyncFunction("run") { (map: [String: Int], promise: Promise) in f { a, b in } }'],
  ['kotlin', 'AsyncFunction("run") { map: Map<String, Int>, promise: Promise -> val a = 1 }'],
])('the %s parser counts only the parameters that JavaScript passes', (language, source) => {
  expect(parseNativeSurface(language, source).functions).toEqual(['async run/1']);
});
