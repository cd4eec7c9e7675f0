import * as Audio from "expo-audio";
import { createAmbientOutput } from "./createAmbientOutput";

jest.mock("expo-audio", () => ({
	createAudioPlayer: jest.fn(),
	setAudioModeAsync: jest.fn(async () => {}),
}));

function playRain() {
	const player = {
		addListener: jest.fn(),
		replace: jest.fn(),
		play: jest.fn(),
		pause: jest.fn(),
		setActiveForLockScreen: jest.fn(),
		updateLockScreenMetadata: jest.fn(),
		clearLockScreenControls: jest.fn(),
	};
	Audio.createAudioPlayer.mockReturnValue(player);
	const output = createAmbientOutput();
	output.playTrack("rain", "Rain");
	return { output, player };
}

test("a track loops", () => {
	expect(playRain().player.loop).toBe(true);
});

test("the audio mode allows playback while the phone is locked", () => {
	playRain();

	expect(Audio.setAudioModeAsync).toHaveBeenLastCalledWith(
		expect.objectContaining({ shouldPlayInBackground: true, interruptionMode: "doNotMix" }),
	);
});

test("the lock screen controls name the track", () => {
	expect(playRain().player.setActiveForLockScreen).toHaveBeenCalledWith(
		true,
		{ title: "Rain", artist: "Whittle" },
		{ isLiveStream: true },
	);
});

test("a change of track updates the controls without adding another headset handler", () => {
	const { output, player } = playRain();

	output.playTrack("piano", "Piano");

	expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(1);
	expect(player.updateLockScreenMetadata).toHaveBeenCalledWith({
		title: "Piano",
		artist: "Whittle",
	});
});

test("a track that starts after a stop activates the controls again", () => {
	const { output, player } = playRain();
	output.stopPlayback();

	output.playTrack("piano", "Piano");

	expect(player.setActiveForLockScreen).toHaveBeenCalledTimes(2);
});
