import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Touchable from "@/components/Touchable";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { selectFirstPhoto, selectLatestPhoto } from "@/store/selectors/gallerySelectors";
import { SPACING } from "@/theme/metrics";
import DatedPhotoTile from "./DatedPhotoTile";
import HintCard from "./HintCard";

type Props = { hobbyId: string };

/** The hobby's first and latest photo, which open Compare. */
function ComparePreview({ hobbyId }: Props): ReactNode {
	const navigation = useNavigation();
	const state = useFocusedUserState();
	const first = selectFirstPhoto(state, hobbyId);
	const latest = first && selectLatestPhoto(state, hobbyId);

	if (!first || !latest) {
		return <HintCard icon="camera-outline" message={getText("progress.noPhotos")} />;
	}
	if (first.media.id === latest.media.id) {
		return (
			<View style={styles.row}>
				<DatedPhotoTile {...first} />
				<View style={styles.hint}>
					<HintCard message={getText("progress.onePhoto")} />
				</View>
			</View>
		);
	}
	return (
		<Touchable
			aria-label={getText("progress.comparePhotos", {
				firstDate: formatDate(first.date, "dayMonthAndYear"),
				latestDate: formatDate(latest.date, "dayMonthAndYear"),
			})}
			onPress={() => navigation.navigate("Compare", { hobbyId })}
			style={styles.row}
		>
			<DatedPhotoTile {...first} />
			<DatedPhotoTile {...latest} />
		</Touchable>
	);
}

export default memo(ComparePreview);

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.sm },
	hint: { flex: 1, flexDirection: "row" },
});
