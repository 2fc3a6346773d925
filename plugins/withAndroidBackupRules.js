const path = require('node:path');

const {
  AndroidConfig,
  XML,
  withAndroidManifest,
  withDangerousMod,
} = require('expo/config-plugins');

/** Holds the anonymous ID. Block state is in `noBackupFilesDir`, which Android always excludes. */
const SECURE_STORE = { $: { domain: 'sharedpref', path: 'SecureStore.xml' } };
/** Android uploads nothing above 25 MB, so these files would prevent the database's backup. */
const LARGE_FILES = ['media/', 'restore-points/'].map((directory) => ({
  $: { domain: 'file', path: directory },
}));

const RULES_BY_RESOURCE_NAME = {
  // Android 11 and earlier.
  backup_rules: { 'full-backup-content': { exclude: [SECURE_STORE, ...LARGE_FILES] } },
  data_extraction_rules: {
    'data-extraction-rules': {
      'cloud-backup': { exclude: [SECURE_STORE, ...LARGE_FILES] },
      'device-transfer': { exclude: [SECURE_STORE] },
    },
  },
};

/**
 * Keeps the library in Android's backups and device transfers, without this install's identity.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidBackupRules(appConfig) {
  const configWithManifest = withAndroidManifest(appConfig, (config) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return config;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (config) => {
      const directory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [resourceName, xml] of Object.entries(RULES_BY_RESOURCE_NAME)) {
        await XML.writeXMLAsync({ path: path.join(directory, `${resourceName}.xml`), xml });
      }
      return config;
    },
  ]);
};
