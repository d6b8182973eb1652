const { withEntitlementsPlist } = require('expo/config-plugins');

/** Alerts are local, but expo-notifications always adds the entitlement for push. */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
