import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { FlatList, useWindowDimensions, View } from "react-native";
import type { StoredMedia } from "@/store/storedRecords";
import MediaPage from "./MediaPage";

type Props = {
	mediaList: readonly StoredMedia[];
	index: number;
	onIndexChange: (index: number) => void;
};

export default function MediaPager({ mediaList, index, onIndexChange }: Props): ReactNode {
	const { width } = useWindowDimensions();
	const [initialIndex] = useState(index);
	const [height, setHeight] = useState<number>();
	// Only the visible page holds a player, or downloads a video.
	const activeIndex = useIsFocused() ? index : null;
	return (
		<FlatList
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
			onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
			onScroll={({ nativeEvent }) => onIndexChange(Math.round(nativeEvent.contentOffset.x / width))}
			renderItem={({ item, index: itemIndex }) => (
				<View style={{ width, height }}>
					{(itemIndex === activeIndex || item.kind === "photo") && <MediaPage media={item} />}
				</View>
			)}
		/>
	);
}
