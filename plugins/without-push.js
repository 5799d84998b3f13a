const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications always asks for the push entitlement. Alerts here are local, and a free Apple account cannot sign it. */
module.exports = config => withEntitlementsPlist(config, (entitlements) => {
  delete entitlements.modResults['aps-environment'];
  return entitlements;
});
