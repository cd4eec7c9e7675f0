import clamp from "lodash/clamp";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Circle } from "react-native-svg";
import AppText from "@/components/AppText";
import ClockText from "@/components/timer/ClockText";
import { type FocusTimerState, getDeadline, isFinished } from "@/domain/timing/focusTimer";
import { getTimerStatus } from "@/domain/timing/timer";
import { useElapsedSec } from "@/hooks/useElapsedSec";
import { formatTime } from "@/i18n/formatDate";
import { formatClock } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import { useTheme } from "@/theme/ThemeContext";

const SIZE = 256;
const MIN_SIZE = 160;
/** The height of the rest of the screen. The ring shrinks to keep all of that in view. */
const RESERVED_HEIGHT = 460;
const STROKE_WIDTH = 12;
const CIRCLE = {
	cx: SIZE / 2,
	cy: SIZE / 2,
	r: (SIZE - STROKE_WIDTH) / 2,
	strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

type Props = { timer: FocusTimerState };

/** The arc shows a countdown's remaining share, or a stopwatch's seconds within the minute. */
export default function FocusRing({ timer }: Props): ReactNode {
	const { colors } = useTheme();
	const elapsedSec = useElapsedSec(timer);
	const insets = useSafeAreaInsets();
	const safeHeight = useWindowDimensions().height - insets.top - insets.bottom;
	const size = clamp(safeHeight - RESERVED_HEIGHT, MIN_SIZE, SIZE);
	const isCountdown = timer.mode === "countdown";
	const shownSec = isCountdown ? Math.max(0, timer.targetSec - elapsedSec) : elapsedSec;
	const arcSec = isCountdown ? shownSec : shownSec % 60;
	const fullCircleSec = isCountdown ? timer.targetSec : 60;

	return (
		<View style={[styles.container, { width: size, height: size }]}>
			<View aria-hidden style={styles.ring}>
				<Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
					<Circle {...CIRCLE} fill={colors.surface} stroke={colors.primaryContainer} />
					{arcSec > 0 && (
						<Circle
							{...CIRCLE}
							fill="none"
							stroke={colors.primary}
							strokeLinecap="round"
							strokeDasharray={[(arcSec / fullCircleSec) * CIRCUMFERENCE, CIRCUMFERENCE]}
						/>
					)}
				</Svg>
			</View>
			<ClockText text={formatClock(shownSec)} fontSize={size / 4} />
			<AppText variant="caption" color="textMuted" isCompact>
				{formatStatus(timer)}
			</AppText>
		</View>
	);
}

function formatStatus(timer: FocusTimerState): string {
	const deadline = getDeadline(timer);
	if (deadline) {
		return getText("focus.endsAt", { time: formatTime(deadline) });
	}
	return getText(isFinished(timer) ? "focus.finished" : `timer.status.${getTimerStatus(timer)}`);
}

const styles = StyleSheet.create({
	container: {
		alignItems: "center",
		alignSelf: "center",
		justifyContent: "center",
	},
	ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
