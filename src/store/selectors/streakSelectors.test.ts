import fc from "fast-check";
import takeRightWhile from "lodash/takeRightWhile";
import { addDays, getWeekday, listDates } from "@/domain/calendar/calendarDate";
import { listWeekStartDates } from "@/domain/calendar/dateRange";
import { calculateStreak } from "@/domain/progress/calculateStreak";
import { pinnedScheduleArbitrary } from "@dev/testing/arbitraries";
import {
	buildDoneSession,
	buildExtraSession,
	buildHobby,
	buildId,
	buildSession,
	buildTimeOff,
} from "@dev/testing/builders";
import { getSession, openTestStore } from "@dev/testing/openTestStore";
import { completeSession } from "../actions/completionActions";
import { skipSessions } from "../actions/sessionActions";
import { selectWeekSessions } from "./planSelectors";
import { selectAllEntries } from "./progressSelectors";
import { selectCurrentStreakDays, selectStreak, selectWeeksOnGoal } from "./streakSelectors";
import { selectWeekProgress } from "./weekSelectors";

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

describe("a history in which most sessions are done", () => {
	const DELETED_AT = "2027-03-30T00:00:00.000Z";
	const dates = listDates("2027-02-22", "2027-03-28");
	const SESSION_BUILDERS = {
		done: (date, hobbyId) => [buildDoneSession(date, { hobbyId })],
		moved: (date, hobbyId) => [buildDoneSession(date, { hobbyId, plannedDate: addDays(date, 1) })],
		movedAndMissed: (date, hobbyId) => [
			buildSession(date, { hobbyId, plannedDate: addDays(date, 1) }),
		],
		skipped: (date, hobbyId) => [buildSession(date, { hobbyId, status: "skipped" })],
		deleted: (date, hobbyId) => [buildDoneSession(date, { hobbyId, deletedAt: DELETED_AT })],
		replaced: (date, hobbyId) => [buildExtraSession(addDays(date, 1), { hobbyId })],
		skippedAndReplaced: (date, hobbyId) => [
			buildSession(date, { hobbyId, status: "skipped" }),
			buildExtraSession(addDays(date, 1), { hobbyId }),
		],
		unstored: () => [],
	};
	const outcomeArbitrary = fc.oneof(
		{ weight: 4, arbitrary: fc.constant("done") },
		{ weight: 1, arbitrary: fc.constantFrom(...Object.keys(SESSION_BUILDERS)) },
	);

	function createHobbyArbitrary(name) {
		return fc
			.tuple(
				pinnedScheduleArbitrary,
				fc.tuple(...dates.map(() => outcomeArbitrary)),
				fc.subarray([{ startDate: "2027-03-13", endDate: "2027-03-23" }]),
			)
			.map(([{ weekdays }, outcomes, pauses]) => ({
				hobby: buildHobby({ name, weekdays, pauses }),
				sessions: dates
					.filter((date) => weekdays.includes(getWeekday(date)))
					.flatMap((date, index) => SESSION_BUILDERS[outcomes[index]](date, buildId(name))),
			}));
	}

	const recordsArbitrary = fc
		.tuple(createHobbyArbitrary("Guitar"), createHobbyArbitrary("Pottery"))
		.map(([guitar, pottery]) => ({
			hobbies: [guitar.hobby, pottery.hobby],
			timeOff: [buildTimeOff("2027-03-10", "2027-03-11")],
			sessions: [...guitar.sessions, ...pottery.sessions],
		}));

	test.each([
		["all hobbies", undefined],
		["one hobby", GUITAR_ID],
	])("has the same streak for %s as when every week is planned", async (_scope, hobbyId) => {
		await fc.assert(
			fc.asyncProperty(recordsArbitrary, async (records) => {
				const state = (await openTestStore("2027-03-25T10:00", records)).getState();
				const sessions = selectAllEntries(state)
					.map(({ session }) => session)
					.filter((session) => hobbyId === undefined || session.hobbyId === hobbyId);

				expect(selectStreak(state, hobbyId)).toEqual(
					calculateStreak({ ...records, sessions, today: state.today }),
				);
			}),
		);
	});

	test("has the same weeks on goal as when every week is planned", async () => {
		await fc.assert(
			fc.asyncProperty(recordsArbitrary, async (records) => {
				const state = (await openTestStore("2027-03-29T10:00", records)).getState();
				const weeks = listWeekStartDates({ startDate: dates[0], endDate: state.today }).map(
					(weekStartDate) => selectWeekProgress(state, GUITAR_ID, weekStartDate),
				);
				const isGoalMet = ({ doneCount, goalCount }) => doneCount >= goalCount;
				const latestWeeks = [...takeRightWhile(weeks.slice(0, -1), isGoalMet), weeks.at(-1)];

				expect(selectWeeksOnGoal(state, GUITAR_ID)).toBe(
					latestWeeks.filter((week) => week.goalCount > 0 && isGoalMet(week)).length,
				);
			}),
		);
	});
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
