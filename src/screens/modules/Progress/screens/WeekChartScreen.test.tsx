import { act, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { buildDoneSession, buildHobby, buildId } from "@dev/testing/builders";
import { openTab, pressButton, pressControl, renderApp } from "@dev/testing/renderApp";

const hobbies = [buildHobby(), buildHobby({ name: "Pottery", weekdays: [6] })];
const guitarSession = buildDoneSession("2027-02-24", { durationSec: 1800, note: "Slow blues" });
const potterySession = buildDoneSession("2027-02-24", {
	hobbyId: buildId("Pottery"),
	durationSec: 5400,
	note: "Two bowls",
});

async function openChart(options) {
	await renderApp({ hobbies, ...options });
	await openTab("Progress");
	await pressControl("link", /Total practice/);
}

function swipeChart(translationX) {
	return act(async () =>
		fireGestureHandler(getByGestureTestId("week-swipe"), [{ translationX: 0 }, { translationX }]),
	);
}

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

test("ends the week on Sunday", async () => {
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

test("compares a finished week with the week before", async () => {
	const earlierSession = buildDoneSession("2027-02-19", { durationSec: 600 });
	await openChart({ sessions: [earlierSession, guitarSession] });

	await pressButton("Previous week");

	expect(screen.getByText("20 min more than the week before")).toBeOnTheScreen();
});

test("compares only the selected hobby", async () => {
	const latestSession = buildDoneSession("2027-03-01", { durationSec: 1200 });
	await openChart({
		now: "2027-03-03T10:00",
		sessions: [guitarSession, potterySession, latestSession],
	});

	await pressControl("radio", "Guitar");

	expect(screen.getByText("10 min less than this time last week")).toBeOnTheScreen();
});

test("an empty week's total is —, not 0", async () => {
	await openChart({});

	expect(screen.getByTestId("week-total")).toHaveTextContent("—");
});
