import { countBy, range, uniq } from "lodash";
import { addDays } from "@/domain/calendar/calendarDate";
import { buildDoneSession, buildHobby, buildId, buildMedia } from "@dev/testing/builders";
import {
	getSession,
	formatVisibleDays,
	logExtraSession,
	openTestStore,
	saveNamedHobby,
} from "@dev/testing/openTestStore";
import { selectSessionMedia } from "../selectors/mediaSelectors";
import {
	selectMissedSessions,
	selectMoveDates,
	selectUpcomingSessions,
} from "../selectors/planSelectors";
import { selectHobbySessions } from "../selectors/sessionSelectors";
import { selectSessionState, selectWeekProgress } from "../selectors/weekSelectors";
import { completeSession } from "./completionActions";
import { deleteHobby, pauseHobby, resumeHobby } from "./hobbyActions";
import { runWithUndo } from "./runWithUndo";
import { deleteSession, moveSession, setSessionNote, skipSessions } from "./sessionActions";
import { startStopwatch } from "./timerActions";

const MONDAY_MORNING = "2027-03-01T10:00";
const GUITAR_ID = buildId("Guitar");

function listPermutations(items) {
	return items.length === 0
		? [[]]
		: items.flatMap((item) =>
				listPermutations(items.filter((other) => other !== item)).map((rest) => [item, ...rest]),
			);
}

describe("adding a hobby", () => {
	test("plans 3 a week from today, in this week and in every later one", async () => {
		const store = await openTestStore(MONDAY_MORNING);

		saveNamedHobby(store, "Guitar", { perWeek: 3 });

		expect(formatVisibleDays(store, "2027-03-01")).toBe("Mon Wed Fri");
		expect(formatVisibleDays(store, "2027-03-08")).toBe("Mon Wed Fri");
		expect(formatVisibleDays(store, "2027-12-27")).toBe("Mon Wed Fri");
	});

	test.each(range(1, 8))(
		"at %i a week on any weekday fills Home with that count and not the past",
		async (perWeek) => {
			for (const dayOffset of range(7)) {
				const store = await openTestStore(`${addDays("2027-03-01", dayOffset)}T10:00`);

				saveNamedHobby(store, "Guitar", { perWeek });

				expect(selectUpcomingSessions(store.getState())).toHaveLength(perWeek);
				expect(selectMissedSessions(store.getState())).toEqual([]);
			}
		},
	);

	test("plans exactly 3 in the week that spans the new year", async () => {
		const store = await openTestStore("2026-12-21T10:00");

		saveNamedHobby(store, "Guitar", { perWeek: 3 });

		expect(formatVisibleDays(store, "2026-12-28")).toBe("Mon Wed Fri");
	});

	test("moves an older count hobby off newly pinned days from next week", async () => {
		const store = await openTestStore(MONDAY_MORNING, {
			hobbies: [buildHobby({ perWeek: 3, weekdays: [1, 3, 5] })],
		});

		saveNamedHobby(store, "Pottery", { weekdays: [1, 3, 5] });

		expect(formatVisibleDays(store, "2027-03-01", "Guitar")).toBe("Mon Wed Fri");
		expect(uniq(formatVisibleDays(store, "2027-03-08").split(" "))).toHaveLength(6);
	});

	test("moves a count hobby that was added today at once", async () => {
		const store = await openTestStore(MONDAY_MORNING);
		saveNamedHobby(store, "Guitar", { perWeek: 3 });

		saveNamedHobby(store, "Pottery", { weekdays: [1, 3, 5] });

		expect(Object.values(countBy(formatVisibleDays(store, "2027-03-01").split(" ")))).toEqual([
			1, 1, 1, 1, 1, 1,
		]);
	});

	test("gives every day 1 or 2 of 10 sessions in each of the 24 orders of adding", async () => {
		const schedules = {
			Guitar: { perWeek: 4 },
			Sketching: { perWeek: 3 },
			Writing: { perWeek: 1 },
			Pottery: { weekdays: [2, 6] },
		};
		for (const names of listPermutations(Object.keys(schedules))) {
			const store = await openTestStore(MONDAY_MORNING);

			names.forEach((name) => saveNamedHobby(store, name, schedules[name]));

			expect(
				Object.values(countBy(formatVisibleDays(store, "2027-03-08").split(" "))).sort(),
			).toEqual([1, 1, 1, 1, 2, 2, 2]);
		}
	});

	test("is rejected when 50 hobbies are active", async () => {
		const store = await openTestStore(MONDAY_MORNING, {
			hobbies: range(50).map((index) => buildHobby({ name: `Hobby ${index}` })),
		});

		expect(() => saveNamedHobby(store, "Guitar", { perWeek: 1 })).toThrow("must not exceed 50");
	});
});

describe("editing a hobby", () => {
	test("counts the week's done sessions toward a lowered count", async () => {
		const store = await openTestStore("2027-03-04T10:00", {
			hobbies: [buildHobby({ perWeek: 4, weekdays: [1, 3, 5, 7] })],
			sessions: [buildDoneSession("2027-03-01"), buildDoneSession("2027-03-03")],
		});

		saveNamedHobby(store, "Guitar", { perWeek: 3 });

		expect(formatVisibleDays(store, "2027-03-01")).toBe("Mon Wed Sat");
		expect(formatVisibleDays(store, "2027-03-08").split(" ")).toHaveLength(3);
	});

	test("keeps a planned session that holds a note", async () => {
		const store = await openTestStore(MONDAY_MORNING, { hobbies: [buildHobby({ weekdays: [6] })] });
		setSessionNote(store, getSession(store, "2027-03-06").id, "Bring the capo");

		saveNamedHobby(store, "Guitar", { weekdays: [2] });

		expect(getSession(store, "2027-03-06")).toMatchObject({
			status: "planned",
			note: "Bring the capo",
		});
	});

	test("does not recreate a session that the user deleted", async () => {
		const store = await openTestStore(MONDAY_MORNING, { hobbies: [buildHobby()] });
		deleteSession(store, getSession(store, "2027-03-05").id);

		saveNamedHobby(store, "Guitar", { weekdays: [3, 5, 7] });

		expect(formatVisibleDays(store, "2027-03-01")).toBe("Wed Sun");
	});

	test.each([
		["skipped", (store, session) => skipSessions(store, [session])],
		["completed", (store, session) => completeSession(store, session.id)],
		["moved", (store, session) => moveSession(store, session, "2027-03-07")],
	])(
		"regenerates sessions that were %s and then restored by Undo",
		async (_description, changeSession) => {
			const store = await openTestStore(MONDAY_MORNING, { hobbies: [buildHobby()] });
			for (const session of selectUpcomingSessions(store.getState())) {
				const undoChange = runWithUndo(store, () => changeSession(store, session));
				undoChange();
			}

			saveNamedHobby(store, "Guitar", { weekdays: [2, 4] });

			expect(formatVisibleDays(store, "2027-03-01")).toBe("Tue Thu");
		},
	);

	test.each([
		["is empty", ""],
		["has a note", "Bring the capo"],
	])("plans all of 7 a week when a moved session %s", async (_description, note) => {
		const store = await openTestStore(MONDAY_MORNING, {
			hobbies: [buildHobby({ weekdays: [1, 3] })],
		});
		setSessionNote(store, getSession(store, "2027-03-03").id, note);
		moveSession(store, getSession(store, "2027-03-03"), "2027-03-04");

		saveNamedHobby(store, "Guitar", { perWeek: 7 });

		expect(formatVisibleDays(store, "2027-03-01")).toBe("Mon Tue Wed Thu Fri Sat Sun");
	});

	test("keeps a session that was moved from before today", async () => {
		const store = await openTestStore("2027-03-02T10:00", { hobbies: [buildHobby()] });
		moveSession(store, getSession(store, "2027-03-01"), "2027-03-06");

		saveNamedHobby(store, "Guitar", { weekdays: [4] });

		expect(formatVisibleDays(store, "2027-03-01")).toBe("Thu Sat");
	});

	test("counts a later week's session with a note toward the new count", async () => {
		const store = await openTestStore(MONDAY_MORNING, { hobbies: [buildHobby()] });
		setSessionNote(store, getSession(store, "2027-03-12").id, "Lesson");

		saveNamedHobby(store, "Guitar", { perWeek: 2 });

		expect(formatVisibleDays(store, "2027-03-08")).toBe("Mon Fri");
	});

	test("plans the whole count on the days that remain", async () => {
		const store = await openTestStore("2027-03-05T10:00", {
			hobbies: [
				buildHobby({ weekdays: [6, 7] }),
				buildHobby({ name: "Pottery", weekdays: [4, 5, 6, 7] }),
			],
		});

		saveNamedHobby(store, "Guitar", { perWeek: 2 });

		expect(formatVisibleDays(store, "2027-03-01", "Guitar").split(" ")).toHaveLength(2);
	});

	test("excuses the missed sessions beyond a lowered count", async () => {
		const store = await openTestStore("2027-03-04T10:00", {
			hobbies: [buildHobby({ weekdays: [1, 2, 3, 5] })],
		});

		saveNamedHobby(store, "Guitar", { perWeek: 2 });

		expect(formatVisibleDays(store, "2027-03-01")).toBe("Tue Wed");
	});

	test("leaves a surplus miss excused when the other miss moves to next week", async () => {
		const store = await openTestStore("2027-03-04T10:00", { hobbies: [buildHobby()] });
		saveNamedHobby(store, "Guitar", { perWeek: 1 });
		const session = getSession(store, "2027-03-03");

		moveSession(store, session, selectMoveDates(store.getState(), session).at(-1));

		expect(selectMissedSessions(store.getState())).toEqual([]);
	});

	test("leaves a miss replaced by today's extra session when the count rises", async () => {
		const store = await openTestStore("2027-03-02T10:00", {
			hobbies: [buildHobby({ perWeek: 3, weekdays: [1, 3, 5] })],
		});
		logExtraSession(store, "2027-03-02");

		saveNamedHobby(store, "Guitar", { perWeek: 5 });

		expect(selectMissedSessions(store.getState())).toEqual([]);
	});

	test.each([3, 4])(
		"plans every week at %i after a save with the clock a year ahead",
		async (perWeek) => {
			const store = await openTestStore("2028-03-01T10:00");
			saveNamedHobby(store, "Guitar", { perWeek: 3 });
			store.setNow(MONDAY_MORNING);

			saveNamedHobby(store, "Guitar", { perWeek });

			for (const week of ["2027-03-01", "2027-03-08", "2027-09-06", "2028-03-06"]) {
				expect(formatVisibleDays(store, week).split(" ")).toHaveLength(perWeek);
			}
		},
	);

	test("changes no session when the schedule is unchanged", async () => {
		const store = await openTestStore("2027-03-02T10:00", {
			hobbies: [buildHobby({ perWeek: 3, weekdays: [1, 3, 5] })],
		});
		const { sessions } = store.getState();

		const { hobby } = saveNamedHobby(store, "Guitar", {
			perWeek: 3,
			color: "#3D82E6",
			reminderMode: "daily",
		});

		expect(store.getState().sessions).toBe(sessions);
		expect(hobby.scheduleUpdatedAt).toBe(buildHobby().scheduleUpdatedAt);
	});
});

describe("the day after a lowered count excused Monday's miss", () => {
	let store;
	beforeEach(async () => {
		store = await openTestStore("2027-03-03T10:00", {
			hobbies: [buildHobby({ perWeek: 4, weekdays: [1, 2, 4, 6] })],
			sessions: [buildDoneSession("2027-03-02")],
		});
		saveNamedHobby(store, "Guitar", { perWeek: 1 });
		store.setNow("2027-03-04T10:00");
	});

	test.each([{ weekdays: [6] }, { perWeek: 3 }, { perWeek: 7 }])(
		"a change to %j leaves it excused",
		(schedule) => {
			saveNamedHobby(store, "Guitar", schedule);

			expect(selectSessionState(store.getState(), getSession(store, "2027-03-01"))).toBe("excused");
		},
	);

	test("a raised count is the week's goal", () => {
		saveNamedHobby(store, "Guitar", { perWeek: 3 });

		expect(selectWeekProgress(store.getState(), GUITAR_ID, "2027-03-01").goalCount).toBe(3);
	});
});

test("a count that was lowered below the done sessions excuses no miss of a later count", async () => {
	const store = await openTestStore("2027-03-03T10:00", {
		hobbies: [buildHobby({ perWeek: 4, weekdays: [1, 2, 4, 6] })],
		sessions: [buildDoneSession("2027-03-01"), buildDoneSession("2027-03-02")],
	});
	saveNamedHobby(store, "Guitar", { perWeek: 1 });
	store.setNow("2027-03-04T10:00");
	saveNamedHobby(store, "Guitar", { perWeek: 3 });

	store.setNow("2027-03-08T10:00");

	expect(selectMissedSessions(store.getState())).toHaveLength(1);
});

describe("pausing a hobby", () => {
	test("adds no miss on a date that a session of an earlier schedule counts for", async () => {
		const store = await openTestStore("2027-03-03T10:00", {
			hobbies: [buildHobby({ perWeek: 3, weekdays: [1, 3, 5] })],
			sessions: [buildDoneSession("2027-03-02")],
		});

		pauseHobby(store, GUITAR_ID);

		expect(selectMissedSessions(store.getState())).toEqual([]);
	});

	test("removes its coming sessions and keeps its done ones", async () => {
		const store = await openTestStore(MONDAY_MORNING, { hobbies: [buildHobby()] });
		completeSession(store, getSession(store, "2027-03-01").id);

		pauseHobby(store, GUITAR_ID);

		expect(selectHobbySessions(store.getState(), GUITAR_ID)).toMatchObject([{ status: "done" }]);
	});

	test("and resuming leaves a session with a note planned", async () => {
		const store = await openTestStore(MONDAY_MORNING, { hobbies: [buildHobby()] });
		setSessionNote(store, getSession(store, "2027-03-05").id, "New strings");

		pauseHobby(store, GUITAR_ID);
		resumeHobby(store, GUITAR_ID);

		expect(selectSessionState(store.getState(), getSession(store, "2027-03-05"))).toBe("planned");
	});

	test("and resuming at 00:30 days later does not plan yesterday", async () => {
		const store = await openTestStore(MONDAY_MORNING, { hobbies: [buildHobby()] });
		pauseHobby(store, GUITAR_ID);
		store.setNow("2027-03-06T00:30");

		resumeHobby(store, GUITAR_ID);

		expect(formatVisibleDays(store, "2027-03-01")).toBe("");
	});

	test("moves no other hobby", async () => {
		const store = await openTestStore(MONDAY_MORNING, {
			hobbies: [buildHobby({ weekdays: [2, 4, 5, 6, 7] })],
		});
		["Pottery", "Writing", "Sketching"].forEach((name) =>
			saveNamedHobby(store, name, { perWeek: 2 }),
		);
		const listOtherHobbies = () => store.getState().hobbies.filter(({ id }) => id !== GUITAR_ID);
		const expected = listOtherHobbies();

		pauseHobby(store, GUITAR_ID);

		expect(listOtherHobbies()).toEqual(expected);
	});

	test("pauses its running stopwatch and keeps the time", async () => {
		const store = await openTestStore(MONDAY_MORNING, { hobbies: [buildHobby()] });
		const { id } = getSession(store, "2027-03-01");
		startStopwatch(store, id);
		store.setNow("2027-03-01T10:07");

		pauseHobby(store, GUITAR_ID);

		expect(store.getState().timers[id]).toMatchObject({ running: false, accumulatedSec: 420 });
	});

	test("lets a count that was changed meanwhile apply from the day of resuming", async () => {
		const store = await openTestStore(MONDAY_MORNING, { hobbies: [buildHobby()] });
		pauseHobby(store, GUITAR_ID);
		saveNamedHobby(store, "Guitar", { perWeek: 2 });

		resumeHobby(store, GUITAR_ID);

		expect(formatVisibleDays(store, "2027-03-01")).toBe("Mon Thu");
	});

	test("is undone by resuming, from that day on", async () => {
		const store = await openTestStore(MONDAY_MORNING, { hobbies: [buildHobby()] });
		pauseHobby(store, GUITAR_ID);
		store.setNow("2027-03-04T10:00");

		resumeHobby(store, GUITAR_ID);

		expect(formatVisibleDays(store, "2027-03-01")).toBe("Fri");
	});
});

test("deleting a hobby deletes its sessions and their media", async () => {
	const session = buildDoneSession("2027-02-22");
	const store = await openTestStore(MONDAY_MORNING, {
		hobbies: [buildHobby()],
		sessions: [session],
		media: [buildMedia(session.id)],
	});

	deleteHobby(store, GUITAR_ID);

	expect(selectHobbySessions(store.getState(), GUITAR_ID)).toEqual([]);
	expect(selectSessionMedia(store.getState(), session.id)).toEqual([]);
});
