const { createTargetConfig } = require('../createTargetConfig');

module.exports = createTargetConfig({
  type: 'widget',
  name: 'HushleafWidget',
});
