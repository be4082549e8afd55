const { cp } = require('node:fs/promises');
const { basename, join, resolve } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/**
 * Copies `fonts` into each directory of targets/ named in `targets`. Xcode bundles every file in a
 * target's directory, and the target's Info.plist registers the fonts under UIAppFonts.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ targets: string[], fonts: string[] }>}
 */
module.exports = function withTargetFonts(config, { targets, fonts }) {
  return withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      for (const target of targets) {
        const outputDirectory = join(projectRoot, 'targets', target, 'Fonts');
        for (const font of fonts) {
          await cp(resolve(projectRoot, font), join(outputDirectory, basename(font)));
        }
      }
      return modConfig;
    },
  ]);
};
