import { screen } from "@testing-library/react-native";
import { buildDoneSession, buildHobby } from "@dev/testing/builders";
import { COUNT_GUITAR, listSessions, openHome, openPlan } from "@dev/testing/plannerScreens";
import { advanceTime, pressButton, typeText } from "@dev/testing/renderApp";

test("selects a hobby that has no session today", async () => {
	const piano = buildHobby({ name: "Piano", weekdays: [6], createdAt: "2026-02-01T00:00:00.000Z" });
	await openHome({ hobbies: [COUNT_GUITAR, piano] });

	await pressButton("Practise something else");

	expect(screen.getByRole("radio", { name: "Piano" })).toBeChecked();
});

test("Start the stopwatch opens a running session", async () => {
	await openHome();
	await pressButton("Practise something else");

	await pressButton("Start the stopwatch");
	await advanceTime(3000);

	expect(screen.getByRole("timer")).toHaveTextContent("0:03");
});

test("before 04:00 it logs a session for yesterday", async () => {
	await openPlan({ now: "2027-03-03T00:30", sessions: [buildDoneSession("2027-03-01")] });
	await pressButton("Extra session");

	await pressButton("Log as done");

	expect(listSessions()).toContain("Tuesday 2 March, Done");
});

describe("logging Tuesday after a missed Monday", () => {
	async function logTuesday() {
		await openPlan({ now: "2027-03-03T10:00" });
		await pressButton("Extra session");
		await typeText("Day", "2027-03-02");
		await pressButton("Log as done");
	}

	test("replaces Monday's session", async () => {
		await logTuesday();

		expect(listSessions()[0]).toBe("Tuesday 2 March, Done");
	});

	test("names the session that it counts as", async () => {
		await logTuesday();

		expect(screen.getByText("Guitar done. It counts as Monday's session.")).toBeOnTheScreen();
	});

	test("is reverted by Undo", async () => {
		await logTuesday();

		await pressButton("Undo");

		expect(listSessions()).toEqual([
			"Monday 1 March, Missed",
			"Wednesday 3 March, Planned",
			"Friday 5 March, Planned",
		]);
	});
});
