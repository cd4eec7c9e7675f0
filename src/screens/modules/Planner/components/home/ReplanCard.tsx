import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useUndoToast } from "@/hooks/useUndoToast";
import { useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { replanWeek } from "@/store/actions/replanActions";
import { runWithUndo } from "@/store/actions/runWithUndo";
import type { HobbyMove } from "@/store/selectors/backlogSelectors";
import { SPACING } from "@/theme/metrics";
import { previewRestoredStreak } from "../../utils/previewRestoredStreak";
import MoveRow from "../MoveRow";
import PromptCard from "./PromptCard";

type Props = {
	moves: readonly HobbyMove[];
	/** Set if some of the week's missed sessions have no move. */
	isPartial: boolean;
	isPrimary: boolean;
};

export default function ReplanCard({ moves, isPartial, isPrimary }: Props): ReactNode {
	const navigation = useNavigation();
	const store = useUserStore();
	const showUndoToast = useUndoToast();
	const count = moves.length;
	const streakDays = previewRestoredStreak(store, replanWeek);

	function handleReplanPress(): void {
		const undo = runWithUndo(store, () => replanWeek(store));
		showUndoToast(getText("replan.applied", { count }), undo);
	}

	return (
		<PromptCard
			title={getText(isPartial ? "replan.partialTitle" : "replan.title")}
			message={
				streakDays === null
					? getText("replan.message", { count })
					: getText("replan.streakMessage", { count, streakDays })
			}
			buttons={[
				{
					variant: isPrimary ? "primary" : "accent",
					label: getText("replan.apply"),
					onPress: handleReplanPress,
				},
				{ label: getText("review.open"), onPress: () => navigation.navigate("Review") },
			]}
		>
			<View style={styles.moves}>
				{moves.map((move) => (
					<MoveRow key={move.session.id} {...move} />
				))}
			</View>
		</PromptCard>
	);
}

const styles = StyleSheet.create({
	moves: { gap: SPACING.sm },
});
