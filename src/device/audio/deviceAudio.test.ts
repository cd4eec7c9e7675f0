import { renderHook } from "@testing-library/react-native";
import * as Audio from "expo-audio";
import { createAmbientOutput } from "./createAmbientOutput";
import { useVoiceRecorder } from "./useVoiceRecorder";

jest.mock("expo-audio", () => ({
	...jest.requireActual("expo-audio/build/RecordingConstants"),
	createAudioPlayer: jest.fn(),
	setAudioModeAsync: jest.fn(),
	useAudioRecorder: jest.fn(),
	useAudioRecorderState: () => ({ durationMillis: 48_000, metering: -11 }),
}));

function getAudioMode() {
	return Audio.setAudioModeAsync.mock.lastCall[0];
}

test("an ambient track loops with what both platforms need to play on while locked", () => {
	const player = { addListener() {}, replace() {}, play() {}, setActiveForLockScreen: jest.fn() };
	Audio.createAudioPlayer.mockReturnValue(player);

	createAmbientOutput().playTrack("rain", "Rain");

	expect(player.loop).toBe(true);
	expect(player.setActiveForLockScreen).toHaveBeenCalledWith(
		true,
		{ title: "Rain", artist: "Whittle" },
		{ isLiveStream: true },
	);
	expect(getAudioMode()).toMatchObject({
		shouldPlayInBackground: true,
		interruptionMode: "doNotMix",
	});
});

test("the audio session allows recording only during a voice memo", async () => {
	Audio.useAudioRecorder.mockReturnValue({
		uri: "file:///memo.m4a",
		prepareToRecordAsync() {},
		record() {},
		stop() {},
	});
	const recorder = renderHook(useVoiceRecorder).result.current;

	await recorder.startRecording();
	expect(getAudioMode().allowsRecording).toBe(true);

	await recorder.stopRecording();
	expect(getAudioMode().allowsRecording).toBe(false);
});
