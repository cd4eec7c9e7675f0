import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import type { Timer } from "@/domain/timing/timerState";
import { useElapsedSec } from "@/hooks/useElapsedSec";
import { formatClock } from "@/i18n/formatDuration";
import { joinCaption } from "@/i18n/formatList";
import type { AgendaEntry } from "@/store/selectors/homeSelectors";
import { SPACING } from "@/theme/metrics";
import GoalSegments from "./GoalSegments";

type Props = { entry: AgendaEntry; text: string };

export default function CardCaption({ entry, text }: Props): ReactNode {
	return (
		<View style={styles.row}>
			<GoalSegments progress={entry.progress} color={entry.hobby.color} />
			{entry.timer.running ? (
				<RunningCaption timer={entry.timer} text={text} />
			) : (
				<AppText variant="caption" color="textMuted">
					{text}
				</AppText>
			)}
		</View>
	);
}

/** A component of its own, because it renders again every second. */
function RunningCaption({ timer, text }: { timer: Timer; text: string }): ReactNode {
	return (
		<AppText variant="captionStrong" color="primary" style={styles.clock}>
			{joinCaption(text, formatClock(useElapsedSec(timer)))}
		</AppText>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: SPACING.sm,
		rowGap: SPACING.xs,
	},
	clock: { fontVariant: ["tabular-nums"] },
});
