const { withAndroidManifest } = require("expo/config-plugins");
const unionBy = require("lodash/unionBy");

/** Without these, Android delivers reminders and the Focus countdown minutes late. */
const PERMISSIONS = [
	{ $: { "android:name": "android.permission.USE_EXACT_ALARM" } },
	{
		$: { "android:name": "android.permission.SCHEDULE_EXACT_ALARM", "android:maxSdkVersion": "32" },
	},
];

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withExactAlarms(config) {
	return withAndroidManifest(config, (manifestConfig) => {
		const { manifest } = manifestConfig.modResults;
		manifest["uses-permission"] = unionBy(
			PERMISSIONS,
			manifest["uses-permission"],
			(permission) => permission.$["android:name"],
		);
		return manifestConfig;
	});
};
