import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Icon from "@/components/Icon";
import ClockText from "@/components/timer/ClockText";
import ElapsedClock from "@/components/timer/ElapsedClock";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { FIXED_COLORS } from "@/theme/colors";
import { RADIUS, ROW_GAP, SPACING } from "@/theme/metrics";
import type { Shutter } from "../hooks/useShutter";

const THIRD = "33.33%";

type Props = { hasGrid: boolean; shutter: Shutter };

export default function ViewfinderOverlay({ hasGrid, shutter }: Props): ReactNode {
	const { countdownSec, recordingTimer } = shutter;
	useAnnouncement(countdownSec === null ? null : String(countdownSec));
	return (
		<View style={styles.overlay}>
			{hasGrid && (
				<View testID="camera-grid" style={StyleSheet.absoluteFill}>
					<View style={[styles.gridLines, styles.middleColumn]} />
					<View style={[styles.gridLines, styles.middleRow]} />
				</View>
			)}
			{countdownSec !== null && (
				<View style={styles.countdown}>
					<ClockText text={String(countdownSec)} fontSize={72} />
				</View>
			)}
			{recordingTimer && (
				<View style={styles.recordingTime}>
					<Icon name="ellipse" size={12} customColor={FIXED_COLORS.recording} />
					<ElapsedClock timer={recordingTimer} fontSize={17} />
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	overlay: { ...StyleSheet.absoluteFill, alignItems: "center", justifyContent: "center" },
	gridLines: { ...StyleSheet.absoluteFill, borderColor: FIXED_COLORS.white, opacity: 0.55 },
	middleColumn: { left: THIRD, right: THIRD, borderLeftWidth: 1, borderRightWidth: 1 },
	middleRow: { top: THIRD, bottom: THIRD, borderTopWidth: 1, borderBottomWidth: 1 },
	countdown: {
		justifyContent: "center",
		width: 128,
		height: 128,
		borderRadius: RADIUS.full,
		backgroundColor: FIXED_COLORS.scrim,
	},
	recordingTime: {
		position: "absolute",
		top: SPACING.md,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: ROW_GAP,
		paddingVertical: SPACING.xs,
		borderRadius: RADIUS.full,
		backgroundColor: FIXED_COLORS.scrim,
	},
});
