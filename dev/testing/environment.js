const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** A test's `process.env` is a copy, so only the environment can change the process's time zone. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
	async setup() {
		await super.setup();
		this.global.setTimeZone = (timeZone = "Europe/Berlin") => {
			process.env.TZ = timeZone;
		};
		this.global.setTimeZone();
	}
};
