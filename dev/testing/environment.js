const { TestEnvironment } = require("jest-environment-node");

/** A test's `process.env` is a copy, so only the environment can change the process's time zone. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
	async setup() {
		await super.setup();
		this.global.setTimeZone = (timeZone = "Europe/Berlin") => {
			process.env.TZ = timeZone;
		};
		this.global.setTimeZone();
	}
};
