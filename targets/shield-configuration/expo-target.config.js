const { createTargetConfig } = require('../createTargetConfig');

module.exports = createTargetConfig({
  type: 'shield-config',
  name: 'HushleafShieldConfiguration',
  entitlements: { 'com.apple.developer.family-controls': true },
});
