const withAndroidXml = require('./withAndroidXml');

const NETWORK_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE'];

/** `blockedPermissions` would cut debug builds off from Metro, so the release gets a manifest of its own. */
module.exports = function withoutReleaseNetwork(config) {
  const manifest = {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': NETWORK_PERMISSIONS.map((name) => ({
      $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
    })),
  };
  return withAndroidXml(config, { file: 'release/AndroidManifest.xml', xml: { manifest } });
};
