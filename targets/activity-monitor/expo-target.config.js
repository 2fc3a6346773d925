const { createTargetConfig } = require('../createTargetConfig');

module.exports = createTargetConfig({
  type: 'device-activity-monitor',
  name: 'HushleafActivityMonitor',
  frameworks: ['ManagedSettings'],
  entitlements: { 'com.apple.developer.family-controls': true },
});
