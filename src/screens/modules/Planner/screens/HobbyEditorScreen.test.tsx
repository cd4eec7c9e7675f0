import { act, screen } from "@testing-library/react-native";
import { range } from "lodash";
import { applyServerRecords } from "@/store/actions/applyServerRecords";
import { buildDoneSession, buildHobby, buildMedia } from "@dev/testing/builders";
import { markUnavailable, openGuitarEditor, openNewHobbyEditor } from "@dev/testing/hobbyEditor";
import { formatVisibleDays } from "@dev/testing/openTestStore";
import { openTab, pressButton, pressControl, typeText } from "@dev/testing/renderApp";

describe("when another phone's schedule arrives during a rename", () => {
	async function renameDuringSync() {
		const app = await openGuitarEditor();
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

test("declining the discard prompt keeps the edits", async () => {
	const { services } = await openNewHobbyEditor();
	services.requestConfirmation.mockResolvedValue(false);
	await typeText("Name", "Guitar");

	await pressButton("Cancel");

	expect(screen.getByLabelText("Name")).toHaveDisplayValue("Guitar");
});

test("Cancel without edits closes without a prompt", async () => {
	const { services } = await openNewHobbyEditor();

	await pressButton("Cancel");

	expect(services.requestConfirmation).not.toHaveBeenCalled();
	expect(screen.queryByText("New hobby")).not.toBeOnTheScreen();
});

test("Pause hobby lists the hobby as paused on the Plan tab", async () => {
	await openGuitarEditor();

	await pressButton("Pause hobby");
	await pressButton("Close");

	expect(screen.getByRole("button", { name: "Resume Guitar" })).toBeOnTheScreen();
});

test("the delete prompt counts done sessions and media", async () => {
	const session = buildDoneSession("2027-02-22");
	const { services } = await openGuitarEditor({
		sessions: [session],
		media: [buildMedia(session.id)],
	});

	await pressButton("Delete hobby");

	expect(services.requestConfirmation.mock.lastCall[0].message).toMatch(
		"deletes 1 done session and 1 media file.",
	);
});

test("the delete prompt of a hobby that was never practised counts nothing", async () => {
	const { services } = await openGuitarEditor();

	await pressButton("Delete hobby");

	expect(services.requestConfirmation.mock.lastCall[0].message).toBe(
		"You haven't practised it yet, so only its plan goes with it.",
	);
});

test("deleting the only hobby returns Home to its empty state", async () => {
	await openGuitarEditor();

	await pressButton("Delete hobby");
	await openTab("Home");

	expect(screen.getByText("What would you like to keep up?")).toBeOnTheScreen();
});

test("a 51st active hobby is rejected with the reason", async () => {
	await openNewHobbyEditor({
		hobbies: range(50).map((index) => buildHobby({ name: `Hobby ${index}`, weekdays: [7] })),
	});

	expect(screen.getByText(/up to 50 active hobbies/)).toBeOnTheScreen();
	expect(screen.queryByLabelText("Save")).not.toBeOnTheScreen();
});

test("the editor says so when another phone deletes its hobby", async () => {
	const { store } = await openGuitarEditor();
	await typeText("Name", "Bass");
	const tombstone = buildHobby({ deletedAt: new Date().toISOString() });

	await act(async () => applyServerRecords(store, { hobbies: [tombstone] }));

	expect(screen.getByText("This hobby is gone")).toBeOnTheScreen();
});

test("deleting a hobby with unsaved edits closes the editor after one prompt", async () => {
	const { services } = await openGuitarEditor();
	await typeText("Name", "Bass");

	await pressButton("Delete hobby");

	expect(services.requestConfirmation).toHaveBeenCalledTimes(1);
	expect(screen.getByRole("heading", { name: "Plan" })).toBeOnTheScreen();
});

describe("Undo", () => {
	test("after Save restores the schedule and the unavailable weekdays", async () => {
		const { store } = await openGuitarEditor();
		await pressControl("radio", "Times a week");
		await pressControl("radio", "5 a week");
		await markUnavailable("Monday");
		await pressButton("Save");

		await pressButton("Undo");

		expect(formatVisibleDays(store, "2027-03-01")).toBe("Mon Wed Fri");
		expect(store.getState().user.unavailableWeekdays).toEqual([]);
	});

	test("after adding a hobby removes it", async () => {
		await openNewHobbyEditor();
		await typeText("Name", "Guitar");
		await pressButton("Save");

		await pressButton("Undo");

		expect(screen.getByText("What would you like to keep up?")).toBeOnTheScreen();
	});

	test("after Pause restores the plan", async () => {
		const { store } = await openGuitarEditor();
		await pressButton("Pause hobby");

		await pressButton("Undo");

		expect(formatVisibleDays(store, "2027-03-01")).toBe("Mon Wed Fri");
	});

	test("after Resume pauses the hobby again", async () => {
		const { store } = await openGuitarEditor();
		await pressButton("Pause hobby");
		await pressButton("Resume hobby");

		await pressButton("Undo");

		expect(formatVisibleDays(store, "2027-03-01")).toBe("");
	});

	test("is not offered after a Save without edits", async () => {
		await openGuitarEditor();

		await pressButton("Save");

		expect(screen.queryByRole("button", { name: "Undo" })).not.toBeOnTheScreen();
	});
});
