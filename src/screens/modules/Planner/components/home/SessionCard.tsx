import isEqual from "lodash/isEqual";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import Button from "@/components/Button";
import Card from "@/components/Card";
import LastTimeNote from "@/components/LastTimeNote";
import { isGoalMet } from "@/domain/planning/classifySessions";
import { getTimerStatus } from "@/domain/timing/timer";
import { getText } from "@/i18n/getText";
import type { AgendaEntry } from "@/store/selectors/homeSelectors";
import { ROW_GAP, SPACING } from "@/theme/metrics";
import { useSessionActions } from "../../hooks/useSessionActions";
import { formatEntryName } from "../../utils/formatEntry";
import { listPlanActions } from "../../utils/listPlanActions";
import SessionButtons from "../SessionButtons";
import CardSummary from "./CardSummary";
import DoneCheckbox from "./DoneCheckbox";
import ExpandButton from "./ExpandButton";

type Props = {
	entry: AgendaEntry;
	/** Set if no heading above the card gives its date. */
	hasDate: boolean;
	/** Set for the card whose stopwatch button is the screen's main action. */
	isPrimary: boolean;
	isExpanded: boolean;
	onToggle: (sessionId: string) => void;
};

function SessionCard({ entry, hasDate, isPrimary, isExpanded, onToggle }: Props): ReactNode {
	const actions = useSessionActions(entry);
	const { session, hobby, timer, progress } = entry;
	const stopwatchLabel = getText(`home.stopwatchButton.${getTimerStatus(timer)}`);

	return (
		<Card style={styles.card}>
			<View style={styles.header}>
				<CardSummary entry={entry} hasDate={hasDate} onPress={actions.open} />
				{session.status === "skipped" && (
					<ExpandButton entry={entry} variant="muted" isExpanded={isExpanded} onToggle={onToggle} />
				)}
				<DoneCheckbox
					label={getText("home.doneCheckbox", { session: formatEntryName(entry) })}
					color={hobby.color}
					status={session.status}
					isGoalMet={isGoalMet(progress)}
					onPress={session.status === "done" ? actions.reopen : actions.complete}
				/>
			</View>
			{session.status === "planned" && (
				<View style={styles.body}>
					<LastTimeNote hobby={hobby} sessionId={session.id} isOnCard />
					<View style={styles.buttons}>
						<Button
							variant={isPrimary ? "primary" : "accent"}
							isCompact
							icon={timer.running ? "pause" : "play"}
							label={stopwatchLabel}
							aria-label={`${stopwatchLabel} ${hobby.name}`}
							onPress={timer.running ? actions.pause : actions.start}
							style={styles.stopwatchButton}
						/>
						<ExpandButton
							entry={entry}
							variant="tonal"
							isExpanded={isExpanded}
							onToggle={onToggle}
						/>
					</View>
				</View>
			)}
			{isExpanded && session.status !== "done" && (
				<Animated.View entering={FadeIn.duration(160)} style={[styles.body, styles.actions]}>
					<SessionButtons
						entry={entry}
						actionNames={["takePhoto", ...listPlanActions(entry)]}
						onBeforeAction={() => onToggle(session.id)}
					/>
				</Animated.View>
			)}
		</Card>
	);
}

// Each change of the store builds new entries, most of them equal to the previous ones.
export default memo(SessionCard, isEqual);

const styles = StyleSheet.create({
	card: { padding: 0 },
	header: { flexDirection: "row", alignItems: "center", paddingRight: 10 },
	body: { gap: ROW_GAP, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
	buttons: { flexDirection: "row", gap: SPACING.sm },
	stopwatchButton: { flex: 1 },
	actions: { marginTop: -SPACING.sm },
});
