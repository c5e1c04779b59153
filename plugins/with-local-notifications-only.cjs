const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the iOS push entitlement that expo-notifications adds: reminders are local notifications.
 * Mods run in reverse order, so app.json lists this plugin before expo-notifications.
 */
module.exports = function withLocalNotificationsOnly(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
