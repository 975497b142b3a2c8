const { name, slug, version, scheme, userInterfaceStyle, android, ios } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  android: { package: android.package },
  ios: { bundleIdentifier: ios.bundleIdentifier },
  platforms: ['android', 'ios', 'web'],
  web: { favicon: '../assets/images/splash-icon.png' },
  extra: { router: { sitemap: false } },
};
