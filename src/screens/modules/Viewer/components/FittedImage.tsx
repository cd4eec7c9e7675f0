import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { fitContainer, type Size } from "react-native-zoom-toolkit";
import FilteredView from "@/components/media/FilteredView";
import { getFilter } from "@/domain/media/filters";
import { useMediaUri } from "@/hooks/useMediaUri";
import { useUserRuntime } from "@/hooks/useUserStore";
import type { StoredMedia } from "@/store/storedRecords";

type Props = {
	media: StoredMedia;
	containerSize: Size<number>;
	/** Drawn over the image and under its filter. */
	children?: ReactNode;
};

/** A photo, or a video's first frame, at the largest size that fits `containerSize`. */
export default function FittedImage({ media, containerSize, children }: Props): ReactNode {
	const { loadFile, loadThumbnail } = useUserRuntime().mediaTransfer;
	const { uri } = useMediaUri(media.kind === "photo" ? loadFile : loadThumbnail, media.id);
	const [aspectRatio, setAspectRatio] = useState<number | null>(null);
	const { width, height } =
		aspectRatio === null ? containerSize : fitContainer(aspectRatio, containerSize);

	return (
		<FilteredView filter={getFilter(media.filterId)} style={{ width, height }}>
			{uri !== null && (
				<Image
					testID="fitted-image"
					source={uri}
					cachePolicy="memory"
					contentFit="contain"
					// A zoom needs the full resolution.
					allowDownscaling={false}
					onLoad={({ source }) => setAspectRatio(source.width / source.height)}
					style={StyleSheet.absoluteFill}
				/>
			)}
			{children}
		</FilteredView>
	);
}
