import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Size } from "react-native-zoom-toolkit";
import { useServices } from "@/hooks/useRuntime";
import type { StoredMedia } from "@/store/storedRecords";
import FittedImage from "./FittedImage";
import PlaybackControls from "./PlaybackControls";

type Props = { media: StoredMedia; uri: string; pageSize: Size<number> };

export default function VideoPlayer({ media, uri, pageSize }: Props): ReactNode {
	const { useVideoPlayback } = useServices();
	const playback = useVideoPlayback(uri);

	// The first frame has the video's shape with its rotation applied, which the filter must match.
	return (
		<>
			<View style={styles.picture}>
				<FittedImage media={media} containerSize={pageSize}>
					<View style={StyleSheet.absoluteFill}>{playback.view}</View>
				</FittedImage>
			</View>
			<PlaybackControls playback={playback} />
		</>
	);
}

const styles = StyleSheet.create({
	picture: { alignItems: "center", pointerEvents: "none" },
});
