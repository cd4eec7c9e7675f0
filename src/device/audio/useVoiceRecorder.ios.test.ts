import { renderHook } from "@testing-library/react-native";
import nativeAudio from "@dev/testing/fakeNativeAudio";
import { useVoiceRecorder } from "./useVoiceRecorder";

jest.mock("expo-audio/build/AudioModule", () => jest.requireActual("@dev/testing/fakeNativeAudio"));

async function startRecording() {
	const recorder = renderHook(() => useVoiceRecorder(jest.fn())).result.current;
	await recorder.startRecording();
	return recorder;
}

function getAudioMode() {
	return nativeAudio.setAudioModeAsync.mock.lastCall[0];
}

test("the audio session allows recording during a voice memo", async () => {
	await startRecording();

	expect(getAudioMode().allowsRecording).toBe(true);
});

test("the audio session returns to playback after a voice memo", async () => {
	const recorder = await startRecording();

	await recorder.stopRecording();

	expect(getAudioMode().allowsRecording).toBe(false);
});
