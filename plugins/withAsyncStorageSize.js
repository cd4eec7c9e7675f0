const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Android's default of 6 MB holds about 8,000 sessions. */
const DATABASE_SIZE_MB = "256";

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withAsyncStorageSize(config) {
	return withGradleProperties(config, (gradleConfig) => ({
		...gradleConfig,
		modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
			gradleConfig.modResults,
			"AsyncStorage_db_size_in_MB",
			DATABASE_SIZE_MB,
		),
	}));
};
