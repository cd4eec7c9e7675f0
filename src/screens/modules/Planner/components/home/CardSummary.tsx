import type { CalendarDate } from "@whittle/contract/primitives";
import type { Session } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import HobbyBadge from "@/components/HobbyBadge";
import MediaPreview from "@/components/media/MediaPreview";
import Touchable from "@/components/Touchable";
import WeekChartLink from "@/components/WeekChartLink";
import { getTimerStatus } from "@/domain/timing/timer";
import { useToday } from "@/hooks/useUserStore";
import { formatRelativeDate } from "@/i18n/formatDate";
import { formatDuration } from "@/i18n/formatDuration";
import { joinCaption } from "@/i18n/formatList";
import {
	formatCompletionTime,
	formatSessionDuration,
	formatSessionState,
} from "@/i18n/formatSession";
import { getText } from "@/i18n/getText";
import type { AgendaEntry } from "@/store/selectors/homeSelectors";
import { ROW_GAP, SPACING } from "@/theme/metrics";
import { formatEntryLabel, formatStopwatchStatus } from "../../utils/formatEntry";
import { formatSessionProgress } from "../../utils/formatProgress";
import CardCaption from "./CardCaption";

const BADGE_SIZE = 48;

type Props = { entry: AgendaEntry; hasDate: boolean; onPress: () => void };

/** The top of a session's card, which opens the session. */
export default function CardSummary({ entry, hasDate, onPress }: Props): ReactNode {
	const today = useToday();
	const { session, hobby, date, coverMedia } = entry;
	const duration = session.status === "done" && formatSessionDuration(session);
	const durationSuffix = formatDurationSuffix(session);
	const caption = hasDate ? formatDatedStatus(entry, today) : formatStatus(entry, today);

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

/** Returns "at 18:42", or "Not timed · 18:42" to explain the dash of a session without a duration. */
function formatDurationSuffix(session: Session): string | null {
	const time = formatCompletionTime(session);
	if (session.durationSec === null) {
		return joinCaption(getText("record.source.none"), time);
	}
	return time === null ? null : getText("home.doneAt", { time });
}

/** Beside a date, "Paused at 19:58" reads as a time of day, so this writes "20 min so far". */
function formatDatedStatus(entry: AgendaEntry, today: CalendarDate): string {
	const { date, session, timer } = entry;
	const isPaused = session.status === "planned" && getTimerStatus(timer) === "paused";
	const status = isPaused
		? getText("home.elapsed", { duration: formatDuration(Math.floor(timer.accumulatedSec)) })
		: formatStopwatchStatus(entry);
	return joinCaption(formatRelativeDate(date, today), status);
}

function formatStatus(entry: AgendaEntry, today: CalendarDate): string {
	const { state, progress } = entry;
	const hasProgress = state === "planned" || state === "done";
	return (
		formatStopwatchStatus(entry) ??
		(hasProgress ? formatSessionProgress(progress, today) : formatSessionState(state))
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
	duration: { flexDirection: "row", gap: SPACING.xs },
});
