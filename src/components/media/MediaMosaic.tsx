import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getText } from "@/i18n/getText";
import type { StoredMedia } from "@/store/storedRecords";
import { FIXED_COLORS } from "@/theme/colors";
import { RADIUS, SPACING } from "@/theme/metrics";
import AppText from "../AppText";
import MediaThumbnail from "./MediaThumbnail";

const MAX_TILE_COUNT = 3;
const TILE_GAP = 6;

type Props = {
	/** Voice memos are left out. */
	media: readonly StoredMedia[];
	/** Makes the viewer page through this hobby's media, and not only the session's. */
	hobbyId?: string;
	aspectRatio?: number;
};

/** One photo or video at full width, two side by side, or a large one beside two small ones. */
export default function MediaMosaic({ media, hobbyId, aspectRatio = 2 }: Props): ReactNode {
	const visualMedia = media.filter(({ kind }) => kind !== "audio");
	const hiddenCount = visualMedia.length - MAX_TILE_COUNT;
	const [mainTile, ...sideTiles] = visualMedia
		.slice(0, MAX_TILE_COUNT)
		.map((item) => (
			<MediaThumbnail
				key={item.id}
				media={item}
				hobbyId={hobbyId}
				isSquare={false}
				style={styles.tile}
			/>
		));
	if (!mainTile) {
		return null;
	}

	return (
		<View style={[styles.mosaic, { aspectRatio }]}>
			<View style={sideTiles.length > 1 ? styles.wideColumn : styles.column}>{mainTile}</View>
			{sideTiles.length > 0 && <View style={styles.column}>{sideTiles}</View>}
			{hiddenCount > 0 && (
				<View style={styles.hiddenCount}>
					<AppText
						aria-label={getText("media.hiddenCountLabel", { count: hiddenCount })}
						variant="captionStrong"
						isCompact
						style={styles.hiddenCountText}
					>
						+{hiddenCount}
					</AppText>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	mosaic: { flexDirection: "row", gap: TILE_GAP, width: "100%" },
	column: { flex: 1, gap: TILE_GAP },
	wideColumn: { flex: 2 },
	tile: { flex: 1 },
	hiddenCount: {
		position: "absolute",
		right: SPACING.xs,
		bottom: SPACING.xs,
		paddingHorizontal: SPACING.sm,
		paddingVertical: 2,
		borderRadius: RADIUS.full,
		backgroundColor: FIXED_COLORS.scrim,
		pointerEvents: "none",
	},
	hiddenCountText: { color: FIXED_COLORS.white },
});
