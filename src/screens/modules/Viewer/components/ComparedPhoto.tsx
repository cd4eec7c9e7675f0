import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ResumableZoom } from "react-native-zoom-toolkit";
import AppText from "@/components/AppText";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import type { DatedMedia } from "@/store/selectors/gallerySelectors";
import { MAX_ZOOM_SCALE, SPACING } from "@/theme/metrics";
import FittedImage from "./FittedImage";

type Props = { photo: DatedMedia };

/** One half of the comparison: a zoomable photo above its date. */
export default function ComparedPhoto({ photo: { media, date } }: Props): ReactNode {
	const [frameSize, setFrameSize] = useState({ width: 0, height: 0 });
	const dateText = formatDate(date, "dayMonthAndYear");

	return (
		<View accessible role="img" aria-label={dateText} style={styles.column}>
			<View onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)} style={styles.frame}>
				<ResumableZoom key={media.id} maxScale={MAX_ZOOM_SCALE} extendGestures>
					<FittedImage media={media} containerSize={frameSize} />
				</ResumableZoom>
				{media.localPath === null && (
					<AppText variant="caption" color="textMuted" isCentered style={styles.placeholder}>
						{getText("media.failures.downloadFailed.title")}
					</AppText>
				)}
			</View>
			<AppText variant="label" isCentered isCompact>
				{dateText}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	column: { flex: 1, gap: SPACING.sm },
	frame: { aspectRatio: 3 / 4, justifyContent: "center", overflow: "hidden" },
	placeholder: { position: "absolute", width: "100%" },
});
