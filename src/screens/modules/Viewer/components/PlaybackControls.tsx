import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import IconButton from "@/components/IconButton";
import IconSlider from "@/components/IconSlider";
import { useSuspendedSound } from "@/hooks/useSuspendedSound";
import { formatClock } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import type { Playback } from "@/services/media";
import { SPACING } from "@/theme/metrics";

type Props = { playback: Playback };

export default function PlaybackControls({ playback }: Props): ReactNode {
	const { isPlaying, positionSec, durationSec } = playback;
	useSuspendedSound();
	return (
		<View style={styles.row}>
			<IconButton
				variant="primary"
				size={52}
				icon={isPlaying ? "pause" : "play"}
				label={getText(isPlaying ? "timer.pause" : "media.play")}
				onPress={playback.togglePlayback}
			/>
			<View style={styles.slider}>
				<IconSlider
					label={getText("media.seek")}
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

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", padding: SPACING.md },
	slider: { flex: 1 },
	position: { fontVariant: ["tabular-nums"] },
});
