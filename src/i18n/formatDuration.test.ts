import { formatDuration, formatTotalDuration } from "./formatDuration";

test.each([
	[null, "—"],
	[45, "45 s"],
	[2400, "40 min"],
	[3590, "1 h"],
	[5100, "1 h 25 min"],
])("formats %p seconds as %s", (durationSec, expected) => {
	expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
	[9, 59, "9 h 59 min"],
	[10, 29, "10 h"],
	[10, 59, "11 h"],
])("formats a total of %i h %i min as %s", (hours, minutes, expected) => {
	expect(formatTotalDuration(hours * 3600 + minutes * 60)).toBe(expected);
});
