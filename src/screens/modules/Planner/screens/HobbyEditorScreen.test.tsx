import { act, screen } from "@testing-library/react-native";
import { range } from "lodash";
import { applyServerRecords } from "@/store/actions/applyServerRecords";
import { buildDoneSession, buildHobby, buildMedia } from "@dev/testing/builders";
import { openGuitarEditor, openNewHobbyEditor } from "@dev/testing/hobbyEditor";
import { openTab, pressButton, pressControl, typeText } from "@dev/testing/renderApp";

test("Set days with no day gets an inline error", async () => {
	await openNewHobbyEditor();
	await typeText("Name", "Guitar");
	await pressControl("radio", "Set days");

	await pressButton("Save");

	expect(screen.getByRole("alert")).toHaveTextContent("Pick at least one day.");
});

test("the preview names a hobby that saving would move", async () => {
	await openNewHobbyEditor({ hobbies: [buildHobby({ perWeek: 3, weekdays: [1, 3, 5] })] });
	await pressControl("radio", "Set days");

	for (const weekday of ["Monday", "Wednesday", "Friday"]) {
		await pressControl("checkbox", weekday);
	}

	expect(screen.getByText(/^Guitar moves to Tue, Thu and Sat from next week/)).toBeOnTheScreen();
	expect(screen.getByLabelText("Tuesday: Guitar")).toBeOnTheScreen();
});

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
	await pressButton("Cancel");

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

	expect(screen.getByRole("alert")).toHaveTextContent(/up to 50 active hobbies/);
	expect(screen.getByLabelText("Save")).toBeDisabled();
});
