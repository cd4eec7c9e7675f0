import { useEvent } from "expo";
import { useVideoPlayer, VideoView } from "expo-video";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Playback } from "@/services/media";

const UPDATE_INTERVAL_SEC = 0.25;

export function useVideoPlayback(uri: string): Playback & { view: ReactNode } {
	const player = useVideoPlayer(uri, (newPlayer) => {
		newPlayer.loop = true;
		newPlayer.timeUpdateEventInterval = UPDATE_INTERVAL_SEC;
	});
	const { isPlaying } = useEvent(player, "playingChange", { isPlaying: player.playing });
	const positionSec = useEvent(player, "timeUpdate")?.currentTime ?? 0;
	const { status } = useEvent(player, "statusChange", { status: player.status });

	return {
		isPlaying,
		positionSec,
		durationSec: player.duration,
		hasFailed: status === "error",
		togglePlayback: () => (isPlaying ? player.pause() : player.play()),
		seekTo: (targetSec) => player.seekBy(targetSec - player.currentTime),
		// Android's default SurfaceView ignores the `grayscale` style of a filter.
		view: (
			<VideoView
				player={player}
				nativeControls={false}
				surfaceType="textureView"
				style={styles.video}
			/>
		),
	};
}

const styles = StyleSheet.create({
	video: { width: "100%", height: "100%" },
});
