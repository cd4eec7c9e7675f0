import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import HobbyBadge from "@/components/HobbyBadge";
import MediaPreview from "@/components/media/MediaPreview";
import Touchable from "@/components/Touchable";
import WeekChartLink from "@/components/WeekChartLink";
import { useToday } from "@/hooks/useUserStore";
import { joinCaption } from "@/i18n/formatList";
import { formatSessionDuration } from "@/i18n/formatSession";
import type { AgendaEntry } from "@/store/selectors/homeSelectors";
import { ROW_GAP, SPACING } from "@/theme/metrics";
import { formatCaption, formatDatedCaption, formatDurationSuffix } from "../../utils/formatCard";
import { formatEntryLabel } from "../../utils/formatEntry";
import CardCaption from "./CardCaption";

const BADGE_SIZE = 48;

type Props = { entry: AgendaEntry; hasDate: boolean; onPress: () => void };

/** The top of a session's card, which opens the session. */
export default function CardSummary({ entry, hasDate, onPress }: Props): ReactNode {
	const today = useToday();
	const { session, hobby, date, coverMedia } = entry;
	const duration = session.status === "done" && formatSessionDuration(session);
	const durationSuffix = formatDurationSuffix(session);
	const caption = hasDate ? formatDatedCaption(entry, today) : formatCaption(entry, today);

	return (
		<Touchable
			aria-label={formatEntryLabel(entry)}
			aria-valuetext={joinCaption(duration, caption)}
			onPress={() => onPress()}
			style={styles.summary}
		>
			{duration && coverMedia ? (
				<MediaPreview media={coverMedia} style={styles.cover} />
			) : (
				<HobbyBadge hobby={hobby} size={BADGE_SIZE} />
			)}
			<View style={styles.text}>
				<View style={styles.title}>
					<AppText
						variant={session.status === "planned" ? "section" : "bodyStrong"}
						color={session.status === "skipped" ? "textMuted" : "text"}
						numberOfLines={3}
					>
						{hobby.name}
					</AppText>
					{duration && (
						<View style={styles.duration}>
							<WeekChartLink hitSlop={ROW_GAP} hobbyId={hobby.id} date={date}>
								<AppText variant="captionStrong" color="primary">
									{duration}
								</AppText>
							</WeekChartLink>
							{durationSuffix !== null && (
								<AppText variant="caption" color="textMuted">
									{durationSuffix}
								</AppText>
							)}
						</View>
					)}
				</View>
				<CardCaption entry={entry} text={caption} />
			</View>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	summary: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: ROW_GAP,
		paddingVertical: 14,
		paddingLeft: SPACING.md,
	},
	cover: { width: BADGE_SIZE, height: BADGE_SIZE },
	text: { flex: 1, gap: 3 },
	title: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
	duration: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: SPACING.xs },
});
