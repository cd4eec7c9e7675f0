import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import Card from "@/components/Card";
import ClockText from "@/components/timer/ClockText";
import ElapsedClock from "@/components/timer/ElapsedClock";
import TimerControls from "@/components/timer/TimerControls";
import Touchable from "@/components/Touchable";
import { ADJUSTMENT_STEP_SEC, getTimerStatus, ZERO_TIMER } from "@/domain/timing/timer";
import { useUserState, useUserStore } from "@/hooks/useUserStore";
import { formatDuration } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import { adjustStopwatch, pauseStopwatch, startStopwatch } from "@/store/actions/timerActions";
import { selectSession, selectTimer } from "@/store/selectors/sessionSelectors";
import { SPACING } from "@/theme/metrics";
import { useExceedsMaxDuration } from "../hooks/useExceedsMaxDuration";
import type { SessionSummary } from "../utils/selectSessionSummary";

/** The digits' size relative to the window's width: 58 pt on a 390 pt phone. */
const FONT_SIZE_RATIO = 0.15;

type Props = { session: SessionSummary; onEdit: () => void };

export default function StopwatchCard({ session, onEdit }: Props): ReactNode {
	const store = useUserStore();
	const timer = useUserState((state) => {
		const storedSession = selectSession(state, session.id);
		return storedSession ? selectTimer(state, storedSession) : ZERO_TIMER;
	});
	const exceedsMaxDuration = useExceedsMaxDuration(session.id);
	const fontSize = Math.min(60, useWindowDimensions().width * FONT_SIZE_RATIO);
	const isDone = session.status === "done";

	function handleToggle(): void {
		if (timer.running) {
			pauseStopwatch(store, session.id);
		} else {
			startStopwatch(store, session.id);
		}
	}

	return (
		<Card style={styles.card}>
			{exceedsMaxDuration ? (
				<View>
					<AppText variant="captionStrong" color="warning" isCentered>
						{getText("record.overLimit")}
					</AppText>
					<ElapsedClock timer={timer} fontSize={fontSize} />
					<Button
						variant="accent"
						isCompact
						label={getText("record.correctLength")}
						onPress={onEdit}
						style={styles.correctButton}
					/>
				</View>
			) : (
				<Touchable aria-disabled={timer.running} onPress={timer.running ? undefined : onEdit}>
					<AppText variant="caption" color={timer.running ? "primary" : "textMuted"} isCentered>
						{getText(
							isDone
								? `record.source.${session.durationSource ?? "none"}`
								: `timer.status.${getTimerStatus(timer)}`,
						)}
					</AppText>
					{isDone && session.durationSec === null ? (
						<ClockText text={formatDuration(null)} fontSize={fontSize} />
					) : (
						<ElapsedClock timer={timer} fontSize={fontSize} />
					)}
					<AppText variant="caption" color="textMuted" isCentered isCompact style={styles.hint}>
						{getText(timer.running ? "record.runningHint" : "record.typeHint")}
					</AppText>
				</Touchable>
			)}
			<TimerControls
				size={64}
				isRunning={timer.running}
				canAdjust={!timer.running}
				canSubtract={!isDone || timer.accumulatedSec > ADJUSTMENT_STEP_SEC}
				onAdjust={(deltaSec) => adjustStopwatch(store, session.id, deltaSec)}
				onToggle={isDone ? undefined : handleToggle}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, justifyContent: "space-evenly", gap: SPACING.sm, paddingHorizontal: 0 },
	hint: { paddingHorizontal: SPACING.sm },
	correctButton: { marginHorizontal: SPACING.md },
});
