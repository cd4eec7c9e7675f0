import { act, screen } from "@testing-library/react-native";
import { range } from "lodash";
import { applyServerRecords } from "@/store/actions/syncActions";
import { buildDoneSession, buildHobby, buildMedia } from "@dev/testing/builders";
import { openTab, pressButton, pressControl, renderApp, typeText } from "@dev/testing/renderApp";

async function openNewHobby(options = {}) {
	const app = await renderApp(options);
	await pressButton("Add a hobby");
	return app;
}

async function openGuitar(options = {}) {
	const app = await renderApp({ hobbies: [buildHobby()], ...options });
	await openTab("Plan");
	await pressButton(/^Edit Guitar/);
	return app;
}

test.each([
	["   ", "Give your hobby a name."],
	["x".repeat(41), "Use up to 40 characters."],
])("the name %p gets an inline error", async (name, message) => {
	await openNewHobby();
	await typeText("Name", name);

	await pressButton("Save");

	expect(screen.getByRole("alert")).toHaveTextContent(message);
});

test("a name is trimmed and counted in characters, not UTF-16 units", async () => {
	const { store } = await openNewHobby();
	await typeText("Name", ` ${"🎸".repeat(40)} `);

	await pressButton("Save");

	expect(store.getState().hobbies).toMatchObject([{ name: "🎸".repeat(40) }]);
});

test("Set days with no day gets an inline error", async () => {
	await openNewHobby();
	await typeText("Name", "Guitar");
	await pressControl("radio", "Set days");

	await pressButton("Save");

	expect(screen.getByRole("alert")).toHaveTextContent("Pick at least one day.");
});

test("the preview names a hobby that saving would move", async () => {
	await openNewHobby({ hobbies: [buildHobby({ perWeek: 3, weekdays: [1, 3, 5] })] });
	await pressControl("radio", "Set days");

	for (const weekday of ["Monday", "Wednesday", "Friday"]) {
		await pressControl("checkbox", weekday);
	}

	expect(screen.getByText(/^Guitar moves to Tue, Thu and Sat from next week/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Tuesday: Guitar")).toBeOnTheScreen();
});

test("a custom reminder stores the picked time", async () => {
	const { store } = await openGuitar();
	await pressControl("radio", "Custom");
	await typeText("Remind me at", "07:45");

	await pressButton("Save");

	expect(store.getState().hobbies).toMatchObject([
		{ reminderMode: "custom", reminderTime: "07:45" },
	]);
});

test("Daily time asks for the account's daily time when none is set", async () => {
	const { store } = await openGuitar();
	await pressControl("radio", "Daily time");
	await typeText("Daily reminder", "19:15");

	await pressButton("Save");

	expect(store.getState().user.dailyReminderTime).toBe("19:15");
});

describe("when another phone's schedule arrives during a rename", () => {
	async function renameDuringSync() {
		const app = await openGuitar();
		await typeText("Name", "Bass");
		await act(async () =>
			applyServerRecords(app.store, { hobbies: [buildHobby({ weekdays: [2, 6] })] }),
		);
		return app;
	}

	test("Save keeps both", async () => {
		const { store } = await renameDuringSync();

		await pressButton("Save");

		expect(store.getState().hobbies).toMatchObject([{ name: "Bass", weekdays: [2, 6] }]);
	});

	test("Cancel still asks before discarding", async () => {
		const { services } = await renameDuringSync();

		await pressButton("Cancel");

		expect(services.requestConfirmation).toHaveBeenCalled();
	});
});

test("a rename leaves a daily reminder off", async () => {
	const { store } = await openGuitar({ hobbies: [buildHobby({ reminderMode: "daily" })] });
	await typeText("Name", "Bass");

	await pressButton("Save");

	expect(store.getState().user.dailyReminderTime).toBeNull();
});

test("a daily reminder that is off can be turned on", async () => {
	const { store } = await openGuitar({ hobbies: [buildHobby({ reminderMode: "daily" })] });

	await pressButton("Turn on");
	await pressButton("Save");

	expect(store.getState().user.dailyReminderTime).toBe("18:00");
});

test("declining the discard prompt keeps the edits", async () => {
	const { services } = await openNewHobby();
	services.requestConfirmation.mockResolvedValue(false);
	await typeText("Name", "Guitar");

	await pressButton("Cancel");

	expect(screen.getByLabelText("Name")).toHaveDisplayValue("Guitar");
});

test("Cancel without edits closes without a prompt", async () => {
	const { services } = await openNewHobby();

	await pressButton("Cancel");

	expect(services.requestConfirmation).not.toHaveBeenCalled();
	expect(screen.queryByText("New hobby")).not.toBeOnTheScreen();
});

test("Pause hobby lists the hobby as paused on the Plan tab", async () => {
	await openGuitar();

	await pressButton("Pause hobby");
	await pressButton("Cancel");

	expect(screen.getByRole("button", { name: "Resume Guitar" })).toBeOnTheScreen();
});

test("Delete hobby says what goes with it, then deletes it", async () => {
	const session = buildDoneSession("2027-02-22");
	const { services } = await openGuitar({ sessions: [session], media: [buildMedia(session.id)] });

	await pressButton("Delete hobby");

	expect(services.requestConfirmation.mock.lastCall[0].message).toMatch(
		"7 sessions and 1 media file",
	);
	expect(screen.getByText("What would you like to keep up?")).toBeOnTheScreen();
});

test("a 51st active hobby is refused with the reason", async () => {
	await openNewHobby({
		hobbies: range(50).map((index) => buildHobby({ name: `Hobby ${index}`, weekdays: [7] })),
	});

	expect(screen.getByRole("alert")).toHaveTextContent(/up to 50 active hobbies/);
	expect(screen.getByLabelText("Save")).toBeDisabled();
});
