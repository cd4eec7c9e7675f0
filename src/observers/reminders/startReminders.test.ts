import { range } from "lodash";
import { completeSession } from "@/store/actions/completionActions";
import { deleteHobby, pauseHobby } from "@/store/actions/hobbyActions";
import { commitChanges } from "@/store/actions/recordChanges";
import {
	deleteSession,
	moveSession,
	setSessionNote,
	skipSessions,
} from "@/store/actions/sessionActions";
import { addTimeOff } from "@/store/actions/timeOffActions";
import { pauseStopwatch, startStopwatch } from "@/store/actions/timerActions";
import { createFakeLifecycle } from "@dev/fakes/createFakeLifecycle";
import { createFakeNotifications } from "@dev/fakes/createFakeNotifications";
import { InjectedError } from "@dev/fakes/InjectedError";
import {
	buildDoneSession,
	buildExtraSession,
	buildHobby,
	buildSession,
} from "@dev/testing/builders";
import { openTestStore } from "@dev/testing/openTestStore";
import { reportError, takeReportedErrors } from "@dev/testing/reportedErrors";
import { startReminders } from "./startReminders";

const hobby = buildHobby({ weekdays: [2], reminderMode: "custom", reminderTime: "18:00" });
const session = buildSession("2027-03-02");

async function startTuesdayReminders(hobbies = [hobby]) {
	jest.useFakeTimers();
	const store = await openTestStore("2027-03-02T10:00", { hobbies });
	const notifications = createFakeNotifications();
	const lifecycle = createFakeLifecycle();
	const reminders = startReminders(store, { notifications, lifecycle, reportError });
	await reminders.requestPermission();
	return { store, notifications, reminders };
}

/** Waits for the observer, then lists the times of the scheduled reminders. */
async function listFireDates(notifications) {
	await jest.advanceTimersByTimeAsync(0);
	return notifications.listScheduled().map(({ fireAt }) => fireAt);
}

test.each([
	["completing", (store) => completeSession(store, session.id), []],
	["skipping", (store) => skipSessions(store, [session]), []],
	["deleting", (store) => deleteSession(store, session.id), []],
	["pausing the hobby of", (store) => pauseHobby(store, hobby.id), []],
	["deleting the hobby of", (store) => deleteHobby(store, hobby.id), []],
	["starting the stopwatch of", (store) => startStopwatch(store, session.id), []],
	[
		"taking time off over",
		(store) => addTimeOff(store, { startDate: "2027-03-02", endDate: "2027-03-07" }),
		[],
	],
	["moving", (store) => moveSession(store, session, "2027-03-04"), [new Date("2027-03-04T18:00")]],
])("%s a session updates its reminder at once", async (_description, changePlan, expected) => {
	const { store, notifications } = await startTuesdayReminders();
	expect(notifications.listScheduled()).toHaveLength(1);

	changePlan(store);

	expect(await listFireDates(notifications)).toEqual(expected);
});

test("pausing the stopwatch restores the reminder", async () => {
	const { store, notifications } = await startTuesdayReminders();
	startStopwatch(store, session.id);
	await jest.advanceTimersByTimeAsync(0);

	pauseStopwatch(store, session.id);

	expect(await listFireDates(notifications)).toEqual([new Date("2027-03-02T18:00")]);
});

test("a replaced session has no reminder, even with a note", async () => {
	const { store, notifications } = await startTuesdayReminders([
		buildHobby({ perWeek: 2, weekdays: [1, 5], reminderMode: "custom", reminderTime: "18:00" }),
	]);
	setSessionNote(store, buildSession("2027-03-05").id, "Scales");

	commitChanges(store, {
		sessions: [buildDoneSession("2027-03-01"), buildExtraSession("2027-03-02")],
	});

	expect(await listFireDates(notifications)).toEqual([new Date("2027-03-08T18:00")]);
});

test("a failed permission request is reported", async () => {
	const { notifications, reminders } = await startTuesdayReminders();
	const error = new InjectedError("native error");
	jest.spyOn(notifications, "requestPermission").mockRejectedValue(error);

	await reminders.requestPermission();

	expect(takeReportedErrors()).toEqual([error]);
});

test("only the earliest 60 reminders are scheduled", async () => {
	const hobbies = range(10, 20).map((hour) =>
		buildHobby({
			name: `Hobby ${hour}`,
			weekdays: range(1, 8),
			reminderMode: "custom",
			reminderTime: `${hour}:30`,
		}),
	);

	const { notifications } = await startTuesdayReminders(hobbies);

	expect(notifications.listScheduled()).toHaveLength(60);
	expect(notifications.listScheduled().at(-1).fireAt).toEqual(new Date("2027-03-07T19:30"));
});

test("typing a note schedules nothing", async () => {
	const { store, notifications } = await startTuesdayReminders();
	const scheduleNotification = jest.spyOn(notifications, "scheduleNotification");

	setSessionNote(store, session.id, "Scales");
	await jest.advanceTimersByTimeAsync(0);

	expect(scheduleNotification).not.toHaveBeenCalled();
});
