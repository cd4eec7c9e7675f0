import { useRef, useState } from "react";
import type { LayoutChangeEvent, ScrollViewProps } from "react-native";

type Measurements = { blockBottom?: number; viewportHeight?: number; scrollOffset: number };

export type BottomOverlap = {
	hasOverlap: boolean;
	scrollViewProps: Pick<ScrollViewProps, "onLayout" | "onScroll">;
	handleBlockLayout: (event: LayoutChangeEvent) => void;
};

/** Reports whether a scroll view's first block extends into the bottom `clearance` of the viewport. */
export function useBottomOverlap(clearance: number): BottomOverlap {
	const [hasOverlap, setHasOverlap] = useState(false);
	// A ref, so that scrolling renders nothing until the result changes.
	const measurements = useRef<Measurements>({ scrollOffset: 0 });

	function updateMeasurements(changes: Partial<Measurements>): void {
		measurements.current = { ...measurements.current, ...changes };
		const { blockBottom, viewportHeight, scrollOffset } = measurements.current;
		if (blockBottom && viewportHeight) {
			setHasOverlap(blockBottom - scrollOffset > viewportHeight - clearance);
		}
	}

	return {
		hasOverlap,
		scrollViewProps: {
			onLayout: ({ nativeEvent }) =>
				updateMeasurements({ viewportHeight: nativeEvent.layout.height }),
			// The offset is negative during an iOS bounce.
			onScroll: ({ nativeEvent }) =>
				updateMeasurements({ scrollOffset: Math.max(0, nativeEvent.contentOffset.y) }),
		},
		handleBlockLayout: ({ nativeEvent: { layout } }) =>
			updateMeasurements({ blockBottom: layout.y + layout.height }),
	};
}
