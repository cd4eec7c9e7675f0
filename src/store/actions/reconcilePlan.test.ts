import { hobbySchema, sessionSchema } from "@whittle/contract/records";
import fc from "fast-check";
import { addWeeks, getWeekday, getWeekStartDate } from "@/domain/calendar/calendarDate";
import { listEvenPatterns } from "@/domain/planning/listEvenPatterns";
import { listRecords } from "@/utils/recordIndex";
import { dateArbitrary, scheduleArbitrary, timeZoneArbitrary } from "@dev/testing/arbitraries";
import { buildHobby } from "@dev/testing/builders";
import { listPlannedDates, openTestStore, saveNamedHobby } from "@dev/testing/openTestStore";
import { setTimeZone } from "@dev/testing/setTimeZone";
import { selectActiveHobbies, selectHobbies } from "../selectors/hobbySelectors";
import { selectMoveDates, selectUpcomingSessions } from "../selectors/planSelectors";
import { selectSession } from "../selectors/sessionSelectors";
import { completeSession } from "./completionActions";
import { pauseHobby, resumeHobby } from "./hobbyActions";
import { reconcilePlan } from "./reconcilePlan";
import { moveSession, setSessionNote, skipSessions } from "./sessionActions";

const HOUR_MS = 3_600_000;

test("the repeated hour of 31 October generates one session for that day", async () => {
	const store = await openTestStore("2027-10-31T02:30+02:00", {
		hobbies: [buildHobby({ weekdays: [1, 2, 3, 4, 5, 6, 7] })],
	});

	store.setNow("2027-10-31T02:30+01:00");

	expect(selectUpcomingSessions(store.getState()).map(({ plannedDate }) => plannedDate)).toEqual([
		"2027-10-31",
		"2027-11-01",
		"2027-11-02",
		"2027-11-03",
		"2027-11-04",
		"2027-11-05",
		"2027-11-06",
	]);
});

test("after five weeks unopened, the coming days are full and the past is unchanged", async () => {
	const store = await openTestStore("2027-03-01T10:00", { hobbies: [buildHobby()] });

	store.setNow("2027-04-05T10:00");

	expect(selectUpcomingSessions(store.getState())).toHaveLength(3);
	expect(
		["2027-03-15", "2027-03-22", "2027-03-29"].flatMap((date) => listPlannedDates(store, date)),
	).toEqual([]);
});

describe("over random edits, dates and time zones", () => {
	const STEPS = {
		save: (store, { index, schedule }) => saveNamedHobby(store, `Hobby ${index % 4}`, schedule),
		pause: (store, { hobby }) => pauseHobby(store, hobby.id),
		resume: (store, { hobby }) => resumeHobby(store, hobby.id),
		wait: (store, { index }) => store.setNow(store.getNow().getTime() + index * HOUR_MS),
		travel(store, { timeZone }) {
			setTimeZone(timeZone);
			store.setNow(store.getNow().getTime());
		},
		complete: (store, { session }) => session && completeSession(store, session.id),
		skip: (store, { session }) => session && skipSessions(store, [session]),
		annotate: (store, { session }) => session && setSessionNote(store, session.id, "Note"),
		move(store, { session, index }) {
			const date = session && pickItem(selectMoveDates(store.getState(), session), index);
			return date && moveSession(store, session, date);
		},
	};
	const stepArbitrary = fc.record({
		name: fc.constantFrom("save", "save", ...Object.keys(STEPS)),
		index: fc.nat(200),
		schedule: scheduleArbitrary,
		timeZone: timeZoneArbitrary,
	});

	function pickItem(items, index) {
		return items[index % items.length];
	}

	function listSessions(state) {
		return listRecords(state.sessions.byShard);
	}

	/** Calls `checkStep` with the store and its previous state after each random step. */
	function assertAfterEachStep(checkStep) {
		const stepsArbitrary = fc.array(stepArbitrary, { minLength: 8, maxLength: 16 });
		return fc.assert(
			fc.asyncProperty(
				dateArbitrary,
				scheduleArbitrary,
				stepsArbitrary,
				async (date, schedule, steps) => {
					setTimeZone();
					const store = await openTestStore(`${date}T10:00`);
					saveNamedHobby(store, "Hobby 0", schedule);
					for (const step of steps) {
						const state = store.getState();
						const hobby = pickItem(selectHobbies(state), step.index);
						const session = pickItem(selectUpcomingSessions(state), step.index);
						STEPS[step.name](store, { ...step, hobby, session });
						checkStep(store, state);
					}
				},
			),
			{ numRuns: 25 },
		);
	}

	test("every future week without user edits has each hobby on N evenly spaced days", () =>
		assertAfterEachStep((store) => {
			const state = store.getState();
			const editedWeeks = listSessions(state)
				.filter(({ isUserEdited }) => isUserEdited)
				.flatMap(({ originalDate, plannedDate }) =>
					[originalDate, plannedDate].map(getWeekStartDate),
				);
			const weeks = [1, 2, 3, 60]
				.map((count) => getWeekStartDate(addWeeks(state.today, count)))
				.filter((week) => !editedWeeks.includes(week));
			for (const { name, perWeek, weekdays, scheduleStartDate } of selectActiveHobbies(state)) {
				for (const week of weeks.filter((week) => week >= scheduleStartDate)) {
					expect(perWeek ? listEvenPatterns(perWeek) : [weekdays]).toContainEqual(
						listPlannedDates(store, week, name).map(getWeekday),
					);
				}
			}
		}));

	test("a second reconciliation changes nothing", () =>
		assertAfterEachStep((store) => {
			const state = store.getState();

			reconcilePlan(store);

			expect(store.getState()).toBe(state);
		}));

	test("no user-edited session is deleted", () =>
		assertAfterEachStep((store, previousState) => {
			const editedSessions = listSessions(previousState).filter(({ isUserEdited }) => isUserEdited);

			expect(
				editedSessions.filter(({ id }) => !selectSession(store.getState(), id)?.isUserEdited),
			).toEqual([]);
		}));

	test("the planner changes nothing before today", () =>
		assertAfterEachStep((store, previousState) => {
			const state = store.getState();
			const previousSessions = new Set(listSessions(previousState));
			const changedSessions = listSessions(state).filter(
				(session) => !previousSessions.has(session),
			);

			expect(changedSessions.filter(({ plannedDate }) => plannedDate < state.today)).toEqual([]);
		}));

	test("every record satisfies the server's schema", () =>
		assertAfterEachStep((store) => {
			expect(hobbySchema.array().safeParse(store.getState().hobbies).error).toBeUndefined();
			expect(sessionSchema.array().safeParse(listSessions(store.getState())).error).toBeUndefined();
		}));
});
