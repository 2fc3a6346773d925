import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';
import plist from 'plist';
import { beforeAll, describe, expect, test } from 'vitest';

import { createTemporaryDirectory } from '../support/temporaryDirectory';
import {
  findCaptures,
  listDirectories,
  projectRoot,
  readSources,
  readText,
  runPackageBinary,
} from './support/project';

const APP_GROUP = 'group.app.hushleaf';
const APP_GROUP_ENTITLEMENT = { 'com.apple.security.application-groups': [APP_GROUP] };
const FAMILY_CONTROLS_ENTITLEMENT = { 'com.apple.developer.family-controls': true };

// Prebuild writes beside its inputs, so it runs on a copy.
const outputDirectory = createTemporaryDirectory();

const readPlist = (file) => plist.parse(readText(outputDirectory, 'ios', file));
const readXml = (file) =>
  XML.parseXMLAsync(readText(outputDirectory, 'android/app/src/main', file));

beforeAll(async () => {
  for (const entry of [
    'app.config.ts',
    'package.json',
    'assets',
    'modules',
    'plugins',
    'targets',
  ]) {
    cpSync(path.join(projectRoot, entry), path.join(outputDirectory, entry), {
      recursive: true,
      verbatimSymlinks: true,
    });
  }
  symlinkSync(path.join(projectRoot, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  await runPackageBinary('expo', ['prebuild', '--no-install'], outputDirectory);
});

describe('iOS', () => {
  /** Release build settings of the app and then of each extension that it embeds. */
  let appSettings, extensionSettings;

  beforeAll(async () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(outputDirectory);
    const [, appTarget] = IOSConfig.Target.findFirstNativeTarget(project);
    const extensionNames = appTarget.dependencies.map(
      ({ value }) => project.hash.project.objects.PBXTargetDependency[value].target_comment,
    );
    [appSettings, ...extensionSettings] = [appTarget.name, ...extensionNames].map((targetName) => {
      const { buildSettings } = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, {
        targetName,
        buildConfiguration: 'Release',
      });
      return Object.fromEntries(
        Object.entries(buildSettings).map(([key, value]) => [
          key,
          IOSConfig.XcodeUtils.unquote(String(value)),
        ]),
      );
    });
  });

  test('the app has its entitlements', () => {
    expect(appSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe('app.hushleaf');
    expect(readPlist(appSettings.CODE_SIGN_ENTITLEMENTS)).toMatchObject({
      ...APP_GROUP_ENTITLEMENT,
      ...FAMILY_CONTROLS_ENTITLEMENT,
      'com.apple.developer.ubiquity-container-identifiers': ['iCloud.app.hushleaf'],
    });
  });

  test('Swift names no other App Group', () => {
    const swift = readSources('modules', '.swift') + readSources('targets', '.swift');
    expect(findCaptures(swift, /"(group\.[\w.]+)"/g)).toEqual([APP_GROUP]);
  });

  test('Info.plist enables Live Activities and deep links, and explains each permission', () => {
    const info = readPlist(appSettings.INFOPLIST_FILE);
    expect(info).toMatchObject({
      NSSupportsLiveActivities: true,
      UIUserInterfaceStyle: 'Automatic',
    });
    expect(info).not.toHaveProperty('UIBackgroundModes');
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('hushleaf');

    const permissions = [
      'Camera',
      'Microphone',
      'PhotoLibrary',
      'PhotoLibraryAdd',
      'SpeechRecognition',
    ];
    expect(
      Object.fromEntries(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))),
    ).toEqual(
      Object.fromEntries(
        permissions.map((name) => [
          `NS${name}UsageDescription`,
          expect.stringMatching(/^Hushleaf /),
        ]),
      ),
    );
  });

  test('the privacy manifest declares no tracking and the App Group defaults', () => {
    expect(readPlist('Hushleaf/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: expect.arrayContaining([
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
        },
      ]),
    });
  });

  test('the app embeds the monitor, both shield extensions and the widget', () => {
    expect(
      extensionSettings.map(
        (settings) => readPlist(settings.INFOPLIST_FILE).NSExtension.NSExtensionPointIdentifier,
      ),
    ).toEqual(
      expect.arrayContaining([
        'com.apple.deviceactivity.monitor-extension',
        'com.apple.ManagedSettings.shield-action-service',
        'com.apple.ManagedSettingsUI.shield-configuration-service',
        'com.apple.widgetkit-extension',
      ]),
    );
  });

  test.each(listDirectories('targets'))('%s matches the app and its own source', (directory) => {
    const swift = readSources(directory, '.swift');
    const settings = extensionSettings.find(
      ({ INFOPLIST_FILE }) => INFOPLIST_FILE === `../${directory}/Info.plist`,
    );
    expect(settings).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: expect.stringMatching(/^app\.hushleaf\.[\w-]+$/),
      IPHONEOS_DEPLOYMENT_TARGET: appSettings.IPHONEOS_DEPLOYMENT_TARGET,
      MARKETING_VERSION: readPlist(appSettings.INFOPLIST_FILE).CFBundleShortVersionString,
    });
    expect(readPlist(settings.CODE_SIGN_ENTITLEMENTS)).toEqual({
      ...APP_GROUP_ENTITLEMENT,
      ...(swift.includes('import ManagedSettings') && FAMILY_CONTROLS_ENTITLEMENT),
    });
    const principalClass = readPlist(settings.INFOPLIST_FILE).NSExtension.NSExtensionPrincipalClass;
    expect(swift).toContain(principalClass ? `class ${principalClass.split('.')[1]}:` : '@main');
  });
});

describe('Android', () => {
  test('the app manifest requests only the permissions in use', async () => {
    const { manifest } = await readXml('AndroidManifest.xml');
    expect(
      manifest['uses-permission']
        .filter((element) => element.$['tools:node'] !== 'remove')
        .map((element) => element.$['android:name'].replace('android.permission.', ''))
        .sort(),
    ).toEqual([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ]);
  });

  test('the app handles deep links and requires API 26', async () => {
    const manifest = await readXml('AndroidManifest.xml');
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain('hushleaf');
    expect(readText(outputDirectory, 'android/gradle.properties')).toContain(
      'android.minSdkVersion=26',
    );
  });

  test('system backups keep the database and omit the secure store', async () => {
    const { manifest } = await readXml('AndroidManifest.xml');
    const readRules = (attribute) =>
      readXml(`res/${manifest.application[0].$[attribute].slice(1)}.xml`);
    const legacyRules = await readRules('android:fullBackupContent');
    const rules = (await readRules('android:dataExtractionRules'))['data-extraction-rules'];
    const secureStore = { $: { domain: 'sharedpref', path: 'SecureStore.xml' } };
    const exclude = [
      secureStore,
      { $: { domain: 'file', path: 'media/' } },
      { $: { domain: 'file', path: 'restore-points/' } },
    ];

    expect(manifest.application[0].$['android:allowBackup']).toBe('true');
    expect(legacyRules['full-backup-content']).toEqual({ exclude });
    expect(rules).toEqual({
      'cloud-backup': [{ exclude }],
      'device-transfer': [{ exclude: [secureStore] }],
    });
  });

  test("ML Kit's metrics backend is removed", async () => {
    const { manifest } = await readXml('AndroidManifest.xml');
    expect(manifest.application[0].service.map((element) => element.$)).toContainEqual({
      'android:name': expect.stringMatching(/TransportBackendDiscovery$/),
      'tools:node': 'remove',
    });
  });
});
