import isEqual from "lodash/isEqual";
import { memo, type ReactNode, type Ref } from "react";
import type { SharedValue } from "react-native-reanimated";
import { Gallery, type GalleryRefType, type Size } from "react-native-zoom-toolkit";
import { MAX_ZOOM_SCALE, SPACING } from "@/theme/metrics";
import MediaPage from "./MediaPage";

export const PAGE_GAP = SPACING.md;
/** Gallery's long press cannot be disabled, and by default it cancels a swipe after a 500 ms hold. */
const LONG_PRESS_DURATION_MS = 60_000;

type Props = {
	ref: Ref<GalleryRefType>;
	mediaIds: string[];
	initialIndex: number;
	pageSize: Size<number>;
	isZoomEnabled: boolean;
	/** Receives the horizontal scroll position. */
	scrollOffset: SharedValue<number>;
	/** Must keep its identity between renders. */
	onMediaIdChange: (mediaId: string) => void;
};

function ZoomGallery({
	ref,
	mediaIds,
	initialIndex,
	pageSize,
	isZoomEnabled,
	scrollOffset,
	onMediaIdChange,
}: Props): ReactNode {
	function handleScroll(offset: number): void {
		"worklet";
		scrollOffset.set(offset);
	}

	function handleIndexChange(index: number): void {
		const mediaId = mediaIds[index];
		if (mediaId !== undefined) {
			onMediaIdChange(mediaId);
		}
	}

	return (
		<Gallery
			ref={ref}
			data={mediaIds}
			initialIndex={initialIndex}
			windowSize={3}
			gap={PAGE_GAP}
			maxScale={MAX_ZOOM_SCALE}
			longPressDuration={LONG_PRESS_DURATION_MS}
			zoomEnabled={isZoomEnabled}
			tapOnEdgeToItem={false}
			keyExtractor={(mediaId) => mediaId}
			renderItem={(mediaId) => <MediaPage mediaId={mediaId} pageSize={pageSize} />}
			onIndexChange={handleIndexChange}
			onScroll={handleScroll}
		/>
	);
}

// Each render of Gallery resets its scroll position, which cancels the animation that completes a
// swipe. So no prop may be a media record, which changes with each upload, download and sync.
export default memo(ZoomGallery, isEqual);
