import { XML } from 'expo/config-plugins';
import { expect, test } from 'vitest';
import withoutMlKitMetrics from '../../../plugins/withoutMlKitMetrics';

const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';
const MANIFEST_XML = `
<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application android:name=".MainApplication">
    <service android:name=".PlaybackService" android:exported="false" />
  </application>
</manifest>`;

async function applyPlugin(manifest) {
  const config = withoutMlKitMetrics({ name: 'Hushleaf', slug: 'hushleaf' });
  const { modResults } = await config.mods.android.manifest({
    ...config,
    modRequest: {},
    modResults: structuredClone(manifest),
  });
  return modResults;
}

const createRemovalElement = (className) => ({
  $: { 'android:name': `${TRANSPORT_PACKAGE}.${className}`, 'tools:node': 'remove' },
});

test('marks the metrics components for removal and keeps other services', async () => {
  const { manifest } = await applyPlugin(await XML.parseXMLAsync(MANIFEST_XML));

  expect(manifest.$['xmlns:tools']).toBe('http://schemas.android.com/tools');
  expect(manifest.application[0].service).toEqual([
    { $: { 'android:name': '.PlaybackService', 'android:exported': 'false' } },
    createRemovalElement('backends.TransportBackendDiscovery'),
    createRemovalElement('scheduling.jobscheduling.JobInfoSchedulerService'),
  ]);
  expect(manifest.application[0].receiver).toEqual([
    createRemovalElement('scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'),
  ]);
});

test('a second prebuild leaves the manifest unchanged', async () => {
  const firstManifest = await applyPlugin(await XML.parseXMLAsync(MANIFEST_XML));

  expect(await applyPlugin(firstManifest)).toEqual(firstManifest);
});
