import { type ReactNode, useState } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import AppText from "@/components/AppText";
import MediaPreview from "@/components/media/MediaPreview";
import Touchable from "@/components/Touchable";
import { formatDate } from "@/i18n/formatDate";
import type { DatedMedia } from "@/store/selectors/gallerySelectors";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACING } from "@/theme/metrics";

const ITEM_SIZE = 60;
const LABEL_WIDTH = 66;

type Props = {
	label: string;
	photos: readonly DatedMedia[];
	value: DatedMedia;
	onChange: (mediaId: string) => void;
};

/** A row of thumbnails that starts with `value` in view. */
export default function PhotoPicker({ label, photos, value, onChange }: Props): ReactNode {
	const styles = useStyles();
	const visibleCount = Math.floor((useWindowDimensions().width - LABEL_WIDTH) / ITEM_SIZE);
	const [initialIndex] = useState(Math.max(0, photos.indexOf(value) - visibleCount + 1));

	return (
		<View role="radiogroup" aria-label={label} style={styles.row}>
			<AppText aria-hidden variant="captionStrong" color="textMuted" isCompact style={styles.label}>
				{label}
			</AppText>
			<FlatList
				horizontal
				data={photos}
				extraData={value}
				keyExtractor={({ media }) => media.id}
				initialScrollIndex={initialIndex}
				initialNumToRender={visibleCount + 1}
				windowSize={3}
				showsHorizontalScrollIndicator={false}
				getItemLayout={(_data, index) => ({ index, length: ITEM_SIZE, offset: ITEM_SIZE * index })}
				renderItem={({ item }) => (
					<Touchable
						role="radio"
						aria-label={formatDate(item.date, "dayMonthAndYear")}
						aria-checked={item === value}
						onPress={() => onChange(item.media.id)}
						style={[styles.item, item === value && styles.selected]}
					>
						<MediaPreview media={item.media} style={styles.preview} />
					</Touchable>
				)}
			/>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	row: { flexDirection: "row", alignItems: "center" },
	label: { flexShrink: 0, width: LABEL_WIDTH, paddingLeft: SPACING.md },
	item: {
		width: ITEM_SIZE,
		height: ITEM_SIZE,
		padding: 2,
		borderWidth: 2,
		borderColor: "transparent",
		borderRadius: RADIUS.card,
	},
	selected: { borderColor: colors.primary },
	preview: { flex: 1 },
}));
