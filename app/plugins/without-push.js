const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks for Apple's push entitlement, but Folio's one reminder is a local one. */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
