const { withEntitlementsPlist, withInfoPlist, withPlugins } = require("expo/config-plugins");
const without = require("lodash/without");

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withoutPushNotifications(config) {
	return withEntitlementsPlist(config, (entitlementsConfig) => {
		delete entitlementsConfig.modResults["aps-environment"];
		return entitlementsConfig;
	});
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withoutLiveActivities(config) {
	return withInfoPlist(config, (plistConfig) => {
		delete plistConfig.modResults.NSSupportsLiveActivities;
		delete plistConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
		return plistConfig;
	});
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
function withoutBackgroundFetch(config) {
	return withInfoPlist(config, (plistConfig) => {
		const { modResults } = plistConfig;
		modResults.UIBackgroundModes = without(modResults.UIBackgroundModes, "fetch");
		return plistConfig;
	});
}

/**
 * Removes the iOS capabilities that expo-notifications, expo-widgets and expo-task-manager always
 * declare. It must be listed before their plugins, because the last listed mod runs first.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutUnusedCapabilities(config) {
	return withPlugins(config, [
		withoutPushNotifications,
		withoutLiveActivities,
		withoutBackgroundFetch,
	]);
};
