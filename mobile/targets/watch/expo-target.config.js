/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'DaylarkWatch',
  displayName: config.name,
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: '#AEBBFF' },
  images: { lark: { '2x': '../../assets/widget-lark.png' } },
  frameworks: ['SwiftUI', 'WatchConnectivity'],
});
