import { act, screen } from "@testing-library/react-native";
import { deleteHobby } from "@/store/actions/hobbyActions";
import { addUnscheduledSession } from "@/store/actions/sessionActions";
import {
	buildDoneSession,
	buildExtraSession,
	buildHobby,
	buildId,
	buildMedia,
	buildSession,
} from "@dev/testing/builders";
import { openTab, pressButton, pressControl, renderApp } from "@dev/testing/renderApp";

const hobbies = [buildHobby(), buildHobby({ name: "Pottery", weekdays: [6] })];
const januarySession = buildDoneSession("2027-01-06", { durationSec: 3600, note: "First chords" });
const februarySession = buildDoneSession("2027-02-24", { durationSec: 1800, note: "Slow blues" });
const potterySession = buildDoneSession("2027-02-27", {
	hobbyId: buildId("Pottery"),
	durationSec: 5400,
	note: "Two bowls",
});
const sessions = [januarySession, februarySession, potterySession];

async function openGuitar(options = {}) {
	const app = await renderApp({ hobbies, sessions, ...options });
	await openTab("Progress");
	await pressButton(/^Guitar/);
	return app;
}

test("shows the weeks on goal, which count extra sessions", async () => {
	const extraSessions = ["2027-03-02", "2027-03-04", "2027-03-06"].map((date) =>
		buildExtraSession(date),
	);

	await openGuitar({ now: "2027-03-08T10:00", sessions: extraSessions });

	expect(screen.getByText("1 week")).toBeOnTheScreen();
});

describe("the monthly chart", () => {
	test("shows the hobby's total and its best month", async () => {
		await openGuitar();

		expect(screen.getByRole("link", { name: /Last 12 months/ })).toHaveTextContent(
			/^1 h 30 minLast 12 months · January was your best/,
		);
	});

	test("counts the sessions of a hobby that is never timed", async () => {
		await openGuitar({
			sessions: [buildDoneSession("2027-02-22"), buildDoneSession("2027-02-24")],
		});

		expect(screen.getByRole("link", { name: /Last 12 months/ })).toHaveTextContent(/^2 sessions/);
	});

	test("moves the calendar to the month of a bar", async () => {
		await openGuitar();

		await pressButton("January 2027, 1 session · 1 h");

		expect(screen.getByRole("heading", { name: "January 2027" })).toBeOnTheScreen();
	});
});

describe("the calendar", () => {
	test.each([
		["Done", februarySession],
		["Missed", buildSession("2027-02-24")],
		["Skipped", buildSession("2027-02-24", { status: "skipped" })],
	])("labels a day as %s", async (stateText, session) => {
		await openGuitar({ now: "2027-02-25T10:00", sessions: [session] });

		expect(screen.getByLabelText(`Wednesday 24 February, ${stateText}`)).toBeOnTheScreen();
	});

	test("shows planned days to the end of the month", async () => {
		await openGuitar();

		expect(screen.getByLabelText("Wednesday 31 March, Planned")).toBeOnTheScreen();
	});

	test("opens a missed session of a week without a launch", async () => {
		await openGuitar({ now: "2027-03-30T10:00" });

		await pressButton("Monday 1 March, Missed");

		expect(screen.getByLabelText("Note")).toBeOnTheScreen();
	});

	test("opens the chart from its total, on the week of the month's latest session", async () => {
		await openGuitar();
		await pressButton("Previous month");

		await pressControl("link", "1 session · 30 min");

		expect(screen.getByText("22 – 28 Feb")).toBeOnTheScreen();
	});

	test("lists a day's undone sessions by their state", async () => {
		const skippedSession = buildSession("2027-03-01", { status: "skipped" });
		const { store } = await openGuitar({ sessions: [skippedSession] });
		await act(async () => addUnscheduledSession(store, buildId("Guitar"), "2027-03-01"));

		await pressButton("Monday 1 March, Planned");

		expect(screen.getByRole("button", { name: "Skipped" })).toBeOnTheScreen();
	});

	test("opens a day's session", async () => {
		await openGuitar({ now: "2027-02-28T10:00" });

		await pressButton("Wednesday 24 February, Done");

		expect(screen.getByLabelText("Note")).toHaveDisplayValue("Slow blues");
	});
});

describe("the sessions list", () => {
	test("follows the calendar's month", async () => {
		await openGuitar();

		await pressButton("Previous month");

		expect(screen.getByText("Slow blues")).toBeOnTheScreen();
		expect(screen.queryByText("First chords")).not.toBeOnTheScreen();
	});

	test("opens the chart on the week and hobby of a duration", async () => {
		await openGuitar();
		await pressButton("Previous month");

		await pressControl("link", "30 min");

		expect(screen.getByTestId("week-total")).toHaveTextContent("30 min");
	});
});

describe("Then and now", () => {
	test("opens Compare from the first and the latest photo", async () => {
		await openGuitar({ media: [buildMedia(januarySession.id), buildMedia(februarySession.id)] });

		await pressButton("Compare your photos from 6 Jan 2027 and 24 Feb 2027");

		expect(screen.getByRole("heading", { name: /Compare/ })).toBeOnTheScreen();
	});

	test("asks for another photo while there is one", async () => {
		await openGuitar({ media: [buildMedia(januarySession.id)] });

		expect(screen.getByText(/^Add a photo another day/)).toBeOnTheScreen();
	});
});

test("opens the Journal on its hobby", async () => {
	await openGuitar();

	await pressButton("Journal");

	expect(screen.getByRole("radio", { name: "Guitar" })).toBeChecked();
});

test("the gallery leads from a photo to its note", async () => {
	await openGuitar({ media: [buildMedia(februarySession.id)] });

	await pressButton("See all");
	await pressButton(/^Photo/);

	expect(screen.getByText("Slow blues")).toBeOnTheScreen();
});

test("closes when its hobby is deleted", async () => {
	const { store } = await openGuitar();

	await act(async () => deleteHobby(store, buildId("Guitar")));

	expect(screen.getByRole("heading", { name: "Progress" })).toBeOnTheScreen();
});
