const { cp, readdir } = require('node:fs/promises');
const path = require('node:path');

const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');

const GLYPH_DIRECTORY = path.join(__dirname, '../assets/map-glyphs');

/**
 * Adds the glyph files where Mapbox resolves `asset://` URLs: the APK's assets and the iOS main bundle.
 * The expo-asset plugin does the same, but refuses `.pbf` files.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withMapGlyphs(config) {
  const configWithAndroidAssets = withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const assetDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/assets');
      await cp(GLYPH_DIRECTORY, assetDirectory, { recursive: true });
      return modConfig;
    },
  ]);

  return withXcodeProject(configWithAndroidAssets, async (modConfig) => {
    const project = modConfig.modResults;
    IOSConfig.XcodeUtils.ensureGroupRecursively(project, 'Resources');
    for (const fileName of await readdir(GLYPH_DIRECTORY)) {
      const filepath = path.relative(modConfig.modRequest.platformProjectRoot, path.join(GLYPH_DIRECTORY, fileName));
      IOSConfig.XcodeUtils.addResourceFileToGroup({ filepath, groupName: 'Resources', project, isBuildFile: true });
    }
    return modConfig;
  });
};
