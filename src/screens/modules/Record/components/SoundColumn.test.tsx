import { act } from "@testing-library/react-native";
import { buildHobby, buildSession } from "@dev/testing/builders";
import { openMonday, openSheet } from "@dev/testing/openRecordSheet";
import { advanceTime, openTab, pressButton, pressControl, renderApp } from "@dev/testing/renderApp";

const FADE_OUT_MS = 2000;

async function closeSheet({ runtime }, { shouldStopSound }) {
	act(() => void runtime.preferences.setState({ shouldStopSound }));
	await pressButton("Close");
	await advanceTime(FADE_OUT_MS);
}

test.each([
	[true, null],
	[false, "rain"],
])("closing with shouldStopSound %p leaves the track %p", async (shouldStopSound, expected) => {
	const app = await openMonday();
	await pressControl("switch", "Rain");

	await closeSheet(app, { shouldStopSound });

	expect(app.services.ambientOutput.trackId).toBe(expected);
});

test("closing a session does not stop the sound of a running Focus timer", async () => {
	const app = await renderApp({ hobbies: [buildHobby()] });
	await openTab("Focus");
	await pressControl("switch", "Rain");
	await pressButton("Start");
	await openSheet(app);

	await closeSheet(app, { shouldStopSound: true });

	expect(app.services.ambientOutput.trackId).toBe("rain");
});

test("closing last time's session does not stop the sound of the sheet beneath it", async () => {
	const app = await openMonday({ sessions: [buildSession("2027-02-26", { note: "Scales" })] });
	await pressControl("switch", "Rain");
	await pressButton(/^Last time/);

	await closeSheet(app, { shouldStopSound: true });

	expect(app.services.ambientOutput.trackId).toBe("rain");
});

test("opening the duration editor does not stop the sound", async () => {
	const { services } = await openMonday();
	await pressControl("switch", "Rain");

	await pressButton(/Tap the time/);
	await advanceTime(FADE_OUT_MS);

	expect(services.ambientOutput.trackId).toBe("rain");
});
