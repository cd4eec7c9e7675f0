import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import MediaPreview from "@/components/media/MediaPreview";
import OverlayLabel from "@/components/media/OverlayLabel";
import { formatDate } from "@/i18n/formatDate";
import type { DatedMedia } from "@/store/selectors/gallerySelectors";
import { SPACING } from "@/theme/metrics";

type Props = DatedMedia;

export default function DatedPhotoTile({ media, date }: Props): ReactNode {
	return (
		<MediaPreview media={media} style={styles.tile}>
			<View style={styles.label}>
				<OverlayLabel text={formatDate(date, "dayMonthAndYear")} />
			</View>
		</MediaPreview>
	);
}

const styles = StyleSheet.create({
	tile: { flex: 1, aspectRatio: 7 / 6 },
	label: { position: "absolute", left: SPACING.sm, right: SPACING.sm, bottom: SPACING.sm },
});
