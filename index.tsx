import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/App';
import { createDatabase } from '@/db/database';
import { documentPicker } from '@/platform/common/documentPicker';
import { createNetwork } from '@/platform/common/network';
import { photos } from '@/platform/common/photos';
import { openSqliteConnection } from '@/platform/common/sqlite';
import { createBilling } from '@/platform/native/billing';
import { BarcodeScanner, PhotoCamera } from '@/platform/native/cameraViews';
import { createCloudStorage } from '@/platform/native/cloudStorage';
import { coverPalette } from '@/platform/native/coverPalette';
import { DatePicker } from '@/platform/native/DatePicker';
import { files } from '@/platform/native/files';
import { lifecycle } from '@/platform/native/lifecycle';
import { links } from '@/platform/native/links';
import { createNotifications } from '@/platform/native/notifications';
import { createOnDeviceAi } from '@/platform/native/onDeviceAi';
import { permissions } from '@/platform/native/permissions';
import { createScreenTime } from '@/platform/native/screenTime';
import { secureStorage } from '@/platform/native/secureStorage';
import { createSessionStatusPublisher } from '@/platform/native/sessionStatus';
import { sharing } from '@/platform/native/sharing';
import { createSpeech } from '@/platform/native/speech';
import { temporaryFiles } from '@/platform/native/temporaryFiles';
import { createTextRecognition } from '@/platform/native/textRecognition';
import { createHttpApiClient } from '@/services/api/httpApiClient';
import type { AppDependencies } from '@/services/dependencies';
import { usePreferences } from '@/stores/preferences';

function createProductionDependencies(): AppDependencies {
  // app.config.ts fails the build without it.
  const apiUrl = process.env.EXPO_PUBLIC_API_URL!;
  return {
    configuration: { minSessionMinutes: 5, appVersion: Constants.expoConfig?.version ?? '' },
    openDatabase: async (fileName) => createDatabase(await openSqliteConnection(fileName)),
    createId: randomUUID,
    api: createHttpApiClient(apiUrl, { createId: randomUUID, secureStorage }),
    billing: createBilling(),
    clock: { now: Date.now },
    cloudStorage: createCloudStorage(),
    components: { BarcodeScanner, DatePicker, PhotoCamera },
    coverPalette,
    documentPicker,
    files,
    flagStorage: AsyncStorage,
    lifecycle,
    links,
    network: createNetwork(),
    notifications: createNotifications(),
    onDeviceAi: createOnDeviceAi(),
    permissions,
    photos,
    screenTime: createScreenTime(),
    secureStorage,
    sessionStatus: createSessionStatusPublisher(),
    sharing,
    speech: createSpeech(),
    temporaryFiles,
    textRecognition: createTextRecognition(),
  };
}

const dependencies = createProductionDependencies();

// System dialogs, menus and pickers follow the reader's choice of appearance.
usePreferences.subscribe(({ appearance }, previous) => {
  if (appearance === previous.appearance) return;
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
});

registerRootComponent(() => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App dependencies={dependencies} />
  </SafeAreaProvider>
));
