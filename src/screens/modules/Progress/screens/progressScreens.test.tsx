import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { listDates } from "@/domain/calendar/calendarDate";
import * as progressSummary from "@/domain/progress/summarizeProgress";
import { buildDoneSession, buildHobby, buildId, buildMedia } from "@dev/testing/builders";
import { advanceTime, openTab, pressButton, pressControl, renderApp } from "@dev/testing/renderApp";

const hobbies = [buildHobby(), buildHobby({ name: "Pottery", weekdays: [6] })];
const guitarSession = buildDoneSession("2027-02-24", { durationSec: 1800, note: "Slow blues" });
const potterySession = buildDoneSession("2027-02-24", {
	hobbyId: buildId("Pottery"),
	durationSec: 5400,
	note: "Two bowls",
});

async function openProgress(options) {
	const app = await renderApp({ hobbies, ...options });
	await openTab("Progress");
	return app;
}

async function openChart(options) {
	await openProgress(options);
	await pressControl("link", /Total practice/);
}

function swipeChart(translationX) {
	return act(async () =>
		fireGestureHandler(getByGestureTestId("week-swipe"), [{ translationX: 0 }, { translationX }]),
	);
}

describe("the Week chart", () => {
	test("acceptance check 6: an untimed session shows — in the list and no bar", async () => {
		await renderApp({ hobbies });
		await pressControl("checkbox", "Guitar, Monday 1 March, done");

		await pressControl("link", "—");

		expect(screen.getByRole("button", { name: /^Monday 1 March/ })).toHaveTextContent("—Mon");
		expect(screen.queryByTestId("week-bar")).not.toBeOnTheScreen();
	});

	test("acceptance check 8: opens from the total, swipes left to last week, and a bar opens its session", async () => {
		await openChart({ sessions: [guitarSession] });

		await swipeChart(-120);
		await pressButton("Wednesday 24 February, 30 min, 1 session");

		expect(screen.getByLabelText("Note")).toHaveDisplayValue("Slow blues");
	});

	test("does not swipe into the future", async () => {
		await openChart({});

		await swipeChart(120);

		expect(screen.getByText("1 – 7 Mar")).toBeOnTheScreen();
	});

	test("offers a picker for a bar with several sessions", async () => {
		await openChart({ now: "2027-02-25T10:00", sessions: [guitarSession, potterySession] });

		await pressButton("Wednesday 24 February, 2 h, 2 sessions");
		await pressButton(/^Pottery/);

		expect(screen.getByLabelText("Note")).toHaveDisplayValue("Two bowls");
	});

	test("ends on Sunday in the en-US locale", async () => {
		await openChart({
			now: "2027-03-07T20:00",
			sessions: [buildDoneSession("2027-03-07", { durationSec: 600 })],
		});

		expect(screen.getAllByLabelText(/^\w+day \d March/).at(-1)).toHaveTextContent("10mSun");
	});

	test("pages back through empty weeks to the only session", async () => {
		await openChart({
			now: "2027-03-22T10:00",
			sessions: [buildDoneSession("2027-03-01", { durationSec: 2700 })],
		});

		await pressButton("Previous week");
		await pressButton("Previous week");
		await pressButton("Previous week");

		expect(screen.getByTestId("week-total")).toHaveTextContent("45 min");
	});
});

describe("Progress", () => {
	test("shows the total of all hobbies and of each", async () => {
		await openProgress({ sessions: [guitarSession, potterySession] });

		expect(screen.getByRole("link", { name: /^2 h/ })).toBeOnTheScreen();
		expect(screen.getByRole("link", { name: "1 h 30 min" })).toBeOnTheScreen();
	});

	test("opens a month of one hobby in its Hobby Detail", async () => {
		await openProgress({ sessions: [potterySession] });

		await pressButton("February 2027, practised on 1 day");

		expect(screen.getByRole("heading", { name: "Pottery" })).toBeOnTheScreen();
		expect(screen.getByRole("heading", { name: "February 2027" })).toBeOnTheScreen();
	});

	test("asks which hobby for a month of several", async () => {
		await openProgress({ sessions: [guitarSession, potterySession] });

		await pressButton(/^February 2027/);

		expect(screen.getByText("Which hobby?")).toBeOnTheScreen();
	});

	test("limits the calendar to a selected hobby", async () => {
		await openProgress({ sessions: [potterySession] });

		await pressControl("radio", "Guitar");

		expect(screen.getByLabelText("February 2027, practised on 0 days")).toBeOnTheScreen();
	});

	test("is not recalculated while a completion on Home updates the streak there", async () => {
		await openProgress({ sessions: [guitarSession] });
		await openTab("Home");
		const summarizeProgress = jest.spyOn(progressSummary, "summarizeProgress");

		await pressControl("checkbox", "Guitar, Monday 1 March, done");
		expect(summarizeProgress).not.toHaveBeenCalled();

		await pressButton("Streak, 2 days");
		expect(summarizeProgress).toHaveBeenCalledTimes(1);
	});
});

describe("Hobby Detail", () => {
	async function openGuitar(options) {
		await openProgress(options);
		await pressButton(/^Guitar/);
	}

	test("opens the chart on the week and hobby of a session's duration", async () => {
		await openGuitar({ sessions: [guitarSession, potterySession] });

		fireEvent.press(screen.getAllByRole("link").at(-1));
		await advanceTime(0);

		expect(screen.getByTestId("week-total")).toHaveTextContent("30 min");
	});

	test("leads from a photo in the journal to its session", async () => {
		await openGuitar({ sessions: [guitarSession], media: [buildMedia(guitarSession.id)] });

		await pressButton("See all");
		await pressButton(/^Photo/);
		await pressButton("Open session");

		expect(screen.getByLabelText("Note")).toHaveDisplayValue("Slow blues");
	});

	test("renders only the first rows of a long history", async () => {
		const sessions = listDates("2026-01-01", "2026-12-31").map((date) =>
			buildDoneSession(date, { note: "Scales" }),
		);

		await openGuitar({ sessions });

		expect(screen.getAllByText("Scales")).toHaveLength(10);
	});
});
