import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Card from "@/components/Card";
import TrackButton from "@/components/sound/TrackButton";
import VolumeSlider from "@/components/sound/VolumeSlider";
import { TRACK_IDS } from "@/services/audio";
import { SPACING } from "@/theme/metrics";

function SoundColumn(): ReactNode {
	return (
		<Card style={styles.card}>
			{TRACK_IDS.map((trackId) => (
				<TrackButton key={trackId} trackId={trackId} layout="row" />
			))}
			<VolumeSlider isCompact />
		</Card>
	);
}

export default memo(SoundColumn);

const styles = StyleSheet.create({
	card: { width: "34%", padding: SPACING.xs },
});
