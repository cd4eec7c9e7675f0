import { countBy, range, uniq } from "lodash";
import { addDays } from "@/domain/calendar/calendarDate";
import { buildDoneSession, buildHobby, buildId, buildMedia } from "@dev/testing/builders";
import {
	getSession,
	listPlannedDates,
	openTestStore,
	saveNamedHobby,
} from "@dev/testing/openTestStore";
import { selectSessionMedia } from "../selectors/mediaSelectors";
import { selectMissedSessions, selectUpcomingSessions } from "../selectors/planSelectors";
import { selectHobbySessions } from "../selectors/sessionSelectors";
import { completeSession } from "./completionActions";
import { deleteHobby, pauseHobby, resumeHobby } from "./hobbyActions";
import { deleteSession, moveSession, setSessionNote } from "./sessionActions";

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

		expect(listPlannedDates(store, "2027-03-01")).toEqual([
			"2027-03-01",
			"2027-03-03",
			"2027-03-05",
		]);
		expect(listPlannedDates(store, "2027-03-08")).toEqual([
			"2027-03-08",
			"2027-03-10",
			"2027-03-12",
		]);
		expect(listPlannedDates(store, "2027-12-27")).toEqual([
			"2027-12-27",
			"2027-12-29",
			"2027-12-31",
		]);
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

		expect(listPlannedDates(store, "2026-12-28")).toEqual([
			"2026-12-28",
			"2026-12-30",
			"2027-01-01",
		]);
	});

	test("moves an older count hobby off newly pinned days from next week", async () => {
		const store = await openTestStore(MONDAY_MORNING, {
			hobbies: [buildHobby({ perWeek: 3, weekdays: [1, 3, 5] })],
		});

		saveNamedHobby(store, "Pottery", { weekdays: [1, 3, 5] });

		expect(listPlannedDates(store, "2027-03-01", "Guitar")).toEqual([
			"2027-03-01",
			"2027-03-03",
			"2027-03-05",
		]);
		expect(uniq(listPlannedDates(store, "2027-03-08"))).toHaveLength(6);
	});

	test("moves a count hobby that was added today at once", async () => {
		const store = await openTestStore(MONDAY_MORNING);
		saveNamedHobby(store, "Guitar", { perWeek: 3 });

		saveNamedHobby(store, "Pottery", { weekdays: [1, 3, 5] });

		expect(Object.values(countBy(listPlannedDates(store, "2027-03-01")))).toEqual([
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

			expect(Object.values(countBy(listPlannedDates(store, "2027-03-08"))).sort()).toEqual([
				1, 1, 1, 1, 2, 2, 2,
			]);
		}
	});

	test("is refused when 50 hobbies are active", async () => {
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

		expect(listPlannedDates(store, "2027-03-01")).toEqual([
			"2027-03-01",
			"2027-03-03",
			"2027-03-06",
		]);
		expect(listPlannedDates(store, "2027-03-08")).toHaveLength(3);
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

	test("recreates neither a deleted nor a moved session after a restart", async () => {
		const store = await openTestStore(MONDAY_MORNING, {
			hobbies: [buildHobby({ weekdays: [3, 5] })],
		});
		deleteSession(store, getSession(store, "2027-03-05").id);
		moveSession(store, getSession(store, "2027-03-03"), "2027-03-04");
		await store.flushWrites();
		const restartedStore = await store.restartStore();

		saveNamedHobby(restartedStore, "Guitar", { weekdays: [3, 5, 7] });

		expect(listPlannedDates(restartedStore, "2027-03-01")).toEqual(["2027-03-04", "2027-03-07"]);
	});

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

describe("pausing a hobby", () => {
	test("removes its coming sessions and keeps its done ones", async () => {
		const store = await openTestStore(MONDAY_MORNING, { hobbies: [buildHobby()] });
		completeSession(store, getSession(store, "2027-03-01").id);

		pauseHobby(store, GUITAR_ID);

		expect(selectHobbySessions(store.getState(), GUITAR_ID)).toMatchObject([{ status: "done" }]);
	});

	test("skips a coming session that the user edited", async () => {
		const store = await openTestStore(MONDAY_MORNING, { hobbies: [buildHobby()] });
		setSessionNote(store, getSession(store, "2027-03-03").id, "New strings");

		pauseHobby(store, GUITAR_ID);

		expect(getSession(store, "2027-03-03")).toMatchObject({
			status: "skipped",
			note: "New strings",
		});
	});

	test("is undone by resuming, from that day on", async () => {
		const store = await openTestStore(MONDAY_MORNING, { hobbies: [buildHobby()] });
		pauseHobby(store, GUITAR_ID);
		store.setNow("2027-03-04T10:00");

		resumeHobby(store, GUITAR_ID);

		expect(listPlannedDates(store, "2027-03-01")).toEqual(["2027-03-05"]);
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
