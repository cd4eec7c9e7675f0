import { getNextTimestamp } from "./records";

test("getNextTimestamp returns now when the clock is ahead of the previous version", () => {
	expect(getNextTimestamp("2027-03-01T09:00:00.000Z", new Date("2027-03-01T10:00:00Z"))).toBe(
		"2027-03-01T10:00:00.000Z",
	);
});

test("getNextTimestamp exceeds the previous version when the clock is behind it", () => {
	expect(getNextTimestamp("2027-03-01T09:00:00.000Z", new Date("2020-01-01T00:00:00Z"))).toBe(
		"2027-03-01T09:00:00.001Z",
	);
});
