import { buildHobby } from "@dev/testing/builders";
import { openGuitarEditor, openNewHobbyEditor } from "@dev/testing/hobbyEditor";
import { advanceTime, pressButton, pressControl, typeText } from "@dev/testing/renderApp";

test("a first hobby that is saved with its defaults has a reminder today", async () => {
	const { services } = await openNewHobbyEditor({ now: "2027-03-01T10:00" });
	await typeText("Name", "Guitar");

	await pressButton("Save");
	await advanceTime(2000);

	expect(services.notifications.listScheduled()[0].fireAt).toEqual(new Date("2027-03-01T18:00"));
});

test("a first hobby whose reminder is off leaves the daily reminder off", async () => {
	const { store } = await openNewHobbyEditor();
	await typeText("Name", "Guitar");
	await pressControl("radio", "Off");

	await pressButton("Save");

	expect(store.getState().user.dailyReminderTime).toBeNull();
});

test("a new hobby does not turn on a daily reminder that is off for other hobbies", async () => {
	const { store } = await openNewHobbyEditor({ hobbies: [buildHobby({ reminderMode: "daily" })] });
	await typeText("Name", "Piano");

	await pressButton("Save");

	expect(store.getState().user.dailyReminderTime).toBeNull();
});

test("a custom reminder stores the picked time", async () => {
	const { store } = await openGuitarEditor();
	await pressControl("radio", "Custom");
	await typeText("Remind me at", "07:45");

	await pressButton("Save");

	expect(store.getState().hobbies).toMatchObject([
		{ reminderMode: "custom", reminderTime: "07:45" },
	]);
});

test("Daily time asks for the account's daily time when none is set", async () => {
	const { store } = await openGuitarEditor();
	await pressControl("radio", "Daily time");
	await typeText("Daily reminder", "19:15");

	await pressButton("Save");

	expect(store.getState().user.dailyReminderTime).toBe("19:15");
});

test("a rename leaves a daily reminder off", async () => {
	const { store } = await openGuitarEditor({ hobbies: [buildHobby({ reminderMode: "daily" })] });
	await typeText("Name", "Bass");

	await pressButton("Save");

	expect(store.getState().user.dailyReminderTime).toBeNull();
});

test("a daily reminder that is off can be turned on", async () => {
	const { store } = await openGuitarEditor({ hobbies: [buildHobby({ reminderMode: "daily" })] });

	await pressButton("Turn on");
	await pressButton("Save");

	expect(store.getState().user.dailyReminderTime).toBe("18:00");
});
