const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the APNs entitlement that expo-notifications adds: the app raises only local
 * notifications. Mods run in reverse order, so this plugin is listed before that one.
 */
module.exports = function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
