import type { ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";
import Animated, { type AnimatedStyle } from "react-native-reanimated";
import type { Size } from "react-native-zoom-toolkit";
import { useServices } from "@/hooks/useRuntime";
import type { StoredMedia } from "@/store/storedRecords";
import FittedImage from "./FittedImage";
import PlaybackControls from "./PlaybackControls";

export type PageProps = {
	media: StoredMedia;
	pageSize: Size<number>;
	/** Moves a view together with the visible page during a swipe. */
	scrollStyle: AnimatedStyle<ViewStyle>;
};

type Props = PageProps & { uri: string };

export default function VideoPlayer({ media, uri, pageSize, scrollStyle }: Props): ReactNode {
	const { useVideoPlayback } = useServices();
	const playback = useVideoPlayback(uri);

	// The first frame has the video's shape with its rotation applied, which the filter must match.
	return (
		<>
			<Animated.View style={[styles.picture, scrollStyle]}>
				<FittedImage media={media} containerSize={pageSize}>
					<View style={StyleSheet.absoluteFill}>{playback.view}</View>
				</FittedImage>
			</Animated.View>
			<PlaybackControls playback={playback} />
		</>
	);
}

const styles = StyleSheet.create({
	picture: {
		...StyleSheet.absoluteFill,
		alignItems: "center",
		justifyContent: "center",
		pointerEvents: "none",
	},
});
