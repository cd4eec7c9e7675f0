import { act, renderHook } from "@testing-library/react-native";
import { InjectedError } from "@dev/fakes/InjectedError";
import { createdPlayers as audioPlayers } from "@dev/testing/fakeNativeAudio";
import { createdPlayers as videoPlayers } from "@dev/testing/fakeNativeVideo";
import { useAudioPlayback } from "../audio/useAudioPlayback";
import { useVideoPlayback } from "./useVideoPlayback";

jest.mock("expo-audio/build/AudioModule", () => jest.requireActual("@dev/testing/fakeNativeAudio"));
jest.mock("expo-video/build/NativeVideoModule", () =>
	jest.requireActual("@dev/testing/fakeNativeVideo"),
);
jest.mock("../reportError", () => jest.requireActual("@dev/testing/reportedErrors"));

function renderPlayback(usePlayback) {
	return renderHook(() => usePlayback("file:///documents/media")).result;
}

describe.each([
	["useAudioPlayback", useAudioPlayback],
	["useVideoPlayback", useVideoPlayback],
])("%s", (_name, usePlayback) => {
	test("plays after one toggle", () => {
		const playback = renderPlayback(usePlayback);

		act(() => playback.current.togglePlayback());

		expect(playback.current.isPlaying).toBe(true);
	});

	test("pauses after a second toggle", () => {
		const playback = renderPlayback(usePlayback);
		act(() => playback.current.togglePlayback());

		act(() => playback.current.togglePlayback());

		expect(playback.current.isPlaying).toBe(false);
	});

	test("seeks to an absolute position", () => {
		const playback = renderPlayback(usePlayback);
		act(() => playback.current.seekTo(20));

		act(() => playback.current.seekTo(5));

		expect(playback.current.positionSec).toBe(5);
	});
});

test("a finished voice memo returns to its start", () => {
	const playback = renderPlayback(useAudioPlayback);

	act(() => audioPlayers.at(-1).updateStatus({ currentTime: 48, didJustFinish: true }));

	expect(playback.current).toMatchObject({ isPlaying: false, positionSec: 0 });
});

test("a voice memo stays paused when the system refuses playback", () => {
	const playback = renderPlayback(useAudioPlayback);
	jest.spyOn(audioPlayers.at(-1), "play").mockImplementation(() => {
		throw new InjectedError("a call is in progress");
	});

	act(() => playback.current.togglePlayback());

	expect(playback.current.isPlaying).toBe(false);
});

test("an audio decoding error sets hasFailed", () => {
	const playback = renderPlayback(useAudioPlayback);

	act(() => audioPlayers.at(-1).updateStatus({ error: "Source error" }));

	expect(playback.current.hasFailed).toBe(true);
});

test("a video decoding error sets hasFailed", () => {
	const playback = renderPlayback(useVideoPlayback);

	act(() => videoPlayers.at(-1).emit("statusChange", { status: "error" }));

	expect(playback.current.hasFailed).toBe(true);
});
