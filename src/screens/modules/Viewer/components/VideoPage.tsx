import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import FilteredView from "@/components/media/FilteredView";
import { getFilter } from "@/domain/media/filters";
import { useMediaUri } from "@/hooks/useMediaUri";
import { useServices } from "@/hooks/useRuntime";
import { useUserRuntime } from "@/hooks/useUserStore";
import type { StoredMedia } from "@/store/storedRecords";
import PlaybackControls from "./PlaybackControls";

type Props = { media: StoredMedia; uri: string };

export default function VideoPage({ media, uri }: Props): ReactNode {
	const { useVideoPlayback } = useServices();
	const playback = useVideoPlayback(uri);
	const thumbnailUri = useMediaUri(useUserRuntime().mediaTransfer.loadThumbnail, media.id).uri;
	const [aspectRatio, setAspectRatio] = useState(9 / 16);
	const [area, setArea] = useState({ width: 0, height: 0 });

	// The filter must cover the picture only. A thumbnail has its shape with the rotation applied.
	const width = Math.min(area.width, area.height * aspectRatio);
	return (
		<>
			<View onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)} style={styles.area}>
				<FilteredView filter={getFilter(media.filterId)} style={{ width, aspectRatio }}>
					<Image
						cachePolicy="memory"
						source={thumbnailUri}
						onLoad={({ source }) => setAspectRatio(source.width / source.height)}
						style={StyleSheet.absoluteFill}
					/>
					<View style={StyleSheet.absoluteFill}>{playback.view}</View>
				</FilteredView>
			</View>
			<PlaybackControls playback={playback} />
		</>
	);
}

const styles = StyleSheet.create({
	area: { flex: 1, alignItems: "center", justifyContent: "center" },
});
