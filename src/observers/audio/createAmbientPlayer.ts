import { createStore, type StoreApi } from "zustand/vanilla";
import type { AmbientOutput, TrackId } from "@/services/audio";
import type { ReportError } from "@/services/system";
import type { Preferences } from "@/settings/preferenceStore";
import { createTrackFader } from "./createTrackFader";

type AmbientState = {
	selectedTrackId: TrackId | null;
	/** True while a call, the lock screen's controls or unplugged headphones have paused playback. */
	isInterrupted: boolean;
};

export type AmbientPlayer = StoreApi<AmbientState> & {
	/** Plays `trackId` in place of any other track. Null stops the sound. */
	selectTrack: (trackId: TrackId | null) => void;
	/** Stops the sound if the shouldStopSound preference is set. */
	stopIfPreferred: () => void;
	/** Silences the sound for a recording or playback, and returns the function that resumes it. */
	suspendSound: () => () => void;
};

export function createAmbientPlayer(
	output: AmbientOutput,
	preferences: StoreApi<Preferences>,
	reportError: ReportError,
): AmbientPlayer {
	const store = createStore<AmbientState>(() => ({ selectedTrackId: null, isInterrupted: false }));
	const fader = createTrackFader(output, () => preferences.getState().volume, handlePlaybackError);
	let suspensionCount = 0;
	let wasPlaying = false;

	function handlePlaybackError(error: unknown): void {
		store.setState({ selectedTrackId: null });
		reportError(error);
	}

	function selectTrack(selectedTrackId: TrackId | null): void {
		if (store.getState().isInterrupted) {
			fader.stopImmediately();
		}
		store.setState({ selectedTrackId, isInterrupted: false });
		fader.fadeToTrack(suspensionCount === 0 ? selectedTrackId : null);
	}

	function stopIfPreferred(): void {
		if (preferences.getState().shouldStopSound) {
			selectTrack(null);
		}
	}

	function suspendSound(): () => void {
		suspensionCount += 1;
		fader.stopImmediately();
		return () => {
			suspensionCount -= 1;
			const { selectedTrackId, isInterrupted } = store.getState();
			selectTrack(isInterrupted ? null : selectedTrackId);
		};
	}

	preferences.subscribe(fader.updateOutput);
	output.subscribeToStatus((isPlaying) => {
		if (isPlaying !== wasPlaying && fader.isFadeComplete()) {
			store.setState({ isInterrupted: !isPlaying });
		}
		wasPlaying = isPlaying;
		// Android suspends JS timers in the background, so a fade there advances on status events.
		if (isPlaying && !fader.isFadeComplete()) {
			fader.updateOutput();
		}
	});

	return { ...store, selectTrack, stopIfPreferred, suspendSound };
}
