import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import { getText } from "@/i18n/getText";
import type { DatedMedia } from "@/store/selectors/gallerySelectors";
import { SPACING } from "@/theme/metrics";
import { formatInterval } from "../utils/formatInterval";
import ComparedPhoto from "./ComparedPhoto";
import PhotoPicker from "./PhotoPicker";

type Props = {
	/** Oldest first. */
	photos: readonly DatedMedia[];
	defaultLeft: DatedMedia;
	defaultRight: DatedMedia;
};

export default function PhotoComparison({ photos, defaultLeft, defaultRight }: Props): ReactNode {
	const [leftId, setLeftId] = useState(defaultLeft.media.id);
	const [rightId, setRightId] = useState(defaultRight.media.id);
	const left = photos.find(({ media }) => media.id === leftId) ?? defaultLeft;
	const right = photos.find(({ media }) => media.id === rightId) ?? defaultRight;

	return (
		<View style={styles.content}>
			<View style={styles.comparison}>
				<AppText variant="title" isCentered isCompact>
					{formatInterval(left.date, right.date)}
				</AppText>
				<View style={styles.photos}>
					<ComparedPhoto photo={left} />
					<ComparedPhoto photo={right} />
				</View>
			</View>
			<PhotoPicker
				label={getText("compare.left")}
				photos={photos}
				value={left}
				onChange={setLeftId}
			/>
			<PhotoPicker
				label={getText("compare.right")}
				photos={photos}
				value={right}
				onChange={setRightId}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	content: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.sm },
	comparison: { flex: 1, justifyContent: "center", gap: SPACING.md },
	photos: { flexDirection: "row", gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
