import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Button from "@/components/Button";
import Card from "@/components/Card";
import ListRow from "@/components/ListRow";
import SessionMark from "@/components/SessionMark";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { joinCaption } from "@/i18n/formatList";
import { formatSessionState } from "@/i18n/formatSession";
import { getText } from "@/i18n/getText";
import type { HobbyEntry } from "@/store/selectors/entrySelectors";
import { SPACING } from "@/theme/metrics";
import { useSessionActions } from "../../hooks/useSessionActions";
import { listPlanActions } from "../../utils/listPlanActions";
import SessionButtons from "../SessionButtons";

type Props = { entry: HobbyEntry };

export default function DaySessionCard({ entry }: Props): ReactNode {
	const closeScreen = useCloseScreen();
	const actions = useSessionActions(entry);
	const { session, hobby, state } = entry;
	const planActions = listPlanActions(entry);

	function handleOpenPress(): void {
		closeScreen();
		actions.open();
	}

	return (
		<Card style={styles.card}>
			<ListRow
				leading={<SessionMark hobby={hobby} state={state} />}
				title={formatSessionState(state)}
				caption={joinCaption(
					session.plannedDate === null && getText("plan.extraSession"),
					session.note.trim(),
				)}
				trailing={
					<Button
						variant="accent"
						isCompact
						label={getText("sessionActions.open")}
						onPress={handleOpenPress}
					/>
				}
			/>
			<SessionButtons
				entry={entry}
				actionNames={session.status === "done" ? planActions : ["complete", ...planActions]}
				onBeforeAction={closeScreen}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.sm, paddingTop: SPACING.sm },
});
