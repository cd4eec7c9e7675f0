import { act } from "@testing-library/react-native";
import { AppState } from "react-native";
import { buildSessionUrl } from "@/domain/links";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";
import { buildHobby, buildSession } from "@dev/testing/builders";
import { createTestServices } from "@dev/testing/createTestServices";
import { advanceTime, pressButton, renderApp } from "@dev/testing/renderApp";
import { useVoiceRecorder } from "./useVoiceRecorder";

jest.mock("expo-audio/build/AudioModule", () => jest.requireActual("@dev/testing/fakeNativeAudio"));

const SESSION_ID = buildSession("2027-03-01").id;

async function startRecording() {
	AppState.addEventListener.mockClear();
	const app = await renderApp({
		services: { ...createTestServices(), useVoiceRecorder },
		hobbies: [buildHobby()],
		launchUrl: buildSessionUrl(SESSION_ID),
	});
	await pressButton("Voice memo");
	await pressButton("Start recording");
	return app;
}

async function changeAppState(status) {
	const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
	act(() => listeners.forEach((listener) => listener(status)));
	await advanceTime(0);
}

test("a voice memo survives a kill in the background", async () => {
	const { restartApp } = await startRecording();

	await changeAppState("background");
	const { store } = await restartApp();

	expect(selectSessionMedia(store.getState(), SESSION_ID)).toMatchObject([
		{ kind: "audio", durationSec: 48 },
	]);
});

test("a voice memo is not stopped while the app is only inactive, as under Control Centre", async () => {
	const { store } = await startRecording();

	await changeAppState("inactive");

	expect(selectSessionMedia(store.getState(), SESSION_ID)).toEqual([]);
});
