import {
	buildDoneSession,
	buildHobby,
	buildId,
	buildSession,
	buildTimeOff,
} from "@dev/testing/builders";
import { getSession, openTestStore } from "@dev/testing/openTestStore";
import { completeSession } from "../actions/completionActions";
import { skipSessions } from "../actions/sessionActions";
import { selectWeekSessions } from "./planSelectors";
import { selectCurrentStreakDays, selectStreak, selectWeeksOnGoal } from "./streakSelectors";

const GUITAR_ID = buildId("Guitar");

/** Opens a store whose hobby is planned on every Monday from 1 March. */
function openMondayStore(now, doneDates, records = {}) {
	const sessions = doneDates.map((date) => buildDoneSession(date));
	return openTestStore(now, { hobbies: [buildHobby({ weekdays: [1] })], sessions, ...records });
}

test("six months without a launch end a streak that skips had protected", async () => {
	const store = await openTestStore("2027-03-01T10:00", { hobbies: [buildHobby()] });
	completeSession(store, getSession(store, "2027-03-01").id);
	skipSessions(
		store,
		["2027-03-01", "2027-03-08"].flatMap((week) => selectWeekSessions(store.getState(), week)),
	);

	store.setNow("2027-09-01T10:00");

	expect(selectCurrentStreakDays(store.getState())).toBe(0);
});

test("the longest streak spans weeks, and ends at a week that was never stored", async () => {
	const store = await openMondayStore("2027-04-06T10:00", [
		"2027-03-01",
		"2027-03-08",
		"2027-03-15",
		"2027-03-29",
		"2027-04-05",
	]);

	expect(selectStreak(store.getState())).toEqual({ currentStreakDays: 2, longestStreakDays: 3 });
});

test("before the schedule history, only stored sessions count", async () => {
	const store = await openMondayStore("2027-03-01T10:00", ["2026-06-01", "2027-01-04"]);

	expect(selectCurrentStreakDays(store.getState())).toBe(2);
});

test("another hobby's missed day does not end a hobby's streak", async () => {
	const store = await openTestStore("2027-03-01T10:00", {
		hobbies: [buildHobby(), buildHobby({ name: "Pottery" })],
		sessions: [
			buildDoneSession("2027-02-22"),
			buildSession("2027-02-23", { hobbyId: buildId("Pottery") }),
		],
	});

	expect(selectCurrentStreakDays(store.getState(), GUITAR_ID)).toBe(1);
});

describe("weeks on goal", () => {
	test("restart after a week below its goal", async () => {
		const store = await openMondayStore("2027-03-22T10:00", [
			"2027-03-01",
			"2027-03-15",
			"2027-03-22",
		]);

		expect(selectWeeksOnGoal(store.getState(), GUITAR_ID)).toBe(2);
	});

	test("are not ended by the unfinished week", async () => {
		const store = await openMondayStore("2027-03-10T10:00", ["2027-03-01"]);

		expect(selectWeeksOnGoal(store.getState(), GUITAR_ID)).toBe(1);
	});

	test("continue across a week off", async () => {
		const timeOff = [buildTimeOff("2027-03-08", "2027-03-14")];
		const store = await openMondayStore("2027-03-16T10:00", ["2027-03-01", "2027-03-15"], {
			timeOff,
		});

		expect(selectWeeksOnGoal(store.getState(), GUITAR_ID)).toBe(2);
	});
});
