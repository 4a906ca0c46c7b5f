const { withEntitlementsPlist, withInfoPlist, withPlugins } = require('expo/config-plugins');

/** All of the app's notifications are local, and Sign in with Apple is optional. */
function withoutUnusedEntitlements(config) {
  return withEntitlementsPlist(config, (plistConfig) => {
    const entitlements = plistConfig.modResults;
    delete entitlements['aps-environment'];
    if (process.env.EXPO_PUBLIC_APPLE_SIGN_IN !== 'true')
      delete entitlements['com.apple.developer.applesignin'];
    return plistConfig;
  });
}

/** expo-task-manager adds the `fetch` mode; the app's background task uses `processing`. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const info = plistConfig.modResults;
    info.UIBackgroundModes = info.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return plistConfig;
  });
}

/** Removes the iOS capabilities that libraries add unconditionally. */
module.exports = function withoutUnusedCapabilities(config) {
  return withPlugins(config, [withoutUnusedEntitlements, withoutBackgroundFetch]);
};
