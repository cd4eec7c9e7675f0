import { screen } from "@testing-library/react-native";
import { buildHobby, buildTimeOff, TEST_USER } from "@dev/testing/builders";
import { COUNT_GUITAR, listSessions, openHome } from "@dev/testing/plannerScreens";
import { pressButton } from "@dev/testing/renderApp";

async function openFridayMove(options = {}) {
	await openHome(options);
	await pressButton("Actions for Guitar, Friday 5 March");
	await pressButton("Move");
}

test("a date moves the session there", async () => {
	await openFridayMove();

	await pressButton(/^Sunday 7 March/);

	expect(listSessions().at(-1)).toBe("Sunday 7 March, Planned");
});

test("Undo returns the session to its date", async () => {
	await openFridayMove();
	await pressButton(/^Sunday 7 March/);

	await pressButton("Undo");

	expect(listSessions().at(-1)).toBe("Friday 5 March, Planned");
});

test("each date has its number of sessions", async () => {
	await openFridayMove({ hobbies: [COUNT_GUITAR, buildHobby({ name: "Piano", weekdays: [2] })] });

	expect(screen.getByRole("button", { name: "Tuesday 2 March, 1 session" })).toBeOnTheScreen();
});

test("only the date with the most even spacing is marked as best", async () => {
	await openFridayMove();

	expect(screen.getByLabelText(/, Best$/)).toHaveAccessibleName(/^Saturday 6 March/);
});

test("the main button moves the session to the best date", async () => {
	await openFridayMove();

	await pressButton("Move to Sat 6 Mar");

	expect(listSessions().at(-1)).toBe("Saturday 6 March, Planned");
});

test("a date with a session of the hobby is disabled", async () => {
	await openFridayMove();

	expect(screen.getByRole("button", { name: /^Wednesday 3 March/ })).toBeDisabled();
});

test("a date in time off is disabled", async () => {
	await openFridayMove({ timeOff: [buildTimeOff("2027-03-04")] });

	expect(screen.getByRole("button", { name: /^Thursday 4 March.*Time off/ })).toBeDisabled();
});

test("an unavailable weekday is marked and enabled", async () => {
	await openFridayMove({ user: { ...TEST_USER, unavailableWeekdays: [4] } });

	expect(screen.getByRole("button", { name: /^Thursday 4 March.*Not free/ })).toBeEnabled();
});

test("a daily hobby is told that no date is free", async () => {
	await openFridayMove({ hobbies: [buildHobby({ weekdays: [1, 2, 3, 4, 5, 6, 7] })] });

	expect(screen.getByRole("alert")).toHaveTextContent(/Guitar session already/);
});
