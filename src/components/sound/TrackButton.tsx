import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useRuntime } from "@/hooks/useRuntime";
import { getText } from "@/i18n/getText";
import type { TrackId } from "@/services/audio";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, ROW_GAP, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";

const TRACK_ICONS = {
	rain: "rainy",
	river: "water",
	birds: "leaf",
	lofi: "headset",
	piano: "musical-notes",
} as const;

type Props = { trackId: TrackId; layout: "row" | "tile" };

export default function TrackButton({ trackId, layout }: Props): ReactNode {
	const styles = useStyles();
	const { ambientPlayer } = useRuntime();
	const isPlaying = useStore(
		ambientPlayer,
		(state) => state.selectedTrackId === trackId && !state.isInterrupted,
	);
	const icon = TRACK_ICONS[trackId];
	const color = isPlaying ? "primary" : "textMuted";
	return (
		<Touchable
			role="switch"
			aria-checked={isPlaying}
			onPress={() => ambientPlayer.selectTrack(isPlaying ? null : trackId)}
			style={[styles[layout], isPlaying && styles.playing]}
		>
			<Icon
				name={isPlaying ? icon : `${icon}-outline`}
				size={layout === "tile" ? 24 : 18}
				color={color}
			/>
			<AppText variant="captionStrong" color={color} isCompact>
				{getText(`sounds.tracks.${trackId}`)}
			</AppText>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		minHeight: TOUCH_TARGET_SIZE,
		paddingHorizontal: ROW_GAP,
		borderRadius: RADIUS.field,
	},
	tile: {
		flex: 1,
		alignItems: "center",
		gap: SPACING.xs,
		paddingVertical: ROW_GAP,
		borderWidth: 2,
		borderColor: colors.surface,
		borderRadius: RADIUS.card,
		backgroundColor: colors.surface,
	},
	playing: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
