import { buildDoneSession, buildHobby, buildId } from "@dev/testing/builders";
import {
	formatVisibleDays,
	getSession,
	logExtraSession,
	openTestStore,
	saveNamedHobby,
} from "@dev/testing/openTestStore";
import { selectRemindableSessions } from "../selectors/planSelectors";
import { selectSessionState, selectTimeOff, selectWeekProgress } from "../selectors/weekSelectors";
import { moveSession, setSessionNote, skipSessions } from "./sessionActions";
import { addTimeOff, removeTimeOff } from "./timeOffActions";
import { startStopwatch } from "./timerActions";

const MONDAY = "2027-03-01";
const WEDNESDAY = "2027-03-03";
const THIS_WEEK = { startDate: MONDAY, endDate: "2027-03-07" };
const NEXT_WEEK = { startDate: "2027-03-08", endDate: "2027-03-14" };
const WEDNESDAY_ONLY = { startDate: WEDNESDAY, endDate: WEDNESDAY };

function openGuitarStore(schedule = { perWeek: 3, weekdays: [1, 3, 5] }) {
	return openTestStore(`${MONDAY}T10:00`, { hobbies: [buildHobby(schedule)] });
}

test("a schedule change does not refill a week off", async () => {
	const store = await openGuitarStore();
	addTimeOff(store, NEXT_WEEK);

	saveNamedHobby(store, "Guitar", { perWeek: 5 });

	expect(formatVisibleDays(store, NEXT_WEEK.startDate)).toBe("");
});

test("time off fills no past date that a session of an earlier schedule counts for", async () => {
	const store = await openTestStore(`${WEDNESDAY}T10:00`, {
		hobbies: [buildHobby({ perWeek: 3, weekdays: [1, 3, 5] })],
		sessions: [buildDoneSession("2027-03-02")],
	});

	addTimeOff(store, WEDNESDAY_ONLY);

	expect(formatVisibleDays(store, MONDAY)).toBe("Tue Fri");
});

test("a session with a note has no reminder during time off", async () => {
	const store = await openGuitarStore();
	setSessionNote(store, getSession(store, WEDNESDAY).id, "New strings");

	addTimeOff(store, THIS_WEEK);

	expect(selectRemindableSessions(store.getState())).toEqual([]);
});

test("practice during time off counts, against a goal of 0", async () => {
	const store = await openGuitarStore();
	addTimeOff(store, THIS_WEEK);

	logExtraSession(store, MONDAY);

	expect(selectWeekProgress(store.getState(), buildId("Guitar"), MONDAY)).toEqual({
		doneCount: 1,
		goalCount: 0,
	});
});

test.each([
	["ends before it starts", "2027-02-28"],
	["is longer than 366 days", "2028-03-01"],
])("a range that %s is rejected", async (_description, endDate) => {
	const store = await openGuitarStore();

	expect(() => addTimeOff(store, { startDate: MONDAY, endDate })).toThrow(
		"range must have 1 to 366 days",
	);
});

describe("with shouldMoveSessions", () => {
	test("a count session moves to a free day of its week", async () => {
		const store = await openGuitarStore();

		addTimeOff(store, WEDNESDAY_ONLY, { shouldMoveSessions: true });

		expect(formatVisibleDays(store, MONDAY)).toBe("Mon Tue Fri");
	});

	test("a pinned session does not move", async () => {
		const store = await openGuitarStore({ weekdays: [1, 3, 5] });

		addTimeOff(store, WEDNESDAY_ONLY, { shouldMoveSessions: true });

		expect(formatVisibleDays(store, MONDAY)).toBe("Mon Fri");
	});
});

describe("removing time off", () => {
	test("leaves a session skipped that was skipped before it", async () => {
		const store = await openGuitarStore();
		skipSessions(store, [getSession(store, WEDNESDAY)]);
		addTimeOff(store, THIS_WEEK);
		store.setNow("2027-03-04T10:00");

		removeTimeOff(store, THIS_WEEK);

		expect(selectSessionState(store.getState(), getSession(store, WEDNESDAY))).toBe("skipped");
	});

	test("returns the sessions that were moved out of it", async () => {
		const store = await openGuitarStore();
		addTimeOff(store, WEDNESDAY_ONLY, { shouldMoveSessions: true });

		removeTimeOff(store, WEDNESDAY_ONLY);

		expect(formatVisibleDays(store, MONDAY)).toBe("Mon Wed Fri");
	});

	test("returns a moved session that has a note", async () => {
		const store = await openGuitarStore();
		setSessionNote(store, getSession(store, WEDNESDAY).id, "New strings");
		addTimeOff(store, WEDNESDAY_ONLY, { shouldMoveSessions: true });

		removeTimeOff(store, WEDNESDAY_ONLY);

		expect(formatVisibleDays(store, MONDAY)).toBe("Mon Wed Fri");
	});

	test("leaves a session on the date where its stopwatch was started", async () => {
		const store = await openGuitarStore();
		addTimeOff(store, WEDNESDAY_ONLY, { shouldMoveSessions: true });
		store.setNow("2027-03-02T10:00");
		startStopwatch(store, getSession(store, WEDNESDAY).id);

		removeTimeOff(store, WEDNESDAY_ONLY);

		expect(formatVisibleDays(store, MONDAY)).toBe("Mon Tue Fri");
	});

	test.each([
		["within it", THIS_WEEK],
		["out of it", WEDNESDAY_ONLY],
	])("keeps the user's earlier move %s", async (_description, range) => {
		const store = await openGuitarStore();
		moveSession(store, getSession(store, WEDNESDAY), "2027-03-04");
		store.setNow(`${MONDAY}T11:00`);
		addTimeOff(store, range);

		removeTimeOff(store, range);

		expect(formatVisibleDays(store, MONDAY)).toBe("Mon Thu Fri");
	});

	test("from its middle splits it", async () => {
		const store = await openGuitarStore();
		addTimeOff(store, THIS_WEEK);

		removeTimeOff(store, WEDNESDAY_ONLY);

		expect(selectTimeOff(store.getState())).toMatchObject([
			{ startDate: MONDAY, endDate: "2027-03-02" },
			{ startDate: "2027-03-04", endDate: "2027-03-07" },
		]);
	});

	test("applies to every overlapping range", async () => {
		const store = await openGuitarStore();
		addTimeOff(store, THIS_WEEK);
		addTimeOff(store, WEDNESDAY_ONLY);

		removeTimeOff(store, { ...THIS_WEEK, startDate: WEDNESDAY });

		expect(formatVisibleDays(store, MONDAY)).toBe("Wed Fri");
	});
});
