import { LINK_PREFIX } from '@/platform/links';
import { createPersistentState, persistFile } from '../browser/storage';
import { createFakeDevice } from '../fakes/device';

declare global {
  /** Set by browser tests, whose server listens on a free port. */
  var hushleafApiUrl: string | undefined;
}

const apiUrl = globalThis.hushleafApiUrl ?? process.env.EXPO_PUBLIC_API_URL;

/** The simulated phone. It is created outside the app's React tree and outlives the app. */
export const device = createFakeDevice({
  createState: createPersistentState,
  getRealTime: () => Date.now(),
  persistFile,
  apiUrl: apiUrl === 'fake' ? undefined : apiUrl,
});

/** Ends the app's process. The page reloads, so no timer or pending promise of the app survives. */
export function killApp(): void {
  sessionStorage.setItem('isKilled', 'true');
  location.assign('/');
}

if (sessionStorage.getItem('isKilled')) {
  sessionStorage.removeItem('isKilled');
  device.lifecycle.state.setState({ process: 'killed' });
}

export function showHomeScreen(): void {
  device.lifecycle.state.setState(({ process }) => ({
    process: process === 'killed' ? 'killed' : 'background',
  }));
}

/** Launches or foregrounds the app. `path` is the path of a `hushleaf://` link, such as "/session". */
export function openApp(path?: string): void {
  const linkPath = path?.replace(/^\/+/, '');
  if (linkPath !== undefined && !device.links.deliverUrl(LINK_PREFIX + linkPath)) {
    // In a browser, the URL that launches the app is the page's address.
    history.replaceState(null, '', `/${linkPath}`);
  }
  device.lifecycle.state.setState({ process: 'foreground' });
}
