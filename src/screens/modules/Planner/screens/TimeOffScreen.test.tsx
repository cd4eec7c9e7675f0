import { fireEvent, screen } from "@testing-library/react-native";
import { buildHobby, buildSession, buildTimeOff } from "@dev/testing/builders";
import { listSessions, openPlan } from "@dev/testing/plannerScreens";
import { pressButton } from "@dev/testing/renderApp";

const FULL_WEEK = [
	"Monday 1 March, Planned",
	"Wednesday 3 March, Planned",
	"Friday 5 March, Planned",
];

function getMoveSwitch() {
	return screen.getByLabelText("Fit them in on other days");
}

describe("new time off", () => {
	async function selectDates(...dateLabels) {
		await openPlan();
		await pressButton("Time off");
		for (const label of dateLabels) {
			await pressButton(label);
		}
	}

	test("cannot be saved without a date", async () => {
		await selectDates();

		expect(screen.getByRole("button", { name: "Take time off" })).toBeDisabled();
	});

	test("counts the sessions in the range", async () => {
		await selectDates("Wednesday 3 March", "Monday 8 March");

		expect(screen.getByText("3 sessions fall in these 6 days")).toBeOnTheScreen();
	});

	test("of three days removes their sessions from the plan", async () => {
		await selectDates("Wednesday 3 March", "Friday 5 March");

		await pressButton("Take 3 – 5 Mar off");

		expect(listSessions()).toEqual(["Monday 1 March, Planned"]);
	});

	test("of two days moves their sessions", async () => {
		await selectDates("Thursday 4 March", "Friday 5 March");

		await pressButton("Take 4 – 5 Mar off");

		expect(listSessions().at(-1)).toBe("Saturday 6 March, Planned");
	});

	test("of three days moves their sessions if the switch is turned on", async () => {
		await selectDates("Friday 5 March", "Sunday 7 March");
		fireEvent(getMoveSwitch(), "valueChange", true);

		await pressButton("Take 5 – 7 Mar off");

		expect(listSessions().at(-1)).toBe("Thursday 4 March, Planned");
	});

	test("is reverted by Undo, with its moves", async () => {
		await selectDates("Thursday 4 March", "Friday 5 March");
		await pressButton("Take 4 – 5 Mar off");

		await pressButton("Undo");

		expect(listSessions()).toEqual(FULL_WEEK);
	});

	test("of more than a year cannot be saved", async () => {
		await selectDates("Monday 1 March");
		for (let monthCount = 0; monthCount < 12; monthCount++) {
			fireEvent.press(screen.getByLabelText("Next month"));
		}

		await pressButton("Friday 10 March");

		expect(screen.getByText("Time off can be up to a year long.")).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: /^Take / })).toBeDisabled();
	});
});

describe("stored time off", () => {
	async function openWeekOff(options = {}) {
		await openPlan({ timeOff: [buildTimeOff("2027-03-01", "2027-03-07")], ...options });
		await pressButton(/^Away/);
	}

	test("is shortened by a tap on its new last date", async () => {
		await openWeekOff();

		await pressButton("Thursday 4 March");
		await pressButton("Take 1 – 4 Mar off");

		expect(listSessions()).toEqual(["Friday 5 March, Planned"]);
	});

	test("can be removed, which returns the plan as it was", async () => {
		await openWeekOff({ sessions: [buildSession("2027-03-03", { status: "skipped" })] });

		await pressButton("Remove time off");

		expect(listSessions()).toEqual([
			"Monday 1 March, Planned",
			"Wednesday 3 March, Skipped",
			"Friday 5 March, Planned",
		]);
	});

	test("returns after Undo of its removal", async () => {
		await openWeekOff();
		await pressButton("Remove time off");

		await pressButton("Undo");

		expect(screen.getByRole("button", { name: /^Away/ })).toHaveTextContent(/1 – 7 Mar/);
	});

	test("opens from one of its dates in Plan", async () => {
		await openPlan({ timeOff: [buildTimeOff("2027-03-02", "2027-03-04")] });

		await pressButton("Wednesday 3 March, Time off");

		expect(screen.getByRole("button", { name: "Take 2 – 4 Mar off" })).toBeOnTheScreen();
	});
});

describe("a date in Plan", () => {
	async function openFriday() {
		await openPlan();
		await pressButton("Friday 5 March");
	}

	test("shows where its sessions would move", async () => {
		await openFriday();

		expect(screen.getByLabelText("Guitar, from Friday to Saturday")).toBeOnTheScreen();
	});

	test("Busy this day moves its sessions", async () => {
		await openFriday();

		await pressButton("Busy this day");

		expect(listSessions().at(-1)).toBe("Saturday 6 March, Planned");
	});

	test("Busy this day excuses its sessions if the switch is turned off", async () => {
		await openFriday();
		fireEvent(getMoveSwitch(), "valueChange", false);

		await pressButton("Busy this day");

		expect(listSessions()).toEqual(["Monday 1 March, Planned", "Wednesday 3 March, Planned"]);
	});

	test("does not offer to move a session that is pinned to it", async () => {
		await openPlan({ hobbies: [buildHobby({ weekdays: [5] })] });

		await pressButton("Friday 5 March");

		expect(screen.queryByText("Fit them in on other days")).not.toBeOnTheScreen();
	});

	test("Take more days off starts a range at that date", async () => {
		await openFriday();

		await pressButton("Take more days off");
		await pressButton("Tuesday 9 March");

		expect(screen.getByRole("button", { name: "Take 5 – 9 Mar off" })).toBeOnTheScreen();
	});
});
