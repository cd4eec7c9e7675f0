import { buildHobby, buildSession } from "@dev/testing/builders";
import {
	getSession,
	formatVisibleDays,
	openTestStore,
	saveNamedHobby,
} from "@dev/testing/openTestStore";
import { selectMoveDates } from "../selectors/planSelectors";
import { completeSession } from "./completionActions";
import {
	markSessionOpen,
	moveSession,
	setSessionNote,
	skipSessions,
	storeComputedSession,
} from "./sessionActions";

function openSaturdayStore() {
	return openTestStore("2027-03-06T10:00", { hobbies: [buildHobby({ weekdays: [1, 3, 5] })] });
}

test("a session can move to any free day from today to next week's Sunday", async () => {
	const store = await openSaturdayStore();

	expect(selectMoveDates(store.getState(), getSession(store, "2027-03-08"))).toEqual([
		"2027-03-06",
		"2027-03-07",
		"2027-03-09",
		"2027-03-11",
		"2027-03-13",
		"2027-03-14",
	]);
});

test("a session of a later week can move only within that week", async () => {
	const store = await openSaturdayStore();

	expect(selectMoveDates(store.getState(), buildSession("2027-06-07"))).toEqual([
		"2027-06-08",
		"2027-06-10",
		"2027-06-12",
		"2027-06-13",
	]);
});

test("moving to a day that holds a session of the hobby is rejected", async () => {
	const store = await openSaturdayStore();

	moveSession(store, getSession(store, "2027-03-08"), "2027-03-10");

	expect(getSession(store, "2027-03-08").plannedDate).toBe("2027-03-08");
});

test("a computed session that was moved stays moved when its week is stored", async () => {
	const store = await openSaturdayStore();
	moveSession(store, buildSession("2027-06-07"), "2027-06-08");

	store.setNow("2027-06-01T10:00");

	expect(formatVisibleDays(store, "2027-06-07")).toBe("Tue Wed Fri");
});

test("a schedule change deletes a later week's session that was only opened", async () => {
	const store = await openSaturdayStore();
	storeComputedSession(store, buildSession("2027-06-07"));

	saveNamedHobby(store, "Guitar", { weekdays: [2] });

	expect(getSession(store, "2027-06-07")).toBeUndefined();
});

test("an open session that only its note retained survives erasing that note", async () => {
	const store = await openSaturdayStore();
	const { id } = getSession(store, "2027-03-12");
	setSessionNote(store, id, "Scales");
	saveNamedHobby(store, "Guitar", { weekdays: [2] });
	markSessionOpen(store, id);

	setSessionNote(store, id, "");
	store.setNow("2027-03-06T10:01");

	expect(getSession(store, "2027-03-12")).toBeDefined();
});

test("a session stays open until the last of its sheets closes", async () => {
	const store = await openSaturdayStore();
	const { id } = getSession(store, "2027-03-12");
	markSessionOpen(store, id);
	const closeSecondSheet = markSessionOpen(store, id);

	closeSecondSheet();

	expect(store.getState().openSessionIds).toEqual([id]);
});

test("skipping a stale copy of a done session leaves it done", async () => {
	const store = await openSaturdayStore();
	const staleSession = getSession(store, "2027-03-08");
	completeSession(store, staleSession.id);

	skipSessions(store, [staleSession]);

	expect(getSession(store, "2027-03-08").status).toBe("done");
});
