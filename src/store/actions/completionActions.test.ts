import { buildDoneSession, buildHobby, buildSession } from "@dev/testing/builders";
import { getSession, openTestStore, saveNamedHobby } from "@dev/testing/openTestStore";
import { completeSession, reopenSession } from "./completionActions";

const MONDAY = "2027-03-01";
const SESSION_ID = buildSession(MONDAY).id;
const hobbies = [buildHobby()];

test("a missed session gets the practiceDate of its planned date", async () => {
	const store = await openTestStore("2027-03-04T10:00", {
		hobbies,
		sessions: [buildSession(MONDAY)],
	});

	completeSession(store, SESSION_ID);

	expect(getSession(store, MONDAY).practiceDate).toBe(MONDAY);
});

test("a future session gets today as its practiceDate", async () => {
	const store = await openTestStore("2027-02-27T10:00", { hobbies });

	completeSession(store, SESSION_ID);

	expect(getSession(store, MONDAY).practiceDate).toBe("2027-02-27");
});

test("completing a done session changes nothing", async () => {
	const store = await openTestStore("2027-03-02T10:00", {
		hobbies,
		sessions: [buildDoneSession(MONDAY)],
	});
	const state = store.getState();

	completeSession(store, SESSION_ID);

	expect(store.getState()).toBe(state);
});

test("completing a session that the planner deleted restores it", async () => {
	const store = await openTestStore("2027-03-01T10:00", { hobbies });
	saveNamedHobby(store, "Guitar", { weekdays: [2] });

	completeSession(store, SESSION_ID);

	expect(getSession(store, MONDAY).status).toBe("done");
});

test("reopening and completing again restores a measured duration", async () => {
	const store = await openTestStore("2027-03-02T10:00", {
		hobbies,
		sessions: [buildDoneSession(MONDAY, { durationSec: 2520, durationSource: "typed" })],
	});
	reopenSession(store, SESSION_ID);

	completeSession(store, SESSION_ID);

	expect(getSession(store, MONDAY)).toMatchObject({
		status: "done",
		durationSec: 2520,
		durationSource: "typed",
	});
});

test("reopening discards a usual length", async () => {
	const store = await openTestStore("2027-03-02T10:00", {
		hobbies,
		sessions: [buildDoneSession(MONDAY, { durationSec: 2400, durationSource: "usual" })],
	});

	reopenSession(store, SESSION_ID);

	expect(getSession(store, MONDAY)).toMatchObject({
		status: "planned",
		durationSec: null,
		practiceDate: null,
	});
});

test("a stopwatch past 12 hours stores the session as untimed", async () => {
	const timer = {
		sessionId: SESSION_ID,
		startedAt: "2027-03-01T09:00:00.000Z",
		accumulatedSec: 0,
		running: true,
		source: "timed",
	};
	const store = await openTestStore("2027-03-02T10:00", {
		hobbies,
		sessions: [buildSession(MONDAY)],
		timers: { [SESSION_ID]: timer },
	});

	completeSession(store, SESSION_ID);

	expect(getSession(store, MONDAY)).toMatchObject({ status: "done", durationSec: null });
});
