import isEqual from "lodash/isEqual";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import AppText from "@/components/AppText";
import HobbyBadge from "@/components/HobbyBadge";
import Touchable from "@/components/Touchable";
import { formatSessionState } from "@/i18n/formatSession";
import type { AgendaEntry } from "@/store/selectors/homeSelectors";
import { ROW_GAP, SPACING } from "@/theme/metrics";
import { type SessionActionName, useSessionActions } from "../../hooks/useSessionActions";
import { formatEntryLabel, formatStopwatchStatus } from "../../utils/formatEntry";
import { listPlanActions } from "../../utils/listPlanActions";
import SessionButtons from "../SessionButtons";
import DateColumn from "./DateColumn";
import ExpandButton from "./ExpandButton";

type Props = {
	entry: AgendaEntry;
	/** Set for the first row of a day. */
	hasDate: boolean;
	isExpanded: boolean;
	onToggle: (sessionId: string) => void;
};

function UpcomingRow({ entry, hasDate, isExpanded, onToggle }: Props): ReactNode {
	const actions = useSessionActions(entry);
	const { session, hobby, state, timer } = entry;
	const stopwatchStatus = formatStopwatchStatus(entry);
	const practiceActions: SessionActionName[] =
		session.status === "planned" ? [timer.running ? "pause" : "start", "complete"] : [];

	return (
		<View>
			<View style={styles.row}>
				<Touchable
					aria-label={formatEntryLabel(entry)}
					aria-valuetext={stopwatchStatus ?? undefined}
					onPress={actions.open}
					style={styles.summary}
				>
					<DateColumn date={hasDate ? entry.date : null} />
					<HobbyBadge hobby={hobby} size={30} />
					<View style={styles.text}>
						<AppText color={state === "planned" ? "text" : "textMuted"} numberOfLines={3}>
							{hobby.name}
						</AppText>
						<AppText variant="caption" color={stopwatchStatus ? "primary" : "textMuted"}>
							{stopwatchStatus ?? formatSessionState(state)}
						</AppText>
					</View>
				</Touchable>
				<ExpandButton entry={entry} variant="muted" isExpanded={isExpanded} onToggle={onToggle} />
			</View>
			{isExpanded && (
				<Animated.View entering={FadeIn.duration(160)} style={styles.actions}>
					<SessionButtons
						entry={entry}
						actionNames={[...practiceActions, ...listPlanActions(entry)]}
						onBeforeAction={() => onToggle(session.id)}
					/>
				</Animated.View>
			)}
		</View>
	);
}

// Each change of the store builds new entries, most of them equal to the previous ones.
export default memo(UpcomingRow, isEqual);

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", marginRight: -ROW_GAP },
	summary: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: ROW_GAP,
		minHeight: 46,
		paddingVertical: SPACING.xs,
	},
	text: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: SPACING.sm,
	},
	actions: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
