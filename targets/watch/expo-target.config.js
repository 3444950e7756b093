/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'LoneyardWatch',
  displayName: 'Loneyard',
  bundleIdentifier: '.watch',
  deploymentTarget: '9.4',
  icon: '../../assets/images/watch-icon.png',
  colors: { $accent: '#FF7A33' },
  frameworks: ['HealthKit', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
};
