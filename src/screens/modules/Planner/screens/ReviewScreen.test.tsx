import { fireEvent, screen } from "@testing-library/react-native";
import { buildHobby } from "@dev/testing/builders";
import { listSessions, openHome } from "@dev/testing/plannerScreens";
import { advanceTime, openTab, pressButton } from "@dev/testing/renderApp";

const TUESDAY = "2027-03-02T10:00";
const THURSDAY = "2027-03-04T10:00";

async function openReview(now) {
	await openHome({ now });
	await pressButton("Review");
}

test.each([
	["I did it", "Monday 1 March, Done"],
	["Skip", "Monday 1 March, Skipped"],
	["Do it today", "Tuesday 2 March, Planned"],
])("%s on the only missed session gives %s", async (label, expectedSession) => {
	await openReview(TUESDAY);

	await pressButton(label);
	await openTab("Plan");

	expect(listSessions()[0]).toBe(expectedSession);
});

test("Do it today is not offered when today has a session of that hobby", async () => {
	await openReview("2027-03-03T10:00");

	expect(screen.queryByText("Do it today")).not.toBeOnTheScreen();
});

test("a completion that meets last week's goal names that week", async () => {
	await openHome({ now: "2027-03-08T10:00", hobbies: [buildHobby({ weekdays: [7] })] });
	await pressButton(/1 missed session/);

	await pressButton("I did it");

	expect(screen.getByText("Guitar done. Goal met for 1 – 7 Mar!")).toBeOnTheScreen();
});

test("stays open while a missed session remains", async () => {
	await openReview(THURSDAY);

	fireEvent.press(screen.getAllByRole("button", { name: "Skip" })[0]);
	await advanceTime(0);

	expect(screen.getByRole("button", { name: /^Guitar/ })).toHaveTextContent(/Yesterday/);
});

test("Skip all skips every missed session", async () => {
	await openReview(THURSDAY);

	await pressButton("Skip all 2");
	await openTab("Plan");

	expect(listSessions()).toEqual([
		"Monday 1 March, Skipped",
		"Wednesday 3 March, Skipped",
		"Friday 5 March, Planned",
	]);
});

test("Undo reverts Skip all", async () => {
	await openReview(THURSDAY);
	await pressButton("Skip all 2");

	await pressButton("Undo");
	await openTab("Plan");

	expect(listSessions()).toEqual([
		"Monday 1 March, Missed",
		"Wednesday 3 March, Missed",
		"Friday 5 March, Planned",
	]);
});
