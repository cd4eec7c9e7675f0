import type { ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import MediaThumbnail from "@/components/media/MediaThumbnail";
import { useUserState } from "@/hooks/useUserStore";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";
import { SPACING } from "@/theme/metrics";

type Props = { sessionId: string };

export default function MediaStrip({ sessionId }: Props): ReactNode {
	const media = useUserState((state) => selectSessionMedia(state, sessionId));
	if (media.length === 0) {
		return null;
	}
	return (
		<FlatList
			horizontal
			data={media}
			initialNumToRender={5}
			windowSize={3}
			keyboardShouldPersistTaps="handled"
			showsHorizontalScrollIndicator={false}
			renderItem={({ item }) => <MediaThumbnail media={item} style={styles.thumbnail} />}
			style={styles.list}
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({
	list: { flexGrow: 0, marginHorizontal: -SPACING.md },
	content: { paddingLeft: SPACING.md, paddingRight: SPACING.sm },
	thumbnail: { width: 92, marginRight: SPACING.sm },
});
