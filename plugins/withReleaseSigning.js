const { withAppBuildGradle } = require("expo/config-plugins");
const { insertCode } = require("./insertCode");

/** Gradle refuses to package a release whose signing config has no store file. */
const SIGNING_CONFIG = `
        release {
            if (project.hasProperty('WHITTLE_UPLOAD_STORE_FILE')) {
                storeFile file(WHITTLE_UPLOAD_STORE_FILE)
                storePassword WHITTLE_UPLOAD_STORE_PASSWORD
                keyAlias WHITTLE_UPLOAD_KEY_ALIAS
                keyPassword WHITTLE_UPLOAD_KEY_PASSWORD
            }
        }`;

/**
 * Signs Android releases with the upload key that the Gradle properties name. Expo's template signs
 * them with its public debug key.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withReleaseSigning(config) {
	return withAppBuildGradle(config, (gradleConfig) => {
		const { modResults } = gradleConfig;
		modResults.contents = insertCode(modResults.contents, {
			tag: "release-signing",
			after: /signingConfigs \{/,
			code: SIGNING_CONFIG,
		}).replace(
			/(release \{[^{}]*signingConfig) signingConfigs\.debug/,
			"$1 signingConfigs.release",
		);
		return gradleConfig;
	});
};
