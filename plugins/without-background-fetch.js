const { withInfoPlist } = require('expo/config-plugins');

/**
 * expo-task-manager adds the "fetch" background mode, which the app does not use.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = modConfig.modResults.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
};
