import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { buildDoneSession, buildHobby } from "@dev/testing/builders";
import { listRerenderedComponents } from "@dev/testing/listRerenderedComponents";
import { getSession } from "@dev/testing/openTestStore";
import {
	advanceTime,
	pressButton,
	pressControl,
	renderApp,
	typeText,
} from "@dev/testing/renderApp";

const MONDAY = "2027-03-01";
const MONDAY_CARD = /^Guitar, Monday 1 March, [A-Z]/;
const MINUTE_MS = 60_000;

async function openMonday(options = {}) {
	const app = await renderApp({ hobbies: [buildHobby()], ...options });
	await pressButton(MONDAY_CARD);
	return app;
}

/** Moves the clock without running JS timers, as while the phone is locked. */
async function suspendApp(durationMs) {
	jest.setSystemTime(Date.now() + durationMs - 1000);
	await advanceTime(1000);
}

async function typeDuration(text) {
	await pressButton(/Tap the time/);
	await typeText("Minutes, or h:mm", text);
}

describe("the stopwatch", () => {
	test("acceptance check 3: counts the 2 min for which the phone was locked", async () => {
		await openMonday();
		await pressButton("Start");

		await suspendApp(2 * MINUTE_MS);

		expect(screen.getByRole("timer")).toHaveTextContent("2:00");
	});

	test("acceptance check 4: +5 at 10:00 reads 15:00, and typing 45 stores 45 min", async () => {
		const { store } = await openMonday();
		await pressButton("Start");
		await suspendApp(10 * MINUTE_MS);
		await pressButton("Pause");

		await pressButton("Add 5 minutes");
		expect(screen.getByRole("timer")).toHaveTextContent("15:00");

		await typeDuration("45");
		await pressButton("Done");
		expect(getSession(store, MONDAY)).toMatchObject({
			status: "done",
			durationSec: 2700,
			durationSource: "typed",
		});
	});

	test("keeps running on Home after the process is killed", async () => {
		const { restartApp } = await openMonday();
		await pressButton("Start");

		await restartApp("2027-03-01T10:10");

		expect(screen.getByLabelText("Guitar, stopwatch running")).toHaveTextContent(/10:00$/);
	});

	test("cannot be adjusted while it runs", async () => {
		await openMonday();

		await pressButton("Start");

		expect(screen.getByLabelText("Add 5 minutes")).toBeDisabled();
	});

	test("keeps its value when an invalid duration is typed", async () => {
		await openMonday();
		await pressButton("Add 5 minutes");

		await typeDuration("1:75");
		await pressButton("Set");

		expect(screen.getByRole("alert")).toHaveTextContent(/from 1 min to 12 h/);
		await pressButton("Cancel");
		expect(screen.getByRole("timer")).toHaveTextContent("5:00");
	});

	test("asks for the real length after 14 hours, and counts it for the day that it started", async () => {
		const { store } = await openMonday({ now: "2027-03-01T19:00" });
		await pressButton("Start");
		await suspendApp(14 * 60 * MINUTE_MS);

		await pressButton("Done");
		await typeText("Minutes, or h:mm", "1:30");
		await pressButton("Done");

		expect(getSession(store, MONDAY)).toMatchObject({ durationSec: 5400, practiceDate: MONDAY });
	});

	test("asks for the real length after 13 hours when the checkbox on Home is pressed", async () => {
		await openMonday();
		await pressButton("Start");
		await pressButton("Close");
		await suspendApp(13 * 60 * MINUTE_MS);

		await pressControl("checkbox", "Guitar, Monday 1 March, done");

		expect(screen.getByText(/How long did you practise/)).toBeOnTheScreen();
	});

	test("renders only its digits as it runs", async () => {
		await openMonday();
		await pressButton("Start");
		await advanceTime(3000);

		expect(await listRerenderedComponents(() => advanceTime(1000))).toEqual([
			"ClockText",
			"AppText",
			"Text",
		]);
	});

	test("writes nothing as it runs", async () => {
		const { services } = await openMonday();
		await pressButton("Start");
		const setItem = jest.spyOn(services.storage, "setItem");

		await advanceTime(MINUTE_MS);

		expect(setItem).not.toHaveBeenCalled();
	});
});

describe("Done", () => {
	test("acceptance check 5: stores the usual length of 40 min after sessions of 30, 40 and 50 min", async () => {
		const sessions = [30, 40, 50].map((minutes, index) =>
			buildDoneSession(`2027-02-0${index + 1}`, { durationSec: minutes * 60 }),
		);
		const { store } = await openMonday({ sessions });

		await pressButton("Done");

		expect(getSession(store, MONDAY)).toMatchObject({ durationSec: 2400, durationSource: "usual" });
		expect(screen.getByText("~40 min")).toBeOnTheScreen();
	});
});

describe("a done session", () => {
	const sessions = [buildDoneSession(MONDAY, { durationSec: 1800 })];

	test("takes a corrected duration", async () => {
		const { store } = await openMonday({ sessions });

		await pressButton("Add 5 minutes");

		expect(getSession(store, MONDAY)).toMatchObject({ status: "done", durationSec: 2100 });
	});

	test.each([
		["2027-02-28", "2027-02-28"],
		["2027-03-02", MONDAY],
	])("corrected to the date %s gets the practiceDate %s", async (date, expected) => {
		const { store } = await openMonday({ sessions });

		await typeText("Practised on", date);

		expect(getSession(store, MONDAY).practiceDate).toBe(expected);
	});

	test("continues from its duration when it is reopened", async () => {
		await openMonday({ sessions });

		await pressButton("Reopen");
		await pressButton("Start");
		await advanceTime(5000);

		expect(screen.getByRole("timer")).toHaveTextContent("30:05");
	});

	test("leaves Home when it is deleted", async () => {
		await openMonday({ sessions });

		await pressButton("Delete session");

		expect(screen.queryByLabelText(MONDAY_CARD)).not.toBeOnTheScreen();
	});
});

describe("the note", () => {
	test("is stored as it is typed", async () => {
		const { restartApp } = await openMonday();

		await typeText("Note", "Barre chords");
		await restartApp();
		await pressButton(MONDAY_CARD);

		expect(screen.getByLabelText("Note")).toHaveDisplayValue("Barre chords");
	});

	test("refuses an edit past 10,000 characters and keeps its text", async () => {
		await openMonday();
		await typeText("Note", "Barre chords");

		await typeText("Note", "x".repeat(10_001));

		expect(screen.getByRole("alert")).toHaveTextContent(/up to 10.000 characters/);
		expect(screen.getByLabelText("Note")).toHaveDisplayValue("Barre chords");
	});
});

describe("closing the sheet", () => {
	async function dragSheet(translationY, endState) {
		await act(async () =>
			fireGestureHandler(getByGestureTestId("sheet-drag"), [
				{ translationY: 10 },
				{ translationY },
				{ translationY, state: endState },
			]),
		);
		await advanceTime(0);
	}

	test("stores a duration that was being typed", async () => {
		await openMonday();
		await typeDuration("20");

		await pressButton("Close");
		await pressButton(MONDAY_CARD);

		expect(screen.getByRole("timer")).toHaveTextContent("20:00");
	});

	test("works by a long drag", async () => {
		await openMonday();

		await dragSheet(200, State.END);

		expect(screen.queryByLabelText("Note")).not.toBeOnTheScreen();
	});

	test("after an interrupted close leaves Home responsive before any animation ends", async () => {
		await openMonday();
		await dragSheet(200, State.CANCELLED);
		fireEvent.press(screen.getByTestId("sheet-backdrop", { includeHiddenElements: true }));

		await pressControl("checkbox", "Guitar, Monday 1 March, done");

		expect(screen.getByText("Guitar done")).toBeOnTheScreen();
		expect(screen.queryByTestId("sheet-backdrop", { includeHiddenElements: true })).toBeNull();
	});

	test.each([
		[true, null],
		[false, "rain"],
	])("with shouldStopSound %p leaves the track %p playing", async (shouldStopSound, expected) => {
		const { runtime, services } = await openMonday();
		act(() => void runtime.preferences.setState({ shouldStopSound }));
		await pressControl("switch", "Rain");

		await pressButton("Close");
		await advanceTime(2000);

		expect(services.ambientOutput.trackId).toBe(expected);
	});
});
