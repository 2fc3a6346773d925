const APP_GROUPS = 'com.apple.security.application-groups';

/**
 * Builds an extension's configuration with the app's App Group and deployment target.
 * @param {import('@bacons/apple-targets/app.plugin').Config} target
 * @returns {import('@bacons/apple-targets/app.plugin').ConfigFunction}
 */
exports.createTargetConfig = (target) => (appConfig) => ({
  displayName: appConfig.name,
  deploymentTarget: '16.4',
  ...target,
  entitlements: { [APP_GROUPS]: appConfig.ios.entitlements[APP_GROUPS], ...target.entitlements },
});
