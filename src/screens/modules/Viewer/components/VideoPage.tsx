import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import FilteredView from "@/components/media/FilteredView";
import FittedFrame from "@/components/media/FittedFrame";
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
	// The filter must cover the picture only. A thumbnail has its shape with the rotation applied.
	const [aspectRatio, setAspectRatio] = useState(9 / 16);

	return (
		<>
			<FittedFrame aspectRatio={aspectRatio}>
				<FilteredView filter={getFilter(media.filterId)} style={StyleSheet.absoluteFill}>
					<Image
						cachePolicy="memory"
						source={thumbnailUri}
						onLoad={({ source }) => setAspectRatio(source.width / source.height)}
						style={StyleSheet.absoluteFill}
					/>
					<View style={StyleSheet.absoluteFill}>{playback.view}</View>
				</FilteredView>
			</FittedFrame>
			<PlaybackControls playback={playback} />
		</>
	);
}
