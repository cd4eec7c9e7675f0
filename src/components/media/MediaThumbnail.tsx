import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { getFilter } from "@/domain/media/filters";
import { useMediaUri } from "@/hooks/useMediaUri";
import { useUserRuntime } from "@/hooks/useUserStore";
import { formatClock } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import type { StoredMedia } from "@/store/storedRecords";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACING } from "@/theme/metrics";
import Icon from "../Icon";
import Touchable from "../Touchable";
import FilteredView from "./FilteredView";
import OverlayLabel from "./OverlayLabel";

const KIND_ICONS = { photo: "image-outline", video: "videocam-outline", audio: "mic" } as const;

type Props = {
	media: StoredMedia;
	/** Makes the viewer page through this hobby's media, and not only the session's. */
	hobbyId?: string;
	hasLabels?: boolean;
	style: StyleProp<ViewStyle>;
};

export default function MediaThumbnail({
	media,
	hobbyId,
	hasLabels = true,
	style,
}: Props): ReactNode {
	const styles = useStyles();
	const navigation = useNavigation();
	const { id, sessionId, kind } = media;
	// A video can be a gigabyte, so it is downloaded only when the user opens it.
	const hasImage = kind === "photo" || (kind === "video" && media.localPath !== null);
	const { uri } = useMediaUri(useUserRuntime().mediaTransfer.loadThumbnail, hasImage ? id : null);
	const duration = media.durationSec === null ? null : formatClock(media.durationSec);
	const isRefused = media.syncError !== undefined;
	const uploadStatus =
		media.uploadState === "uploaded"
			? null
			: getText(isRefused ? "media.refused" : "media.pending");

	return (
		<Touchable
			aria-label={[getText(`media.kinds.${kind}`), duration, uploadStatus]
				.filter(Boolean)
				.join(", ")}
			onPress={() => navigation.navigate("MediaViewer", { mediaId: id, sessionId, hobbyId })}
			style={[styles.tile, kind === "audio" && styles.audioTile, style]}
		>
			<Icon name={KIND_ICONS[kind]} size={28} color={kind === "audio" ? "primary" : "textMuted"} />
			{uri !== null && (
				<FilteredView filter={getFilter(media.filterId)} style={StyleSheet.absoluteFill}>
					<Image source={uri} cachePolicy="memory" style={StyleSheet.absoluteFill} />
				</FilteredView>
			)}
			{hasLabels && (
				<View style={styles.labels}>
					<View>
						{uploadStatus !== null && (
							<OverlayLabel
								icon={isRefused ? "alert-circle" : "cloud-upload-outline"}
								text={uploadStatus}
							/>
						)}
					</View>
					{duration !== null && <OverlayLabel icon="play" text={duration} />}
				</View>
			)}
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	tile: {
		alignItems: "center",
		justifyContent: "center",
		aspectRatio: 1,
		overflow: "hidden",
		borderRadius: RADIUS.field,
		backgroundColor: colors.fill,
	},
	audioTile: { backgroundColor: colors.primaryContainer },
	labels: { ...StyleSheet.absoluteFill, justifyContent: "space-between", padding: SPACING.xs },
}));
