import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Button from "@/components/Button";
import Card from "@/components/Card";
import HobbyRow from "@/components/HobbyRow";
import { formatRelativeDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import type { HobbyEntry } from "@/store/selectors/entrySelectors";
import { selectMoveDates } from "@/store/selectors/planSelectors";
import type { UserState } from "@/store/userStore";
import { SPACING } from "@/theme/metrics";
import { useMoveSession } from "../../hooks/useMoveSession";
import { useSessionActions } from "../../hooks/useSessionActions";
import { listPlanActions } from "../../utils/listPlanActions";
import SessionButtons from "../SessionButtons";

type Props = { state: UserState; entry: HobbyEntry; onBeforeAction?: () => void };

export default function MissedSessionCard({ state, entry, onBeforeAction }: Props): ReactNode {
	const actions = useSessionActions(entry);
	const moveSession = useMoveSession();
	const planActions = listPlanActions(entry);
	const canMoveToToday =
		planActions.includes("move") && selectMoveDates(state, entry.session).includes(state.today);

	function handleTodayPress(): void {
		onBeforeAction?.();
		moveSession(entry, state.today);
	}

	return (
		<Card style={styles.card}>
			<HobbyRow
				hobby={entry.hobby}
				caption={formatRelativeDate(entry.date, state.today)}
				onPress={actions.open}
				trailing={
					canMoveToToday && (
						<Button
							variant="plain"
							isCompact
							label={getText("review.moveToToday")}
							onPress={handleTodayPress}
							style={styles.todayButton}
						/>
					)
				}
			/>
			<SessionButtons
				entry={entry}
				actionNames={["complete", ...planActions]}
				onBeforeAction={onBeforeAction}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { paddingTop: SPACING.xs },
	todayButton: { maxWidth: 136, paddingHorizontal: SPACING.xs },
});
