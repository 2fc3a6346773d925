import type { ApiClient } from '@/services/api/apiClient';
import { createHttpApiClient } from '@/services/api/httpApiClient';
import type { DeviceDependencies } from '@/services/dependencies';
import { version } from '../../package.json';
import { createFakeApiClient } from './apiClient';
import { createFakeBilling } from './billing';
import { createFakeClock } from './clock';
import { createFakeCloudStorage } from './cloudStorage';
import { createFakeFiles, type PersistFile } from './files';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakeLifecycle } from './lifecycle';
import { createFakeLinks } from './links';
import { createFakeNetwork } from './network';
import { addNetworkFaults } from './networkFaults';
import { createFakeNotifications } from './notifications';
import { createFakeOnDeviceAi } from './onDeviceAi';
import { createFakePermissions } from './permissions';
import { createFakeScreenTime } from './screenTime';
import { createFakeSessionStatus } from './sessionStatus';
import { createFakeSharing } from './sharing';
import { createFakeSpeech } from './speech';
import type { CreateState } from './state';
import { createFakeTemporaryFiles } from './temporaryFiles';
import { createFakeTextRecognition } from './textRecognition';

interface FakeDeviceOptions {
  createState: CreateState;
  getRealTime(): number;
  persistFile?: PersistFile;
  /** Address of the dev server. Without it, the API client is a fake too. */
  apiUrl?: string;
}

function createFakeContext({ createState, getRealTime, persistFile, apiUrl }: FakeDeviceOptions) {
  return {
    apiUrl,
    createState,
    createId: (): string => crypto.randomUUID(),
    clock: createFakeClock(createState, getRealTime),
    files: createFakeFiles(persistFile),
    lifecycle: createFakeLifecycle(createState),
    network: createFakeNetwork(createState),
    permissions: createFakePermissions(createState),
    flagStorage: createFakeKeyValueStorage(createState, 'phone:flags'),
    secureStorage: createFakeKeyValueStorage(createState, 'phone:secureStorage'),
  };
}

/** The basic fakes, on which the others are built. */
export type FakeContext = ReturnType<typeof createFakeContext>;

/** Creates the fakes that the browser and Node share. None of them uses the DOM or React. */
export function createFakeDevice(options: FakeDeviceOptions) {
  const context = createFakeContext(options);
  const api: ApiClient = options.apiUrl
    ? createHttpApiClient(options.apiUrl, context)
    : createFakeApiClient(context);
  return {
    ...context,
    configuration: { minSessionMinutes: 1, appVersion: version },
    api: addNetworkFaults(api, () => context.network.state.getState().mode),
    billing: createFakeBilling(context),
    cloudStorage: createFakeCloudStorage(context),
    links: createFakeLinks(),
    notifications: createFakeNotifications(context),
    onDeviceAi: createFakeOnDeviceAi(context),
    screenTime: createFakeScreenTime(context),
    sessionStatus: createFakeSessionStatus(context),
    sharing: createFakeSharing(context),
    speech: createFakeSpeech(context),
    temporaryFiles: createFakeTemporaryFiles(),
    textRecognition: createFakeTextRecognition(context),
  } satisfies Partial<DeviceDependencies>;
}
