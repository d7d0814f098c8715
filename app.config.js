const { version } = require('./package.json');

module.exports = {
  name: 'Door Survey',
  slug: 'door-measurement-survey',
  scheme: 'doorsurvey',
  version,
  userInterfaceStyle: 'automatic',
  platforms: ['android', 'ios', 'web'],
  ios: { bundleIdentifier: 'example.doorsurvey', supportsTablet: true },
  android: { package: 'example.doorsurvey', allowBackup: false },
  web: { output: 'single' },
  extra: { planTextReader: 'pdfium', serverUrl: process.env.HANDOVER_URL },
};
