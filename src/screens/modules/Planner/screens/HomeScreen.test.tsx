import { act, screen } from "@testing-library/react-native";
import {
	buildDoneSession,
	buildExtraSession,
	buildHobby,
	buildTimeOff,
} from "@dev/testing/builders";
import { listRerenderedComponents } from "@dev/testing/listRerenderedComponents";
import { listSessions, openHome, openPlan } from "@dev/testing/plannerScreens";
import {
	advanceTime,
	openTab,
	pressButton,
	pressControl,
	renderApp,
	typeText,
} from "@dev/testing/renderApp";
import { setTimeZone } from "@dev/testing/setTimeZone";

const dailyHobbies = [buildHobby({ weekdays: [1, 2, 3, 4, 5, 6, 7] })];
const MONDAY_CHECKBOX = "Guitar, Monday 1 March, done";

test("acceptance check 1: a hobby on Mon and Wed replaces the empty state with those days", async () => {
	await renderApp({ now: "2027-03-04T10:00" });
	expect(screen.getByText("What would you like to keep up?")).toBeOnTheScreen();

	await pressButton("Add a hobby");
	await typeText("Name", "Guitar");
	await pressControl("radio", "Set days");
	await pressControl("checkbox", "Monday");
	await pressControl("checkbox", "Wednesday");
	await pressButton("Save");

	expect(listSessions()).toEqual(["Monday 8 March, Planned", "Wednesday 10 March, Planned"]);
});

test("starts on the local date when UTC is already on the next day", async () => {
	setTimeZone("America/Chicago");

	await renderApp({ now: "2027-03-09T19:00", hobbies: dailyHobbies });

	expect(listSessions()[0]).toBe("Tuesday 9 March, Planned");
});

test("advances at midnight while it stays open", async () => {
	await renderApp({ now: "2027-03-01T23:59", hobbies: dailyHobbies });

	await advanceTime(120_000);

	expect(listSessions().at(-1)).toBe("Monday 8 March, Planned");
});

test("plans the coming days on a return to the foreground", async () => {
	const { services } = await openHome();
	jest.setSystemTime(new Date("2027-04-05T10:00"));

	await act(async () => services.lifecycle.enterForeground());

	expect(listSessions()[0]).toBe("Monday 5 April, Planned");
});

test("a completion survives a restart", async () => {
	const { restartApp } = await openHome();

	await pressControl("checkbox", MONDAY_CHECKBOX);
	await restartApp();

	expect(screen.getByRole("checkbox", { name: MONDAY_CHECKBOX })).toBeChecked();
});

test("a done card without a duration says that it was not timed", async () => {
	await openHome();

	await pressControl("checkbox", MONDAY_CHECKBOX);

	expect(screen.getByText(/^Not timed · 10:00/)).toBeOnTheScreen();
});

test("a later day without a session is a rest day", async () => {
	await openHome();

	expect(screen.getByLabelText("Tuesday 2 March, Rest day")).toBeOnTheScreen();
});

test("today without a session is a rest day", async () => {
	await openHome({ hobbies: [buildHobby({ weekdays: [2] })] });

	expect(screen.getByRole("heading", { name: "Rest day" })).toBeOnTheScreen();
});

test("says so when every hobby is paused", async () => {
	await openHome({ hobbies: [buildHobby({ archived: true })] });

	expect(screen.getByText(/All your hobbies are paused/)).toBeOnTheScreen();
});

test("typing a note in the Record sheet renders neither Home nor Plan", async () => {
	await openPlan();
	await openTab("Home");
	await pressButton("Guitar, Monday 1 March, Planned");

	const componentNames = await listRerenderedComponents(() => typeText("Note", "Scales"));

	expect(componentNames).toContain("TextField");
	expect(componentNames).not.toContain("HomeContent");
	expect(componentNames).not.toContain("WeekGrid");
});

describe("at 00:30 on Wednesday", () => {
	const TUESDAY_CHECKBOX = "Guitar, Tuesday 2 March, done";

	function openLateHome() {
		const sessions = [buildDoneSession("2027-03-01")];
		return openHome({ now: "2027-03-03T00:30", hobbies: dailyHobbies, sessions });
	}

	test("Tuesday's session is planned under Tonight", async () => {
		await openLateHome();

		expect(screen.getByRole("heading", { name: "Tonight" })).toBeOnTheScreen();
		expect(listSessions()[0]).toBe("Tuesday 2 March, Planned");
	});

	test("completing Tuesday's session keeps its card, dated Tuesday", async () => {
		await openLateHome();

		await pressControl("checkbox", TUESDAY_CHECKBOX);

		expect(listSessions()[0]).toBe("Tuesday 2 March, Done");
	});

	test("completing Tuesday's session extends the streak", async () => {
		await openLateHome();

		await pressControl("checkbox", TUESDAY_CHECKBOX);

		expect(screen.getByRole("button", { name: "Streak, 2 days" })).toBeOnTheScreen();
	});

	test("Tuesday's session becomes missed at 04:00", async () => {
		await openLateHome();

		await advanceTime(3.6 * 3_600_000);

		expect(screen.queryByText("Tonight")).not.toBeOnTheScreen();
		expect(screen.getByText("1 missed session")).toBeOnTheScreen();
	});
});

describe("during time off", () => {
	function openHomeInTimeOff() {
		return openHome({
			now: "2027-03-03T10:00",
			sessions: [buildDoneSession("2027-03-01")],
			timeOff: [buildTimeOff("2027-03-02", "2027-03-04"), buildTimeOff("2027-03-05", "2027-03-06")],
		});
	}

	test("the card names the last of the consecutive days off", async () => {
		await openHomeInTimeOff();

		expect(screen.getByRole("heading", { name: "Away until Saturday" })).toBeOnTheScreen();
	});

	test("the card says that the streak waits", async () => {
		await openHomeInTimeOff();

		expect(screen.getByText("Your 1-day streak will wait for you.")).toBeOnTheScreen();
	});

	test("I'm back plans the days from today on", async () => {
		await openHomeInTimeOff();

		await pressButton("I'm back");

		expect(listSessions()).toEqual([
			"Wednesday 3 March, Planned",
			"Friday 5 March, Planned",
			"Monday 8 March, Planned",
		]);
	});

	test("Undo of I'm back restores the time off", async () => {
		await openHomeInTimeOff();
		await pressButton("I'm back");

		await pressButton("Undo");

		expect(listSessions()).toEqual(["Monday 8 March, Planned"]);
	});

	test("a paused session of Practise anyway keeps its card", async () => {
		await openHomeInTimeOff();
		await pressButton("Practise anyway");
		await pressButton("Start the stopwatch");
		await pressButton("Close");
		await advanceTime(5000);

		await pressButton("Pause Guitar");

		expect(screen.getByText("Paused at 0:05")).toBeOnTheScreen();
	});
});

describe("an unfinished session", () => {
	async function startMonday() {
		const app = await openHome();
		await pressButton("Start Guitar");
		await pressButton("Close");
		await advanceTime(5000);
		return app;
	}

	test("with a running stopwatch stays after its day", async () => {
		const { restartApp } = await startMonday();

		await restartApp("2027-03-02T08:00");

		expect(screen.getByText("Yesterday · Running · 22:00:00")).toBeOnTheScreen();
	});

	test("of a past day shows its running stopwatch above the list", async () => {
		const { restartApp } = await startMonday();

		await restartApp("2027-03-03T08:00");

		expect(screen.getByRole("button", { name: "Guitar, stopwatch running" })).toBeOnTheScreen();
	});

	test("with paused time stays for weeks", async () => {
		const { restartApp } = await startMonday();
		await pressButton("Pause Guitar");

		await restartApp("2027-03-30T10:00");

		expect(screen.getByText("Mon 1 Mar · 5 s so far")).toBeOnTheScreen();
	});

	test("leaves once it is skipped", async () => {
		const { restartApp } = await startMonday();
		await restartApp("2027-03-02T08:00");
		await pressButton("Actions for Guitar, Monday 1 March");

		await pressButton("Skip");

		expect(screen.queryByText("Unfinished")).not.toBeOnTheScreen();
	});

	test("of a later day shows its running stopwatch above the list", async () => {
		await openHome({ hobbies: [buildHobby({ weekdays: [5] })] });
		await pressButton("Actions for Guitar, Friday 5 March");

		await pressButton("Start");
		await pressButton("Close");

		expect(screen.getByRole("button", { name: "Guitar, stopwatch running" })).toBeOnTheScreen();
	});

	test("that is unscheduled stays for months", async () => {
		const session = buildExtraSession("2026-11-10", { status: "planned", completedAt: null });

		await openHome({ sessions: [session] });

		expect(listSessions()).toContain("Tuesday 10 November, Planned");
	});
});

describe("a failed write", () => {
	async function completeOnFullDisk() {
		const app = await openHome();
		await pressButton("Actions for Guitar, Friday 5 March");
		await pressButton("Skip");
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

		expect(listSessions()).toContain("Friday 5 March, Skipped");
	});

	test("is written by Try again", async () => {
		const { services, restartApp } = await completeOnFullDisk();
		services.storage.remainingWriteCount = Infinity;

		await pressButton("Try again");
		await restartApp();

		expect(screen.getByRole("checkbox", { name: MONDAY_CHECKBOX })).toBeChecked();
	});
});
