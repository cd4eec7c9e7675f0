import { StackActions, useNavigation } from "@react-navigation/native";
import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { View } from "react-native";
import { countDaysBetween } from "@/domain/calendar/calendarDate";
import { getDisplayDate } from "@/domain/records";
import { useLatestNote } from "@/hooks/useLatestNote";
import { useToday } from "@/hooks/useUserStore";
import { formatNearbyDate, formatRelativeDate } from "@/i18n/formatDate";
import { joinCaption } from "@/i18n/formatList";
import { getText } from "@/i18n/getText";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, ROW_GAP, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import AppText from "./AppText";
import MediaPreview from "./media/MediaPreview";
import VoiceMemoPlayer from "./media/VoiceMemoPlayer";
import Touchable from "./Touchable";

type Props = {
	hobby: Hobby;
	/** The session about to be practised, whose own note is left out. */
	sessionId: string;
	/** Set inside a card, where it needs the screen's background color to stand out. */
	isOnCard?: boolean;
};

/** The hobby's latest note with its thumbnail or voice memo, or nothing if it has no note. */
export default function LastTimeNote({ hobby, sessionId, isOnCard }: Props): ReactNode {
	const styles = useStyles();
	const navigation = useNavigation();
	const today = useToday();
	const latestNote = useLatestNote(hobby.id, sessionId);
	if (!latestNote) {
		return null;
	}
	const { session, photoOrVideo, voiceMemo } = latestNote;
	const date = formatRecentDate(getDisplayDate(session) ?? today, today);

	return (
		<View style={isOnCard ? styles.inset : styles.card}>
			<Touchable
				accessibilityHint={getText("record.lastTimeHint")}
				// From a Record sheet, `navigate` would replace that sheet's session.
				onPress={() => navigation.dispatch(StackActions.push("Record", { sessionId: session.id }))}
				style={styles.row}
			>
				<View style={styles.text}>
					<AppText variant="caption" color="textMuted">
						{joinCaption(getText("record.lastTime"), date)}
					</AppText>
					<AppText variant="detail" numberOfLines={3}>
						{session.note.trim()}
					</AppText>
				</View>
				{photoOrVideo && <MediaPreview media={photoOrVideo} style={styles.thumbnail} />}
			</Touchable>
			{voiceMemo && (
				<View style={styles.voiceMemo}>
					<VoiceMemoPlayer key={voiceMemo.id} media={voiceMemo} color={hobby.color} />
				</View>
			)}
		</View>
	);
}

/** Returns "Today", "Yesterday", "Wed" or "Tue 29 Dec" for a `date` up to `today`. */
function formatRecentDate(date: CalendarDate, today: CalendarDate): string {
	return countDaysBetween(date, today) > 1
		? formatNearbyDate(date, today, "shortWeekday")
		: formatRelativeDate(date, today);
}

const useStyles = createThemedStyles((colors) => ({
	card: { padding: SPACING.xs, borderRadius: RADIUS.card, backgroundColor: colors.surface },
	inset: { borderRadius: RADIUS.field, backgroundColor: colors.background },
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: ROW_GAP,
		paddingHorizontal: ROW_GAP,
		paddingVertical: SPACING.sm,
	},
	text: { flex: 1 },
	thumbnail: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, borderRadius: SPACING.sm },
	voiceMemo: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.sm },
}));
