import { range } from "lodash";
import { completeSession } from "@/store/actions/completionActions";
import { deleteHobby, pauseHobby } from "@/store/actions/hobbyActions";
import {
	deleteSession,
	moveSession,
	setSessionNote,
	skipSessions,
} from "@/store/actions/sessionActions";
import { createFakeLifecycle } from "@dev/fakes/createFakeLifecycle";
import { createFakeNotifications } from "@dev/fakes/createFakeNotifications";
import { buildHobby, buildSession } from "@dev/testing/builders";
import { openTestStore } from "@dev/testing/openTestStore";
import { startReminders } from "./startReminders";

const hobby = buildHobby({ weekdays: [2], reminderMode: "custom", reminderTime: "18:00" });
const session = buildSession("2027-03-02");

async function startTuesdayReminders(hobbies = [hobby]) {
	jest.useFakeTimers();
	const store = await openTestStore("2027-03-02T10:00", { hobbies });
	const notifications = createFakeNotifications();
	await startReminders(store, {
		notifications,
		lifecycle: createFakeLifecycle(),
	}).requestPermission();
	return { store, notifications };
}

test.each([
	["completing", (store) => completeSession(store, session.id), []],
	["skipping", (store) => skipSessions(store, [session]), []],
	["deleting", (store) => deleteSession(store, session.id), []],
	["pausing the hobby of", (store) => pauseHobby(store, hobby.id), []],
	["deleting the hobby of", (store) => deleteHobby(store, hobby.id), []],
	["moving", (store) => moveSession(store, session, "2027-03-04"), [new Date("2027-03-04T18:00")]],
])("%s a session updates its reminder at once", async (_description, changePlan, expected) => {
	const { store, notifications } = await startTuesdayReminders();
	expect(notifications.listScheduled()).toHaveLength(1);

	changePlan(store);
	await jest.advanceTimersByTimeAsync(0);

	expect(notifications.listScheduled().map(({ fireAt }) => fireAt)).toEqual(expected);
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
