import { useIsFocused } from "@react-navigation/native";
import isEqual from "lodash/isEqual";
import { memo, type ReactNode, useRef, useState } from "react";
import {
	type AccessibilityActionEvent,
	type LayoutChangeEvent,
	StyleSheet,
	useWindowDimensions,
	View,
} from "react-native";
import { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { Gallery, type GalleryRefType, type Size } from "react-native-zoom-toolkit";
import { getText } from "@/i18n/getText";
import type { StoredMedia } from "@/store/storedRecords";
import { SPACING } from "@/theme/metrics";
import MediaPage from "./MediaPage";
import PageOverlay from "./PageOverlay";

const PAGE_GAP = SPACING.md;
const MAX_ZOOM_SCALE = 4;
/** Gallery's long press cannot be disabled, and by default it cancels a swipe after a 500 ms hold. */
const LONG_PRESS_DURATION_MS = 60_000;
const PAGING_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type Props = {
	mediaIds: string[];
	/** The media of the visible page. */
	media: StoredMedia;
	positionText: string;
	onMediaIdChange: (mediaId: string) => void;
};

/**
 * Pages by swiping, and zooms photos by pinch and double tap. Gallery's pages receive no touches, so
 * the visible page's player and buttons are an overlay.
 */
function MediaPager({ mediaIds, media, positionText, onMediaIdChange }: Props): ReactNode {
	const galleryRef = useRef<GalleryRefType>(null);
	const isFocused = useIsFocused();
	const [pageSize, setPageSize] = useState<Size<number>>(useWindowDimensions());
	const index = mediaIds.indexOf(media.id);
	const pageOffset = index * (pageSize.width + PAGE_GAP);
	const scrollOffset = useSharedValue(pageOffset);
	const scrollStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: pageOffset - scrollOffset.get() }],
	}));

	function handleScroll(offset: number): void {
		"worklet";
		scrollOffset.set(offset);
	}

	function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
		setPageSize({ width: layout.width, height: layout.height });
	}

	function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
		galleryRef.current?.setIndex(nativeEvent.actionName === "increment" ? index + 1 : index - 1);
	}

	return (
		<View onLayout={handleLayout} style={styles.pager}>
			<View
				accessible
				accessibilityRole="adjustable"
				aria-label={getText(`media.kinds.${media.kind}`)}
				aria-valuetext={positionText}
				accessibilityActions={PAGING_ACTIONS}
				onAccessibilityAction={handleAccessibilityAction}
				style={styles.pager}
			>
				<Gallery
					ref={galleryRef}
					data={mediaIds}
					initialIndex={index}
					windowSize={3}
					gap={PAGE_GAP}
					maxScale={MAX_ZOOM_SCALE}
					longPressDuration={LONG_PRESS_DURATION_MS}
					zoomEnabled={media.kind === "photo"}
					tapOnEdgeToItem={false}
					keyExtractor={(mediaId) => mediaId}
					renderItem={(mediaId) => <MediaPage mediaId={mediaId} pageSize={pageSize} />}
					onIndexChange={(nextIndex) => onMediaIdChange(mediaIds[nextIndex] ?? media.id)}
					onScroll={handleScroll}
				/>
			</View>
			{isFocused && (
				<PageOverlay key={media.id} media={media} pageSize={pageSize} scrollStyle={scrollStyle} />
			)}
		</View>
	);
}

// Each change of the store builds an equal `mediaIds`, which must not render Gallery during a swipe.
export default memo(MediaPager, isEqual);

const styles = StyleSheet.create({
	pager: { flex: 1, overflow: "hidden" },
});
