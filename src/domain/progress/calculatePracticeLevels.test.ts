import { buildDoneSession, buildId } from "@dev/testing/builders";
import { addDays } from "../calendar/calendarDate";
import { calculatePracticeLevels } from "./calculatePracticeLevels";

/** Returns the levels of consecutive days with one session each. */
function listLevels(durationsSec) {
	const sessions = durationsSec.map((durationSec, index) =>
		buildDoneSession(addDays("2027-03-01", index), { durationSec }),
	);
	const levels = calculatePracticeLevels(sessions);
	return sessions.map(({ practiceDate }) => levels[practiceDate]);
}

test("a longer day has a higher level", () => {
	expect(listLevels([600, 1800, 3600])).toEqual(["low", "medium", "high"]);
});

test("one very long day does not lower the others", () => {
	expect(new Set(listLevels([...Array(20).fill(1800), 43_200]))).toEqual(new Set(["high"]));
});

test("an untimed day among timed ones is low", () => {
	expect(listLevels([null, 3600])).toEqual(["low", "high"]);
});

test("every day is high for a user who never times a session", () => {
	expect(listLevels([null, null])).toEqual(["high", "high"]);
});

test("a day adds up the sessions of all hobbies", () => {
	const sessions = [
		buildDoneSession("2027-03-01", { durationSec: 1800 }),
		buildDoneSession("2027-03-01", { durationSec: 1800, hobbyId: buildId("Pottery") }),
		buildDoneSession("2027-03-02", { durationSec: 1800 }),
	];

	expect(calculatePracticeLevels(sessions)).toEqual({
		"2027-03-01": "high",
		"2027-03-02": "medium",
	});
});
