import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from "expo-audio";
import attempt from "lodash/attempt";
import { useEffect } from "react";
import type { Playback } from "@/services/media";
import { PLAYBACK_MODE } from "./audioModes";

export function useAudioPlayback(uri: string): Playback {
	const player = useAudioPlayer(uri, { updateInterval: 250 });
	const { playing, currentTime, duration, didJustFinish } = useAudioPlayerStatus(player);

	useEffect(() => {
		void setAudioModeAsync(PLAYBACK_MODE);
	}, []);

	useEffect(() => {
		// A finished player stays at its end, where play does nothing.
		if (didJustFinish) {
			player.pause();
			void player.seekTo(0);
		}
	}, [didJustFinish, player]);

	return {
		isPlaying: playing,
		positionSec: currentTime,
		durationSec: duration,
		// During a call, play throws on iOS and the memo stays paused.
		togglePlayback: () => (playing ? player.pause() : attempt(() => player.play())),
		seekTo: (positionSec) => void player.seekTo(positionSec),
	};
}
