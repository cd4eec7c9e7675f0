import { buildDoneSession } from "@dev/testing/builders";
import { addDays } from "../calendar/calendarDate";
import { calculateUsualLengthSec } from "./calculateUsualLengthSec";

function buildHistory(durationsSec) {
	return durationsSec.map((durationSec, index) =>
		buildDoneSession(addDays("2027-01-01", index), { durationSec }),
	);
}

test("returns the median of an odd count", () => {
	expect(calculateUsualLengthSec(buildHistory([9000, 600, 2400]))).toBe(2400);
});

test("returns the rounded mean of the middle two of an even count", () => {
	expect(calculateUsualLengthSec(buildHistory([60, 101, 200, 900]))).toBe(151);
});

test("uses only the latest 20 sessions by practiceDate", () => {
	const sessions = buildHistory([...Array(30).fill(600), ...Array(10).fill(1800)]).reverse();

	expect(calculateUsualLengthSec(sessions)).toBe(1200);
});

test.each([
	["has the usual length", { durationSource: "usual" }],
	["is reopened", { status: "planned" }],
	["is deleted", { deletedAt: "2027-03-02T00:00:00.000Z" }],
])("returns null when the only session %s", (_description, overrides) => {
	expect(
		calculateUsualLengthSec([buildDoneSession("2027-03-01", { durationSec: 2400, ...overrides })]),
	).toBeNull();
});
