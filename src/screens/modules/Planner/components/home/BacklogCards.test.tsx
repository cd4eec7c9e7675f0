import { screen } from "@testing-library/react-native";
import { buildDoneSession, buildHobby } from "@dev/testing/builders";
import { listSessions, openHome } from "@dev/testing/plannerScreens";
import { pressButton } from "@dev/testing/renderApp";

const sessions = [buildDoneSession("2027-03-01")];

describe("on Thursday after a missed Wednesday", () => {
	const now = "2027-03-04T10:00";

	test("Home proposes a free day", async () => {
		await openHome({ now, sessions });

		expect(screen.getByLabelText("Guitar, from Wednesday to Thursday")).toBeOnTheScreen();
	});

	test("the proposal names the streak that it restores", async () => {
		await openHome({ now, sessions });

		expect(
			screen.getByText("Move one session, and your 1-day streak carries on."),
		).toBeOnTheScreen();
	});

	test("Replan my week applies the proposal", async () => {
		await openHome({ now, sessions });

		await pressButton("Replan my week");

		expect(listSessions()[0]).toBe("Thursday 4 March, Planned");
	});

	test("Undo brings the proposal back", async () => {
		await openHome({ now, sessions });
		await pressButton("Replan my week");

		await pressButton("Undo");

		expect(
			screen.getByRole("heading", { name: "You can still finish this week" }),
		).toBeOnTheScreen();
	});

	test("a pinned hobby gets a count of missed sessions instead", async () => {
		await openHome({ now, sessions, hobbies: [buildHobby({ weekdays: [1, 3, 5] })] });

		expect(screen.queryByText("Replan my week")).not.toBeOnTheScreen();
		expect(screen.getByText("1 missed session")).toBeOnTheScreen();
	});
});

test("a proposal for only some missed sessions does not promise a finished week", async () => {
	await openHome({ now: "2027-03-07T10:00", sessions });

	expect(screen.getByRole("heading", { name: "There's still room this week" })).toBeOnTheScreen();
});

describe("after ten days without a launch", () => {
	const now = "2027-03-12T10:00";

	test("Home offers the missed days as time off", async () => {
		await openHome({ now, sessions });

		expect(
			screen.getByText("Mark 3 – 11 Mar as time off, and your 1-day streak carries on."),
		).toBeOnTheScreen();
	});

	test("Yes continues the streak", async () => {
		await openHome({ now, sessions });

		await pressButton("Yes, I was away");

		expect(screen.getByRole("button", { name: "Streak, 1 day" })).toBeOnTheScreen();
	});

	test("Undo asks again", async () => {
		await openHome({ now, sessions });
		await pressButton("Yes, I was away");

		await pressButton("Undo");

		expect(screen.getByText("Were you away?")).toBeOnTheScreen();
	});

	test("No is remembered after a restart", async () => {
		const { restartApp } = await openHome({ now, sessions });

		await pressButton("No");
		await restartApp();

		expect(screen.queryByText("Were you away?")).not.toBeOnTheScreen();
	});
});
