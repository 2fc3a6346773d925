/** Keys of every query. `scope` names the feature, and `parts` identify the query within it. */
export const cacheKeys = {
  allLocal: ['local'] as const,
  local: (scope: string, ...parts: unknown[]) => ['local', scope, ...parts] as const,
  /** Data from the server or the platform, which database writes do not refresh. */
  external: (scope: string, ...parts: unknown[]) => ['external', scope, ...parts] as const,
};
