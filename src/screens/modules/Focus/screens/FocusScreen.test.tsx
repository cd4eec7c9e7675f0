import { act, screen } from "@testing-library/react-native";
import { buildHobby } from "@dev/testing/builders";
import { listRerenderedComponents } from "@dev/testing/listRerenderedComponents";
import { advanceTime, openTab, pressButton, pressControl, renderApp } from "@dev/testing/renderApp";

async function startCountdown() {
	const app = await renderApp({ now: "2027-03-01T10:00", hobbies: [buildHobby()] });
	await openTab("Focus");
	await pressButton("Start");
	return app;
}

async function subtractMinutes(minuteCount) {
	for (let pressCount = 0; pressCount < minuteCount / 5; pressCount++) {
		await pressButton("Subtract 5 minutes");
	}
}

function listNotificationTimes({ notifications }) {
	return notifications.listScheduled().map(({ fireAt }) => fireAt);
}

test("acceptance check 9: −5 on a running 25 min countdown shows 20 min and changes no session", async () => {
	const { store } = await startCountdown();
	const { sessions } = store.getState();

	await pressButton("Subtract 5 minutes");

	expect(screen.getByRole("timer")).toHaveTextContent("20:00");
	expect(store.getState().sessions).toBe(sessions);
});

test("−5 with 5 min remaining ends the countdown with its notification", async () => {
	const { services } = await startCountdown();
	jest.setSystemTime(new Date("2027-03-01T10:20"));

	await pressButton("Subtract 5 minutes");

	expect(screen.getByText("Time's up")).toBeOnTheScreen();
	expect(listNotificationTimes(services)).toEqual([new Date("2027-03-01T10:20")]);
});

describe("after −5 has ended a countdown that started at 30 min", () => {
	beforeEach(async () => {
		await renderApp();
		await openTab("Focus");
		await pressButton("Add 5 minutes");
		await pressButton("Start");
		await subtractMinutes(30);
	});

	test.each(["Reset", "Start"])("%s returns to 30 min", async (buttonName) => {
		await pressButton(buttonName);

		expect(screen.getByRole("timer")).toHaveTextContent("30:00");
	});
});

test("resuming an adjusted countdown does not change the length that Reset returns to", async () => {
	await startCountdown();
	await advanceTime(1000);
	await pressButton("Pause");
	await pressButton("Add 5 minutes");
	await pressButton("Start");

	await pressButton("Reset");

	expect(screen.getByRole("timer")).toHaveTextContent("25:00");
});

test("Reset undoes the adjustments of a countdown that has not started", async () => {
	await renderApp();
	await openTab("Focus");
	await subtractMinutes(10);

	await pressButton("Reset");

	expect(screen.getByRole("timer")).toHaveTextContent("25:00");
});

test("a countdown that is adjusted to 0 and back before its start is not paused", async () => {
	await renderApp();
	await openTab("Focus");
	await subtractMinutes(25);

	await pressButton("Add 5 minutes");

	expect(screen.getByText("Ready")).toBeOnTheScreen();
});

test("Reset stops the sound", async () => {
	await startCountdown();
	await pressControl("switch", "Rain");

	await pressButton("Reset");

	expect(screen.getByRole("switch", { name: "Rain" })).not.toBeChecked();
});

test("resetting the stopwatch keeps the sound of a running countdown", async () => {
	await startCountdown();
	await pressControl("switch", "Rain");
	await pressControl("radio", "Stopwatch");
	await pressButton("Start");

	await pressButton("Reset");

	expect(screen.getByRole("switch", { name: "Rain" })).toBeChecked();
});

test("an adjustment reschedules the notification", async () => {
	const { services } = await startCountdown();

	await pressButton("Add 5 minutes");

	expect(listNotificationTimes(services)).toEqual([new Date("2027-03-01T10:30")]);
});

test("a pause cancels the notification", async () => {
	const { services } = await startCountdown();

	await pressButton("Pause");

	expect(listNotificationTimes(services)).toEqual([]);
});

test("a running countdown survives a restart", async () => {
	const { restartApp } = await startCountdown();

	await restartApp("2027-03-01T10:07");
	await openTab("Focus");

	expect(screen.getByRole("timer")).toHaveTextContent("18:00");
});

test("a restart schedules a running countdown's notification again", async () => {
	const { restartApp } = await startCountdown();

	const { services } = await restartApp("2027-03-01T10:07");

	expect(listNotificationTimes(services)).toEqual([new Date("2027-03-01T10:25")]);
});

test("a playback report after the deadline stops the sound while JS timers are suspended", async () => {
	const { services } = await startCountdown();
	await pressControl("switch", "Piano");
	jest.setSystemTime(new Date("2027-03-01T10:25"));

	await act(async () => services.ambientOutput.emitStatus(true));

	expect(screen.getByRole("switch", { name: "Piano" })).not.toBeChecked();
});

test("the stopwatch can be adjusted while it runs", async () => {
	await startCountdown();
	await pressControl("radio", "Stopwatch");
	await pressButton("Start");

	await pressButton("Add 5 minutes");
	await advanceTime(3000);

	expect(screen.getByRole("timer")).toHaveTextContent("5:03");
});

test("a running countdown renders its digits and ring, and no control", async () => {
	await startCountdown();
	await advanceTime(3000);

	const names = await listRerenderedComponents(() => advanceTime(1000));

	expect(names).toEqual(expect.arrayContaining(["ClockText", "Circle"]));
	expect(names).not.toContain("Touchable");
});
