const APP_GROUPS_KEY = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'DaylarkWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  deploymentTarget: '17.0',
  colors: { $accent: '#405DF0', $widgetBackground: { light: '#FFFFFF', dark: '#303334' } },
  // 36 points: a live activity does not draw an image that is larger than its presentation.
  images: { lark: { '3x': '../../assets/widget-lark.png' } },
  entitlements: { [APP_GROUPS_KEY]: config.ios.entitlements[APP_GROUPS_KEY] },
});
