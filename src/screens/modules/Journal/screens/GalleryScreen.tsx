import chunk from "lodash/chunk";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import EmptyState from "@/components/EmptyState";
import MediaGrid, { GRID_COLUMN_COUNT } from "@/components/media/MediaGrid";
import NavigationHeader from "@/components/NavigationHeader";
import Screen from "@/components/Screen";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { getText } from "@/i18n/getText";
import { selectGallery } from "@/store/selectors/gallerySelectors";
import { SPACING } from "@/theme/metrics";
import type { ScreenProps } from "@/types/navigation";
import MonthList from "../components/MonthList";
import { usePagination } from "../hooks/usePagination";

export default function GalleryScreen({ route }: ScreenProps<"Gallery">): ReactNode {
	const { hobbyId } = route.params;
	const state = useFocusedUserState();
	const { minItemCount, loadNextPage } = usePagination();
	const sections = selectGallery(state, hobbyId, minItemCount);

	return (
		<Screen isEdgeToEdge>
			<NavigationHeader title={getText("gallery.title")} />
			{sections.length === 0 ? (
				<EmptyState
					icon="images-outline"
					title={getText("gallery.emptyTitle")}
					message={getText("gallery.emptyMessage")}
				/>
			) : (
				<MonthList
					sections={sections.map(({ key, data }) => ({
						key,
						data: chunk(data, GRID_COLUMN_COUNT),
					}))}
					renderItem={({ item: row }) => (
						<View style={styles.row}>
							<MediaGrid media={row} hobbyId={hobbyId} />
						</View>
					)}
					onEndReached={() => loadNextPage(sections)}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	row: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
