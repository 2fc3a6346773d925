import { LINK_PATHS } from '@/navigation/linkPaths';

const { Tabs, ...stackPaths } = LINK_PATHS;
const PATH_PATTERNS = { ...Tabs.screens, ...stackPaths };
const PARAMETER_PATTERN = /:(\w+)[^/]*/g;

export const ROUTE_NAMES = Object.keys(PATH_PATTERNS);

export const getRoutePath = (routeName, params) =>
  `/${PATH_PATTERNS[routeName].replace(PARAMETER_PATTERN, (_, name) => params[name])}`;

/** Returns the name of the route that `page` shows. */
export const getRouteName = (page) =>
  ROUTE_NAMES.find((name) =>
    new RegExp(`^/${PATH_PATTERNS[name].replace(PARAMETER_PATTERN, '[^/]+')}$`).test(
      new URL(page.url()).pathname,
    ),
  );
