import { formatDuration } from "./formatDuration";

test.each([
	[null, "—"],
	[45, "45 s"],
	[2400, "40 min"],
	[3590, "1 h"],
	[5100, "1 h 25 min"],
])("formats %p seconds as %s", (durationSec, expected) => {
	expect(formatDuration(durationSec)).toBe(expected);
});
