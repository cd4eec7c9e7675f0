import type { ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import type { StoredMedia } from "@/store/storedRecords";
import { SPACING } from "@/theme/metrics";
import MediaThumbnail from "./MediaThumbnail";

type Props = { media: readonly StoredMedia[]; hobbyId?: string };

export default function MediaStrip({ media, hobbyId }: Props): ReactNode {
	return (
		<FlatList
			horizontal
			data={media}
			initialNumToRender={5}
			windowSize={3}
			keyboardShouldPersistTaps="handled"
			showsHorizontalScrollIndicator={false}
			renderItem={({ item }) => (
				<MediaThumbnail media={item} hobbyId={hobbyId} style={styles.thumbnail} />
			)}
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
