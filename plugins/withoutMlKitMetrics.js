const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

/** Components that register and schedule the metrics upload, by manifest element. */
const TRANSPORT_COMPONENTS = {
  service: [
    `${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery`,
    `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [
    `${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`,
  ],
};

/**
 * ML Kit uploads usage metrics through the `datatransport` library and has no opt-out. Without
 * these components the library finds no backend and drops each event. The Gradle dependency stays,
 * because ML Kit references its classes.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutMlKitMetrics(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [elementName, classNames] of Object.entries(TRANSPORT_COMPONENTS)) {
      application[elementName] = [
        ...(application[elementName] ?? []).filter(
          (element) => !classNames.includes(element.$['android:name']),
        ),
        ...classNames.map((className) => ({
          $: { 'android:name': className, 'tools:node': 'remove' },
        })),
      ];
    }
    return manifestConfig;
  });
};
