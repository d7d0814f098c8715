const { name, slug, scheme, version, userInterfaceStyle, platforms, extra } = require('../app.config');

module.exports = { name, slug, scheme, version, userInterfaceStyle, platforms, extra, web: { output: 'single' } };
