const { getConfig } = require('expo/config');
const path = require('node:path');

const { exp: productionConfig } = getConfig(path.join(__dirname, '..'), { skipPlugins: true });

module.exports = {
  name: productionConfig.name,
  slug: productionConfig.slug,
  version: productionConfig.version,
  scheme: productionConfig.scheme,
  orientation: productionConfig.orientation,
  userInterfaceStyle: productionConfig.userInterfaceStyle,
  platforms: [...productionConfig.platforms, 'web'],
  web: { output: 'single' },
};
