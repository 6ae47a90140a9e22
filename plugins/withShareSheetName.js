const fs = require('node:fs/promises');
const path = require('node:path');
const { withFinalizedMod } = require('expo/config-plugins');

const DISPLAY_NAME = /(<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

/** expo-sharing shows its iOS extension as "expo-sharing-extension", and has no option for it. */
module.exports = function withShareSheetName(config) {
  return withFinalizedMod(config, [
    'ios',
    async mod => {
      const file = path.join(
        mod.modRequest.platformProjectRoot,
        'expo-sharing-extension/Info.plist'
      );
      const plist = await fs.readFile(file, 'utf8');
      await fs.writeFile(file, plist.replace(DISPLAY_NAME, `$1${mod.name}`));
      return mod;
    }
  ]);
};
