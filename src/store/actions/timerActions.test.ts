import fc from "fast-check";
import { sum } from "lodash";
import { getElapsedSec } from "@/domain/timing/getElapsedSec";
import { buildDoneSession, buildHobby, buildSession } from "@dev/testing/builders";
import { getSession, openTestStore, saveNamedHobby } from "@dev/testing/openTestStore";
import { applyServerRecords } from "./applyServerRecords";
import { completeSession, reopenSession } from "./completionActions";
import { removeObsoleteTimers } from "./removeObsoleteTimers";
import { skipSessions } from "./sessionActions";
import { adjustStopwatch, pauseStopwatch, setTypedDuration, startStopwatch } from "./timerActions";

const SUNDAY = "2027-03-28";
const SESSION_ID = buildSession(SUNDAY).id;

function openSundayStore(time) {
	return openTestStore(`${SUNDAY}T${time}`, { hobbies: [buildHobby({ weekdays: [1, 7] })] });
}

function readElapsedSec(store) {
	return getElapsedSec(store.getState().timers[SESSION_ID], store.getNow());
}

test("the hour that daylight saving skips is not counted", async () => {
	const store = await openSundayStore("01:50");
	startStopwatch(store, SESSION_ID);
	store.setNow(`${SUNDAY}T03:10`);

	pauseStopwatch(store, SESSION_ID);

	expect(readElapsedSec(store)).toBe(1200);
});

test("a clock set backwards keeps the accumulated time, and Pause works", async () => {
	const store = await openSundayStore("10:00");
	adjustStopwatch(store, SESSION_ID, 600);
	startStopwatch(store, SESSION_ID);
	store.setNow(`${SUNDAY}T09:05`);

	pauseStopwatch(store, SESSION_ID);

	expect(store.getState().timers[SESSION_ID]).toMatchObject({
		accumulatedSec: 600,
		running: false,
	});
});

test("subtracting 5 min from 3 min gives 0", async () => {
	const store = await openSundayStore("10:00");
	setTypedDuration(store, SESSION_ID, 180);

	adjustStopwatch(store, SESSION_ID, -300);

	expect(readElapsedSec(store)).toBe(0);
});

test("a session that crosses midnight gets the practiceDate of the day that it started", async () => {
	const store = await openSundayStore("23:40");
	startStopwatch(store, SESSION_ID);
	store.setNow("2027-03-29T00:20");

	completeSession(store, SESSION_ID);

	expect(getSession(store, SUNDAY)).toMatchObject({
		practiceDate: SUNDAY,
		durationSec: 2400,
		durationSource: "timed",
	});
});

test("starting a second stopwatch pauses the first", async () => {
	const store = await openSundayStore("10:00");
	startStopwatch(store, SESSION_ID);
	store.setNow(`${SUNDAY}T10:07`);

	startStopwatch(store, getSession(store, "2027-03-29").id);

	expect(store.getState().timers[SESSION_ID]).toMatchObject({
		accumulatedSec: 420,
		running: false,
	});
});

test.each([
	["zeroed", (store) => adjustStopwatch(store, SESSION_ID, -300), "10:03"],
	["left at less than a minute", () => {}, "10:00:59"],
	[
		"completed within a minute and reopened",
		(store) => {
			completeSession(store, SESSION_ID);
			reopenSession(store, SESSION_ID);
		},
		"10:00:02",
	],
])(
	"a stopwatch that was started early and %s does not date its session",
	async (_description, changeSession, pauseTime) => {
		const store = await openTestStore("2027-03-24T10:00", {
			hobbies: [buildHobby({ weekdays: [7] })],
		});
		startStopwatch(store, SESSION_ID);
		store.setNow(`2027-03-24T${pauseTime}`);
		pauseStopwatch(store, SESSION_ID);
		changeSession(store);
		store.setNow(`${SUNDAY}T10:00`);

		completeSession(store, SESSION_ID);

		expect(getSession(store, SUNDAY).practiceDate).toBe(SUNDAY);
	},
);

test("skipping a session pauses its stopwatch and keeps the time", async () => {
	const store = await openSundayStore("10:00");
	startStopwatch(store, SESSION_ID);
	store.setNow(`${SUNDAY}T10:07`);

	skipSessions(store, [getSession(store, SUNDAY)]);

	expect(store.getState().timers[SESSION_ID]).toMatchObject({
		accumulatedSec: 420,
		running: false,
	});
});

test("a schedule change keeps a session that holds a typed duration", async () => {
	const store = await openSundayStore("10:00");
	setTypedDuration(store, SESSION_ID, 180);

	saveNamedHobby(store, "Guitar", { weekdays: [2] });

	expect(getSession(store, SUNDAY)).toBeDefined();
});

test("the stopwatch time becomes the duration of a session that another phone completed untimed", async () => {
	const store = await openSundayStore("10:00");
	adjustStopwatch(store, SESSION_ID, 2520);
	applyServerRecords(store, { sessions: [buildDoneSession(SUNDAY)] });

	removeObsoleteTimers(store);

	expect(getSession(store, SUNDAY)).toMatchObject({
		durationSec: 2520,
		durationSource: "timed",
		isPending: true,
	});
});

test("a stopwatch time that another phone's measured duration replaces gets a notice", async () => {
	const store = await openSundayStore("10:00");
	adjustStopwatch(store, SESSION_ID, 2520);
	applyServerRecords(store, { sessions: [buildDoneSession(SUNDAY, { durationSec: 1800 })] });

	removeObsoleteTimers(store);

	expect([
		getSession(store, SUNDAY).replacedDurationSec,
		store.getState().notices.replacedDurationSessionIds,
	]).toEqual([2520, [SESSION_ID]]);
});

test("a stopwatch left running ends when another phone completed its session", async () => {
	const store = await openSundayStore("10:00");
	startStopwatch(store, SESSION_ID);
	store.setNow(`${SUNDAY}T21:00`);
	applyServerRecords(store, {
		sessions: [
			buildDoneSession(SUNDAY, { completedAt: new Date(`${SUNDAY}T10:40`).toISOString() }),
		],
	});

	removeObsoleteTimers(store);

	expect(getSession(store, SUNDAY)).toMatchObject({
		durationSec: 2400,
		replacedDurationSec: 11 * 3600,
	});
});

test("any series of runs and pauses adds up to the sum of the runs", () => {
	const intervalsArbitrary = fc.array(
		fc.record({ runMs: fc.nat(600_000), pauseMs: fc.nat(600_000) }),
		{ minLength: 1 },
	);
	return fc.assert(
		fc.asyncProperty(intervalsArbitrary, async (intervals) => {
			const store = await openSundayStore("01:30");
			for (const { runMs, pauseMs } of intervals) {
				startStopwatch(store, SESSION_ID);
				store.setNow(store.getNow().getTime() + runMs);
				pauseStopwatch(store, SESSION_ID);
				store.setNow(store.getNow().getTime() + pauseMs);
			}

			expect(readElapsedSec(store)).toBeCloseTo(sum(intervals.map(({ runMs }) => runMs)) / 1000, 3);
		}),
		{ numRuns: 30 },
	);
});
