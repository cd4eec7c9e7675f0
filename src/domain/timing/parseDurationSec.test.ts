import fc from "fast-check";
import { parseDurationSec } from "./parseDurationSec";

test.each([
	["90", 5400],
	["1:30", 5400],
	[" 45 ", 2700],
	["٤٥", 2700],
	["１：３０", 5400],
	["1 : 05", 3900],
	["1", 60],
	["12:00", 43_200],
])("parses %p as %i s", (text, expected) => {
	expect(parseDurationSec(text)).toBe(expected);
});

test.each(["0", "1:75", "12:01", "721", "abc", "", "1:5", "-5", "1.5", "1e2"])(
	"rejects %p",
	(text) => {
		expect(parseDurationSec(text)).toBeNull();
	},
);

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
