const { expo } = require('../app.json');

module.exports = {
  name: `${expo.name} Dev`,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  web: { bundler: 'metro', output: 'single' },
};
