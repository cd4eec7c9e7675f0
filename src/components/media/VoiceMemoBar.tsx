import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { formatClock } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import type { StoredMedia } from "@/store/storedRecords";
import { FIXED_COLORS, getTintColor } from "@/theme/colors";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import AppText from "../AppText";
import Icon from "../Icon";
import Touchable from "../Touchable";
import { formatMediaLabel, getUploadBadge } from "./mediaLabels";
import { useOpenViewer } from "./useOpenViewer";

const STATUS_ICONS = {
	paused: "play",
	playing: "pause",
	downloadFailed: "refresh",
	unreadable: "alert",
} as const;
const DISC_SIZE = 32;
const DISC_MARGIN = (TOUCH_TARGET_SIZE - DISC_SIZE) / 2;

export type VoiceMemoProps = {
	media: StoredMedia;
	/** The hobby's color. */
	color: string;
	/** Makes the viewer page through this hobby's media, and not only the session's. */
	hobbyId?: string;
};

type Props = VoiceMemoProps & {
	status: keyof typeof STATUS_ICONS | "loading";
	progress?: { positionSec: number; durationSec: number };
	onPress: () => void;
};

export default function VoiceMemoBar({
	media,
	color,
	hobbyId,
	status,
	progress,
	onPress,
}: Props): ReactNode {
	const openViewer = useOpenViewer(hobbyId);
	const tint = { backgroundColor: getTintColor(color) };
	const playedPercent = progress ? (100 * progress.positionSec) / progress.durationSec : 0;
	const displayedSec = progress?.positionSec ?? media.durationSec;
	const caption =
		status === "downloadFailed" || status === "unreadable"
			? getText(`media.failures.${status}.title`)
			: getUploadBadge(media)?.text;

	return (
		<View style={[styles.bar, tint]}>
			<View style={[styles.progress, tint, { width: `${playedPercent}%` }]} />
			<Touchable
				aria-label={getText(status === "playing" ? "voiceMemo.pause" : "voiceMemo.play")}
				aria-busy={status === "loading"}
				accessibilityHint={caption}
				onPress={() => onPress()}
				style={styles.toggle}
			>
				<View style={[styles.disc, { backgroundColor: color }]}>
					{status === "loading" ? (
						<ActivityIndicator color={FIXED_COLORS.white} />
					) : (
						<Icon name={STATUS_ICONS[status]} size={16} customColor={FIXED_COLORS.white} />
					)}
				</View>
				<View style={styles.text}>
					<AppText variant="label" isCompact numberOfLines={1}>
						{getText("media.kinds.audio")}
					</AppText>
					{caption !== undefined && (
						<AppText variant="small" color="textMuted" isCompact numberOfLines={1}>
							{caption}
						</AppText>
					)}
				</View>
				{displayedSec !== null && (
					<AppText variant="caption" color="textMuted" isCompact style={styles.clock}>
						{formatClock(displayedSec)}
					</AppText>
				)}
			</Touchable>
			<Touchable
				aria-label={formatMediaLabel(media)}
				accessibilityHint={getText("voiceMemo.openHint")}
				onPress={() => openViewer(media)}
				style={styles.viewerButton}
			>
				<Icon name="chevron-forward" size={16} />
			</Touchable>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: { flexDirection: "row", overflow: "hidden", borderRadius: RADIUS.full },
	progress: { position: "absolute", top: 0, bottom: 0, left: 0 },
	toggle: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
		minHeight: TOUCH_TARGET_SIZE,
	},
	disc: {
		alignItems: "center",
		justifyContent: "center",
		width: DISC_SIZE,
		height: DISC_SIZE,
		margin: DISC_MARGIN,
		borderRadius: RADIUS.full,
	},
	text: { flex: 1 },
	clock: { fontVariant: ["tabular-nums"] },
	viewerButton: { alignItems: "center", justifyContent: "center", width: TOUCH_TARGET_SIZE },
});
