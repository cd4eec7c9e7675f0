import type { ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import Banner from "@/components/Banner";
import MediaThumbnail from "@/components/media/MediaThumbnail";
import NavigationHeader from "@/components/NavigationHeader";
import Screen from "@/components/Screen";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { getText } from "@/i18n/getText";
import { selectHobbyMedia } from "@/store/selectors/mediaSelectors";
import { ROW_GAP, SPACING } from "@/theme/metrics";
import type { ScreenProps } from "@/types/navigation";

export default function HobbyJournalScreen({ route }: ScreenProps<"HobbyJournal">): ReactNode {
	const { hobbyId } = route.params;
	const media = selectHobbyMedia(useFocusedUserState(), hobbyId);
	return (
		<Screen>
			<NavigationHeader title={getText("progress.journal")} />
			<FlatList
				data={media}
				numColumns={3}
				initialNumToRender={7}
				windowSize={3}
				ListEmptyComponent={
					<Banner icon="images-outline" message={getText("progress.emptyJournal")} />
				}
				renderItem={({ item }) => (
					<View style={styles.cell}>
						<MediaThumbnail media={item} hobbyId={hobbyId} style={styles.thumbnail} />
					</View>
				)}
				contentContainerStyle={styles.content}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { paddingHorizontal: ROW_GAP, paddingBottom: SPACING.xl },
	cell: { width: "33.3%", padding: SPACING.xs },
	thumbnail: { width: "100%" },
});
