import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { formatClock } from "@/i18n/formatDuration";
import type { StoredMedia } from "@/store/storedRecords";
import { SPACING } from "@/theme/metrics";
import Touchable from "../Touchable";
import { formatMediaLabel, getUploadBadge } from "./mediaLabels";
import MediaPreview from "./MediaPreview";
import OverlayLabel from "./OverlayLabel";
import { useOpenViewer } from "./useOpenViewer";

type Props = {
	media: StoredMedia;
	/** Makes the viewer page through this hobby's media, and not only the session's. */
	hobbyId?: string;
	hasLabels?: boolean;
	/** If false, `style` must set the height too. */
	isSquare?: boolean;
	style: StyleProp<ViewStyle>;
};

/** A preview with its duration and upload badge, which opens the viewer. */
export default function MediaThumbnail({
	media,
	hobbyId,
	hasLabels = true,
	isSquare = true,
	style,
}: Props): ReactNode {
	const openViewer = useOpenViewer(hobbyId);
	const uploadBadge = getUploadBadge(media);

	return (
		<Touchable
			aria-label={formatMediaLabel(media)}
			onPress={() => openViewer(media)}
			style={[isSquare && styles.square, style]}
		>
			<MediaPreview media={media} style={StyleSheet.absoluteFill}>
				{hasLabels && (
					<View style={styles.labels}>
						<View>{uploadBadge && <OverlayLabel {...uploadBadge} />}</View>
						{media.durationSec !== null && (
							<OverlayLabel icon="play" text={formatClock(media.durationSec)} />
						)}
					</View>
				)}
			</MediaPreview>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	square: { aspectRatio: 1 },
	labels: { ...StyleSheet.absoluteFill, justifyContent: "space-between", padding: SPACING.xs },
});
