import { hobbySchema, sessionSchema } from "@whittle/contract/records";
import fc from "fast-check";
import { range, sortBy, uniq } from "lodash";
import {
	addWeeks,
	getWeekday,
	getWeekStartDate,
	listWeekDates,
} from "@/domain/calendar/calendarDate";
import { isInRange } from "@/domain/calendar/dateRange";
import { listEvenPatterns } from "@/domain/planning/listEvenPatterns";
import { isTimeOffDate } from "@/domain/planning/pauses";
import { isCustomized } from "@/domain/planning/planWeek";
import { getUpcomingRange } from "@/domain/planning/planWindow";
import { countStreakDays, listDayStates } from "@/domain/progress/calculateStreak";
import { getDisplayDate, hasContent, isNotDeleted } from "@/domain/records";
import { buildReminders } from "@/domain/reminders/buildReminders";
import { markSessionReopened } from "@/domain/timing/completion";
import { buildWidgetPages } from "@/observers/widget/buildWidgetPages";
import { selectWidgetPlan } from "@/observers/widget/selectWidgetPlan";
import { previewAction } from "@/store/actions/previewAction";
import { reconcilePlan } from "@/store/actions/reconcilePlan";
import { runWithUndo } from "@/store/actions/runWithUndo";
import { iteratePastWeeks, selectHistory } from "@/store/selectors/historySelectors";
import { selectActiveHobbies } from "@/store/selectors/hobbySelectors";
import {
	selectMissedSessions,
	selectRemindableSessions,
	selectUpcomingEntries,
	selectWeekSessions,
} from "@/store/selectors/planSelectors";
import { selectSession } from "@/store/selectors/sessionSelectors";
import { selectCurrentStreakDays, selectStreak } from "@/store/selectors/streakSelectors";
import {
	selectTimeOff,
	selectWeekEntries,
	selectWeekProgress,
} from "@/store/selectors/weekSelectors";
import { listRecords } from "@/utils/recordIndex";
import { dateArbitrary, timeZoneArbitrary } from "@dev/testing/arbitraries";
import { openTestStore } from "@dev/testing/openTestStore";
import {
	CONTENT_STEPS,
	HOBBY_STEPS,
	PLACEMENT_STEPS,
	resolveStep,
	STEP_ARBITRARIES,
} from "@dev/testing/planSteps";
import { setTimeZone } from "@dev/testing/setTimeZone";

const HOUR_MS = 3_600_000;
const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 12);

const ACTIONS = { ...HOBBY_STEPS, ...PLACEMENT_STEPS, ...CONTENT_STEPS };
const stepArbitrary = fc.record({
	...STEP_ARBITRARIES,
	name: fc.constantFrom("saveHobby", "complete", "move", ...Object.keys(ACTIONS)),
	gapHours: fc.oneof({ arbitrary: fc.nat(20), weight: 12 }, fc.nat(500)),
	timeZone: fc.oneof({ arbitrary: fc.constant(undefined), weight: 12 }, timeZoneArbitrary),
});

/** For each step of each random history: the states before it, after it and after its Undo. */
const transitions = [];

beforeAll(async () => {
	const historyArbitrary = fc.tuple(
		dateArbitrary,
		fc.array(stepArbitrary, { minLength: 30, maxLength: 30 }),
	);
	for (const [date, steps] of fc.sample(fc.noBias(historyArbitrary), HISTORY_COUNT)) {
		const store = await openTestStore(`${date}T10:00`);
		HOBBY_STEPS.saveHobby(store, steps[0]);
		for (const step of steps) {
			setTimeZone(step.timeZone);
			store.setNow(store.getNow().getTime() + step.gapHours * HOUR_MS);
			const previousState = store.getState();
			const runAction = (target) =>
				ACTIONS[step.name](target, resolveStep(previousState, step, 10));
			const undoneState = previewAction(store, (preview) =>
				runWithUndo(preview, () => runAction(preview))(),
			).state;
			runAction(store);
			reconcilePlan(store);
			const state = store.getState();
			const reminders = buildReminders({
				hobbies: state.hobbies,
				sessions: selectRemindableSessions(state),
				dailyReminderTime: null,
				now: store.getNow(),
			});
			transitions.push({
				step,
				previousState,
				state,
				undoneState,
				reminders,
				reconciledState: previewAction(store, reconcilePlan).state,
			});
		}
	}
}, HISTORY_COUNT * 10_000);

const listWeeks = ({ today }, offsets = range(-2, 4)) =>
	offsets.map((offset) => addWeeks(getWeekStartDate(today), offset));
const listStoredSessions = (state) => listRecords(state.sessions.byShard);
const listIds = (sessions) => sessions.map(({ id }) => id).sort();

function listHomeSessions(state, sessionStates) {
	return selectUpcomingEntries(state)
		.filter((entry) => sessionStates.includes(entry.state))
		.map(({ session }) => session)
		.filter((session) => getDisplayDate(session) >= state.today);
}

function describePlan(state) {
	const entries = listWeeks(state).flatMap((week) => selectWeekEntries(state, week));
	return sortBy(
		entries.map((entry) =>
			[getDisplayDate(entry.session), entry.state, entry.session.id].join(" "),
		),
	);
}

describe("after each step of random weeks of actions, absences and travel", () => {
	test("every untouched future week has each hobby on its N evenly spaced days", () => {
		for (const { state } of transitions) {
			const touchedDates = listStoredSessions(state)
				.filter(isCustomized)
				.flatMap(({ originalDate, plannedDate, practiceDate }) => [
					originalDate,
					plannedDate,
					practiceDate,
				]);
			const isUntouched = (date) =>
				!touchedDates.includes(date) && !isTimeOffDate(selectTimeOff(state), date);
			const weeks = listWeeks(state, [1, 2, 3, 60]).filter((week) =>
				listWeekDates(week).every(isUntouched),
			);
			for (const { id, perWeek, weekdays, scheduleStartDate } of selectActiveHobbies(state)) {
				// After travel to the west, the last change can start later than next Monday.
				for (const week of weeks.filter((weekStartDate) => weekStartDate >= scheduleStartDate)) {
					const sessions = selectWeekSessions(state, week).filter(({ hobbyId }) => hobbyId === id);

					expect(
						perWeek ? listEvenPatterns(perWeek, state.user.unavailableWeekdays) : [weekdays],
					).toContainEqual(sessions.map(({ plannedDate }) => getWeekday(plannedDate)));
				}
			}
		}
	});

	test("a week whose goal is met has no missed session", () => {
		for (const { state } of transitions) {
			for (const week of listWeeks(state, [-2, -1, 0])) {
				for (const { session } of selectWeekEntries(state, week).filter(
					(entry) => entry.state === "missed",
				)) {
					const { doneCount, goalCount } = selectWeekProgress(state, session.hobbyId, week);

					expect(doneCount).toBeLessThan(goalCount);
				}
			}
		}
	});

	test("Undo restores the plan", () => {
		for (const { step, previousState, undoneState } of transitions) {
			expect([step.name, describePlan(undoneState)]).toEqual([
				step.name,
				describePlan(previousState),
			]);
		}
	});

	test("Home lists what Plan shows for the next seven days", () => {
		for (const { state } of transitions) {
			const plannedSessions = listWeeks(state, [0, 1])
				.flatMap((week) => selectWeekEntries(state, week))
				.filter(
					(entry) =>
						entry.state === "planned" &&
						isInRange(getDisplayDate(entry.session), getUpcomingRange(state.today)),
				)
				.map(({ session }) => session);

			expect(listIds(listHomeSessions(state, ["planned"]))).toEqual(listIds(plannedSessions));
		}
	});

	test("the reminders are those of Home's planned sessions whose stopwatch is not running", () => {
		for (const { state, reminders } of transitions) {
			const activeIds = listIds(selectActiveHobbies(state));
			const sessions = listHomeSessions(state, ["planned"]).filter(
				({ id, hobbyId }) => !state.timers[id]?.running && activeIds.includes(hobbyId),
			);

			expect(reminders.flatMap(({ sessionIds }) => sessionIds).sort()).toEqual(listIds(sessions));
		}
	});

	test("the widget has a row for each of today's planned and done sessions on Home", () => {
		for (const { state } of transitions) {
			const pages = buildWidgetPages(selectWidgetPlan(state));
			const sessions = listHomeSessions(state, ["planned", "done"]).filter(
				(session) => getDisplayDate(session) === state.today,
			);

			expect((pages.large.rows ?? []).map(({ sessionId }) => sessionId)).toEqual(
				expect.arrayContaining(listIds(sessions)),
			);
		}
	});

	test("the widget has no row that Home lacks", () => {
		for (const { state } of transitions) {
			const pages = buildWidgetPages(selectWidgetPlan(state));

			expect(selectUpcomingEntries(state).map(({ session }) => session.id)).toEqual(
				expect.arrayContaining((pages.large.rows ?? []).map(({ sessionId }) => sessionId)),
			);
		}
	});

	test("Home and Progress show the same streak", () => {
		for (const { state } of transitions) {
			expect(selectCurrentStreakDays(state)).toBe(selectStreak(state).currentStreakDays);
		}
	});

	test("the streak equals that of planning every week", () => {
		for (const { state } of transitions) {
			for (const hobbyId of [undefined, ...listIds(state.hobbies)]) {
				const weeks = [...iteratePastWeeks(selectHistory(state, hobbyId), state.today)];
				const entries = weeks.flatMap((week) => selectWeekEntries(state, week, hobbyId));

				expect(selectStreak(state, hobbyId)).toEqual(
					countStreakDays(listDayStates(entries, state.today)),
				);
			}
		}
	});

	test("every session that Home offers is stored", () => {
		for (const { state } of transitions) {
			const sessions = [...selectMissedSessions(state), ...listHomeSessions(state, ["planned"])];

			expect(sessions.map(({ id }) => selectSession(state, id))).toEqual(sessions);
		}
	});

	test("a hobby has at most one planned session on a coming day", () => {
		for (const { state } of transitions) {
			const keys = listHomeSessions(state, ["planned"]).flatMap(({ hobbyId, plannedDate }) =>
				plannedDate ? `${plannedDate} ${hobbyId}` : [],
			);

			expect(keys).toEqual(uniq(keys));
		}
	});

	test("only the user deletes a session that is done or has content", () => {
		for (const { step, previousState, state } of transitions.filter(
			(transition) => transition.step.name !== "deleteSession",
		)) {
			// Reopening can leave a session empty, and the planner may then delete it.
			const reopenedId = step.name === "reopen" && resolveStep(previousState, step, 10).session?.id;
			const sessions = listStoredSessions(previousState)
				.map((session) => (session.id === reopenedId ? markSessionReopened(session) : session))
				.filter(
					(session) => isNotDeleted(session) && (hasContent(session) || session.status === "done"),
				);

			expect(sessions.filter(({ id }) => !selectSession(state, id))).toEqual([]);
		}
	});

	test("a second reconciliation changes nothing", () => {
		for (const { state, reconciledState } of transitions) {
			expect(reconciledState).toBe(state);
		}
	});

	test("every record satisfies the server's schema", () => {
		for (const { state } of transitions) {
			expect(hobbySchema.array().safeParse(state.hobbies).error).toBeUndefined();
			expect(sessionSchema.array().safeParse(listStoredSessions(state)).error).toBeUndefined();
		}
	});
});

// A second schedule edit on one day replaces the first, so each step has a day of its own.
test(
	"no schedule edit, pause, time off or replanning adds a miss",
	() => {
		const dailyStepArbitrary = fc.record({
			...STEP_ARBITRARIES,
			name: fc.oneof(
				fc.constant("saveHobby"),
				fc.constantFrom(
					"togglePause",
					"setUnavailableWeekdays",
					"addTimeOff",
					"replanWeek",
					"complete",
					"skip",
					"writeNote",
				),
			),
		});
		const historyArbitrary = fc.array(dailyStepArbitrary, { minLength: 21, maxLength: 21 });
		return fc.assert(
			fc.asyncProperty(fc.noBias(historyArbitrary), async (steps) => {
				const store = await openTestStore("2027-03-01T10:00");
				HOBBY_STEPS.saveHobby(store, steps[0]);
				for (const step of steps) {
					store.setNow(store.getNow().getTime() + 24 * HOUR_MS);
					const missedCount = selectMissedSessions(store.getState()).length;

					ACTIONS[step.name](store, resolveStep(store.getState(), step, 0));

					expect(selectMissedSessions(store.getState()).length).toBeLessThanOrEqual(missedCount);
				}
			}),
			{ numRuns: HISTORY_COUNT * 3, seed: 1 },
		);
	},
	HISTORY_COUNT * 10_000,
);
