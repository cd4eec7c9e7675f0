import { createStore } from "zustand/vanilla";
import { createFakeAmbientOutput } from "@dev/fakes/createFakeAmbientOutput";
import { createAmbientPlayer } from "./createAmbientPlayer";

const FADE_MS = 700;

function startRain(elapsedMs = FADE_MS + 50) {
	jest.useFakeTimers();
	const output = createFakeAmbientOutput();
	const preferences = createStore(() => ({ volume: 0.8, shouldStopSound: true }));
	const player = createAmbientPlayer(output, preferences);
	player.selectTrack("rain");
	output.emitStatus(true);
	jest.advanceTimersByTime(elapsedMs);
	return { output, preferences, player };
}

test("a track fades in", () => {
	expect(startRain(FADE_MS / 2).output.volume).toBeCloseTo(0.4);
});

test("a second track starts only when the first has faded out", () => {
	const { output, player } = startRain();

	player.selectTrack("piano");

	jest.advanceTimersByTime(FADE_MS / 2);
	expect(output).toMatchObject({ trackId: "rain", volume: expect.closeTo(0.4) });
	jest.runAllTimers();
	expect(output).toMatchObject({ trackId: "piano", volume: 0.8 });
});

test("a volume change applies during playback", () => {
	const { output, preferences } = startRain();

	preferences.setState({ volume: 0.2 });

	expect(output.volume).toBe(0.2);
});

test("a fade-out finishes on playback reports while JS timers are suspended", () => {
	const { output, player } = startRain();
	player.selectTrack(null);
	jest.spyOn(performance, "now").mockReturnValue(performance.now() + FADE_MS);

	output.emitStatus(true);

	expect(output.trackId).toBeNull();
});

test("a suspension silences the track at once and ends by resuming it", () => {
	const { output, player } = startRain();

	const resumeSound = player.suspendSound();
	output.emitStatus(false);
	expect(output.trackId).toBeNull();

	resumeSound();
	expect(output.trackId).toBe("rain");
});

test("a track that the system refuses to play is deselected", () => {
	const { output, player } = startRain();
	jest.spyOn(output, "playTrack").mockImplementation(() => {
		throw new Error("a call is in progress");
	});

	player.selectTrack("piano");
	jest.runAllTimers();

	expect(player.getState().selectedTrackId).toBeNull();
});

test("a track that the system paused restarts when it is selected again", () => {
	const { output, player } = startRain();
	output.emitStatus(false);
	const playTrack = jest.spyOn(output, "playTrack");

	player.selectTrack("rain");

	expect(playTrack).toHaveBeenCalledWith("rain", "Rain");
});
