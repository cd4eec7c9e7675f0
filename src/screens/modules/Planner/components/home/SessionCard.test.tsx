import { screen } from "@testing-library/react-native";
import {
	buildDoneSession,
	buildExtraSession,
	buildMedia,
	buildSession,
} from "@dev/testing/builders";
import { listSessions, openHome } from "@dev/testing/plannerScreens";
import { advanceTime, pressButton, pressControl } from "@dev/testing/renderApp";

const MONDAY_CHECKBOX = "Guitar, Monday 1 March, done";
const MONDAY_ACTIONS = "Actions for Guitar, Monday 1 March";
const WEDNESDAY = "2027-03-03T10:00";

test("shows the week's progress", async () => {
	await openHome({ now: WEDNESDAY, sessions: [buildDoneSession("2027-03-01")] });

	expect(screen.getByText("1 of 3 this week")).toBeOnTheScreen();
});

test("shows the hobby's latest note", async () => {
	const sessions = [buildDoneSession("2027-03-01", { note: "Next time: 80 bpm" })];

	await openHome({ now: WEDNESDAY, sessions });

	expect(screen.getByRole("button", { name: /Last time/ })).toHaveTextContent(/80 bpm/);
});

test("an open extra session is named as one", async () => {
	const session = buildExtraSession("2027-03-01", { status: "planned", completedAt: null });

	await openHome({ sessions: [session] });

	expect(screen.getByText("Extra session")).toBeOnTheScreen();
});

test("a planned card has no link to the Week chart", async () => {
	const sessions = [buildDoneSession("2027-03-01", { durationSec: 2400 })];

	await openHome({ now: WEDNESDAY, sessions });

	expect(screen.queryByRole("link")).not.toBeOnTheScreen();
});

test("a done card links its duration", async () => {
	await openHome({ sessions: [buildDoneSession("2027-03-01", { durationSec: 2100 })] });

	expect(screen.getByRole("link", { name: "35 min" })).toBeOnTheScreen();
});

test("a done card shows its photo", async () => {
	const session = buildDoneSession("2027-03-01");

	await openHome({ sessions: [session], media: [buildMedia(session.id)] });

	expect(screen.getByTestId("thumbnail-image")).toBeOnTheScreen();
});

test("expanding a session collapses the previous one", async () => {
	await openHome();
	await pressButton(MONDAY_ACTIONS);

	await pressButton("Actions for Guitar, Friday 5 March");

	expect(screen.getByRole("button", { expanded: true })).toHaveAccessibleName(
		"Actions for Guitar, Friday 5 March",
	);
});

test("Done on a later session lists it under today", async () => {
	await openHome();
	await pressButton("Actions for Guitar, Friday 5 March");

	await pressButton("Done");

	expect(listSessions()).toContain("Monday 1 March, Done");
});

describe("the completion that meets the goal", () => {
	async function completeThirdSession() {
		const sessions = [buildDoneSession("2027-03-01"), buildDoneSession("2027-03-03")];
		await openHome({ now: "2027-03-05T10:00", sessions });
		await pressControl("checkbox", "Guitar, Friday 5 March, done");
	}

	test("is announced", async () => {
		await completeThirdSession();

		expect(screen.getByText("Guitar done. Weekly goal met!")).toBeOnTheScreen();
	});

	test("shows on the card", async () => {
		await completeThirdSession();

		expect(screen.getByText("Week complete")).toBeOnTheScreen();
	});
});

describe("the stopwatch", () => {
	async function runStopwatch(durationMs) {
		await openHome();
		await pressButton("Start Guitar");
		await pressButton("Close");
		await advanceTime(durationMs);
	}

	test("counts on the card", async () => {
		await runStopwatch(7000);

		expect(screen.getByText("Running · 0:07")).toBeOnTheScreen();
	});

	test("continues from its paused time on Resume", async () => {
		await runStopwatch(7000);
		await pressButton("Pause Guitar");
		await advanceTime(20_000);

		await pressButton("Resume Guitar");
		await advanceTime(2000);

		expect(screen.getByRole("timer")).toHaveTextContent("0:09");
	});

	test("runs again after Undo of a completion", async () => {
		await runStopwatch(7000);
		await pressControl("checkbox", MONDAY_CHECKBOX);

		await pressButton("Undo");

		expect(screen.getByText("Running · 0:07")).toBeOnTheScreen();
	});
});

function pressCheckbox() {
	return pressControl("checkbox", MONDAY_CHECKBOX);
}

async function pressAction(label) {
	await pressButton(MONDAY_ACTIONS);
	await pressButton(label);
}

const MONDAY_SESSIONS = {
	Planned: buildSession("2027-03-01"),
	Skipped: buildSession("2027-03-01", { status: "skipped" }),
	Done: buildDoneSession("2027-03-01"),
};

describe.each([
	["the checkbox", "Planned", "Done", pressCheckbox],
	["the checkbox", "Skipped", "Done", pressCheckbox],
	["the checkbox", "Done", "Planned", pressCheckbox],
	["Skip", "Planned", "Skipped", () => pressAction("Skip")],
	["Put back", "Skipped", "Planned", () => pressAction("Put back")],
])("%s", (_controlName, initialStatus, expectedStatus, pressTarget) => {
	async function performAction() {
		await openHome({ sessions: [MONDAY_SESSIONS[initialStatus]] });
		await pressTarget();
	}

	test(`changes ${initialStatus} to ${expectedStatus}`, async () => {
		await performAction();

		expect(listSessions()[0]).toBe(`Monday 1 March, ${expectedStatus}`);
	});

	test(`has an Undo that restores ${initialStatus}`, async () => {
		await performAction();

		await pressButton("Undo");

		expect(listSessions()[0]).toBe(`Monday 1 March, ${initialStatus}`);
	});
});
