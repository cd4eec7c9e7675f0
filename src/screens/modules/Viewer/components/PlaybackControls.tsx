import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "@/components/AppText";
import IconButton from "@/components/IconButton";
import IconSlider from "@/components/IconSlider";
import { useSuspendedSound } from "@/hooks/useSuspendedSound";
import { formatClock } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import type { Playback } from "@/services/media";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, SPACING } from "@/theme/metrics";
import FailureMessage from "./FailureMessage";

type Props = { playback: Playback };

export default function PlaybackControls({ playback }: Props): ReactNode {
	const styles = useStyles();
	const { isPlaying, positionSec, durationSec } = playback;
	useSuspendedSound();
	if (playback.hasFailed) {
		return <FailureMessage reason="unreadable" />;
	}
	return (
		<View style={styles.row}>
			<IconButton
				variant="primary"
				icon={isPlaying ? "pause" : "play"}
				label={getText(isPlaying ? "timer.pause" : "viewer.play")}
				onPress={playback.togglePlayback}
			/>
			<View style={styles.slider}>
				<IconSlider
					label={getText("viewer.seek")}
					value={durationSec > 0 ? positionSec / durationSec : 0}
					onRelease={(fraction) => playback.seekTo(fraction * durationSec)}
				/>
			</View>
			<AppText variant="label" style={styles.position}>
				{formatClock(positionSec)}
			</AppText>
		</View>
	);
}

const useStyles = createThemedStyles((colors) => ({
	row: {
		position: "absolute",
		left: SPACING.md,
		right: SPACING.md,
		bottom: SPACING.sm,
		flexDirection: "row",
		alignItems: "center",
		padding: SPACING.xs,
		paddingRight: SPACING.md,
		borderRadius: RADIUS.full,
		backgroundColor: colors.background,
	},
	slider: { flex: 1 },
	position: { fontVariant: ["tabular-nums"] },
}));
