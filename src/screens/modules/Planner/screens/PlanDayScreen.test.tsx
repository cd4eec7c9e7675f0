import { screen } from "@testing-library/react-native";
import { buildExtraSession, buildSession, buildTimeOff } from "@dev/testing/builders";
import { listSessions, openPlan } from "@dev/testing/plannerScreens";
import { pressButton } from "@dev/testing/renderApp";

describe("a session of a week that is not stored yet", () => {
	async function openComputedSession() {
		await openPlan();
		await pressButton("Next week");
		await pressButton("Next week");
		await pressButton("Guitar, Monday 15 March, Planned");
	}

	test("can be moved", async () => {
		await openComputedSession();

		await pressButton("Move");
		await pressButton(/^Tuesday 16 March/);

		expect(listSessions()[0]).toBe("Tuesday 16 March, Planned");
	});

	test("can be skipped", async () => {
		await openComputedSession();

		await pressButton("Skip");

		expect(listSessions()[0]).toBe("Monday 15 March, Skipped");
	});

	test("can be opened", async () => {
		await openComputedSession();

		await pressButton("Open");

		expect(screen.getByLabelText("Note")).toBeOnTheScreen();
	});
});

test.each(["Done", "Skip"])("the sheet closes after %s", async (label) => {
	await openPlan();
	await pressButton("Guitar, Monday 1 March, Planned");

	await pressButton(label);

	expect(screen.queryByRole("button", { name: "Close" })).not.toBeOnTheScreen();
});

test("a skipped session can be marked done", async () => {
	await openPlan({ sessions: [buildSession("2027-03-01", { status: "skipped" })] });
	await pressButton("Guitar, Monday 1 March, Skipped");

	await pressButton("Done");

	expect(listSessions()[0]).toBe("Monday 1 March, Done");
});

describe("an empty cell", () => {
	test("of a past date logs a session", async () => {
		await openPlan({ now: "2027-03-03T10:00" });
		await pressButton("No Guitar on Tuesday 2 March");

		await pressButton("Log as done");

		expect(listSessions()).toContain("Tuesday 2 March, Done");
	});

	test("of a coming date cannot log a session", async () => {
		await openPlan();

		await pressButton("No Guitar on Saturday 6 March");

		expect(screen.queryByText("Log as done")).not.toBeOnTheScreen();
	});

	test("of a coming date plans an extra session", async () => {
		await openPlan();
		await pressButton("No Guitar on Saturday 6 March");

		await pressButton("Plan an extra session");

		expect(listSessions()).toContain("Saturday 6 March, Planned");
	});

	test("is empty again after Undo", async () => {
		await openPlan();
		await pressButton("No Guitar on Saturday 6 March");
		await pressButton("Plan an extra session");

		await pressButton("Undo");

		expect(screen.getByLabelText("No Guitar on Saturday 6 March")).toBeOnTheScreen();
	});

	test("of a coming date takes a session from another date", async () => {
		await openPlan();
		await pressButton("No Guitar on Saturday 6 March");

		await pressButton("Move Wednesday's session here");

		expect(listSessions()).toEqual([
			"Monday 1 March, Planned",
			"Friday 5 March, Planned",
			"Saturday 6 March, Planned",
		]);
	});

	test("in coming time off offers to change that instead of planning", async () => {
		await openPlan({ timeOff: [buildTimeOff("2027-03-06")] });

		await pressButton("No Guitar on Saturday 6 March, Time off");

		expect(screen.queryByText("Plan an extra session")).not.toBeOnTheScreen();
		expect(screen.getByText("Change time off")).toBeOnTheScreen();
	});
});

describe("a planned extra session", () => {
	async function removeExtraSession() {
		const fields = { status: "planned", completedAt: null, note: "Bring the capo" } as const;
		await openPlan({ sessions: [buildExtraSession("2027-03-06", fields)] });
		await pressButton("Guitar, Saturday 6 March, Planned");
		await pressButton("Remove");
	}

	test("can be removed", async () => {
		await removeExtraSession();

		expect(screen.getByLabelText("No Guitar on Saturday 6 March")).toBeOnTheScreen();
	});

	test("returns with its note after Undo", async () => {
		await removeExtraSession();

		await pressButton("Undo");
		await pressButton("Guitar, Saturday 6 March, Planned");

		expect(screen.getByText("Extra session · Bring the capo")).toBeOnTheScreen();
	});
});

describe("a done extra session", () => {
	async function openExtraSession(overrides = {}) {
		await openPlan({
			now: "2027-03-04T10:00",
			sessions: [buildExtraSession("2027-03-02", overrides)],
		});
		await pressButton("Guitar, Tuesday 2 March, Done");
	}

	test("can be removed", async () => {
		await openExtraSession();

		await pressButton("Remove");

		expect(screen.getByLabelText("No Guitar on Tuesday 2 March")).toBeOnTheScreen();
	});

	test("is done again after Undo of its removal", async () => {
		await openExtraSession();
		await pressButton("Remove");

		await pressButton("Undo");

		expect(listSessions()).toContain("Tuesday 2 March, Done");
	});

	test("that was timed can be reopened instead", async () => {
		await openExtraSession({ durationSec: 1800 });

		expect(screen.getByRole("button", { name: "Not done" })).toBeOnTheScreen();
	});
});
