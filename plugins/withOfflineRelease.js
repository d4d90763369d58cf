const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');
const path = require('node:path');

const NETWORK_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'];

// Debug builds need the network to reach Metro, so it is removed in the release variant's own manifest.
module.exports = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = path.join(mod.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await AndroidConfig.Manifest.writeAndroidManifestAsync(file, {
        manifest: {
          $: {
            'xmlns:android': 'http://schemas.android.com/apk/res/android',
            'xmlns:tools': 'http://schemas.android.com/tools',
          },
          'uses-permission': NETWORK_PERMISSIONS.map((name) => ({
            $: { 'android:name': name, 'tools:node': 'remove' },
          })),
        },
      });
      return mod;
    },
  ]);
