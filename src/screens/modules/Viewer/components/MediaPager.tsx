import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useRef, useState } from "react";
import {
	type AccessibilityActionEvent,
	type LayoutChangeEvent,
	StyleSheet,
	useWindowDimensions,
	View,
} from "react-native";
import { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import type { GalleryRefType, Size } from "react-native-zoom-toolkit";
import { getText } from "@/i18n/getText";
import type { StoredMedia } from "@/store/storedRecords";
import PageOverlay from "./PageOverlay";
import ZoomGallery, { PAGE_GAP } from "./ZoomGallery";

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
export default function MediaPager({
	mediaIds,
	media,
	positionText,
	onMediaIdChange,
}: Props): ReactNode {
	const galleryRef = useRef<GalleryRefType>(null);
	const isFocused = useIsFocused();
	const [pageSize, setPageSize] = useState<Size<number>>(useWindowDimensions());
	const index = mediaIds.indexOf(media.id);
	const [initialIndex] = useState(index);
	const pageOffset = index * (pageSize.width + PAGE_GAP);
	const scrollOffset = useSharedValue(pageOffset);
	const scrollStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: pageOffset - scrollOffset.get() }],
	}));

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
				<ZoomGallery
					ref={galleryRef}
					mediaIds={mediaIds}
					initialIndex={initialIndex}
					pageSize={pageSize}
					isZoomEnabled={media.kind === "photo"}
					scrollOffset={scrollOffset}
					onMediaIdChange={onMediaIdChange}
				/>
			</View>
			{isFocused && (
				<PageOverlay key={media.id} media={media} pageSize={pageSize} scrollStyle={scrollStyle} />
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	pager: { flex: 1, overflow: "hidden" },
});
