import { createStore } from "zustand/vanilla";
import { createFakeAmbientOutput } from "@dev/fakes/createFakeAmbientOutput";
import { InjectedError } from "@dev/fakes/InjectedError";
import { reportError, takeReportedErrors } from "@dev/testing/reportedErrors";
import { createAmbientPlayer } from "./createAmbientPlayer";

const FADE_MS = 700;

function startRain(elapsedMs = FADE_MS + 50) {
	jest.useFakeTimers();
	const output = createFakeAmbientOutput();
	const preferences = createStore(() => ({ volume: 0.8, shouldStopSound: true }));
	const player = createAmbientPlayer(output, preferences, reportError);
	player.selectTrack("rain");
	output.emitStatus(true);
	jest.advanceTimersByTime(elapsedMs);
	return { output, preferences, player };
}

test("a track fades in", () => {
	expect(startRain(FADE_MS / 2).output.volume).toBeCloseTo(0.4);
});

test("a track fades out when another one is selected", () => {
	const { output, player } = startRain();

	player.selectTrack("piano");
	jest.advanceTimersByTime(FADE_MS / 2);

	expect(output).toMatchObject({ trackId: "rain", volume: expect.closeTo(0.4) });
});

test("the selected track plays after the fade", () => {
	const { output, player } = startRain();

	player.selectTrack("piano");
	jest.runAllTimers();

	expect(output).toMatchObject({ trackId: "piano", volume: 0.8 });
});

test("a volume change applies during playback", () => {
	const { output, preferences } = startRain();

	preferences.setState({ volume: 0.2 });

	expect(output.volume).toBe(0.2);
});

test("a fade-out finishes on status events while JS timers are suspended", () => {
	const { output, player } = startRain();
	player.selectTrack(null);
	jest.spyOn(performance, "now").mockReturnValue(performance.now() + FADE_MS);

	output.emitStatus(true);

	expect(output.trackId).toBeNull();
});

test("suspendSound stops the track without a fade", () => {
	const { output, player } = startRain();

	player.suspendSound();

	expect(output.trackId).toBeNull();
});

test("the track resumes after a suspension", () => {
	const { output, player } = startRain();
	const resumeSound = player.suspendSound();
	output.emitStatus(false);

	resumeSound();

	expect(output.trackId).toBe("rain");
});

describe("when playTrack throws", () => {
	const error = new InjectedError("a call is in progress");

	function selectFailingTrack() {
		const { output, player } = startRain();
		jest.spyOn(output, "playTrack").mockImplementation(() => {
			throw error;
		});
		player.selectTrack("piano");
		jest.runAllTimers();
		return player;
	}

	test("the track is deselected", () => {
		expect(selectFailingTrack().getState().selectedTrackId).toBeNull();
	});

	test("the error is reported", () => {
		selectFailingTrack();

		expect(takeReportedErrors()).toEqual([error]);
	});
});

test("a track that the system paused restarts when it is selected again", () => {
	const { output, player } = startRain();
	output.emitStatus(false);
	const playTrack = jest.spyOn(output, "playTrack");

	player.selectTrack("rain");

	expect(playTrack).toHaveBeenCalledWith("rain", "Rain");
});
