import {
  findFocusedRoute,
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationAction,
  type NavigationState,
  StackActions,
} from '@react-navigation/native';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import { SHELVES } from '@/domain/books/book';
import { LINK_PREFIX } from '@/platform/links';
import { usePreferences } from '@/stores/preferences';
import { LINK_PATHS } from './linkPaths';
import type { StackParamList } from './routes';

const config = { initialRouteName: 'Tabs', screens: LINK_PATHS } as const;

/** Every parameter of `StackParamList`. Any app or web page can send a link. */
const paramsSchema = z
  .object({
    bookId: z.string(),
    readId: z.string(),
    noteId: z.string(),
    quoteId: z.string(),
    isDuplicate: z.stringbool(),
    isbn13: z.string(),
    title: z.string(),
    query: z.string(),
    tag: z.string(),
    shelf: z.enum(SHELVES),
    source: z.enum(['file', 'cloud']),
    year: z.coerce.number().int().min(1000).max(9999),
  })
  .partial();

/** Returns undefined during onboarding, and for an unknown or malformed `path`. */
function parsePath(path: string) {
  if (!usePreferences.getState().isOnboardingDone) return undefined;
  try {
    const state = getStateFromPath<StackParamList>(path, config);
    const route = state && findFocusedRoute(state);
    if (!route || route.name === 'Onboarding') return undefined;
    Object.assign(route, { params: paramsSchema.parse({ ...route.params }) });
    return state;
  } catch {
    return undefined;
  }
}

/**
 * Returns the action that shows the screen of `url`, or undefined if `url` is invalid or its screen
 * is showing. It pushes a new screen or returns to an identical one. React Navigation's own action
 * would give the top screen new parameters and keep its state, such as another book's form values.
 */
export function getLinkAction(
  url: string,
  rootState: NavigationState,
): NavigationAction | undefined {
  const state = url.startsWith(LINK_PREFIX) && parsePath(url.slice(LINK_PREFIX.length));
  if (!state) return undefined;
  const { name, params } = state.routes[state.routes.length - 1]!;
  if (name === 'Tabs') {
    const isShowing = findFocusedRoute(state)?.name === findFocusedRoute(rootState)?.name;
    return isShowing ? undefined : getActionFromState(state, config);
  }
  const popCount = [...rootState.routes]
    .reverse()
    .findIndex((route) => route.name === name && shallow(route.params ?? {}, params));
  if (popCount === 0) return undefined;
  return popCount > 0 ? StackActions.pop(popCount) : StackActions.push(name, params);
}

/** A link only opens a screen; no screen changes data because it was opened. */
export const linking: LinkingOptions<StackParamList> = {
  prefixes: [LINK_PREFIX],
  config,
  getStateFromPath: parsePath,
  // These options serve the link that launches the app. LinkHandler follows later ones.
  subscribe: () => undefined,
};
