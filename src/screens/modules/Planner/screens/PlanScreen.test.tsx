import { screen } from "@testing-library/react-native";
import { buildHobby, buildSession } from "@dev/testing/builders";
import { openTab, pressButton, pressControl, renderApp, typeText } from "@dev/testing/renderApp";

async function openPlan(options = {}) {
	await renderApp({ hobbies: [buildHobby({ weekdays: [1, 3] })], ...options });
	await openTab("Plan");
}

function listCells() {
	return screen
		.queryAllByLabelText(/^Guitar, /)
		.map((cell) => cell.props.accessibilityLabel.replace("Guitar, ", ""));
}

test("acceptance check 2: a hobby at 3 a week has 3 sessions on distinct days next week", async () => {
	await openPlan({ hobbies: [] });
	await pressButton("Add a hobby");
	await typeText("Name", "Guitar");
	await pressControl("radio", "3 a week");
	await pressButton("Save");

	await pressButton("Next week");

	expect(listCells()).toEqual([
		"Monday 8 March, Planned",
		"Wednesday 10 March, Planned",
		"Friday 12 March, Planned",
	]);
});

test("a session of a week that is not stored yet can be moved", async () => {
	await openPlan();
	await pressButton("Next week");
	await pressButton("Next week");

	await pressButton("Guitar, Monday 15 March, Planned");
	await pressButton("Move");
	await pressButton("Sunday 21 March");

	expect(listCells()).toEqual(["Wednesday 17 March, Planned", "Sunday 21 March, Planned"]);
});

test("Skip this week skips the missed sessions of a past week", async () => {
	await openPlan({ sessions: [buildSession("2027-02-22")] });
	await pressButton("Previous week");

	await pressButton("Skip this week");

	expect(listCells()).toEqual(["Monday 22 February, Skipped"]);
});

test.each(["Undo", "Put week back"])("%s plans a skipped week again", async (label) => {
	await openPlan();
	await pressButton("Skip this week");

	await pressButton(label);

	expect(listCells()).toEqual(["Monday 1 March, Planned", "Wednesday 3 March, Planned"]);
});

test("Extra session logs a done session on a past day", async () => {
	await openPlan({ now: "2027-03-05T10:00" });

	await pressButton("Extra session");
	await typeText("Day", "2027-03-02");
	await pressButton("Log as done");

	expect(listCells()).toEqual(["Tuesday 2 March, Done"]);
});

test("resuming a paused hobby names the hobby that it moves", async () => {
	await openPlan({
		hobbies: [
			buildHobby({ perWeek: 1, weekdays: [1] }),
			buildHobby({ name: "Piano", weekdays: [1], archived: true }),
		],
	});

	await pressButton("Resume Piano");

	expect(
		screen.getByText(/Piano is back in your plan\. Guitar moves to Tue from next week/),
	).toBeOnTheScreen();
});
