const { name, slug, scheme, version, userInterfaceStyle, platforms, extra } = require('../app.config');

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms,
  web: { output: 'single' },
  extra: { ...extra, devServerPort: process.env.DEV_SERVER_PORT },
};
