const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  // Media3 asks for this one, and carries on without it.
  'android.permission.ACCESS_NETWORK_STATE',
];

const RELEASE_MANIFEST = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': NETWORK_PERMISSIONS.map(name => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    })),
  },
};

/** Takes the network from Android release builds. Debug builds need it for Metro. */
module.exports = function withOfflineRelease(config) {
  return withDangerousMod(config, [
    'android',
    async mod => {
      const file = path.join(
        mod.modRequest.platformProjectRoot,
        'app/src/release/AndroidManifest.xml',
      );
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        file,
        RELEASE_MANIFEST,
      );
      return mod;
    },
  ]);
};
