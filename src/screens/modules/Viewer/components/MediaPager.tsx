import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { FlatList, type LayoutRectangle, useWindowDimensions, View } from "react-native";
import type { StoredMedia } from "@/store/storedRecords";
import MediaPage from "./MediaPage";

type Props = {
	mediaList: readonly StoredMedia[];
	index: number;
	onIndexChange: (index: number) => void;
};

export default function MediaPager({ mediaList, index, onIndexChange }: Props): ReactNode {
	const windowSize = useWindowDimensions();
	const [layout, setLayout] = useState<LayoutRectangle>();
	const { width, height } = layout ?? windowSize;
	const [initialIndex] = useState(index);

	// Only the visible page holds a player, or downloads a video.
	const activeIndex = useIsFocused() ? index : null;
	return (
		<FlatList
			// The list applies initialScrollIndex once, at the page width that it is mounted with.
			key={width}
			testID="media-pager"
			horizontal
			pagingEnabled
			data={mediaList}
			initialScrollIndex={Math.min(initialIndex, mediaList.length - 1)}
			initialNumToRender={1}
			windowSize={3}
			showsHorizontalScrollIndicator={false}
			getItemLayout={(_data, itemIndex) => ({
				index: itemIndex,
				length: width,
				offset: width * itemIndex,
			})}
			onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)}
			onScroll={({ nativeEvent }) => onIndexChange(Math.round(nativeEvent.contentOffset.x / width))}
			renderItem={({ item, index: itemIndex }) => (
				<View style={{ width, height }}>
					{(itemIndex === activeIndex || item.kind === "photo") && <MediaPage media={item} />}
				</View>
			)}
		/>
	);
}
