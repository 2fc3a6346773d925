const { createTargetConfig } = require('../createTargetConfig');

module.exports = createTargetConfig({
  type: 'shield-action',
  name: 'HushleafShieldAction',
  entitlements: { 'com.apple.developer.family-controls': true },
});
