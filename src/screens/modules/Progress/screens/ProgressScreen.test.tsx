import { screen } from "@testing-library/react-native";
import * as progressSummary from "@/domain/progress/summarizeProgress";
import { buildDoneSession, buildHobby, buildId } from "@dev/testing/builders";
import { openTab, pressButton, pressControl, renderApp } from "@dev/testing/renderApp";

const hobbies = [buildHobby(), buildHobby({ name: "Pottery", weekdays: [6] })];
const guitarSession = buildDoneSession("2027-02-24", { durationSec: 1800 });
const potterySession = buildDoneSession("2027-02-27", {
	hobbyId: buildId("Pottery"),
	durationSec: 5400,
});

async function openProgress(options = {}) {
	await renderApp({ hobbies, ...options });
	await openTab("Progress");
}

async function completeGuitarOnHome() {
	await openTab("Home");
	await pressControl("checkbox", "Guitar, Monday 1 March, done");
}

test("without a hobby, leads to the hobby editor", async () => {
	await openProgress({ hobbies: [] });

	await pressButton("Add a hobby");

	expect(screen.getByLabelText("Name")).toBeOnTheScreen();
});

test("without a done session, leads to Home", async () => {
	await openProgress();

	await pressButton("Go to today");

	expect(screen.getByRole("checkbox", { name: "Guitar, Monday 1 March, done" })).toBeOnTheScreen();
});

test("shows a hobby's weeks on goal", async () => {
	await openProgress({ sessions: [potterySession] });

	expect(screen.getByRole("button", { name: /^Pottery/ })).toHaveTextContent(/1 week on goal/);
});

test("shows the best streak after a miss has ended it", async () => {
	await openProgress({ now: "2027-03-02T10:00", sessions: [guitarSession, potterySession] });

	expect(screen.getByText("Streak · best 2")).toBeOnTheScreen();
});

test("shows the total of all hobbies", async () => {
	await openProgress({ sessions: [guitarSession, potterySession] });

	expect(screen.getByRole("link", { name: /Total practice/ })).toHaveTextContent(/\b2 hTotal/);
});

test("a hobby's total includes sessions before the last twelve months", async () => {
	const oldSession = buildDoneSession("2026-01-05", { durationSec: 600 });
	await openProgress({ sessions: [oldSession, guitarSession, potterySession] });

	expect(screen.getByRole("link", { name: "40 min" })).toBeOnTheScreen();
});

test("shows a completion that was made on Home", async () => {
	await openProgress();

	await completeGuitarOnHome();
	await openTab("Progress");

	expect(screen.getByLabelText("March 2027, practised on 1 day")).toBeOnTheScreen();
});

test("is not recalculated while another tab is in view", async () => {
	await openProgress();
	const summarizeProgress = jest.spyOn(progressSummary, "summarizeProgress");

	await completeGuitarOnHome();

	expect(summarizeProgress).not.toHaveBeenCalled();
});

describe("the year", () => {
	test("runs from the oldest month to the current one", async () => {
		await openProgress();

		const tiles = screen.getAllByLabelText(/practised on/);
		expect(tiles.at(0)).toHaveAccessibleName(/^April 2026/);
		expect(tiles.at(-1)).toHaveAccessibleName(/^March 2027/);
	});

	test("shows only the selected hobby", async () => {
		await openProgress({ sessions: [potterySession] });

		await pressControl("radio", "Guitar");

		expect(screen.getByLabelText("February 2027, practised on 0 days")).toBeOnTheScreen();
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
});
