import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import { useEffect } from "react";
import type { Playback } from "@/services/media";
import { reportError } from "../reportError";
import { PLAYBACK_MODE } from "./audioModes";

const UPDATE_INTERVAL_MS = 250;

export function useAudioPlayback(uri: string): Playback {
	const player = useAudioPlayer(uri, {
		updateInterval: UPDATE_INTERVAL_MS,
		// Otherwise iOS ends the audio session after a pause, just as the ambient sound resumes.
		keepAudioSessionActive: true,
	});
	const { playing, currentTime, duration, didJustFinish, error } = useAudioPlayerStatus(player);

	useEffect(() => {
		setAudioModeAsync(PLAYBACK_MODE).catch(reportError);
	}, []);

	useEffect(() => {
		// A finished player stays at its end, where play does nothing.
		if (didJustFinish) {
			player.pause();
			player.seekTo(0).catch(reportError);
		}
	}, [didJustFinish, player]);

	function startPlayback(): void {
		try {
			player.play();
		} catch (playError) {
			// iOS refuses playback during a call, and the player stays paused.
			reportError(playError);
		}
	}

	return {
		isPlaying: playing,
		positionSec: currentTime,
		durationSec: duration,
		hasFailed: Boolean(error),
		togglePlayback: () => (playing ? player.pause() : startPlayback()),
		seekTo: (positionSec) => void player.seekTo(positionSec).catch(reportError),
	};
}
