import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { describe, expect, test } from 'vitest';

import { leafMark } from '@/theme/leafMark';

import { findCaptures, listDirectories, listFiles, readSources, readText } from './support/project';

/** Returns `type/name` for each resource that a module defines. */
function listResources(directory) {
  const xml = readSources(directory, '.xml');
  return [
    ...findCaptures(listFiles(directory, '.xml').join('\n'), /\/res\/((?!values)\w+\/\w+)\.xml/g),
    ...findCaptures(xml, /"@\+(id\/\w+)"/g),
    ...[...xml.matchAll(/<(string|plurals|color|dimen|style) name="([\w.]+)"/g)].map(
      ([, type, name]) => `${type}/${name}`,
    ),
  ];
}

describe.each(listDirectories('modules'))('%s', (directory) => {
  const kotlin = readSources(directory, '.kt');
  const xml = readSources(directory, '.xml');
  const buildScript = readText(directory, 'android/build.gradle');

  test('every XML file is well formed', async () => {
    for (const file of listFiles(directory, '.xml')) {
      await expect(XML.parseXMLAsync(readText(file)), file).resolves.toBeTypeOf('object');
    }
  });

  // A module's R class holds only its own resources; XML can also use those of its dependencies.
  test('every resource that Kotlin and XML refer to is defined', () => {
    const ownResources = listResources(directory);
    const dependencyResources = findCaptures(buildScript, /project\(':([\w-]+)'\)/g).flatMap(
      (name) => listResources(path.join('modules', name)),
    );
    const undefinedResources = [
      ...findCaptures(kotlin, /(?<![\w.])R\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
      ...findCaptures(xml, /[">]@(\w+\/[\w.]+)/g).filter(
        (name) => !dependencyResources.includes(name),
      ),
    ].filter((name) => !ownResources.includes(name));
    expect(undefinedResources).toEqual([]);
  });

  test('the manifest declares exactly the components that Kotlin defines', () => {
    expect(findCaptures(xml, /android:name="\.(\w+)"/g)).toEqual(
      findCaptures(
        kotlin,
        /class (\w+) : (?:Activity|Service|BroadcastReceiver|AppWidgetProvider)\(/g,
      ),
    );
  });
});

test('the blocking service has its permissions, its type and a restart after boot', async () => {
  const { manifest } = await XML.parseXMLAsync(
    readText('modules/screen-time/android/src/main/AndroidManifest.xml'),
  );
  const listNames = (elements) => elements.map((element) => element.$['android:name']);
  const [{ service, receiver }] = manifest.application;

  expect(listNames(manifest['uses-permission'])).toEqual([
    'android.permission.PACKAGE_USAGE_STATS',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
    'android.permission.RECEIVE_BOOT_COMPLETED',
  ]);
  expect(service[0].$['android:foregroundServiceType']).toBe('specialUse');
  expect(listNames(service[0].property)).toEqual(['android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE']);
  expect(listNames(receiver[0]['intent-filter'][0].action)).toContain(
    'android.intent.action.BOOT_COMPLETED',
  );
});

test('no module exports a component to other apps', () => {
  expect(findCaptures(readSources('modules', '.xml'), /android:exported="(\w+)"/g)).toEqual([
    'false',
  ]);
});

test("the leaf drawable matches the app's mark", () => {
  expect(readSources('modules/session-status', 'hushleaf_leaf.xml')).toContain(leafMark.path);
});
