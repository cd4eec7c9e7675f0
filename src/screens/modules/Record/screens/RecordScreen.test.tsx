import { act, fireEvent, screen } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { buildDoneSession } from "@dev/testing/builders";
import { listRerenderedComponents } from "@dev/testing/listRerenderedComponents";
import { MONDAY, openMonday, openSheet } from "@dev/testing/openRecordSheet";
import { getSession } from "@dev/testing/openTestStore";
import { advanceTime, pressButton, pressControl, typeText } from "@dev/testing/renderApp";

const MINUTE_MS = 60_000;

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

	test("keeps running after the process is killed", async () => {
		const { restartApp } = await openMonday();
		await pressButton("Start");

		await openSheet(await restartApp("2027-03-01T10:10"));

		expect(screen.getByRole("timer")).toHaveTextContent("10:00");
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
		await pressButton("Cancel");

		expect(screen.getByRole("timer")).toHaveTextContent("5:00");
	});

	test.each([
		["1.30", /could mean hours or minutes/],
		["13h", /lasts from 1 min to 12 h/],
		["ages", /Type a length like/],
	])("explains why it rejects %p", async (text, expectedMessage) => {
		await openMonday();
		await typeDuration(text);

		await pressButton("Set");

		expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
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

describe("a stopwatch over 12 hours", () => {
	async function exceedMaxDuration() {
		await openMonday();
		await pressButton("Start");
		await suspendApp(13 * 60 * MINUTE_MS);
	}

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

	test("can be corrected without pausing it", async () => {
		await exceedMaxDuration();

		await pressButton("Set real length");
		await typeText("Minutes, or h:mm", "45");
		await pressButton("Set");

		expect(screen.getByRole("button", { name: /^Paused/ })).toHaveTextContent(/45:00/);
	});

	test("shows an error when Done is pressed again without a length", async () => {
		await exceedMaxDuration();
		await pressButton("Done");

		await pressButton("Done");

		expect(screen.getByRole("alert")).toHaveTextContent(/^Type a length/);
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
		const app = await openMonday();
		await typeDuration("20 min");

		await pressButton("Close");
		await openSheet(app);

		expect(screen.getByRole("timer")).toHaveTextContent("20:00");
	});

	test("says that an invalid duration was not saved", async () => {
		await openMonday();
		await typeDuration("1.30");

		await pressButton("Close");

		expect(screen.getByText("“1.30” wasn't saved as the length.")).toBeOnTheScreen();
	});

	test("offers to edit an invalid duration again", async () => {
		await openMonday();
		await typeDuration("1.30");
		await pressButton("Close");

		await pressButton("Edit");

		expect(screen.getByLabelText("Minutes, or h:mm")).toHaveDisplayValue("1.30");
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
});
