/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'widget',
  name: 'LoneyardWidget',
  displayName: 'Loneyard',
  bundleIdentifier: '.widget',
  // The app's own minimum. The default, 18, would leave older phones with no lock-screen clock.
  deploymentTarget: '16.4',
};
