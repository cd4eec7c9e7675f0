import { act, screen } from "@testing-library/react-native";
import { buildHobby, buildSession } from "@dev/testing/builders";
import {
	advanceTime,
	pressButton,
	pressControl,
	renderApp,
	typeText,
} from "@dev/testing/renderApp";
import { setTimeZone } from "@dev/testing/setTimeZone";

const hobbies = [buildHobby({ weekdays: [1, 3, 5] })];
const dailyHobbies = [buildHobby({ weekdays: [1, 2, 3, 4, 5, 6, 7] })];
const MONDAY_CHECKBOX = "Guitar, Monday 1 March, done";

function listCards() {
	return screen
		.queryAllByLabelText(/, (Planned|Done|Skipped)$/)
		.map((card) => card.props.accessibilityLabel);
}

test("acceptance check 1: a hobby on Mon and Wed replaces the empty state with those days", async () => {
	await renderApp({ now: "2027-03-04T10:00" });
	expect(screen.getByText("What would you like to keep up?")).toBeOnTheScreen();

	await pressButton("Add a hobby");
	await typeText("Name", "Guitar");
	await pressControl("radio", "Set days");
	await pressControl("checkbox", "Monday");
	await pressControl("checkbox", "Wednesday");
	await pressButton("Save");

	expect(listCards()).toEqual([
		"Guitar, Monday 8 March, Planned",
		"Guitar, Wednesday 10 March, Planned",
	]);
});

test("starts on the local date when UTC is already on the next day", async () => {
	setTimeZone("America/Chicago");

	await renderApp({ now: "2027-03-09T19:00", hobbies: dailyHobbies });

	expect(listCards()[0]).toBe("Guitar, Tuesday 9 March, Planned");
});

test("advances at midnight while it stays open", async () => {
	await renderApp({ now: "2027-03-01T23:59", hobbies: dailyHobbies });

	await advanceTime(120_000);

	expect([listCards()[0], listCards().at(-1)]).toEqual([
		"Guitar, Tuesday 2 March, Planned",
		"Guitar, Monday 8 March, Planned",
	]);
});

test("plans the coming days on a return to the foreground", async () => {
	const { services } = await renderApp({ hobbies });
	jest.setSystemTime(new Date("2027-04-05T10:00"));

	await act(async () => services.lifecycle.enterForeground());

	expect(listCards()[0]).toBe("Guitar, Monday 5 April, Planned");
});

test("the checkbox completes a session, which survives a restart", async () => {
	const { restartApp } = await renderApp({ hobbies });

	await pressControl("checkbox", MONDAY_CHECKBOX);
	await restartApp();

	expect(screen.getByRole("checkbox", { name: MONDAY_CHECKBOX })).toBeChecked();
});

test("Undo reverts a completion", async () => {
	await renderApp({ hobbies });
	await pressControl("checkbox", MONDAY_CHECKBOX);

	await pressButton("Undo");

	expect(screen.getByRole("checkbox", { name: MONDAY_CHECKBOX })).not.toBeChecked();
});

test("Undo returns a skipped session to skipped", async () => {
	await renderApp({
		hobbies,
		sessions: [buildSession("2027-03-01", { status: "skipped", isUserEdited: true })],
	});
	await pressControl("checkbox", MONDAY_CHECKBOX);

	await pressButton("Undo");

	expect(listCards()[0]).toBe("Guitar, Monday 1 March, Skipped");
});

test("expanding a card collapses the previous one", async () => {
	await renderApp({ hobbies });
	await pressButton("Actions for Guitar, Monday 1 March");

	await pressButton("Actions for Guitar, Friday 5 March");

	expect(screen.getByRole("button", { expanded: true })).toHaveAccessibleName(
		"Actions for Guitar, Friday 5 March",
	);
});

test("Move lists a session on the chosen day", async () => {
	await renderApp({ hobbies });
	await pressButton("Actions for Guitar, Monday 1 March");

	await pressButton("Move");
	await pressButton("Tuesday 2 March");

	expect(listCards()[0]).toBe("Guitar, Tuesday 2 March, Planned");
});

test("Skip marks a session as skipped", async () => {
	await renderApp({ hobbies });
	await pressButton("Actions for Guitar, Monday 1 March");

	await pressButton("Skip");

	expect(listCards()[0]).toBe("Guitar, Monday 1 March, Skipped");
});

describe("a missed session", () => {
	async function openMissedSession(now) {
		await renderApp({ now, hobbies, sessions: [buildSession("2027-03-01")] });
		await pressButton("1 missed session");
	}

	test.each(["I did it", "Skip"])("leaves the missed row after %s", async (label) => {
		await openMissedSession("2027-03-02T10:00");

		await pressButton(label);

		expect(screen.queryByText("1 missed session")).not.toBeOnTheScreen();
	});

	test("moves to today with Do it today", async () => {
		await openMissedSession("2027-03-02T10:00");

		await pressButton("Do it today");

		expect(listCards()[0]).toBe("Guitar, Tuesday 2 March, Planned");
	});

	test("offers Move when today already holds a session of its hobby", async () => {
		await openMissedSession("2027-03-03T10:00");

		expect(screen.queryByText("Do it today")).not.toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Move" })).toBeOnTheScreen();
	});
});

describe("a failed write", () => {
	async function completeOnFullDisk() {
		const app = await renderApp({ hobbies });
		app.services.storage.remainingWriteCount = 0;
		await pressControl("checkbox", MONDAY_CHECKBOX);
		return app;
	}

	test("is shown", async () => {
		await completeOnFullDisk();

		expect(screen.getByRole("alert")).toHaveTextContent(/aren't saved yet/);
	});

	test("loses nothing that was already stored", async () => {
		const { restartApp } = await completeOnFullDisk();

		await restartApp();

		expect(listCards()).toHaveLength(3);
	});

	test("is written by Try again", async () => {
		const { services, restartApp } = await completeOnFullDisk();
		services.storage.remainingWriteCount = Infinity;

		await pressButton("Try again");
		await restartApp();

		expect(screen.getByRole("checkbox", { name: MONDAY_CHECKBOX })).toBeChecked();
	});
});
