const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const { Manifest, Permissions } = AndroidConfig;
const INTERNET = 'android.permission.INTERNET';
const DEVELOPMENT_VARIANTS = ['debug', 'debugOptimized'];

/**
 * A development build loads its JavaScript over the network. A variant's manifest outranks the main
 * one, so the permission comes back there alone, and no setting can leave it in a release.
 */
module.exports = function withDebugInternet(config) {
  return withDangerousMod(config, [
    'android',
    async mod => {
      const sources = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      for (const variant of DEVELOPMENT_VARIANTS) {
        const file = path.join(sources, variant, 'AndroidManifest.xml');
        const manifest = await Manifest.readAndroidManifestAsync(file);
        Permissions.removePermissions(manifest, [INTERNET]);
        manifest.manifest['uses-permission'].push({
          $: { 'android:name': INTERNET, 'tools:node': 'replace' }
        });
        await Manifest.writeAndroidManifestAsync(file, manifest);
      }
      return mod;
    }
  ]);
};
