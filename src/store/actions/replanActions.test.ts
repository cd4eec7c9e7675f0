import { buildDoneSession, buildHobby, buildTimeOff, TEST_USER } from "@dev/testing/builders";
import { formatVisibleDays, getSession, openTestStore } from "@dev/testing/openTestStore";
import { selectSuggestedMoveDate } from "../selectors/replanSelectors";
import { selectCurrentStreakDays } from "../selectors/streakSelectors";
import { replanWeek } from "./replanActions";

const MONDAY = "2027-03-01";
const WEEKLY = buildHobby({ perWeek: 1, weekdays: [1] });
const THREE_A_WEEK = buildHobby({ perWeek: 3, weekdays: [1, 3, 5] });

test("a weekly session that was missed on Monday moves to Tuesday", async () => {
	const store = await openTestStore("2027-03-02T10:00", { hobbies: [WEEKLY] });

	replanWeek(store);

	expect(formatVisibleDays(store, MONDAY)).toBe("Tue");
});

test("unavailable days and time off are not used", async () => {
	const store = await openTestStore("2027-03-02T10:00", {
		user: { ...TEST_USER, unavailableWeekdays: [2] },
		hobbies: [WEEKLY],
		timeOff: [buildTimeOff("2027-03-03")],
	});

	replanWeek(store);

	expect(formatVisibleDays(store, MONDAY)).toBe("Thu");
});

test("moving the missed session restores the streak", async () => {
	const store = await openTestStore("2027-03-04T10:00", {
		hobbies: [THREE_A_WEEK],
		sessions: [buildDoneSession(MONDAY)],
	});

	replanWeek(store);

	expect(selectCurrentStreakDays(store.getState())).toBe(1);
});

test("the latest missed sessions move when too few days are free", async () => {
	const store = await openTestStore("2027-03-06T10:00", { hobbies: [THREE_A_WEEK] });

	replanWeek(store);

	expect(formatVisibleDays(store, MONDAY)).toBe("Mon Sat Sun");
});

test("a pinned hobby's missed session does not move", async () => {
	const store = await openTestStore("2027-03-02T10:00", { hobbies: [buildHobby()] });
	const state = store.getState();

	replanWeek(store);

	expect(store.getState()).toBe(state);
});

test("the suggested date for a move is in the next week when this one is full", async () => {
	const store = await openTestStore("2027-03-07T10:00", {
		hobbies: [buildHobby({ weekdays: [7] })],
	});

	expect(selectSuggestedMoveDate(store.getState(), getSession(store, "2027-03-07"))).toBe(
		"2027-03-08",
	);
});
