import { act, screen } from "@testing-library/react-native";
import { buildDoneSession, buildExtraSession, buildHobby, TEST_USER } from "@dev/testing/builders";
import { COUNT_GUITAR, listSessions, openPlan } from "@dev/testing/plannerScreens";
import { pressButton, pressControl, typeText } from "@dev/testing/renderApp";

test("without a hobby it shows its own empty state", async () => {
	await openPlan({ hobbies: [] });

	expect(screen.getByRole("heading", { name: "Your week, at a glance" })).toBeOnTheScreen();
});

test("acceptance check 2: a hobby at 3 a week has 3 sessions on distinct days next week", async () => {
	await openPlan({ hobbies: [] });
	await pressButton("Add a hobby");
	await typeText("Name", "Guitar");
	await pressControl("radio", "3 a week");
	await pressButton("Save");

	await pressButton("Next week");

	expect(listSessions()).toEqual([
		"Monday 8 March, Planned",
		"Wednesday 10 March, Planned",
		"Friday 12 March, Planned",
	]);
});

test("returns to this week on a later day", async () => {
	const { services } = await openPlan();
	await pressButton("Previous week");
	jest.setSystemTime(new Date("2027-03-10T10:00"));

	await act(async () => services.lifecycle.enterForeground());

	expect(screen.getByRole("heading", { name: "This week" })).toBeOnTheScreen();
});

describe("after practice on Monday and an extra session on Tuesday", () => {
	const options = {
		now: "2027-03-02T20:00",
		sessions: [buildDoneSession("2027-03-01"), buildExtraSession("2027-03-02")],
	};

	test("the row shows the hobby's progress", async () => {
		await openPlan(options);

		expect(screen.getByRole("button", { name: /^Edit Guitar/ })).toHaveTextContent(/2 of 3/);
	});

	test("the heading sums the progress of all hobbies", async () => {
		const hobbies = [COUNT_GUITAR, buildHobby({ name: "Piano", weekdays: [6] })];

		await openPlan({ ...options, hobbies });

		expect(screen.getByText("1 – 7 Mar · 2 of 4 done")).toBeOnTheScreen();
	});

	test("Wednesday's session is gone", async () => {
		await openPlan(options);

		expect(listSessions()).toEqual([
			"Monday 1 March, Done",
			"Tuesday 2 March, Done",
			"Friday 5 March, Planned",
		]);
	});

	test("the row says what Tuesday counted for", async () => {
		await openPlan(options);

		expect(screen.getByText("Tuesday counted as Wednesday's session")).toBeOnTheScreen();
	});
});

test("practice that counts for another week names that session's date", async () => {
	await openPlan({ sessions: [buildDoneSession("2027-03-10", { practiceDate: "2027-03-01" })] });

	expect(screen.getByText("Monday counted as Wed 10 Mar's session")).toBeOnTheScreen();
});

test("a week without a launch shows its missed sessions", async () => {
	await openPlan({ now: "2027-03-18T10:00" });

	await pressButton("Previous week");
	await pressButton("Previous week");

	expect(listSessions()).toEqual([
		"Monday 1 March, Missed",
		"Wednesday 3 March, Missed",
		"Friday 5 March, Missed",
	]);
});

describe("Days I'm not free", () => {
	async function selectWednesday() {
		await openPlan();
		await pressButton(/^Days I'm not free/);
		await pressControl("checkbox", "Not free on Wednesday");
	}

	test("previews each hobby's weekdays", async () => {
		await selectWednesday();

		expect(screen.getByLabelText(/^Guitar, /)).toHaveAccessibleName("Guitar, Mon, Thu and Sat");
	});

	test("Save assigns other weekdays", async () => {
		await selectWednesday();

		await pressButton("Save");

		expect(listSessions()).toEqual([
			"Monday 1 March, Planned",
			"Thursday 4 March, Planned",
			"Saturday 6 March, Planned",
		]);
	});

	test("Undo restores the plan", async () => {
		await selectWednesday();
		await pressButton("Save");

		await pressButton("Undo");

		expect(listSessions()).toContain("Wednesday 3 March, Planned");
	});

	test("Close saves nothing", async () => {
		await selectWednesday();

		await pressButton("Close");

		expect(listSessions()).toContain("Wednesday 3 March, Planned");
	});

	test("are marked in the grid", async () => {
		await openPlan({ user: { ...TEST_USER, unavailableWeekdays: [4] } });

		expect(screen.getByLabelText("No Guitar on Thursday 4 March, Not free")).toBeOnTheScreen();
	});
});

test("Resume returns a paused hobby to the grid", async () => {
	await openPlan({ hobbies: [buildHobby({ weekdays: [2], archived: true })] });

	await pressButton("Resume Guitar");

	expect(listSessions()).toEqual(["Tuesday 2 March, Planned"]);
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
