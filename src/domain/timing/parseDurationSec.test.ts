import fc from "fast-check";
import { formatDuration } from "@/i18n/formatDuration";
import { getDurationError, parseDurationSec } from "./parseDurationSec";

test.each([
	["90", 5400],
	["1:30", 5400],
	[" 45 ", 2700],
	["٤٥", 2700],
	["１：３０", 5400],
	["1 : 05", 3900],
	["1", 60],
	["12:00", 43_200],
	["45 min", 2700],
	["90m", 5400],
	["1h30", 5400],
	["1 h 25 min", 5100],
	["1.5h", 5400],
	["1,5 h", 5400],
	[".5h", 1800],
	[":30", 1800],
	["1:30 h", 5400],
	["1:03:07", 3787],
	["2 H", 7200],
	["45 mins.", 2700],
	["1 hour and 5 minutes", 3900],
	["1 hr, 5 min", 3900],
	["~40 min", 2400],
	["90 s", 90],
	["١٫٥h", 5400],
])("parses %p as %i s", (text, expected) => {
	expect(parseDurationSec(text)).toBe(expected);
});

describe.each([
	["ambiguous", ["1.30", "1,30", "1.5"]],
	["outOfRange", ["0", "12:01", "721", "13h", "45 s"]],
	["unrecognized", ["", "abc", "h", "1:75", "1:5", "-5", "1e2", "1.5h30", "1h75", "1 30"]],
])("%s text", (expectedError, texts) => {
	test.each(texts)("%p is rejected with that error", (text) => {
		expect([parseDurationSec(text), getDurationError(text)]).toEqual([null, expectedError]);
	});
});

test("parses every duration that formatDuration prints", () => {
	fc.assert(
		fc.property(fc.integer({ min: 1, max: 720 }), (minuteCount) => {
			expect(parseDurationSec(formatDuration(minuteCount * 60))).toBe(minuteCount * 60);
		}),
	);
});

test("minutes in any keyboard's digits give the same result as ASCII", () => {
	const numberingSystemArbitrary = fc.constantFrom(
		"arab",
		"arabext",
		"deva",
		"beng",
		"thai",
		"mymr",
		"khmr",
		"fullwide",
	);
	fc.assert(
		fc.property(
			fc.integer({ min: 1, max: 720 }),
			numberingSystemArbitrary,
			(minuteCount, numberingSystem) => {
				expect(parseDurationSec(minuteCount.toLocaleString("en", { numberingSystem }))).toBe(
					minuteCount * 60,
				);
			},
		),
	);
});
