const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * expo-notifications asks for Apple's push capability, which local notifications don't need.
 * List this before it in app.json, because Expo applies the plugins' changes last to first.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
