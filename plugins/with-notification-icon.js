const { copyFile, mkdir } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/**
 * Adds the drawable that the Android live display names as its `smallIcon`.
 * @type {import('expo/config-plugins').ConfigPlugin<string>}
 */
module.exports = function withNotificationIcon(config, iconPath) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const directory = path.join(platformProjectRoot, 'app/src/main/res/drawable');
      await mkdir(directory, { recursive: true });
      await copyFile(path.join(projectRoot, iconPath), path.join(directory, 'notification_icon.png'));
      return modConfig;
    },
  ]);
};
