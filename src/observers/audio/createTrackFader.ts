import clamp from "lodash/clamp";
import { getText } from "@/i18n/getText";
import type { AmbientOutput, TrackId } from "@/services/audio";

const FADE_DURATION_MS = 700;
const FADE_STEP_MS = 35;

export type TrackFader = {
	/** Fades out the playing track, then fades in `trackId`, unless that is null. */
	fadeToTrack: (trackId: TrackId | null) => void;
	stopImmediately: () => void;
	/** Reports whether a track has fully faded in and is not fading out. */
	isFadeComplete: () => boolean;
	/** Applies the current volume and the progress of any fade. */
	updateOutput: () => void;
};

/** The gain changes with the elapsed time, so a fade finishes at any rate of `updateOutput` calls. */
export function createTrackFader(
	output: AmbientOutput,
	getVolume: () => number,
	onPlaybackError: (error: unknown) => void,
): TrackFader {
	let playingTrackId: TrackId | null = null;
	let targetTrackId: TrackId | null = null;
	let gain = 0;
	let lastUpdateMs = 0;
	let timeout: ReturnType<typeof setTimeout> | undefined;

	function isFadeComplete(): boolean {
		return gain === 1 && playingTrackId === targetTrackId;
	}

	function switchToTarget(): void {
		playingTrackId = targetTrackId;
		if (playingTrackId === null) {
			output.stopPlayback();
			return;
		}
		try {
			output.playTrack(playingTrackId, getText(`sounds.tracks.${playingTrackId}`));
		} catch (error) {
			playingTrackId = null;
			targetTrackId = null;
			onPlaybackError(error);
		}
	}

	function updateOutput(): void {
		const step = (performance.now() - lastUpdateMs) / FADE_DURATION_MS;
		lastUpdateMs = performance.now();
		const isFadingIn = playingTrackId !== null && playingTrackId === targetTrackId;
		gain = clamp(isFadingIn ? gain + step : gain - step, 0, 1);
		output.setVolume(gain * getVolume());
		if (gain === 0 && playingTrackId !== targetTrackId) {
			switchToTarget();
		}

		clearTimeout(timeout);
		if (playingTrackId !== null && !isFadeComplete()) {
			timeout = setTimeout(updateOutput, FADE_STEP_MS);
		}
	}

	function fadeToTrack(trackId: TrackId | null): void {
		targetTrackId = trackId;
		lastUpdateMs = performance.now();
		updateOutput();
	}

	function stopImmediately(): void {
		gain = 0;
		fadeToTrack(null);
	}

	return { fadeToTrack, stopImmediately, isFadeComplete, updateOutput };
}
