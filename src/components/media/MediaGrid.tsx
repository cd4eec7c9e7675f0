import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { StoredMedia } from "@/store/storedRecords";
import { SPACING } from "@/theme/metrics";
import MediaThumbnail from "./MediaThumbnail";

export const GRID_COLUMN_COUNT = 3;

type Props = { media: readonly StoredMedia[]; hobbyId: string };

/** Rows of square thumbnails, each of which opens the viewer on the hobby's media. */
export default function MediaGrid({ media, hobbyId }: Props): ReactNode {
	return (
		<View style={styles.grid}>
			{media.map((item) => (
				<View key={item.id} style={styles.cell}>
					<MediaThumbnail media={item} hobbyId={hobbyId} style={styles.thumbnail} />
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
	// Just under 100% a row, because a rounding error above it wraps the row's last cell.
	cell: { width: `${99.99 / GRID_COLUMN_COUNT}%`, padding: SPACING.xs },
	thumbnail: { width: "100%" },
});
