module.exports = {
  // iOS shows a Live Activity in place of a notification.
  dependencies: { 'react-native-notify-kit': { platforms: { ios: null } } },
};
