const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** expo-file-system reads a file through the Java heap, and a 40 MP PNG can pass 100 MB. */
module.exports = function withLargeHeap(config) {
  return withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:largeHeap'] = 'true';
    return mod;
  });
};
