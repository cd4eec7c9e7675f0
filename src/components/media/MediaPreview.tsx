import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { getFilter } from "@/domain/media/filters";
import { useMediaUri } from "@/hooks/useMediaUri";
import { useUserRuntime } from "@/hooks/useUserStore";
import type { StoredMedia } from "@/store/storedRecords";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS } from "@/theme/metrics";
import Icon from "../Icon";
import FilteredView from "./FilteredView";

const KIND_ICONS = { photo: "image-outline", video: "videocam-outline", audio: "mic" } as const;

type Props = {
	media: StoredMedia;
	/** Sets the width and the height. The image is cropped to fill them. */
	style: StyleProp<ViewStyle>;
	/** Drawn over the image. */
	children?: ReactNode;
};

/** The thumbnail image of `media`, or the icon of its kind while it has none. */
export default function MediaPreview({ media, style, children }: Props): ReactNode {
	const styles = useStyles();
	const { loadThumbnail } = useUserRuntime().mediaTransfer;
	const { id, kind } = media;
	// A video can be a gigabyte, so it is downloaded only when the user opens it.
	const hasImage = kind === "photo" || (kind === "video" && media.localPath !== null);
	const { uri } = useMediaUri(loadThumbnail, hasImage ? id : null);

	return (
		<View style={[styles.tile, kind === "audio" && styles.audioTile, style]}>
			<Icon name={KIND_ICONS[kind]} size={24} color={kind === "audio" ? "primary" : "textMuted"} />
			{uri !== null && (
				<FilteredView filter={getFilter(media.filterId)} style={StyleSheet.absoluteFill}>
					<Image
						testID="thumbnail-image"
						source={uri}
						cachePolicy="memory"
						style={StyleSheet.absoluteFill}
					/>
				</FilteredView>
			)}
			{children}
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	tile: {
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: RADIUS.field,
		backgroundColor: colors.fill,
	},
	audioTile: { backgroundColor: colors.primaryContainer },
}));
