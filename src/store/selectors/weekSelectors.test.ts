import { buildHobby, buildId } from "@dev/testing/builders";
import {
	formatVisibleDays,
	getSession,
	logExtraSession,
	openTestStore,
} from "@dev/testing/openTestStore";
import { completeSession, reopenSession, setPracticeDate } from "../actions/completionActions";
import { deleteSession, setSessionNote, skipSessions } from "../actions/sessionActions";
import { startStopwatch } from "../actions/timerActions";
import {
	selectMissedSessions,
	selectRemindableSessions,
	selectUpcomingSessions,
} from "./planSelectors";
import { selectCurrentStreakDays } from "./streakSelectors";
import { selectWeekProgress } from "./weekSelectors";

const MONDAY = "2027-03-01";

function openGuitarStore(schedule = { perWeek: 3, weekdays: [1, 3, 5] }) {
	return openTestStore(`${MONDAY}T10:00`, { hobbies: [buildHobby(schedule)] });
}

/** Completes the session of each date, or logs an extra one if the date has none. */
function practiseOnDates(store, dates) {
	for (const date of dates) {
		store.setNow(`${date}T18:00`);
		const session = getSession(store, date);
		if (session) {
			completeSession(store, session.id);
		} else {
			logExtraSession(store, date);
		}
	}
}

const getProgress = (store) => selectWeekProgress(store.getState(), buildId("Guitar"), MONDAY);
const getStreakDays = (store) => selectCurrentStreakDays(store.getState());
const listDates = (sessions) => sessions.map(({ plannedDate }) => plannedDate);
const listMissedDates = (store) => listDates(selectMissedSessions(store.getState()));

describe("extra sessions on Tuesday, Thursday and Saturday", () => {
	let store;
	beforeEach(async () => {
		store = await openGuitarStore();
		practiseOnDates(store, ["2027-03-02", "2027-03-04", "2027-03-06"]);
	});

	test("meet the goal", () => {
		expect(getProgress(store)).toEqual({ doneCount: 3, goalCount: 3 });
	});

	test("give a streak of 3", () => {
		expect(getStreakDays(store)).toBe(3);
	});

	test("leave nothing missed", () => {
		expect(listMissedDates(store)).toEqual([]);
	});
});

describe("practice on Monday, Tuesday and Wednesday", () => {
	const DATES = [MONDAY, "2027-03-02", "2027-03-03"];

	test("removes Friday's session of a count hobby", async () => {
		const store = await openGuitarStore();

		practiseOnDates(store, DATES);

		expect(formatVisibleDays(store, MONDAY)).toBe("Mon Tue Wed");
	});

	test("removes Friday's reminder", async () => {
		const store = await openGuitarStore();

		practiseOnDates(store, DATES);

		expect(listDates(selectRemindableSessions(store.getState()))).toEqual(["2027-03-08"]);
	});

	test("leaves Friday's session visible if it has a note", async () => {
		const store = await openGuitarStore();
		setSessionNote(store, getSession(store, "2027-03-05").id, "Bring the capo");

		practiseOnDates(store, DATES);

		expect(formatVisibleDays(store, MONDAY)).toBe("Mon Tue Wed Fri");
	});

	test("leaves Friday's session of a pinned hobby", async () => {
		const store = await openGuitarStore({ weekdays: [1, 3, 5] });

		practiseOnDates(store, DATES);

		expect(formatVisibleDays(store, MONDAY)).toBe("Mon Tue Wed Fri");
	});
});

test("a week with 2 of 3 sessions ends the streak", async () => {
	const store = await openGuitarStore();
	practiseOnDates(store, [MONDAY, "2027-03-03"]);

	store.setNow("2027-03-08T10:00");

	expect([getProgress(store), getStreakDays(store)]).toEqual([{ doneCount: 2, goalCount: 3 }, 0]);
});

test("a session beyond the goal is counted, and does not extend the streak", async () => {
	const store = await openGuitarStore();

	practiseOnDates(store, [MONDAY, "2027-03-03", "2027-03-05", "2027-03-06"]);

	expect([getProgress(store), getStreakDays(store)]).toEqual([{ doneCount: 4, goalCount: 3 }, 3]);
});

test("a skip does not lower the goal", async () => {
	const store = await openGuitarStore();

	skipSessions(store, [getSession(store, MONDAY)]);

	expect(getProgress(store).goalCount).toBe(3);
});

describe("a session of next week that is done on Sunday", () => {
	let store;
	beforeEach(async () => {
		store = await openGuitarStore({ weekdays: [1] });
		store.setNow("2027-03-07T10:00");
		completeSession(store, getSession(store, "2027-03-08").id);
	});

	test("appears on Sunday", () => {
		expect([MONDAY, "2027-03-08"].map((week) => formatVisibleDays(store, week))).toEqual([
			"Mon Sun",
			"",
		]);
	});

	test("counts for next week", () => {
		expect(selectWeekProgress(store.getState(), buildId("Guitar"), "2027-03-08").doneCount).toBe(1);
	});
});

describe("an extra session logged for a missed Monday", () => {
	let store;
	let extraId;
	beforeEach(async () => {
		store = await openGuitarStore();
		store.setNow("2027-03-02T10:00");
		extraId = logExtraSession(store, MONDAY);
	});

	test("replaces the missed one", () => {
		expect(listMissedDates(store)).toEqual([]);
	});

	test.each([
		["deleted", deleteSession],
		["reopened", reopenSession],
		["dated in another week", (store, id) => setPracticeDate(store, id, "2027-02-28")],
	])("no longer replaces it once it is %s", (_description, changeSession) => {
		changeSession(store, extraId);

		expect(listMissedDates(store)).toEqual([MONDAY]);
	});
});

test("days on which the app never ran are missed", async () => {
	const store = await openGuitarStore();
	store.setNow("2027-03-07T10:00");

	store.setNow("2027-03-18T10:00");

	expect(listMissedDates(store)).toEqual(["2027-03-12", "2027-03-15", "2027-03-17"]);
});

test("a session whose stopwatch is running is not missed", async () => {
	const store = await openGuitarStore();
	startStopwatch(store, getSession(store, MONDAY).id);

	store.setNow("2027-03-02T10:00");

	expect(listMissedDates(store)).toEqual([]);
});

describe("at 00:30 on Wednesday, with Monday done and Tuesday open", () => {
	const TUESDAY = "2027-03-02";
	let store;
	beforeEach(async () => {
		store = await openGuitarStore({ weekdays: [1, 2, 3, 4, 5, 6, 7] });
		practiseOnDates(store, [MONDAY]);
		store.setNow("2027-03-03T00:30");
	});

	test("the streak is still 1", () => {
		expect(getStreakDays(store)).toBe(1);
	});

	test("Tuesday's session is the first on Home", () => {
		expect(selectUpcomingSessions(store.getState())[0].plannedDate).toBe(TUESDAY);
	});

	test("completing it makes the streak 2", () => {
		completeSession(store, getSession(store, TUESDAY).id);

		expect(getStreakDays(store)).toBe(2);
	});

	test("timing it files it under Tuesday", () => {
		startStopwatch(store, getSession(store, TUESDAY).id);

		expect(getSession(store, TUESDAY).practiceDate).toBe(TUESDAY);
	});

	test.each([
		["03:59", []],
		["04:00", [TUESDAY]],
	])("at %s the missed dates are %j", (time, expected) => {
		store.setNow(`2027-03-03T${time}`);

		expect(listMissedDates(store)).toEqual(expected);
	});
});
