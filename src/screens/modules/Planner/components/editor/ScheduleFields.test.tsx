import { screen } from "@testing-library/react-native";
import { buildDoneSession, buildHobby } from "@dev/testing/builders";
import { markUnavailable, openGuitarEditor, openNewHobbyEditor } from "@dev/testing/hobbyEditor";
import { listRerenderedComponents } from "@dev/testing/listRerenderedComponents";
import { formatVisibleDays } from "@dev/testing/openTestStore";
import { pressButton, pressControl, typeText } from "@dev/testing/renderApp";

const COUNT_HOBBY = buildHobby({ perWeek: 3, weekdays: [1, 3, 5] });

describe("Days I'm not free", () => {
	test("empties that day in the preview", async () => {
		await openGuitarEditor({ hobbies: [COUNT_HOBBY] });

		await markUnavailable("Wednesday");

		expect(screen.getByLabelText("Wednesday: Not free")).toBeOnTheScreen();
	});

	test("moves the hobby to the free days on Save", async () => {
		const { store } = await openGuitarEditor({ hobbies: [COUNT_HOBBY] });
		await markUnavailable("Monday", "Wednesday", "Friday", "Sunday");

		await pressButton("Save");

		expect(formatVisibleDays(store, "2027-03-08")).toBe("Tue Thu Sat");
	});

	test("is discarded by Cancel", async () => {
		const { store } = await openGuitarEditor({ hobbies: [COUNT_HOBBY] });
		await markUnavailable("Wednesday");

		await pressButton("Cancel");

		expect(store.getState().user.unavailableWeekdays).toEqual([]);
	});

	test("keeps the last day free", async () => {
		await openNewHobbyEditor();

		await markUnavailable("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday");

		expect(screen.getByRole("checkbox", { name: "Not free on Sunday" })).toBeDisabled();
	});

	test("gets a note when the count exceeds the free days", async () => {
		await openNewHobbyEditor();
		await markUnavailable("Thursday");

		await pressControl("radio", "7 a week");

		expect(
			screen.getByText("You're free on only 6 days, so 7 a week also uses Thu."),
		).toBeOnTheScreen();
	});

	test("gets no note when a set day is not free", async () => {
		await openGuitarEditor();

		await markUnavailable("Monday");

		expect(screen.queryByText(/^You're free on only/)).not.toBeOnTheScreen();
	});
});

test("the preview shows this week when a mid-week change makes it differ", async () => {
	await openGuitarEditor({
		now: "2027-03-04T10:00",
		hobbies: [COUNT_HOBBY],
		sessions: [buildDoneSession("2027-03-01"), buildDoneSession("2027-03-03")],
	});

	await pressControl("radio", "2 a week");

	expect(screen.getByText("This week: Mon and Wed")).toBeOnTheScreen();
});

test("the preview omits this week when it has the usual days", async () => {
	await openGuitarEditor({ now: "2027-03-04T10:00" });

	expect(screen.queryByText(/^This week:/)).not.toBeOnTheScreen();
});

test("the preview says when every set day of this week has passed", async () => {
	await openNewHobbyEditor({ now: "2027-03-04T10:00" });
	await pressControl("radio", "Set days");

	await pressControl("checkbox", "Monday");

	expect(screen.getByText("No session falls in this week.")).toBeOnTheScreen();
});

test("typing a name does not render the preview again", async () => {
	await openGuitarEditor();
	await typeText("Name", "B");

	const names = await listRerenderedComponents(() => typeText("Name", "Ba"));

	expect(names).toContain("TextField");
	expect(names).not.toContain("PreviewDay");
});

test("Set days with no day gets an inline error", async () => {
	await openNewHobbyEditor();
	await typeText("Name", "Guitar");
	await pressControl("radio", "Set days");

	await pressButton("Save");

	expect(screen.getByRole("alert")).toHaveTextContent("Pick at least one day.");
});

describe("when saving would move another hobby", () => {
	async function selectGuitarWeekdays() {
		await openNewHobbyEditor({ hobbies: [COUNT_HOBBY] });
		await pressControl("radio", "Set days");
		for (const weekday of ["Monday", "Wednesday", "Friday"]) {
			await pressControl("checkbox", weekday);
		}
	}

	test("a note names that hobby", async () => {
		await selectGuitarWeekdays();

		expect(screen.getByText(/^Guitar moves to Tue, Thu and Sat from next week/)).toBeOnTheScreen();
	});

	test("the preview shows it on its new days", async () => {
		await selectGuitarWeekdays();

		expect(screen.getByLabelText("Tuesday: Guitar")).toBeOnTheScreen();
	});
});
